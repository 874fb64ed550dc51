import { addDays, datesFrom, mondayOf, type LocalDate } from '../calendar.ts';
import { weeklyConditioningTarget } from '../cardio/conditioning.ts';
import type { Modality } from '../history/session.ts';
import { groupBy } from '../lists.ts';
import { mean, roundTo, sum } from '../numbers.ts';
import type { ReadinessDay } from '../readiness/day.ts';
import type { ReportSummary } from './reportSummary.ts';

/** A report or its summary. Every function here takes them oldest first. */
type Charted = Pick<
  ReportSummary,
  'date' | 'readiness' | 'volumeKg' | 'conditioningLoad' | 'cardio'
>;

export type WeekTotals = {
  monday: LocalDate;
  sessions: number;
  volumeKg: number;
  conditioningLoad: number;
};

/** One row for each ISO week from `from` to `to`, the weeks without training included. */
export function weeklyTotals(reports: Charted[], from: LocalDate, to: LocalDate): WeekTotals[] {
  const byWeek = groupBy(reports, ({ date }) => mondayOf(date));
  return datesFrom(mondayOf(from), to, 7).map(monday => {
    const week = byWeek.get(monday) ?? [];
    return {
      monday,
      sessions: week.length,
      volumeKg: roundTo(sum(week.map(report => report.volumeKg)), 2),
      conditioningLoad: sum(week.map(report => report.conditioningLoad)),
    };
  });
}

export type ReadinessPoint = { date: LocalDate; score: number };

/** The score at each day's first session, or else that day's last score. */
export function readinessTrend(reports: Charted[], days: ReadinessDay[]): ReadinessPoint[] {
  const scores = new Map<LocalDate, number>();
  const keepFirst = (date: LocalDate, score: number | null): void => {
    if (score !== null && !scores.has(date)) scores.set(date, score);
  };
  for (const { date, readiness } of reports) keepFirst(date, readiness);
  for (const { date, score } of days) keepFirst(date, score);
  return [...scores]
    .map(([date, score]) => ({ date, score }))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

const WEEKS_OF_CONDITIONING = 12;

/** The first day that this week's conditioning target can rest on. */
export function startOfConditioning(today: LocalDate): LocalDate {
  return addDays(mondayOf(today), -7 * (WEEKS_OF_CONDITIONING - 1));
}

/**
 * This week's conditioning load, and the target that the weeks before it set. It takes the reports
 * and the days since `startOfConditioning`.
 */
export function conditioningOfWeek(
  reports: Charted[],
  days: ReadinessDay[],
  today: LocalDate,
): { load: number; target: number } {
  const weeks = weeklyTotals(reports, reports[0]?.date ?? today, today);
  const lastMonday = addDays(mondayOf(today), -7);
  const lastWeeksScores = readinessTrend(reports, days)
    .filter(({ date }) => mondayOf(date) === lastMonday)
    .map(({ score }) => score);
  return {
    load: weeks.at(-1)?.conditioningLoad ?? 0,
    target: weeklyConditioningTarget(
      weeks.slice(0, -1).map(week => week.conditioningLoad),
      mean(lastWeeksScores),
    ),
  };
}

/** The mean score of each week that has one, under its Monday. */
export function weeklyReadiness(points: ReadinessPoint[]): ReadinessPoint[] {
  return [...groupBy(points, ({ date }) => mondayOf(date))].map(([monday, days]) => ({
    date: monday,
    score: Math.round(sum(days.map(({ score }) => score)) / days.length),
  }));
}

export type CardioTotals = {
  modality: Modality;
  count: number;
  durationS: number;
  distanceM: number;
};

/** The sport with the most time comes first. */
export function cardioTotals(reports: Charted[]): CardioTotals[] {
  const logs = reports.flatMap(({ cardio }) => cardio);
  return [...groupBy(logs, log => log.modality)]
    .map(([modality, ofSport]) => ({
      modality,
      count: ofSport.length,
      durationS: sum(ofSport.map(log => log.durationS)),
      distanceM: sum(ofSport.map(log => log.distanceM ?? 0)),
    }))
    .sort((a, b) => b.durationS - a.durationS);
}
