import { formatAmount, groupBy, maxBy, sum, type LiftId, type Report } from '@rung/domain';
import { liftSessionsIn } from './liftSessions.ts';

export type Sides = { liftId: LiftId; left: number; right: number };

/** The sides are uneven when the weaker falls short of the stronger by more than this share. */
const UNEVEN_SHARE = 0.1;

function gapOf({ left, right }: Sides): number {
  return Math.abs(left - right) / Math.max(left, right, 1);
}

export function mostUnevenIn(reports: Report[]): Sides | undefined {
  const byLift = groupBy(liftSessionsIn(reports), ({ liftId }) => liftId);
  const sides = [...byLift].map(([liftId, sessions]) => ({
    liftId,
    left: sum(sessions.map(({ performance }) => performance.onLeft)),
    right: sum(sessions.map(({ performance }) => performance.onRight)),
  }));
  return maxBy(
    sides.filter(ofLift => gapOf(ofLift) > UNEVEN_SHARE),
    gapOf,
  );
}

/** "8 reps on the left and 10 reps on the right" */
export function describeSides({ liftId, left, right }: Sides): string {
  return `${formatAmount(liftId, left)} on the left and ${formatAmount(liftId, right)} on the right`;
}
