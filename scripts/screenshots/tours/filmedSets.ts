import { LOGINS } from '@dev/samples/logins';
import type { Analysis } from '@rung/domain';
import type { Driver } from '../../preview/driver';
import { scrollTo, tapInList, type Tour } from './tour';

const CLEAN = { cause: 'Clean rep', cue: 'Keep it the same.' };
const SHALLOW = { cause: 'Shallow', cue: 'Sit all the way down.' };

/** The stand-in's own set has no fault to show. */
const TIRING_SET: Analysis = {
  status: 'done',
  reps: [100, 97, 96, 88, 81, 64, 72].map((score, index) => ({
    startMs: 800,
    finishMs: 1900 + 100 * index,
    form: { score, ...(score > 95 ? CLEAN : SHALLOW) },
  })),
};

async function filmSquats({ tap, type }: Driver): Promise<void> {
  await tap(/^Train off the plan/);
  await type('Find a lift', 'goblet squat');
  await tap(/^Goblet squat/, 'Tracking', /^Video/, 'Pick a clip');
}

export const FILMED_SET_TOURS: Record<string, Tour> = {
  async filmedSet(driver) {
    const { page, tap, see, signIn, shoot } = driver;
    await page.route(/\/analysis/, route => route.fulfill({ json: TIRING_SET }));
    await signIn(LOGINS.veteran);
    await filmSquats(driver);
    await see('Save as a set');
    await shoot('filmed-result');
    await tap('Save as a set', /^Effort 7/);
    await scrollTo(driver, 'Rep by rep');
    await shoot('filmed-rest');
    await tap('Finish');
    await scrollTo(driver, 'Filmed set');
    await shoot('filmed-summary');
    await tap(/rep 6 weakest/);
    await shoot('filmed-set');

    // The preview keeps clips only until it is reloaded.
    await page.route(/\/videos\/[^/]+$/, route => route.fulfill({ json: { clipBytes: 24e6 } }));
    await page.reload();
    await tap('Progress', 'History');
    await tapInList(driver, /Today/);
    await scrollTo(driver, 'Rep by rep');
    await shoot('filmed-history');
    await tap(/^Rep by rep/);
    await see('Download the clip');
    await shoot('filmed-download');
  },

  async filmedSetFree(driver) {
    const { page, tap, see, signIn, shoot } = driver;
    await signIn(LOGINS.beginner);
    await filmSquats(driver);
    await tap('Save as a set', /^Effort 7/, 'Finish', 'Done');
    await page.reload();
    await tap('Progress', 'History');
    await tapInList(driver, /Today/);
    await tap(/^Rep by rep/);
    await see('The clip was not kept');
    await shoot('filmed-free');
  },
};
