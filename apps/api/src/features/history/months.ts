import type { Month } from '@rung/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queries } from '../../database/connect.ts';
import type { Span } from './revisions.ts';

export type UserMonth = { userId: string; month: Month };

/** For a prepared query that is run with a `UserMonth`. */
export function inMonth({ userId, at }: { userId: PgColumn; at: PgColumn }): SQL {
  const first = sql`(${sql.placeholder('month')} || '-01')::timestamp`;
  return sql`${userId} = ${sql.placeholder('userId')}
    and ${at} >= ${first} at time zone 'UTC'
    and ${at} < (${first} + interval '1 month') at time zone 'UTC'`;
}

/** The months in which an entry was added, corrected or deleted. */
export async function readChangedMonths(
  db: Queries,
  { userId, after, upTo }: Span,
): Promise<Month[]> {
  const { rows } = await db.execute<{ month: Month }>(sql`
    select distinct to_char(at at time zone 'UTC', 'YYYY-MM') as month from (
      select user_id, revision, at from sessions where ended_at is not null
      union all select user_id, revision, at from deleted_sessions where at is not null
      union all select user_id, revision, at from enrollments
      union all select user_id, revision, at from choices
    ) as entries
    where user_id = ${userId} and revision > ${after} and revision <= ${upTo}`);
  return rows.map(({ month }) => month);
}
