import {
  addDays,
  cardioTotals,
  conditioningOfWeek,
  mondayOf,
  readinessTrend,
  startOfConditioning,
  weeklyTotals,
  type CardioTotals,
  type LocalDate,
  type ReadinessPoint,
  type Report,
  type WeekTotals,
} from '@rung/domain';
import type { History } from '@/types/history';

export const CHART_PERIODS = ['fourWeeks', 'twelveWeeks', 'year', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const WEEKS_IN = { fourWeeks: 4, twelveWeeks: 12, year: 52 };

export type Progress = {
  reports: Report[];
  weeks: WeekTotals[];
  readiness: ReadinessPoint[];
  cardio: CardioTotals[];
};

function mondayWeeksBack(today: LocalDate, weeks: number): LocalDate {
  return addDays(mondayOf(today), -7 * (weeks - 1));
}

export function progressOver(history: History, period: ChartPeriod, today: LocalDate): Progress {
  const since = period === 'all' ? null : mondayWeeksBack(today, WEEKS_IN[period]);
  const reports = history.reportsSince(since);
  const shortest = mondayWeeksBack(today, WEEKS_IN.fourWeeks);
  const from =
    since ?? reports.reduce((first, { date }) => (date < first ? date : first), shortest);
  return {
    reports,
    weeks: weeklyTotals(reports, from, today),
    readiness: readinessTrend(reports, history.readinessDays(from, today)),
    cardio: cardioTotals(reports),
  };
}

export function conditioningThisWeek(
  history: History,
  today: LocalDate,
): { load: number; target: number } {
  const since = startOfConditioning(today);
  return conditioningOfWeek(
    history.reportsSince(since),
    history.readinessDays(since, today),
    today,
  );
}
