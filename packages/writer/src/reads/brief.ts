import {
  addDays,
  capitalize,
  compareDoses,
  EASY_CARDIO_MINUTES,
  estimatedSeconds,
  formatVolume,
  hasSchedule,
  isRoutineDay,
  isSubstitute,
  nameInSentence,
  planOnDueDate,
  plural,
  spellScheme,
  TIRED_PERCENT,
  type Target,
  type Today,
} from '@rung/domain';
import dayjs from 'dayjs';
import { isLifting, judgedSessionsIn } from '../findings/liftSessions.ts';
import { describeReadiness } from '../findings/readiness.ts';
import { volumeIn } from '../findings/volume.ts';
import { todaysPlan, type Training } from '../training.ts';
import { compose, listLifts, nameLifts, spellDuration, withLoad, type Part } from '../words.ts';
import { spellOneThing } from './advice.ts';
import { oneThingForToday } from './briefAdvice.ts';
import { citedIn, draftRead, type ReadDraft } from './draft.ts';

export const FINISH_OPEN_SESSION = 'You have a session open, so finish that first.';
export const PICK_A_PROGRAM =
  'You have no program running. Pick one in Programs, and your ladders carry over.';

/** "First Bell: Squat and press, 5 lifts in about 24 minutes" */
export function describeSession({ day, targets, isWithoutBell }: Today): string {
  const size = `${plural(targets.length, 'lift')} in about ${spellDuration(estimatedSeconds(targets))}`;
  if (isWithoutBell) return `a session without a bell, ${size}`;
  if (targets.every(isSubstitute)) return `a session that spares where it hurts, ${size}`;
  if (isRoutineDay(day)) return `your routine “${day.name}”, ${size}`;
  return `${day.program.family.title}: ${day.name}, ${size}`;
}

export function describeTrims({ coach }: Training, { targets, trims, adaptation }: Today): Part[] {
  const { soreLiftIds, hasFewerReps, isCutToTime } = trims;
  const substituteIds = targets.filter(isSubstitute).map(({ liftId }) => liftId);
  const instead =
    substituteIds.length > 0 ? `, and has ${listLifts(coach, substituteIds)} instead` : '';
  const aboutPain = targets.every(isSubstitute)
    ? 'Your planned session waits for you.'
    : `To spare where it hurts, it goes without ${listLifts(coach, soreLiftIds)}${instead}.`;
  return [
    soreLiftIds.length > 0 && aboutPain,
    hasFewerReps &&
      `The sets have about ${TIRED_PERCENT}% of their reps, as you are short of recovery.`,
    isCutToTime && `It is trimmed to fit ${adaptation.minutes} minutes.`,
  ];
}

export function describeOccasion({ day, afterBreak, isWithoutBell, targets }: Today): Part {
  if (isWithoutBell || targets.every(isSubstitute)) return null;
  if (afterBreak) return `It eases you back in, after ${afterBreak.daysAway} days away.`;
  if (day.isRetest) return 'It repeats your first day, to show how far you have come.';
  return day.isLighter && 'This is a lighter week, so it is meant to feel easy.';
}

function describeOpener({ coach }: Training, opener: Target): string {
  const { liftId } = opener;
  const dose = withLoad(liftId, spellScheme(liftId, opener), opener, coach.profile.unit);
  return `It opens with ${nameInSentence(coach, liftId)}: ${dose}.`;
}

function describeStepsUp({ coach, recent }: Training, { day, targets }: Today): Part {
  const routineName = isRoutineDay(day) ? day.name : null;
  const sessions = judgedSessionsIn(recent.filter(report => report.routineName === routineName));
  const isStepUp = (target: Target): boolean => {
    const last = sessions.findLast(
      ({ liftId, outcome }) => liftId === target.liftId && !outcome.isReduced,
    );
    const isFull = !target.reducedFrom && !target.skipsLadder;
    return isFull && last !== undefined && compareDoses(target, last.outcome.prescribed) > 0;
  };

  const liftIds = targets.filter(isStepUp).map(({ liftId }) => liftId);
  if (liftIds.length === 0) return null;
  const [first, second, third] = liftIds;
  if (first === targets[0]?.liftId && !third) {
    const other = second ? `, and so is ${nameInSentence(coach, second)}` : '';
    return `That is a step up from last time${other}.`;
  }
  return `${capitalize(nameLifts(coach, liftIds))} ${liftIds.length === 1 ? 'is' : 'are'} a step up from last time.`;
}

function briefForSession(training: Training, plan: Today, opener: Target): ReadDraft {
  const oneThing = oneThingForToday(training, plan, opener);

  const text = compose(
    [
      plan.advice === 'run_down'
        ? `Rest today if you can. If you do train, it is ${describeSession(plan)}.`
        : `Today is ${describeSession(plan)}.`,
      describeOccasion(plan),
      ...describeTrims(training, plan),
      describeOpener(training, opener),
      !plan.afterBreak && describeStepsUp(training, plan),
    ],
    [describeReadiness(training)],
    [{ text: spellOneThing(oneThing), cites: oneThing.cites }],
  );
  return draftRead(text, citedIn(text, training.recent), {
    offer: oneThing.offer,
    isAboutPain: plan.adaptation.painAreas.length > 0,
  });
}

function describeDayOff({ recent, today, coach }: Training, { advice }: Today): Part {
  if (advice === 'recovery_day') {
    return `You lifted yesterday, so today is for recovery. ${EASY_CARDIO_MINUTES} minutes of easy cardio would help it along.`;
  }
  if (advice !== 'done') return 'Today is a rest day.';

  const done = recent.filter(report => report.date === today && isLifting(report));
  const volumeKg = volumeIn(done);
  const amount = volumeKg > 0 ? `, at ${formatVolume(volumeKg, coach.profile.unit)}` : '';
  return { text: `Today’s lifting is done${amount}.`, cites: done };
}

function describeNextDay(training: Training, plan: Today): Part[] {
  const { dueDate, targets } = plan;
  if (!hasSchedule(training.coach) || targets.length === 0) return [];
  const when = dueDate === addDays(training.today, 1) ? 'Tomorrow' : dayjs(dueDate).format('dddd');
  // Today's readiness has made these targets smaller, and says nothing of that day.
  if (plan.advice === 'run_down') return [`${when} is your next day to train.`];
  return [
    `${when} is ${describeSession(plan)}.`,
    describeOccasion(plan),
    ...describeTrims(training, plan),
  ];
}

function briefForDayOff(training: Training, plan: Today): ReadDraft {
  const text = compose(
    [describeDayOff(training, plan), plan.advice === 'run_down' && describeReadiness(training)],
    describeNextDay(training, planOnDueDate(training.coach, plan)),
  );
  const isAboutPain = plan.adaptation.painAreas.length > 0;
  return draftRead(text, citedIn(text, training.recent), { isAboutPain });
}

export function whyNothingToStart(
  { coach }: Training,
  { advice, trims, adaptation }: Today,
): string {
  if (advice === 'resume') return FINISH_OPEN_SESSION;
  if (!hasSchedule(coach)) return PICK_A_PROGRAM;
  if (advice === 'no_bell_suits') {
    return 'None of your bells suits your next session, so today is a rest day.';
  }
  return trims.soreLiftIds.length > 0
    ? 'Your next session loads where it hurts, so today is a rest day. The session will wait.'
    : `Not one round of your next session fits in ${adaptation.minutes} minutes, so it will wait.`;
}

/** The brief is about today, and describes the session that Home shows. */
export function writeBrief(training: Training): ReadDraft {
  const plan = todaysPlan(training);
  const [opener] = plan.targets;
  if (plan.dueDate !== training.today) return briefForDayOff(training, plan);
  if (opener && plan.advice !== 'resume' && hasSchedule(training.coach)) {
    return briefForSession(training, plan, opener);
  }
  const isAboutPain = plan.adaptation.painAreas.length > 0;
  return draftRead(compose([whyNothingToStart(training, plan)]), [], { isAboutPain });
}
