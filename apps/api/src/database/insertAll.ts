import { chunksOf } from '@rung/domain';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from './connect.ts';

/** Drizzle holds the process while it builds a statement, for about 10 ms at this size. */
const ROWS_PER_INSERT = 50;

/** Inserts any number of rows, even none. */
export async function insertAll<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) {
    await transaction.insert(table).values(chunk);
  }
}
