import { targetOf, usesPlates, type CoachState, type LiftId, type Target } from '@rung/domain';
import type { OpenSession } from '@/types/session';
import type { UserContext } from '../context';
import { changePrescription, requireOpen, updateProgress } from './open';
import { workTimer } from './unlogged';

/** Turns to a lift, which joins the session if it is not in it. Null turns to the next to do. */
export function pickLift(context: UserContext, liftId: LiftId | null): void {
  const { session, progress } = requireOpen(context);
  const isNew =
    liftId !== null && !targetOf(session, liftId) && !progress.addedLiftIds.includes(liftId);
  updateProgress(context, {
    pickedLiftId: liftId,
    addedLiftIds: isNew ? [...progress.addedLiftIds, liftId] : progress.addedLiftIds,
    skippedLiftIds: progress.skippedLiftIds.filter(skipped => skipped !== liftId),
    timer: workTimer({ session, progress }),
  });
}

export function skipLift(context: UserContext, liftId: LiftId): void {
  const { skippedLiftIds, addedLiftIds } = requireOpen(context).progress;
  updateProgress(context, {
    pickedLiftId: null,
    skippedLiftIds: [...skippedLiftIds, liftId],
    addedLiftIds: addedLiftIds.filter(added => added !== liftId),
  });
}

export function needsFirstWeight(
  coach: CoachState,
  { progress }: OpenSession,
  liftId: LiftId,
): boolean {
  return usesPlates(liftId) && !coach.lifts[liftId] && !progress.weighedLiftIds.includes(liftId);
}

export function setFirstBarbellLoad(context: UserContext, target: Target, loadKg: number): void {
  const { targets } = requireOpen(context).session;
  changePrescription(context, {
    targets: targets.map(other => (other.liftId === target.liftId ? { ...other, loadKg } : other)),
  });
  updateProgress(context, {
    weighedLiftIds: [...requireOpen(context).progress.weighedLiftIds, target.liftId],
  });
}
