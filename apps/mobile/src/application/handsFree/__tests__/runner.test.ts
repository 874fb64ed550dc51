import { film } from '@test/fakes/figure';
import { GOBLET, squat, STAND, times } from '@test/fakes/moves';
import { performSet } from '@test/fakes/performSet';
import { aTarget, ranges } from '@test/support/builders';
import { changePreferences } from '../../preferences';
import { createUserContext } from '../../openUser';
import { openSession } from '../../session/__tests__/openSession';
import { finishSession } from '../../session/finish';
import { pickLift, skipLift } from '../../session/lifts';
import { changePrescription } from '../../session/open';
import { unratedSets } from '../../session/unlogged';
import { endWarmUp } from '../../session/warmUp';
import { signalsAfter } from '../../signals';
import { rateSets, reopenRound } from '../rating';
import {
  createHandsFreeContext,
  goOnWithoutCamera,
  pauseHandsFree,
  seeFrame,
  startHandsFree,
  tickHandsFree,
} from '../runner';

const FIVE_SQUATS = [...performSet('squat', 5), [2000, STAND]];
const TWO_OF_THEM = [[1000, GOBLET], ...times(2, squat())];

/** First Bell's first session, or these targets, just as the voice says "Go" for the first set. */
async function handsFreeSession({ targets, profile } = {}) {
  const session = await openSession('first-bell-3', profile);
  const context = createHandsFreeContext(session.context);
  const say = jest.spyOn(context.services.cues, 'say');
  changePreferences(context, { handsFree: 'camera' });
  if (targets) changePrescription(context, { targets: targets.map(aTarget) });
  endWarmUp(context);

  function tick(seconds) {
    session.wait(seconds);
    tickHandsFree(context);
  }
  function wait(seconds) {
    for (let second = 0; second < seconds; second += 1) tick(1);
  }
  function perform(moves) {
    const trace = film(moves);
    for (const frame of trace.frames) {
      seeFrame(context, { ...frame, t: session.now() }, trace);
      tick(0.05);
    }
  }

  await startHandsFree(context);
  wait(15);
  const said = () => say.mock.calls.map(([words]) => words);
  return { ...session, context, wait, perform, said, sets: () => session.open().session.sets };
}

describe('the voice', () => {
  it.each([
    [{ liftId: 'goblet-squat' }, 'Goblet squat, 12 kilos. Round 1 of 2. 5 reps.'],
    [
      { liftId: 'one-arm-row' },
      'One-arm row, 12 kilos. Round 1 of 2. 5 reps each side, left first.',
    ],
    [{ liftId: 'deadlift' }, 'Deadlift, 12 kilos. Round 1 of 2. 5 reps. Follow my count.'],
    [{ liftId: 'plank', loadKg: 0, reps: 20 }, 'Plank. Round 1 of 2. 20 seconds.'],
    [
      { liftId: 'double-press', loadKg: 24 },
      'Double press, two bells of 12 kilos. Round 1 of 2. 5 reps.',
    ],
    [
      { liftId: 'doorstep', reps: 3 },
      'Doorstep, 12 kilos. Round 1 of 2. Deadlift 3, Two-hand row 3, Goblet squat 3.',
    ],
  ])('introduces %j', async (target, words) => {
    const { said } = await handsFreeSession({ targets: [target] });

    expect(said()[0]).toBe(`Prop the phone up, and step back. ${words}`);
  });

  it('names the bell in pounds', async () => {
    const { said } = await handsFreeSession({ profile: { unit: 'lb' } });

    expect(said()[0]).toContain('26.5 pounds');
  });

  it('is silent once Sounds is off', async () => {
    const { context, said, perform } = await handsFreeSession();
    changePreferences(context, { hasSounds: false });

    perform(TWO_OF_THEM);

    expect(said().at(-1)).toBe('Go.');
  });

  it('is the only clock that sounds in sets on the minute', async () => {
    const { context, now, wait } = await handsFreeSession({
      targets: [{ ranges: { ...ranges(), format: { kind: 'on_the_minute' } } }],
    });

    wait(70);

    expect(signalsAfter(context.training.getState(), now())).toEqual([]);
  });

  it('says that it has paused when a rep cannot be kept', async () => {
    const { context, said, perform } = await handsFreeSession();
    context.services.storage.isFull = true;

    expect(() => perform(TWO_OF_THEM)).toThrow();

    expect(said().at(-1)).toBe('Paused.');
  });

  it('gives a free user the count and the rest', async () => {
    const { said, perform } = await handsFreeSession();

    perform(FIVE_SQUATS);

    expect(said().at(-1)).toBe('5 reps counted. Rest for 90 seconds.');
  });

  it('gives a subscriber feedback too', async () => {
    const { context, said, perform } = await handsFreeSession();
    context.training.setState({ subscription: { entitlement: { status: 'active' } } });

    perform(FIVE_SQUATS);

    expect(said().at(-1)).toContain('Nothing to fix from this view');
  });

  it('calls the user to the phone for a lift that has a lesson', async () => {
    const { said, perform } = await handsFreeSession({
      targets: [{ rounds: 1 }, { liftId: 'two-hand-swing' }],
    });

    perform(FIVE_SQUATS);

    expect(said().at(-1)).toBe('5 reps counted. Rest, and come to the phone for the next lift.');
  });
});

describe('a set', () => {
  it('survives a kill in its middle, with no effort assumed', async () => {
    const { context, perform } = await handsFreeSession();
    perform(TWO_OF_THEM);

    const { open } = createUserContext(context, context.userId).training.getState();

    expect(open.session.sets).toMatchObject([{ reps: 2, method: 'camera', effort: 'unrated' }]);
  });

  it('stays one set through a pause', async () => {
    const { context, perform, wait, sets } = await handsFreeSession();
    perform(TWO_OF_THEM);
    pauseHandsFree(context);

    await startHandsFree(context);
    wait(15);
    perform(TWO_OF_THEM);

    expect(sets()).toMatchObject([{ round: 1, reps: 4 }]);
  });

  it('of a complex is kept movement by movement', async () => {
    const { wait, sets } = await handsFreeSession({ targets: [{ liftId: 'doorstep', reps: 3 }] });

    wait(45);

    expect(sets()).toMatchObject([
      { exerciseId: 'deadlift', reps: 3, method: 'complex' },
      { exerciseId: 'two-hand-row', reps: 3, method: 'complex' },
      { exerciseId: 'goblet-squat', reps: 3, method: 'complex' },
    ]);
  });

  it('keeps its count when the camera fails', async () => {
    const { context, perform, sets } = await handsFreeSession();
    perform(TWO_OF_THEM);

    goOnWithoutCamera(context, new Error('The camera is in use.'));

    expect(sets()).toMatchObject([{ reps: 2, method: 'camera' }]);
  });

  it('that follows a rating is unrated again', async () => {
    const { context, perform, wait, open, sets } = await handsFreeSession();
    perform(FIVE_SQUATS);
    rateSets(context, unratedSets(open().session), { amounts: [5], loadKg: null, effort: 7 });

    wait(90);
    perform(FIVE_SQUATS);

    expect(sets().map(set => set.effort)).toEqual([7, 'unrated']);
  });

  it('takes the bell that the last one was corrected to', async () => {
    const { context, perform, wait, open, sets } = await handsFreeSession();
    perform(FIVE_SQUATS);
    rateSets(context, unratedSets(open().session), { amounts: [5], loadKg: 16, effort: 7 });

    wait(90);
    perform(FIVE_SQUATS);

    expect(sets()[1].loadKg).toBe(16);
  });
});

describe('a test of most reps that is cut short with no count', () => {
  async function pausedInTest() {
    const format = { kind: 'max_reps', seconds: 300 };
    const test = { liftId: 'deadlift', rounds: 1, ranges: { ...ranges(), format } };
    const session = await handsFreeSession({ targets: [test, {}] });
    session.wait(240);
    pauseHandsFree(session.context);
    return session;
  }

  it('is kept, for the user to type its reps', async () => {
    const { sets } = await pausedInTest();

    expect(sets()).toMatchObject([{ liftId: 'deadlift', reps: 0, effort: 'unrated' }]);
  });

  it('is followed by its rest, and is not run again', async () => {
    const { context, said } = await pausedInTest();

    await startHandsFree(context);

    expect(said().at(-1)).toContain('Rest for 90 seconds. Next: Goblet squat');
  });
});

describe('rounds that the clock ran after the lifter had left', () => {
  async function afterThreeRounds() {
    const session = await handsFreeSession({ targets: [{ liftId: 'deadlift', rounds: 3 }] });
    session.wait(300);
    return session;
  }

  it('cannot be finished unrated', async () => {
    const { context } = await afterThreeRounds();

    expect(() => finishSession(context)).toThrow('must be logged or dropped');
  });

  it.each([
    [[5, 0, 0], 7, [5]],
    [[5, 0, 5], 7, [5, 0, 5]],
    [[5, 0, 0], 10, [5, 0, 0]],
    [[0, 0, 0], 7, [0, 0, 0]],
  ])('corrected to %j at effort %d are kept as %j', async (amounts, effort, kept) => {
    const { context, sets } = await afterThreeRounds();

    rateSets(context, sets(), { amounts, loadKg: null, effort });

    expect(sets().map(({ reps }) => reps)).toEqual(kept);
  });
});

describe('after a pause', () => {
  it('a set that was corrected and rated in its middle stays so', async () => {
    const { context, perform, wait, sets } = await handsFreeSession();
    perform(TWO_OF_THEM);
    pauseHandsFree(context);
    rateSets(context, sets(), { amounts: [5], loadKg: null, effort: 8 });

    await startHandsFree(context);
    wait(70);

    expect(sets()).toMatchObject([{ reps: 5, effort: 8 }]);
  });

  it('a target that was changed meanwhile is led as it now is', async () => {
    const { context, wait, said } = await handsFreeSession({
      targets: [{ liftId: 'doorstep', loadKg: 16 }],
    });
    wait(3);
    pauseHandsFree(context);

    changePrescription(context, { targets: [aTarget({ liftId: 'doorstep' })] });
    await startHandsFree(context);

    expect(said().at(-1)).toContain('Doorstep, 12 kilos.');
  });

  it('the rest is shorter by its length', async () => {
    const { context, perform, wait, said } = await handsFreeSession();
    perform(FIVE_SQUATS);
    pauseHandsFree(context);

    wait(50);
    await startHandsFree(context);

    expect(said().at(-1)).toContain('Rest for 40 seconds.');
  });

  it('a lift that was skipped in the middle of a set is left', async () => {
    const { context, perform, said } = await handsFreeSession();
    perform(TWO_OF_THEM);
    pauseHandsFree(context);

    skipLift(context, 'goblet-squat');
    await startHandsFree(context);

    expect(said().at(-1)).toContain('Deadlift');
  });

  it('a lift that was picked comes first', async () => {
    const { context, said } = await handsFreeSession();
    pauseHandsFree(context);

    pickLift(context, 'suitcase-carry');
    await startHandsFree(context);

    expect(said().at(-1)).toContain('Suitcase carry');
  });

  it('a round can be done again', async () => {
    const { context, perform, said, sets } = await handsFreeSession();
    perform(FIVE_SQUATS);
    pauseHandsFree(context);

    reopenRound(context, sets()[0]);
    await startHandsFree(context);

    expect(said().at(-1)).toContain('Round 1 of 2');
  });

  it('a double tap on Resume starts once', async () => {
    const { context, said } = await handsFreeSession();
    pauseHandsFree(context);

    await Promise.all([startHandsFree(context), startHandsFree(context)]);

    expect(said().at(-2)).toBe('Paused.');
  });
});
