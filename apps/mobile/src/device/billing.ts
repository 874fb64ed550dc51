import { PRODUCT_IDS, type Receipt } from '@rung/contract';
import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Billing, SubscriptionOffer, UnpaidStatus } from '@/ports/billing';

dayjs.extend(duration);

/** Periods are ISO 8601 durations, such as P1M. */
type NativeOffer = { id: string; price: string; period: string; trial?: string | null };

/** The module in `modules/store-billing`. */
type StoreBilling = {
  getOffers: (productIds: string[]) => Promise<NativeOffer[]>;
  purchase: (
    offerId: string,
    accountId: string,
  ) => Promise<{ status: 'purchased'; proof: string } | { status: UnpaidStatus }>;
  getProofs: (asksStore: boolean) => Promise<string[]>;
  finish: (proof: string) => Promise<void>;
  addListener: (event: 'onPurchase', listener: () => void) => { remove: () => void };
};

const PERIODS: Record<string, SubscriptionOffer['period']> = { P1M: 'month', P1Y: 'year' };

const MANAGE_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Null for a plan of a length that Rung does not sell. */
function toOffer({ id, price, period: length, trial }: NativeOffer): SubscriptionOffer | null {
  const period = PERIODS[length];
  if (!period) return null;
  const trialDays = trial ? Math.round(dayjs.duration(trial).asDays()) : null;
  return { id, price, period, trialDays };
}

export function createBilling(): Billing {
  const native = requireNativeModule<StoreBilling>('StoreBilling');
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  const toReceipts = (proofs: string[]): Receipt[] =>
    [...new Set(proofs)].map(proof => ({ store, proof }));

  return {
    manageUrl: MANAGE_URLS[store],
    async getOffers() {
      const offers = await native.getOffers(PRODUCT_IDS);
      return offers.map(toOffer).filter(offer => offer !== null);
    },
    async purchase(offerId, accountId) {
      const outcome = await native.purchase(offerId, accountId);
      return outcome.status === 'purchased'
        ? { status: 'purchased', receipt: { store, proof: outcome.proof } }
        : outcome;
    },
    restore: async () => toReceipts(await native.getProofs(true)),
    getEntitlement: async () => toReceipts(await native.getProofs(false)),
    finish: ({ proof }) => native.finish(proof),
    watchPurchases(listener) {
      const subscription = native.addListener('onPurchase', listener);
      return () => subscription.remove();
    },
  };
}
