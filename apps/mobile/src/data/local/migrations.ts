import type { Instant } from '@rung/domain';
import type { ReportError } from '@/ports/errors';
import type { QueuedStore } from './queuedStore';
import { openDeviceStorage } from './schema';
import { migrateToFormat2 } from './toFormat2';

/** Raise this, and add a migration, whenever a released shape in schema.ts changes. */
const FORMAT_VERSION = 2;

/** The app can be killed at any write, so a migration must be safe to run again from its start. */
type Migration = (store: QueuedStore, now: Instant, reportError: ReportError) => void;

/** By the format that each leads to. */
const MIGRATIONS: Record<number, Migration> = { 2: migrateToFormat2 };

/** The storage was written by a later release, and this one could damage it. */
export class NewerFormatError extends Error {}

export function migrateStorage(store: QueuedStore, now: Instant, reportError: ReportError): void {
  const deviceStorage = openDeviceStorage(store, reportError);
  const storedVersion = deviceStorage.get('formatVersion') ?? 1;
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError('The storage is in a newer format.');
  }

  for (let version = storedVersion + 1; version <= FORMAT_VERSION; version += 1) {
    const migration = MIGRATIONS[version];
    if (!migration) throw new Error(`There is no migration to format ${version}.`);
    migration(store, now, reportError);
    deviceStorage.set('formatVersion', version);
  }
}
