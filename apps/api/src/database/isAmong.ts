import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Like Drizzle's `inArray`, but with one parameter however many ids there are. */
export function isAmong(column: PgColumn, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}
