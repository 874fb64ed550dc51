import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { SettingError, type Settings } from '../../settings.ts';
import { createAppleClient } from './apple.ts';
import { createGoogleClient } from './google.ts';
import type { StoreClients } from './purchase.ts';

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

function readAs<Value>(
  setting: keyof Settings,
  path: string,
  parse: (bytes: Buffer) => Value,
): Value {
  try {
    return parse(readFileSync(path));
  } catch (cause) {
    throw new SettingError(
      `${setting} names a file that is missing or of the wrong kind: ${path}.`,
      { cause },
    );
  }
}

/** A store with no settings is left out, and nothing can be bought through it. */
export function createStoreClients({
  APP_ID,
  APPLE_APP_ID,
  APPLE_ROOT_CERTIFICATE,
  GOOGLE_SERVICE_ACCOUNT,
  GOOGLE_API_URL,
}: Settings): StoreClients {
  const stores: StoreClients = {};
  if (APPLE_APP_ID && APPLE_ROOT_CERTIFICATE) {
    const root = readAs(
      'APPLE_ROOT_CERTIFICATE',
      APPLE_ROOT_CERTIFICATE,
      bytes => new X509Certificate(bytes).raw,
    );
    stores.apple = createAppleClient({
      rootCertificates: [root],
      bundleId: APP_ID,
      appId: APPLE_APP_ID,
      checksRevocation: true,
    });
  }
  if (GOOGLE_SERVICE_ACCOUNT) {
    const account = readAs('GOOGLE_SERVICE_ACCOUNT', GOOGLE_SERVICE_ACCOUNT, bytes => {
      const { client_email, private_key, token_uri } = serviceAccount.parse(
        JSON.parse(bytes.toString()),
      );
      return {
        email: client_email,
        privateKey: createPrivateKey(private_key),
        tokenUrl: token_uri,
      };
    });
    stores.google = createGoogleClient({ ...account, apiUrl: GOOGLE_API_URL, packageName: APP_ID });
  }
  return stores;
}
