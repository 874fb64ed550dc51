import { aTarget } from '@test/support/builders';
import { pickLift, skipLift } from '../../session/lifts';
import { changePrescription } from '../../session/open';
import { rateSets, reopenRound } from '../rating';
import { pauseHandsFree, startHandsFree } from '../runner';
import { FIVE_SQUATS, handsFreeSession, TWO_OF_THEM } from './handsFreeSession';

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
