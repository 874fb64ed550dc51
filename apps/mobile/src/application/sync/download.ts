import { routes, type ChangesPage } from '@rung/contract';
import { logsOf, mergeFields, withLogs, type ReadinessDay, type Session } from '@rung/domain';
import { dequal } from 'dequal/lite';
import { rowKeys } from '@/data/local/indexes';
import {
  readDay,
  saveDownloadedChoice,
  saveDownloadedDay,
  saveDownloadedDeletion,
  saveDownloadedSession,
  saveUnsyncedDay,
} from '@/data/local/rows';
import type { SyncPoint, UserStorage } from '@/data/local/schema';
import { callApi } from '../callApi';
import type { UserContext } from '../context';
import { refresh } from '../refresh';
import { unsyncedLogs } from './unsynced';

/**
 * The server's copy wins, except for what this phone has changed and not yet sent.
 * Null when that leaves the phone's copy as it is.
 */
function mergeSession(storage: UserStorage, remote: Session): Session | null {
  const local = storage.get(`session/${remote.id}`);
  if (!local) return remote;
  if (!local.row) return null;

  const header = local.unsyncedIds.includes(remote.id) ? local.row : remote;
  const merged = withLogs(
    { ...header, sets: remote.sets, cardio: remote.cardio },
    unsyncedLogs(local.row, local.unsyncedIds),
  );
  return dequal(merged, local.row) ? null : merged;
}

function receiveDay(storage: UserStorage, remote: ReadinessDay): void {
  const local = storage.get(`day/${remote.date}`);
  const merged = mergeFields(remote, local?.row ?? remote);
  if (dequal(merged, remote)) saveDownloadedDay(storage, remote);
  else saveUnsyncedDay(storage, merged);
}

/** Says whether the page held anything new. Most only echo this phone's own uploads. */
function receive(storage: UserStorage, page: ChangesPage): boolean {
  const sessions = page.sessions.flatMap(session => mergeSession(storage, session) ?? []);
  const days = page.days.filter(day => !dequal(day, readDay(storage, day.date)));
  const choices = page.choices.filter(({ id }) => !storage.get(`choice/${id}`));

  for (const session of sessions) saveDownloadedSession(storage, session);
  for (const id of page.deletedSessionIds) saveDownloadedDeletion(storage, id);
  for (const day of days) receiveDay(storage, day);
  for (const choice of choices) saveDownloadedChoice(storage, choice);
  return [sessions, page.deletedSessionIds, days, choices].some(rows => rows.length > 0);
}

/** For a server that has gone back to a backup: this phone may hold the only copy of the rest. */
function markAllUnsynced(storage: UserStorage): void {
  const keys = rowKeys(storage);
  storage.set('outbox', keys);
  for (const key of keys) {
    const stored = storage.get(key);
    if (!stored) continue;
    const ownId = key.slice(key.indexOf('/') + 1);
    const logIds = stored.row && 'sets' in stored.row ? logsOf(stored.row).map(({ id }) => id) : [];
    storage.set(key, {
      ...stored,
      unsyncedIds: [...new Set([ownId, ...logIds, ...stored.unsyncedIds])],
    });
  }
}

export async function download(context: UserContext): Promise<void> {
  const { storage, sync } = context;
  let point: SyncPoint = storage.get('syncPoint') ?? { epoch: null, cursor: 0, isRestoring: false };
  let latest: number;

  do {
    const page = await callApi(context, routes.downloadChanges, { after: point.cursor });
    const isNewEpoch = point.epoch !== null && point.epoch !== page.epoch;
    if (isNewEpoch) markAllUnsynced(storage);
    // A restore replays once, at its end.
    else if (receive(storage, page) && !point.isRestoring) refresh(context);

    latest = page.latest;
    point = { ...point, epoch: page.epoch, cursor: isNewEpoch ? 0 : page.cursor };
    storage.set('syncPoint', point);
    if (point.isRestoring) sync.setState({ restoredShare: point.cursor / Math.max(1, latest) });
  } while (point.cursor < latest);

  if (!point.isRestoring) return;
  refresh(context);
  storage.set('syncPoint', { ...point, isRestoring: false });
  sync.setState({ isRestoring: false });
}
