import { SettingError } from '@rung/api/src/settings.ts';
import { localDateOf } from '@rung/domain';
import concurrently from 'concurrently';
import getPort from 'get-port';
import { networkInterfaces } from 'node:os';
import { createApiClient } from '@/data/remote/client';
import { startBackend } from './backend';
import { EXPO_ENV } from './expo';
import { LOGINS, TEST_PASSWORD } from './samples/logins';
import { seedLogins } from './samples/seed';

const apiPort = await getPort({ port: 4000 });
const phonePort = await getPort({ port: 8081 });
const previewPort = await getPort({ port: 8082 });
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(found => found?.family === 'IPv4' && !found.internal)?.address;
const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress ?? 'localhost';

const backend = await startBackend(apiPort).catch((error: unknown) => {
  if (!(error instanceof SettingError)) throw error;
  console.error(error.message.replace(/^DATABASE_URL/, 'DEV_DATABASE_URL'));
  process.exit(1);
});
await seedLogins(
  createApiClient({ baseURL: `http://127.0.0.1:${apiPort}` }),
  localDateOf(Date.now()),
);

const logins = Object.values(LOGINS).map(({ email, about }) => `  ${email.padEnd(22)} ${about}`);
console.log(`
Rung is running. Ctrl-C ends it.

  Preview   http://localhost:${previewPort}
  Phone     open your development build and enter http://${host}:${phonePort}
  API       http://${host}:${apiPort} (${backend})

A phone must be on this network, and reach both of those ports.
One-time codes are printed here. The test logins have the password "${TEST_PASSWORD}":

${logins.join('\n')}
`);

const env = {
  ...EXPO_ENV,
  EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
};
const { result } = concurrently(
  [
    {
      name: 'phone',
      cwd: 'dev/phone',
      env,
      command: `expo start --dev-client --port ${phonePort}`,
    },
    { name: 'preview', cwd: 'dev/preview', env, command: `expo start --port ${previewPort}` },
  ],
  { killOthersOn: ['failure', 'success'] },
);
process.exit(
  await result.then(
    () => 0,
    () => 1,
  ),
);
