import { blankDay } from '@rung/domain';
import { PASSWORD } from '@test/support/http';
import { aCardioLog, aChoice, anId, aProfile, aSessionOf, aTarget } from '@test/support/builders';
import { aFreeSessionOf, anOwnLift } from '@test/support/ownLifts';
import { aRoutine, saved } from '@test/support/routines';
import { uploadClip, waitForAnalysis } from '@test/support/videos';

async function aGroupWith(api, user, session) {
  const friend = await api.signUp();
  const { id, joinCode } = (await user.post('/groups', { name: 'Garage crew', displayName: 'Ada' }))
    .body;
  await friend.post('/groups/join', { code: joinCode, displayName: 'Bo' });
  const [own, friends] = (await user.get(`/groups/${id}/members`)).body.members;

  await user.put(`/groups/${id}/sessions/${session.id}`);
  await user.put(`/groups/${id}/members/${friends.memberId}/block`, { isBlocked: true });
  await user.post(`/groups/${id}/reports`, { memberId: friends.memberId });
  return { friend, groupId: id, memberId: own.memberId };
}

async function addOwnTraining(user) {
  const lift = anOwnLift('Z press');
  const { liftId } = lift;
  const imported = aChoice('import_history', { source: 'strong', sessionCount: 1 });
  const note = aChoice('note_lift', { liftId, note: 'Sit tall' });

  await user.post('/choices', {
    choices: [lift, note, imported, ...saved(aRoutine('Before work', liftId))],
  });
  await user.upload(
    aFreeSessionOf(liftId, {}, { importId: imported.id, title: 'Hotel gym', note: 'Slept badly' }),
  );
}

/** An account with something in every table that can hold a user's rows. */
export async function aFullAccount(api) {
  const user = await api.subscriber();
  const profileChange = { ...aProfile(), id: anId(), at: 1 };
  const enrollment = aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null });
  const choice = aChoice('move_bell', { liftId: 'press', loadKg: 16 });
  const session = aSessionOf(aTarget(), {}, { cardio: [aCardioLog()] });
  const day = { ...blankDay('2027-01-04'), score: 50 };

  await user.put('/me', profileChange);
  await user.post('/enrollments', enrollment);
  await user.post('/choices', { choices: [choice] });
  await user.upload(session, { id: anId(), isDeleted: true });
  await addOwnTraining(user);
  await api.query('insert into removed_logs (user_id, id) values ($1, $2)', [user.id, anId()]);
  await user.get(`/changes?lastWriteId=${anId()}`);
  await user.post('/readiness', { days: [day] });
  await api.codeFor(user.email);
  await api.stranger().post('/auth/login', { email: user.email, password: PASSWORD });
  await user.put('/me/password', { password: PASSWORD, currentPassword: PASSWORD });
  await user.post('/ai/read', { kind: 'session', sessionId: session.id });
  await user.post('/ai/chat', { text: 'hello' });
  const videoId = (await uploadClip(user, session.id)).body.id;
  await waitForAnalysis(user, videoId);
  return {
    user,
    profileChange,
    enrollment,
    choice,
    session,
    day,
    videoId,
    ...(await aGroupWith(api, user, session)),
  };
}

/** These name no user, and must outlive an account to be of any use. */
const NOT_OF_A_USER = ['rate_limits', 'refunded_payments'];
const CATALOGUE = ['exercises', 'complexes', 'programs', 'program_days'];

/** Every row of every other table, as text. The tables come from the schema, so none is missed. */
export async function rowsByTable(api) {
  const tables = await api.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [[...NOT_OF_A_USER, ...CATALOGUE]],
  );
  const selects = tables.map(
    ({ tablename }) =>
      `(select coalesce(array_agg(t::text), '{}') from ${tablename} t) as ${tablename}`,
  );
  const [rows] = await api.query(`select ${selects.join(', ')}`);
  return rows;
}
