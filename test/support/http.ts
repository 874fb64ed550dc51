import { serveOverHttp } from '@dev/api/overHttp';
import { createStandIn } from '@dev/api/standIn';
import { fakeReceipt } from '@dev/billing/fakeBilling';
import { hasBody, pathOf } from '@rung/contract';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, describe } from 'node:test';
import { joinSharedApi } from './sharedApi';

export const PASSWORD = 'a long password';

export function anEmail() {
  return `${randomUUID()}@example.com`;
}

/** In a /64 of its own, from the range that is kept for examples. */
export function anAddress() {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

/** A plain HTTP client. Each has an address of its own, so that tests share no rate limit. */
export function clientOf(url, token?, address = anAddress()) {
  async function sendRaw(method, path, body, contentType = 'application/json') {
    const headers = {
      'x-forwarded-for': address,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': contentType }),
    };
    const response = await fetch(url + path, { method, headers, body });
    return { status: response.status, body: await response.json() };
  }
  const send = (method, path, body?) => sendRaw(method, path, JSON.stringify(body));

  return {
    send,
    sendRaw,
    get: path => send('GET', path),
    post: (path, body = {}) => send('POST', path, body),
    put: (path, body = {}) => send('PUT', path, body),
    delete: path => send('DELETE', path),
    upload: (...sessions) => send('POST', '/sessions', { sessions }),
    changes: async (since = 0) => (await send('GET', `/changes?after=${since}`)).body,
  };
}

async function startStandIn() {
  const codes = new Map();
  const server = serveOverHttp(createStandIn((email, code) => codes.set(email, code))).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    codes,
    close: () => void server.close(),
  };
}

/**
 * An API for the tests of the enclosing `describe`. Other suites have their users in it too, so one
 * that reads or changes whole tables passes `startRealApi`.
 */
export function useApi(start = joinSharedApi) {
  const api = {
    stranger: (address?) => clientOf(api.url, undefined, address),
    async signUp(email = anEmail()) {
      const { token, user } = (
        await api.stranger().post('/auth/signup', { email, password: PASSWORD })
      ).body;
      return { ...clientOf(api.url, token), id: user.id, email, token };
    },
    async subscriber() {
      const user = await api.signUp();
      await user.post('/purchases', fakeReceipt(user.id, { days: 30 }));
      return user;
    },
    async codeFor(email) {
      await api.stranger().post('/auth/code/request', { email });
      return api.codes.get(email);
    },
  };
  before(async () => Object.assign(api, await start()));
  after(() => api.close());
  return api;
}

/** Holds the real API and the stand-in to the same tests. */
export function describeContract(name, defineTests) {
  describe(`${name}, on the real API`, () => defineTests(useApi()));
  describe(`${name}, on the stand-in`, () => defineTests(useApi(startStandIn)));
}

/** Calls a route of the contract, with its path filled in from the input. */
export function callRoute(client, route, input) {
  const query = hasBody(route) ? '' : `?${new URLSearchParams(input)}`;
  return client.send(
    route.method,
    pathOf(route, input) + query,
    hasBody(route) ? input : undefined,
  );
}

/** Runs an Express app on loopback for the tests of the enclosing `describe`. */
export function useServer(app) {
  const running = {};
  let server;
  before(async () => {
    server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    running.url = `http://127.0.0.1:${server.address().port}`;
  });
  after(() => server.close().closeAllConnections());
  return running;
}
