import { BATCH_SIZE, Refusal, routes, type BatchReply, type SessionUpload } from '@rung/contract';
import { chunksOf, logsOf } from '@rung/domain';
import { dequal } from 'dequal/lite';
import { pruneOutbox } from '@/data/local/indexes';
import type { RowKey, SessionKey, UserSchema, UserShelf } from '@/data/local/schema';
import { sendChoice } from '@/data/remote/sendChoice';
import type { Api } from '@/ports/api';
import { callApi } from '../account/callApi';
import type { UserContext } from '../context';
import { pendingIn, pendingSessions, unsyncedLogs, type Pending } from './unsynced';

/** These say that the content is at fault. Any other error is worth another try as it is. */
const CONTENT_REFUSALS = [400, 409, 413, 422];

/** What an unsynced id stands for: a log, a session without its logs, or any other row whole. */
function partOf(row: UserSchema[RowKey]['row'], id: string): unknown {
  if (!row || !('sets' in row)) return row;
  return id === row.id ? { ...row, sets: [], cardio: [] } : logsOf(row).find(log => log.id === id);
}

/** Records the server's answer. Whatever the user changed again meanwhile stays unsynced. */
function settle(shelf: UserShelf, sent: Pending<RowKey>, refusal: string | null): void {
  const stored = shelf.get(sent.key);
  if (!stored) return;
  const isConfirmed = (id: string): boolean =>
    refusal === null &&
    sent.unsyncedIds.includes(id) &&
    dequal(partOf(sent.row, id), partOf(stored.row, id));
  shelf.set(sent.key, {
    ...stored,
    unsyncedIds: stored.unsyncedIds.filter(id => !isConfirmed(id)),
    refusal,
  });
}

async function send<Row extends Pending<RowKey>>(
  shelf: UserShelf,
  rows: Row[],
  request: (batch: Row[]) => Promise<BatchReply>,
): Promise<void> {
  for (const batch of chunksOf(rows, BATCH_SIZE)) {
    const { results } = await request(batch).catch((error: unknown): BatchReply => {
      if (!(error instanceof Refusal && CONTENT_REFUSALS.includes(error.status))) throw error;
      return { results: batch.map(() => ({ refusal: error.message })) };
    });
    results.forEach(({ refusal }, index) => batch[index] && settle(shelf, batch[index], refusal));
  }
}

/** For a request that carries one row, and is refused whole or not at all. */
function sendAlone(
  shelf: UserShelf,
  row: Pending<RowKey>,
  request: () => Promise<unknown>,
): Promise<void> {
  return send(shelf, [row], () => request().then(() => ({ results: [{ refusal: null }] })));
}

function toUpload({ id, row, unsyncedIds }: Pending<SessionKey>): SessionUpload {
  return row ? { ...row, ...unsyncedLogs(row, unsyncedIds) } : { id, isDeleted: true };
}

export async function upload(context: UserContext): Promise<void> {
  const { shelf } = context;
  const api: Api = (route, input) => callApi(context, route, input);
  for (const choice of pendingIn(shelf, 'choice')) {
    await sendAlone(shelf, choice, () => sendChoice(api, choice.row));
  }
  await send(shelf, pendingSessions(shelf), batch =>
    api(routes.uploadSessions, { sessions: batch.map(toUpload) }),
  );
  await send(shelf, pendingIn(shelf, 'day'), batch =>
    api(routes.uploadReadiness, { days: batch.map(({ row }) => row) }),
  );
  pruneOutbox(shelf);
}
