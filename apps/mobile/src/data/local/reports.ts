import type { Month, Report } from '@rung/domain';
import type { ReportListing, UserStorage } from './schema';

// Each report is a value of its own, so that finishing a session writes only that one.

/** In the order of the history. */
export function listReports(storage: UserStorage, month: Month): ReportListing[] {
  return storage.get(`reportList/${month}`) ?? [];
}

export function readReport(storage: UserStorage, month: Month, sessionId: string): Report | null {
  return storage.get(`report/${month}/${sessionId}`);
}

export function appendReports(storage: UserStorage, month: Month, reports: Report[]): void {
  for (const report of reports) storage.set(`report/${month}/${report.sessionId}`, report);
  const added = reports.map(({ sessionId, date }) => ({ sessionId, date }));
  storage.set(`reportList/${month}`, [...listReports(storage, month), ...added]);
}

export function removeReports(storage: UserStorage, month: Month): void {
  for (const { sessionId } of listReports(storage, month)) {
    storage.remove(`report/${month}/${sessionId}`);
  }
  storage.remove(`reportList/${month}`);
}
