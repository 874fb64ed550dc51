import type { Instant } from '@rung/domain';
import { z } from 'zod';
import { BODY_LIMITS } from './bodyLimits.ts';
import type { Route } from './route.ts';
import { emptyObject, instant, plainText } from './values.ts';

export const STORES = ['apple', 'google'] as const;

/**
 * The products in both stores. Apple applies a product's free trial to anyone who is eligible, so
 * the plans that are sold before the first session are separate products without one.
 */
export const PRODUCT_IDS = [
  'rung.coach.month',
  'rung.coach.year',
  'rung.coach.month.trial',
  'rung.coach.year.trial',
];

const entitlement = z.object({
  status: z.enum(['none', 'trial', 'active', 'expired']),
  /** When the period that was paid for ends. */
  renewsAt: instant.nullable(),
  trialUsed: z.boolean(),
});

const signed = plainText(50_000);

/** Apple's signed transaction, or Google's purchase token. */
const receipt = z.object({ store: z.enum(STORES), proof: signed });

export type Entitlement = z.output<typeof entitlement>;
export type Receipt = z.output<typeof receipt>;

export const NO_ENTITLEMENT: Entitlement = { status: 'none', renewsAt: null, trialUsed: false };

export function isEntitled({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}

export function entitlementFrom(
  purchases: { expiresAt: Instant; isTrial: boolean }[],
  now: Instant,
): Entitlement {
  const [latest] = [...purchases].sort((a, b) => b.expiresAt - a.expiresAt);
  if (!latest) return NO_ENTITLEMENT;
  // The trial is for new subscribers, so any purchase uses it up.
  if (latest.expiresAt <= now) return { status: 'expired', renewsAt: null, trialUsed: true };
  return {
    status: latest.isTrial ? 'trial' : 'active',
    renewsAt: latest.expiresAt,
    trialUsed: true,
  };
}

export const billingRoutes = {
  getEntitlement: {
    summary: 'Read the state of the subscription',
    method: 'GET',
    path: '/entitlement',
    input: emptyObject,
    reply: entitlement,
  },
  addPurchase: {
    summary: 'Verify a purchase with its store, and grant it',
    method: 'POST',
    path: '/purchases',
    bodyLimit: BODY_LIMITS.storePayload,
    input: receipt,
    reply: entitlement,
  },
  hearFromApple: {
    summary: 'Take an App Store server notification',
    method: 'POST',
    path: '/stores/apple',
    access: 'public',
    bodyLimit: BODY_LIMITS.storePayload,
    input: z.object({ signedPayload: signed }),
    reply: emptyObject,
  },
  hearFromGoogle: {
    summary: 'Take a Google Play notification, pushed by Pub/Sub',
    method: 'POST',
    path: '/stores/google',
    access: 'public',
    bodyLimit: BODY_LIMITS.storePayload,
    input: z.object({ message: z.object({ data: signed }) }),
    reply: emptyObject,
  },
} as const satisfies Record<string, Route>;
