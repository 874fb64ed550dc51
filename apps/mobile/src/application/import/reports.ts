import { sum, type Report } from '@rung/domain';
import { monthsOf } from '@/data/local/indexes';
import { listReports, readReport } from '@/data/local/reports';
import type { UserStorage } from '@/data/local/schema';
import { createPacer } from './pacer';

/** The whole history's, read without holding up the screen. */
export async function readAllReports(storage: UserStorage): Promise<Report[]> {
  const months: Report[][] = [];
  const pause = createPacer();
  for (const month of monthsOf(storage)) {
    const reports = listReports(storage, month).flatMap(
      ({ sessionId }) => readReport(storage, month, sessionId) ?? [],
    );
    months.push(reports);
    await pause(sum(reports.map(({ lifts }) => lifts.length)));
  }
  return months.flat();
}
