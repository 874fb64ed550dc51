import type { Instant, Limit } from '@rung/domain';
import { sql } from 'drizzle-orm';
import { check, customType, type CheckBuilder, type PgColumn } from 'drizzle-orm/pg-core';

/** A timestamp in the database, and milliseconds in the code. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: value => new Date(value).toISOString(),
  fromDriver: value => new Date(value).getTime(),
});

export function checkWithin(name: string, column: PgColumn, { min, max }: Limit): CheckBuilder {
  return check(name, sql`${column} between ${min} and ${max}`.inlineParams());
}
