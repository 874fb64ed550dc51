import { entitlementFrom, type Entitlement, type Receipt } from '@rung/contract';
import { and, eq, lt, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../database/connect.ts';
import { users } from '../accounts/tables.ts';
import type { Purchase } from './purchase.ts';
import { entitlements, refundedPayments } from './tables.ts';

function isSubscription(store: Receipt['store'], subscriptionId: string): SQL | undefined {
  return and(eq(entitlements.store, store), eq(entitlements.subscriptionId, subscriptionId));
}

export async function readEntitlement(db: Queryable, userId: string): Promise<Entitlement> {
  const purchases = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  return entitlementFrom(purchases, Date.now());
}

export async function isKnownSubscription(
  db: Queryable,
  store: Receipt['store'],
  subscriptionId: string,
): Promise<boolean> {
  return (await db.$count(entitlements, isSubscription(store, subscriptionId))) > 0;
}

/** The account that holds the purchase, or else the one that bought it, if that still exists. */
export async function findOwnerId(
  db: Queryable,
  { store, subscriptionId, accountId }: Purchase,
): Promise<string | undefined> {
  const [held] = await db.select().from(entitlements).where(isSubscription(store, subscriptionId));
  if (held) return held.userId;

  const buyerId = z.uuid().safeParse(accountId).data;
  if (!buyerId) return undefined;
  const [buyer] = await db.select({ id: users.id }).from(users).where(eq(users.id, buyerId));
  return buyer?.id;
}

function paymentIdOf({ subscriptionId, paidAt }: Purchase): string {
  return `${subscriptionId}/${paidAt}`;
}

export async function saveRefund(db: Queryable, purchase: Purchase): Promise<void> {
  await db
    .insert(refundedPayments)
    .values({ id: paymentIdOf(purchase) })
    .onConflictDoNothing();
}

/** A payment that was ever refunded grants nothing, whatever its receipt says. */
export async function savePurchase(
  db: Queryable,
  userId: string,
  purchase: Purchase,
): Promise<void> {
  const { store, subscriptionId, replacesId, isTrial, paidAt } = purchase;
  const wasRefunded =
    (await db.$count(refundedPayments, eq(refundedPayments.id, paymentIdOf(purchase)))) > 0;
  const period = { isTrial, paidAt, expiresAt: wasRefunded ? paidAt : purchase.expiresAt };

  const isLaterPayment = lt(entitlements.paidAt, paidAt);
  const isSamePayment = eq(entitlements.paidAt, paidAt);
  const endsLater = lt(entitlements.expiresAt, period.expiresAt);
  await db
    .insert(entitlements)
    .values({ store, subscriptionId, userId, ...period })
    .onConflictDoUpdate({
      target: [entitlements.store, entitlements.subscriptionId],
      set: period,
      // Apple's receipts do not mention a grace period, so only a refund may shorten a period.
      setWhere: or(isLaterPayment, wasRefunded ? isSamePayment : and(isSamePayment, endsLater)),
    });
  if (replacesId) {
    await db
      .update(entitlements)
      .set({ expiresAt: paidAt })
      .where(isSubscription(store, replacesId));
  }
}
