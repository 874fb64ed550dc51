import type { Receipt } from '@rung/contract';
import type { Unsubscribe } from './phone';

export type SubscriptionOffer = {
  id: string;
  period: 'month' | 'year';
  /** As the store writes it, in the user's currency. */
  price: string;
  trialDays: number | null;
};

/** A pending purchase waits for a parent's approval, or for a slow way of paying. */
export type UnpaidStatus = 'cancelled' | 'pending' | 'refused';

type PurchaseOutcome = { status: 'purchased'; receipt: Receipt } | { status: UnpaidStatus };

/** The phone's store. Each call rejects when the store fails or cannot be reached. */
export type Billing = {
  getOffers: () => Promise<SubscriptionOffer[]>;
  purchase: (offerId: string, accountId: string) => Promise<PurchaseOutcome>;
  /** Like `getEntitlement`, but may ask for the store password. */
  restore: () => Promise<Receipt[]>;
  /** Receipts for what the store account owns. Only the API can turn them into access. */
  getEntitlement: () => Promise<Receipt[]>;
  /** Tells the store that the purchase has been granted. */
  finish: (receipt: Receipt) => Promise<void>;
  /** For a renewal, or a pending purchase that has gone through. */
  watchPurchases: (listener: () => void) => Unsubscribe;
  manageUrl: string;
};
