import { EXERCISE_IDS } from '@rung/domain';
import { aCardioLog, anId, aSessionOf, aTarget, MONDAY } from '@test/support/builders';
import { clientOf, describeContract, PASSWORD } from '@test/support/http';
import { expect } from 'expect';
import { it } from 'node:test';

const plan = { programId: 'first-bell-3', dayIndex: 0, enrollmentId: null };
const aFullSession = (changes?) =>
  aSessionOf(
    aTarget({ loadKg: 15.88 }),
    {},
    { plan, readiness: 58, cardio: [aCardioLog()], ...changes },
  );
const editOf = (session, changes) => ({ ...session, sets: [], cardio: [], ...changes });

describeContract('syncing sessions', api => {
  async function userWithSession() {
    const user = await api.signUp();
    const session = aFullSession();
    await user.upload(session);
    return {
      user,
      session,
      storedReps: async () => (await user.changes()).sessions[0].sets.map(({ reps }) => reps),
    };
  }

  it('gives a session back exactly as it was sent', async () => {
    const { user, session } = await userWithSession();

    expect((await user.changes()).sessions).toEqual([session]);
  });

  it('takes a set of every exercise in the catalogue', async () => {
    const user = await api.signUp();
    const sets = EXERCISE_IDS.flatMap(liftId => aSessionOf(aTarget({ liftId })).sets);

    const reply = await user.upload(aFullSession({ sets }));

    expect(reply.body.results).toEqual([{ refusal: null }]);
  });

  it('stores a session once, however often it is sent', async () => {
    const { user, session } = await userWithSession();

    await Promise.all([user.upload(session), user.upload(session)]);

    expect((await user.changes()).sessions).toEqual([session]);
  });

  it('has nothing new for a phone after a repeat', async () => {
    const { user, session } = await userWithSession();

    await user.post('/sessions', { sessions: [session], hasEditTimes: true });

    expect((await user.changes()).latest).toBe(1);
  });

  it('refuses a later start than the session’s stored end', async () => {
    const { user, session } = await userWithSession();
    const later = session.endedAt + 1;
    const edit = { ...session, startedAt: later, endedAt: later, editedAt: { startedAt: MONDAY } };

    const reply = await user.post('/sessions', { sessions: [edit], hasEditTimes: true });

    expect(reply.body.message).toBe('A session cannot end before it starts.');
  });

  it('ends other tokens when a phone has seen a write that it does not have', async () => {
    const user = await api.signUp();
    const { token } = (
      await api.stranger().post('/auth/login', { email: user.email, password: PASSWORD })
    ).body;

    await clientOf(api.url, token).get(`/changes?lastWriteId=${anId()}`);

    expect((await user.get('/me')).status).toBe(401);
  });

  it('saves the good sessions of a batch that has a bad one', async () => {
    const user = await api.signUp();
    const good = aFullSession();

    await user.upload(aSessionOf(aTarget(), { reps: [501] }), good);

    expect((await user.changes()).sessions).toEqual([good]);
  });

  it('refuses a session under the id of another user’s', async () => {
    const { session } = await userWithSession();

    const reply = await (await api.signUp()).upload(editOf(session, {}));

    expect(reply.body.message).toBe('This id is already in use.');
  });

  it('refuses to move a set into another session', async () => {
    const { user, session } = await userWithSession();

    const reply = await user.upload(aFullSession({ sets: session.sets }));

    expect(reply.body.message).toBe('This id is already in use.');
  });

  it('names the fault in the bad session of a batch', async () => {
    const user = await api.signUp();

    const reply = await user.upload(aSessionOf(aTarget(), { reps: [501] }), aFullSession());

    expect(reply.body.results).toEqual([
      { refusal: expect.stringMatching(/^sets\.0\.reps: .*500/) },
      { refusal: null },
    ]);
  });

  it('refuses the second copy of a session in one batch', async () => {
    const session = aFullSession();

    const reply = await (await api.signUp()).upload(session, session);

    expect(reply.body.results).toEqual([
      { refusal: null },
      { refusal: expect.stringContaining('twice') },
    ]);
  });

  it('merges edits to different sets of one session', async () => {
    const { user, session, storedReps } = await userWithSession();

    await user.upload(editOf(session, { sets: [{ ...session.sets[0], reps: 1 }] }));
    await user.upload(editOf(session, { sets: [{ ...session.sets[1], reps: 2 }] }));

    expect(await storedReps()).toEqual([1, 2]);
  });

  it('corrects a set that is sent by itself', async () => {
    const { user, session, storedReps } = await userWithSession();

    await user.post('/sets', { sets: [{ ...session.sets[1], sessionId: session.id, reps: 9 }] });

    expect(await storedReps()).toEqual([5, 9]);
  });

  it('refuses a set whose session it does not have', async () => {
    const { user, session } = await userWithSession();

    const reply = await user.post('/sets', { sets: [{ ...session.sets[0], sessionId: anId() }] });

    expect(reply).toEqual({ status: 422, body: { message: 'There is no such session.' } });
  });

  it('keeps a removed set removed when an edit of it arrives later', async () => {
    const { user, session, storedReps } = await userWithSession();
    await user.upload(editOf(session, { removedLogIds: [session.sets[0].id] }));

    await user.upload(session);

    expect(await storedReps()).toEqual([5]);
  });

  it('keeps a deleted session deleted when an edit of it arrives later', async () => {
    const { user, session } = await userWithSession();
    await user.upload({ id: session.id, isDeleted: true });

    await user.upload(session);

    expect(await user.changes()).toMatchObject({ sessions: [], deletedSessionIds: [session.id] });
  });

  it('holds a session in progress back from other phones', async () => {
    const user = await api.signUp();

    await user.upload(aFullSession({ endedAt: null }));

    expect(await user.changes()).toMatchObject({ latest: 1, sessions: [] });
  });

  it('gives other phones the whole session once it is completed', async () => {
    const user = await api.signUp();
    const session = aFullSession();
    await user.upload({ ...session, endedAt: null });
    const { cursor } = await user.changes();

    await user.upload(editOf(session, {}));

    expect((await user.changes(cursor)).sessions).toEqual([session]);
  });

  it('does not reopen a completed session when an old request arrives late', async () => {
    const { user, session } = await userWithSession();

    await user.upload({ ...session, endedAt: null });

    expect((await user.changes()).sessions).toEqual([session]);
  });
});
