import {
  compareDoses,
  daysBetween,
  directionOf,
  evidenceFor,
  explainLift,
  fullPositionOf,
  SESSIONS_TO_STALL,
  upcomingTargets,
  type LocalDate,
  type Report,
  type Target,
} from '@rung/domain';
import type { Training } from '../training.ts';
import { formatDose, formatLongDate } from '../words.ts';
import {
  isSameSeries,
  judgedSessionsIn,
  latestOfEachLift,
  type JudgedSession,
} from './liftSessions.ts';
import { DAYS_TO_COMPARE } from './rises.ts';

/** A lift's latest session, with the run of sessions at one target that it ends. A back-off has none. */
export type StuckLift = JudgedSession & { run: JudgedSession[] };

export function hasBackedOff({ outcome }: JudgedSession): boolean {
  return outcome.decision === 'back_off';
}

/** The full sessions in a row, at the end of `reports`, that left this lift's target as it was. */
export function runAtTarget(reports: Report[], latest: JudgedSession): JudgedSession[] {
  const { prescribed: target } = latest.outcome;
  const full = judgedSessionsIn(reports).filter(
    session =>
      isSameSeries(session, latest) && (!session.outcome.isReduced || hasBackedOff(session)),
  );
  const lastChange = full.findLastIndex(
    ({ outcome: { change, prescribed, next } }) =>
      change !== 'none' ||
      compareDoses(prescribed, target) !== 0 ||
      compareDoses(next, target) !== 0,
  );
  return full.slice(lastChange + 1);
}

function isStillStuck(lift: StuckLift, upcoming: Target[], today: LocalDate): boolean {
  const { liftId, outcome, report, run } = lift;
  if (hasBackedOff(lift)) {
    const isRecent = daysBetween(report.date, today) <= DAYS_TO_COMPARE;
    return (
      isRecent && upcoming.some(({ programLiftId }) => programLiftId === outcome.programLiftId)
    );
  }
  const isUnchanged = (target: Target): boolean =>
    target.liftId === liftId && compareDoses(fullPositionOf(target), outcome.prescribed) === 0;
  return run.length >= SESSIONS_TO_STALL && upcoming.some(isUnchanged);
}

/** The lifts of these sessions that have stalled or just backed off, and are still being trained. */
export function stuckLiftsIn(reports: Report[], { coach, recent, today }: Training): StuckLift[] {
  const upcoming = upcomingTargets(coach);
  return latestOfEachLift(reports)
    .map(latest => ({ ...latest, run: runAtTarget(recent, latest) }))
    .filter(lift => isStillStuck(lift, upcoming, today))
    .sort((a, b) => b.run.length - a.run.length);
}

export function describeStuckLift(
  lift: StuckLift,
  { coach: { profile }, today }: Training,
): string {
  const { liftId, outcome, report, run } = lift;
  if (hasBackedOff(lift)) {
    return `Backed off on ${formatLongDate(report.date, today)}. ${explainLift(lift, report, profile)}`;
  }

  const stall = `${formatDose(liftId, outcome.prescribed, profile.unit)} for ${run.length} full sessions`;
  const last = run.at(-1) ?? lift;
  return directionOf(last.outcome) === 'at_top'
    ? `${stall}, at the top of its ladder.`
    : `${stall}. The latest: ${evidenceFor(last, last.report)}.`;
}
