import { addDays, datesFrom, monthOf, type Report } from '@rung/domain';
import type { History } from '@/types/history';
import { monthsOf } from './indexes';
import { readSession } from './rows';
import type { UserStorage } from './schema';

/** A view of the history as it is now. Open a new one after a change. */
export function openHistory(storage: UserStorage): History {
  const months = monthsOf(storage);
  const read = new Map<string, Report[]>();

  function reportsOf(month: string): Report[] {
    const reports = read.get(month) ?? storage.get(`reports/${month}`) ?? [];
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
      const session = readSession(storage, id);
      if (!session) return null;
      const report = reportsOf(monthOf(session.at)).find(({ sessionId }) => sessionId === id);
      return report ? { session, report } : null;
    },
    readinessDays: (from, to) =>
      datesFrom(from, to).flatMap(date => storage.get(`day/${date}`)?.row ?? []),
  };
}
