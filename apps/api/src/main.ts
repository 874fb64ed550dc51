import closeWithGrace from 'close-with-grace';
import { SHUTDOWN_MS } from './http/server.ts';
import { readSettings, SettingError } from './settings.ts';
import { createApi, listen } from './start.ts';

try {
  const settings = readSettings(process.env);
  const app = await createApi(settings);
  closeWithGrace({ delay: SHUTDOWN_MS }, async ({ err }) => {
    if (err) app.log.error(err);
    await app.close();
  });
  await listen(app, settings);
} catch (error) {
  if (!(error instanceof SettingError)) throw error;
  console.error(error.message);
  process.exit(1);
}
