import { ApiError, apiErrors, routes, type Receipt } from '@rung/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createRateLimiter } from '../../rateLimits/rateLimiter.ts';
import {
  findOwnerId,
  isKnownSubscription,
  readEntitlement,
  savePurchase,
  saveRefund,
} from './entitlements.ts';
import type { StoreClient } from './purchase.ts';

export function serveBilling(router: Router, { db, stores }: Dependencies): void {
  const verifications = createRateLimiter(db, 'purchase', { attempts: 120, minutes: 60 });

  function clientFor(store: Receipt['store']): StoreClient {
    const client = stores[store];
    if (!client) throw new ApiError(409, 'Subscriptions are not on sale through this store.');
    return client;
  }

  async function handleNotification(store: Receipt['store'], payload: string): Promise<void> {
    const purchase = await clientFor(store).readNotification(payload, subscriptionId =>
      isKnownSubscription(db, store, subscriptionId),
    );
    if (!purchase) return;
    if (purchase.isRefunded) await saveRefund(db, purchase);
    const ownerId = await findOwnerId(db, purchase);
    if (ownerId) await savePurchase(db, ownerId, purchase);
  }

  router.signedIn(routes.getEntitlement, (_input, { userId }) => readEntitlement(db, userId));

  router.signedIn(routes.addPurchase, async ({ store, proof }, { userId }) => {
    await verifications.consume(userId);
    const purchase = await clientFor(store).verify(proof);
    const ownerId = await findOwnerId(db, purchase);
    if (ownerId && ownerId !== userId) throw apiErrors.subscriptionTaken();
    if (purchase.isRefunded) await saveRefund(db, purchase);
    await savePurchase(db, userId, purchase);
    return readEntitlement(db, userId);
  });

  router.public(routes.hearFromApple, async ({ signedPayload }) => {
    await handleNotification('apple', signedPayload);
    return {};
  });

  router.public(routes.hearFromGoogle, async ({ message }) => {
    await handleNotification('google', message.data);
    return {};
  });
}
