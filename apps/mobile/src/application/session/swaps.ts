import {
  adapt,
  dayOfSession,
  easierTarget,
  NO_ADAPTATION,
  reduceTarget,
  targetOf,
  type CoachState,
  type LiftId,
  type Session,
  type Target,
} from '@rung/domain';
import type { UserContext } from '../context';
import { pickLift, skipLift } from './lifts';
import { changePrescription, requireOpen } from './open';

/** Null if the lift has no easier variant that suits the session, or the session has that one already. */
export function easierOption(coach: CoachState, session: Session, target: Target): Target | null {
  const day = dayOfSession(coach, session);
  const easier = day && easierTarget(coach, day, target);
  if (!easier || targetOf(session, easier.liftId)) return null;

  const adaptation = session.adaptation ?? NO_ADAPTATION;
  const isOverTime = adaptation.minutes !== null && easier.rounds > target.rounds;
  const trimmed = isOverTime ? reduceTarget(easier, { rounds: target.rounds }) : easier;
  return adapt([trimmed], { ...adaptation, minutes: null })[0] ?? null;
}

/** The lifts that this one has been swapped with in the session. */
export function swappedOptions({ targets }: Session, { liftId, programLiftId }: Target): Target[] {
  return targets.filter(other => other.programLiftId === programLiftId && other.liftId !== liftId);
}

/** The lift that is left keeps its target, so that it is judged on what was logged and can come back. */
export function swapLift(context: UserContext, liftId: LiftId, replacement: Target): void {
  const { session } = requireOpen(context);
  if (!targetOf(session, replacement.liftId)) {
    const targets = session.targets.flatMap(target =>
      target.liftId === liftId ? [target, replacement] : target,
    );
    changePrescription(context, { targets });
  }
  skipLift(context, liftId);
  pickLift(context, replacement.liftId);
}
