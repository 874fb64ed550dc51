import { STORES } from '@rung/contract';
import { boolean, index, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { userReference } from '../accounts/tables.ts';

export const store = pgEnum('store', STORES);

/** One row for each subscription, which is what ties a purchase to one account. */
export const entitlements = pgTable(
  'entitlements',
  {
    store: store().notNull(),
    /** Null once another account has bought it again. The row stays, as a plan that has ended. */
    subscriptionId: text(),
    userId: userReference(),
    isTrial: boolean().notNull(),
    expiresAt: instant().notNull(),
    paidAt: instant().notNull(),
  },
  table => [
    unique('entitlements_subscription').on(table.store, table.subscriptionId),
    index('entitlements_user').on(table.userId),
  ],
);

/** Tied to no user: an old receipt must stay worthless even after its account is deleted. */
export const refundedPayments = pgTable('refunded_payments', { id: text().primaryKey() });
