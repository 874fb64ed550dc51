import { LOGINS } from '@dev/samples/logins';
import { scrollTo, type Tour } from './tour';

export const TEACHING_TOURS: Record<string, Tour> = {
  async lessons({ control, tap, type, signIn, shoot }) {
    async function goThrough(lesson: string): Promise<void> {
      await control('Next').waitFor();
      for (let step = 1; await control('Next').isVisible(); step += 1) {
        await shoot(`lesson-${lesson}-${step}`);
        await tap('Next');
      }
      await shoot(`lesson-${lesson}-whole`);
      await tap('Got it');
    }

    await signIn(LOGINS.beginner);
    await tap(/^Train off the plan/);
    await type('Find a lift', 'turkish get up');
    await shoot('lift-search');
    await tap(/^Get-up/);
    await goThrough('get-up');
    await shoot('session-cue');
    await tap('How to');
    await shoot('lift-guide-lesson');
    await tap('Back', 'Add a lift');
    await type('Find a lift', 'high pass');
    await tap(/^High Pass/);
    for (const lesson of ['swing', 'snatch', 'clean']) await goThrough(lesson);
  },

  async warmUp(driver) {
    const { page, tap, signIn, shoot } = driver;
    await signIn(LOGINS.veteran);
    await tap('Start session');
    await shoot('warm-up-heavy');
    await page.getByRole('checkbox').first().click();
    await scrollTo(driver, 'Then ramp up');
    await shoot('warm-up-ramp-up');
    await tap('I’m warm');
    await shoot('session-after-ramp-up');
    await tap('Discard session', 'Discard it', /^Adapt today/, 'Pain', 'Knee, thigh');
    await tap('Rebuild the session', 'Use this session', 'Start session');
    await shoot('warm-up-sore');
  },

  async reminders(driver) {
    const { tap, signIn, shoot } = driver;
    await signIn(LOGINS.midway);
    await tap('Profile', 'Reminders');
    await scrollTo(driver, 'Reminders');
    await shoot('profile-reminders');
  },
};
