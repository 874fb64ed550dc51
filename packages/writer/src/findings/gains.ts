import {
  compare,
  EFFORT_TO_QUALIFY,
  formatLoad,
  hasEarnedBell,
  ladderStages,
  loadToEarn,
  plural,
  SESSIONS_TO_EARN_BELL,
  sum,
  type LiftId,
  type Position,
  type Report,
  type Unit,
} from '@rung/domain';
import {
  liftsIn,
  liftsTrainedNow,
  sessionsOfLift,
  type LiftInSession,
  type Training,
} from '../training.ts';
import { nameOf, formatPerformance, type Remark } from '../words.ts';

export type Gain = { liftId: LiftId; first: LiftInSession; last: LiftInSession };

/** A heavier bell outweighs any number of extra reps. */
function sizeOf({ first: { performance: before }, last: { performance: after } }: Gain): number {
  return after.loadKg > before.loadKg
    ? 100 + after.loadKg - before.loadKg
    : sum(after.amounts) / Math.max(1, sum(before.amounts));
}

/** The lifts that ended these sessions better than they began them, the biggest gain first. */
export function gainsOver(reports: Report[]): Gain[] {
  return liftsIn(reports)
    .flatMap(liftId => {
      const outings = sessionsOfLift(reports, liftId).filter(
        ({ outcome }) => outcome?.isReduced === false,
      );
      const [first] = outings;
      const last = outings.at(-1);
      return first && last && compare(first.performance, last.performance) === 'improving'
        ? [{ liftId, first, last }]
        : [];
    })
    .sort((a, b) => sizeOf(b) - sizeOf(a));
}

export function describeGain({ liftId, first, last }: Gain, unit: Unit): Remark {
  const [before, after] = [
    formatPerformance(liftId, first.performance, unit),
    formatPerformance(liftId, last.performance, unit),
  ];
  const text =
    before === after
      ? `Your ${nameOf(liftId)} held ${after} while the rest fell from ${first.performance.restS} to ${last.performance.restS} s.`
      : `Your ${nameOf(liftId)} went from ${before} to ${after}.`;
  return { text, cites: [first.report, last.report] };
}

export type BellAhead = { liftId: LiftId; position: Position; load: string; sessionsLeft: number };

export function bellAhead(
  { coach: { positions, profile } }: Training,
  liftId: LiftId,
): BellAhead | null {
  const position = positions[liftId];
  const loadKg = position && loadToEarn(liftId, position.loadKg, profile);
  if (!position || !loadKg) return null;
  const stepsToTop = sum(
    ladderStages(liftId, position).map(({ kind, steps, climbed }) =>
      kind === 'rest' ? 0 : steps - climbed,
    ),
  );
  const sessionsLeft = hasEarnedBell(position)
    ? 0
    : stepsToTop + SESSIONS_TO_EARN_BELL - position.streak;
  return { liftId, position, load: formatLoad(liftId, loadKg, profile.unit), sessionsLeft };
}

/** The lifts being trained now, the nearest to a heavier bell first. */
export function bellsAhead(training: Training): BellAhead[] {
  return liftsTrainedNow(training)
    .flatMap(liftId => bellAhead(training, liftId) ?? [])
    .sort((a, b) => a.sessionsLeft - b.sessionsLeft);
}

export function describeBellAhead({ liftId, load, sessionsLeft }: BellAhead): string {
  return sessionsLeft === 0
    ? `Your ${nameOf(liftId)} has earned ${load}.`
    : `Your ${nameOf(liftId)} is ${plural(sessionsLeft, 'good session')} from ${load}, if the top of its ladder feels like effort ${EFFORT_TO_QUALIFY} or less.`;
}
