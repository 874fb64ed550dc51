import {
  adaptSession,
  dayOfSession,
  isAdapted,
  NO_ADAPTATION,
  prescribe,
  targetOf,
  type Adaptation,
  type CoachState,
  type Target,
} from '@rung/domain';
import type { OpenSession } from '@/types/session';
import type { UserContext } from '../context';
import { changePrescription } from './open';
import { easierOption } from './swaps';
import { liftsWithUnloggedWork } from './unlogged';

function hasBegun(open: OpenSession, { liftId }: Target): boolean {
  return (
    open.session.sets.some(set => set.liftId === liftId) ||
    liftsWithUnloggedWork(open).includes(liftId)
  );
}

/** A new target, with the barbell weight that the user typed and as many swaps as they had made. */
function withUsersChanges(
  coach: CoachState,
  { session, progress }: OpenSession,
  target: Target,
): Target[] {
  const typed = progress.weighedLiftIds.includes(target.liftId)
    ? targetOf(session, target.liftId)
    : null;
  const targets = [{ ...target, loadKg: typed?.loadKg ?? target.loadKg }];

  const unswapped = { ...session, targets: [] };
  let easier = easierOption(coach, unswapped, target);
  while (easier && targetOf(session, easier.liftId)?.programLiftId === target.programLiftId) {
    targets.push(easier);
    easier = easierOption(coach, unswapped, easier);
  }
  return targets;
}

/**
 * Brings the session in progress into line with a choice or a correction made since it was opened.
 * A lift that has been begun stays as it is.
 */
export function represcribeOpenSession(context: UserContext, newAdaptation?: Adaptation): void {
  const { coach, open } = context.training.getState();
  const day = open && dayOfSession(coach, open.session);
  if (!open || !day) return;

  const wanted = newAdaptation ?? open.session.adaptation ?? NO_ADAPTATION;
  const adaptation = isAdapted(wanted) ? wanted : null;
  const fresh = adaptSession(coach, prescribe(coach, day), wanted);

  const targets = day.items.flatMap(({ liftId }) => {
    const isInPlace = (target: Target): boolean => target.programLiftId === liftId;
    const current = open.session.targets.filter(isInPlace);
    if (current.some(target => hasBegun(open, target))) return current;
    return fresh
      .filter(isInPlace)
      .flatMap(target =>
        withUsersChanges(coach, { ...open, session: { ...open.session, adaptation } }, target),
      );
  });
  const offPlan = open.session.targets.filter(
    ({ liftId }) =>
      open.progress.addedLiftIds.includes(liftId) &&
      !targets.some(planned => planned.liftId === liftId),
  );
  changePrescription(context, { targets: [...targets, ...offPlan], adaptation });
}
