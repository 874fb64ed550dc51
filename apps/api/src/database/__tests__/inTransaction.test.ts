import { createThrowAwayDatabase } from '@test/support/database';
import { sql } from 'drizzle-orm';
import { expect } from 'expect';
import { after, before, describe, it } from 'node:test';
import { connect } from '../connect.ts';
import { inTransaction } from '../inTransaction.ts';

const POOL_SIZE = 10;

describe('a transaction', () => {
  let database;
  let db;
  before(async () => {
    database = await createThrowAwayDatabase();
    db = await connect(database.url, console);
    await db.execute(sql`create table notes (text text)`);
  });
  after(async () => {
    await db.$client.end();
    await database.drop();
  });

  const addNote = (transaction, text) =>
    transaction.execute(sql`insert into notes values (${text})`);
  const countNotes = text => db.$count(sql`notes`, sql`text = ${text}`);

  it('keeps what its work wrote', async () => {
    await inTransaction(db, transaction => addNote(transaction, 'kept'));

    expect(await countNotes('kept')).toBe(1);
  });

  it('keeps nothing of work that fails', async () => {
    const failing = inTransaction(db, async transaction => {
      await addNote(transaction, 'undone');
      throw new Error('Halfway');
    });
    await expect(failing).rejects.toThrow('Halfway');

    expect(await countNotes('undone')).toBe(0);
  });

  it('costs the pool no connection when it cannot begin', async () => {
    for (let failures = 0; failures < POOL_SIZE; failures += 1) {
      db.$client.once('acquire', connection => connection.end());
      const lost = inTransaction(db, transaction => addNote(transaction, 'lost'));
      await expect(lost).rejects.toThrow('Failed query: begin');
    }

    await inTransaction(db, transaction => addNote(transaction, 'afterwards'));

    expect(await countNotes('afterwards')).toBe(1);
  });
});
