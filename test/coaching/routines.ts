import { GOALS, LEVELS, LIFT_IDS, liftOf, ownLiftIdOf, repStepOf } from '@rung/domain';
import { anId, ranges } from '@test/support/builders';
import fc from 'fast-check';

const OWN_LIFT_IDS = ['bell', 'pair', 'bodyweight'].map(implement =>
  ownLiftIdOf({ pattern: 'push', sides: 1, measure: 'reps', implement }, anId()),
);

/** These come often, so that routines share lifts, and a lift meets its own variants. */
const COMMON_LIFT_IDS = [
  'goblet-squat',
  'two-hand-swing',
  'one-arm-swing',
  'press',
  'two-hand-press',
];

const FORMATS = [
  ...Array(6).fill({}),
  { format: { kind: 'on_the_minute' } },
  { format: { kind: 'rep_ladder' } },
  { format: { kind: 'intervals', workS: 30 } },
  { format: { kind: 'max_reps', seconds: 120 } },
];

const routineLifts = fc
  .record({
    liftId: fc.oneof(
      fc.constantFrom(...COMMON_LIFT_IDS),
      fc.constantFrom(...LIFT_IDS, ...OWN_LIFT_IDS),
    ),
    reps: fc.constantFrom([2, 3], [3, 5], [5, 5], [5, 8], [8, 12]),
    rounds: fc.constantFrom([1, 2], [2, 4], [3, 3], [3, 5]),
    restS: fc.constantFrom([30, 30], [90, 60], [120, 120]),
    timing: fc.constantFrom(...FORMATS),
  })
  .map(({ liftId, reps, rounds, restS, timing }) => ({
    liftId,
    ranges: {
      ...ranges(
        reps.map(count => count * repStepOf(liftId)),
        rounds,
        restS,
      ),
      ...(liftOf(liftId).measure === 'reps' && timing),
    },
  }));

/** One to three routines such as a user might write, with no regard for their level or bells. */
export const weeksOfRoutines = fc.record({
  level: fc.constantFrom(...LEVELS),
  goal: fc.constantFrom(...GOALS),
  routines: fc.array(
    fc.record(
      {
        id: fc.uuid(),
        name: fc.constant('Routine'),
        lifts: fc.uniqueArray(routineLifts, {
          selector: lift => lift.liftId,
          minLength: 2,
          maxLength: 5,
        }),
      },
      { noNullPrototype: true },
    ),
    { minLength: 1, maxLength: 3 },
  ),
});
