import {
  dayOfPlan,
  easierTarget,
  targetOf,
  type CoachState,
  type LiftId,
  type Session,
  type Target,
} from '@rung/domain';
import type { UserContext } from '../context';
import { changeTargets, requireOpen, updateProgress } from './open';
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

/** Null if the lift has no easier variant, or the session has that one already. */
export function easierOption(coach: CoachState, session: Session, target: Target): Target | null {
  const easier = session.plan && easierTarget(coach, dayOfPlan(session.plan), target);
  return easier && !targetOf(session, easier.liftId) ? easier : null;
}

export function replaceTarget(context: UserContext, liftId: LiftId, replacement: Target): void {
  const { targets } = requireOpen(context).session;
  changeTargets(
    context,
    targets.map(target => (target.liftId === liftId ? replacement : target)),
  );
  pickLift(context, replacement.liftId);
}

export function setFirstBarbellLoad(context: UserContext, target: Target, loadKg: number): void {
  replaceTarget(context, target.liftId, { ...target, loadKg });
  updateProgress(context, {
    weighedLiftIds: [...requireOpen(context).progress.weighedLiftIds, target.liftId],
  });
}
