import { ranges } from '@test/support/builders';
import { createUserContext } from '../../openUser';
import { finishSession } from '../../session/finish';
import { unratedSets } from '../../session/unlogged';
import { rateSets } from '../rating';
import { goOnWithoutCamera, pauseHandsFree, startHandsFree } from '../runner';
import { FIVE_SQUATS, handsFreeSession, TWO_OF_THEM } from './handsFreeSession';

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
