import { addDays, datesFrom, monthOf, type LocalDate, type Month, type Report } from '@rung/domain';
import type { History } from '@/types/history';
import { monthsOf } from './indexes';
import { listReports, readReport } from './reports';
import { readSession } from './rows';
import type { UserStorage } from './schema';

/** A view of the history as it is now. Open a new one after a change. */
export function openHistory(storage: UserStorage): History {
  const months = monthsOf(storage);
  const read = new Map<string, Report | null>();

  function reportOf(month: Month, sessionId: string): Report | null {
    const report = read.get(sessionId) ?? readReport(storage, month, sessionId);
    read.set(sessionId, report);
    return report;
  }

  /** The month's list has the dates, so a report of another date is never read. */
  function reportsOf(month: Month, isInRange: (date: LocalDate) => boolean): Report[] {
    return listReports(storage, month)
      .filter(({ date }) => isInRange(date))
      .flatMap(({ sessionId }) => reportOf(month, sessionId) ?? []);
  }

  /** There is no last month, since a session that was typed in afterwards is filed later. */
  function monthsFrom(date: LocalDate): Month[] {
    // Months are in UTC, where a local date may begin a day earlier.
    const firstMonth = addDays(date, -1).slice(0, 7);
    return months.filter(month => month >= firstMonth);
  }

  return {
    reportsSince(first) {
      if (first === null) return months.flatMap(month => reportsOf(month, () => true));
      return monthsFrom(first).flatMap(month => reportsOf(month, date => date >= first));
    },
    reportsBetween: (first, last) =>
      monthsFrom(first).flatMap(month => reportsOf(month, date => date >= first && date <= last)),
    latestReports(count, { until, isWanted = () => true } = {}) {
      const isInRange = (date: LocalDate): boolean => until === undefined || date <= until;
      let reports: Report[] = [];
      for (const month of [...months].reverse()) {
        if (reports.length >= count) return { reports: reports.reverse(), hasMore: true };
        reports = [...reportsOf(month, isInRange).filter(isWanted), ...reports];
      }
      return { reports: reports.reverse(), hasMore: false };
    },
    pastSession(id) {
      const session = readSession(storage, id);
      if (!session) return null;
      const report = reportOf(monthOf(session.at), id);
      return report ? { session, report } : null;
    },
    readinessDays: (from, to) =>
      datesFrom(from, to).flatMap(date => storage.get(`day/${date}`)?.row ?? []),
  };
}
