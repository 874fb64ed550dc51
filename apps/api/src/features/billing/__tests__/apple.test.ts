import { useApi } from '@test/support/http';
import { startRealApi } from '@test/support/realApi';
import { expect } from 'expect';
import { describe, it } from 'node:test';
import { createAppleClient } from '../apple.ts';
import { createAppleSigner } from './appleSigner.ts';

const DAY_MS = 86_400_000;
const APP = { bundleId: 'app.rung.mobile', appAppleId: 1234, environment: 'Production' };
const apple = createAppleSigner();
const store = createAppleClient({
  rootCertificates: [apple.root],
  bundleId: APP.bundleId,
  appId: APP.appAppleId,
  checksRevocation: false,
});

describe('an App Store purchase', () => {
  const api = useApi(() => startRealApi({ stores: { apple: store } }));

  async function aBuyer() {
    const user = await api.signUp();
    const boughtAt = Date.now();
    const transaction = (changes?, signer = apple) =>
      signer.sign({
        ...APP,
        productId: 'rung.coach.month',
        originalTransactionId: user.id,
        appAccountToken: user.id,
        purchaseDate: boughtAt,
        expiresDate: boughtAt + 30 * DAY_MS,
        signedDate: Date.now(),
        ...changes,
      });

    async function notify(notificationType, changes, renewal = {}) {
      const signedDate = Date.now();
      const data = {
        ...APP,
        signedTransactionInfo: await transaction(changes),
        signedRenewalInfo: await apple.sign({ ...APP, signedDate, ...renewal }),
      };
      await api.stranger().post('/stores/apple', {
        signedPayload: await apple.sign({ notificationType, signedDate, data }),
      });
    }
    const send = async (proof, sender = user) =>
      sender.post('/purchases', { store: 'apple', proof: await proof });
    return {
      user,
      transaction,
      notify,
      send,
      status: async () => (await user.get('/entitlement')).body.status,
    };
  }

  for (const [what, changes, expected] of [
    ['is paid for', {}, 'active'],
    ['is a free trial', { offerDiscountType: 'FREE_TRIAL' }, 'trial'],
    ['was made in Sandbox', { environment: 'Sandbox' }, 'active'],
    ['has expired', { expiresDate: Date.now() - 1 }, 'expired'],
    ['was refunded', { revocationDate: Date.now() }, 'expired'],
    ['is of another product', { productId: 'stickers' }, 'none'],
    ['is from another app', { bundleId: 'app.other' }, 'none'],
    ['claims to come from local testing', { environment: 'LocalTesting' }, 'none'],
  ]) {
    it(`that ${what} gives "${expected}"`, async () => {
      const { send, transaction, status } = await aBuyer();

      await send(transaction(changes));

      expect(await status()).toBe(expected);
    });
  }

  it('that someone else signed is refused', async () => {
    const { send, transaction } = await aBuyer();

    expect((await send(transaction({}, createAppleSigner()))).status).toBe(422);
  });

  it('that another account made is refused', async () => {
    const { send, transaction } = await aBuyer();

    expect((await send(transaction(), await api.signUp())).status).toBe(409);
  });

  describe('that lapsed, and is bought again from a second account', () => {
    async function aLapsedPlan() {
      const first = await aBuyer();
      const lapsed = {
        purchaseDate: Date.now() - 40 * DAY_MS,
        expiresDate: Date.now() - 10 * DAY_MS,
      };
      await first.send(first.transaction(lapsed));
      const second = await api.signUp();
      const statuses = async () => ({
        first: await first.status(),
        second: (await second.get('/entitlement')).body.status,
      });
      return { ...first, second, lapsed, again: { appAccountToken: second.id }, statuses };
    }
    const MOVED = { first: 'expired', second: 'active' };

    it('goes to the second when its phone sends the receipt', async () => {
      const { send, transaction, second, again, statuses } = await aLapsedPlan();

      await send(transaction(again), second);

      expect(await statuses()).toEqual(MOVED);
    });

    it('goes to the second when Apple gives notice first', async () => {
      const { notify, again, statuses } = await aLapsedPlan();

      await notify('SUBSCRIBED', again);

      expect(await statuses()).toEqual(MOVED);
    });

    it('stays with the second when the first sends its old receipt', async () => {
      const { send, transaction, second, lapsed, again, statuses } = await aLapsedPlan();
      await send(transaction(again), second);

      await send(transaction(lapsed));

      expect(await statuses()).toEqual(MOVED);
    });

    it('goes to the second even if its time was once given to the first', async () => {
      const { send, transaction, second, again, statuses } = await aLapsedPlan();
      await send(transaction());

      await send(transaction(again), second);

      expect(await statuses()).toEqual(MOVED);
    });
  });

  it('that a new account restored keeps renewing there, though it names the deleted one', async () => {
    const { user, send, transaction, notify } = await aBuyer();
    const newAccount = await api.signUp();
    await user.delete('/me');
    await send(transaction({ expiresDate: Date.now() - 1 }), newAccount);

    await notify('DID_RENEW', { purchaseDate: Date.now() });

    expect((await newAccount.get('/entitlement')).body.status).toBe('active');
  });

  it('comes back when Apple reverses its refund', async () => {
    const { notify, status } = await aBuyer();
    await notify('REFUND', { revocationDate: Date.now() });

    await notify('REFUND_REVERSED', {});

    expect(await status()).toBe('active');
  });

  it('is extended by a renewal', async () => {
    const { send, transaction, notify, status } = await aBuyer();
    await send(transaction({ expiresDate: Date.now() - 1 }));

    await notify('DID_RENEW', { purchaseDate: Date.now() });

    expect(await status()).toBe('active');
  });

  it('lasts through a grace period', async () => {
    const { notify, status } = await aBuyer();

    await notify(
      'DID_FAIL_TO_RENEW',
      { expiresDate: Date.now() - 1 },
      { gracePeriodExpiresDate: Date.now() + DAY_MS },
    );

    expect(await status()).toBe('active');
  });

  it('keeps its grace period when the phone sends the lapsed receipt again', async () => {
    const { send, transaction, notify, status } = await aBuyer();
    const lapsed = { expiresDate: Date.now() - 1 };
    await notify('DID_FAIL_TO_RENEW', lapsed, { gracePeriodExpiresDate: Date.now() + DAY_MS });

    await send(transaction(lapsed));

    expect(await status()).toBe('active');
  });

  it('stays refunded when its old receipt is sent again, even from a new account', async () => {
    const { user, send, transaction, notify } = await aBuyer();
    const receipt = await transaction();
    await notify('REFUND', { revocationDate: Date.now() });
    await user.delete('/me');

    expect((await send(receipt, await api.signUp())).body.status).toBe('expired');
  });

  it('is the only kind on sale when Google has no settings', async () => {
    expect(
      (await (await api.signUp()).post('/purchases', { store: 'google', proof: 'token' })).status,
    ).toBe(409);
  });
});
