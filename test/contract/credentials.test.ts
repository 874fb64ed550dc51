import { aSessionOf, aTarget } from '@test/support/builders';
import { anEmail, clientOf, describeContract, PASSWORD } from '@test/support/http';
import { expect } from 'expect';
import { before, describe, it } from 'node:test';

const NEW_PASSWORD = 'another long one';

describeContract('credentials', api => {
  const logIn = (email, password = PASSWORD) =>
    api.stranger().post('/auth/login', { email, password });
  const verify = input => api.stranger().post('/auth/code/verify', input);
  const signInByCode = async email =>
    clientOf(api.url, (await verify({ email, code: await api.codeFor(email) })).body.token);
  const setPassword = (user, proof = {}) =>
    user.put('/me/password', { password: NEW_PASSWORD, ...proof });

  describe('the first code for an account that has a password', () => {
    it('ends nothing when the app asks to be warned', async () => {
      const { email } = await api.signUp();

      const { status } = await verify({
        email,
        code: await api.codeFor(email),
        mayClearPassword: false,
      });

      expect(status).toBe(409);
      expect((await logIn(email)).status).toBe(200);
    });

    it('stays good through the warning and five mistyped passwords', async () => {
      const { email } = await api.signUp();
      const phone = api.stranger();
      await phone.post('/auth/code/request', { email });
      const send = more =>
        phone.post('/auth/code/verify', { email, code: api.codes.get(email), ...more });
      await send({ mayClearPassword: false });
      for (let count = 0; count < 5; count += 1) await send({ password: 'a slip' });

      expect((await send({ password: PASSWORD })).status).toBe(200);
    });

    it('ends nothing when it comes with a wrong password', async () => {
      const { email } = await api.signUp();

      const reply = await verify({ email, code: await api.codeFor(email), password: 'a slip' });

      expect(reply).toMatchObject({ status: 401, body: { field: 'password' } });
      expect((await logIn(email)).status).toBe(200);
    });

    describe('given with that password', () => {
      let ada;
      before(async () => {
        ada = await api.signUp();
        await verify({ email: ada.email, code: await api.codeFor(ada.email), password: PASSWORD });
      });

      it('keeps the password', async () => {
        expect((await logIn(ada.email)).status).toBe(200);
      });

      it('leaves the first phone signed in, with its email confirmed', async () => {
        expect((await ada.get('/me')).body.isEmailConfirmed).toBe(true);
      });
    });
  });

  describe('a new password', () => {
    it('is refused to a token alone', async () => {
      expect((await setPassword(await api.signUp())).status).toBe(403);
    });

    it('is refused with a wrong current one', async () => {
      expect(await setPassword(await api.signUp(), { currentPassword: 'a guess' })).toMatchObject({
        status: 403,
        body: { field: 'currentPassword' },
      });
    });

    it('is refused with a code that was sent to another address', async () => {
      const code = await api.codeFor(anEmail());

      expect(await setPassword(await api.signUp(), { code })).toMatchObject({
        status: 403,
        body: { field: 'code' },
      });
    });

    it('is set with a fresh code, which confirms the email too', async () => {
      const ada = await api.signUp();

      await setPassword(ada, { code: await api.codeFor(ada.email) });

      expect((await logIn(ada.email, NEW_PASSWORD)).body.user.isEmailConfirmed).toBe(true);
    });

    it('is set only once with one code', async () => {
      const ada = await api.signUp();
      const code = await api.codeFor(ada.email);
      await setPassword(ada, { code });

      expect((await setPassword(ada, { code })).status).toBe(403);
    });

    it('needs nothing more straight after a sign-in by code', async () => {
      expect((await setPassword(await signInByCode(anEmail()))).status).toBe(200);
    });

    it('is set only once by one sign-in by code', async () => {
      const ada = await signInByCode(anEmail());
      await setPassword(ada);

      expect((await setPassword(ada)).status).toBe(403);
    });
  });

  describe('after a change of password', () => {
    let ada;
    let otherPhone;
    before(async () => {
      ada = await api.signUp();
      otherPhone = clientOf(api.url, (await logIn(ada.email)).body.token);
      await setPassword(ada, { currentPassword: PASSWORD });
    });

    it('takes the new one', async () => {
      expect((await logIn(ada.email, NEW_PASSWORD)).status).toBe(200);
    });

    it('refuses the old one', async () => {
      expect((await logIn(ada.email)).status).toBe(401);
    });

    it('keeps the phone that changed it signed in', async () => {
      expect((await ada.get('/me')).status).toBe(200);
    });

    it('signs the other phones out, and says why', async () => {
      expect(await otherPhone.get('/me')).toMatchObject({
        status: 401,
        body: { reason: 'password_changed' },
      });
    });
  });

  describe('a mistyped email', () => {
    const correct = async (user, email, changes = {}) =>
      user.put('/me/email', {
        email,
        code: await api.codeFor(email),
        currentPassword: PASSWORD,
        ...changes,
      });

    it('gives way to the right one, which is confirmed by its code', async () => {
      const [ada, email] = [await api.signUp(), anEmail()];

      await correct(ada, email);

      expect((await logIn(email)).body.user).toMatchObject({
        id: ada.id,
        email,
        isEmailConfirmed: true,
      });
    });

    it('gives its real owner no history once it is corrected', async () => {
      const ada = await api.signUp();
      await ada.upload(aSessionOf(aTarget()));

      await correct(ada, anEmail());

      expect((await (await signInByCode(ada.email)).changes()).sessions).toEqual([]);
    });

    for (const [field, wrong] of [
      ['currentPassword', 'a guess'],
      ['code', '000000'],
    ]) {
      it(`is not corrected with a wrong ${field}`, async () => {
        expect(await correct(await api.signUp(), anEmail(), { [field]: wrong })).toMatchObject({
          status: 403,
          body: { field },
        });
      });
    }

    it('is not corrected to that of another account', async () => {
      const [ada, bo] = [await api.signUp(), await api.signUp()];

      expect(await correct(ada, bo.email)).toMatchObject({ status: 409, body: { field: 'email' } });
    });

    it('is not corrected once it is confirmed', async () => {
      const ada = await api.signUp();
      await ada.post('/auth/code/verify', { email: ada.email, code: await api.codeFor(ada.email) });

      expect((await correct(ada, anEmail())).status).toBe(409);
    });
  });
});
