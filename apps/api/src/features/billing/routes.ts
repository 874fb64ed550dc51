import { ApiError, apiErrors, routes, type Receipt } from '@rung/contract';
import type { Dependencies } from '../../dependencies.ts';
import { networkOf } from '../../http/network.ts';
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

  // Anyone can post a notification, and Google's quota is shared. Pub/Sub sends a refused one again.
  const lookups = createRateLimiter(db, 'store-lookup', { attempts: 600, minutes: 60 });

  function clientFor(store: Receipt['store']): StoreClient {
    const client = stores[store];
    if (!client) throw new ApiError(409, 'Subscriptions are not on sale through this store.');
    return client;
  }

  /** A failure here has the store send the notification again. */
  async function handleNotification(
    store: Receipt['store'],
    payload: string,
    network: string,
  ): Promise<void> {
    const purchase = await clientFor(store).readNotification(payload, async subscriptionId => {
      const isKnown = await isKnownSubscription(db, store, subscriptionId);
      await lookups.consume(isKnown ? subscriptionId : network);
    });
    if (!purchase) return;
    await saveRefund(db, purchase);
    const ownerId = await findOwnerId(db, purchase);
    if (!ownerId) return;
    await savePurchase(db, ownerId, purchase);
    await purchase.acknowledge?.();
  }

  router.signedIn(routes.getEntitlement, (_input, { userId }) => readEntitlement(db, userId));

  router.signedIn(routes.addPurchase, async ({ store, proof }, { userId }, { log }) => {
    await verifications.consume(userId);
    const purchase = await clientFor(store).verify(proof);
    const ownerId = await findOwnerId(db, purchase);
    if (ownerId && ownerId !== userId) throw apiErrors.subscriptionTaken();
    await saveRefund(db, purchase);
    await savePurchase(db, userId, purchase);
    // The phone acknowledges it too, and so does the store's notification.
    await purchase.acknowledge?.().catch((error: unknown) => {
      log.warn({ err: error }, 'A purchase was not acknowledged.');
    });
    return readEntitlement(db, userId);
  });

  router.public(routes.hearFromApple, async ({ signedPayload }, request) => {
    await handleNotification('apple', signedPayload, networkOf(request));
    return {};
  });

  router.public(routes.hearFromGoogle, async ({ message }, request) => {
    await handleNotification('google', message.data, networkOf(request));
    return {};
  });
}
