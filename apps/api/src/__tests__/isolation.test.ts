import { routes } from '@rung/contract';
import { anId, aSession } from '@test/support/builders';
import { useApi } from '@test/support/http';
import { expect } from 'expect';
import { before, describe, it } from 'node:test';
import { aFullAccount, rowsByTable } from './fullAccount.ts';

/** For each route, the input with which another user would try to reach Ada's rows. */
const INTRUSIONS = {
  logOut: () => ({}),
  getMe: () => ({}),
  updateMe: ({ profileChange }) => ({ ...profileChange, goal: 'power' }),
  setPassword: () => ({ password: 'taken over at last' }),
  deleteMe: () => ({}),
  listPrograms: () => ({}),
  enroll: ({ enrollment }) => ({ ...enrollment, programId: 'deep-lungs-5' }),
  uploadChoices: ({ choice }) => ({ choices: [{ ...choice, loadKg: 48 }] }),
  uploadSessions: ({ session }) => ({
    sessions: [
      { id: session.id, isDeleted: true },
      aSession({ sets: [{ ...session.sets[0], reps: 0 }] }),
      aSession({ cardio: session.cardio }),
      { ...aSession(), removedLogIds: [session.sets[1].id] },
    ],
  }),
  uploadSets: ({ session }) => ({
    sets: [{ ...session.sets[0], id: anId(), sessionId: session.id }],
  }),
  uploadReadiness: ({ day }) => ({ days: [{ ...day, score: 1 }] }),
  downloadChanges: () => ({}),
};

function call(client, { method, path }, input) {
  const filled = path.replace(/:(\w+)/g, (_, name) => input[name]);
  return client.send(method, filled, method === 'POST' || method === 'PUT' ? input : undefined);
}

describe('one user’s data', () => {
  const api = useApi();
  let ada;
  let adasRows;
  before(async () => {
    ada = await aFullAccount(api);
    adasRows = Object.values(await rowsByTable(api)).flat();
  });

  for (const [name, route] of Object.entries(routes).filter(([, { isPublic }]) => !isPublic)) {
    it(`is closed to ${name} without a token`, async () => {
      expect((await call(api.stranger(), route, INTRUSIONS[name](ada))).status).toBe(401);
    });

    it(`is neither read nor changed by ${name} with another user’s token`, async () => {
      const reply = await call(await api.signUp(), route, INTRUSIONS[name](ada));

      const idsInReply = JSON.stringify(reply.body).match(/[\da-f-]{36}/g) ?? [];
      expect(reply.status).toBeLessThan(500);
      expect(idsInReply.filter(id => adasRows.join().includes(id))).toEqual([]);
      expect(Object.values(await rowsByTable(api)).flat()).toEqual(
        expect.arrayContaining(adasRows),
      );
    });
  }
});

describe('deleting an account', () => {
  const api = useApi();

  it('empties every table that it had filled', async () => {
    const tablesWhere = async test =>
      Object.entries(await rowsByTable(api)).flatMap(([table, rows]) =>
        test(rows) ? [table] : [],
      );
    const { user } = await aFullAccount(api);
    expect(await tablesWhere(rows => rows.length === 0)).toEqual([]);

    await user.delete('/me');

    expect(await tablesWhere(rows => rows.length > 0)).toEqual([]);
  });
});
