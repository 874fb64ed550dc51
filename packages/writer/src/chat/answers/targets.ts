import {
  capitalize,
  countTo,
  dayCountOf,
  getProgram,
  isTooHeavyToStart,
  liftName,
  lowerCaseName,
  nameInSentence,
  offPlanDose,
  programDay,
  startingLoad,
  suitsUser,
  upcomingTargets,
  type Enrollment,
  type LiftId,
} from '@rung/domain';
import { todaysPlan, type Training } from '../../training.ts';
import { compose, formatSet } from '../../words.ts';
import { nameOfDay } from './dateNames.ts';
import {
  bullets,
  liftsAskedAbout,
  openLift,
  plannedLiftsAskedAbout,
  type Answerer,
} from './reply.ts';
import { answerNextSession, doseOf, restOf, sessionsAhead } from './today.ts';

function firstWeekWith(
  liftIds: LiftId[],
  { programId, nextDayIndex }: Enrollment,
): number | undefined {
  const program = getProgram(programId);
  return countTo(dayCountOf(program) - nextDayIndex)
    .map(number => programDay(program, nextDayIndex + number - 1))
    .find(({ items }) => items.some(({ liftId }) => liftIds.includes(liftId)))?.week;
}

function describeTarget(liftIds: LiftId[], fallback: LiftId, training: Training): string {
  const { coach, today } = training;
  const planned = sessionsAhead(training).flatMap(({ date, targets }) =>
    targets.map(target => ({ target, when: `, ${nameOfDay(date, today)}, is` })),
  );
  const all = [...planned, ...upcomingTargets(coach).map(target => ({ target, when: ' is' }))];
  const found = liftIds.flatMap(liftId => all.find(({ target }) => target.liftId === liftId) ?? []);
  if (found.length > 0) {
    return all
      .filter(each => found.includes(each))
      .map(
        ({ target, when }) =>
          `Your next ${lowerCaseName(coach, target.liftId)}${when} ${doseOf(target, coach)}, at about effort ${target.effort}.`,
      )
      .join(' ');
  }

  const name = capitalize(nameInSentence(coach, fallback));
  const week = coach.enrollment && firstWeekWith(liftIds, coach.enrollment);
  const absent = week
    ? `${name} is not in the week ahead. Your program has it, or your variant of it, in week ${week}.`
    : `${name} is not in the rest of your plan. You can do it off the plan, or pick a program that has it.`;

  const { loadKg, reps } = offPlanDose(coach, fallback);
  const set = formatSet(fallback, { amount: reps, loadKg }, coach.profile.unit);
  if (coach.records[fallback]) return `${absent} You left it at sets of ${set}.`;
  const isSafe =
    suitsUser(coach, fallback) &&
    startingLoad(fallback, coach.profile) !== null &&
    !isTooHeavyToStart(fallback, loadKg, coach.profile);
  return isSafe ? `${absent} You would start with sets of ${set}.` : absent;
}

export const answerTarget: Answerer = (query, training) => {
  const liftIds = liftsAskedAbout(query, training.coach);
  if (liftIds.length === 0) return answerNextSession(query, training);
  const paragraphs = liftIds.map((liftId, index) => [
    describeTarget(query.lifts[index] ?? [], liftId, training),
  ]);
  return {
    ...compose(...paragraphs),
    actions: liftIds.slice(0, 1).map(openLift),
    namedLift: plannedLiftsAskedAbout(query, training.coach)[0],
  };
};

export const answerRestBetweenSets: Answerer = (_query, training) => {
  const { targets } = todaysPlan(training);
  return compose(
    [
      'Rest as long as each lift’s timer says. It shortens as the lift climbs. Take longer if you cannot yet speak a whole sentence.',
      targets.length > 0 && 'In your next session:',
    ],
    [
      bullets(
        targets.map(target => `${liftName(training.coach, target.liftId)}: ${restOf(target)}`),
      ),
    ],
  );
};
