import { dayOfPlan, DAYS_TO_EASE_BACK, daysBetween, isDecided, type Report } from '@rung/domain';
import { listOf } from '../words.ts';
import { isLifting } from './liftSessions.ts';

/** The program's week alone does not tell, since no lighter week follows a break. */
export function isInLighterWeek({ plan, lifts }: Report): boolean {
  const judged = lifts.filter(isDecided);
  const isReduced = judged.length > 0 && judged.every(({ outcome }) => outcome.isReduced);
  return isReduced && plan !== null && dayOfPlan(plan).isLighter;
}

export function sparedPain({ adaptation }: Report): boolean {
  return adaptation !== null && adaptation.painAreas.length > 0;
}

/** A time limit that a session met as it was does not count. */
export function wasAdapted(report: Report): boolean {
  const isReduced = report.lifts.some(({ outcome }) => outcome?.isReduced);
  return sparedPain(report) || (report.adaptation !== null && isReduced);
}

/** "pain and a time limit" */
export function reasonsToAdapt(reports: Report[]): string {
  const reasons = [
    reports.some(sparedPain) && 'pain',
    reports.some(({ adaptation }) => adaptation?.isTired) && 'poor recovery',
    reports.some(({ adaptation }) => adaptation?.minutes) && 'a time limit',
  ];
  return listOf(reasons.filter(reason => reason !== false));
}

export type Comeback = { report: Report; daysAway: number };

/** The latest of `reports` that ended a break from lifting. */
export function comebackIn(reports: Report[], earlier: Report[]): Comeback | null {
  const lifting = [...earlier.filter(isLifting).slice(-1), ...reports.filter(isLifting)];
  const gaps = lifting.map((report, index) => ({
    report,
    daysAway: daysBetween((lifting[index - 1] ?? report).date, report.date),
  }));
  return gaps.findLast(({ daysAway }) => daysAway >= DAYS_TO_EASE_BACK) ?? null;
}
