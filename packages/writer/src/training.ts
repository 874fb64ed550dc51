import {
  blankDay,
  INITIAL_COACH_STATE,
  NO_ADAPTATION,
  planToday,
  previousEffortOn,
  readinessOf,
  replay,
  type CoachState,
  type Entry,
  type LocalDate,
  type Readiness,
  type ReadinessDay,
  type Report,
  type Situation,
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
  days: ReadinessDay[];
};

export function readinessToday({ today, days, coach }: Training): Readiness {
  const signals = days.find(({ date }) => date === today) ?? blankDay(today);
  return readinessOf(signals, days, previousEffortOn(coach, today));
}

export function todaysPlan(training: Training): Today {
  const { coach, today, onPhone } = training;
  return planToday(coach, { ...onPhone, date: today, readiness: readinessToday(training).score });
}

/** For a history that is all in memory. */
export function trainingFrom(
  entries: Entry[],
  days: ReadinessDay[],
  today: LocalDate,
  upToSessionId?: string,
): Training {
  const { coach, reports } = replay(INITIAL_COACH_STATE, entries);
  const end = upToSessionId
    ? reports.findIndex(({ sessionId }) => sessionId === upToSessionId) + 1
    : reports.length;
  const onPhone = { accepted: NO_ADAPTATION, openTargets: null };
  return {
    today,
    coach,
    onPhone,
    recent: reports.slice(0, end),
    days,
  };
}
