import { CompactSign } from 'jose';
import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A home-made chain of three certificates, with the extensions that Apple's own have. */
export function createAppleSigner() {
  const folder = mkdtempSync(join(tmpdir(), 'rung-chain-'));
  function issue(name, flags = '') {
    const command = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 400 -subj /CN=${name} -keyout ${name}.key -out ${name}.crt ${flags}`;
    execFileSync('openssl', command.trim().split(' '), { cwd: folder, stdio: 'pipe' });
    return new X509Certificate(readFileSync(join(folder, `${name}.crt`))).raw;
  }

  const root = issue('root');
  const middle = issue(
    'middle',
    '-CA root.crt -CAkey root.key -addext 1.2.840.113635.100.6.2.1=ASN1:NULL',
  );
  const leaf = issue(
    'leaf',
    '-CA middle.crt -CAkey middle.key -addext 1.2.840.113635.100.6.11.1=ASN1:NULL',
  );
  const key = createPrivateKey(readFileSync(join(folder, 'leaf.key')));
  rmSync(folder, { recursive: true });

  const x5c = [leaf, middle, root].map(certificate => certificate.toString('base64'));
  return {
    root,
    sign: payload =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(key),
  };
}
