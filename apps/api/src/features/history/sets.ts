import type { EditTimes, SetLog } from '@rung/domain';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connect.ts';

// A batch or a page holds thousands of sets, and Drizzle takes longer over each value than
// PostgreSQL does. So sets travel as JSON, and a new column has to be added to both statements here.

export type SetRow = Omit<SetLog, 'editedAt'> & { editedAt: EditTimes | null };

/** A field for a query on `sessions`. */
export const SETS_OF_SESSION = sql<SetRow[]>`(
  select coalesce(json_agg(stored), '[]')
  from (
    select
      id,
      lift_id as "liftId",
      exercise_id as "exerciseId",
      round,
      side,
      method,
      reps,
      seconds,
      load_kg as "loadKg",
      case when is_unrated then '"unrated"' else to_json(effort) end as effort,
      video,
      round(date_part('epoch', logged_at) * 1000) as "loggedAt",
      edited_at as "editedAt"
    from set_logs
    where session_id = sessions.id
    order by logged_at, id
  ) as stored
)`;

export async function insertSets(
  transaction: Transaction,
  userId: string,
  sets: (SetLog & { sessionId: string })[],
): Promise<void> {
  if (sets.length === 0) return;
  await transaction.execute(sql`
    insert into set_logs (
      user_id, session_id, id, lift_id, exercise_id, round, side, method, reps, seconds, load_kg,
      effort, is_unrated,
      video, logged_at, edited_at
    )
    select
      ${userId}, "sessionId", id, "liftId", "exerciseId", round, side, method, reps, seconds, "loadKg",
      nullif(effort, 'unrated')::smallint, effort is not distinct from 'unrated',
      video, to_timestamp("loggedAt" / 1000), "editedAt"
    from json_to_recordset(${JSON.stringify(sets)}) as sent (
      "sessionId" uuid,
      id uuid,
      "liftId" text,
      "exerciseId" text,
      round smallint,
      side side,
      method set_method,
      reps smallint,
      seconds smallint,
      "loadKg" double precision,
      effort text,
      video jsonb,
      "loggedAt" double precision,
      "editedAt" jsonb
    )`);
}
