import { ITEM_ERRORS, type SetUpload } from '@rung/contract';
import { groupBy } from '@rung/domain';
import { and, eq } from 'drizzle-orm';
import { isAmong } from '../../database/isAmong.ts';
import { readSessions } from './readSessions.ts';
import type { Writer } from './revisions.ts';
import { saveSessions } from './saveSessions.ts';
import { sessions } from './tables.ts';

/** Saves each set as an edit of its session. Returns those refused, with the reason for each. */
export async function saveSets(writer: Writer, sets: SetUpload[]): Promise<Map<SetUpload, string>> {
  const bySession = groupBy(sets, set => set.sessionId);
  const stored = await readSessions(
    writer.transaction,
    and(eq(sessions.userId, writer.userId), isAmong(sessions.id, [...bySession.keys()])),
  );
  const edits = stored.map(session => ({
    ...session,
    sets: bySession.get(session.id) ?? [],
    cardio: [],
    removedLogIds: [],
  }));
  const refusedEdits = await saveSessions(writer, edits);

  const refused = new Map<SetUpload, string>();
  for (const set of sets) {
    const edit = edits.find(({ id }) => id === set.sessionId);
    const refusal = edit ? refusedEdits.get(edit) : ITEM_ERRORS.unknownSession;
    if (refusal) refused.set(set, refusal);
  }
  return refused;
}
