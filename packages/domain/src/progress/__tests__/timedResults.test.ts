import {
  aCoachState,
  aSessionOf,
  aTarget,
  ranges,
  reportOf,
  stateAfter,
} from '@test/support/builders';
import { formatAmounts } from '../../coach/schemeWording.ts';

function aTest(how, seconds = 300) {
  const format = { kind: 'max_reps', seconds };
  const target = aTarget({
    liftId: 'snatch',
    rounds: 1,
    ranges: { ...ranges(), format },
    skipsLadder: true,
  });
  return aSessionOf(target, how);
}

const recordsAfter = (...sessions) =>
  stateAfter(aCoachState(), ...sessions).records.snatch.timedBests;

describe('the record for as many as possible', () => {
  it('takes the better of two attempts in a session, and never their sum', () => {
    expect(recordsAfter(aTest({ reps: [30, 30, 40, 35] }))).toMatchObject([{ reps: 75 }]);
  });

  it('counts an attempt with two bells for the lighter', () => {
    expect(recordsAfter(aTest({ reps: [30, 30], loadKg: [16, 12] }))).toMatchObject([
      { loadKg: 12, reps: 60 },
    ]);
  });

  it('is kept apart for each bell', () => {
    const records = recordsAfter(aTest({ reps: [50, 50] }), aTest({ reps: [30, 30], loadKg: 16 }));

    expect(records).toMatchObject([
      { loadKg: 12, reps: 100 },
      { loadKg: 16, reps: 60 },
    ]);
  });

  it('knows that it has been equalled', () => {
    const tests = [50, 50].map(reps => aTest({ reps: [reps, reps] }));

    expect(recordsAfter(...tests)).toMatchObject([{ reps: 100, isEqualled: true }]);
  });

  it('remembers the record that it beat', () => {
    const tests = [40, 45, 30, 50].map(reps => aTest({ reps: [reps, reps] }));

    expect(recordsAfter(...tests)).toMatchObject([{ reps: 100, earlierReps: 90 }]);
  });

  it('is not set by an attempt with no rep', () => {
    expect(recordsAfter(aTest({ reps: [0, 0] }))).toEqual([]);
  });
});

it('words a test by its reps on both sides and its length', () => {
  const [{ performance }] = reportOf(aCoachState(), aTest({ reps: [48, 48] })).lifts;

  expect(formatAmounts('snatch', performance)).toBe('96 reps in 5 min');
});

it('adds no conditioning load for a minute that was missed', () => {
  const session = aSessionOf(aTarget({ liftId: 'two-hand-swing' }), { reps: [10, 0], effort: 8 });

  expect(reportOf(aCoachState(), session).conditioningLoad).toBe(3);
});
