import { fakeReceipt } from '@dev/billing/fakeBilling';
import { routes } from '@rung/contract';
import { anId, aSession } from '@test/support/builders';
import { callRoute, useApi } from '@test/support/http';
import { expect } from 'expect';
import { before, describe, it } from 'node:test';
import { aFullAccount, rowsByTable } from './fullAccount.ts';

/** The input with which another user would try to reach Ada's rows. */
const INTRUSIONS = {
  updateMe: ({ profileChange }) => ({ ...profileChange, goal: 'power' }),
  setPassword: () => ({ password: 'taken over at last' }),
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
  read: ({ session }) => ({ kind: 'session', sessionId: session.id }),
  chat: () => ({ text: 'what did I do last session' }),
  addPurchase: ({ user }) => fakeReceipt(user.id, { days: -1 }),
  getAnalysis: ({ videoId }) => ({ id: videoId }),
};

/** Any other route gets the ids of Ada's group, her place in it and her session. */
function intrusion(name, ada) {
  const ids = { id: ada.groupId, memberId: ada.memberId, sessionId: ada.session.id };
  return INTRUSIONS[name]?.(ada) ?? { ...ids, name: 'Mine', displayName: 'Eve', isBlocked: true };
}

describe('one user’s data', () => {
  const api = useApi();
  let ada;
  let adasRows;
  before(async () => {
    ada = await aFullAccount(api);
    adasRows = Object.values(await rowsByTable(api)).flat();
  });

  for (const [name, route] of Object.entries(routes).filter(
    ([, { access }]) => access !== 'public',
  )) {
    it(`is closed to ${name} without a token`, async () => {
      expect((await callRoute(api.stranger(), route, intrusion(name, ada))).status).toBe(401);
    });

    it(`is neither read nor changed by ${name} with another user’s token`, async () => {
      const reply = await callRoute(await api.subscriber(), route, intrusion(name, ada));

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
    const { user, friend } = await aFullAccount(api);
    expect(await tablesWhere(rows => rows.length === 0)).toEqual([]);

    await user.delete('/me');
    await friend.delete('/me');

    expect(await tablesWhere(rows => rows.length > 0)).toEqual([]);
  });
});
