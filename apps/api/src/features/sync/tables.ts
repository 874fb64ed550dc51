import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables.ts';

/** Epochs that a phone has shown to have lost writes, so that each restore is acted on once. */
export const restoredEpochs = pgTable(
  'restored_epochs',
  { userId: userReference(), epoch: uuid().notNull() },
  table => [primaryKey({ columns: [table.userId, table.epoch] })],
);
