import {
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { PRODUCT_IDS } from '@rung/contract';
import type { Instant } from '@rung/domain';
import { purchaseErrors, type Purchase, type StoreClient } from './purchase.ts';

type AppleSettings = {
  rootCertificates: Buffer[];
  bundleId: string;
  appId: number;
  checksRevocation: boolean;
};

/** The library vouches for the signature alone, and accepts any product, expired or refunded. */
function toPurchase(transaction: JWSTransactionDecodedPayload, graceEndsAt?: Instant): Purchase {
  const { originalTransactionId, productId, purchaseDate, expiresDate } = transaction;
  const isOurProduct = PRODUCT_IDS.some(id => id === productId);
  if (!isOurProduct || !originalTransactionId || !purchaseDate || !expiresDate) {
    throw purchaseErrors.unverified();
  }
  return {
    store: 'apple',
    subscriptionId: originalTransactionId,
    accountId: transaction.appAccountToken?.toLowerCase(),
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    refund: transaction.revocationDate === undefined ? undefined : 'granted',
    expiresAt: Math.max(expiresDate, graceEndsAt ?? expiresDate),
    paidAt: purchaseDate,
  };
}

export function createAppleClient({
  rootCertificates,
  bundleId,
  appId,
  checksRevocation,
}: AppleSettings): StoreClient {
  // App Review buys in Sandbox. The library's other two environments skip the signature.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    environment =>
      new SignedDataVerifier(rootCertificates, checksRevocation, environment, bundleId, appId),
  );

  async function inEitherEnvironment<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    const failures = [];
    for (const verifier of verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw purchaseErrors.storeUnreachable(error);
        }
        failures.push(error);
      }
    }
    throw purchaseErrors.unverified(new AggregateError(failures, 'No environment accepts it.'));
  }

  return {
    verify: proof =>
      inEitherEnvironment(async verifier =>
        toPurchase(await verifier.verifyAndDecodeTransaction(proof)),
      ),
    readNotification: payload =>
      inEitherEnvironment(async verifier => {
        const { notificationType, data } = await verifier.verifyAndDecodeNotification(payload);
        const { signedTransactionInfo, signedRenewalInfo } = data ?? {};
        if (!signedTransactionInfo) return null;
        const renewal = signedRenewalInfo
          ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
          : {};
        const purchase = toPurchase(
          await verifier.verifyAndDecodeTransaction(signedTransactionInfo),
          renewal.gracePeriodExpiresDate,
        );
        const isReversal = notificationType === 'REFUND_REVERSED';
        return isReversal ? { ...purchase, refund: 'reversed' } : purchase;
      }),
  };
}
