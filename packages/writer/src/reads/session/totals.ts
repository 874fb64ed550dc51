import {
  daysBetween,
  formatEffort,
  formatVolume,
  hasImproved,
  plural,
  type Report,
  type Unit,
} from '@rung/domain';
import {
  comebackIn,
  isInLighterWeek,
  reasonsToAdapt,
  wasAdapted,
} from '../../findings/circumstances.ts';
import { DAYS_TO_COMPARE, isRestart, type Rise } from '../../findings/rises.ts';
import { formatLongDate, type Part } from '../../words.ts';

function formatWorkload({ volumeKg, reps, setCount, effort }: Report, unit: Unit): string {
  const unloaded = reps > 0 ? plural(reps, 'rep') : plural(setCount, 'set');
  const amount = volumeKg > 0 ? formatVolume(volumeKg, unit) : unloaded;
  return effort === null ? amount : `${amount} at effort ${formatEffort(effort)}`;
}

/** Its lifts, and which of them went light. */
function shapeOf({ lifts, routineName }: Report): string {
  const parts = lifts.map(({ liftId, outcome }) =>
    outcome?.isReduced ? `light ${liftId}` : liftId,
  );
  return [routineName, ...parts.sort()].join();
}

function isScaledDown(report: Report): boolean {
  return isInLighterWeek(report) || wasAdapted(report);
}

function lastLikeIt(report: Report, earlier: Report[]): Report | undefined {
  if (isScaledDown(report)) return undefined;
  return earlier
    .filter(({ date }) => daysBetween(date, report.date) <= DAYS_TO_COMPARE)
    .findLast(other => shapeOf(other) === shapeOf(report) && !isScaledDown(other));
}

function describeOccasion(report: Report, earlier: Report[]): Part[] {
  const comeback = comebackIn([report], earlier);
  const { retest } = report;
  return [
    comeback &&
      `It was your first lifting in ${comeback.daysAway} days, and the place to build from.`,
    isInLighterWeek(report) && 'It was part of a lighter week, so less work was the plan.',
    wasAdapted(report) &&
      `It was adapted to ${reasonsToAdapt([report])}, so it is not one to measure yourself by.`,
    retest &&
      `It was your retest, and ${retest.filter(hasImproved).length} of ${plural(retest.length, 'lift')} beat your first day.`,
  ];
}

/** What the session came to, against the last one like it, and why it was the size that it was. */
export function describeTotals(
  report: Report,
  earlier: Report[],
  rises: Rise[],
  unit: Unit,
): Part[] {
  const total = `That was ${formatWorkload(report, unit)}`;
  const last = lastLikeIt(report, earlier);
  if (!last) return [`${total}.`, ...describeOccasion(report, earlier)];

  const date = formatLongDate(last.date, report.date);
  const isHarderWork =
    report.volumeKg < last.volumeKg && rises.some(isRestart) && report.decision !== 'back_off';
  return [
    {
      text: `${total}, against ${formatWorkload(last, unit)} for the same lifts on ${date}.`,
      cites: [last],
    },
    isHarderWork && 'Harder work starts with fewer reps, so the lower total is no step back.',
    ...describeOccasion(report, earlier),
  ];
}
