import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './connect.ts';

type Conflict = {
  key: PgColumn[];
  /** A row with another value here is left alone. */
  owner?: PgColumn;
};

const nameOf = (column: PgColumn): string => `"${toSnakeCase(column.name)}"`;
const isInstant = (column: PgColumn): boolean => column.getSQLType().startsWith('timestamp');

function fieldFor(column: PgColumn): string {
  return `"${column.name}" ${isInstant(column) ? 'numeric' : column.getSQLType()}`;
}

function valueFor(column: PgColumn): string {
  return isInstant(column) ? `to_timestamp("${column.name}" / 1000)` : `"${column.name}"`;
}

function replacementFor(column: PgColumn): string {
  return `${nameOf(column)} = excluded.${nameOf(column)}`;
}

/**
 * Inserts or replaces whole rows. They travel as one JSON value, because building a statement
 * with a parameter for each cell takes longer than the database takes to run it.
 */
export async function upsertMany<Table extends PgTable>(
  db: Queries,
  table: Table,
  rows: Table['$inferSelect'][],
  { key, owner }: Conflict,
): Promise<void> {
  if (rows.length === 0) return;
  const columns: PgColumn[] = Object.values(getTableColumns(table));
  const isSameOwner = owner ? `${getTableName(table)}.${replacementFor(owner)}` : 'true';

  // The raw parts come from the table's definition, and never from a request.
  await db.execute(sql`
    insert into ${table} (${sql.raw(columns.map(nameOf).join())})
    select ${sql.raw(columns.map(valueFor).join())}
    from json_to_recordset(${JSON.stringify(rows)}) as sent(${sql.raw(columns.map(fieldFor).join())})
    on conflict (${sql.raw(key.map(nameOf).join())})
    do update set ${sql.raw(columns.map(replacementFor).join())} where ${sql.raw(isSameOwner)}`);
}
