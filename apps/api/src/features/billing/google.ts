import { PRODUCT_IDS } from '@rung/contract';
import { SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { purchaseErrors, type Purchase, type StoreClient } from './purchase.ts';

type GoogleSettings = {
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
  apiUrl: string;
  packageName: string;
};

const TIMEOUT_MS = 6000;
const STATES_WITH_ACCESS = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const STATES_NEVER_PAID = ['PENDING', 'PENDING_PURCHASE_CANCELED'];
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const subscriptionSchema = z.object({
  subscriptionState: z.string().overwrite(state => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  /** A plan that lapsed and is bought again in the Play Store itself names no account, only this. */
  outOfAppPurchaseContext: z.object({ expiredPurchaseToken: z.string().optional() }).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

function failureOf({ status }: Response): Error {
  return purchaseErrors.storeUnreachable(new Error(`Google answered with status ${status}.`));
}

function fetchFromGoogle(url: string, init: RequestInit): Promise<Response> {
  return fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    (error: unknown) => {
      throw purchaseErrors.storeUnreachable(error);
    },
  );
}

// Google's own library looks for a cloud metadata server, so this signs with the key directly.
async function fetchAccessToken({ email, privateKey, tokenUrl }: GoogleSettings): Promise<string> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(privateKey);
  const response = await fetchFromGoogle(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (!response.ok) {
    throw new Error(`Google refused the service account with status ${response.status}.`);
  }
  return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
}

/** Null when Google knows of no plan of ours that was paid for with this token. */
async function findPurchase(settings: GoogleSettings, token: string): Promise<Purchase | null> {
  if (!/^\w[\w.-]{0,1999}$/.test(token)) return null;
  const purchasesUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases`;
  const headers = { authorization: `Bearer ${await fetchAccessToken(settings)}` };
  const response = await fetchFromGoogle(`${purchasesUrl}/subscriptionsv2/tokens/${token}`, {
    headers,
  });
  if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
  if (!response.ok) throw failureOf(response);

  const subscription = subscriptionSchema.parse(await response.json());
  const item = subscription.lineItems.find(({ productId }) => PRODUCT_IDS.includes(productId));
  if (!item?.expiryTime || STATES_NEVER_PAID.includes(subscription.subscriptionState)) return null;

  const acknowledge = async (): Promise<void> => {
    const url = `${purchasesUrl}/subscriptions/${item.productId}/tokens/${token}:acknowledge`;
    const reply = await fetchFromGoogle(url, { method: 'POST', headers });
    if (!reply.ok) throw failureOf(reply);
  };
  const hasAccess = STATES_WITH_ACCESS.includes(subscription.subscriptionState);
  const isUnacknowledged = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  // Google always gives the present state, in which a refund has already ended access.
  const now = Date.now();
  return {
    store: 'google',
    subscriptionId: token,
    replacesId:
      subscription.linkedPurchaseToken ??
      subscription.outOfAppPurchaseContext?.expiredPurchaseToken,
    accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    isTrial: item.offerPhase?.freeTrial !== undefined,
    expiresAt: hasAccess ? Date.parse(item.expiryTime) : now,
    paidAt: now,
    acknowledge: hasAccess && isUnacknowledged ? acknowledge : undefined,
  };
}

export function createGoogleClient(settings: GoogleSettings): StoreClient {
  return {
    async verify(token) {
      const purchase = await findPurchase(settings, token);
      if (!purchase) throw purchaseErrors.unverified();
      return purchase;
    },
    // A notification is not signed, so it is only a hint to ask Google about a purchase.
    async readNotification(payload, beforeLookup) {
      const token = /"purchaseToken"\s*:\s*"([\w.-]+)"/.exec(
        Buffer.from(payload, 'base64').toString(),
      )?.[1];
      if (!token) return null;
      await beforeLookup(token);
      return findPurchase(settings, token);
    },
  };
}
