import { routes, type Receipt } from '@rung/contract';
import type { Subscription } from '@/data/local/schema';
import type { Offer, PurchaseOutcome } from '@/ports/billing';
import type { TrainingState } from '@/stores/training';
import { callApi } from './account/callApi';
import type { UserContext } from './context';

export function keepSubscription(
  { shelf, training }: UserContext,
  changes: Partial<Subscription>,
): void {
  const subscription = { ...training.getState().subscription, ...changes };
  shelf.set('subscription', subscription);
  training.setState({ subscription });
}

/** The store hears that a purchase is granted only once it is, so that it offers a lost one again. */
async function redeem(context: UserContext, receipts: Receipt[]): Promise<void> {
  for (const receipt of receipts) {
    keepSubscription(context, { entitlement: await callApi(context, routes.addPurchase, receipt) });
    await context.services.billing.finish(receipt);
  }
}

/** Whichever of the store and the API cannot be reached, the last known entitlement stands. */
export async function refreshEntitlement(context: UserContext): Promise<void> {
  await context.services.billing
    .getEntitlement()
    .then(receipts => redeem(context, receipts))
    .catch(() => null);
  const entitlement = await callApi(context, routes.getEntitlement, {}).catch(() => null);
  if (entitlement) keepSubscription(context, { entitlement });
}

export async function subscribe(
  context: UserContext,
  { id }: Offer,
): Promise<PurchaseOutcome['status'] | 'refused'> {
  const outcome = await context.services.billing.purchase(id, context.userId).catch(() => null);
  if (outcome?.status === 'purchased') await redeem(context, [outcome.receipt]);
  return outcome?.status ?? 'refused';
}

export async function restorePurchases(context: UserContext): Promise<void> {
  await redeem(context, await context.services.billing.restore());
}

export function mayHaveTrial({ coach, subscription }: TrainingState): boolean {
  const hasTrained = coach.lastSessionDate !== null || coach.hasSeenPaywall;
  return hasTrained && !subscription.entitlement.trialUsed;
}

/** One offer for each period: the one with a trial if that is allowed, and else one without. */
export function plansAmong(offers: Offer[], withTrial: boolean): Offer[] {
  return (['year', 'month'] as const).flatMap(period => {
    const ofPeriod = offers.filter(offer => offer.period === period);
    const trial = withTrial ? ofPeriod.find(({ trialDays }) => trialDays !== null) : undefined;
    return trial ?? ofPeriod.find(({ trialDays }) => trialDays === null) ?? [];
  });
}
