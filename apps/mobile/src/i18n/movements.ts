// A complex's name says nothing of what it is, so its movements go wherever its name does.

import { capitalize, isComplex, lowerCaseName, movementsOf, type LiftId } from '@rung/domain';

/** "Clean + press + rack squat". Undefined for a lift that is no complex. */
export function listMovements(liftId: LiftId): string | undefined {
  if (!isComplex(liftId)) return undefined;
  const names = movementsOf(liftId).map(id => lowerCaseName({ ownLifts: {} }, id));
  return capitalize(names.join(' + '));
}

/** The detail under a lift's name, which for a complex begins with a line of its movements. */
export function withMovements(liftId: LiftId, detail: string): string {
  const movements = listMovements(liftId);
  return movements ? `${movements}\n${detail}` : detail;
}

/** For a list in running text: "Staircase (Clean + press + rack squat)". */
export function nameWithMovements(liftId: LiftId, name: string): string {
  const movements = listMovements(liftId);
  return movements ? `${name} (${movements})` : name;
}
