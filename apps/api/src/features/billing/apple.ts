import {
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { PRODUCT_IDS } from '@rung/contract';
import { storeIsDown, unverified, type Purchase, type Store } from './purchase.ts';

type AppleSettings = {
  rootCertificates: Buffer[];
  bundleId: string;
  appId: number;
  checksRevocation: boolean;
};

/** The library vouches for the signature alone, and accepts any product, expired or refunded. */
function toPurchase(transaction: JWSTransactionDecodedPayload, graceEndsAt = 0): Purchase {
  const { originalTransactionId, productId = '', purchaseDate, expiresDate } = transaction;
  if (!PRODUCT_IDS.includes(productId) || !originalTransactionId || !purchaseDate || !expiresDate) {
    throw unverified();
  }
  return {
    store: 'apple',
    subscriptionId: originalTransactionId,
    accountId: transaction.appAccountToken?.toLowerCase(),
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    isRefunded: transaction.revocationDate !== undefined,
    expiresAt: Math.max(expiresDate, graceEndsAt),
    paidAt: purchaseDate,
  };
}

export function createAppleStore({
  rootCertificates,
  bundleId,
  appId,
  checksRevocation,
}: AppleSettings): Store {
  // App Review buys in Sandbox. The library's other two environments skip the signature.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    environment =>
      new SignedDataVerifier(rootCertificates, checksRevocation, environment, bundleId, appId),
  );

  async function withEither<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    for (const verifier of verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw storeIsDown();
      }
    }
    throw unverified();
  }

  return {
    verify: proof =>
      withEither(async verifier => toPurchase(await verifier.verifyAndDecodeTransaction(proof))),
    readNotification: payload =>
      withEither(async verifier => {
        const { signedTransactionInfo, signedRenewalInfo } =
          (await verifier.verifyAndDecodeNotification(payload)).data ?? {};
        if (!signedTransactionInfo) return null;
        const renewal = signedRenewalInfo
          ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
          : {};
        return toPurchase(
          await verifier.verifyAndDecodeTransaction(signedTransactionInfo),
          renewal.gracePeriodExpiresDate,
        );
      }),
  };
}
