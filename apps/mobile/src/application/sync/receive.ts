import { isKnownChoice, isKnownDay, isKnownSession, type ChangesPage } from '@rung/contract';
import {
  mergeChoices,
  mergeFields,
  mergeSessions,
  type Choice,
  type ReadinessDay,
  type Session,
} from '@rung/domain';
import { dequal } from 'dequal/lite';
import {
  readSession,
  saveDownloadedChoice,
  saveDownloadedDay,
  saveDownloadedDeletion,
  saveDownloadedSession,
} from '@/data/local/rows';
import type { RowKey, UserStorage } from '@/data/local/schema';
import { addToOutbox, outboxOf, removeFromOutbox } from '@/data/local/syncState';
import type { UserContext } from '../context';
import { removeVideosOf } from '../filmedSets';

/** How the server's copy of a row compared with the phone's. */
export type MergeResult = { key: RowKey; wasPhoneBehind: boolean; isServerBehind: boolean };

function compare<Row>(key: RowKey, local: Row | undefined, remote: Row, merged: Row): MergeResult {
  return { key, wasPhoneBehind: !dequal(merged, local), isServerBehind: !dequal(merged, remote) };
}

export function receiveSession(storage: UserStorage, remote: Session): MergeResult {
  const key = `session/${remote.id}` as const;
  const local = storage.get(key)?.row;
  if (local === null) return { key, wasPhoneBehind: false, isServerBehind: true };

  const merged = local ? mergeSessions(remote, local) : remote;
  const result = compare(key, local, remote, merged);
  if (result.wasPhoneBehind) saveDownloadedSession(storage, merged);
  return result;
}

export function receiveChoice(storage: UserStorage, remote: Choice): MergeResult {
  const key = `choice/${remote.id}` as const;
  const local = storage.get(key)?.row;
  const merged = local ? mergeChoices(remote, local) : remote;
  const result = compare(key, local, remote, merged);
  if (result.wasPhoneBehind) saveDownloadedChoice(storage, merged);
  return result;
}

export function receiveDay(storage: UserStorage, remote: ReadinessDay): MergeResult {
  const key = `day/${remote.date}` as const;
  const local = storage.get(key)?.row;
  const merged = local ? mergeFields(remote, local) : remote;
  const result = compare(key, local, remote, merged);
  if (result.wasPhoneBehind) saveDownloadedDay(storage, merged);
  return result;
}

/** This phone's own deletions come back this way too. */
function receiveDeletion(context: UserContext, id: string): MergeResult {
  const wasPhoneBehind = readSession(context.storage, id) !== null;
  saveDownloadedDeletion(context.storage, id);
  removeVideosOf(context, id);
  return { key: `session/${id}`, wasPhoneBehind, isServerBehind: false };
}

/** It cannot be merged here, so a copy that is waiting to be sent is left for the server to merge. */
function receiveUnknown(
  { storage, sync }: UserContext,
  knownKey: RowKey,
  remote: object,
): MergeResult {
  const key = `unknown/${knownKey}` as const;
  const isServerBehind = outboxOf(storage).includes(key);
  if (!isServerBehind) storage.set(key, { row: remote, refusal: null });
  sync.setState({ unknownRecords: 'some' });
  return { key, wasPhoneBehind: false, isServerBehind };
}

/** Merges a page into the phone's history, and says whether that changed. Most only echo an upload. */
export function receivePage(context: UserContext, page: ChangesPage): boolean {
  const { storage } = context;
  const results = [
    ...page.choices.map(row =>
      isKnownChoice(row)
        ? receiveChoice(storage, row)
        : receiveUnknown(context, `choice/${row.id}`, row),
    ),
    ...page.sessions.map(row =>
      isKnownSession(row)
        ? receiveSession(storage, row)
        : receiveUnknown(context, `session/${row.id}`, row),
    ),
    ...page.days.map(row =>
      isKnownDay(row) ? receiveDay(storage, row) : receiveUnknown(context, `day/${row.date}`, row),
    ),
    ...page.deletedSessionIds.map(id => receiveDeletion(context, id)),
  ];

  const keysWhere = (test: (result: MergeResult) => boolean): RowKey[] =>
    results.filter(test).map(({ key }) => key);
  addToOutbox(
    storage,
    keysWhere(({ isServerBehind }) => isServerBehind),
  );
  removeFromOutbox(
    storage,
    keysWhere(({ isServerBehind }) => !isServerBehind),
  );
  return results.some(({ wasPhoneBehind }) => wasPhoneBehind);
}
