import {
  logsOf,
  SIGNAL_NAMES,
  withLogs,
  type ByLift,
  type EditTimes,
  type Instant,
  type ReadinessDay,
  type Session,
} from '@rung/domain';
import type { ReportError } from '@/ports/errors';
import type { SessionProgress, TimedBlock, Timer } from '@/types/session';
import type { QueuedStore } from './queuedStore';
import type { SyncPoint } from './schema';
import { createTypedStorage, type TypedStorage } from './typedStorage';

/** Format 1 marked what was unsent in the row: its own id, and for a session the ids of logs. */
type MarkedRow<Row> = { row: Row; refusal: string | null; unsyncedIds?: string[] };

/** Format 1 timed a complex one round at a time. */
type Format1Timer = Omit<Timer, 'kind'> & { kind: Timer['kind'] | 'round' };
type Format1Activity = Partial<Pick<SessionProgress, 'block' | 'timedSets'>> & {
  complexRounds?: ByLift<number>;
  timer: Format1Timer | null;
};

type Format1Schema = {
  activity: Format1Activity;
  [key: `session/${string}`]: MarkedRow<Session | null>;
  [key: `day/${string}`]: MarkedRow<ReadinessDay>;
  [key: `coach/${string}` | `reports/${string}`]: unknown;
  staleMonths: unknown;
  syncPoint: SyncPoint;
};
type Format1Storage = TypedStorage<Format1Schema>;

/** An edit at this time beats the original, and loses to any other edit. */
const EARLIEST_EDIT = 1;

function editedAt(fields: string[], at: Instant): EditTimes {
  return Object.fromEntries(fields.map(field => [field, at]));
}

function timeUnsentLogs(storage: Format1Storage, now: Instant): void {
  for (const key of storage.keysUnder('session')) {
    const { row, unsyncedIds = [] } = storage.get(key) ?? {};
    if (!row || unsyncedIds.length === 0) continue;

    // If only the reply to its first upload was lost, another phone may have corrected it since.
    const at = unsyncedIds.includes(row.id) ? EARLIEST_EDIT : now;
    const timed = <Log extends { id: string }>(log: Log): Log =>
      unsyncedIds.includes(log.id) ? { ...log, editedAt: editedAt(Object.keys(log), at) } : log;
    storage.set(key, {
      row: withLogs(row, {
        sets: row.sets.map(timed),
        cardio: row.cardio.map(timed),
        removedLogIds: unsyncedIds.filter(
          id => ![row, ...logsOf(row)].some(part => part.id === id),
        ),
      }),
      refusal: null,
    });
  }
}

function timeUnsentReadings(storage: Format1Storage, now: Instant): void {
  for (const key of storage.keysUnder('day')) {
    const { row, unsyncedIds = [] } = storage.get(key) ?? {};
    if (!row || unsyncedIds.length === 0) continue;

    const fields = ['score', ...SIGNAL_NAMES.filter(signal => row[signal] !== null)];
    storage.set(key, { row: { ...row, editedAt: editedAt(fields, now) }, refusal: null });
  }
}

function blockOfOneRound({ liftId, startsAt, endsAt }: Format1Timer): TimedBlock {
  const workS = (endsAt - startsAt) / 1000;
  return { liftId, workS, restS: 0, sets: 1, leadInS: 0, startedAt: startsAt, pausedAt: null };
}

function keepTimedRounds(storage: Format1Storage): void {
  const activity = storage.get('activity');
  if (!activity?.complexRounds) return;

  const { complexRounds, timer, ...others } = activity;
  const running =
    timer?.kind === 'round'
      ? { timer: null, block: blockOfOneRound(timer) }
      : { timer, block: null };
  storage.set('activity', { ...others, ...running, timedSets: complexRounds });
}

function migrateUser(storage: Format1Storage, now: Instant): void {
  storage.keysUnder('coach').forEach(key => storage.remove(key));
  storage.keysUnder('reports').forEach(key => storage.remove(key));
  storage.remove('staleMonths');

  timeUnsentLogs(storage, now);
  timeUnsentReadings(storage, now);
  keepTimedRounds(storage);

  // The first release dropped the fields that it did not know, so everything is downloaded again.
  const point = storage.get('syncPoint');
  if (point) storage.set('syncPoint', { ...point, cursor: 0 });
}

export function migrateToFormat2(store: QueuedStore, now: Instant, reportError: ReportError): void {
  const prefixes = new Set(
    store.getAllKeys().flatMap(key => /^user\/[^/]+\//.exec(key)?.[0] ?? []),
  );
  for (const prefix of prefixes) {
    migrateUser(createTypedStorage<Format1Schema>(store, prefix, reportError), now);
  }
}
