import { ApiError, BATCH_SIZE, routes, type BatchReply, type SessionUpload } from '@rung/contract';
import { chunksOf, logsOf } from '@rung/domain';
import { dequal } from 'dequal/lite';
import { pruneOutbox } from '@/data/local/indexes';
import type { RowKey, SessionKey, UserSchema, UserStorage } from '@/data/local/schema';
import type { Api } from '@/ports/api';
import { callApi } from '../callApi';
import type { UserContext } from '../context';
import { sendChoice } from './sendChoice';
import { pendingIn, pendingSessions, unsyncedLogs, type Pending } from './unsynced';

/** These say that the content is at fault. Any other error is worth another try as it is. */
const BAD_CONTENT_STATUSES = [400, 409, 413, 422];

/** What an unsynced id stands for: a log, a session without its logs, or any other row whole. */
function partOf(row: UserSchema[RowKey]['row'], id: string): unknown {
  if (!row || !('sets' in row)) return row;
  return id === row.id ? { ...row, sets: [], cardio: [] } : logsOf(row).find(log => log.id === id);
}

/** Records the server's answer. Whatever the user changed again meanwhile stays unsynced. */
function saveResult(storage: UserStorage, sent: Pending<RowKey>, refusal: string | null): void {
  const stored = storage.get(sent.key);
  if (!stored) return;
  const isConfirmed = (id: string): boolean =>
    refusal === null &&
    sent.unsyncedIds.includes(id) &&
    dequal(partOf(sent.row, id), partOf(stored.row, id));
  storage.set(sent.key, {
    ...stored,
    unsyncedIds: stored.unsyncedIds.filter(id => !isConfirmed(id)),
    refusal,
  });
}

/** Sends rows in batches, and records what the server said of each. */
async function send<Row extends Pending<RowKey>>(
  { storage, services }: UserContext,
  rows: Row[],
  request: (batch: Row[]) => Promise<BatchReply>,
): Promise<void> {
  for (const batch of chunksOf(rows, BATCH_SIZE)) {
    const { results } = await request(batch).catch((error: unknown): BatchReply => {
      if (!(error instanceof ApiError && BAD_CONTENT_STATUSES.includes(error.status))) throw error;
      return { results: batch.map(() => ({ refusal: error.message })) };
    });
    for (const [index, { refusal }] of results.entries()) {
      const row = batch[index];
      if (row) saveResult(storage, row, refusal);
      if (refusal !== null) services.reportError(new ApiError(422, refusal));
    }
  }
}

function toUpload({ id, row, unsyncedIds }: Pending<SessionKey>): SessionUpload {
  return row ? { ...row, ...unsyncedLogs(row, unsyncedIds) } : { id, isDeleted: true };
}

export async function upload(context: UserContext): Promise<void> {
  const { storage } = context;
  const api: Api = (route, input) => callApi(context, route, input);
  for (const choice of pendingIn(storage, 'choice')) {
    await send(context, [choice], async () => {
      await sendChoice(api, choice.row);
      return { results: [{ refusal: null }] };
    });
  }
  await send(context, pendingSessions(storage), batch =>
    api(routes.uploadSessions, { sessions: batch.map(toUpload) }),
  );
  await send(context, pendingIn(storage, 'day'), batch =>
    api(routes.uploadReadiness, { days: batch.map(({ row }) => row), hasEditTimes: true }),
  );
  pruneOutbox(storage);
}
