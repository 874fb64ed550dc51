import { hasBody, routes } from '@rung/contract';
import { blankDay } from '@rung/domain';
import { aCardioLog, anId, aSession, aSessionOf, aTarget } from '@test/support/builders';
import { anEmail, useApi } from '@test/support/http';
import { expect } from 'expect';
import { before, describe, it } from 'node:test';

const BAD_BODIES = [
  ['malformed', '{"a":', 400, /JSON/],
  ['not an object', '[]', 400, /JSON object/],
  ['deeply nested', `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400, /nested/],
  ['oversized', JSON.stringify({ a: 'x'.repeat(4 * 2 ** 20) }), 413, /larger than 4 MB/],
];

const sessionWith = changes => ({ sessions: [aSession(changes)] });
const setsWith = how => ({ sessions: [aSessionOf(aTarget(), how)] });

const BAD_VALUES = [
  ['POST', '/auth/login', { email: 'a\0@example.com', password: 'x' }, /^email/],
  ['POST', '/auth/signup', { email: anEmail(), password: 'a long\0password' }, /^password/],
  [
    'POST',
    '/readiness',
    { days: [{ ...blankDay('2027-01-04'), sleep: { value: 7, source: 'a\0b' } }] },
    /^sleep\.source/,
  ],
  ['POST', '/readiness', { days: [blankDay('2027-02-30')] }, /^date/],
  ['PUT', '/me', { weekdays: [1] }, /^weekdays/],
  ['PUT', '/me', { bellsKg: [101] }, /^bellsKg/],
  [
    'POST',
    '/enrollments',
    { id: anId(), at: 1, programId: 'none', continuesAtWeek: null },
    /^programId/,
  ],
  ['POST', '/sessions', setsWith({ loadKg: 100.5 }), /^sets\.0\.loadKg/],
  ['POST', '/sessions', setsWith({ effort: 11 }), /^sets\.0\.effort/],
  ['POST', '/sessions', setsWith({ reps: Array(1001).fill(5) }), /^sets/],
  [
    'POST',
    '/sessions',
    sessionWith({ cardio: [aCardioLog({ durationS: 36_001 })] }),
    /^cardio\.0\.durationS/,
  ],
  ['POST', '/sessions', sessionWith({ at: 1e16 }), /^at/],
  ['POST', '/sessions', sessionWith({ endedAt: 1 }), /^endedAt/],
  [
    'POST',
    '/sessions',
    sessionWith({ plan: { programId: 'first-bell-3', dayIndex: 37, enrollmentId: null } }),
    /^plan\.dayIndex/,
  ],
  ['POST', '/sessions', { sessions: Array(51).fill({}) }, /^sessions.*50/],
  ['GET', '/changes?after=99999999999', undefined, /^after/],
];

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

        expect({ path, ...reply }).toEqual({
          path,
          status,
          body: { message: expect.stringMatching(message) },
        });
      }
    });
  }

  for (const [method, path, body, message] of BAD_VALUES) {
    it(`to ${path} is refused with ${message}`, async () => {
      const reply = await user.send(method, path, body);

      expect([400, 422]).toContain(reply.status);
      expect(reply.body.message).toMatch(message);
    });
  }
});
