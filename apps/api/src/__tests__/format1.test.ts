import { nextDay } from '@rung/domain';
import { clientOf, PASSWORD, useApi } from '@test/support/http';
import { startRealApi } from '@test/support/realApi';
import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import { before, describe, it } from 'node:test';

const fixture = name => readFileSync(`test/fixtures/format-1/${name}`, 'utf8');
const released = JSON.parse(fixture('api-replies.json'));
const groupPath = `/groups/${released.groups.groups[0].id}`;

describe('a database as the first release left it', () => {
  const api = useApi(() => startRealApi({ dump: fixture('database.sql') }));

  async function logIn(email) {
    const { body } = await api.stranger().post('/auth/login', { email, password: PASSWORD });
    return { ...clientOf(api.url, body.token), id: body.user.id };
  }

  let lifter;
  before(async () => {
    lifter = await logIn('lifter@example.com');
  });

  for (const [what, field] of [
    ['every session, set and cardio log', 'sessions'],
    ['deleted sessions deleted', 'deletedSessionIds'],
    ['every choice', 'choices'],
    ['every reading', 'days'],
    ['its epoch, so that no phone uploads everything again', 'epoch'],
    ['its revision, so that phones download from where they were', 'latest'],
  ]) {
    it(`keeps ${what}`, async () => {
      expect(await lifter.changes()).toMatchObject({ [field]: released.changes[field] });
    });
  }

  for (const [what, path, reply] of [
    ['the group', '/groups', released.groups],
    ['the shared sessions', `${groupPath}/feed`, released.feed],
    ['the leaderboard', `${groupPath}/leaderboard?today=2026-12-29`, released.leaderboard],
    ['the chat', '/ai/chat', released.chat],
    ['the analysis of a video', `/videos/${released.videoId}/analysis`, released.analysis],
    ['the subscription', '/entitlement', released.entitlement],
  ]) {
    it(`keeps ${what}`, async () => {
      expect((await lifter.get(path)).body).toMatchObject(reply);
    });
  }

  it('keeps the phone signed in', async () => {
    const phone = clientOf(api.url, JSON.parse(fixture('phone.json'))['keychain/token']);
    // The fixture ages, and a token that is not used expires.
    await api.query('update tokens set last_used_at = now()');

    expect((await phone.get('/me')).body.email).toBe('lifter@example.com');
  });

  it('keeps the bells that the lifter owns', async () => {
    expect((await lifter.get('/me')).body.profile.bellsKg).toEqual([8, 12, 16]);
  });

  it('does not charge again for a free read', async () => {
    const friend = await logIn('friend@example.com');
    const [session] = (await friend.changes()).sessions;

    const { body } = await friend.post('/ai/read', { kind: 'session', sessionId: session.id });

    expect(body.freeReadsLeft).toBe(1);
  });

  it('is in the same week of the same program', async () => {
    await lifter.post('/ai/adapt');

    const [{ state }] = await api.query('select state from coach_states where user_id = $1', [
      lifter.id,
    ]);

    expect(nextDay(state)).toMatchObject({
      program: { id: 'little-by-little-3' },
      week: 2,
      day: 2,
    });
  });

  it('keeps each lift on the same bell', async () => {
    await lifter.post('/ai/adapt');

    const [{ bells }] = await api.query(
      'select json_object_agg(lift_id, load_kg) as bells from load_progress where user_id = $1',
      [lifter.id],
    );

    expect(bells).toMatchObject({ 'goblet-squat': 16, doorstep: 12 });
  });
});
