import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './connect.ts';
import { prepared } from './prepared.ts';

type Conflict = {
  key: PgColumn[];
  /** A row with another value here is left alone. */
  owner?: PgColumn;
};

const sent = (column: PgColumn): SQL => sql`excluded.${sql.identifier(toSnakeCase(column.name))}`;
const isInstant = (column: PgColumn): boolean => column.getSQLType().startsWith('timestamp');

function fieldFor(column: PgColumn): string {
  return `"${column.name}" ${isInstant(column) ? 'numeric' : column.getSQLType()}`;
}

function valueFor(column: PgColumn): string {
  return isInstant(column) ? `to_timestamp("${column.name}" / 1000)` : `"${column.name}"`;
}

/**
 * Gives a function that inserts or replaces whole rows. They travel as one JSON value, so that one
 * prepared statement serves for any number of them.
 */
export function upserter<Table extends PgTable>(
  table: Table,
  { key, owner }: Conflict,
): (db: Queries, rows: Table['$inferSelect'][]) => Promise<void> {
  const columns: PgColumn[] = Object.values(getTableColumns(table));
  // The raw parts come from the table's definition, and never from a request.
  const sentRows = sql`select ${sql.raw(columns.map(valueFor).join())}
    from json_to_recordset(${sql.placeholder('rows')}) as sent(${sql.raw(columns.map(fieldFor).join())})`;
  const upsert = prepared(`upsert_${getTableName(table)}`, db =>
    db
      .insert<PgTable>(table)
      .select(sentRows)
      .onConflictDoUpdate({
        target: key,
        set: Object.fromEntries(columns.map(column => [column.name, sent(column)])),
        setWhere: owner && eq(owner, sent(owner)),
      }),
  );

  return async (db, rows) => {
    if (rows.length > 0) await upsert(db).execute({ rows: JSON.stringify(rows) });
  };
}
