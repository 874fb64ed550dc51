import { execa, execaNode } from 'execa';
import { expect } from 'expect';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, afterEach, before, describe, it } from 'node:test';
import { inspect } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { createMailer } from '../mailer.ts';

const folder = mkdtempSync(join(tmpdir(), 'rung-mail-'));
const [KEY, CERTIFICATE] = [join(folder, 'key.pem'), join(folder, 'certificate.pem')];

function send(SMTP_URL) {
  return createMailer({ SMTP_URL, MAIL_FROM: 'coach@rung.test' }).sendCode(
    'ada@example.com',
    '123456',
  );
}

function sendTrustingOurCertificate(url) {
  return execaNode(new URL('./sendCode.ts', import.meta.url), [url], {
    nodeOptions: ['--import', 'tsx'],
    env: { NODE_EXTRA_CA_CERTS: CERTIFICATE },
  });
}

describe('a code by mail', () => {
  let server;

  async function startMailServer(options = {}) {
    const mails = [];
    server = new SMTPServer({
      key: readFileSync(KEY),
      cert: readFileSync(CERTIFICATE),
      authOptional: true,
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, done) =>
        done(null, { user: `${username} ${password}` }),
      async onData(stream, { secure, user }, done) {
        mails.push({ isEncrypted: secure, user, text: await text(stream) });
        done();
      },
      ...options,
    });
    // The server takes it as an error when a client hangs up on its certificate.
    server.on('error', () => {});
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return { mails, port: server.server.address().port };
  }

  before(
    () => execa`openssl req -x509 -newkey rsa:2048 -nodes -keyout ${KEY} -out ${CERTIFICATE}
      -subj /CN=mail -addext subjectAltName=IP:127.0.0.1`,
  );
  afterEach(() => server.close());
  after(() => rmSync(folder, { recursive: true }));

  for (const [way, scheme, secure] of [
    ['TLS', 'smtps', true],
    ['STARTTLS', 'smtp', false],
  ]) {
    it(`goes over ${way}, with the login in its address`, async () => {
      const { mails, port } = await startMailServer({ secure });

      await sendTrustingOurCertificate(`${scheme}://coach%40rung.test:p%3Ass@127.0.0.1:${port}`);

      expect(mails).toEqual([
        {
          isEncrypted: true,
          user: 'coach@rung.test p:ss',
          text: expect.stringContaining('Your code is 123456.'),
        },
      ]);
    });

    it(`does not go over ${way} to a server whose certificate nobody vouches for`, async () => {
      const { port } = await startMailServer({ secure });

      await expect(send(`${scheme}://127.0.0.1:${port}`)).rejects.toThrow(
        'self-signed certificate',
      );
    });
  }

  it('does not go in clear text to another machine', async () => {
    const { port } = await startMailServer({ disabledCommands: ['STARTTLS'] });

    // This spelling of loopback is not one that the mailer knows as its own machine.
    await expect(send(`smtp://[::ffff:127.0.0.1]:${port}`)).rejects.toThrow(
      'answered STARTTLS with 500',
    );
  });

  it('that is refused leaves its recipient out of the error, which is logged', async () => {
    const { port } = await startMailServer({
      disabledCommands: ['STARTTLS'],
      onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox for ${address}`)),
    });

    const error = await send(`smtp://127.0.0.1:${port}`).catch(error => error);

    expect(error.message).toBe('The mail server answered RCPT TO with 550.');
    expect(inspect(error, { depth: null })).not.toContain('ada@example.com');
  });
});
