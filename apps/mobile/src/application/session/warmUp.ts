import {
  isComplex,
  isWorkingSet,
  movementsOf,
  sidesOf,
  type RampUpSet,
  type Session,
  type SetLog,
} from '@rung/domain';
import type { UserContext } from '../context';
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
  const sets = sidesOf(liftId)
    .flatMap(side => movementsOf(liftId).map(exerciseId => ({ exerciseId, side })))
    .map((slot, index): SetLog => ({
      id: context.services.newId(),
      liftId,
      ...slot,
      round: 1,
      method: isComplex(liftId) ? 'complex' : 'manual',
      video: null,
      reps,
      seconds: null,
      loadKg,
      effort: null,
      loggedAt: loggedAt + index,
    }));
  changeLogs(context, { sets });
}

export function removeRampUp(context: UserContext, rampUp: RampUpSet): void {
  const logs = logsOfRampUp(requireOpen(context).session, rampUp);
  changeLogs(context, { removedLogIds: logs.map(({ id }) => id) });
}
