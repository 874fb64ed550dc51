import { repairDamage } from '@/data/local/repair';
import {
  DEVICE_PREFIX,
  userPrefix,
  type DeviceStorage,
  type UserSchema,
  type UserStorage,
} from '@/data/local/schema';
import { createTypedStorage } from '@/data/local/typedStorage';
import { t } from '@/i18n';
import type { Services } from '@/ports/services';
import type { AppContext } from './context';
import { notifyError } from './notices';

export function openDeviceStorage({ storage, reportError }: Services): DeviceStorage {
  return createTypedStorage(storage, DEVICE_PREFIX, reportError);
}

export function openUserStorage(
  context: AppContext,
  userId: string,
  onRepaired: () => void,
): UserStorage {
  const { storage: store, reportError } = context.services;
  const storage = createTypedStorage<UserSchema>(store, userPrefix(userId), onDamage);
  const damagedKeys = new Set<string>();

  // Any read can find damage, a render's too, so the repair waits until the read is over.
  function onDamage(error: unknown, key: string): void {
    if (damagedKeys.has(key)) return;
    damagedKeys.add(key);
    Promise.resolve()
      .then(() => repair(error, key))
      .catch(reportError);
  }

  function repair(error: unknown, key: string): void {
    reportError(error);
    repairDamage(storage, key);
    damagedKeys.delete(key);
    notifyError(context, t('app.damagedRecord'));
    onRepaired();
  }

  return storage;
}

/** Has a phone that never held this user's history download it before showing any screen. */
export function markForRestore({ storage: store, reportError }: Services, userId: string): void {
  const storage = createTypedStorage<UserSchema>(store, userPrefix(userId), reportError);
  if (!storage.get('syncPoint')) {
    storage.set('syncPoint', { epoch: null, cursor: 0, isRestoring: true });
  }
}
