import { LOGINS } from '@dev/samples/logins';
import { scrollTo, type Tour } from './tour';

const FORMATS = /^Timers and ladders/;

/** The formats of the sport, each started off the plan. */
export const FORMAT_TOURS: Record<string, Tour> = {
  async onTheMinute({ page, tap, type, signIn, shoot }) {
    await signIn(LOGINS.veteran);
    await tap(FORMATS);
    await shoot('formats');
    await tap(/^On the minute/);
    await shoot('format-setup');
    await tap('Change the lift');
    await shoot('format-lifts');
    await type('Find a lift', 'one-arm swing');
    await tap(/^One-arm swing/, 'Start', 'Stop');
    await shoot('minute-before');
    await tap(/^Start \d+ minutes/);
    await page.clock.fastForward(212_000);
    await shoot('minute-running');
    await tap('Pause');
    await shoot('minute-paused');
    await tap('Stop');
    await shoot('minute-confirm');
    await tap('One was short or missed', /^Round 2, left/);
    await shoot('minute-single-set');
    await tap('I missed it');
    await shoot('minute-missed');
  },

  async laddersAndIntervals({ page, tap, signIn, shoot }) {
    await signIn(LOGINS.veteran);
    await tap(FORMATS, /^Ladders/, 'Start', 'Log this set', /^Effort 7/, 'Skip rest');
    await shoot('ladder');
    await tap('Leave it running', FORMATS, /^Ladders/);
    await shoot('format-lift-taken');
    await tap('Back', FORMATS, /^Work and rest/, 'Start', 'Stop');
    await shoot('intervals-before');
    await tap('Leave it running', FORMATS, /^Complex/, 'Start');
    await page.clock.fastForward(90_000);
    await shoot('complex-resting');
    await tap('Stop');
    await shoot('complex-own-reps');
    await tap('Close');
    await shoot('timed-unconfirmed');
  },

  async asManyAsPossible(driver) {
    const { page, tap, type, signIn, shoot } = driver;
    await signIn(LOGINS.midway);
    for (const reps of ['31', '34']) {
      await tap(FORMATS, /^As many as possible/);
      await shoot('test-setup');
      await tap('Start');
      await page.clock.fastForward(30_000);
      await shoot('test-running');
      await page.clock.fastForward(60_000);
      await type('Reps', reps);
      await shoot('test-result');
      await tap(/^Effort 9/, 'Finish session');
      await shoot('test-summary');
      await tap('Done');
    }
    await tap('Progress');
    await scrollTo(driver, 'Most in a time');
    await shoot('test-records');
  },

  async cardioIntervals({ page, tap, signIn, shoot }) {
    await signIn(LOGINS.veteran);
    await tap(/^Cardio/);
    await shoot('cardio-choice');
    await tap('Intervals');
    await shoot('cardio-intervals-setup');
    await tap('Start the intervals');
    await page.clock.fastForward(435_000);
    await tap('Connect a heart rate monitor', /^Chest strap/);
    await page.clock.runFor(3000);
    await shoot('cardio-interval');
    await page.clock.fastForward(900_000);
    await shoot('cardio-cool-down');
  },
};
