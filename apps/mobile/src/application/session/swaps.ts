import {
  adapt,
  dayOfSession,
  easierTarget,
  easierWithoutBell,
  NO_ADAPTATION,
  reduceTarget,
  swapOptions,
  targetOf,
  type Adaptation,
  type CoachState,
  type LiftId,
  type Session,
  type Target,
} from '@rung/domain';
import type { UserContext } from '../context';
import { pickLift, skipLift } from './lifts';
import { changePrescription, requireOpen } from './open';

/** Adapts a replacement as its session was adapted. Null if it loads a sore area. */
export function adaptReplacement(
  replacement: Target,
  replaced: Target,
  adaptation: Adaptation,
): Target | null {
  const isOverTime = adaptation.minutes !== null && replacement.rounds > replaced.rounds;
  const trimmed = isOverTime ? reduceTarget(replacement, { rounds: replaced.rounds }) : replacement;
  return adapt([trimmed], { ...adaptation, minutes: null })[0] ?? null;
}

function asOption(session: Session, replacement: Target, replaced: Target): Target | null {
  if (targetOf(session, replacement.liftId)) return null;
  return adaptReplacement(replacement, replaced, session.adaptation ?? NO_ADAPTATION);
}

/** Null if the lift has no easier variant that suits the session, or the session has that one already. */
export function easierOption(coach: CoachState, session: Session, target: Target): Target | null {
  const day = dayOfSession(coach, session);
  const easier = day ? easierTarget(coach, day, target) : easierWithoutBell(coach, target);
  return easier && asOption(session, easier, target);
}

/** The other lifts of a target's pattern that suit the session, and are not in it yet. */
export function patternOptions(coach: CoachState, session: Session, target: Target): Target[] {
  const day = dayOfSession(coach, session);
  if (!day) return [];
  return swapOptions(coach, day, target).flatMap(option => asOption(session, option, target) ?? []);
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
