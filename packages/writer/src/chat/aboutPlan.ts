import {
  addDays,
  countTo,
  dayCountOf,
  focusOf,
  isLighterWeek,
  isTrainingDay,
  nextDay,
  plural,
  prescribe,
  queuedDay,
} from '@rung/domain';
import { describeNextSession } from '../findings/today.ts';
import { compose, formatDose, listOf, nameOf } from '../words.ts';
import type { Answer } from './question.ts';

export const next: Answer = ({ liftIds, text }, training) => {
  const { coach } = training;
  const { unit } = coach.profile;
  const targets = coach.enrollment ? prescribe(coach, nextDay(coach)) : [];
  const [asked] = liftIds.flatMap(liftId => {
    const target = targets.find(planned => planned.liftId === liftId) ?? coach.positions[liftId];
    return target
      ? `Your next ${nameOf(liftId)} is ${formatDose(liftId, target, unit)}, with ${target.restS} s of rest.`
      : [];
  });
  const lifts = targets.map(
    target =>
      `the ${nameOf(target.liftId)} (${formatDose(target.liftId, target, unit)}, ${target.restS} s rest)`,
  );
  const isFreeTomorrow =
    /\b(tomorrow|tmrw?)\b/.test(text) && !isTrainingDay(coach.profile, addDays(training.today, 1));
  return compose([
    isFreeTomorrow && 'Tomorrow is a rest day.',
    asked,
    describeNextSession(training),
    !asked && lifts.length > 0 && `It has ${listOf(lifts)}.`,
  ]);
};

export const lighter: Answer = (_question, { coach }) => {
  const {
    program: { family },
    week,
  } = nextDay(coach);
  const coming = countTo(family.weeks).find(each => each >= week && isLighterWeek(family, each));
  return compose([
    'In a program of 12 weeks or more, every sixth week has one round fewer in each lift, so that you recover before you need to.',
    coach.enrollment &&
      (coming
        ? `You are in week ${week}, and week ${coming} is such a week.`
        : `You are in week ${week}, and ${family.title} has no lighter week to come.`),
  ]);
};

export const program: Answer = ({ text }, training) => {
  const { enrollment } = training.coach;
  if (!enrollment) return compose([describeNextSession(training)]);
  const queued = queuedDay(enrollment);
  const { family } = queued.program;
  const { title, weeks } = family;
  const askedWeek = Number(/\bweek ([1-9]\d?)\b/.exec(text)?.[1] ?? queued.week + 1);
  return compose([
    `You are in week ${queued.week} of ${weeks} of ${title}, with ${plural(dayCountOf(queued.program) - queued.index, 'session')} to go before the retest, which repeats your first session to show what has changed.`,
    askedWeek <= weeks && `The focus of week ${askedWeek} is “${focusOf(family, askedWeek)}”.`,
  ]);
};
