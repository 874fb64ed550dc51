import { ApiError, type Receipt } from '@rung/contract';
import type { Instant } from '@rung/domain';

/** What a store has vouched for. */
export type Purchase = {
  store: Receipt['store'];
  /** The same through every renewal. */
  subscriptionId: string;
  /** An earlier subscription that this one has taken the place of. */
  replacesId?: string;
  /** The account that was signed in when it was bought. */
  accountId?: string;
  isTrial: boolean;
  /** Apple can take a refund back, and the time that was paid for then returns. */
  refund?: 'granted' | 'reversed';
  expiresAt: Instant;
  /** Orders statements that arrive late or twice. Google's are always of the present moment. */
  paidAt: Instant;
  /** Set while Google waits to hear that it was granted. After three days, it refunds. */
  acknowledge?: () => Promise<void>;
};

/** The way to ask the App Store or Google Play about a purchase. */
export type StoreClient = {
  verify: (proof: string) => Promise<Purchase>;
  /**
   * Null for a notification that is about no paid subscription of ours. One that is not signed
   * has the store asked about it, unless `beforeLookup` rejects.
   */
  readNotification: (
    payload: string,
    beforeLookup: (subscriptionId: string) => Promise<void>,
  ) => Promise<Purchase | null>;
};

export type StoreClients = Partial<Record<Receipt['store'], StoreClient>>;

export const purchaseErrors = {
  unverified: (cause?: unknown): ApiError =>
    new ApiError(422, 'The store does not recognise this purchase.', { field: 'proof', cause }),
  storeUnreachable: (cause: unknown): ApiError =>
    new ApiError(
      503,
      'The store could not be reached. Your purchase is safe, so try again shortly.',
      { cause },
    ),
};
