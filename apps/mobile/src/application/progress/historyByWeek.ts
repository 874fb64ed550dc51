import {
  addDays,
  daysBetween,
  groupBy,
  mondayOf,
  type LiftId,
  type LocalDate,
  type Month,
  type Report,
} from '@rung/domain';
import dayjs from 'dayjs';
import type { History } from '@/types/history';

export const HISTORY_PAGE_SIZE = 25;

export type HistoryWeek = { monday: LocalDate; reports: Report[] };

/** The month is one of the user's own calendar. With a lift, only the sessions that have it count. */
export type HistoryFilter = { month: Month; liftId: LiftId | null };

function lastDateOf(month: Month): LocalDate {
  return dayjs(month).endOf('month').format('YYYY-MM-DD');
}

/** The first and the last day of the weeks that a month touches. */
export function weeksAround(month: Month): { monday: LocalDate; sunday: LocalDate } {
  return { monday: mondayOf(`${month}-01`), sunday: addDays(mondayOf(lastDateOf(month)), 6) };
}

export function reportsOfMonth(history: History, { month, liftId }: HistoryFilter): Report[] {
  return history.reportsSince(`${month}-01`, { until: lastDateOf(month), liftId });
}

/** `count` sessions or more, from the month's last week back. */
export function historyByWeek(
  history: History,
  { month, liftId }: HistoryFilter,
  count: number,
): { weeks: HistoryWeek[]; shown: number; hasMore: boolean } {
  const { reports, hasMore } = history.latestReports(count, {
    until: weeksAround(month).sunday,
    liftId,
  });
  // A session that was typed in afterwards can be filed after others of a later date.
  const byDate = reports.sort((a, b) => daysBetween(a.date, b.date));
  const weeks = [...groupBy(byDate, ({ date }) => mondayOf(date))].map(([monday, ofWeek]) => ({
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
