import {
  countTo,
  dayCountOf,
  estimatedSeconds,
  FAMILIES,
  getProgram,
  groupBy,
  HARDER_LIFTS,
  mainLiftsOf,
  mostReps,
  programDay,
  PROGRAMS,
  variationsOf,
} from '@rung/domain';
import { itKeepsSessionsInBounds } from './promises/bounds';

/** A day with every lift at its most reps and rounds, on its longest rest. */
function atItsBiggest({ items }) {
  return items.map(({ liftId, ranges }) => ({
    liftId,
    ranges,
    reps: mostReps(liftId, ranges),
    rounds: ranges.rounds.top,
    restS: ranges.format?.seconds ?? ranges.restS.start,
  }));
}

const daysOf = program =>
  countTo(dayCountOf(program)).map(number => programDay(program, number - 1));

describe('with every lift at the top of its ladder', () => {
  itKeepsSessionsInBounds(
    PROGRAMS.flatMap(daysOf).map(day => ({ day, targets: atItsBiggest(day) })),
  );
});

it('every main lift has at least two harder variants', () => {
  const withFewer = FAMILIES.flatMap(mainLiftsOf).filter(
    liftId => variationsOf(liftId).length + (HARDER_LIFTS[liftId] ?? []).length < 2,
  );

  expect(withFewer).toEqual([]);
});

it('Twenty Minutes stays within 20 minutes', () => {
  const seconds = daysOf(getProgram('twenty-minutes-5')).map(day =>
    estimatedSeconds(atItsBiggest(day)),
  );

  expect(Math.max(...seconds)).toBeLessThanOrEqual(20 * 60);
});

const fullDaysOf = program => daysOf(program).filter(({ isEasy }) => !isEasy);
const liftsOf = ({ items }) => items.map(({ liftId }) => liftId);

it('no two full days of a week have the same main lifts at the same size', () => {
  const mainWork = ({ items }) =>
    String(
      items
        .filter(({ role }) => role === 'main')
        .map(({ liftId, isLight }) => [liftId, isLight])
        .sort(),
    );

  const withRepeats = PROGRAMS.filter(program =>
    [...groupBy(fullDaysOf(program), ({ week }) => week).values()].some(
      days => new Set(days.map(mainWork)).size < days.length,
    ),
  );

  expect(withRepeats.map(({ id }) => id)).toEqual([]);
});

it('a lift that goes light has a full day in the same week, since only that moves its ladder', () => {
  const neverFull = PROGRAMS.flatMap(program =>
    [...groupBy(daysOf(program), ({ week }) => week).values()].flatMap(days => {
      const items = days.flatMap(day => day.items);
      return items
        .filter(({ liftId }) => !items.some(item => item.liftId === liftId && !item.isLight))
        .map(({ liftId }) => `${program.id}: ${liftId}`);
    }),
  );

  expect([...new Set(neverFull)]).toEqual([]);
});

it('every focus changes the lifts, or has a cue for a lift of its week', () => {
  const unseen = PROGRAMS.flatMap(program => {
    const daysIn = week => fullDaysOf(program).filter(day => day.week === week);
    const workIn = week => JSON.stringify(daysIn(week).map(({ items }) => items));
    return program.family.phases
      .filter(
        ({ fromWeek, cue }) =>
          !daysIn(fromWeek)
            .flatMap(liftsOf)
            .some(liftId => cue?.lifts.includes(liftId)),
      )
      .filter(({ fromWeek }) => workIn(fromWeek) === workIn(fromWeek - 1))
      .map(({ focus }) => `${program.id}: ${focus}`);
  });

  expect(unseen).toEqual([]);
});

it('no focus has the reminder of another in its program', () => {
  const repeating = PROGRAMS.filter(
    ({ family: { phases } }) =>
      new Set(phases.map(({ reminder }) => reminder)).size < phases.length,
  );

  expect(repeating.map(({ id }) => id)).toEqual([]);
});

it('a beginner’s next full session shares two or more lifts with the last', () => {
  const strangers = PROGRAMS.filter(({ family }) => family.level === 'new').flatMap(program =>
    fullDaysOf(program)
      .filter(
        (day, index, days) =>
          index > 0 &&
          liftsOf(day).filter(liftId => liftsOf(days[index - 1]).includes(liftId)).length < 2,
      )
      .slice(0, 1)
      .map(({ week, name }) => `${program.id}, week ${week}: ${name}`),
  );

  expect(strangers).toEqual([]);
});
