import {
  differencesBetween,
  hasSchedule,
  nextDay,
  planToday,
  programForNewAnswers,
} from '@rung/domain';
import { aChoice, enrolled, ranges, startProgram, stateAfter } from '@test/support/builders';
import { aRoutine, routineSession, saved, scheduled } from '@test/support/routines';

const squats = aRoutine('Squats', 'goblet-squat');
const swings = aRoutine('Swings', 'two-hand-swing');
const rows = aRoutine('Rows', 'two-hand-row');

const onRoutines = () => stateAfter(enrolled(), ...scheduled(squats, swings, rows));
const afterDoing = (coach, routine, how = {}) =>
  stateAfter(coach, routineSession(coach, routine, how));

function planFor(coach, date, situation = {}) {
  return planToday(coach, {
    date,
    readiness: null,
    accepted: null,
    openTargets: null,
    ...situation,
  });
}

describe('routines on the training days', () => {
  it('end the program', () => {
    expect(onRoutines().enrollment).toBeNull();
  });

  it('take turns, and then start over', () => {
    let coach = onRoutines();
    const names = [];
    for (let day = 0; day < 4; day += 1) {
      names.push(nextDay(coach).name);
      coach = afterDoing(coach, nextDay(coach).routine);
    }

    expect(names).toEqual(['Squats', 'Swings', 'Rows', 'Squats']);
  });

  it('go on from one that was done out of turn', () => {
    expect(nextDay(afterDoing(onRoutines(), swings)).name).toBe('Rows');
  });

  it('do not move on after a warm-up alone', () => {
    expect(nextDay(afterDoing(onRoutines(), squats, { effort: null })).name).toBe('Squats');
  });

  it('move on past a skipped one', () => {
    const coach = stateAfter(onRoutines(), aChoice('skip_routine', { routineId: squats.id }));

    expect(nextDay(coach).name).toBe('Swings');
  });

  it('go on without a deleted one', () => {
    const coach = stateAfter(onRoutines(), aChoice('delete_routine', { routineId: squats.id }));

    expect(nextDay(coach).name).toBe('Swings');
  });

  it('leave the days empty once the last is deleted', () => {
    const coach = stateAfter(
      enrolled(),
      ...scheduled(squats),
      aChoice('delete_routine', { routineId: squats.id }),
    );

    expect(hasSchedule(coach)).toBe(false);
  });

  it('give way to a program that is started', () => {
    expect(nextDay(startProgram(onRoutines(), 'first-bell-3')).program.id).toBe('first-bell-3');
  });

  it('get no offer of a program after a change of goal', () => {
    expect(programForNewAnswers(onRoutines())).toBeNull();
  });

  it('name the routine that a deleted session makes the next', () => {
    const before = onRoutines();

    expect(differencesBetween(afterDoing(before, squats), before).nextDay.name).toBe('Squats');
  });
});

describe('a routine beside a program', () => {
  it('leaves the program’s next day waiting', () => {
    const coach = afterDoing(stateAfter(enrolled(), ...saved(swings)), swings);

    expect(nextDay(coach)).toMatchObject({ week: 1, day: 1 });
  });
});

describe('today, with routines', () => {
  it('is the next routine on a training day', () => {
    expect(planFor(onRoutines(), '2027-01-04')).toMatchObject({
      advice: 'training_day',
      day: { name: 'Squats' },
      targets: [{ liftId: 'goblet-squat', rounds: 2, reps: 5, loadKg: 12 }],
    });
  });

  it('is a rest day on any other', () => {
    expect(planFor(onRoutines(), '2027-01-05')).toMatchObject({
      advice: 'rest_day',
      dueDate: '2027-01-06',
    });
  });

  it('is the routine that the user picked, whatever is next', () => {
    expect(planFor(enrolled(), '2027-01-04', { routine: rows }).day.name).toBe('Rows');
  });

  it('cuts a subscriber’s routine to 70% after bad sleep', () => {
    const accepted = { painAreas: [], isTired: true, minutes: null };

    expect(planFor(onRoutines(), '2027-01-04', { accepted }).targets).toMatchObject([{ reps: 4 }]);
  });

  it('still spares a sore area in a second session of the day', () => {
    const accepted = { painAreas: ['knee'], isTired: false, minutes: null };

    const plan = planFor(afterDoing(onRoutines(), rows), '2027-01-04', {
      accepted,
      routine: squats,
    });

    expect(plan.targets).toEqual([]);
  });

  it('eases back in after a break', () => {
    const coach = afterDoing(stateAfter(enrolled(), ...scheduled(squats)), squats);

    expect(planFor(coach, '2027-01-25')).toMatchObject({
      advice: 'ease_back',
      targets: [{ reps: 5 }],
    });
  });

  it('blames the bells, and not pain, when none suits any lift', () => {
    const format = { kind: 'max_reps', seconds: 300 };
    const test = aRoutine('Test', {
      liftId: 'snatch',
      ranges: { ...ranges([5, 8], [1, 1]), format },
    });
    const coach = stateAfter(enrolled({ bellsKg: [32] }), ...scheduled(test));

    expect(planFor(coach, '2027-01-04').advice).toBe('no_bell_suits');
  });
});
