import { monthsOf, rebuildMonthIndexes } from './indexes';
import type { UserStorage } from './schema';
import { invalidateMonth } from './storedReplay';

/** Sets a damaged value aside, and rebuilds all that may have been worked out from it. */
export function repairDamage(storage: UserStorage, key: string): void {
  storage.quarantine(key);
  rebuildMonthIndexes(storage);
  storage.remove('coachState');
  monthsOf(storage).forEach(month => invalidateMonth(storage, month));
}
