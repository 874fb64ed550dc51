import { LOGINS } from '@dev/samples/logins';
import { scrollTo, type Tour } from './tour';

/** The brief, the reviews and Adapt today. */
export const REVIEW_TOURS: Record<string, Tour> = {
  async reviews(driver) {
    const { tap, see, signIn, shoot } = driver;
    await signIn(LOGINS.veteran);
    await see(/^Today is/);
    await scrollTo(driver, 'Your daily brief');
    await shoot('brief');
    await tap(/^Reviews/);
    await see('What rose');
    await shoot('review-week');
    await tap('Month');
    await see('Volume by week');
    await shoot('review-month');
    await scrollTo(driver, 'Compared with');
    await shoot('review-month-advice');
    await scrollTo(driver, 'What rose');
    await shoot('review-month-lifts');
    await tap('Last 30');
    await shoot('review-last-30-invitation');
    await tap('Read last 30 sessions');
    await scrollTo(driver, 'Volume by session');
    await shoot('review-last-30');
  },

  async adapting(driver) {
    const { tap, type, see, signIn, shoot } = driver;
    await signIn(LOGINS.veteran);
    await tap(/^Adapt today/, 'Pain', 'Rebuild the session');
    await shoot('adapt-no-area');
    await tap('Wrist, hand', '20 minutes', 'Rebuild the session');
    await see('Today, rebuilt');
    await shoot('adapt-substitutes');
    await scrollTo(driver, 'Use substitutes');
    await shoot('adapt-substitutes-lifts');
    await tap('Use this session');
    await scrollTo(driver, 'Week ');
    await shoot('home-adapted');
    await tap(/^Train off the plan/);
    await type('Find a lift', 'deadlift');
    await tap(/^Deadlift/, 'Log a set', /^Effort 7/, 'Finish', 'Done');
    await tap(/^Adapt \w+day/);
    await shoot('adapt-later-day');
  },
};
