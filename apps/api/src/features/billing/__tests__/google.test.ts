import { useApi, useServer } from '@test/support/http';
import { startRealApi } from '@test/support/realApi';
import { expect } from 'expect';
import express from 'express';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createGoogleClient } from '../google.ts';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const PURCHASES = '/androidpublisher/v3/applications/app.rung.mobile/purchases';
const subscriptions = new Map();
const acknowledgements = [];
const failsToAcknowledge = new Set();

const googlePlay = express()
  .post('/token', express.urlencoded(), async ({ body }, response) => {
    await jwtVerify(body.assertion, publicKey, { issuer: 'api@rung.test' });
    response.json({ access_token: 'granted' });
  })
  .use(({ headers }, response, next) =>
    headers.authorization === 'Bearer granted' ? next() : response.sendStatus(401),
  )
  .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params: { token } }, response) => {
    const found = subscriptions.get(token) ?? 400;
    const state = acknowledgements.includes(token) ? 'ACKNOWLEDGED' : 'PENDING';
    if (typeof found === 'number') response.sendStatus(found);
    else response.json({ ...found, acknowledgementState: `ACKNOWLEDGEMENT_STATE_${state}` });
  })
  .post(
    `${PURCHASES}/subscriptions/rung.coach.year/tokens/:token\\:acknowledge`,
    ({ params: { token } }, response) => {
      if (failsToAcknowledge.has(token)) return response.sendStatus(503);
      acknowledgements.push(token);
      response.sendStatus(204);
    },
  );

describe('a Google Play purchase', () => {
  const google = useServer(googlePlay);
  const api = useApi(() => {
    const client = createGoogleClient({
      email: 'api@rung.test',
      privateKey,
      tokenUrl: `${google.url}/token`,
      apiUrl: google.url,
      packageName: 'app.rung.mobile',
    });
    return startRealApi({ stores: { google: client } });
  });

  async function aBuyer() {
    const user = await api.signUp();
    const token = randomUUID();
    const isAtGoogle = (state, item = {}, origin = {}) =>
      subscriptions.set(token, {
        ...origin,
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [
          {
            productId: 'rung.coach.year',
            expiryTime: new Date(Date.now() + 86_400_000).toISOString(),
            ...item,
          },
        ],
      });
    const send = (sender = user) => sender.post('/purchases', { store: 'google', proof: token });
    const notify = (pubSub = api.stranger()) =>
      pubSub.post('/stores/google', {
        message: {
          data: btoa(JSON.stringify({ subscriptionNotification: { purchaseToken: token } })),
        },
      });
    return {
      user,
      token,
      isAtGoogle,
      send,
      notify,
      inApp: { externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id } },
      readStatus: async () => (await user.get('/entitlement')).body.status,
      timesAcknowledged: () => acknowledgements.filter(other => other === token).length,
    };
  }

  for (const [state, status] of [
    ['ACTIVE', 'active'],
    ['IN_GRACE_PERIOD', 'active'],
    ['CANCELED', 'active'],
    ['ON_HOLD', 'expired'],
    ['EXPIRED', 'expired'],
  ]) {
    it(`that is ${state} gives "${status}"`, async () => {
      const { isAtGoogle, send } = await aBuyer();
      isAtGoogle(state);

      expect((await send()).body.status).toBe(status);
    });
  }

  it('in its free phase is a trial', async () => {
    const { isAtGoogle, send } = await aBuyer();
    isAtGoogle('ACTIVE', { offerPhase: { freeTrial: {} } });

    expect((await send()).body.status).toBe('trial');
  });

  it('that Google does not know is refused', async () => {
    expect((await (await aBuyer()).send()).status).toBe(422);
  });

  it('is not blamed when Google is down', async () => {
    const { token, send } = await aBuyer();
    subscriptions.set(token, 503);

    expect((await send()).status).toBe(503);
  });

  it('that names no account stays with the first to send it', async () => {
    const { isAtGoogle, send } = await aBuyer();
    isAtGoogle('ACTIVE');
    await send();

    expect((await send(await api.signUp())).status).toBe(409);
  });

  it('ends when Google gives notice of a refund', async () => {
    const { isAtGoogle, send, notify, readStatus } = await aBuyer();
    isAtGoogle('ACTIVE');
    await send();
    isAtGoogle('EXPIRED');

    await notify();

    expect(await readStatus()).toBe('expired');
  });

  it('is acknowledged once, however often it is sent', async () => {
    const { isAtGoogle, send, timesAcknowledged } = await aBuyer();
    isAtGoogle('ACTIVE');

    await send();
    await send();

    expect(timesAcknowledged()).toBe(1);
  });

  it('is granted to the phone that sent it though Google fails to take the acknowledgement', async () => {
    const { token, isAtGoogle, send } = await aBuyer();
    isAtGoogle('ACTIVE');
    failsToAcknowledge.add(token);

    expect((await send()).body.status).toBe('active');
  });

  it('that is still pending uses up no trial', async () => {
    const { isAtGoogle, inApp, notify, readStatus } = await aBuyer();
    isAtGoogle('PENDING', {}, inApp);

    await notify();

    expect(await readStatus()).toBe('none');
  });

  describe('that clears while the app is closed', () => {
    async function aClearedPurchase() {
      const buyer = await aBuyer();
      buyer.isAtGoogle('ACTIVE', {}, buyer.inApp);
      return buyer;
    }

    it('is granted', async () => {
      const { notify, readStatus } = await aClearedPurchase();

      await notify();

      expect(await readStatus()).toBe('active');
    });

    it('is acknowledged', async () => {
      const { notify, timesAcknowledged } = await aClearedPurchase();

      await notify();

      expect(timesAcknowledged()).toBe(1);
    });

    it('has Google give notice again if the acknowledgement fails', async () => {
      const { token, notify } = await aClearedPurchase();
      failsToAcknowledge.add(token);

      expect((await notify()).status).toBe(503);
    });

    it('is left for Google to refund if its account is gone', async () => {
      const { user, notify, timesAcknowledged } = await aClearedPurchase();
      await user.delete('/me');

      await notify();

      expect(timesAcknowledged()).toBe(0);
    });
  });

  it('that is made again in the Play Store goes to the account whose plan lapsed', async () => {
    const lapsed = await aBuyer();
    lapsed.isAtGoogle('EXPIRED');
    await lapsed.send();
    const again = await aBuyer();
    again.isAtGoogle(
      'ACTIVE',
      {},
      { outOfAppPurchaseContext: { expiredPurchaseToken: lapsed.token } },
    );

    await again.notify();

    expect(await lapsed.readStatus()).toBe('active');
  });

  it('is looked up at most 600 times an hour for whoever posts notices of it', async () => {
    const { notify } = await aBuyer();
    const stranger = api.stranger();
    await notify(stranger);
    await api.query(`update rate_limits set points = 600 where key like 'store-lookup%'`);

    expect((await notify(stranger)).status).toBe(429);
  });

  it('that Google does not know is not asked for again by Pub/Sub', async () => {
    expect((await (await aBuyer()).notify()).status).toBe(200);
  });
});
