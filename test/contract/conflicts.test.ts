import { describeContract } from '@test/support/http';
import { syncInTurn, twoPhones } from '@test/support/syncingPhones';
import { expect } from 'expect';
import { describe, it } from 'node:test';
import { changeProfile } from '@/application/choices';
import { saveRestingHeartRate, saveSleep } from '@/application/readiness';

describeContract('changes on two phones', api => {
  it('a retry after a lost reply does not undo the other phone’s correction', async () => {
    const { a, b } = await twoPhones(api.url);
    const id = a.train();
    await a.syncLosingTheReply();
    await b.sync();
    b.correctSet(id, 0, { reps: 9 });

    await syncInTurn(b, a);

    expect(a.repsIn(id)).toEqual([9, 5]);
  });

  it('one phone’s reps and the other’s effort both stay in a set', async () => {
    const { a, b, sessionId, client } = await twoPhones(api.url);
    a.correctSet(sessionId, 0, { reps: 9 });
    b.correctSet(sessionId, 0, { effort: 10 });

    await syncInTurn(a, b);

    expect((await client.changes()).sessions[0].sets[0]).toMatchObject({ reps: 9, effort: 10 });
  });

  it('a saved pulse does not undo the other phone’s corrected sleep', async () => {
    const { a, b } = await twoPhones(api.url);
    saveSleep(a.context(), 4);
    await syncInTurn(a, b);
    saveSleep(a.context(), 8);
    saveRestingHeartRate(b.context(), 58);

    await syncInTurn(a, b, a);

    expect(a.state().readiness).toMatchObject({
      sleep: { value: 8 },
      restingHeartRate: { value: 58 },
    });
  });

  it('a change of bells keeps the bell that the other phone added', async () => {
    const { a, b } = await twoPhones(api.url);
    changeProfile(b.context(), { bellsKg: [12, 16, 24] });
    changeProfile(a.context(), { bellsKg: [8, 16] });

    await syncInTurn(b, a, b);

    expect(b.state().coach.profile.bellsKg).toEqual([8, 16, 24]);
  });

  describe('when each removes one of a shared session’s two sets', () => {
    async function emptyASharedSession() {
      const { a, b, sessionId, client } = await twoPhones(api.url);
      const group = (await client.post('/groups', { name: 'Garage crew', displayName: 'Ada' }))
        .body;
      await client.put(`/groups/${group.id}/sessions/${sessionId}`);
      a.removeSet(sessionId, 0);
      b.removeSet(sessionId, 1);
      await syncInTurn(a, b);
      return { sessionId, client, group };
    }

    it('the session is deleted', async () => {
      const { sessionId, client } = await emptyASharedSession();

      expect(await client.changes()).toMatchObject({
        sessions: [],
        deletedSessionIds: [sessionId],
      });
    });

    it('it leaves the feed', async () => {
      const { client, group } = await emptyASharedSession();

      expect((await client.get(`/groups/${group.id}/feed`)).body.items).toEqual([]);
    });
  });
});
