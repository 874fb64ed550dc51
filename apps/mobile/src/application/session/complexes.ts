import {
  isComplex,
  isInSlot,
  isWorkingSet,
  movementsOf,
  repsAndSeconds,
  sidesOf,
  type ComplexId,
  type Instant,
  type LiftId,
  type Session,
  type SetLog,
  type Slot,
} from '@rung/domain';
import type { SetEntry } from './sets';

/** Where the set of one movement belongs. A lift that is not a complex is its own only movement. */
export type MovementSlot = Slot & Pick<SetLog, 'liftId' | 'exerciseId'>;

export function movementSlots(liftId: LiftId, slot: Slot): MovementSlot[] {
  return movementsOf(liftId).map(exerciseId => ({ liftId, exerciseId, ...slot }));
}

export function newMovementSet(
  id: string,
  loggedAt: Instant,
  slot: MovementSlot,
  { amount, loadKg, effort }: SetEntry,
): SetLog {
  return {
    id,
    ...slot,
    method: isComplex(slot.liftId) ? 'complex' : 'manual',
    video: null,
    ...repsAndSeconds(slot.liftId, amount),
    loadKg,
    effort,
    loggedAt,
  };
}

/** The movements that a round which was done has no working set for, since the user removed it. */
export function missingMovements(session: Session, complexId: ComplexId): MovementSlot[] {
  const sets = session.sets.filter(set => set.liftId === complexId && isWorkingSet(set));
  return [...new Set(sets.map(set => set.round))]
    .flatMap(round => sidesOf(complexId).flatMap(side => movementSlots(complexId, { round, side })))
    .filter(slot => !sets.some(set => set.exerciseId === slot.exerciseId && isInSlot(set, slot)));
}
