import { blankDay } from '@rung/domain';
import { aCardioLog, aChoice, anId, aProfile, aSessionOf, aTarget } from '@test/support/builders';

/** An account with something in every table that can hold a user's rows. */
export async function aFullAccount(api) {
  const user = await api.signUp();
  const profileChange = { ...aProfile(), id: anId(), at: 1 };
  const enrollment = aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null });
  const choice = aChoice('move_bell', { liftId: 'press', loadKg: 16 });
  const session = aSessionOf(aTarget(), {}, { cardio: [aCardioLog()] });
  const day = { ...blankDay('2027-01-04'), score: 50 };

  await user.put('/me', profileChange);
  await user.post('/enrollments', enrollment);
  await user.post('/choices', { choices: [choice] });
  await user.upload({ ...session, removedLogIds: [anId()] }, { id: anId(), isDeleted: true });
  await user.post('/readiness', { days: [day] });
  await api.codeFor(user.email);
  return { user, profileChange, enrollment, choice, session, day };
}

/** Holds counters under hashed keys, which must outlive an account to be of any use. */
const NOT_OF_A_USER = ['rate_limits'];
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
