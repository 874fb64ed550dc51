import type { CoachText } from '@rung/contract';
import {
  compare,
  formatEffort,
  formatVolume,
  isBetterSet,
  isDecided,
  type LiftReport,
  type Report,
} from '@rung/domain';
import { concernsIn } from '../findings/concerns.ts';
import { oneThingAfterSession } from '../findings/oneThing.ts';
import { sessionsOfLift, type Training } from '../training.ts';
import {
  compose,
  formatDate,
  formatDuration,
  listOf,
  nameOf,
  formatPerformance,
  type Remark,
} from '../words.ts';

function overview(report: Report, earlier: Report[], { coach, today }: Training): Remark {
  if (report.lifts.length === 0) {
    const last = earlier.findLast(({ cardio, lifts }) => cardio.length > 0 && lifts.length === 0);
    const against = last
      ? `, against ${last.conditioningLoad} on ${formatDate(last.date, today)}`
      : '';
    return {
      text: `That was ${formatDuration(report.durationS)} for a conditioning load of ${report.conditioningLoad}${against}.`,
      cites: last && [last],
    };
  }
  const { unit } = coach.profile;
  const describe = ({ volumeKg, reps, effort }: Report): string =>
    `${volumeKg > 0 ? formatVolume(volumeKg, unit) : `${reps} reps`} at effort ${formatEffort(effort ?? 0)}`;
  const liftsOf = ({ lifts }: Report): string =>
    lifts
      .map(({ liftId }) => liftId)
      .sort()
      .join();
  const twin = earlier.findLast(other => liftsOf(other) === liftsOf(report));
  const against = twin
    ? `, against ${describe(twin)} for the same lifts on ${formatDate(twin.date, today)}`
    : '';
  return { text: `That was ${describe(report)}${against}.`, cites: twin && [twin] };
}

function againstLastTime(
  { liftId, performance }: LiftReport,
  earlier: Report[],
  { coach }: Training,
): Remark {
  const { unit } = coach.profile;
  const now = `${formatPerformance(liftId, performance, unit)} at effort ${formatEffort(performance.effort)}`;
  const last = sessionsOfLift(earlier, liftId).at(-1);
  if (!last) return { text: `The ${nameOf(liftId)} starts from ${now}.` };

  const extraEffort = performance.effort - last.performance.effort;
  const meaning = {
    improving:
      extraEffort <= 0 ? ' More work for no more effort is what getting stronger looks like.' : '',
    steady: extraEffort <= -0.5 ? ' The same work is getting easier.' : '',
    eased_back: '',
  }[compare(last.performance, performance)];
  return {
    text: `The ${nameOf(liftId)} was ${now}, after ${formatPerformance(liftId, last.performance, unit)} at ${formatEffort(last.performance.effort)}.${meaning}`,
    cites: [last.report],
  };
}

function newBests({ lifts, date }: Report, earlier: Report[], { coach }: Training): string | null {
  const bettered = lifts.filter(({ liftId, performance }) => {
    const before = sessionsOfLift(earlier, liftId);
    const beatsRecent =
      before.length > 0 &&
      before.every(outing => isBetterSet(performance.best, outing.performance.best));
    return beatsRecent && coach.records[liftId]?.best.date === date;
  });
  return bettered.length === 0
    ? null
    : `You did your best set yet in the ${listOf(bettered.map(({ liftId }) => nameOf(liftId)))}.`;
}

/** The lift that went worst, or if all went well, the one that cost most. */
function mostTelling({ lifts }: Report): LiftReport | undefined {
  const [hardest] = [...lifts].sort((a, b) => b.performance.effort - a.performance.effort);
  return lifts.filter(isDecided).find(({ outcome }) => outcome.decision === 'back_off') ?? hardest;
}

/** Reads the last of the recent sessions. */
export function readSession(training: Training, report: Report): CoachText {
  const earlier = training.recent.slice(0, -1);
  const lift = mostTelling(report);
  return compose(
    [
      overview(report, earlier, training),
      lift && againstLastTime(lift, earlier, training),
      newBests(report, earlier, training),
    ],
    concernsIn(training).slice(0, 2),
    [oneThingAfterSession(training)],
  );
}
