import { useApi, useServer } from '@test/support/http';
import { startRealApi } from '@test/support/realApi';
import { expect } from 'expect';
import express from 'express';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createGoogleClient } from '../google.ts';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const subscriptions = new Map();

const googlePlay = express()
  .post('/token', express.urlencoded(), async ({ body }, response) => {
    await jwtVerify(body.assertion, publicKey, { issuer: 'api@rung.test' });
    response.json({ access_token: 'granted' });
  })
  .get(
    '/androidpublisher/v3/applications/app.rung.mobile/purchases/subscriptionsv2/tokens/:token',
    ({ params, headers }, response) => {
      const found =
        headers.authorization === 'Bearer granted' ? (subscriptions.get(params.token) ?? 400) : 401;
      if (typeof found === 'number') response.sendStatus(found);
      else response.json(found);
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
    const isAtGoogle = (state, item = {}) =>
      subscriptions.set(token, {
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
    return { user, token, isAtGoogle, send };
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
    const { user, token, isAtGoogle, send } = await aBuyer();
    isAtGoogle('ACTIVE');
    await send();
    isAtGoogle('EXPIRED');

    await api.stranger().post('/stores/google', {
      message: {
        data: btoa(JSON.stringify({ subscriptionNotification: { purchaseToken: token } })),
      },
    });

    expect((await user.get('/entitlement')).body.status).toBe('expired');
  });
});
