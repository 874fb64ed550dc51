import { addDays, datesFrom, monthOf, type Month, type Report } from '@rung/domain';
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

  function reportsOf(month: Month, listings = listReports(storage, month)): Report[] {
    return listings.flatMap(({ sessionId }) => reportOf(month, sessionId) ?? []);
  }

  return {
    reportsSince(date) {
      if (date === null) return months.flatMap(month => reportsOf(month));
      // Months are in UTC, where a local date may begin a day earlier.
      const firstMonth = addDays(date, -1).slice(0, 7);
      return months
        .filter(month => month >= firstMonth)
        .flatMap(month => {
          const listings = listReports(storage, month).filter(listing => listing.date >= date);
          return reportsOf(month, listings);
        });
    },
    latestReports(count, isWanted = () => true) {
      let reports: Report[] = [];
      for (const month of [...months].reverse()) {
        if (reports.length >= count) return { reports: reports.reverse(), hasMore: true };
        reports = [...reportsOf(month).filter(isWanted), ...reports];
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
