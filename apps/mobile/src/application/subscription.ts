import { isEntitled, routes, type Receipt } from '@rung/contract';
import type { SubscriptionOffer } from '@/ports/billing';
import type { TrainingState } from '@/stores/training';
import type { Subscription } from '@/types/account';
import { callApi } from './callApi';
import type { UserContext } from './context';

export function saveSubscription(
  { storage, training }: UserContext,
  changes: Partial<Subscription>,
): void {
  const subscription = { ...training.getState().subscription, ...changes };
  storage.set('subscription', subscription);
  training.setState({ subscription });
}

/** The store hears that a purchase is granted only once it is, so that it offers a lost one again. */
async function redeem(context: UserContext, receipts: Receipt[]): Promise<void> {
  for (const receipt of receipts) {
    saveSubscription(context, { entitlement: await callApi(context, routes.addPurchase, receipt) });
    await context.services.billing.finish(receipt);
  }
}

/** Whichever of the store and the API cannot be reached, the last known entitlement stands. */
export async function refreshEntitlement(context: UserContext): Promise<void> {
  const { billing, reportError } = context.services;
  await billing
    .getEntitlement()
    .then(receipts => redeem(context, receipts))
    .catch(reportError);
  const entitlement = await callApi(context, routes.getEntitlement, {}).catch(reportError);
  if (entitlement) saveSubscription(context, { entitlement });
}

export type PurchaseResult =
  'subscribed' | 'cancelled' | 'pending' | 'refused' | 'ended' | 'nothingToRestore';

function isSubscribed({ training }: UserContext): boolean {
  return isEntitled(training.getState().subscription.entitlement);
}

export async function subscribe(
  context: UserContext,
  { id }: SubscriptionOffer,
): Promise<PurchaseResult> {
  const { billing, reportError } = context.services;
  const outcome = await billing.purchase(id, context.userId).catch(reportError);
  if (!outcome) return 'refused';
  if (outcome.status !== 'purchased') return outcome.status;

  await redeem(context, [outcome.receipt]);
  return isSubscribed(context) ? 'subscribed' : 'ended';
}

export async function restorePurchases(context: UserContext): Promise<PurchaseResult> {
  await redeem(context, await context.services.billing.restore());
  return isSubscribed(context) ? 'subscribed' : 'nothingToRestore';
}

export function mayHaveTrial({ coach, subscription }: TrainingState): boolean {
  const hasTrained = coach.lastSessionDate !== null || coach.hasSeenPaywall;
  return hasTrained && !subscription.entitlement.trialUsed;
}

/** One offer for each period: the one with a trial if that is allowed, and else one without. */
export function plansAmong(offers: SubscriptionOffer[], withTrial: boolean): SubscriptionOffer[] {
  return (['year', 'month'] as const).flatMap(period => {
    const ofPeriod = offers.filter(offer => offer.period === period);
    const trial = withTrial ? ofPeriod.find(({ trialDays }) => trialDays !== null) : undefined;
    return trial ?? ofPeriod.find(({ trialDays }) => trialDays === null) ?? [];
  });
}
