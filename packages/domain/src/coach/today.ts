import { addDays, type LocalDate } from '../calendar.ts';
import type { ProgramDay } from '../catalogue/programDay.ts';
import type { Adaptation, Target } from '../history/session.ts';
import { readinessBand } from '../readiness/score.ts';
import { adapt, effectivePart, isAdapted, NO_ADAPTATION, withReadiness } from './adapt.ts';
import { breakBefore, easeBackChoice, type BreakFromTraining } from './breaks.ts';
import { prescribe } from './prescribe.ts';
import { isTrainingDay, nextDay, nextTrainingDate } from './queue.ts';
import { withChoice } from './replay.ts';
import type { CoachState } from './state.ts';
import { isWithoutBell, targetsWithoutBell } from './withoutBell.ts';

export const EASY_CARDIO_MINUTES = 20;

/** What the coach needs to know of today, beyond the history. */
export type Situation = {
  date: LocalDate;
  readiness: number | null;
  /** What the user has accepted for today. Null for someone whose sessions are never rebuilt. */
  accepted: Adaptation | null;
  /** The targets of the session in progress, if there is one. */
  openTargets: Target[] | null;
};

/** In the order in which they are weighed. */
export type Advice =
  | 'resume'
  | 'done'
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
  /** The next day of the program. */
  day: ProgramDay;
  /** When set, the targets are a bodyweight session, and that day waits. */
  isWithoutBell: boolean;
  /** The session in progress, or else what starting one now would give. */
  targets: Target[];
  /** Why the targets are smaller than the program's. It names only what changed them. */
  adaptation: Adaptation;
  /** When set, the targets ease back in, and starting them takes that offer. */
  afterBreak: BreakFromTraining | null;
};

function adviceFromQueue(
  { enrollment, profile, lastLiftingDate }: CoachState,
  date: LocalDate,
): Advice {
  if (!enrollment) return 'no_program';
  if (isTrainingDay(profile, date)) return 'training_day';
  if (lastLiftingDate === addDays(date, -1)) return 'recovery_day';
  return enrollment.lastSessionDate === null ? 'first_session' : 'rest_day';
}

function adviceFor(
  coach: CoachState,
  { date, readiness, openTargets }: Situation,
  plan: Omit<Today, 'advice'>,
): Advice {
  if (openTargets) return 'resume';
  if (coach.lastLiftingDate === date) return 'done';
  if (plan.targets.length === 0) return 'nothing_left';
  if (plan.afterBreak) return 'ease_back';
  if (readiness !== null && readinessBand(readiness) === 'run_down') return 'run_down';
  if (isAdapted(plan.adaptation)) return 'adapted';
  return adviceFromQueue(coach, date);
}

/** The one answer to "what should I train today?", for every screen and every text. */
export function planToday(coach: CoachState, situation: Situation): Today {
  const { date, readiness, accepted, openTargets } = situation;
  const hasLifted = coach.lastLiftingDate === date;
  const hasNoBell = isWithoutBell(coach, hasLifted ? nextTrainingDate(coach.profile, date) : date);
  const afterBreak = openTargets || hasNoBell ? null : breakBefore(coach, date);
  const eased = afterBreak ? withChoice(coach, easeBackChoice(date, afterBreak)) : coach;

  const day = nextDay(eased);
  const planned = hasNoBell ? targetsWithoutBell(coach) : prescribe(eased, day);
  // Once today's lifting is done, the next session belongs to another day.
  const wanted = accepted && !hasLifted ? withReadiness(accepted, readiness) : NO_ADAPTATION;

  const isDayOff = ['rest_day', 'recovery_day'].includes(adviceFromQueue(coach, date));
  const isDue = !isDayOff || afterBreak !== null || isAdapted(accepted ?? NO_ADAPTATION);
  const plan = {
    dueDate: openTargets || (isDue && !hasLifted) ? date : nextTrainingDate(coach.profile, date),
    day,
    isWithoutBell: hasNoBell,
    targets: openTargets ?? adapt(planned, wanted),
    adaptation: effectivePart(wanted, planned),
    afterBreak,
  };
  return { ...plan, advice: adviceFor(coach, situation, plan) };
}
