import {
  exerciseOf,
  formatAmount,
  formatEffort,
  liftOf,
  lowerCaseName,
  mean,
  movementsOf,
  sleepHoursOf,
  sum,
  type Cause,
  type CoachState,
  type LiftId,
  type Report,
} from '@rung/domain';
import { liftsTrainedNow, sessionsOfLift, type Training } from '../training.ts';
import type { Remark } from '../words.ts';

/** Something worth changing, and what to do about it. */
export type Concern = Remark & { advice: string };

export const SESSIONS_TO_STALL = 3;
/** The sides are uneven when the weaker falls short of the stronger by more than this. */
export const UNEVEN_PERCENT = 10;
const SESSIONS_TO_COMPARE_SIDES = 3;
const ENOUGH_SLEEP_HOURS = 7;
const NIGHTS_TO_COMPARE = 3;
const NOTABLE_EFFORT = 0.4;

export function adviceFor(coach: CoachState, liftId: LiftId, cause: Cause): string {
  const name = lowerCaseName(coach, liftId);
  if (cause === 'low_readiness') {
    return 'get a full night of sleep before the next session, since only your readiness held you back.';
  }
  if (cause === 'lighter_load') {
    return `keep one bell for every set of the ${name}, even if that is the lighter one.`;
  }
  if (cause === 'high_effort') {
    return `take every second of your rests on the ${name}, so that the last set has two reps to spare.`;
  }
  return `check your ${name} for its usual fault. ${exerciseOf(movementsOf(liftId)[0]).fault}`;
}

export function stallOf(coach: CoachState, reports: Report[], liftId: LiftId): Concern | null {
  const sessions = sessionsOfLift(reports, liftId).filter(({ outcome }) => outcome !== null);
  const lastAdd = sessions.findLastIndex(({ outcome }) => outcome?.decision === 'add');
  const stuck = sessions.slice(lastAdd + 1);
  const cause = stuck.at(-1)?.outcome?.cause;
  if (stuck.length < SESSIONS_TO_STALL || !cause) return null;
  const effort = formatEffort(
    mean(stuck.flatMap(({ performance }) => performance.effort ?? [])) ?? 0,
  );
  return {
    text: `Your ${lowerCaseName(coach, liftId)} has not moved up in ${stuck.length} sessions, at an average effort of ${effort}.`,
    cites: stuck.slice(-2).map(({ report }) => report),
    advice: adviceFor(coach, liftId, cause),
  };
}

export function imbalanceOf(coach: CoachState, reports: Report[], liftId: LiftId): Concern | null {
  if (liftOf(liftId).sides === 1) return null;
  const sessions = sessionsOfLift(reports, liftId).slice(-SESSIONS_TO_COMPARE_SIDES);
  const left = sum(sessions.map(({ performance }) => performance.onLeft));
  const right = sum(sessions.map(({ performance }) => performance.onRight));
  const allowedGap = (Math.max(left, right) * UNEVEN_PERCENT) / 100;
  if (Math.abs(left - right) <= allowedGap) return null;
  return {
    text: `Lately your ${lowerCaseName(coach, liftId)} has had ${formatAmount(liftId, left)} on the left and ${formatAmount(liftId, right)} on the right.`,
    cites: sessions.slice(-1).map(({ report }) => report),
    advice: `start the ${lowerCaseName(coach, liftId)} on your ${left < right ? 'left' : 'right'}, and do no more on the other side than you did there.`,
  };
}

export function sleepConcernIn({ recent, days }: Training): Concern | null {
  const hoursBefore = new Map(days.map(day => [day.date, sleepHoursOf(day)]));
  const tired: number[] = [];
  const rested: number[] = [];
  for (const { date, effort, lifts } of recent) {
    const hours = hoursBefore.get(date) ?? null;
    if (hours === null || effort === null || lifts.length === 0) continue;
    if (hours < ENOUGH_SLEEP_HOURS) tired.push(effort);
    else rested.push(effort);
  }
  if (tired.length < NIGHTS_TO_COMPARE || rested.length < NIGHTS_TO_COMPARE) return null;

  const tiredEffort = mean(tired) ?? 0;
  const restedEffort = mean(rested) ?? 0;
  if (tiredEffort - restedEffort < NOTABLE_EFFORT) return null;
  return {
    text: `Your ${tired.length} sessions after less than ${ENOUGH_SLEEP_HOURS} hours of sleep averaged effort ${formatEffort(tiredEffort)}, against ${formatEffort(restedEffort)} after longer nights.`,
    advice: `get ${ENOUGH_SLEEP_HOURS} hours of sleep or more before your next session.`,
  };
}

/** What stands out in the lifts being trained now, the most pressing first. */
export function concernsIn(training: Training): Concern[] {
  const { coach, recent } = training;
  const lifts = liftsTrainedNow(training);
  const concerns = [
    lifts.map(liftId => imbalanceOf(coach, recent, liftId)).find(Boolean),
    lifts.map(liftId => stallOf(coach, recent, liftId)).find(Boolean),
    sleepConcernIn(training),
  ];
  return concerns.filter(concern => concern !== null && concern !== undefined);
}
