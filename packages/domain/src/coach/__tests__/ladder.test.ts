import { ladderStages } from '@rung/domain';
import {
  aCoachState,
  aSessionOf,
  aTarget,
  enrolled,
  nextTarget,
  ranges,
  reportOf,
  skipTo,
  stateAfter,
} from '@test/support/builders';
import { positionOf } from '../currentPosition.ts';

const outcomeOf = (target, how, profile) =>
  reportOf(aCoachState(profile), aSessionOf(aTarget(target), how)).lifts[0].outcome;
const squatAfter = (...sessions) => nextTarget(stateAfter(enrolled(), ...sessions), 'goblet-squat');

const endOfLadder = { reps: 8, rounds: 4, restS: 30 };
const plank = { liftId: 'plank', loadKg: 0, reps: 30, ranges: ranges([20, 45], [2, 3], [60, 30]) };

describe('an add', () => {
  it('climbs reps, then rounds, then cuts rest to its floor', () => {
    const steps = [];
    let position = { reps: 5, rounds: 2, restS: 90 };
    while (steps.length < 10) {
      position = outcomeOf(position, { effort: 8 }).next;
      steps.push(`${position.rounds}×${position.reps} ${position.restS}`);
    }

    expect(steps).toEqual([
      '2×6 90',
      '2×7 90',
      '2×8 90',
      '3×8 90',
      '4×8 90',
      '4×8 75',
      '4×8 60',
      '4×8 45',
      '4×8 30',
      '4×8 30',
    ]);
  });

  it('builds on the lowest set when every set beat the target', () => {
    expect(outcomeOf({}, { reps: [7, 6] }).next.reps).toBe(7);
  });

  it('goes no further than the top reps, however easy it was', () => {
    expect(outcomeOf({}, { reps: [20, 20] }).next.reps).toBe(8);
  });

  it('makes a 30 s plank 35 s', () => {
    expect(outcomeOf(plank).next.reps).toBe(35);
  });

  it('keeps a long hold on steps of 5 s', () => {
    expect(outcomeOf(plank, { reps: [37, 38] }).next.reps).toBe(40);
  });

  it('gives no extra rep at the end of the ladder before the next bell is earned', () => {
    expect(outcomeOf(endOfLadder, { effort: 8 }, { bellsKg: [12] }).next.reps).toBe(8);
  });

  it('gives one more rep at the end of the ladder while an earned bell is not taken', () => {
    const top = aTarget(endOfLadder);

    expect(
      stateAfter(aCoachState(), aSessionOf(top), aSessionOf(top), aSessionOf(top)).lifts[
        'goblet-squat'
      ].position.reps,
    ).toBe(9);
  });

  it('stops two reps past the top', () => {
    const past = aTarget({ ...endOfLadder, reps: 10 });

    const { lifts } = stateAfter(
      aCoachState(),
      aSessionOf(past),
      aSessionOf(past),
      aSessionOf(past),
    );

    expect(lifts['goblet-squat'].position.reps).toBe(10);
  });

  it.each(['doorstep', 'get-up', 'suitcase-carry'])('stops at the top for %s', liftId => {
    const top = aTarget({ ...endOfLadder, liftId });

    const { lifts } = stateAfter(aCoachState(), aSessionOf(top), aSessionOf(top), aSessionOf(top));

    expect(lifts[liftId].position.reps).toBe(8);
  });
});

describe('a back-off', () => {
  it.each([
    [15, 13],
    [10, 9],
    [5, 4],
  ])('makes %d reps %d', (reps, fewer) => {
    expect(outcomeOf({ reps }, { effort: 10 }).next.reps).toBe(fewer);
  });

  it('makes a 30 s plank 25 s', () => {
    expect(outcomeOf(plank, { effort: 10 }).next.reps).toBe(25);
  });

  it('goes one bell lighter from half the start reps', () => {
    expect(
      squatAfter(aSessionOf(aTarget({ loadKg: 16, reps: 3, rounds: 3 }), { effort: 10 })),
    ).toMatchObject({
      loadKg: 12,
      reps: 5,
      rounds: 2,
    });
  });

  it('goes one bell lighter when the sets averaged under half their target', () => {
    expect(squatAfter(aSessionOf(aTarget({ loadKg: 16 }), { reps: [2, 1] })).loadKg).toBe(12);
  });

  it('returns to the place last held with the lighter bell', () => {
    const held = aSessionOf(aTarget({ reps: 8, rounds: 4 }));
    const failed = aSessionOf(aTarget({ loadKg: 16 }), { reps: [2, 1] });

    expect(squatAfter(held, failed)).toMatchObject({ loadKg: 12, rounds: 4, reps: 8 });
  });

  it('takes a round when nothing else can be made easier', () => {
    const squat = { liftId: 'bodyweight-squat', loadKg: 0, reps: 4, ranges: ranges([8, 12]) };

    expect(outcomeOf(squat, { reps: [2, 1] }).next.rounds).toBe(1);
  });

  it('prescribes the easier variant when there is no lighter bell', () => {
    const coach = stateAfter(enrolled(), aSessionOf(aTarget(), { reps: [2, 1] }));

    expect(nextTarget(coach, 'bodyweight-squat')).toMatchObject({
      programLiftId: 'goblet-squat',
      reps: 8,
      rounds: 2,
      restS: 90,
    });
  });

  it('prescribes a lift that was too hard again once the user has done it well', () => {
    const coach = stateAfter(
      enrolled(),
      aSessionOf(aTarget(), { reps: [2, 1] }),
      aSessionOf(aTarget()),
    );

    expect(nextTarget(coach, 'goblet-squat').reps).toBe(6);
  });

  it('goes to half the start reps when there is no easier variant either', () => {
    const squat = { liftId: 'bodyweight-squat', loadKg: 0, reps: 10, ranges: ranges([8, 12]) };

    expect(outcomeOf(squat, { reps: [2, 1] }).next.reps).toBe(4);
  });

  it('takes 5 kg off a barbell squat that was far too heavy', () => {
    const coach = stateAfter(
      aCoachState(),
      aSessionOf(aTarget({ liftId: 'barbell-front-squat', loadKg: 60 }), { reps: [2, 1] }),
    );

    expect(positionOf(coach, 'barbell-front-squat').loadKg).toBe(55);
  });
});

describe('a reduced session', () => {
  it('has one round fewer in a lighter week', () => {
    const coach = skipTo(enrolled(), 15);

    expect(nextTarget(coach, 'goblet-squat')).toMatchObject({ reps: 5, rounds: 1 });
  });

  it('that is an add returns to the full target, and not past it', () => {
    expect(outcomeOf({ reps: 4, reducedFrom: { reps: 6, rounds: 2 } })).toMatchObject({
      decision: 'add',
      next: { reps: 6, rounds: 2 },
    });
  });

  it('of 4 × 7 at readiness 33 holds at 4 × 10', () => {
    const target = aTarget({
      reps: 7,
      rounds: 4,
      reducedFrom: { reps: 10, rounds: 4 },
      ranges: ranges([8, 12]),
    });

    const { outcome } = reportOf(aCoachState(), aSessionOf(target, {}, { readiness: 33 })).lifts[0];

    expect(outcome).toMatchObject({ decision: 'hold', next: { reps: 10, rounds: 4 } });
  });
});

describe('the ladder that is drawn', () => {
  it('shows the steps climbed in each stage', () => {
    expect(ladderStages('goblet-squat', aTarget({ reps: 8, rounds: 3 }))).toEqual([
      { kind: 'reps', steps: 3, climbed: 3 },
      { kind: 'rounds', steps: 2, climbed: 1 },
      { kind: 'rest', steps: 4, climbed: 0 },
    ]);
  });

  it('gains steps when the lift stands below its start', () => {
    expect(ladderStages('goblet-squat', aTarget({ reps: 3 }))[0]).toEqual({
      kind: 'reps',
      steps: 5,
      climbed: 0,
    });
  });
});
