import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { openPhone, PHONE, type Device } from '../preview/driver';
import { buildPreview, startPreview } from '../preview/server';
import { TOURS } from './tours';

const {
  values,
  positionals: [folder],
} = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: String(PHONE.width) },
    height: { type: 'string', default: String(PHONE.height) },
    'large-text': { type: 'boolean' },
    tour: { type: 'string', multiple: true },
    'no-build': { type: 'boolean' },
  },
});
if (!folder) {
  console.error(
    'Usage: npm run screenshots -- <folder> [--width N] [--height N] [--large-text] [--tour NAME] [--no-build]',
  );
  process.exit(2);
}

const SETTLE_MS = 400;

async function runTours(output: string, colorScheme: Device['colorScheme']): Promise<void> {
  for (const [name, tour] of Object.entries(TOURS)) {
    if (values.tour && !values.tour.includes(name)) continue;
    // Tours share the test logins, so each needs an API of its own.
    const preview = await startPreview();
    const driver = await openPhone(preview, {
      width: Number(values.width),
      height: Number(values.height),
      colorScheme,
      text: values['large-text'] ? 'large' : 'usual',
    });
    const { page, errors } = driver;

    const shoot = async (screen: string): Promise<void> => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: join(output, `${screen}-${colorScheme}.png`) });
    };
    await tour({ ...driver, shoot }).catch(async (error: unknown) => {
      await shoot(`failed-${name}`);
      errors.push(String(error));
    });
    await preview.close();
    if (errors.length > 0) {
      console.error(`The ${name} tour failed in ${colorScheme}: ${errors.join('\n')}`);
      process.exitCode = 1;
    }
  }
}

if (!values['no-build']) buildPreview();

await mkdir(folder, { recursive: true });
await Promise.all([runTours(folder, 'light'), runTours(folder, 'dark')]);
