import {
  choiceToTake,
  compareDoses,
  countTo,
  dayCountOf,
  estimatedSeconds,
  FAMILIES,
  getProgram,
  groupBy,
  HARDER_LIFTS,
  isSlowLift,
  mainLiftsOf,
  mostReps,
  movementsOf,
  openOffers,
  plannedReps,
  plannedRepsOf,
  programDay,
  PROGRAMS,
  sum,
  variationsOf,
} from '@rung/domain';
import { casesOf, walksThrough } from './lifters';

const walks = [
  ...walksThrough(
    PROGRAMS.filter(({ family }) => family.level === 'new'),
    3,
  ),
  ...walksThrough(
    PROGRAMS.filter(({ family }) => family.level !== 'new'),
    1,
  ),
];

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

/** Each program's days at their biggest, and every session that a simulated lifter was given. */
const sessions = [
  ...PROGRAMS.flatMap(daysOf).map(day => ({ day, targets: atItsBiggest(day) })),
  ...walks.flatMap(({ steps }) => steps),
];

function sessionsWhere(isWrong) {
  const names = sessions
    .filter(({ day, targets }) => isWrong(targets, day.program.family))
    .map(
      ({ day, targets }) =>
        `${day.program.family.id}, ${day.name}: ${targets.map(({ liftId }) => liftId)}`,
    );
  return [...new Set(names)];
}

it('no main lift keeps one target for five full sessions with no offer that would change it', () => {
  const hasWayOut = (coach, liftId) =>
    openOffers(coach, [liftId]).some(offer => choiceToTake(offer) !== null);

  function isFifthWithNoWayOut(steps, index, target) {
    const latest = steps
      .slice(0, index + 1)
      .flatMap(({ report, before }) => report.lifts.map(lift => ({ ...lift, before })))
      .filter(({ liftId, outcome }) => liftId === target.liftId && outcome && !outcome.isReduced)
      .slice(-5);
    return (
      latest.length === 5 &&
      latest.every(({ outcome }) => compareDoses(outcome.prescribed, target) === 0) &&
      latest.slice(0, 4).every(({ outcome }) => outcome.change === 'none') &&
      !latest.some(({ before }) => hasWayOut(before, target.liftId))
    );
  }

  expect(
    casesOf(walks, ({ targets }, { steps, program }, index) =>
      targets.filter(
        target =>
          target.programLiftId in program.family.ladders &&
          isFifthWithNoWayOut(steps, index, target),
      ),
    ),
  ).toEqual([]);
});

it('every main lift has at least two harder variants', () => {
  const withFewer = FAMILIES.flatMap(mainLiftsOf).filter(
    liftId => variationsOf(liftId).length + (HARDER_LIFTS[liftId] ?? []).length < 2,
  );

  expect(withFewer).toEqual([]);
});

it('a beginner’s week never plans over 40% more reps than their biggest so far', () => {
  const jumps = walks
    // A lift swapped in the middle of a session changes its reps after they were planned.
    .filter(({ profile, mishapChance }) => profile.level === 'new' && mishapChance === 0)
    .flatMap(({ program, steps }) => {
      const weekOf = ({ day }) => Math.floor(day.index / program.daysPerWeek);
      const weeks = [...groupBy(steps, weekOf).values()].map(week =>
        plannedReps(week.flatMap(({ targets }) => targets)),
      );
      return weeks.flatMap((reps, index) => {
        const biggest = Math.max(...weeks.slice(0, index));
        return index > 0 && reps > 1.4 * biggest
          ? `${program.id}, week ${index + 1}: ${biggest} to ${reps}`
          : [];
      });
    });

  expect(jumps).toEqual([]);
});

it('a session with its warm-up stays within 45 minutes for a beginner, and 70 for others', () => {
  expect(
    sessionsWhere(
      (targets, { level }) => estimatedSeconds(targets) > (level === 'new' ? 45 : 70) * 60,
    ),
  ).toEqual([]);
});

it('Twenty Minutes stays within 20 minutes', () => {
  const seconds = daysOf(getProgram('twenty-minutes-5')).map(day =>
    estimatedSeconds(atItsBiggest(day)),
  );

  expect(Math.max(...seconds)).toBeLessThanOrEqual(20 * 60);
});

it('a session has at most 200 snatches, or 100 in a power program', () => {
  const snatchesIn = target =>
    sum(
      movementsOf(target.liftId)
        .filter(id => id.endsWith('snatch'))
        .map(id => plannedRepsOf(target, id)),
    );
  expect(
    sessionsWhere(
      (targets, { goal }) => sum(targets.map(snatchesIn)) > (goal === 'power' ? 100 : 200),
    ),
  ).toEqual([]);
});

it('a strength program’s slow main lifts stay at 10 reps a set or fewer under load', () => {
  expect(
    sessionsWhere(
      (targets, { goal, ladders }) =>
        goal === 'strength' &&
        targets.some(
          ({ liftId, programLiftId = liftId, loadKg, reps }) =>
            programLiftId in ladders && loadKg !== 0 && isSlowLift(liftId) && reps > 10,
        ),
    ),
  ).toEqual([]);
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
