import {
  addDays,
  cardioTotals,
  mean,
  mondayOf,
  readinessTrend,
  weeklyConditioningTarget,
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

/** This week's conditioning load, and the target that the weeks before it set. */
export function conditioningThisWeek(
  history: History,
  today: LocalDate,
): { load: number; target: number } {
  const { weeks, readiness } = progressOver(history, 'twelveWeeks', today);
  const fullWeeks = weeks.slice(
    weeks.findIndex(({ sessions }) => sessions > 0),
    -1,
  );
  const lastWeeksScores = readiness
    .filter(({ date }) => mondayOf(date) === mondayWeeksBack(today, 2))
    .map(({ score }) => score);
  return {
    load: weeks.at(-1)?.conditioningLoad ?? 0,
    target: weeklyConditioningTarget(
      fullWeeks.map(week => week.conditioningLoad),
      mean(lastWeeksScores),
    ),
  };
}
