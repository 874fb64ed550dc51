import { targetOfPlan, timingOf, type FormatPlan, type Instant, type LiftId } from '@rung/domain';
import type { OpenSession } from '@/types/session';
import type { UserContext } from '../context';
import { changePreferences } from '../preferences';
import { startBlock } from './blocks';
import { discardIfUntouched, isStale, isUntouched } from './finish';
import { dueLesson } from './lessons';
import { pickLift } from './lifts';
import { changePrescription, requireOpen } from './open';
import { startFreeSession } from './start';
import { hasUnloggedWork } from './unlogged';
import { endWarmUp } from './warmUp';

export type FormatObstacle = 'earlier_day' | 'unlogged_work' | 'lift_taken';

/** A session has one target for a lift. One that was added and never begun can be replaced. */
function isTaken({ session, progress }: OpenSession, liftId: LiftId): boolean {
  if (session.sets.some(set => set.liftId === liftId)) return true;
  return (
    !progress.addedLiftIds.includes(liftId) &&
    session.targets.some(target => target.liftId === liftId || target.programLiftId === liftId)
  );
}

/** Why a format cannot join the session in progress. Null if it can, or can have one of its own. */
export function formatObstacle(
  open: OpenSession | null,
  liftId: LiftId,
  now: Instant,
): FormatObstacle | null {
  if (!open || isUntouched(open)) return null;
  if (open.progress.isBackdated || isStale(open, now)) return 'earlier_day';
  if (hasUnloggedWork(open)) return 'unlogged_work';
  return isTaken(open, liftId) ? 'lift_taken' : null;
}

/** Adds the lift to the session in progress or to a new one. Its clock starts, unless a lesson is due. */
export function startFormat(context: UserContext, plan: FormatPlan): void {
  const { training, services } = context;
  const { liftId } = plan;
  // A second tap on Start finds the first one's clock running.
  if (formatObstacle(training.getState().open, liftId, services.clock.now())) return;

  discardIfUntouched(context);
  const { open, today, preferences } = training.getState();
  if (open) pickLift(context, liftId);
  else startFreeSession(context, liftId, today);
  endWarmUp(context);

  const target = targetOfPlan(plan);
  const others = requireOpen(context).session.targets.filter(other => other.liftId !== liftId);
  changePrescription(context, { targets: [...others, target] });
  changePreferences(context, { formatPlans: { ...preferences.formatPlans, [plan.kind]: plan } });
  if (timingOf(liftId, target) && !dueLesson(training.getState())) startBlock(context, liftId);
}
