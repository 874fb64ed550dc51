import { groupBy, mondayOf, type LocalDate, type Report } from '@rung/domain';
import type { History } from '@/types/history';

export const HISTORY_PAGE_SIZE = 25;

export type HistoryWeek = { monday: LocalDate; reports: Report[] };

/** The latest `count` sessions or more, newest first. */
export function historyByWeek(
  history: History,
  count: number,
): { weeks: HistoryWeek[]; shown: number; hasMore: boolean } {
  const { reports, hasMore } = history.latestReports(count);
  const weeks = [...groupBy(reports, ({ date }) => mondayOf(date))].map(([monday, ofWeek]) => ({
    monday,
    reports: ofWeek,
  }));
  // The oldest week may go on in a month not read yet, so it waits for the next page.
  return {
    weeks: hasMore && weeks.length > 1 ? weeks.slice(0, -1) : weeks,
    shown: reports.length,
    hasMore,
  };
}
