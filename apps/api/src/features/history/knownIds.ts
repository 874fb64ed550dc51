import type { SessionUpload } from '@rung/contract';
import { logsOf } from '@rung/domain';
import { sql } from 'drizzle-orm';
import { plannedEachTime } from '../../database/prepared.ts';
import type { Writer } from './revisions.ts';

/** What the database already holds under an id. */
export type Known = {
  id: string;
  kind: 'open_session' | 'completed_session' | 'set' | 'cardio' | 'tombstone';
  userId: string;
  sessionId: string | null;
};

const user = sql.placeholder('userId');
const sessionIds = sql.placeholder('sessionIds');
const logIds = sql.placeholder('logIds');

const selectKnown = plannedEachTime(db =>
  db.select({
    id: sql<string>`id`,
    kind: sql<Known['kind']>`kind`,
    userId: sql<string>`user_id`,
    sessionId: sql<string | null>`session_id`,
  }).from(sql`(
    select id, case when ended_at is null then 'open_session' else 'completed_session' end as kind,
      user_id, id as session_id
      from sessions where id = any(${sessionIds})
    union all select id, 'set', user_id, session_id
      from set_logs where id = any(${logIds}) or session_id = any(${sessionIds})
    union all select id, 'cardio', user_id, session_id
      from cardio_logs where id = any(${logIds}) or session_id = any(${sessionIds})
    union all select id, 'tombstone', user_id, null
      from deleted_sessions where user_id = ${user} and id = any(${sessionIds})
    union all select id, 'tombstone', user_id, null
      from removed_logs where user_id = ${user} and id = any(${logIds})
  ) as known`),
);

/** Everything that bears on these uploads: the ids that they name, and their sessions' other logs. */
export function findKnownIds(
  { transaction, userId }: Writer,
  uploads: SessionUpload[],
): Promise<Known[]> {
  return selectKnown(transaction).execute({
    userId,
    sessionIds: uploads.map(({ id }) => id),
    logIds: uploads.flatMap(upload => (upload.isDeleted ? [] : logsOf(upload).map(({ id }) => id))),
  });
}
