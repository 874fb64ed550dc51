import {
  addDays,
  datesFrom,
  monthOf,
  type LocalDate,
  type ReadinessDay,
  type Report,
  type Session,
} from '@rung/domain';
import { monthsOf } from './indexes';
import { reportsIn } from './replayed';
import { readSession } from './rows';
import type { UserShelf } from './schema';

export type PastSession = { session: Session; report: Report };

/** Reads only the months that a question needs. */
export type History = {
  /** Oldest first. With no date, all of them. */
  reportsSince: (date: LocalDate | null) => Report[];
  /** Newest first: at least `count` if there are that many, in whole months. */
  latestReports: (count: number) => { reports: Report[]; hasMore: boolean };
  pastSession: (id: string) => PastSession | null;
  readinessDays: (from: LocalDate, to: LocalDate) => ReadinessDay[];
};

/** A view of the history as it is now. Open a new one after a change. */
export function openHistory(shelf: UserShelf): History {
  const months = monthsOf(shelf);
  const read = new Map<string, Report[]>();

  function reportsOf(month: string): Report[] {
    const reports = read.get(month) ?? reportsIn(shelf, month);
    read.set(month, reports);
    return reports;
  }

  return {
    reportsSince(date) {
      if (date === null) return months.flatMap(reportsOf);
      // Months are in UTC, where a local date may begin a day earlier.
      const firstMonth = addDays(date, -1).slice(0, 7);
      return months
        .filter(month => month >= firstMonth)
        .flatMap(reportsOf)
        .filter(report => report.date >= date);
    },
    latestReports(count) {
      let reports: Report[] = [];
      for (const month of [...months].reverse()) {
        if (reports.length >= count) return { reports: reports.reverse(), hasMore: true };
        reports = [...reportsOf(month), ...reports];
      }
      return { reports: reports.reverse(), hasMore: false };
    },
    pastSession(id) {
      const session = readSession(shelf, id);
      if (!session) return null;
      const report = reportsOf(monthOf(session.at)).find(({ sessionId }) => sessionId === id);
      return report ? { session, report } : null;
    },
    readinessDays: (from, to) =>
      datesFrom(from, to).flatMap(date => shelf.get(`day/${date}`)?.row ?? []),
  };
}
