import {
  compareDoses,
  daysBetween,
  directionOf,
  evidenceFor,
  explainLift,
  fullPositionOf,
  openOffers,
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

/** Each kind of text sees its own number of sessions, so they would count a longer run differently. */
const LONGEST_RUN = 6;

export function hasBackedOff({ outcome }: JudgedSession): boolean {
  return outcome.decision === 'back_off';
}

/** The full sessions in a row, at the end of `sessions`, that left this lift's target as it was. */
export function runAtTarget(sessions: JudgedSession[], latest: JudgedSession): JudgedSession[] {
  const { prescribed: target } = latest.outcome;
  const full = sessions.filter(
    session =>
      isSameSeries(session, latest) && (!session.outcome.isReduced || hasBackedOff(session)),
  );
  const lastChange = full.findLastIndex(
    ({ outcome: { change, prescribed, next } }) =>
      change !== 'none' ||
      compareDoses(prescribed, target) !== 0 ||
      compareDoses(next, target) !== 0,
  );
  return full.slice(lastChange + 1).slice(-LONGEST_RUN);
}

export function describeRun({ length }: JudgedSession[]): string {
  return length < LONGEST_RUN ? `${length} full sessions` : `${LONGEST_RUN} or more full sessions`;
}

/** It does all that is asked, and its ladder has no step left. */
export function isToppedOut({ run }: StuckLift): boolean {
  const last = run.at(-1);
  return last !== undefined && directionOf(last.outcome) === 'at_top';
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
  const sessions = judgedSessionsIn(recent);
  const stuck = latestOfEachLift(reports)
    .map(latest => ({ ...latest, run: runAtTarget(sessions, latest) }))
    .filter(lift => isStillStuck(lift, upcoming, today));

  // A lift at the top with no offer is not stuck: it has gone as far as it goes.
  const offeredIds = openOffers(coach).map(({ liftId }) => liftId);
  return [
    ...stuck.filter(lift => !isToppedOut(lift)),
    ...stuck.filter(lift => isToppedOut(lift) && offeredIds.includes(lift.liftId)),
  ];
}

export function describeStuckLift(
  lift: StuckLift,
  { coach: { profile }, today }: Training,
): string {
  const { liftId, outcome, report, run } = lift;
  if (hasBackedOff(lift)) {
    return `Backed off on ${formatLongDate(report.date, today)}. ${explainLift(lift, report, profile)}`;
  }

  const dose = formatDose(liftId, outcome.prescribed, profile.unit);
  if (isToppedOut(lift)) return `At the top of its ladder, ${dose}, and ready for more.`;
  const last = run.at(-1) ?? lift;
  return `${dose} for ${describeRun(run)}. The latest: ${evidenceFor(last, last.report)}.`;
}
