import { aProfile } from '@test/support/builders';
import { anEmail, describeContract, PASSWORD } from '@test/support/http';
import { expect } from 'expect';
import { before, describe, it } from 'node:test';

describeContract('accounts', api => {
  const logIn = (email, password = PASSWORD) =>
    api.stranger().post('/auth/login', { email, password });
  const verify = (email, code, client = api.stranger()) =>
    client.post('/auth/code/verify', { email, code });
  const wrong = code => (code === '000000' ? '000001' : '000000');

  it('gives a new account a token that works', async () => {
    const ada = await api.signUp();

    expect((await ada.get('/me')).body).toEqual({
      id: ada.id,
      email: ada.email,
      isEmailConfirmed: false,
      profile: null,
    });
  });

  it('ignores letter case and spaces around an email', async () => {
    const ada = await api.signUp();

    expect((await logIn(`  ${ada.email.toUpperCase()} `)).body.user.id).toBe(ada.id);
  });

  it('refuses a second account for one email', async () => {
    const { email } = await api.signUp();

    expect(await api.stranger().post('/auth/signup', { email, password: PASSWORD })).toMatchObject({
      status: 409,
      body: { field: 'email' },
    });
  });

  it('names the limit when a password is too short', async () => {
    const reply = await api
      .stranger()
      .post('/auth/signup', { email: anEmail(), password: 'short' });

    expect(reply).toEqual({
      status: 400,
      body: { field: 'password', message: 'password: Use at least 8 characters.' },
    });
  });

  for (const [who, emailOf] of [
    ['has an account', async () => (await api.signUp()).email],
    ['has no account', anEmail],
  ]) {
    it(`does not let a wrong password show that an email ${who}`, async () => {
      expect(await logIn(await emailOf(), 'not the password')).toEqual({
        status: 401,
        body: { field: 'password', message: 'That email and password do not match.' },
      });
    });

    it(`does not let a code request show that an email ${who}`, async () => {
      const reply = await api.stranger().post('/auth/code/request', { email: await emailOf() });

      expect(reply).toEqual({ status: 200, body: {} });
    });
  }

  it('refuses to mail a list of addresses', async () => {
    expect(
      (await api.stranger().post('/auth/code/request', { email: 'a@example.com,b@example.com' }))
        .status,
    ).toBe(400);
  });

  it('signs a new user up by a code', async () => {
    const email = anEmail();

    const { body } = await verify(email, await api.codeFor(email));

    expect(body).toMatchObject({
      user: { email, isEmailConfirmed: true },
      wasPasswordCleared: false,
    });
  });

  it('takes a code that is typed with spaces', async () => {
    const email = anEmail();
    const code = await api.codeFor(email);

    expect((await verify(email, ` ${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
  });

  it('takes a code once, even from two requests at the same moment', async () => {
    const email = anEmail();
    const code = await api.codeFor(email);

    const replies = await Promise.all([verify(email, code), verify(email, code)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  for (const [wrongTries, status] of [
    [4, 200],
    [5, 401],
  ]) {
    it(`answers the right code with ${status} after ${wrongTries} wrong tries`, async () => {
      const [email, phone] = [anEmail(), api.stranger()];
      await phone.post('/auth/code/request', { email });
      const code = api.codes.get(email);
      await Promise.all(
        Array.from({ length: wrongTries }, () => verify(email, wrong(code), phone)),
      );

      expect((await verify(email, code, phone)).status).toBe(status);
    });
  }

  describe('when its owner proves an email that someone else signed up with', () => {
    let squatter;
    let proof;
    before(async () => {
      squatter = await api.signUp();
      proof = await verify(squatter.email, await api.codeFor(squatter.email));
    });

    it('signs that person out, and says why', async () => {
      expect(await squatter.get('/me')).toMatchObject({
        status: 401,
        body: { reason: 'email_confirmed' },
      });
    });

    it('ends that person’s password', async () => {
      expect((await logIn(squatter.email)).status).toBe(401);
    });

    it('tells the owner that a password was ended', () => {
      expect(proof.body.wasPasswordCleared).toBe(true);
    });
  });

  it('keeps the password when the proof comes from the signed-in phone', async () => {
    const ada = await api.signUp();

    await verify(ada.email, await api.codeFor(ada.email), ada);

    expect((await logIn(ada.email)).body.user.isEmailConfirmed).toBe(true);
  });

  it('keeps the password on later sign-ins by code', async () => {
    const ada = await api.signUp();
    await verify(ada.email, await api.codeFor(ada.email), ada);

    await verify(ada.email, await api.codeFor(ada.email));

    expect((await logIn(ada.email)).status).toBe(200);
  });

  it('ends a token at sign-out', async () => {
    const ada = await api.signUp();

    await ada.delete('/auth/token');

    expect((await ada.get('/me')).status).toBe(401);
  });

  it('keeps the rest of the profile when a part changes', async () => {
    const ada = await api.signUp();
    await ada.put('/me', { ...aProfile(), at: 1000 });

    await ada.put('/me', { goal: 'power' });

    expect((await ada.get('/me')).body.profile).toEqual(aProfile({ goal: 'power' }));
  });

  it('keeps the unit of distance when an app that has none sends the rest of the profile', async () => {
    const ada = await api.signUp();
    await ada.put('/me', { distanceUnit: 'mi', at: 1000 });

    await ada.put('/me', aProfile({ distanceUnit: undefined }));

    expect((await ada.get('/me')).body.profile.distanceUnit).toBe('mi');
  });

  it('lets the later change to the profile win, whichever arrives last', async () => {
    const ada = await api.signUp();
    await ada.put('/me', { goal: 'power', at: 2000 });

    expect((await ada.put('/me', { ...aProfile(), at: 1000 })).body.profile.goal).toBe('power');
  });

  it('ends the token of a deleted account', async () => {
    const ada = await api.signUp();

    await ada.delete('/me');

    expect((await ada.get('/me')).status).toBe(401);
  });

  it('lets nobody sign in to a deleted account', async () => {
    const ada = await api.signUp();

    await ada.delete('/me');

    expect((await logIn(ada.email)).status).toBe(401);
  });
});
