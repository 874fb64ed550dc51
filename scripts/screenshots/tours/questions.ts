import { LOGINS } from '@dev/samples/logins';
import { DAY_MS } from '@rung/domain';
import type { Page } from 'playwright-core';
import { scrollTo, tapInList, type Tour } from './tour';

async function swipeSheetDown(page: Page): Promise<void> {
  await page.getByLabel('Bottom sheet handle').hover();
  await page.mouse.down();
  await page.mouse.move(160, (page.viewportSize()?.height ?? 0) - 1, { steps: 10 });
  await page.mouse.up();
  await page.getByText('Leave without saving?').waitFor();
}

/** What Rung asks before something is lost, or logged wrong. */
export const QUESTION_TOURS: Record<string, Tour> = {
  async mistypedSet({ page, tap, type, signIn, shoot }) {
    await signIn(LOGINS.midway);
    await tap('Start session', 'I’m warm', 'Log this set');
    await type('Load', '21');
    await swipeSheetDown(page);
    await shoot('leave-a-sheet');
    await tap('Keep editing', /^Effort 7/);
    await shoot('unknown-bell');
    await tap('Only this time', /^Round 1/, 'Remove this set');
    await shoot('remove-a-set');
    await tap('Cancel', 'Close', 'Leave it running');
    await page.clock.fastForward(2 * DAY_MS);
    await tap('Resume session');
    await shoot('session-of-an-earlier-day');
  },

  async timedRounds(driver) {
    const { page, tap, signIn, shoot } = driver;
    await signIn(LOGINS.returning);
    // Another tour may have eased this lifter back in already.
    await tap(/^(Ease back in|Start session)$/, 'I’m warm', /^Doorstep/, /^Start \d rounds/);
    await page.clock.fastForward(60_000);
    await tap('Finish');
    await shoot('complex-before-finish');
    await tap('Close');
    await shoot('complex-unconfirmed');
    await tap('Carry on');
    await page.clock.fastForward(600_000);
    await tap(/^Effort 7/, 'Skip rest', /^Doorstep/);
    await tap(/^Round 2 · Deadlift/, 'Remove this set', 'Remove it');
    await scrollTo(driver, 'Without putting the bell down');
    await shoot('complex-done');
  },

  async correctedCardio(driver) {
    const { tap, type, signIn, shoot } = driver;
    await signIn(LOGINS.returning);
    await tap(/^Cardio/);
    await type('Minutes', '27');
    await type('Distance in km (optional)', '5');
    await tap('Save', 'Done', 'Progress', 'History');
    await shoot('history-with-cardio');
    await tapInList(driver, /^Run Today/);
    await tap(/^Run 27:00/, 'Row', 'The day before');
    await shoot('cardio-correct');
    await tap('Save');
    await shoot('cardio-move');
    await tap('Move it', 'Done', /^Row 27:00/, 'Remove this cardio');
    await shoot('cardio-remove');
  },
};
