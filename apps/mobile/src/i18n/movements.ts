import {
  capitalize,
  isComplex,
  joinMovements,
  liftName,
  movementsOf,
  repShareOf,
  type ComplexId,
  type LiftId,
} from '@rung/domain';

/** A complex is made of the catalogue's lifts alone. */
const CATALOGUE = { ownLifts: {} };

/** "Clean + press + rack squat". Undefined for a lift that is no complex. */
export function listMovements(liftId: LiftId): string | undefined {
  return isComplex(liftId) ? capitalize(joinMovements(liftId)) : undefined;
}

/** "Clean 2, Press 1, Rack squat 3" */
export function listRepsOfMovements(complexId: ComplexId, reps: number): string {
  return movementsOf(complexId)
    .map(id => `${liftName(CATALOGUE, id)} ${reps * repShareOf(complexId, id)}`)
    .join(', ');
}

/** The detail under a lift's name, which for a complex begins with a line of its movements. */
export function withMovements(liftId: LiftId, detail: string): string {
  const movements = listMovements(liftId);
  return movements ? `${movements}\n${detail}` : detail;
}
