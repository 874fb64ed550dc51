import { countTo } from '@rung/domain';
import { aSessionOf, aTarget } from '@test/support/builders';
import { clientOf, useApi } from '@test/support/http';
import { startRealApi } from '@test/support/realApi';
import { syncInTurn, twoPhones } from '@test/support/syncingPhones';
import { expect } from 'expect';
import { beforeEach, describe, it } from 'node:test';
import { signIn } from '@/application/account/signIn';
import { requireSignedIn } from '@/application/auth';
import { deleteSession } from '@/application/corrections';
import { saveSleep } from '@/application/readiness';

/** In the order of their foreign keys. Deleting the users empties them all. */
const TABLES = [
  'users',
  'tokens',
  'history_writes',
  'restored_epochs',
  'enrollments',
  'choices',
  'sessions',
  'set_logs',
  'readiness_days',
  'deleted_sessions',
];

describe('after the database goes back to a backup', () => {
  const api = useApi(startRealApi);

  // Otherwise each backup would hold the users of all the tests before it.
  beforeEach(() => api.query('delete from users'));

  /** A real restore leaves generated columns to the database too. */
  async function writableColumnsOf(table) {
    const columns = await api.query(
      `select quote_ident(column_name) as name from information_schema.columns
       where table_schema = 'public' and table_name = $1 and is_generated = 'NEVER'`,
      [table],
    );
    return columns.map(({ name }) => name).join();
  }

  /** Returns what restores it. */
  async function backUp() {
    const selects = TABLES.map(table => `(select json_agg(t)::text from ${table} t) as ${table}`);
    const [backup] = await api.query(`select ${selects.join(', ')}`);
    return async () => {
      await api.query('delete from users');
      for (const table of TABLES) {
        const rows = `json_populate_recordset(null::${table}, $1)`;
        const columns = await writableColumnsOf(table);
        const insert = `insert into ${table} (${columns}) select ${columns} from ${rows}`;
        await api.query(insert, [backup[table]]);
      }
    };
  }

  const backedUpPhones = async () => ({ ...(await twoPhones(api.url)), restore: await backUp() });

  const repsOnServer = async client =>
    (await client.changes()).sessions.map(({ sets }) => sets.map(({ reps }) => reps));

  it('a phone sends back a session that the server lost', async () => {
    const { a, client, restore } = await backedUpPhones();
    a.train();
    await a.sync();
    await restore();

    await a.sync();

    expect(await repsOnServer(client)).toHaveLength(2);
  });

  it('it notices even when another phone has written more since', async () => {
    const { a, b, client, restore } = await backedUpPhones();
    a.train();
    await a.sync();
    await restore();
    countTo(5).forEach(b.train);

    await syncInTurn(b, a);

    expect(await repsOnServer(client)).toHaveLength(7);
  });

  for (const [what, change, reps] of [
    ['a correction', (phone, id) => phone.correctSet(id, 0, { reps: 9 }), [[9, 5]]],
    ['the removal of a set', (phone, id) => phone.removeSet(id, 0), [[5]]],
    ['a deletion', (phone, id) => deleteSession(phone.context(), id), []],
  ]) {
    it(`${what} from after the backup is made again`, async () => {
      const { a, sessionId, client, restore } = await backedUpPhones();
      change(a, sessionId);
      await a.sync();
      await restore();

      await a.sync();

      expect(await repsOnServer(client)).toEqual(reps);
    });

    it(`an idle phone does not undo ${what} that the backup held`, async () => {
      const { a, b, sessionId, client, credentials } = await twoPhones(api.url);
      change(a, sessionId);
      await a.sync();
      const restore = await backUp();
      saveSleep(a.context(), 8);
      await a.sync();
      await restore();
      await a.sync();

      await signIn(b.app(), credentials);
      await b.sync();

      expect(await repsOnServer(client)).toEqual(reps);
    });
  }

  it('a token that was revoked after the backup ends again', async () => {
    const { a, b, restore } = await backedUpPhones();
    const lostPhone = clientOf(api.url, requireSignedIn(b.context()).token);
    await lostPhone.delete('/auth/token');
    a.train();
    await a.sync();
    await restore();

    await a.sync();

    expect(await lostPhone.get('/me')).toMatchObject({
      status: 401,
      body: { reason: 'backup_restored' },
    });
  });

  it('the second phone to notice does not sign the first out', async () => {
    const { a, b, client, credentials, restore } = await backedUpPhones();
    a.train();
    await syncInTurn(a, b);
    await restore();
    await a.sync();

    await signIn(b.app(), credentials);
    await b.sync();

    expect((await client.get('/me')).status).toBe(200);
  });

  it('a second restore of the same backup is noticed too', async () => {
    const { a, client, restore } = await backedUpPhones();
    a.train();
    await a.sync();
    await restore();
    await a.sync();
    await restore();

    await a.sync();

    expect(await repsOnServer(client)).toHaveLength(2);
  });

  it('the first release, which sends only its cursor, gets a new epoch', async () => {
    const user = await api.signUp();
    const restore = await backUp();
    await user.upload(aSessionOf(aTarget()));
    const { cursor, epoch } = await user.changes();
    await restore();

    expect((await user.changes(cursor)).epoch).not.toBe(epoch);
  });
});
