import {
  aChoice,
  aCoachState,
  aSessionOf,
  aTarget,
  enrolled,
  nextTarget,
  nextTargets,
  ranges,
  skipTo,
  startProgram,
  stateAfter,
} from '@test/support/builders';
import { liftingSeconds } from '../../history/rounds.ts';

const WEEK_7_DAY_2 = 19;
const variantFor = (liftId, coach) =>
  nextTargets(coach).find(target => target.programLiftId === liftId).liftId;
const withBells = (coach, bellsKg) =>
  stateAfter(coach, aChoice('change_profile', { changes: { bellsKg } }));
const holding = target => aSessionOf(aTarget(target), { effort: 9 });

describe('the starting bell', () => {
  it('is 12 kg for every lift of a beginner with 12 and 16', () => {
    expect(nextTargets(enrolled()).map(({ loadKg }) => loadKg)).toEqual([12, 12, 12, 12, 12]);
  });

  it('is the heaviest at or under the guide for the lift and the level', () => {
    const coach = enrolled(
      { level: 'intermediate', bellsKg: [12, 16, 20, 24, 32] },
      'steady-climb-3',
    );

    expect(nextTargets(coach).slice(0, 2)).toMatchObject([
      { liftId: 'press', loadKg: 16 },
      { liftId: 'rack-squat', loadKg: 24 },
    ]);
  });

  it('takes a 53 lb bell for the 24 kg one', () => {
    const coach = enrolled({ level: 'intermediate', bellsKg: [15.88, 24.04] }, 'steady-climb-3');

    expect(nextTarget(coach, 'rack-squat').loadKg).toBe(24.04);
  });

  it.each([
    [12, 'press'],
    [16, 'two-hand-press'],
    [24, 'incline-push-up'],
  ])('of %d kg alone makes a beginner’s press the %s', (kg, liftId) => {
    expect(variantFor('press', skipTo(enrolled({ bellsKg: [kg] }), WEEK_7_DAY_2))).toBe(liftId);
  });

  it.each([
    [24, 'goblet-squat'],
    [28, 'bodyweight-squat'],
  ])('of %d kg alone makes a beginner’s goblet squat the %s', (kg, liftId) => {
    expect(variantFor('goblet-squat', enrolled({ bellsKg: [kg] }))).toBe(liftId);
  });

  it('is the total of a pair for a two-bell lift', () => {
    expect(
      nextTarget(
        enrolled({ level: 'intermediate', bellsKg: [16, 16] }, 'matched-pair-3'),
        'double-press',
      ).loadKg,
    ).toBe(32);
  });

  it('gives way to the one-bell variant when there is no pair', () => {
    expect(
      variantFor(
        'double-press',
        enrolled({ level: 'intermediate', bellsKg: [12, 16] }, 'matched-pair-3'),
      ),
    ).toBe('press');
  });

  it('is the empty bar for a barbell lift', () => {
    expect(nextTarget(enrolled({}, 'bar-beside-bell-3'), 'barbell-front-squat').loadKg).toBe(20);
  });
});

it('prescribes an easier variant only once in a day', () => {
  const coach = enrolled({ level: 'new', bellsKg: [32] }, 'shrinking-rests-3');

  expect(nextTargets(coach).map(({ liftId }) => liftId)).toEqual([
    'hip-hinge',
    'prone-y-raise',
    'side-plank',
  ]);
});

describe('changing the bells owned', () => {
  const squatting16 = () =>
    stateAfter(enrolled({ bellsKg: [12, 16, 20] }), holding({ loadKg: 16, reps: 7 }));

  it('leaves a lift alone if its bell stays', () => {
    expect(nextTarget(withBells(squatting16(), [16]), 'goblet-squat')).toMatchObject({
      loadKg: 16,
      reps: 7,
    });
  });

  it('restarts a lift on the next lighter bell if its own goes', () => {
    expect(nextTarget(withBells(squatting16(), [8, 12, 20]), 'goblet-squat')).toMatchObject({
      loadKg: 12,
      reps: 5,
    });
  });

  it('restarts it on the lightest when all are heavier', () => {
    expect(nextTarget(withBells(squatting16(), [24, 32]), 'goblet-squat')).toMatchObject({
      loadKg: 24,
      reps: 3,
    });
  });

  it('turns to the easier variant when the lightest is far too heavy', () => {
    expect(variantFor('goblet-squat', withBells(squatting16(), [32]))).toBe('bodyweight-squat');
  });

  it('brings back a lift that was too hard, once there is a lighter bell for it', () => {
    const coach = stateAfter(enrolled(), aSessionOf(aTarget(), { reps: [2, 1] }));

    expect(nextTarget(withBells(coach, [8, 12, 16]), 'goblet-squat')).toMatchObject({
      loadKg: 8,
      reps: 5,
    });
  });
});

describe('a position carried into a new program', () => {
  const entering = (programId, bellsKg, target) =>
    nextTarget(
      startProgram(stateAfter(aCoachState({ bellsKg }), holding(target)), programId),
      'goblet-squat',
    );

  it('comes down into the new ranges, and keeps its longer rest', () => {
    const twelves = {
      loadKg: 16,
      reps: 12,
      rounds: 5,
      restS: 120,
      ranges: ranges([8, 12], [3, 5], [120, 60]),
    };

    expect(entering('first-bell-3', [16], twelves)).toMatchObject({
      loadKg: 16,
      reps: 8,
      rounds: 4,
      restS: 120,
    });
  });

  it('starts afresh one bell lighter if the reps would rise', () => {
    expect(entering('broader-frame-3', [16, 24], { loadKg: 24, reps: 5 })).toMatchObject({
      loadKg: 16,
      reps: 8,
    });
  });

  it('keeps its reps when there is no lighter bell', () => {
    expect(entering('broader-frame-3', [24], { loadKg: 24, reps: 5 })).toMatchObject({
      loadKg: 24,
      reps: 5,
    });
  });

  it('keeps a bell just earned when the rep range is the same', () => {
    expect(entering('first-bell-4', [12, 16], { loadKg: 16, reps: 3 })).toMatchObject({
      loadKg: 16,
      reps: 3,
    });
  });
});

it('estimates 24 minutes for a squat, a one-sided press and a swing at 4 rounds with 60 s rest', () => {
  const targets = ['goblet-squat', 'press', 'two-hand-swing'].map(liftId =>
    aTarget({ liftId, rounds: 4, restS: 60 }),
  );

  expect(liftingSeconds(targets)).toBe(24 * 60);
});
