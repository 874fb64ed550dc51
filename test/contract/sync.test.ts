import { blankDay, chunksOf, datesFrom, editFields, EXERCISE_IDS, PROGRAMS } from '@rung/domain';
import { aCardioLog, aChoice, anId, aSessionOf, aTarget, MONDAY } from '@test/support/builders';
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
const aSessionOfMostSets = () => aSessionOf(aTarget(), { reps: Array(1000).fill(5) });
const editOf = (session, changes) => ({ ...session, sets: [], cardio: [], ...changes });

describeContract('sync', api => {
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

  it('lists every program', async () => {
    const { programs } = (await (await api.signUp()).get('/programs')).body;

    expect(programs).toHaveLength(PROGRAMS.length);
  });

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

  it('ends a page once its sessions pass half a megabyte', async () => {
    const user = await api.signUp();
    await user.upload(...Array.from({ length: 4 }, aSessionOfMostSets));

    expect(await user.changes()).toMatchObject({ cursor: 3, latest: 4, sessions: [{}, {}, {}] });
  });

  it('counts choices towards the size of a page', async () => {
    const user = await api.signUp();
    const aLongNote = () => aChoice('note_lift', { liftId: 'press', note: '"'.repeat(1000) });
    await user.upload(aSessionOfMostSets(), aSessionOfMostSets());
    await user.post('/choices', { choices: Array.from({ length: 50 }, aLongNote) });

    const { cursor, latest } = await user.changes();

    expect(cursor).toBeLessThan(latest);
  });

  it('refuses a session of more than half a megabyte', async () => {
    const session = aSessionOfMostSets();
    const video = { id: anId(), formScores: Array(80).fill(100) };
    const filmed = { ...session, sets: session.sets.map(set => ({ ...set, video })) };

    expect(await (await api.signUp()).upload(filmed)).toEqual({
      status: 422,
      body: { message: 'This session holds as many logs as one can.' },
    });
  });

  it('saves the good sessions of a batch that has a bad one', async () => {
    const user = await api.signUp();
    const good = aFullSession();

    await user.upload(aSessionOf(aTarget(), { reps: [501] }), good);

    expect((await user.changes()).sessions).toEqual([good]);
  });

  it('saves a batch that removes as many logs as one can', async () => {
    const sessions = Array.from({ length: 25 }, () => ({
      ...aFullSession(),
      removedLogIds: Array.from({ length: 1000 }, anId),
    }));

    expect((await (await api.signUp()).upload(...sessions)).status).toBe(200);
  });

  it('refuses a set for a session that is full', async () => {
    const user = await api.signUp();
    const session = aSessionOfMostSets();
    await user.upload(session);

    const reply = await user.upload(
      editOf(session, { sets: [{ ...session.sets[0], id: anId() }] }),
    );

    expect(reply.body.message).toBe('This session holds as many logs as one can.');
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

  it('gives back enrollments and other choices', async () => {
    const user = await api.signUp();
    const enrollment = aChoice('start_program', {
      programId: 'first-bell-3',
      continuesAtWeek: null,
    });
    const move = aChoice('move_bell', { liftId: 'press', loadKg: 16 });

    await user.post('/enrollments', enrollment);
    await user.post('/choices', { choices: [move] });

    expect((await user.changes()).choices).toEqual([enrollment, move]);
  });

  it('keeps the last version of a day of readiness', async () => {
    const user = await api.signUp();
    const day = { ...blankDay('2027-01-04'), sleep: { value: 7.5, source: 'typed' }, score: 53 };

    await user.post('/readiness', { days: [blankDay('2027-01-04')] });
    await user.post('/readiness', { days: [day] });

    expect((await user.changes()).days).toMatchObject([day]);
  });

  it('keeps one phone’s corrected sleep when another saves its pulse', async () => {
    const user = await api.signUp();
    const typed = value => ({ sleep: { value, source: 'typed' } });
    const day = editFields(blankDay('2027-01-04'), typed(4), MONDAY);
    const corrected = editFields(day, typed(8), MONDAY + 1);
    const pulse = { restingHeartRate: { value: 58, source: 'monitor' } };
    await user.post('/readiness', { days: [corrected], hasEditTimes: true });

    await user.post('/readiness', {
      days: [editFields(day, pulse, MONDAY + 2)],
      hasEditTimes: true,
    });

    expect((await user.changes()).days).toMatchObject([
      { sleep: { value: 8 }, restingHeartRate: { value: 58 } },
    ]);
  });

  async function userWithDays(dates) {
    const user = await api.signUp();
    for (const days of chunksOf(dates.map(blankDay), 50)) await user.post('/readiness', { days });
    return user;
  }

  it('sends at most 400 rows in a page', async () => {
    const user = await userWithDays(datesFrom('2025-01-01', '2026-06-30'));

    expect((await user.changes()).days).toHaveLength(400);
  });

  it('loses and repeats nothing from one page to the next', async () => {
    const dates = datesFrom('2025-01-01', '2026-06-30');
    const user = await userWithDays(dates);

    const first = await user.changes();
    const second = await user.changes(first.cursor);

    expect([...first.days, ...second.days].map(({ date }) => date).sort()).toEqual(dates);
  });
});
