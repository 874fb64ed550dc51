import {
  dayOfPlan,
  DAYS_TO_EASE_BACK,
  daysBetween,
  isDecided,
  reduceByPlan,
  type DecidedLift,
  type Item,
  type Report,
} from '@rung/domain';
import { listOf } from '../words.ts';
import { isDoneInFull, isLifting } from './liftSessions.ts';

/** The program's week alone does not tell, since no lighter week follows a break. */
export function isInLighterWeek({ plan, lifts }: Report): boolean {
  const judged = lifts.filter(isDecided);
  const isReduced = judged.length > 0 && judged.every(({ outcome }) => outcome.isReduced);
  return isReduced && plan !== null && dayOfPlan(plan).isLighter;
}

export function sparedPain({ adaptation }: Report): boolean {
  return adaptation !== null && adaptation.painAreas.length > 0;
}

/** None for a session outside a program. */
function plannedItemsOf({ plan }: Report): Item[] {
  return plan ? dayOfPlan(plan).items : [];
}

function lostLiftsToPain(report: Report): boolean {
  if (!sparedPain(report)) return false;
  const items = plannedItemsOf(report);
  const doneIds = report.lifts.map(({ outcome }) => outcome?.programLiftId);
  return items.length === 0 || items.some(({ liftId }) => !doneIds.includes(liftId));
}

function lostRepsToTiredness({ adaptation, lifts }: Report): boolean {
  return adaptation?.isTired === true && lifts.some(({ outcome }) => outcome?.isReduced);
}

function roundsPlannedFor({ liftId, outcome }: DecidedLift, report: Report): number {
  const { prescribed, programLiftId, effort } = outcome;
  const isLight = plannedItemsOf(report).some(
    item => item.liftId === programLiftId && item.isLight,
  );
  const full = { ...prescribed, liftId, programLiftId, effort, reducedFrom: null };
  return reduceByPlan(full, { isLight, isLighter: isInLighterWeek(report) }).rounds;
}

/** A report has no targets, so this shows as a lift done in full in fewer rounds than were planned. */
function lostRoundsToTime(report: Report): boolean {
  if (!report.adaptation?.minutes) return false;
  return report.lifts
    .filter(isDecided)
    .filter(({ outcome }) => outcome.isReduced && isDoneInFull(outcome))
    .some(lift => lift.performance.rounds < roundsPlannedFor(lift, report));
}

const REASONS_TO_ADAPT = [
  { name: 'pain', hadEffect: lostLiftsToPain },
  { name: 'poor recovery', hadEffect: lostRepsToTiredness },
  { name: 'a time limit', hadEffect: lostRoundsToTime },
];

/** A reason that took nothing away from the plan does not count. */
export function wasAdapted(report: Report): boolean {
  return REASONS_TO_ADAPT.some(({ hadEffect }) => hadEffect(report));
}

/** "pain and a time limit" */
export function reasonsToAdapt(reports: Report[]): string {
  const reasons = REASONS_TO_ADAPT.filter(({ hadEffect }) => reports.some(hadEffect));
  return listOf(reasons.map(({ name }) => name));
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
