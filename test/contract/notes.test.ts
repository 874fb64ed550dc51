import { aChoice, aSessionOf, aTarget } from '@test/support/builders';
import { aGroupOf } from '@test/support/groups';
import { describeContract } from '@test/support/http';
import { syncInTurn, twoPhones } from '@test/support/syncingPhones';
import { expect } from 'expect';
import { it } from 'node:test';
import { saveLiftNote, saveSessionNote } from '@/application/notes';

const noteOn = (phone, sessionId) => phone.state().history.pastSession(sessionId).session.note;

describeContract('notes', api => {
  it('the later of two phones’ notes on a session stands, whichever arrives last', async () => {
    const { a, b, sessionId } = await twoPhones(api.url);
    saveSessionNote(a.context(), sessionId, 'Earlier');
    b.setClockAhead(0.001);
    saveSessionNote(b.context(), sessionId, 'Later,\non two lines');

    await syncInTurn(b, a);

    expect(noteOn(a, sessionId)).toBe('Later,\non two lines');
  });

  it('a note outlasts the other phone’s correction of a set', async () => {
    const { a, b, sessionId } = await twoPhones(api.url);
    saveSessionNote(a.context(), sessionId, 'Hot garage');
    b.correctSet(sessionId, 0, { reps: 9 });

    await syncInTurn(a, b);

    expect(noteOn(b, sessionId)).toBe('Hot garage');
  });

  it('a note that is removed on one phone goes from the other', async () => {
    const { a, b, sessionId } = await twoPhones(api.url);
    saveSessionNote(a.context(), sessionId, 'Hot garage');
    await syncInTurn(a, b);
    saveSessionNote(b.context(), sessionId, '');

    await syncInTurn(b, a);

    expect(noteOn(a, sessionId)).toBe('');
  });

  it('each phone gets the other’s note on a lift', async () => {
    const { a, b } = await twoPhones(api.url);
    saveLiftNote(a.context(), 'press', 'Elbow in');
    saveLiftNote(b.context(), 'clean', 'Use chalk');

    await syncInTurn(a, b, a);

    expect(a.state().coach.liftNotes).toEqual({ press: 'Elbow in', clean: 'Use chalk' });
  });

  it('a group’s feed has nothing of a shared session’s note', async () => {
    const group = await aGroupOf(api, ['Bo']);
    await group.share(group.ada, 10, { note: 'Sore knee' });

    const { body } = await group.bo.get(`${group.path}/feed`);

    expect(body.items).toHaveLength(1);
    expect(JSON.stringify(body)).not.toContain('Sore knee');
  });

  it('a note of 1,001 characters is refused, with the limit', async () => {
    const user = await api.signUp();

    const { body } = await user.upload(aSessionOf(aTarget(), {}, { note: 'a'.repeat(1001) }));

    expect(body.message).toContain('at most 1000 characters');
  });

  it('a note with a character that no database takes is refused', async () => {
    const user = await api.signUp();
    const choices = [aChoice('note_lift', { liftId: 'press', note: 'a\u0000b' })];

    const { body } = await user.post('/choices', { choices });

    expect(body.message).toContain('control characters');
  });
});
