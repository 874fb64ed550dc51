import { aCardioLog, aSession, aTarget, setsFor } from '@test/support/builders';
import { correctedSet } from '../sets';

describe('a warm-up corrected into a working set', () => {
  const RATED = { amount: 5, loadKg: 12, effort: 7 };
  const [warmUp] = setsFor(aTarget(), { effort: null });

  it('keeps its round when that is still free', () => {
    expect(correctedSet(aSession({ sets: [warmUp] }), warmUp, RATED).round).toBe(1);
  });

  it('takes the next free round when its own is logged', () => {
    const session = aSession({ sets: [warmUp, ...setsFor(aTarget({ rounds: 2 }))] });

    expect(correctedSet(session, warmUp, RATED).round).toBe(3);
  });

  it('passes over a round that cardio took the place of', () => {
    const session = aSession({
      sets: [warmUp, ...setsFor(aTarget({ rounds: 1 }))],
      cardio: [aCardioLog({ replaces: { liftId: 'goblet-squat', round: 2 } })],
    });

    expect(correctedSet(session, warmUp, RATED).round).toBe(3);
  });

  it('keeps a round that only the other side has logged', () => {
    const sets = setsFor(aTarget({ liftId: 'one-arm-row', rounds: 1 }), { effort: [null, 7] });

    expect(correctedSet(aSession({ sets }), sets[0], RATED).round).toBe(1);
  });
});
