import type { CoachText } from '@rung/contract';
import {
  compare,
  formatEffort,
  formatVolume,
  isBetterSet,
  lowerCaseName,
  maxBy,
  type LiftReport,
  type Performance,
  type Report,
  type Unit,
} from '@rung/domain';
import { concernsIn } from '../findings/concerns.ts';
import { oneThingAfterSession } from '../findings/oneThing.ts';
import { sessionsOfLift, type Training } from '../training.ts';
import {
  atEffort,
  compose,
  formatLongDate,
  formatPerformance,
  listOf,
  spellDuration,
  type Remark,
} from '../words.ts';

const NOTABLY_LESS_EFFORT = 0.5;

function isCardioOnly({ cardio, lifts }: Report): boolean {
  return cardio.length > 0 && lifts.length === 0;
}

function summarizeCardio(report: Report, earlier: Report[], { today }: Training): Remark {
  const summary = `That was ${spellDuration(report.durationS)} for a conditioning load of ${report.conditioningLoad}`;
  const last = earlier.findLast(isCardioOnly);
  if (!last) return { text: `${summary}.` };
  return {
    text: `${summary}, against ${last.conditioningLoad} on ${formatLongDate(last.date, today)}.`,
    cites: [last],
  };
}

function hasSameLifts(a: Report, b: Report): boolean {
  const keyOf = ({ lifts }: Report): string =>
    lifts
      .map(({ liftId }) => liftId)
      .sort()
      .join();
  return keyOf(a) === keyOf(b);
}

function formatWorkload({ volumeKg, reps, effort }: Report, unit: Unit): string {
  const amount = volumeKg > 0 ? formatVolume(volumeKg, unit) : `${reps} reps`;
  return `${amount} at effort ${formatEffort(effort ?? 0)}`;
}

function summarizeLifting(report: Report, earlier: Report[], { coach, today }: Training): Remark {
  const { unit } = coach.profile;
  const summary = `That was ${formatWorkload(report, unit)}`;
  const last = earlier.findLast(other => hasSameLifts(other, report));
  if (!last) return { text: `${summary}.` };
  return {
    text: `${summary}, against ${formatWorkload(last, unit)} for the same lifts on ${formatLongDate(last.date, today)}.`,
    cites: [last],
  };
}

function meaningOfChange(before: Performance, now: Performance): string | null {
  if (before.effort === null || now.effort === null) return null;
  const verdict = compare(before, now);
  const effortSaved = before.effort - now.effort;
  if (verdict === 'improving' && effortSaved >= 0) {
    return 'More work for no more effort is what getting stronger looks like.';
  }
  if (verdict === 'steady' && effortSaved >= NOTABLY_LESS_EFFORT) {
    return 'The same work is getting easier.';
  }
  return null;
}

function compareWithLastTime(
  { liftId, performance }: LiftReport,
  earlier: Report[],
  { coach }: Training,
): Remark {
  const { unit } = coach.profile;
  const now = `${formatPerformance(liftId, performance, unit)}${atEffort(performance)}`;
  const last = sessionsOfLift(earlier, liftId).at(-1);
  if (!last) return { text: `The ${lowerCaseName(coach, liftId)} starts from ${now}.` };

  const before = `${formatPerformance(liftId, last.performance, unit)}${atEffort(last.performance, 'at')}`;
  const comparison = `The ${lowerCaseName(coach, liftId)} was ${now}, after ${before}.`;
  const meaning = meaningOfChange(last.performance, performance);
  return { text: meaning ? `${comparison} ${meaning}` : comparison, cites: [last.report] };
}

function describeNewBests(
  { lifts, date }: Report,
  earlier: Report[],
  { coach }: Training,
): string | null {
  const bettered = lifts.filter(({ liftId, performance }) => {
    const before = sessionsOfLift(earlier, liftId);
    const beatsRecent =
      before.length > 0 &&
      before.every(earlierSession =>
        isBetterSet(performance.best, earlierSession.performance.best),
      );
    return beatsRecent && coach.records[liftId]?.best.date === date;
  });
  return bettered.length === 0
    ? null
    : `You did your best set yet in the ${listOf(bettered.map(({ liftId }) => lowerCaseName(coach, liftId)))}.`;
}

/** The lift that went worst, or if all went well, the one that cost most. */
function liftToDiscuss({ lifts }: Report): LiftReport | undefined {
  const backedOff = lifts.find(({ outcome }) => outcome?.decision === 'back_off');
  return backedOff ?? maxBy(lifts, ({ performance }) => performance.effort ?? 0);
}

/** Reads the last of the recent sessions. */
export function writeSessionRead(training: Training, report: Report): CoachText {
  const earlier = training.recent.slice(0, -1);
  const lift = liftToDiscuss(report);
  const summarize = report.lifts.length > 0 ? summarizeLifting : summarizeCardio;
  return compose(
    [
      summarize(report, earlier, training),
      lift && compareWithLastTime(lift, earlier, training),
      describeNewBests(report, earlier, training),
    ],
    concernsIn(training).slice(0, 2),
    [oneThingAfterSession(training)],
  );
}
