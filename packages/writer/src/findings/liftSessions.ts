import {
  groupBy,
  isDecided,
  type CoachState,
  type DecidedLift,
  type LiftId,
  type LiftReport,
  type LocalDate,
  type Outcome,
  type Report,
} from '@rung/domain';

/** One lift in one session. */
export type LiftSession = LiftReport & { report: Report };
export type JudgedSession = DecidedLift & { report: Report };

export function liftSessionsIn(reports: Report[]): LiftSession[] {
  return reports.flatMap(report => report.lifts.map(lift => ({ ...lift, report })));
}

export function judgedSessionsIn(reports: Report[]): JudgedSession[] {
  return reports.flatMap(report =>
    report.lifts.filter(isDecided).map(lift => ({ ...lift, report })),
  );
}

export function lastJudged(reports: Report[], liftId: LiftId): JudgedSession | undefined {
  return judgedSessionsIn(reports).findLast(session => session.liftId === liftId);
}

export function lastDoneOn({ records }: CoachState, liftId: LiftId): LocalDate | undefined {
  return records[liftId]?.recent.at(-1)?.date;
}

/** Lifts that were never done keep their order, at the end. */
export function lastDoneFirst(coach: CoachState, liftIds: LiftId[]): LiftId[] {
  const dateOf = (liftId: LiftId): string => lastDoneOn(coach, liftId) ?? '';
  return liftIds.toSorted((a, b) => dateOf(b).localeCompare(dateOf(a)));
}

export function latestOfEachLift(reports: Report[]): JudgedSession[] {
  const byLift = groupBy(judgedSessionsIn(reports), ({ liftId }) => liftId);
  return [...byLift.values()].flatMap(sessions => sessions.slice(-1));
}

/** A lift can have a heavy day in one routine and a light day in another, and those never compare. */
export function isSameSeries(a: LiftSession, b: LiftSession): boolean {
  return (
    a.liftId === b.liftId &&
    a.report.routineName === b.report.routineName &&
    isDecided(a) === isDecided(b)
  );
}

export function isDoneInFull({ cause }: Outcome): boolean {
  return cause === 'all_done' || cause === 'high_effort' || cause === 'low_readiness';
}

export function isLifting({ lifts }: Report): boolean {
  return lifts.length > 0;
}

export function daysLifted(reports: Report[]): number {
  return new Set(reports.filter(isLifting).map(({ date }) => date)).size;
}
