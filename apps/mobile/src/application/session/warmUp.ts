import { isWorkingSet, sidesOf, type RampUpSet, type Session, type SetLog } from '@rung/domain';
import type { UserContext } from '../context';
import { movementSlots, newMovementSet } from './complexes';
import { changeLogs, nextLogAt, requireOpen, updateProgress } from './open';

export function endWarmUp(context: UserContext): void {
  updateProgress(context, { isWarmedUp: true });
}

/** What has been logged for a ramp-up set: a warm-up set for each side and movement. */
export function logsOfRampUp({ sets }: Session, { liftId, loadKg }: RampUpSet): SetLog[] {
  return sets.filter(set => !isWorkingSet(set) && set.liftId === liftId && set.loadKg === loadKg);
}

export function logRampUp(context: UserContext, { liftId, loadKg, reps }: RampUpSet): void {
  const loggedAt = nextLogAt(context);
  const entry = { amount: reps, loadKg, effort: null };
  const sets = sidesOf(liftId)
    .flatMap(side => movementSlots(liftId, { round: 1, side }))
    .map((slot, index) => newMovementSet(context.services.newId(), loggedAt + index, slot, entry));
  changeLogs(context, { sets });
}

export function removeRampUp(context: UserContext, rampUp: RampUpSet): void {
  const logs = logsOfRampUp(requireOpen(context).session, rampUp);
  changeLogs(context, { removedLogIds: logs.map(({ id }) => id) });
}
