import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './connect.ts';

type Conflict = {
  key: PgColumn[];
  /** A row with another value here is left alone. */
  owner?: PgColumn;
};

const nameOf = (column: PgColumn): SQL => sql`${sql.identifier(toSnakeCase(column.name))}`;
const listOf = (parts: SQL[]): SQL => sql.join(parts, sql`, `);

function isInstant(column: PgColumn): boolean {
  return column.getSQLType().startsWith('timestamp');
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
  const fields = columns.map(
    column =>
      sql`${sql.identifier(column.name)} ${sql.raw(isInstant(column) ? 'numeric' : column.getSQLType())}`,
  );
  const values = columns.map(column =>
    isInstant(column)
      ? sql`to_timestamp(${sql.identifier(column.name)} / 1000)`
      : sql`${sql.identifier(column.name)}`,
  );

  await db.execute(sql`
    insert into ${table} (${listOf(columns.map(nameOf))})
    select ${listOf(values)} from json_to_recordset(${JSON.stringify(rows)}) as sent(${listOf(fields)})
    on conflict (${listOf(key.map(nameOf))})
    do update set ${listOf(columns.map(column => sql`${nameOf(column)} = excluded.${nameOf(column)}`))}
    where ${owner ? sql`${owner} = excluded.${nameOf(owner)}` : sql`true`}`);
}
