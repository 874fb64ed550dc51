import { monthsOf, rebuildMonthIndexes, rowKeys } from './indexes';
import type { UserStorage } from './schema';
import { invalidateMonth } from './storedReplay';
import { markAllUnsynced, resetCursor } from './syncState';
import type { Damage } from './typedStorage';

/** Sets a damaged value aside, and rebuilds it or has it fetched again. */
export function repairDamage(storage: UserStorage, damage: Damage): void {
  if (rowKeys(storage).some(key => key === damage.key)) resetCursor(storage);
  if (damage.key === 'outbox' || damage.key === 'syncPoint') markAllUnsynced(storage);
  storage.quarantine(damage);

  rebuildMonthIndexes(storage);
  storage.remove('coachState');
  monthsOf(storage).forEach(month => invalidateMonth(storage, month));
  storage.keysUnder('report').forEach(key => storage.remove(key));
}
