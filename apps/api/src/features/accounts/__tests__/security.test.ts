import { anEmail, clientOf, PASSWORD, useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';

const times = (count, action) => Promise.all(Array.from({ length: count }, action));

describe('account security', () => {
  const api = useApi();
  const ageTokens = (userId, days) =>
    api.query(
      'update tokens set last_used_at = last_used_at - make_interval(days => $2) where user_id = $1',
      [userId, days],
    );

  it('hashes passwords with Argon2id at OWASP’s strength', async () => {
    const { id } = await api.signUp();

    const [{ password_hash }] = await api.query('select password_hash from users where id = $1', [
      id,
    ]);

    expect(password_hash.split(/[$,]/)).toEqual(
      expect.arrayContaining(['argon2id', 'm=19456', 't=2', 'p=1']),
    );
  });

  it('does not store a token as it was sent', async () => {
    const { id, token } = await api.signUp();

    const [{ hash }] = await api.query('select hash from tokens where user_id = $1', [id]);

    expect(hash).not.toContain(token);
  });

  it('does not store a code as it was sent', async () => {
    const email = anEmail();
    const code = await api.codeFor(email);

    const [{ hash }] = await api.query('select hash from login_codes where email = $1', [email]);

    expect(hash).not.toContain(code);
  });

  it('ends a token that has not been used for 90 days', async () => {
    const ada = await api.signUp();

    await ageTokens(ada.id, 91);

    expect((await ada.get('/me')).status).toBe(401);
  });

  it('keeps a token alive for as long as it is used', async () => {
    const ada = await api.signUp();
    await ageTokens(ada.id, 60);
    await ada.get('/me');

    await ageTokens(ada.id, 60);

    expect((await ada.get('/me')).status).toBe(200);
  });

  it('refuses a code after ten minutes', async () => {
    const email = anEmail();
    const code = await api.codeFor(email);

    await api.query(
      "update login_codes set expires_at = expires_at - interval '10 minutes' where email = $1",
      [email],
    );

    expect((await api.stranger().post('/auth/code/verify', { email, code })).status).toBe(401);
  });

  it('refuses a new password ten minutes after a sign-in by code', async () => {
    const email = anEmail();
    const code = await api.codeFor(email);
    const { token, user } = (await api.stranger().post('/auth/code/verify', { email, code })).body;
    await api.query(
      "update tokens set code_used_at = code_used_at - interval '10 minutes' where user_id = $1",
      [user.id],
    );

    expect(
      (await clientOf(api.url, token).put('/me/password', { password: PASSWORD })).status,
    ).toBe(403);
  });

  it('stops guesses at groups’ join codes', async () => {
    const user = await api.signUp();
    const guess = () => user.post('/groups/join', { code: 'AAAAAA', displayName: 'Eve' });
    await times(15, guess);

    expect((await guess()).status).toBe(429);
  });
});
