import {
  compare,
  daysBetween,
  formatAmounts,
  formatScheme,
  groupBy,
  isDecided,
  sum,
  type LiftId,
  type Report,
  type Unit,
} from '@rung/domain';
import { withLoad } from '../words.ts';
import { isDoneInFull, isSameSeries, liftSessionsIn, type LiftSession } from './liftSessions.ts';

/** A lift that did more than it had done before. */
export type Rise = { liftId: LiftId; before: LiftSession; after: LiftSession };

/** Far enough back to reach past a lighter week, and not so far as to reach past a long break. */
export const DAYS_TO_COMPARE = 21;

/** Getting over a failed or a reduced session is no rise, and nor is failing with a heavier bell. */
function isYardstick({ outcome, performance }: LiftSession): boolean {
  if (outcome) return !outcome.isReduced && isDoneInFull(outcome);
  const isOffPlan = performance.restS === null;
  return isOffPlan && performance.best.amount > 0;
}

function riseOf(sessions: LiftSession[], earlier: LiftSession[]): Rise | null {
  const yardsticks = sessions.filter(isYardstick);
  const after = yardsticks.findLast(isDecided) ?? yardsticks.at(-1);
  const hasBackedOff = sessions.findLast(isDecided)?.outcome?.decision === 'back_off';
  if (!after || hasBackedOff) return null;

  const isAlike = (session: LiftSession): boolean => isSameSeries(session, after);
  const before = earlier.findLast(isAlike) ?? yardsticks.find(isAlike) ?? after;
  return compare(before.performance, after.performance) === 'improving'
    ? { liftId: after.liftId, before, after }
    : null;
}

export function extraLoadOf({ before, after }: Rise): number {
  return after.performance.loadKg - before.performance.loadKg;
}

function growthOf({ before, after }: Rise): number {
  return sum(after.performance.amounts) / sum(before.performance.amounts);
}

/** Harder work starts again with fewer reps, so it lowers the volume. */
export function isRestart({ before, after }: Rise): boolean {
  return after.performance.volumeKg < before.performance.volumeKg;
}

/** Each lift of `reports` against where it stood as they began. Heavier loads come first. */
export function risesIn(reports: Report[], earlier: Report[]): Rise[] {
  const [first] = reports;
  if (!first) return [];
  const justBefore = earlier.filter(({ date }) => daysBetween(date, first.date) <= DAYS_TO_COMPARE);
  const yardsticks = liftSessionsIn(justBefore).filter(isYardstick);

  return [...groupBy(liftSessionsIn(reports), ({ liftId }) => liftId).values()]
    .map(sessions => riseOf(sessions, yardsticks))
    .filter(rise => rise !== null)
    .sort((a, b) => extraLoadOf(b) - extraLoadOf(a) || growthOf(b) - growthOf(a));
}

/** A target that was met exactly is given as it was written, such as "3 × 1-2-3". */
function formatWork({ liftId, performance, outcome }: LiftSession): string {
  return outcome?.asked === sum(performance.amounts)
    ? formatScheme(liftId, outcome.prescribed)
    : formatAmounts(liftId, performance);
}

/** "from 2 × 5 to 3 × 8 with 12 kg" */
export function describeRise(rise: Rise, unit: Unit): string {
  const { liftId } = rise;
  const before = rise.before.performance;
  const after = rise.after.performance;
  const from = withLoad(liftId, formatWork(rise.before), before, unit);
  const to = withLoad(liftId, formatWork(rise.after), after, unit);
  if (from === to && before.restS !== after.restS) {
    return `from ${before.restS} s to ${after.restS} s of rest, at ${to}`;
  }
  if (before.variation !== after.variation) return `from ${from} to ${to}`;

  // What stayed the same is said once, at the end.
  const loadKg = before.loadKg === after.loadKg ? 0 : before.loadKg;
  return `from ${withLoad(liftId, formatWork(rise.before), { loadKg }, unit)} to ${to}`;
}
