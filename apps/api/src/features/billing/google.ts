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
const STATES_WITH_ACCESS = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  state => `SUBSCRIPTION_STATE_${state}`,
);
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const subscription = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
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

export function createGoogleClient(settings: GoogleSettings): StoreClient {
  async function verify(purchaseToken: string): Promise<Purchase> {
    if (!/^\w[\w.-]{0,1999}$/.test(purchaseToken)) throw purchaseErrors.unverified();
    const url = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases/subscriptionsv2/tokens/${purchaseToken}`;
    const response = await fetchFromGoogle(url, {
      headers: { authorization: `Bearer ${await fetchAccessToken(settings)}` },
    });
    if (!response.ok) {
      const cause = new Error(`Google answered with status ${response.status}.`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) throw purchaseErrors.unverified(cause);
      throw purchaseErrors.storeUnreachable(cause);
    }

    const { subscriptionState, lineItems, linkedPurchaseToken, externalAccountIdentifiers } =
      subscription.parse(await response.json());
    const item = lineItems.find(({ productId }) => PRODUCT_IDS.includes(productId));
    // A payment that is still pending has no expiry, and grants nothing.
    if (!item?.expiryTime) throw purchaseErrors.unverified();
    const now = Date.now();
    return {
      store: 'google',
      subscriptionId: purchaseToken,
      replacesId: linkedPurchaseToken,
      accountId: externalAccountIdentifiers?.obfuscatedExternalAccountId,
      isTrial: item.offerPhase?.freeTrial !== undefined,
      // Google always gives the present state, in which a refund has already ended access.
      isRefunded: false,
      expiresAt: STATES_WITH_ACCESS.includes(subscriptionState) ? Date.parse(item.expiryTime) : now,
      paidAt: now,
    };
  }

  return {
    verify,
    // A notification is not signed, so it is only a hint to ask Google about a known purchase.
    async readNotification(payload, isKnown) {
      const purchaseToken = /"purchaseToken"\s*:\s*"([\w.-]+)"/.exec(
        Buffer.from(payload, 'base64').toString(),
      )?.[1];
      return purchaseToken && (await isKnown(purchaseToken)) ? verify(purchaseToken) : null;
    },
  };
}
