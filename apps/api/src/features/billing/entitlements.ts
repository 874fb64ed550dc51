import { entitlementFrom, isEntitled, type Entitlement, type Receipt } from '@rung/contract';
import type { Instant } from '@rung/domain';
import { and, eq, gt, lt, lte, ne, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database, Queryable, Transaction } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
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

export async function hasSubscription(db: Queryable, userId: string): Promise<boolean> {
  return isEntitled(await readEntitlement(db, userId));
}

export async function isKnownSubscription(
  db: Queryable,
  store: Receipt['store'],
  subscriptionId: string,
): Promise<boolean> {
  return (await db.$count(entitlements, isSubscription(store, subscriptionId))) > 0;
}

/** The account that was signed in for the payment, if it still exists. */
async function findBuyerId(db: Queryable, { accountId }: Purchase): Promise<string | undefined> {
  const buyerId = z.uuid().safeParse(accountId).data;
  if (!buyerId) return undefined;
  const [buyer] = await db.select({ id: users.id }).from(users).where(eq(users.id, buyerId));
  return buyer?.id;
}

/**
 * The account that made the latest payment, since Apple keeps a subscription's id when a lapsed
 * plan is bought again. Failing that, the account that holds it, or held the one that it replaces.
 */
export async function findOwnerId(db: Queryable, purchase: Purchase): Promise<string | undefined> {
  const { store, subscriptionId, replacesId, paidAt } = purchase;
  const [held] = await db.select().from(entitlements).where(isSubscription(store, subscriptionId));
  if (held && held.paidAt > paidAt) return held.userId;

  const ownerId = (await findBuyerId(db, purchase)) ?? held?.userId;
  if (ownerId || !replacesId) return ownerId;
  const [replaced] = await db.select().from(entitlements).where(isSubscription(store, replacesId));
  return replaced?.userId;
}

function paymentIdOf({ subscriptionId, paidAt }: Purchase): string {
  return `${subscriptionId}/${paidAt}`;
}

/** Records a refund or its reversal, if the purchase tells of one. */
export async function saveRefund(db: Queryable, purchase: Purchase): Promise<void> {
  const id = paymentIdOf(purchase);
  if (purchase.refund === 'granted') {
    await db.insert(refundedPayments).values({ id }).onConflictDoNothing();
  } else if (purchase.refund === 'reversed') {
    await db.delete(refundedPayments).where(eq(refundedPayments.id, id));
  }
}

async function endBy(
  transaction: Transaction,
  end: Instant,
  which: SQL | undefined,
): Promise<void> {
  await transaction
    .update(entitlements)
    .set({ expiresAt: end })
    .where(and(which, gt(entitlements.expiresAt, end)));
}

/** One subscription serves one account, so whoever held it before this payment loses it. */
async function takeFromEarlierOwner(
  transaction: Transaction,
  userId: string,
  { store, subscriptionId, paidAt }: Purchase,
): Promise<void> {
  const isEarlierOwners = and(
    isSubscription(store, subscriptionId),
    ne(entitlements.userId, userId),
    lte(entitlements.paidAt, paidAt),
  );
  await endBy(transaction, paidAt, isEarlierOwners);
  await transaction.update(entitlements).set({ subscriptionId: null }).where(isEarlierOwners);
}

/** A payment that stands refunded grants nothing, whatever its receipt says. */
async function savePeriod(
  transaction: Transaction,
  userId: string,
  purchase: Purchase,
): Promise<void> {
  const { store, subscriptionId, isTrial, paidAt } = purchase;
  const wasRefunded =
    (await transaction.$count(refundedPayments, eq(refundedPayments.id, paymentIdOf(purchase)))) >
    0;
  const period = { isTrial, paidAt, expiresAt: wasRefunded ? paidAt : purchase.expiresAt };

  const isLaterPayment = lt(entitlements.paidAt, paidAt);
  const isSamePayment = eq(entitlements.paidAt, paidAt);
  const endsLater = lt(entitlements.expiresAt, period.expiresAt);
  await transaction
    .insert(entitlements)
    .values({ store, subscriptionId, userId, ...period })
    .onConflictDoUpdate({
      target: [entitlements.store, entitlements.subscriptionId],
      set: period,
      // Apple's receipts do not mention a grace period, so only a refund may shorten a period.
      setWhere: or(isLaterPayment, wasRefunded ? isSamePayment : and(isSamePayment, endsLater)),
    });
}

export function savePurchase(db: Database, userId: string, purchase: Purchase): Promise<void> {
  const { store, replacesId, paidAt } = purchase;
  return inTransaction(db, async transaction => {
    await takeFromEarlierOwner(transaction, userId, purchase);
    await savePeriod(transaction, userId, purchase);
    if (replacesId) await endBy(transaction, paidAt, isSubscription(store, replacesId));
  });
}
