import { createThrowAwayDatabase, query } from '@test/support/database';
import { useApi } from '@test/support/http';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { expect } from 'expect';
import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { findMigrationProblems, loadSchema } from '../../../scripts/migrationProblems.ts';
import { MIGRATIONS_FOLDER } from '../migrate.ts';

const schema = await loadSchema();

describe('the check of the migrations', () => {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'rung-migrations-'));
    cpSync(MIGRATIONS_FOLDER, folder, { recursive: true });
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  const problemsWith = (changes = {}) =>
    findMigrationProblems(folder, { ...schema, ...changes }).join('\n');

  function editJournal(edit) {
    const path = join(folder, 'meta/_journal.json');
    const journal = JSON.parse(readFileSync(path, 'utf8'));
    edit(journal.entries);
    writeFileSync(path, JSON.stringify(journal));
  }

  it('passes the tables as they are', () => {
    expect(findMigrationProblems(folder, schema)).toEqual([]);
  });

  it('finds a column that no migration adds', () => {
    const refundedPayments = pgTable('refunded_payments', {
      id: text().primaryKey(),
      note: text(),
    });

    expect(problemsWith({ refundedPayments })).toContain('refunded_payments differs');
  });

  it('finds a table that no migration drops', () => {
    expect(problemsWith({ refundedPayments: undefined })).toContain('refunded_payments differs');
  });

  it('finds a value that no migration adds to an enum', () => {
    expect(problemsWith({ unit: pgEnum('unit', ['kg', 'lb', 'pood']) })).toContain('unit differs');
  });

  it('finds an edit to a released migration', () => {
    appendFileSync(join(folder, '0000_first-release.sql'), '\n');

    expect(problemsWith()).toContain('0000_first-release was edited');
  });

  it('finds a new date on a released migration, which would run it again', () => {
    editJournal(([first]) => (first.when += 1));

    expect(problemsWith()).toContain('0000_first-release was edited');
  });

  it('finds a migration that databases would skip for its date', () => {
    editJournal(entries => entries.push({ ...entries.at(-1), when: 1 }));

    expect(problemsWith()).toContain('is dated before an earlier migration');
  });

  it('finds a migration whose SQL was never committed', () => {
    editJournal(entries => entries.push({ ...entries.at(-1), tag: 'lost', when: 2 ** 50 }));

    expect(problemsWith()).toContain('lost is in the journal, but has no SQL file');
  });
});

const DEFINITIONS = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as line
    from information_schema.columns where table_schema = 'public'
  union all select concat_ws(' ', conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select concat_ws(' ', typname, enumlabel)
    from pg_enum join pg_type on pg_type.oid = enumtypid where typnamespace = 'public'::regnamespace
  order by line`;

// The check reads Drizzle's snapshots. Only a database can tell what SQL edited by hand does.
describe('the SQL of the migrations', () => {
  const api = useApi();

  it('builds the tables that the code declares', async context => {
    const declared = await createThrowAwayDatabase();
    context.after(declared.drop);
    const statements = await generateMigration(
      generateDrizzleJson({}),
      generateDrizzleJson(schema, undefined, undefined, 'snake_case'),
    );
    await query(declared.url, statements.join('\n'));

    expect(await api.query(DEFINITIONS)).toEqual(await query(declared.url, DEFINITIONS));
  });
});
