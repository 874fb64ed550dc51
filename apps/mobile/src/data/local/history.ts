import { addDays, datesFrom, type Month, type Report, type ReportSummary } from '@rung/domain';
import type { History, ReportFilter } from '@/types/history';
import { monthsOf } from './indexes';
import { readReport, readSummaries } from './reports';
import { readSession } from './rows';
import type { UserStorage } from './schema';

function matches({ date, lifts }: ReportSummary, { from, until, liftId }: ReportFilter): boolean {
  if ((from && date < from) || (until && date > until)) return false;
  return !liftId || lifts.some(lift => lift.liftId === liftId);
}

function mayHaveMatch(
  storage: UserStorage,
  month: Month,
  { until, liftId }: ReportFilter,
): boolean {
  const overview = storage.get(`overview/${month}`);
  if (!overview || (until && overview.firstDate > until)) return false;
  return !liftId || overview.liftIds.includes(liftId);
}

function readOnce<Value>(read: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return key => {
    const value = values.get(key) ?? read(key);
    values.set(key, value);
    return value;
  };
}

/** A view of the history as it is now. Open a new one after a change. */
export function openHistory(storage: UserStorage): History {
  const months = monthsOf(storage);
  const report = readOnce(sessionId => readReport(storage, sessionId));
  const allSummariesOf = readOnce(month => readSummaries(storage, month));

  /** There is no last month, since a session that was typed in afterwards is filed later. */
  function monthsFor({ from }: ReportFilter): Month[] {
    // Months are in UTC, where a local date may begin a day earlier.
    const firstMonth = from ? addDays(from, -1).slice(0, 7) : '';
    return months.filter(month => month >= firstMonth);
  }

  function summariesOf(month: Month, filter: ReportFilter): ReportSummary[] {
    if (!mayHaveMatch(storage, month, filter)) return [];
    return allSummariesOf(month).filter(summary => matches(summary, filter));
  }

  function summaries(filter: ReportFilter = {}): ReportSummary[] {
    return monthsFor(filter).flatMap(month => summariesOf(month, filter));
  }

  function reportsOf(found: ReportSummary[]): Report[] {
    return found.flatMap(({ sessionId }) => report(sessionId) ?? []);
  }

  return {
    summaries,
    report,
    reportsSince: (from, filter) => reportsOf(summaries({ from, ...filter })),
    latestReports(count, filter = {}) {
      const found: ReportSummary[] = [];
      for (const month of monthsFor(filter).reverse()) {
        if (found.length >= count) return { reports: reportsOf(found), hasMore: true };
        found.push(...summariesOf(month, filter).reverse());
      }
      return { reports: reportsOf(found), hasMore: false };
    },
    pastSession(id) {
      const session = readSession(storage, id);
      const ofSession = session && report(id);
      return session && ofSession && { session, report: ofSession };
    },
    readinessDays: (from, to) =>
      datesFrom(from, to).flatMap(date => storage.get(`day/${date}`)?.row ?? []),
  };
}
