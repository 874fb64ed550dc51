import {
  aCardioLog,
  aCoachState,
  aSession,
  aSessionOf,
  aTarget,
  ranges,
  reportOf,
  setsFor,
  stateAfter,
} from '@test/support/builders';

const tens = rounds => aTarget({ rounds, reps: 10, loadKg: 16, ranges: ranges([8, 12], [3, 5]) });
const outcomeOf = (...sessions) => reportOf(aCoachState(), ...sessions).lifts[0].outcome;

describe('backing off', () => {
  it('follows total reps under 80% of the target', () => {
    expect(outcomeOf(aSessionOf(tens(3), { reps: [8, 8, 7] }))).toMatchObject({
      decision: 'back_off',
      cause: 'short_total',
    });
  });

  it('does not follow exactly 80%', () => {
    expect(outcomeOf(aSessionOf(tens(3), { reps: [8, 8, 8], effort: 8 })).decision).toBe('hold');
  });

  it('counts sets that were given up after a hard one as no reps', () => {
    expect(outcomeOf(aSessionOf(tens(3), { reps: [10, 10], effort: [8, 9] }))).toMatchObject({
      decision: 'back_off',
      done: 20,
      asked: 30,
    });
  });

  it('follows two short rounds in a row', () => {
    expect(outcomeOf(aSessionOf(tens(4), { reps: [10, 10, 7, 7] }))).toMatchObject({
      decision: 'back_off',
      cause: 'short_rounds',
    });
  });

  it('does not follow two short rounds that lie apart', () => {
    expect(outcomeOf(aSessionOf(tens(4), { reps: [7, 10, 10, 7] })).decision).toBe('hold');
  });

  it('follows two all-out rounds in a row, even with every rep done', () => {
    expect(outcomeOf(aSessionOf(tens(4), { effort: [6, 6, 10, 10] }))).toMatchObject({
      decision: 'back_off',
      cause: 'maximal_rounds',
    });
  });

  it('takes the effort of a one-sided round as the mean of its sides', () => {
    const press = aTarget({ liftId: 'press', rounds: 3 });

    expect(outcomeOf(aSessionOf(press, { effort: [6, 6, 9, 10, 10, 9] })).cause).toBe(
      'maximal_rounds',
    );
  });

  it('follows any two sets that fell short at effort 10', () => {
    const session = aSessionOf(tens(5), { reps: [7, 10, 10, 10, 7], effort: [10, 7, 7, 7, 10] });

    expect(outcomeOf(session)).toMatchObject({ decision: 'back_off', cause: 'failed_sets' });
  });

  it('does not follow one session at efforts 9 and 10', () => {
    expect(outcomeOf(aSessionOf(tens(2), { effort: [9, 10] })).decision).toBe('hold');
  });

  it('follows a second session in a row at efforts 9 and 10', () => {
    const monday = aSessionOf(tens(2), { effort: [9, 10] });
    const wednesday = aSessionOf(tens(2), { effort: [9, 10] });

    expect(outcomeOf(monday, wednesday)).toMatchObject({
      decision: 'back_off',
      cause: 'maximal_sessions',
    });
  });
});

describe('adding', () => {
  it('follows every rep at a mean effort of 8', () => {
    expect(outcomeOf(aSessionOf(tens(3), { effort: [7, 8, 9] })).decision).toBe('add');
  });

  it('waits when the mean effort is over 8', () => {
    expect(outcomeOf(aSessionOf(tens(3), { effort: [8, 8, 9] }))).toMatchObject({
      decision: 'hold',
      cause: 'high_effort',
    });
  });

  it('waits when one set is short, even if the total is there', () => {
    expect(outcomeOf(aSessionOf(tens(3), { reps: [12, 10, 8] }))).toMatchObject({
      decision: 'hold',
      cause: 'missed_reps',
    });
  });

  it.each([
    [39, 'hold'],
    [40, 'add'],
    [null, 'add'],
  ])('at readiness %s becomes %s', (readiness, decision) => {
    expect(outcomeOf(aSessionOf(tens(3), {}, { readiness })).decision).toBe(decision);
  });
});

describe('the working load', () => {
  it('moves the lift to a lighter bell that was used throughout', () => {
    expect(outcomeOf(aSessionOf(tens(3), { loadKg: 12 }))).toMatchObject({
      decision: 'add',
      next: { loadKg: 12, reps: 11 },
    });
  });

  it('holds the prescribed bell when only the last set was lighter', () => {
    expect(outcomeOf(aSessionOf(tens(3), { loadKg: [16, 16, 12] }))).toMatchObject({
      decision: 'hold',
      next: { loadKg: 16, reps: 10 },
    });
  });

  it('is not a heavier bell that failed', () => {
    const session = aSessionOf(aTarget({ reps: 7 }), { reps: [4, 4], loadKg: 16, effort: 10 });

    expect(outcomeOf(session).next).toMatchObject({ loadKg: 12, rounds: 2, reps: 6 });
  });

  it('is not a heavier bell that only held', () => {
    expect(outcomeOf(aSessionOf(aTarget(), { loadKg: 16, effort: 9 })).next.loadKg).toBe(12);
  });

  it('is the prescribed bell, with an add, when the later sets were heavier', () => {
    expect(outcomeOf(aSessionOf(aTarget({ rounds: 3 }), { loadKg: [12, 16, 16] }))).toMatchObject({
      decision: 'add',
      next: { loadKg: 12, reps: 6 },
    });
  });

  it('is a heavier bell that was an add', () => {
    expect(outcomeOf(aSessionOf(aTarget(), { loadKg: 16 })).next.loadKg).toBe(16);
  });

  it.each([[[12, 21]], [[21, 21]], [[12, 0]], [[0, 0]]])(
    'is not a bell that the user does not own, as in %j',
    loadKg => {
      expect(outcomeOf(aSessionOf(aTarget(), { loadKg })).next.loadKg).toBe(12);
    },
  );

  it('is not a barbell of 90 kg typed for 40', () => {
    expect(
      outcomeOf(aSessionOf(aTarget({ liftId: 'barbell-press', loadKg: 40 }), { loadKg: 90 })).next
        .loadKg,
    ).toBe(40);
  });

  it('is the lighter one on a tie', () => {
    expect(outcomeOf(aSessionOf(tens(4), { loadKg: [16, 16, 12, 12] })).next.loadKg).toBe(12);
  });
});

describe('running out of time', () => {
  const oneRoundOfThree = () => aSessionOf(tens(3), { reps: [10] });

  it('holds the lift', () => {
    expect(outcomeOf(oneRoundOfThree()).decision).toBe('hold');
  });

  it('backs it off the second time in a row', () => {
    expect(outcomeOf(oneRoundOfThree(), oneRoundOfThree()).decision).toBe('back_off');
  });
});

describe('what enters a decision', () => {
  it.each([
    [
      'three singles with 24 kg',
      { reps: [5, 5, 1, 1, 1], loadKg: [12, 12, 24, 24, 24], effort: [7, 7, 10, 10, 10] },
    ],
    ['two more sets with 8 kg', { reps: [5, 5, 5, 5], loadKg: [12, 12, 8, 8] }],
  ])('leaves out %s after the prescribed sets', (_name, how) => {
    const { outcome } = reportOf(aCoachState({ bellsKg: [8, 12, 24] }), aSessionOf(aTarget(), how))
      .lifts[0];

    expect(outcome.next).toMatchObject({ loadKg: 12, rounds: 2, reps: 6 });
  });
  it('asks for 30 reps in a 3 × 5 press, left and right', () => {
    expect(outcomeOf(aSessionOf(aTarget({ liftId: 'press', rounds: 3 }))).asked).toBe(30);
  });

  it('leaves out warm-up sets', () => {
    const warmUps = setsFor(tens(3), { reps: [2, 2, 2, 2], loadKg: 12, effort: null });
    const session = aSession({ targets: [tens(3)], sets: [...setsFor(tens(3)), ...warmUps] });

    expect(outcomeOf(session)).toMatchObject({ decision: 'add', next: { loadKg: 16 } });
  });

  it('leaves out a set that cardio took the place of', () => {
    const cardio = [aCardioLog({ replaces: { liftId: 'goblet-squat', round: 3 } })];

    expect(outcomeOf(aSessionOf(tens(3), { reps: [10, 10] }, { cardio }))).toMatchObject({
      decision: 'add',
      asked: 20,
    });
  });

  it('keeps the position of a lift with no logged set', () => {
    const coach = stateAfter(aCoachState(), aSessionOf(tens(3)));

    expect(stateAfter(coach, aSession({ targets: [tens(3)] })).lifts).toEqual(coach.lifts);
  });

  it('moves no position for a lift done off the plan', () => {
    expect(stateAfter(aCoachState(), aSession({ sets: setsFor(tens(3)) })).lifts).toEqual({});
  });
});

describe('a complex', () => {
  const staircase = aTarget({
    liftId: 'staircase',
    rounds: 4,
    reps: 3,
    loadKg: 16,
    ranges: ranges([2, 5], [4, 6]),
  });

  it('takes the most cautious result of its movements', () => {
    const sets = setsFor(staircase).map(set =>
      set.exerciseId === 'press' ? { ...set, reps: 2 } : set,
    );

    expect(outcomeOf(aSession({ targets: [staircase], sets })).decision).toBe('back_off');
  });

  it('moves its own position and not those of its movements', () => {
    expect(Object.keys(stateAfter(aCoachState(), aSessionOf(staircase)).lifts)).toEqual([
      'staircase',
    ]);
  });

  it('of three movements, both sides, at 4 × 3 with 16 kg is 24 sets and 1,152 kg', () => {
    expect(reportOf(aCoachState(), aSessionOf(staircase))).toMatchObject({
      setCount: 24,
      volumeKg: 1152,
    });
  });
});
