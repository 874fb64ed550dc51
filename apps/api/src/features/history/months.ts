import type { Instant, Month } from '@rung/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queries } from '../../database/connect.ts';
import type { Span } from './revisions.ts';

/** One user's history from an instant to the end of its month. */
export type RestOfMonth = { userId: string; month: Month; from: Instant };

/** For a prepared query that is run with a `RestOfMonth`. */
export function inMonth({ userId, at }: { userId: PgColumn; at: PgColumn }): SQL {
  return sql`${userId} = ${sql.placeholder('userId')}
    and ${at} >= to_timestamp(${sql.placeholder('from')}::numeric / 1000)
    and ${at} < ((${sql.placeholder('month')} || '-01')::timestamp + interval '1 month') at time zone 'UTC'`;
}

/** Each month in which entries were added, corrected or deleted, and where the first of them stands. */
export async function readChangedMonths(
  db: Queries,
  { userId, after, upTo }: Span,
): Promise<Map<Month, Instant>> {
  const { rows } = await db.execute<{ month: Month; first: Instant }>(sql`
    select to_char(at at time zone 'UTC', 'YYYY-MM') as month,
      (extract(epoch from min(at)) * 1000)::float8 as first
    from (
      select user_id, revision, at from sessions where ended_at is not null
      union all select user_id, revision, at from deleted_sessions where at is not null
      union all select user_id, revision, at from enrollments
      union all select user_id, revision, at from choices
    ) as entries
    where user_id = ${userId} and revision > ${after} and revision <= ${upTo}
    group by month`);
  return new Map(rows.map(({ month, first }) => [month, first]));
}
