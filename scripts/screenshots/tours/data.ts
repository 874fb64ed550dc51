import { LOGINS } from '@dev/samples/logins';
import { scrollTo, type Tour } from './tour';

/** What the user has stored: taking it back, and getting it back. */
export const DATA_TOURS: Record<string, Tour> = {
  async enteredReadings(driver) {
    const { page, tap, type, signIn, shoot } = driver;
    await signIn(LOGINS.midway);
    await tap(/Readiness/, 'Apple Health', 'Enter last night’s sleep');
    await type('Hours asleep', '5,5');
    await tap('Save', /^Take a seated reading/, /^Chest strap/);
    await page.clock.runFor(70_000);
    await tap('Save');
    await scrollTo(driver, 'What went into it');
    await shoot('readiness-entered');
    await tap('Clear the seated reading');
    await shoot('readiness-clear');
  },
};
