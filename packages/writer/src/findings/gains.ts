import {
  compare,
  EFFORT_TO_QUALIFY,
  formatLoad,
  ladderStages,
  loadToEarn,
  lowerCaseName,
  plural,
  positionOf,
  SESSIONS_TO_EARN_BELL,
  streakOf,
  sum,
  type CoachState,
  type LiftId,
  type Position,
  type Report,
} from '@rung/domain';
import {
  liftsIn,
  liftsTrainedNow,
  sessionsOfLift,
  type LiftInSession,
  type Training,
} from '../training.ts';
import { formatPerformance, type Remark } from '../words.ts';

export type Gain = { liftId: LiftId; first: LiftInSession; last: LiftInSession };

const GAINS_NAMED = 2;

/** Added to a gain in load, so that it outranks any number of extra reps. */
const HEAVIER_BELL_BONUS = 100;

function sizeOf({ first, last }: Gain): number {
  const extraKg = last.performance.loadKg - first.performance.loadKg;
  if (extraKg > 0) return HEAVIER_BELL_BONUS + extraKg;
  return sum(last.performance.amounts) / Math.max(1, sum(first.performance.amounts));
}

function gainOf(reports: Report[], liftId: LiftId): Gain | null {
  const fullSessions = sessionsOfLift(reports, liftId).filter(
    ({ outcome }) => outcome && !outcome.isReduced,
  );
  const [first] = fullSessions;
  const last = fullSessions.at(-1);
  if (!first || !last) return null;
  return compare(first.performance, last.performance) === 'improving'
    ? { liftId, first, last }
    : null;
}

/** The lifts that ended these sessions better than they began them, the biggest gain first. */
export function gainsOver(reports: Report[]): Gain[] {
  return liftsIn(reports)
    .map(liftId => gainOf(reports, liftId))
    .filter(gain => gain !== null)
    .sort((a, b) => sizeOf(b) - sizeOf(a));
}

function describeGain({ liftId, first, last }: Gain, coach: CoachState): Remark {
  const { unit } = coach.profile;
  const before = formatPerformance(liftId, first.performance, unit);
  const after = formatPerformance(liftId, last.performance, unit);
  const text =
    before === after
      ? `Your ${lowerCaseName(coach, liftId)} held ${after} while the rest fell from ${first.performance.restS} to ${last.performance.restS} s.`
      : `Your ${lowerCaseName(coach, liftId)} went from ${before} to ${after}.`;
  return { text, cites: [first.report, last.report] };
}

export function describeBiggestGains(gains: Gain[], coach: CoachState): Remark[] {
  return gains.slice(0, GAINS_NAMED).map(gain => describeGain(gain, coach));
}

/** The heavier bell that a lift is working toward. With no sessions left, it is earned. */
export type NextBell = { liftId: LiftId; position: Position; load: string; sessionsLeft: number };

export function nextBellOf({ coach }: Training, liftId: LiftId): NextBell | null {
  const { profile } = coach;
  const position = positionOf(coach, liftId);
  if (!position) return null;
  const loadKg = loadToEarn(liftId, position.loadKg, profile);
  if (!loadKg) return null;

  // Shorter rests play no part in earning a bell.
  const stages = ladderStages(liftId, position).filter(({ kind }) => kind !== 'rest');
  const stepsToTop = sum(stages.map(({ steps, climbed }) => steps - climbed));
  const sessionsAtTop = SESSIONS_TO_EARN_BELL - streakOf(coach, liftId, position);
  const sessionsLeft = sessionsAtTop === 0 ? 0 : stepsToTop + sessionsAtTop;
  return { liftId, position, load: formatLoad(liftId, loadKg, profile.unit), sessionsLeft };
}

/** The lifts being trained now, the nearest to a heavier bell first. */
export function nextBells(training: Training): NextBell[] {
  return liftsTrainedNow(training)
    .map(liftId => nextBellOf(training, liftId))
    .filter(bell => bell !== null)
    .sort((a, b) => a.sessionsLeft - b.sessionsLeft);
}

export function describeNextBell(
  coach: CoachState,
  { liftId, load, sessionsLeft }: NextBell,
): string {
  return sessionsLeft === 0
    ? `Your ${lowerCaseName(coach, liftId)} has earned ${load}.`
    : `Your ${lowerCaseName(coach, liftId)} is ${plural(sessionsLeft, 'good session')} from ${load}, if the top of its ladder feels like effort ${EFFORT_TO_QUALIFY} or less.`;
}
