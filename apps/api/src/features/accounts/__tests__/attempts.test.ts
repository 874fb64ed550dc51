import { anAddress, anEmail, clientOf, PASSWORD, useApi } from '@test/support/http';
import { expect } from 'expect';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, before, describe, it } from 'node:test';
import { sha256 } from '../../../sha256.ts';

const times = (count, action) => Promise.all(Array.from({ length: count }, action));
const logIn = (client, email, password = PASSWORD) =>
  client.post('/auth/login', { email, password });
const requestCode = (client, email) => client.post('/auth/code/request', { email });
const verify = (client, email, code) => client.post('/auth/code/verify', { email, code });
const wrong = code => (code === '000000' ? '000001' : '000000');

describe('attempts at signing in', () => {
  const api = useApi();

  async function codeFor(client, email) {
    await requestCode(client, email);
    return api.codes.get(email);
  }

  /** Stands for attempts from many networks, each of which would cost the test a hash. */
  const countFromAll = (limit, email, count) =>
    api.query('insert into rate_limits values ($1, $2, $3)', [
      `${limit}:${sha256(email)}`,
      count,
      Date.now() + 600_000,
    ]);

  describe('after ten wrong passwords from one network', () => {
    const address = '2001:db8:aaaa:1::1';
    let email;
    before(async () => {
      ({ email } = await api.signUp());
      await times(10, () => logIn(api.stranger(address), email, 'a guess'));
    });

    it('are refused from that network', async () => {
      expect(await logIn(api.stranger(address), email)).toEqual({
        status: 429,
        body: { message: 'Too many attempts. Try again in 15 minutes.' },
      });
    });

    it('are refused from the rest of its /64', async () => {
      expect((await logIn(api.stranger('2001:db8:aaaa:1:ffff::2'), email)).status).toBe(429);
    });

    it('are refused by another instance', async () => {
      const client = clientOf(await api.startInstance(), undefined, address);

      expect((await logIn(client, email)).status).toBe(429);
    });

    it('still let the owner in', async () => {
      expect((await logIn(api.stranger(), email)).status).toBe(200);
    });
  });

  it('do not count a right password', async () => {
    const [{ email }, phone] = [await api.signUp(), api.stranger()];
    await times(10, () => logIn(phone, email));

    expect((await logIn(phone, email)).status).toBe(200);
  });

  it('count wrong passwords from a signed-in phone too', async () => {
    const ada = await api.signUp();
    const change = currentPassword =>
      ada.put('/me/password', { password: PASSWORD, currentPassword });
    await times(10, () => change('a guess'));

    expect((await change(PASSWORD)).status).toBe(429);
  });

  it('stop for everyone at 200 wrong passwords', async () => {
    const { email } = await api.signUp();
    await countFromAll('password', email, 199);

    await logIn(api.stranger(), email, 'a guess');

    expect((await logIn(api.stranger(), email)).status).toBe(429);
  });

  it('come no nearer to that ceiling for what one network is refused', async () => {
    const [{ email }, eve] = [await api.signUp(), api.stranger()];
    await countFromAll('password', email, 189);

    await times(30, () => logIn(eve, email, 'a guess'));

    expect((await logIn(api.stranger(), email)).status).toBe(200);
  });

  it('stop at 100 from a network that tries many accounts', async () => {
    const eve = api.stranger();
    await times(100, () => verify(eve, anEmail(), '123456'));

    expect((await logIn(eve, anEmail())).status).toBe(429);
  });

  it('count even when their bodies are too large to read', async () => {
    const eve = api.stranger();
    await times(100, () => logIn(eve, 'x'.repeat(5000)));

    expect((await logIn(eve, anEmail())).status).toBe(429);
  });

  describe('by code', () => {
    it('get five codes an hour on one network', async () => {
      const [email, phone] = [anEmail(), api.stranger()];
      await times(5, () => requestCode(phone, email));

      expect((await requestCode(phone, email)).status).toBe(429);
    });

    it('get 50 codes an hour on all networks together', async () => {
      const email = anEmail();
      await countFromAll('code', email, 49);
      await requestCode(api.stranger(), email);

      expect((await requestCode(api.stranger(), email)).status).toBe(429);
    });

    it('get the owner a code after a stranger has asked for five', async () => {
      const [email, eve] = [anEmail(), api.stranger()];
      await times(5, () => requestCode(eve, email));

      expect((await requestCode(api.stranger(), email)).status).toBe(200);
    });

    it('keep the owner’s code when a stranger asks for another', async () => {
      const [email, phone] = [anEmail(), api.stranger()];
      const code = await codeFor(phone, email);

      await requestCode(api.stranger(), email);

      expect((await verify(phone, email, code)).status).toBe(200);
    });

    describe('after a stranger’s twenty guesses', () => {
      const email = anEmail();
      let phone, eve, code;
      before(async () => {
        [phone, eve] = [api.stranger(), api.stranger()];
        code = await codeFor(phone, email);
        await times(20, () => verify(eve, email, wrong(code)));
      });

      it('are refused to the stranger for a day', async () => {
        expect(await verify(eve, email, code)).toEqual({
          status: 429,
          body: { message: 'Too many attempts. Try again in 24 hours.' },
        });
      });

      it('still let the owner in', async () => {
        expect((await verify(phone, email, code)).status).toBe(200);
      });
    });

    it('stop for everyone at 300 wrong codes', async () => {
      const email = anEmail();
      const code = await api.codeFor(email);
      await countFromAll('code-guess', email, 299);

      await verify(api.stranger(), email, wrong(code));

      expect((await verify(api.stranger(), email, code)).status).toBe(429);
    });
  });

  describe('with a code that could not be sent', () => {
    const brokenMail = createServer(socket => socket.end('421 Try later\r\n'));
    let brokenUrl;
    before(async () => {
      await once(brokenMail.listen(0, '127.0.0.1'), 'listening');
      const SMTP_URL = `smtp://127.0.0.1:${brokenMail.address().port}`;
      brokenUrl = await api.startInstance({ SMTP_URL, LOG_LEVEL: 'silent' });
    });
    after(() => brokenMail.close());

    it('do not count it', async () => {
      const [email, address] = [anEmail(), anAddress()];

      await times(5, () => requestCode(clientOf(brokenUrl, undefined, address), email));

      expect((await requestCode(api.stranger(address), email)).status).toBe(200);
    });

    it('keep the code that came before it', async () => {
      const [email, address] = [anEmail(), anAddress()];
      const code = await codeFor(api.stranger(address), email);

      await requestCode(clientOf(brokenUrl, undefined, address), email);

      expect((await verify(api.stranger(address), email, code)).status).toBe(200);
    });
  });
});
