import { LOGINS } from '@dev/samples/logins';
import { strongExport } from '@dev/samples/strongExport';
import { addDays, localDateOf } from '@rung/domain';
import { scrollTo, type Tour } from './tour';

/** What an experienced lifter brings along: their lifts and their history. */
export const OWN_TRAINING_TOURS: Record<string, Tour> = {
  async ownLift({ page, tap, type, see, signIn, shoot }) {
    await signIn(LOGINS.midway);
    await see('Readiness');
    // Other tours use this account, so nothing here reaches the server.
    await page.context().setOffline(true);
    await tap(/^Train off the plan/);
    await shoot('lift-picker-recent');
    await type('Find a lift', 'Single-arm Z press');
    await shoot('lift-picker-no-match');
    await tap('Create this lift');
    await shoot('lift-create');
    await tap('Create lift');
    await shoot('session-own-lift');
    await tap('Leave it running', 'Profile', /^Your lifts/);
    await shoot('own-lifts');
    await tap(/^Single-arm Z press/);
    await shoot('own-lift-guide');
  },

  async importHistory(driver) {
    const { page, tap, see, signIn, shoot } = driver;
    async function choose(text: string): Promise<void> {
      const chooser = page.waitForEvent('filechooser');
      await tap('Choose a file');
      await (
        await chooser
      ).setFiles({ name: 'strong.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
    }

    await signIn(LOGINS.midway);
    await see('Readiness');
    await page.context().setOffline(true);
    const today = localDateOf(await page.evaluate(() => Date.now()));
    await tap('Profile', /^Import history/);
    await choose('Item,Price');
    await see(/no header row/);
    await shoot('import-wrong-file');
    await choose(strongExport(1200, addDays(today, -100)).replaceAll(',5,90,6,', ',5,140,1,'));
    await see('Kilograms or pounds?');
    await shoot('import-unit');
    await tap(/^Kilograms/);
    await see('From Strong');
    await shoot('import-preview');
    await tap(/rows left out/);
    await shoot('import-left-out');
    await tap('Back');
    await scrollTo(driver, 'What each name becomes');
    await shoot('import-names');
    await tap(/^Kettlebell Swing/);
    await shoot('import-name');
    await tap('Back', /^Import 1,200/);
    await see('Importing');
    await shoot('import-progress');
    await see(/sessions imported/);
    await shoot('import-done');
    await tap('Done', /^Import history/);
    await see('Earlier imports');
    await shoot('import-start');
    await tap('Undo');
    await shoot('import-undo');
  },
};
