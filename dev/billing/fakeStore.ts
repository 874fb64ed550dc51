import { purchaseErrors, type StoreClient } from '@rung/api/src/features/billing/purchase.ts';
import { z } from 'zod';

const fakeProof = z.tuple([z.literal('fake'), z.string(), z.stringbool(), z.coerce.number()]);

/** Believes the fake billing's receipts. No setting of the real API can select it. */
export const fakeStore: StoreClient = {
  verify(proof) {
    const parsed = fakeProof.safeParse(proof.split(','));
    if (!parsed.success) return Promise.reject(purchaseErrors.unverified(parsed.error));
    const [, accountId, isTrial, expiresAt] = parsed.data;
    const now = Date.now();
    return Promise.resolve({
      store: 'apple',
      subscriptionId: accountId,
      accountId,
      isTrial,
      expiresAt,
      paidAt: now,
    });
  },
  readNotification: () => Promise.resolve(null),
};
