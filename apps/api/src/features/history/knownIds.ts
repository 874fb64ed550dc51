import type { SessionUpload } from '@rung/contract';
import { logsOf } from '@rung/domain';
import { sql } from 'drizzle-orm';
import type { Writer } from './revisions.ts';

/** What the database already holds under an id. */
export type Known = {
  id: string;
  kind: 'open_session' | 'completed_session' | 'set' | 'cardio' | 'tombstone';
  userId: string;
  sessionId: string | null;
};

/** Everything that bears on these uploads: the ids that they name, and their sessions' other logs. */
export async function findKnownIds(
  { transaction, userId }: Writer,
  uploads: SessionUpload[],
): Promise<Known[]> {
  const sessionIds = sql.param(uploads.map(({ id }) => id));
  const logIds = sql.param(
    uploads.flatMap(upload => (upload.isDeleted ? [] : logsOf(upload).map(({ id }) => id))),
  );

  const { rows } = await transaction.execute<Known>(sql`
    select id, case when ended_at is null then 'open_session' else 'completed_session' end as kind,
      user_id as "userId", id as "sessionId"
      from sessions where id = any(${sessionIds})
    union all select id, 'set', user_id, session_id
      from set_logs where id = any(${logIds}) or session_id = any(${sessionIds})
    union all select id, 'cardio', user_id, session_id
      from cardio_logs where id = any(${logIds}) or session_id = any(${sessionIds})
    union all select id, 'tombstone', user_id, null
      from deleted_sessions where user_id = ${userId} and id = any(${sessionIds})
    union all select id, 'tombstone', user_id, null
      from removed_logs where user_id = ${userId} and id = any(${logIds})`);
  return rows;
}
