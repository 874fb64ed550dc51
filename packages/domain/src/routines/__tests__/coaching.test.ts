import {
  choiceToTake,
  DAY_MS,
  explainWhatIsNext,
  openOffers,
  replay,
  withChoice,
} from '@rung/domain';
import {
  aCoachState,
  aSession,
  aTarget,
  enrolled,
  MONDAY,
  nextSession,
  ranges,
  setsFor,
  skipTo,
  nextTarget,
  stateAfter,
} from '@test/support/builders';
import {
  aPair,
  aRoutine,
  routineSession,
  saved,
  scheduled,
  targetsOfRoutine,
} from '@test/support/routines';

const squatsAt = (name, ladder) => aRoutine(name, { liftId: 'goblet-squat', ranges: ladder });
const targetIn = (coach, routine) => targetsOfRoutine(coach, routine)[0];

/** Each step is a routine, or a routine and how it went. */
function after(start, ...steps) {
  return steps.reduce(
    (coach, step) => stateAfter(coach, routineSession(coach, ...[step].flat())),
    start,
  );
}

describe('a routine is coached like a program', () => {
  const squats = aRoutine('Squats', 'goblet-squat');
  const start = () => stateAfter(aCoachState(), ...saved(squats));

  it('adds a rep after a good session', () => {
    expect(targetIn(after(start(), squats), squats)).toMatchObject({ rounds: 2, reps: 6 });
  });

  it('holds after a hard one', () => {
    expect(targetIn(after(start(), [squats, { effort: 9 }]), squats)).toMatchObject({ reps: 5 });
  });

  it('backs off after a failed one', () => {
    const coach = after(start(), [squats, { reps: 3, effort: 10 }]);

    expect(targetIn(coach, squats)).toMatchObject({ reps: 4 });
  });

  it('says why', () => {
    const before = start();
    const { coach, reports } = replay(before, [routineSession(before, squats)]);

    expect(explainWhatIsNext(coach, reports[0])).toMatch(
      /effort 7, so next time is 2 rounds of 6\.$/,
    );
  });

  it('earns the next bell with two sessions at the top', () => {
    const fixed = squatsAt('Five by five', ranges([5, 5], [5, 5], [90, 90]));

    const coach = after(stateAfter(aCoachState(), ...saved(fixed)), fixed, fixed);

    expect(openOffers(coach)).toMatchObject([{ kind: 'heavier_bell', to: { loadKg: 16 } }]);
  });

  it('offers a way out of a stall', () => {
    const hard = [squats, { effort: 9 }];

    expect(openOffers(after(start(), hard, hard, hard))).toMatchObject([{ kind: 'stalled' }]);
  });

  it('gives an easier variant when the only bell is too heavy to start with', () => {
    const swings = aRoutine('Swings', 'two-hand-swing');

    expect(targetIn(aCoachState({ bellsKg: [24] }), swings).liftId).toBe('dead-stop-swing');
  });

  it('keeps a pair when a variant takes the place of one lift', () => {
    const pair = aRoutine('Pair', ...aPair('two-hand-swing', 'goblet-squat'));

    expect(targetIn(aCoachState({ bellsKg: [24] }), pair).pairedWith).toBe('goblet-squat');
  });
});

describe('the first session on a ladder that the user wrote', () => {
  const usual = aRoutine('Usual', 'goblet-squat');
  const trained = () => after(aCoachState({ level: 'intermediate' }), usual);

  it('has the rounds and the rest that they asked for', () => {
    const dense = squatsAt('Dense', ranges([5, 8], [5, 6], [45, 30]));

    expect(targetIn(trained(), dense)).toMatchObject({ rounds: 5, reps: 6, restS: 45, loadKg: 16 });
  });

  it('takes a lighter bell for more reps than the lift is used to', () => {
    const long = squatsAt('Long', ranges([12, 15]));

    expect(targetIn(trained(), long)).toMatchObject({ reps: 12, loadKg: 12 });
  });

  describe('of a lift done only off the plan', () => {
    function afterOffPlan(how, date = '2027-01-04') {
      const coach = aCoachState({ bellsKg: [12, 20] });
      return stateAfter(coach, aSession({ sets: setsFor(aTarget(), how), date }));
    }

    it('has the bell that they did those reps with', () => {
      expect(targetIn(afterOffPlan({ loadKg: 20 }), usual).loadKg).toBe(20);
    });

    it('has the usual first bell if they did fewer', () => {
      expect(targetIn(afterOffPlan({ loadKg: 20, reps: 2 }), usual).loadKg).toBe(12);
    });

    it('has the usual first bell if those sets were at their limit', () => {
      expect(targetIn(afterOffPlan({ loadKg: 20, effort: 10 }), usual).loadKg).toBe(12);
    });

    it('has the weight that was on the bar', () => {
      const sets = setsFor(aTarget({ liftId: 'barbell-row' }), { loadKg: 60, effort: 'unrated' });
      const coach = stateAfter(aCoachState(), aSession({ sets }));

      expect(targetIn(coach, aRoutine('Rows', 'barbell-row')).loadKg).toBe(60);
    });

    it('never has a bell that they do not own', () => {
      expect(targetIn(afterOffPlan({ loadKg: 24 }), usual).loadKg).toBe(12);
    });

    it('has the usual first bell if that was months ago', () => {
      const coach = stateAfter(
        afterOffPlan({ loadKg: 20 }, '2026-09-01'),
        aSession({ sets: setsFor(aTarget({ liftId: 'halo' })) }),
      );

      expect(targetIn(coach, usual).loadKg).toBe(12);
    });
  });
});

describe('a lift on a heavy day and a light day', () => {
  const heavy = squatsAt('Heavy', ranges([3, 5]));
  const light = squatsAt('Light', ranges([10, 15]));
  const profile = { level: 'intermediate', bellsKg: [8, 12, 16, 20] };
  const start = () => stateAfter(aCoachState(profile), ...scheduled(heavy, light));

  it('climbs each ladder with a bell of its own', () => {
    const coach = after(start(), heavy, light, heavy, light);

    expect(targetIn(coach, heavy)).toMatchObject({ reps: 5, loadKg: 16 });
    expect(targetIn(coach, light)).toMatchObject({ reps: 12, loadKg: 12 });
  });

  it('says what is next on the ladder that was just trained', () => {
    const before = after(start(), heavy);
    const { coach, reports } = replay(before, [routineSession(before, light)]);

    expect(explainWhatIsNext(coach, reports[0])).toMatch(/next time is 2 rounds of 11\.$/);
  });

  it('loses a rep only on the day that failed', () => {
    const coach = after(start(), heavy, [light, { reps: 7, effort: 10 }]);

    expect(targetIn(coach, light)).toMatchObject({ reps: 9, loadKg: 12 });
    expect(targetIn(coach, heavy)).toMatchObject({ reps: 4, loadKg: 16 });
  });

  it('leaves on both days a load that proved far too heavy on one', () => {
    const coach = after(start(), heavy, [light, { reps: 2, effort: 10 }]);

    expect(targetIn(coach, heavy).loadKg).toBe(8);
  });

  it('keeps the heavy day’s bell when that day is edited', () => {
    const moreRest = squatsAt('Heavy', ranges([3, 5], [2, 4], [180, 120]));

    expect(targetIn(after(start(), heavy, light), moreRest)).toMatchObject({ reps: 4, loadKg: 16 });
  });

  it('forgets a ladder that has gone unused for six weeks', () => {
    const later = { at: MONDAY + 43 * DAY_MS, date: '2027-02-16' };

    const coach = after(start(), heavy, light, [light, {}, later]);

    expect(targetIn(coach, heavy).loadKg).toBe(12);
  });

  describe('with a bell earned on the heavy day', () => {
    const top = squatsAt('Heavy', ranges([3, 3], [2, 2], [90, 90]));
    const earned = () =>
      after(stateAfter(aCoachState(profile), ...scheduled(top, light)), top, light, top, light);

    it('keeps the offer open through the light day', () => {
      expect(openOffers(earned())).toMatchObject([{ kind: 'heavier_bell', to: { loadKg: 20 } }]);
    });

    it('moves only the heavy day to that bell', () => {
      const coach = earned();

      const moved = withChoice(coach, choiceToTake(openOffers(coach)[0]));

      expect(targetIn(moved, top).loadKg).toBe(20);
      expect(targetIn(moved, light).loadKg).toBe(12);
    });
  });
});

describe('a routine beside a program', () => {
  function inWeekTwo() {
    const coach = enrolled({ bellsKg: [8, 12] });
    return skipTo(stateAfter(coach, nextSession(coach)), 3);
  }

  it('leaves the program’s target alone when it has another ladder', () => {
    const before = inWeekTwo();

    const coach = after(before, squatsAt('Long', ranges([15, 20])));

    expect(nextTarget(coach, 'goblet-squat')).toMatchObject({ rounds: 2, reps: 6, loadKg: 12 });
  });

  it('moves the program’s target when it has the same ladder', () => {
    const before = inWeekTwo();

    const coach = after(before, squatsAt('Same', nextTarget(before, 'goblet-squat').ranges));

    expect(nextTarget(coach, 'goblet-squat').reps).toBe(7);
  });
});
