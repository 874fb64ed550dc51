import {
  canPair,
  getProgram,
  movedUp,
  ON_THE_MINUTE,
  programDay,
  REP_LADDER,
  restRangeFrom,
  routineLiftsOfDay,
  routineLiftsOfSession,
  sizeProblemOf,
  suggestedPlan,
  suggestedRanges,
  targetOfPlan,
  withChangedLifts,
  withoutLift,
  withPair,
  LIFT_IDS,
} from '@rung/domain';
import {
  aCoachState,
  aSession,
  aTarget,
  enrolled,
  nextTarget,
  nextTargets,
  ranges,
  reportOf,
  setsFor,
} from '@test/support/builders';
import { aPair, aRoutine, routineSession, targetsOfRoutine } from '@test/support/routines';

const [halo, squat, row] = aRoutine('', 'halo', 'goblet-squat', 'two-hand-row').lifts;
const pair = aPair('goblet-squat', 'two-hand-row');

describe('the order of a routine', () => {
  it('moves a lift up', () => {
    expect(movedUp([halo, squat, row], 'two-hand-row')).toEqual([halo, row, squat]);
  });

  it('moves a pair up whole', () => {
    expect(movedUp([halo, ...pair], 'goblet-squat')).toEqual([...pair, halo]);
  });

  it('moves a lift past a whole pair', () => {
    expect(movedUp([...pair, halo], 'halo')).toEqual([halo, ...pair]);
  });

  it('turns a pair round', () => {
    expect(movedUp([halo, ...pair], 'two-hand-row')).toEqual([halo, pair[1], pair[0]]);
  });
});

describe('a pair', () => {
  it('is made of two neighbours', () => {
    expect(withPair([halo, squat, row], squat, row)).toEqual([halo, ...pair]);
  });

  it('takes no third lift', () => {
    expect(canPair(halo, pair[0])).toBe(false);
  });

  it('takes no complex', () => {
    expect(canPair(halo, { liftId: 'doorstep', ranges: ranges() })).toBe(false);
  });

  it('ends when one of its lifts is removed', () => {
    expect(withoutLift(pair, 'two-hand-row')).toEqual([squat]);
  });

  it('ends when one of its lifts goes by the clock', () => {
    const timed = { ...ranges(), format: ON_THE_MINUTE };

    expect(withChangedLifts(pair, { ...pair[0], ranges: timed })).toEqual([
      { ...squat, ranges: timed },
      row,
    ]);
  });
});

describe('a lift that is added', () => {
  it('comes with rounds, reps and rest', () => {
    expect(suggestedRanges(aCoachState({ level: 'advanced' }), 'doorstep')).toEqual(
      ranges([3, 5], [3, 5], [90, 60]),
    );
  });

  it('keeps the ladder that the user’s program has it on', () => {
    const coach = enrolled();

    expect(suggestedRanges(coach, 'goblet-squat')).toEqual(
      nextTarget(coach, 'goblet-squat').ranges,
    );
  });

  it('has room to climb as a rep ladder', () => {
    expect(suggestedRanges(aCoachState(), 'press', 'rep_ladder')).toEqual({
      ...ranges([2, 3], [2, 4], [60, 30]),
      format: REP_LADDER,
    });
  });
});

describe('the rest that a user gives', () => {
  it.each([
    [120, 90],
    [50, 35],
    [30, 30],
    [10, 10],
  ])('is cut from %i s to no less than %i s', (start, floor) => {
    expect(restRangeFrom(start)).toEqual({ start, floor });
  });
});

describe('a routine saved from a program day', () => {
  it('is the same session', () => {
    const coach = enrolled();
    const lifts = routineLiftsOfDay(programDay(getProgram('first-bell-3'), 0));

    expect(targetsOfRoutine(coach, aRoutine('Day', ...lifts))).toEqual(nextTargets(coach));
  });
});

describe('a routine saved from a past session', () => {
  const coach = aCoachState();
  const liftsOf = session => routineLiftsOfSession('new', session, reportOf(coach, session));

  it('has the variant that was done, and not the lift that was left', () => {
    const easier = aTarget({ liftId: 'bodyweight-squat', programLiftId: 'goblet-squat' });
    const session = aSession({ targets: [aTarget(), easier], sets: setsFor(easier) });

    expect(liftsOf(session)).toEqual([{ liftId: 'bodyweight-squat', ranges: ranges() }]);
  });

  it('starts a lift done off the plan from its rounds and its lowest set', () => {
    const session = aSession({ sets: setsFor(aTarget(), { reps: [12, 10, 9] }) });

    expect(liftsOf(session)[0].ranges).toMatchObject({ reps: { start: 9 }, rounds: { start: 3 } });
  });

  it('starts a lift that was failed from one rep', () => {
    const session = aSession({ sets: setsFor(aTarget(), { reps: [0] }) });

    expect(liftsOf(session)[0].ranges.reps.start).toBe(1);
  });

  it('passes over a failed try among good sets', () => {
    const session = aSession({ sets: setsFor(aTarget(), { reps: [5, 0, 6] }) });

    expect(liftsOf(session)[0].ranges.reps.start).toBe(5);
  });

  it('takes six imported sets of a one-sided lift for three rounds', () => {
    const sets = setsFor(aTarget({ liftId: 'snatch', rounds: 3 }), { effort: 'unrated' }).map(
      (set, index) => ({ ...set, round: index + 1, side: null }),
    );

    expect(liftsOf(aSession({ sets }))[0].ranges.rounds.start).toBe(3);
  });

  it('gives a format that was done off the plan room to climb', () => {
    const target = targetOfPlan({ ...suggestedPlan(coach, 'rep_ladder', 'press'), restS: 10 });

    expect(liftsOf(aSession({ targets: [target], sets: setsFor(target) }))[0].ranges).toEqual({
      ...ranges([2, 3], [2, 4], [30, 30]),
      format: REP_LADDER,
    });
  });

  it('starts a hold from whole steps of 5 s', () => {
    const session = aSession({ sets: setsFor(aTarget({ liftId: 'plank' }), { reps: [43] }) });

    expect(liftsOf(session)[0].ranges.reps.start).toBe(40);
  });

  it('keeps its pairs', () => {
    expect(liftsOf(routineSession(coach, aRoutine('Pair', ...pair)))).toEqual(pair);
  });
});

describe('the size of a routine', () => {
  const firstLifts = count => aRoutine('', ...LIFT_IDS.slice(0, count)).lifts;

  it('allows 12 lifts', () => {
    expect(sizeProblemOf(firstLifts(12))).toBeNull();
  });

  it('refuses 13', () => {
    expect(sizeProblemOf(firstLifts(13))).toBe('too_many_lifts');
  });

  it('refuses ladders that would grow past 500 sets', () => {
    const long = { ...ranges([5, 10], [5, 10]), format: REP_LADDER };
    const lifts = ['press', 'clean', 'snatch'].map(liftId => ({ liftId, ranges: long }));

    expect(sizeProblemOf(lifts)).toBe('too_many_sets');
  });
});
