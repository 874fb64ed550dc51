import { entitlementFrom, ApiError, routes, type Entitlement, type Receipt } from '@rung/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queries } from '../../database/connect.ts';
import { prepared } from '../../database/prepared.ts';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { createLimiter } from '../accounts/limits.ts';
import { users } from '../accounts/tables.ts';
import type { Purchase, Store } from './purchase.ts';
import { entitlements, refundedPayments } from './tables.ts';

function isSubscription(store: Receipt['store'], subscriptionId: string): SQL | undefined {
  return and(eq(entitlements.store, store), eq(entitlements.subscriptionId, subscriptionId));
}

/** The account that holds the purchase, or else the one that bought it, if that still exists. */
async function ownerOf(
  db: Queries,
  { store, subscriptionId, accountId }: Purchase,
): Promise<string | undefined> {
  const [held] = await db.select().from(entitlements).where(isSubscription(store, subscriptionId));
  const buyerId = z.uuid().safeParse(accountId).data;
  const buyerExists = buyerId !== undefined && (await db.$count(users, eq(users.id, buyerId))) > 0;
  return held?.userId ?? (buyerExists ? buyerId : undefined);
}

/** Remembers a refund, and says whether this payment has ever had one. */
async function noteRefund(
  db: Queries,
  { subscriptionId, paidAt, isRefunded }: Purchase,
): Promise<boolean> {
  const id = `${subscriptionId}/${paidAt}`;
  if (isRefunded) await db.insert(refundedPayments).values({ id }).onConflictDoNothing();
  return (await db.$count(refundedPayments, eq(refundedPayments.id, id))) > 0;
}

async function record(db: Queries, userId: string, purchase: Purchase): Promise<void> {
  const { store, subscriptionId, replacesId, isTrial, paidAt } = purchase;
  const wasRefunded = await noteRefund(db, purchase);
  // Apple's receipts do not mention a grace period, so only a refund may shorten a period.
  const isNews = sql`excluded.paid_at > ${entitlements.paidAt} or (excluded.paid_at = ${entitlements.paidAt}
    and (${wasRefunded} or excluded.expires_at > ${entitlements.expiresAt}))`;

  const state = { isTrial, paidAt, expiresAt: wasRefunded ? paidAt : purchase.expiresAt };
  await db
    .insert(entitlements)
    .values({ store, subscriptionId, userId, ...state })
    .onConflictDoUpdate({
      target: [entitlements.store, entitlements.subscriptionId],
      set: state,
      setWhere: isNews,
    });
  if (replacesId) {
    await db
      .update(entitlements)
      .set({ expiresAt: paidAt })
      .where(isSubscription(store, replacesId));
  }
}

const selectEntitlements = prepared('select_entitlements', db =>
  db
    .select()
    .from(entitlements)
    .where(eq(entitlements.userId, sql.placeholder('userId'))),
);

async function entitlementOf(db: Queries, userId: string): Promise<Entitlement> {
  return entitlementFrom(await selectEntitlements(db).execute({ userId }), Date.now());
}

export function serveBilling(router: Router, { db, stores }: Services): void {
  const verifications = createLimiter(db, 'purchase', { attempts: 120, minutes: 60 });

  function storeNamed(name: Receipt['store']): Store {
    const store = stores[name];
    if (!store) throw new ApiError(409, 'Subscriptions are not on sale through this store.');
    return store;
  }

  async function hearFrom(name: Receipt['store'], payload: string): Promise<Record<string, never>> {
    const isKnown = async (id: string): Promise<boolean> =>
      (await db.$count(entitlements, isSubscription(name, id))) > 0;
    const purchase = await storeNamed(name).readNotification(payload, isKnown);
    const ownerId = purchase && (await ownerOf(db, purchase));
    if (purchase && ownerId) await record(db, ownerId, purchase);
    else if (purchase) await noteRefund(db, purchase);
    return {};
  }

  router.signedIn(routes.getEntitlement, (_input, { userId }) => entitlementOf(db, userId));

  router.signedIn(routes.addPurchase, async ({ store, proof }, { userId }) => {
    await verifications.spend(userId);
    const purchase = await storeNamed(store).verify(proof);
    if (((await ownerOf(db, purchase)) ?? userId) !== userId) {
      throw new ApiError(409, 'This subscription belongs to another Rung account.');
    }
    await record(db, userId, purchase);
    return entitlementOf(db, userId);
  });

  router.public(routes.hearFromApple, ({ signedPayload }) => hearFrom('apple', signedPayload));
  router.public(routes.hearFromGoogle, ({ message }) => hearFrom('google', message.data));
}
