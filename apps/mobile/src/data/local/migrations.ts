import type { KeyValueStore } from '@/ports/storage';
import type { DeviceStorage } from './schema';

/** Raise this, and add a migration, whenever a released shape in schema.ts changes. */
const FORMAT_VERSION = 2;

/** The app can be killed at any write, so a migration must be safe to run again from its start. */
type Migration = (store: KeyValueStore) => void;

const dropMonthlyCoachStates: Migration = store => {
  const oldKeys = store.getAllKeys().filter(key => /^user\/[^/]+\/(coach\/|staleMonths)/.test(key));
  oldKeys.forEach(key => store.remove(key));
};

/** By the format that each leads to. */
const MIGRATIONS: Record<number, Migration> = { 2: dropMonthlyCoachStates };

/** The storage was written by a later release, and this one could damage it. */
export class NewerFormatError extends Error {}

export function migrateStorage(store: KeyValueStore, deviceStorage: DeviceStorage): void {
  const storedVersion = deviceStorage.get('formatVersion') ?? 1;
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError('The storage is in a newer format.');
  }

  for (let version = storedVersion + 1; version <= FORMAT_VERSION; version += 1) {
    const migration = MIGRATIONS[version];
    if (!migration) throw new Error(`There is no migration to format ${version}.`);
    migration(store);
    deviceStorage.set('formatVersion', version);
  }
}
