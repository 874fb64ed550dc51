import { addDays, type LocalDate } from '../calendar.ts';
import type { Adaptation, Target } from '../history/session.ts';
import { readinessBand } from '../readiness/score.ts';
import { isRoutineDay, routineDay, type TrainingDay } from '../routines/day.ts';
import type { Routine } from '../routines/routine.ts';
import {
  adaptSession,
  hasTrims,
  isAdapted,
  NO_ADAPTATION,
  trimsOf,
  withReadiness,
  type Trims,
} from './adapt.ts';
import { breakBefore, easeBackChoice, type BreakFromTraining } from './breaks.ts';
import { prescribe } from './prescribe.ts';
import { hasSchedule, isTrainingDay, nextDay, nextTrainingDate } from './queue.ts';
import { withChoice } from './replay.ts';
import type { CoachState } from './state.ts';
import { isWithoutBell, targetsWithoutBell } from './withoutBell.ts';

export const EASY_CARDIO_MINUTES = 20;

/** What the coach needs to know of today, beyond the history. */
export type Situation = {
  date: LocalDate;
  readiness: number | null;
  /** What the user has accepted. Null for someone whose sessions are never rebuilt. */
  accepted: Adaptation | null;
  /** The day that it was accepted for. Left out, that is today. */
  acceptedFor?: LocalDate;
  /** The targets of the session in progress, if there is one. */
  openTargets: Target[] | null;
  /** The routine that the user is doing or about to start, whatever the queue has next. */
  routine?: Routine;
};

/** In the order in which they are weighed. */
export type Advice =
  | 'resume'
  | 'done'
  | 'no_bell_suits'
  | 'nothing_left'
  | 'ease_back'
  | 'run_down'
  | 'adapted'
  | 'no_program'
  | 'training_day'
  | 'first_session'
  | 'recovery_day'
  | 'rest_day';

/** A `full_session` is the one from before a break, with no easing back. */
export type TodayAction = 'resume' | 'session' | 'full_session' | 'cardio' | 'rest';

/** What each piece of advice recommends, and the one alternative that goes with it. */
export const ACTIONS_FOR_ADVICE: Record<Advice, { main: TodayAction; alternative: TodayAction }> = {
  resume: { main: 'resume', alternative: 'cardio' },
  done: { main: 'rest', alternative: 'cardio' },
  no_bell_suits: { main: 'rest', alternative: 'cardio' },
  nothing_left: { main: 'rest', alternative: 'cardio' },
  ease_back: { main: 'session', alternative: 'full_session' },
  run_down: { main: 'rest', alternative: 'session' },
  adapted: { main: 'session', alternative: 'rest' },
  no_program: { main: 'session', alternative: 'cardio' },
  training_day: { main: 'session', alternative: 'cardio' },
  first_session: { main: 'session', alternative: 'rest' },
  recovery_day: { main: 'cardio', alternative: 'session' },
  rest_day: { main: 'rest', alternative: 'session' },
};

export type Today = {
  advice: Advice;
  /** The day on which the next session is due, which may be today. */
  dueDate: LocalDate;
  /** The next day of the program, or a routine. */
  day: TrainingDay;
  /** When set, the targets are a bodyweight session, and that day waits. */
  isWithoutBell: boolean;
  /** The session in progress, or else what starting one now would give. */
  targets: Target[];
  /** All that the session must allow for, in its warm-up and swaps too, even if no target changed. */
  adaptation: Adaptation;
  trims: Trims;
  /** When set, the targets ease back in, and starting them takes that offer. */
  afterBreak: BreakFromTraining | null;
};

function adviceFromQueue(coach: CoachState, date: LocalDate): Advice {
  const { enrollment, profile, lastLiftingDate } = coach;
  if (!hasSchedule(coach)) return 'no_program';
  if (isTrainingDay(profile, date)) return 'training_day';
  if (lastLiftingDate === addDays(date, -1)) return 'recovery_day';
  return enrollment?.lastSessionDate === null ? 'first_session' : 'rest_day';
}

/** The day that Adapt today changes. Once today's lifting is done, it is the next training day. */
export function dayToAdapt(
  { profile, lastLiftingDate }: CoachState,
  { date, acceptedFor = date }: Pick<Situation, 'date' | 'acceptedFor'>,
): LocalDate {
  if (acceptedFor > date) return acceptedFor;
  return lastLiftingDate === date ? nextTrainingDate(profile, date) : date;
}

function adaptationInForce(
  { lastLiftingDate }: CoachState,
  { date, readiness, accepted, acceptedFor = date, routine }: Situation,
): Adaptation {
  if (!accepted) return NO_ADAPTATION;
  if (routine || lastLiftingDate !== date) return withReadiness(accepted, readiness);
  // The next session belongs to another day, of which today's choices and readiness say nothing.
  return acceptedFor > date ? accepted : NO_ADAPTATION;
}

/** Taking a rebuilt session for today makes today a day to train. */
function isRebuiltForToday(
  { date, accepted, acceptedFor = date }: Situation,
  trims: Trims,
): boolean {
  return accepted !== null && isAdapted(accepted) && acceptedFor === date && hasTrims(trims);
}

function adviceFor(coach: CoachState, situation: Situation, plan: Omit<Today, 'advice'>): Advice {
  const { date, readiness, openTargets } = situation;
  if (openTargets) return 'resume';
  if (coach.lastLiftingDate === date) return 'done';
  if (plan.targets.length === 0) {
    return prescribe(coach, plan.day).length === 0 ? 'no_bell_suits' : 'nothing_left';
  }
  if (plan.afterBreak) return 'ease_back';
  if (readiness !== null && readinessBand(readiness) === 'run_down') return 'run_down';
  if (isRebuiltForToday(situation, plan.trims)) return 'adapted';
  return adviceFromQueue(coach, date);
}

/** An imported history can end long ago, but a program has nothing to restart until it sets a ladder. */
function hasAnythingToEase(coach: CoachState, { routine }: Situation): boolean {
  return (
    Object.keys(coach.lifts).length > 0 || routine !== undefined || isRoutineDay(nextDay(coach))
  );
}

/** The one answer to "what should I train today?", for every screen and every text. */
export function planToday(coach: CoachState, situation: Situation): Today {
  const { date, openTargets, routine } = situation;
  const hasLifted = coach.lastLiftingDate === date;
  const hasNoBell =
    !routine && isWithoutBell(coach, hasLifted ? nextTrainingDate(coach.profile, date) : date);
  const canEaseBack = !openTargets && !hasNoBell && hasAnythingToEase(coach, situation);
  const afterBreak = canEaseBack ? breakBefore(coach, date) : null;
  const eased = afterBreak ? withChoice(coach, easeBackChoice(date, afterBreak)) : coach;

  const day = routine ? routineDay(routine, coach.profile) : nextDay(eased);
  const planned = hasNoBell ? targetsWithoutBell(coach) : prescribe(eased, day);
  const adaptation = adaptationInForce(coach, situation);
  const targets = openTargets ?? adaptSession(eased, planned, adaptation);
  const trims = trimsOf(eased, adaptation, planned, targets);

  const isDayOff = ['rest_day', 'recovery_day'].includes(adviceFromQueue(coach, date));
  const isDue = !isDayOff || afterBreak !== null || isRebuiltForToday(situation, trims);
  const plan = {
    dueDate: openTargets || (isDue && !hasLifted) ? date : nextTrainingDate(coach.profile, date),
    day,
    isWithoutBell: hasNoBell,
    targets,
    adaptation,
    trims,
    afterBreak,
  };
  return { ...plan, advice: adviceFor(coach, situation, plan) };
}

/** The plan as it will be when it is due. It differs from today's when the bell is back by then. */
export function planOnDueDate(coach: CoachState, plan: Today): Today {
  if (!plan.isWithoutBell || isWithoutBell(coach, plan.dueDate)) return plan;
  return planToday(coach, {
    date: plan.dueDate,
    readiness: null,
    accepted: null,
    openTargets: null,
  });
}
