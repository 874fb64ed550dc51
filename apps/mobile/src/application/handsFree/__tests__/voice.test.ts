import { ranges } from '@test/support/builders';
import { changePreferences } from '../../preferences';
import { signalsAfter } from '../../signals';
import { FIVE_SQUATS, handsFreeSession, TWO_OF_THEM } from './handsFreeSession';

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
