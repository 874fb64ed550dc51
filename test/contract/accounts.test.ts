import { aProfile } from '@test/support/builders';
import { anEmail, clientOf, describeContract, PASSWORD } from '@test/support/http';
import { expect } from 'expect';
import { it } from 'node:test';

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

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await api.signUp();
    const wrongPassword = await logIn(email, 'not the password');

    expect(wrongPassword.status).toBe(401);
    expect(await logIn(anEmail())).toEqual(wrongPassword);
  });

  it('answers a code request alike whether or not there is an account', async () => {
    const request = email => api.stranger().post('/auth/code/request', { email });

    expect([await request((await api.signUp()).email), await request(anEmail())]).toEqual(
      Array(2).fill({ status: 200, body: {} }),
    );
  });

  it('refuses to mail a list of addresses', async () => {
    expect(
      (await api.stranger().post('/auth/code/request', { email: 'a@example.com,b@example.com' }))
        .status,
    ).toBe(400);
  });

  it('signs a new user up by a code, typed with spaces', async () => {
    const email = anEmail();
    const code = await api.codeFor(email);

    expect((await verify(email, ` ${code.slice(0, 3)} ${code.slice(3)} `)).body).toMatchObject({
      user: { email, isEmailConfirmed: true },
      wasPasswordCleared: false,
    });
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
      const email = anEmail();
      const code = await api.codeFor(email);
      await Promise.all(Array.from({ length: wrongTries }, () => verify(email, wrong(code))));

      expect((await verify(email, code)).status).toBe(status);
    });
  }

  it('locks out someone who signed up with another person’s email, once that is proved', async () => {
    const squatter = await api.signUp();

    const proof = await verify(squatter.email, await api.codeFor(squatter.email));

    expect(proof.body.wasPasswordCleared).toBe(true);
    expect((await squatter.get('/me')).status).toBe(401);
    expect((await logIn(squatter.email)).status).toBe(401);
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

  it('replaces the old password with a new one', async () => {
    const ada = await api.signUp();

    await ada.put('/me/password', { password: 'another long one' });

    expect([
      (await logIn(ada.email)).status,
      (await logIn(ada.email, 'another long one')).status,
    ]).toEqual([401, 200]);
  });

  it('signs the other phones out when the password changes', async () => {
    const ada = await api.signUp();
    const otherPhone = clientOf(api.url, (await logIn(ada.email)).body.token);

    await ada.put('/me/password', { password: 'another long one' });

    expect([(await ada.get('/me')).status, (await otherPhone.get('/me')).status]).toEqual([
      200, 401,
    ]);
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

  it('lets the later change to the profile win, whichever arrives last', async () => {
    const ada = await api.signUp();
    await ada.put('/me', { goal: 'power', at: 2000 });

    expect((await ada.put('/me', { ...aProfile(), at: 1000 })).body.profile.goal).toBe('power');
  });

  it('forgets a deleted account', async () => {
    const ada = await api.signUp();

    await ada.delete('/me');

    expect([(await ada.get('/me')).status, (await logIn(ada.email)).status]).toEqual([401, 401]);
  });
});
