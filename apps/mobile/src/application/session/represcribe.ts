import {
  adaptSession,
  dayOfSession,
  isAdapted,
  isWithoutBell,
  NO_ADAPTATION,
  prescribe,
  replacementFor,
  targetOf,
  targetsWithoutBell,
  type Adaptation,
  type CoachState,
  type Target,
  type TrainingDay,
} from '@rung/domain';
import type { OpenSession } from '@/types/session';
import type { UserContext } from '../context';
import { changePrescription, updateProgress } from './open';
import { adaptReplacement } from './swaps';
import { liftsWithUnloggedWork } from './unlogged';

function hasBegun(open: OpenSession, { liftId }: Target): boolean {
  return (
    open.session.sets.some(set => set.liftId === liftId) ||
    liftsWithUnloggedWork(open).includes(liftId)
  );
}

function withTypedWeight({ session, progress }: OpenSession, target: Target): Target {
  const typed = progress.weighedLiftIds.includes(target.liftId)
    ? targetOf(session, target.liftId)
    : null;
  return { ...target, loadKg: typed?.loadKg ?? target.loadKg };
}

/** A swap for today as it now stands. It gets no heavier, unless the user has changed that lift since. */
function updatedSwap(
  coach: CoachState,
  { session }: OpenSession,
  day: TrainingDay | null,
  swap: Target,
): Target | null {
  if (!day) return { ...swap, ...swap.reducedFrom, reducedFrom: null };
  const updated = replacementFor(coach, day, swap, swap.liftId, session.at);
  return updated?.liftId === swap.liftId ? updated : null;
}

function isSessionWithoutBell(coach: CoachState, { session, progress }: OpenSession): boolean {
  if (!isWithoutBell(coach, session.date)) return false;
  const liftIds = targetsWithoutBell(coach).map(({ liftId }) => liftId);
  const planned = session.targets.filter(({ liftId }) => !progress.addedLiftIds.includes(liftId));
  return planned.length > 0 && planned.every(target => liftIds.includes(target.programLiftId));
}

/**
 * Brings the session in progress into line with a choice or a correction made since it was opened.
 * A lift that has been begun stays as it is.
 */
export function represcribeOpenSession(context: UserContext, newAdaptation?: Adaptation): void {
  const { coach, open } = context.training.getState();
  if (!open) return;
  const day = dayOfSession(coach, open.session);
  if (!day && !isSessionWithoutBell(coach, open)) return;

  const wanted = newAdaptation ?? open.session.adaptation ?? NO_ADAPTATION;
  const adaptation = isAdapted(wanted) ? wanted : null;
  const prescribed = day ? prescribe(coach, day) : targetsWithoutBell(coach);
  const fresh = adaptSession(coach, prescribed, wanted);

  const targets = (day?.items ?? prescribed).flatMap(({ liftId }) => {
    const isInPlace = (target: Target): boolean => target.programLiftId === liftId;
    const current = open.session.targets.filter(isInPlace);
    if (current.some(target => hasBegun(open, target))) return current;

    const planned = fresh.find(isInPlace);
    const [original, ...swaps] = current;
    if (!planned) return [];
    const keptSwaps = (original?.liftId === planned.liftId ? swaps : [])
      .filter(swap => !fresh.some(target => target.liftId === swap.liftId))
      .flatMap(swap => updatedSwap(coach, open, day, swap) ?? [])
      .flatMap(swap => adaptReplacement(swap, planned, wanted) ?? []);
    return [planned, ...keptSwaps].map(target => withTypedWeight(open, target));
  });
  const offPlan = open.session.targets.filter(
    ({ liftId }) =>
      open.progress.addedLiftIds.includes(liftId) &&
      !targets.some(planned => planned.liftId === liftId),
  );
  changePrescription(context, { targets: [...targets, ...offPlan], adaptation });

  // A lift that a swap for good has taken out is to be done if it comes back.
  const skippedLiftIds = open.progress.skippedLiftIds.filter(
    liftId => !coach.swaps[liftId] || targets.some(target => target.liftId === liftId),
  );
  updateProgress(context, { skippedLiftIds });
}
