import { apiErrors, entitlementFrom, routes } from '@rung/contract';
import { fakeStore } from '../billing/fakeStore';
import { handle, type Handler } from './handler';

export const billingHandlers: Handler[] = [
  handle(routes.getEntitlement, (_input, { user }) => entitlementFrom(user.purchases, Date.now())),

  handle(routes.addPurchase, async ({ proof }, { user }) => {
    const purchase = await fakeStore.verify(proof);
    if (purchase.accountId !== user.id) throw apiErrors.subscriptionTaken();
    user.purchases = [purchase];
    return entitlementFrom(user.purchases, Date.now());
  }),
];
