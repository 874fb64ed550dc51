import type { Receipt } from '@rung/contract';
import { DAY_MS } from '@rung/domain';
import type { Billing, SubscriptionOffer } from '@/ports/billing';

export const STORE_OUTCOMES = [
  'approves',
  'approves-later',
  'cancels',
  'refuses',
  'times-out',
] as const;

export type FakeBilling = Billing & { outcome: (typeof STORE_OUTCOMES)[number] };

const OFFERS: SubscriptionOffer[] = [
  { id: 'rung.coach.year', period: 'year', price: '$59.99', trialDays: null },
  { id: 'rung.coach.month', period: 'month', price: '$7.99', trialDays: null },
  { id: 'rung.coach.year.trial', period: 'year', price: '$59.99', trialDays: 7 },
  { id: 'rung.coach.month.trial', period: 'month', price: '$7.99', trialDays: 7 },
];

const DAYS_IN = { month: 30, year: 365 };
const TIMEOUT_MS = 3000;
const APPROVAL_MS = 10_000;

export function fakeReceipt(
  accountId: string,
  { days, isTrial = false }: { days: number; isTrial?: boolean },
): Receipt {
  return {
    store: 'apple',
    proof: ['fake', accountId, isTrial, Date.now() + days * DAY_MS].join(),
  };
}

export function createFakeBilling(): FakeBilling {
  let owned: Receipt[] = [];
  const listeners = new Set<() => void>();

  function charge({ period, trialDays }: SubscriptionOffer, accountId: string): Receipt {
    const freeDays = owned.length > 0 ? null : trialDays;
    const receipt = fakeReceipt(accountId, {
      days: freeDays ?? DAYS_IN[period],
      isTrial: freeDays !== null,
    });
    owned = [...owned, receipt];
    return receipt;
  }

  async function answer<Value>(value: () => Value): Promise<Value> {
    if (billing.outcome !== 'times-out') return value();
    await new Promise(resolve => setTimeout(resolve, TIMEOUT_MS));
    throw new Error('The store did not answer.');
  }

  const billing: FakeBilling = {
    outcome: 'approves',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    // Like the real stores, it offers a trial only to someone who has never subscribed.
    getOffers: () =>
      answer(() => OFFERS.map(offer => (owned.length > 0 ? { ...offer, trialDays: null } : offer))),
    purchase: (offerId, accountId) =>
      answer(() => {
        const offer = OFFERS.find(({ id }) => id === offerId);
        if (!offer) throw new Error('The store does not sell this plan.');
        if (billing.outcome === 'refuses') return { status: 'refused' };
        if (billing.outcome === 'cancels') return { status: 'cancelled' };
        if (billing.outcome === 'approves') {
          return { status: 'purchased', receipt: charge(offer, accountId) };
        }

        setTimeout(() => {
          charge(offer, accountId);
          listeners.forEach(listener => listener());
        }, APPROVAL_MS);
        return { status: 'pending' };
      }),
    restore: () => answer(() => owned),
    getEntitlement: () => answer(() => owned),
    finish: () => Promise.resolve(),
    watchPurchases(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return billing;
}
