import { LOGINS } from '@dev/samples/logins';
import { scrollTo, type Tour } from './tour';

export const ROUTINE_TOURS: Record<string, Tour> = {
  async newRoutine({ tap, type, signIn, shoot }) {
    await signIn(LOGINS.midway);
    await tap('Programs');
    await shoot('programs-routines');
    await tap('Routines');
    await shoot('routines-empty');
    await tap('New routine');
    await shoot('routine-editor-empty');
    await tap('Add lifts');
    await type('Find a lift', 'squat');
    await tap(/^Goblet squat/);
    await shoot('routine-lifts');
    await type('Find a lift', 'floor press');
    await tap(/^Floor press/, 'Add 2 lifts', 'Save routine', /^Training days/);
    await shoot('routine-in-place-of-program');
  },

  async routines(driver) {
    const { tap, signIn, shoot } = driver;
    await signIn(LOGINS.routines);
    await shoot('home-routine');
    await scrollTo(driver, 'All routines');
    await shoot('home-routine-list');
    await tap('All routines');
    await shoot('routines');
    await tap(/^Heavy day/);
    await shoot('routine');
    await tap('Edit routine');
    await shoot('routine-editor');
    await tap(/^Goblet squat/);
    await shoot('routine-ladder');
    await tap('Work and rest');
    await shoot('routine-intervals');
    await tap('Sets', 'Done', 'Back', 'Start routine', 'Skip the warm-up');
    await scrollTo(driver, 'Add a lift');
    await shoot('session-pair');
  },
};
