import { isEntitled, routes, type Receipt } from '@rung/contract';
import { t } from '@/i18n';
import type { SubscriptionOffer, UnpaidStatus } from '@/ports/billing';
import type { TrainingState } from '@/stores/training';
import type { Subscription } from '@/types/account';
import { callApi } from './callApi';
import type { UserContext } from './context';
import { isTemporary } from './errors';
import { notify } from './notices';

export function saveSubscription(
  { storage, training }: UserContext,
  changes: Partial<Subscription>,
): void {
  const subscription = { ...training.getState().subscription, ...changes };
  storage.set('subscription', subscription);
  training.setState({ subscription });
}

function isSubscribed({ training }: UserContext): boolean {
  return isEntitled(training.getState().subscription.entitlement);
}

/** The store hears that a purchase is granted only once it is, so that it offers a lost one again. */
async function redeem(context: UserContext, receipt: Receipt): Promise<void> {
  const entitlement = await callApi(context, routes.addPurchase, receipt);
  if (isEntitled(entitlement) && !isSubscribed(context)) notify(context, t('paywall.welcome'));
  saveSubscription(context, { entitlement });
  await context.services.billing.finish(receipt);
}

/** Sends every receipt, whatever becomes of the others, and gives the errors of those that failed. */
async function redeemAll(context: UserContext, receipts: Receipt[]): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const receipt of receipts) {
    try {
      await redeem(context, receipt);
    } catch (error) {
      context.services.reportError(error);
      errors.push(error);
    }
  }
  return errors;
}

/** Whichever of the store and the API cannot be reached, the last known entitlement stands. */
export async function refreshEntitlement(
  context: UserContext,
): Promise<{ hasUnsentPurchase: boolean }> {
  const { billing, reportError } = context.services;
  const receipts = await billing.getEntitlement().catch(reportError);
  const errors = await redeemAll(context, receipts ?? []);
  const entitlement = await callApi(context, routes.getEntitlement, {}).catch(reportError);
  if (entitlement) saveSubscription(context, { entitlement });
  return { hasUnsentPurchase: !isSubscribed(context) && errors.some(isTemporary) };
}

export type PurchaseResult =
  UnpaidStatus | 'subscribed' | 'storeFailed' | 'unsent' | 'ended' | 'nothingToRestore';

export async function subscribe(
  context: UserContext,
  { id }: SubscriptionOffer,
): Promise<PurchaseResult> {
  const { billing, reportError } = context.services;
  const outcome = await billing.purchase(id, context.userId).catch(reportError);
  if (!outcome) return 'storeFailed';
  if (outcome.status !== 'purchased') return outcome.status;

  const errors = await redeemAll(context, [outcome.receipt]);
  if (isSubscribed(context)) return 'subscribed';
  if (errors.some(isTemporary)) return 'unsent';
  if (errors.length > 0) throw errors[0];
  return 'ended';
}

export async function restorePurchases(context: UserContext): Promise<PurchaseResult> {
  const { billing, reportError } = context.services;
  const receipts = await billing.restore().catch(reportError);
  if (!receipts) return 'storeFailed';

  const errors = await redeemAll(context, receipts);
  if (isSubscribed(context)) return 'subscribed';
  if (errors.length > 0) throw errors[0];
  return 'nothingToRestore';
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
