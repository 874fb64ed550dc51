import { adapt, estimatedSeconds, NO_ADAPTATION, PROGRAMS, withReadiness } from '@rung/domain';
import { aTarget, enrolled, nextTargets, ranges } from '@test/support/builders';
import fc from 'fast-check';

const fours = (...liftIds) =>
  liftIds.map(liftId => aTarget({ liftId, rounds: 4, reps: 10, restS: 60 }));
const adapted = (targets, adaptation) => adapt(targets, { ...NO_ADAPTATION, ...adaptation });
const day = fours('goblet-squat', 'press', 'two-hand-swing');

it('makes 4 × 10 into 4 × 7 on a tired day', () => {
  expect(adapted(day, { isTired: true })[0]).toMatchObject({
    rounds: 4,
    reps: 7,
    reducedFrom: { rounds: 4, reps: 10 },
  });
});

it('keeps a tired hold on steps of 5 s', () => {
  expect(adapted([aTarget({ liftId: 'plank', reps: 25 })], { isTired: true })[0].reps).toBe(20);
});

it.each([
  [34, true],
  [35, false],
  [null, false],
])('at readiness %s counts the day as tired: %s', (readiness, isTired) => {
  expect(withReadiness(NO_ADAPTATION, readiness).isTired).toBe(isTired);
});

it('removes each lift and complex that loads a painful area', () => {
  const left = adapted(fours('goblet-squat', 'press', 'garden-path'), { painAreas: ['shoulder'] });

  expect(left.map(({ liftId }) => liftId)).toEqual(['goblet-squat']);
});

it('fits 24 minutes of lifts and their warm-up into 20 with 3, 3 and 2 rounds', () => {
  expect(adapted(day, { minutes: 20 }).map(({ rounds }) => rounds)).toEqual([3, 3, 2]);
});

it('drops lifts from the end once each has one round', () => {
  expect(adapted(day, { minutes: 6 }).map(({ liftId }) => liftId)).toEqual([
    'goblet-squat',
    'press',
  ]);
});

describe('a day that opens with a five-minute test', () => {
  const format = { kind: 'max_reps', seconds: 300 };
  const test = aTarget({
    liftId: 'snatch',
    rounds: 1,
    restS: 300,
    ranges: { ...ranges(), format },
  });
  const liftsAfter = adaptation =>
    adapted([test, aTarget()], adaptation).map(({ liftId }) => liftId);

  it('goes without the test on a tired day', () => {
    expect(liftsAfter({ isTired: true })).toEqual(['goblet-squat']);
  });

  it('keeps its other lifts when the test and its rest do not fit the time', () => {
    expect(liftsAfter({ minutes: 10 })).toEqual(['goblet-squat']);
  });
});

it('fits any program’s day into any limit, and leaves something to do', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PROGRAMS),
      fc.integer({ min: 5, max: 60 }),
      ({ id }, minutes) => {
        const seconds = estimatedSeconds(adapted(nextTargets(enrolled({}, id)), { minutes }));

        expect(seconds).toBeGreaterThan(0);
        expect(seconds).toBeLessThanOrEqual(minutes * 60);
      },
    ),
    { seed: 1 },
  );
});
