import {
  blankDay,
  hasSchedule,
  INITIAL_COACH_STATE,
  isSession,
  liftIdsIn,
  NO_ADAPTATION,
  planToday,
  previousEffortOn,
  readinessOf,
  replay,
  totalsOf,
  type CoachState,
  type Entry,
  type LiftId,
  type LiftReport,
  type LocalDate,
  type Readiness,
  type ReadinessDay,
  type Report,
  type SessionTotals,
  type Situation,
  type Target,
  type Today,
} from '@rung/domain';

export const RECENT_SESSIONS = 60;
export const RECENT_DAYS = 120;

/** All that the writer knows. Lists run from oldest to newest. */
export type Training = {
  today: LocalDate;
  coach: CoachState;
  onPhone: Pick<Situation, 'accepted' | 'acceptedFor' | 'openTargets'>;
  /** The latest sessions, or for a session read, those that lead up to it. */
  recent: Report[];
  /** Every session of the period that is asked about, and maybe more. */
  totals: SessionTotals[];
  days: ReadinessDay[];
};

/** One lift in one session. */
export type LiftInSession = LiftReport & { report: Report };

export function sessionsOfLift(reports: Report[], liftId: LiftId): LiftInSession[] {
  return reports.flatMap(report =>
    report.lifts.filter(lift => lift.liftId === liftId).map(lift => ({ ...lift, report })),
  );
}

export function reportsWithLift(reports: Report[], liftId: LiftId): Report[] {
  return sessionsOfLift(reports, liftId).map(({ report }) => report);
}

export function hasSets({ setCount }: SessionTotals): boolean {
  return setCount > 0;
}

/** The most recently trained come first. */
export function liftsIn(reports: Report[]): LiftId[] {
  const newestFirst = [...reports].reverse();
  const liftIds = newestFirst.flatMap(({ lifts }) => lifts.map(({ liftId }) => liftId));
  return [...new Set(liftIds)];
}

/** The most recently trained come first. */
export function liftsEverTrained({ recent, coach }: Training): LiftId[] {
  const withRecords = liftIdsIn(coach.records);
  return [...new Set([...liftsIn(recent), ...withRecords])];
}

const SESSIONS_IN_ROTATION = 6;

export function liftsTrainedNow({ recent }: Training): LiftId[] {
  return liftsIn(recent.slice(-SESSIONS_IN_ROTATION));
}

export function readinessToday({ today, days, coach }: Training): Readiness {
  const signals = days.find(({ date }) => date === today) ?? blankDay(today);
  return readinessOf(signals, days, previousEffortOn(coach, today));
}

export function todaysPlan(training: Training): Today {
  const { coach, today, onPhone } = training;
  return planToday(coach, { ...onPhone, date: today, readiness: readinessToday(training).score });
}

/** The targets of the next session, and none with nothing on the training days. */
export function plannedTargets(training: Training): Target[] {
  return hasSchedule(training.coach) ? todaysPlan(training).targets : [];
}

/** For a history that is all in memory. */
export function trainingFrom(
  entries: Entry[],
  days: ReadinessDay[],
  today: LocalDate,
  upToSessionId?: string,
): Training {
  const { coach, reports } = replay(INITIAL_COACH_STATE, entries);
  const byId = new Map(entries.filter(isSession).map(session => [session.id, session]));
  const totals = reports.flatMap(report => {
    const session = byId.get(report.sessionId);
    return session ? [totalsOf(session, report)] : [];
  });
  const end = upToSessionId
    ? reports.findIndex(({ sessionId }) => sessionId === upToSessionId) + 1
    : reports.length;
  const onPhone = { accepted: NO_ADAPTATION, openTargets: null };
  return {
    today,
    coach,
    onPhone,
    recent: reports.slice(0, end),
    totals,
    days,
  };
}
