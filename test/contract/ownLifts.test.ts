import { aGroupOf } from '@test/support/groups';
import { describeContract } from '@test/support/http';
import { aFreeSessionOf, anOwnLift, changed } from '@test/support/ownLifts';
import { expect } from 'expect';
import { it } from 'node:test';

describeContract('own lifts', api => {
  const save = (user, ...choices) => user.post('/choices', { choices });

  async function sharedWithBo(lift) {
    const { ada, bo, path } = await aGroupOf(api, ['Bo']);
    const session = aFreeSessionOf(lift.liftId);
    await save(ada, lift);
    await ada.upload(session);
    await ada.put(`${path}/sessions/${session.id}`);
    return { ada, bo, seenByBo: async () => (await bo.get(`${path}/feed`)).body.items[0] };
  }

  it('takes a session before its lift has arrived', async () => {
    const ada = await api.signUp();
    const session = aFreeSessionOf(anOwnLift().liftId);

    await ada.upload(session);

    expect((await ada.get('/changes')).body.sessions[0].sets).toEqual(session.sets);
  });

  for (const [fault, changes] of Object.entries({
    'a pattern that does not exist': { liftId: anOwnLift('Lift', { pattern: 'juggle' }).liftId },
    'the id of a catalogue lift': { liftId: 'press' },
    'a name of 61 letters': { name: 'a'.repeat(61) },
    'a name that cannot be seen': { name: '\u200b' },
  })) {
    it(`refuses a lift with ${fault}`, async () => {
      expect((await save(await api.signUp(), changed(anOwnLift(), changes))).status).toBe(422);
    });
  }

  it('names a shared lift in the feed as its owner spelled it', async () => {
    const lift = anOwnLift("<b>Z</b>'; --");
    const { seenByBo } = await sharedWithBo(lift);

    expect((await seenByBo()).lifts).toEqual([
      { liftId: lift.liftId, loadKg: 12, name: "<b>Z</b>'; --" },
    ]);
  });

  it('shows a new name in the feed', async () => {
    const lift = anOwnLift();
    const { ada, seenByBo } = await sharedWithBo(lift);

    await save(ada, changed(lift, { name: 'Seated press' }));

    expect((await seenByBo()).lifts[0].name).toBe('Seated press');
  });

  it('lets no other member rename it', async () => {
    const lift = anOwnLift('Z press');
    const { bo, seenByBo } = await sharedWithBo(lift);

    await save(bo, changed(lift, { name: 'Mine' }));

    expect((await seenByBo()).lifts[0].name).toBe('Z press');
  });
});
