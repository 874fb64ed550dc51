import { repairDamage } from '@/data/local/repair';
import { userPrefix, type UserSchema, type UserStorage } from '@/data/local/schema';
import { createTypedStorage, type Damage } from '@/data/local/typedStorage';
import { t } from '@/i18n';
import type { AppContext } from './context';
import { notifyError } from './notices';

export function openUserStorage(
  context: AppContext,
  userId: string,
  onRepaired?: (key: string) => void,
): UserStorage {
  const { reportError } = context.services;
  const storage = createTypedStorage<UserSchema>(context.store, userPrefix(userId), onDamage);
  const damagedKeys = new Set<string>();

  // Any read can find damage, a render's too, so the repair waits until the read is over.
  function onDamage(error: unknown, damage: Damage): void {
    if (damagedKeys.has(damage.key)) return;
    damagedKeys.add(damage.key);
    Promise.resolve()
      .then(() => repair(error, damage))
      .catch(reportError);
  }

  function repair(error: unknown, damage: Damage): void {
    reportError(error);
    repairDamage(storage, damage);
    damagedKeys.delete(damage.key);
    notifyError(context, t('app.damagedRecord'));
    onRepaired?.(damage.key);
  }

  return storage;
}

/** Has a phone that never held this user's history download it before showing any screen. */
export function markForRestore(context: AppContext, userId: string): void {
  const storage = openUserStorage(context, userId);
  if (storage.get('syncPoint')) return;
  storage.set('syncPoint', { epoch: null, cursor: 0, isRestoring: true });
}
