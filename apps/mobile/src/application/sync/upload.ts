import {
  ApiError,
  BATCH_SIZE,
  routes,
  sizeOf,
  type BatchReply,
  type Route,
  type SessionUpload,
} from '@rung/contract';
import { dequal } from 'dequal/lite';
import { idIn, type RowKey, type UserSchema, type UserStorage } from '@/data/local/schema';
import { outboxOf, removeFromOutbox } from '@/data/local/syncState';
import { isKeyUnder } from '@/data/local/typedStorage';
import type { Api } from '@/ports/api';
import { callApi } from '../callApi';
import type { UserContext } from '../context';
import { sendChoice } from './sendChoice';
import { isWorthSending } from './unsynced';

/** These say that the content is at fault. Any other error is worth another try as it is. */
const BAD_CONTENT_STATUSES = [400, 409, 413, 422];
/** A batch ends with the row that takes it past this size, so that a slow network sends it in time. */
const LARGEST_BATCH = 300_000;

/** Records that the app does not understand go back as they came, if the server has lost them. */
const ROUTES_FOR_UNKNOWN: Record<string, Route<unknown, unknown, BatchReply>> = {
  choice: routes.uploadChoices,
  session: routes.uploadSessions,
  day: routes.uploadReadiness,
};

/** A row as it was sent, with the server's answer. */
export type UploadResult = { key: RowKey; row: unknown; refusal: string | null };

/** The next rows to send. One that is among `refusedKeys` goes again only once it has changed. */
export function nextBatch(storage: UserStorage, refusedKeys: RowKey[]): RowKey[] {
  const batch: RowKey[] = [];
  let size = 0;
  for (const key of outboxOf(storage)) {
    if (batch.length === BATCH_SIZE || size >= LARGEST_BATCH) break;
    const stored = storage.get(key);
    if (!isWorthSending(storage, key) || (stored?.refusal && refusedKeys.includes(key))) continue;
    batch.push(key);
    size += sizeOf(stored);
  }
  return batch;
}

async function send<Key extends RowKey>(
  storage: UserStorage,
  keys: Key[],
  request: (rows: { key: Key; row: UserSchema[Key]['row'] }[]) => Promise<BatchReply>,
): Promise<UploadResult[]> {
  const rows = keys.flatMap(key => {
    const stored = storage.get(key);
    return stored ? { key, row: stored.row } : [];
  });
  if (rows.length === 0) return [];

  try {
    const { results } = await request(rows);
    return rows.map((sent, index) => ({ ...sent, refusal: results[index]?.refusal ?? null }));
  } catch (error) {
    if (!(error instanceof ApiError && BAD_CONTENT_STATUSES.includes(error.status))) throw error;
    return rows.map(sent => ({ ...sent, refusal: error.message }));
  }
}

export async function upload(context: UserContext, batch: RowKey[]): Promise<UploadResult[]> {
  const { storage } = context;
  const api: Api = (route, input) => callApi(context, route, input);
  const under = <Folder extends string>(folder: Folder): (RowKey & `${Folder}/${string}`)[] =>
    batch.filter(key => isKeyUnder(folder, key));
  const results: UploadResult[][] = [];

  for (const key of under('choice')) {
    results.push(
      await send(storage, [key], async rows => {
        for (const { row } of rows) await sendChoice(api, row);
        return { results: [{ refusal: null }] };
      }),
    );
  }
  results.push(
    await send(storage, under('session'), rows => {
      const sessions = rows.map(
        ({ key, row }): SessionUpload => row ?? { id: idIn(key), isDeleted: true },
      );
      return api(routes.uploadSessions, { sessions, hasEditTimes: true });
    }),
    await send(storage, under('day'), rows =>
      api(routes.uploadReadiness, { days: rows.map(({ row }) => row), hasEditTimes: true }),
    ),
  );
  for (const [kind, route] of Object.entries(ROUTES_FOR_UNKNOWN)) {
    results.push(
      await send(storage, under(`unknown/${kind}`), rows =>
        api(route, { [`${kind}s`]: rows.map(({ row }) => row), hasEditTimes: true }),
      ),
    );
  }
  return results.flat();
}

/** Records the server's answers. A row that has changed since it was sent stays in the outbox. */
export function saveResults({ storage, services }: UserContext, results: UploadResult[]): void {
  const acceptedKeys: RowKey[] = [];
  for (const { key, row, refusal } of results) {
    const stored = storage.get(key);
    if (!stored || !dequal(stored.row, row)) continue;

    if (refusal !== stored.refusal) storage.set(key, { ...stored, refusal });
    if (refusal === null) acceptedKeys.push(key);
    else services.reportError(new ApiError(422, refusal));
  }
  removeFromOutbox(storage, acceptedKeys);
}
