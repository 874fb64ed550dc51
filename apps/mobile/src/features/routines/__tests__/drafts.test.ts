import { isKnownChoice } from '@rung/contract';
import {
  canDoInFormat,
  countTo,
  dayCountOf,
  LEVELS,
  LIFT_IDS,
  programDay,
  PROGRAMS,
  routineLiftsOfDay,
  sizeProblemOf,
  suggestedRanges,
} from '@rung/domain';
import { aCoachState, ranges } from '@test/support/builders';
import { aRoutine, saved } from '@test/support/routines';
import { dequal } from 'dequal/lite';
import { fieldsOf, typedLadder } from '../ladderFields';

const survivesForm = lift =>
  dequal(typedLadder(lift.liftId, lift.ranges).safeParse(fieldsOf(lift.ranges)).data, lift.ranges);

describe('every day of every program', () => {
  const days = PROGRAMS.filter(({ daysPerWeek }) => daysPerWeek === 5).flatMap(program =>
    countTo(dayCountOf(program)).map(number => programDay(program, number - 1)),
  );
  const routines = [...new Map(days.map(day => [JSON.stringify(day.items), day])).values()].map(
    day => aRoutine(day.name, ...routineLiftsOfDay(day)),
  );

  it('makes a routine that the server takes', () => {
    expect(saved(...routines).filter(choice => !isKnownChoice(choice))).toEqual([]);
  });

  it('makes one that is not too big', () => {
    expect(routines.filter(({ lifts }) => sizeProblemOf(lifts))).toEqual([]);
  });

  it('has only ladders that the form leaves as they are', () => {
    expect(routines.flatMap(({ lifts }) => lifts).filter(lift => !survivesForm(lift))).toEqual([]);
  });
});

it.each(LEVELS)('the form takes whatever is filled in for a lifter who is %s', level => {
  const coach = aCoachState({ level, bellsKg: [12, 12] });
  const lifts = LIFT_IDS.flatMap(liftId =>
    [undefined, 'on_the_minute', 'rep_ladder', 'intervals', 'max_reps']
      .filter(kind => !kind || canDoInFormat(coach, liftId, kind))
      .map(kind => ({ liftId, ranges: suggestedRanges(coach, liftId, kind) })),
  );

  expect(lifts.filter(lift => !survivesForm(lift))).toEqual([]);
});

describe('a typed ladder', () => {
  function errorFor(liftId, changes) {
    const usual = ranges([20, 40]);
    return typedLadder(liftId, usual).safeParse({ ...fieldsOf(usual), ...changes }).error?.issues[0]
      .message;
  }

  it('refuses a rest under 30 s', () => {
    expect(errorFor('deadlift', { restS: '10' })).toBe('Enter a whole number from 30 to 600.');
  });

  it('refuses a hold that is not in steps of 5 s', () => {
    expect(errorFor('plank', { reps: { start: '22', top: '40' } })).toBe('Use steps of 5.');
  });
});
