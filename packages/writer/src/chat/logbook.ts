import {
  INITIAL_COACH_STATE,
  isSession,
  replay,
  totalsOf,
  type Entry,
  type ReadinessDay,
  type Report,
  type SessionTotals,
} from '@rung/domain';
import { within, type Dates } from '../calendar.ts';
import type { Training } from '../training.ts';

/** The whole history, read only as far as a question needs. Every list runs oldest first. */
export type Logbook = {
  totalsIn: (dates: Dates) => Promise<SessionTotals[]>;
  daysIn: (dates: Dates) => Promise<ReadinessDay[]>;
  reportsOf: (sessions: { sessionId: string }[]) => Promise<Report[]>;
};

export type WholeTraining = Training & { logbook: Logbook };

/** For a history that is all in memory. */
export function logbookFrom(entries: Entry[], days: ReadinessDay[]): Logbook {
  const { reports } = replay(INITIAL_COACH_STATE, entries);
  const sessionsById = new Map(entries.filter(isSession).map(session => [session.id, session]));
  const inOrder = <Dated extends { date: string }>(items: Dated[]): Promise<Dated[]> =>
    Promise.resolve(items.toSorted((a, b) => a.date.localeCompare(b.date)));
  const totals = reports.flatMap(report => {
    const session = sessionsById.get(report.sessionId);
    return session ? totalsOf(session, report) : [];
  });

  return {
    totalsIn: dates => inOrder(within(totals, dates)),
    daysIn: dates => inOrder(within(days, dates)),
    reportsOf: sessions =>
      inOrder(reports.filter(report => sessions.some(each => each.sessionId === report.sessionId))),
  };
}
