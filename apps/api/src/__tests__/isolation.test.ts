import { fakeReceipt } from '@dev/billing/fakeBilling';
import { routes } from '@rung/contract';
import { anId, aSession } from '@test/support/builders';
import { callRoute, PASSWORD, useApi } from '@test/support/http';
import { startRealApi } from '@test/support/realApi';
import { uploadClip, waitForAnalysis } from '@test/support/videos';
import { expect } from 'expect';
import { before, describe, it } from 'node:test';
import { aFullAccount, rowsByTable } from './fullAccount.ts';

/** The input with which another user would try to reach Ada's rows. */
const INTRUSIONS = {
  updateMe: ({ profileChange }) => ({ ...profileChange, goal: 'power' }),
  setPassword: () => ({ password: 'taken over at last', currentPassword: PASSWORD }),
  correctEmail: ({ user }) => ({ email: user.email, code: '000000', currentPassword: PASSWORD }),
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
  getVideo: ({ videoId }) => ({ id: videoId }),
  downloadClip: ({ videoId }) => ({ id: videoId }),
  joinGroup: ({ groupId }) => ({ id: groupId, code: '000000', displayName: 'Eve' }),
};

async function uploadAndAnalyse(client, sessionId) {
  const reply = await uploadClip(client, sessionId);
  if (reply.status === 200) await waitForAnalysis(client, reply.body.id);
  return reply;
}

/** Any other route gets the ids of Ada's group, her place in it and her session. */
function intrude(client, name, ada) {
  if (name === 'uploadVideo') return uploadAndAnalyse(client, ada.session.id);
  const ids = { id: ada.groupId, memberId: ada.memberId, sessionId: ada.session.id };
  const input = INTRUSIONS[name]?.(ada) ?? {
    ...ids,
    name: 'Mine',
    displayName: 'Eve',
    isBlocked: true,
  };
  return callRoute(client, routes[name], input);
}

describe('one user’s data', () => {
  const api = useApi(startRealApi);
  let ada;
  let adasRows;
  before(async () => {
    ada = await aFullAccount(api);
    adasRows = Object.values(await rowsByTable(api)).flat();
  });

  for (const name of Object.keys(routes).filter(key => routes[key].access !== 'public')) {
    it(`is closed to ${name} without a token`, async () => {
      expect((await intrude(api.stranger(), name, ada)).status).toBe(401);
    });

    describe(`when another user calls ${name}`, () => {
      let reply;
      before(async () => {
        reply = await intrude(await api.subscriber(), name, ada);
        // A request that is malformed or crashes would prove nothing.
        expect([400, 500]).not.toContain(reply.status);
      });

      it('is not read', () => {
        const idsInReply = JSON.stringify(reply.body).match(/[\da-f-]{36}/g) ?? [];

        expect(idsInReply.filter(id => adasRows.join().includes(id))).toEqual([]);
      });

      it('is not changed', async () => {
        const rows = Object.values(await rowsByTable(api)).flat();

        expect(rows).toEqual(expect.arrayContaining(adasRows));
      });
    });
  }
});

describe('an account that has used every feature', () => {
  const api = useApi(startRealApi);
  let account;
  before(async () => {
    account = await aFullAccount(api);
    account.rows = await rowsByTable(api);
  });

  it('has rows in every table, so that these tests miss none', () => {
    expect(Object.entries(account.rows).filter(([, rows]) => rows.length === 0)).toEqual([]);
  });

  it('has its own lift, routine, notes and import among those rows', () => {
    const stored = Object.values(account.rows).flat().join();
    const words = ['Z press', 'Before work', 'Sit tall', 'Slept badly', 'Hotel gym'];

    expect(words.filter(word => !stored.includes(word))).toEqual([]);
  });

  it('leaves no row behind when it is deleted', async () => {
    await account.user.delete('/me');
    await account.friend.delete('/me');

    expect(Object.values(await rowsByTable(api)).flat()).toEqual([]);
  });
});
