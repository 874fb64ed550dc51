import {
  addDays,
  countTo,
  dayCountOf,
  isLighterWeek,
  isTrainingDay,
  LIGHTER_WEEKS,
  lowerCaseName,
  phaseOf,
  plural,
  positionOf,
  queuedDay,
  scheduledRoutines,
  spellCount,
  type CoachState,
  type LiftId,
  type Target,
} from '@rung/domain';
import { describeNextSession } from '../findings/today.ts';
import { plannedTargets } from '../training.ts';
import { compose, formatDose, listOf } from '../words.ts';
import type { Answerer } from './question.ts';

function describeNextTarget(liftId: LiftId, targets: Target[], coach: CoachState): string | null {
  const target = targets.find(planned => planned.liftId === liftId) ?? positionOf(coach, liftId);
  if (!target) return null;
  return `Your next ${lowerCaseName(coach, liftId)} is ${formatDose(liftId, target, coach.profile.unit)}, with ${target.restS} s of rest.`;
}

function describeTargets(targets: Target[], coach: CoachState): string | null {
  const { unit } = coach.profile;
  const lifts = targets.map(
    target =>
      `the ${lowerCaseName(coach, target.liftId)} (${formatDose(target.liftId, target, unit)}, ${target.restS} s rest)`,
  );
  return lifts.length > 0 ? `It has ${listOf(lifts)}.` : null;
}

export const answerNextSession: Answerer = ({ liftIds, text }, training) => {
  const { coach } = training;
  const targets = plannedTargets(training);
  const aboutLift = liftIds.map(liftId => describeNextTarget(liftId, targets, coach)).find(Boolean);
  const isFreeTomorrow =
    /\b(tomorrow|tmrw?)\b/.test(text) && !isTrainingDay(coach.profile, addDays(training.today, 1));
  return compose([
    isFreeTomorrow && 'Tomorrow is a rest day.',
    aboutLift,
    describeNextSession(training),
    !aboutLift && describeTargets(targets, coach),
  ]);
};

const LIGHTER_WEEK_RULE = `In a program of ${LIGHTER_WEEKS.minProgramWeeks} weeks or more, one week in ${spellCount(LIGHTER_WEEKS.every)} has one round fewer in each lift, so that you recover before you need to.`;

export const answerLighterWeek: Answerer = (_question, { coach }) => {
  if (!coach.enrollment) return compose([LIGHTER_WEEK_RULE]);

  const { program, week } = queuedDay(coach.enrollment);
  const { family } = program;
  const coming = countTo(family.weeks).find(each => each >= week && isLighterWeek(family, each));
  return compose([
    LIGHTER_WEEK_RULE,
    coming
      ? `You are in week ${week}, and week ${coming} is such a week.`
      : `You are in week ${week}, and ${family.title} has no lighter week to come.`,
  ]);
};

export const answerProgram: Answerer = ({ text }, training) => {
  const { enrollment } = training.coach;
  if (!enrollment) {
    const names = scheduledRoutines(training.coach).map(({ name }) => `“${name}”`);
    return compose([
      names.length > 0 && `Your training days have ${listOf(names)} in place of a program.`,
      describeNextSession(training),
    ]);
  }
  const queued = queuedDay(enrollment);
  const { family } = queued.program;
  const { title, weeks } = family;
  const sessionsLeft = dayCountOf(queued.program) - queued.index;
  const namedWeek = /\bweek ([1-9]\d?)\b/.exec(text);
  const askedWeek = namedWeek ? Number(namedWeek[1]) : queued.week + 1;
  return compose([
    `You are in week ${queued.week} of ${weeks} of ${title}, with ${plural(sessionsLeft, 'session')} to go before the retest, which repeats your first session to show what has changed.`,
    askedWeek <= weeks &&
      `The focus of week ${askedWeek} is “${phaseOf(family, askedWeek).focus}”.`,
  ]);
};
