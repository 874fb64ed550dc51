import { hasBody, routes } from '@rung/contract';
import { blankDay } from '@rung/domain';
import { aCardioLog, anId, aSession, aSessionOf, aTarget } from '@test/support/builders';
import { anEmail, clientOf, useApi } from '@test/support/http';
import { expect } from 'expect';
import { before, describe, it } from 'node:test';

const DEEP = `{"a":${'['.repeat(2000)}${']'.repeat(2000)}}`;

const BAD_BODIES = [
  ['malformed', '{"a":', 400, 'The body is not valid JSON.'],
  ['empty', '', 400, 'The body must be a JSON object.'],
  ['not an object', '[]', 400, 'The body must be a JSON object.'],
  ['deeply nested', DEEP, 400, 'The body is nested more than 12 deep.'],
];

/** Each has the field that is at fault. */
const BAD_FIELDS = [
  [
    'a null character in an email',
    'email',
    user => user.post('/auth/login', { email: 'a\0@example.com', password: 'x' }),
  ],
  [
    'a null character in a password',
    'password',
    user => user.post('/auth/signup', { email: anEmail(), password: 'a long\0password' }),
  ],
  ['a single training day', 'weekdays', user => user.put('/me', { weekdays: [1] })],
  ['a bell of 101 kg', 'bellsKg', user => user.put('/me', { bellsKg: [101] })],
  [
    'an unknown program',
    'programId',
    user =>
      user.post('/enrollments', { id: anId(), at: 1, programId: 'none', continuesAtWeek: null }),
  ],
  ['a revision too large to store', 'after', user => user.get('/changes?after=99999999999')],
];

const pastTheRetest = { programId: 'first-bell-3', dayIndex: 37, enrollmentId: null };

/** Each has the path to its fault. */
const BAD_SESSIONS = [
  ['a load of 100.5 kg', 'sets.0.loadKg', aSessionOf(aTarget(), { loadKg: 100.5 })],
  ['an effort of 11', 'sets.0.effort', aSessionOf(aTarget(), { effort: 11 })],
  ['1,001 sets', 'sets', aSession({ sets: Array(1001).fill(aSessionOf(aTarget()).sets[0]) })],
  [
    'over ten hours of cardio',
    'cardio.0.durationS',
    aSession({ cardio: [aCardioLog({ durationS: 36_001 })] }),
  ],
  ['a time too late to store', 'at', aSession({ at: 1e16 })],
  ['an end before its start', 'endedAt', aSession({ endedAt: 1 })],
  ['a day that its program lacks', 'plan.dayIndex', aSession({ plan: pastTheRetest })],
];
const BAD_DAYS = [
  [
    'a null character',
    'sleep.source',
    { ...blankDay('2027-01-04'), sleep: { value: 7, source: 'a\0b' } },
  ],
  ['the date 30 February', 'date', blankDay('2027-02-30')],
];

const refusedAt = path => ({ status: 422, body: { message: expect.stringMatching(`^${path}: `) } });

describe('bad input', () => {
  const api = useApi();
  let user;
  before(async () => {
    user = await api.subscriber();
  });

  for (const [fault, body, status, message] of BAD_BODIES) {
    it(`is refused on every route when the body is ${fault}`, async () => {
      for (const { method, path } of Object.values(routes).filter(hasBody)) {
        const reply = await user.sendRaw(method, path.replace(/:\w+/g, anId), body);

        expect({ path, ...reply }).toEqual({ path, status, body: { message } });
      }
    });
  }

  for (const [fault, field, send] of BAD_FIELDS) {
    it(`is blamed on ${field} for ${fault}`, async () => {
      expect(await send(user)).toMatchObject({ status: 400, body: { field } });
    });
  }

  for (const [fault, path, session] of BAD_SESSIONS) {
    it(`is blamed on ${path} for a session with ${fault}`, async () => {
      expect(await user.upload(session)).toEqual(refusedAt(path));
    });
  }

  for (const [fault, path, day] of BAD_DAYS) {
    it(`is blamed on ${path} for a day with ${fault}`, async () => {
      expect(await user.post('/readiness', { days: [day] })).toEqual(refusedAt(path));
    });
  }

  it('is told the limit when a batch is too long', async () => {
    const { body } = await user.upload(...Array(51).fill({}));

    expect(body.message).toMatch(/^sessions: .*50/);
  });

  for (const [fault, send, status, message] of [
    [
      'a body of XML',
      () => user.sendRaw('PUT', '/me', '<me/>', 'application/xml'),
      415,
      'The body must be JSON, or a video for a clip.',
    ],
    ['a broken escape in the path', () => user.get('/groups/%zz'), 400, 'The path is not valid.'],
    [
      'an endless id in the path',
      () => user.get(`/groups/${'a'.repeat(200)}`),
      414,
      'The path is too long.',
    ],
    [
      'an endless token',
      () => clientOf(api.url, 'a'.repeat(20_000)).get('/me'),
      431,
      'The headers are too large.',
    ],
  ]) {
    it(`is answered in our own words for ${fault}`, async () => {
      expect(await send()).toEqual({ status, body: { message } });
    });
  }
});
