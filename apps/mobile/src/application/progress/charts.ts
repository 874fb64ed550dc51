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
  type ReportSummary,
  type WeekTotals,
} from '@rung/domain';
import type { History } from '@/types/history';

export const CHART_PERIODS = ['fourWeeks', 'twelveWeeks', 'year', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const WEEKS_IN = { fourWeeks: 4, twelveWeeks: 12, year: 52 };

export type Progress = {
  from: LocalDate;
  to: LocalDate;
  summaries: ReportSummary[];
  retests: Report[];
  weeks: WeekTotals[];
  cardio: CardioTotals[];
};

function mondayWeeksBack(today: LocalDate, weeks: number): LocalDate {
  return addDays(mondayOf(today), -7 * (weeks - 1));
}

export function progressOver(history: History, period: ChartPeriod, today: LocalDate): Progress {
  const since = period === 'all' ? null : mondayWeeksBack(today, WEEKS_IN[period]);
  const summaries = history.summaries({ from: since });
  const shortest = mondayWeeksBack(today, WEEKS_IN.fourWeeks);
  const from =
    since ?? summaries.reduce((first, { date }) => (date < first ? date : first), shortest);
  return {
    from,
    to: today,
    summaries,
    retests: summaries
      .filter(({ isRetest }) => isRetest)
      .flatMap(({ sessionId }) => history.report(sessionId) ?? []),
    weeks: weeklyTotals(summaries, from, today),
    cardio: cardioTotals(summaries),
  };
}

/** Apart from the rest, since it reads every day of the period and its chart is out of sight at first. */
export function readinessOver(
  history: History,
  { from, to, summaries }: Progress,
): ReadinessPoint[] {
  return readinessTrend(summaries, history.readinessDays(from, to));
}

export function conditioningThisWeek(
  history: History,
  today: LocalDate,
): { load: number; target: number } {
  const since = startOfConditioning(today);
  return conditioningOfWeek(
    history.summaries({ from: since }),
    history.readinessDays(since, today),
    today,
  );
}
