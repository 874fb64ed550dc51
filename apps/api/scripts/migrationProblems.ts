import { generateDrizzleJson } from 'drizzle-kit/api';
import { hash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import config from '../drizzle.config.ts';

/** Databases have run these already, so an edit would never reach them. Each release adds its own. */
const RELEASED = [
  {
    tag: '0000_first-release',
    when: 1799374920839,
    sha256: '496d284b778db38a95aa4cee55e5c3e60e8ff177d934e8d210a2aac89f7d77be',
  },
];

const SOURCE = new URL('../src/', import.meta.url);

const journalEntry = z.object({ idx: z.int(), tag: z.string(), when: z.int() });
const byName = z.record(z.string(), z.unknown());
const snapshot = z.object({ tables: byName, enums: byName, sequences: byName, views: byName });

type Migration = z.output<typeof journalEntry>;
type Schema = z.output<typeof byName>;

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Everything that any `tables.ts` exports. */
export async function loadSchema(): Promise<Schema> {
  const schema = {};
  for (const path of readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })) {
    if (basename(path) === 'tables.ts') Object.assign(schema, await import(SOURCE.href + path));
  }
  return schema;
}

function findMissing(folder: string, journal: Migration[]): string[] {
  return journal
    .filter(({ tag }) => !existsSync(join(folder, `${tag}.sql`)))
    .map(({ tag }) => `${tag} is in the journal, but has no SQL file.`);
}

function findEdited(folder: string, journal: Migration[]): string[] {
  return RELEASED.filter(
    ({ tag, when, sha256 }) =>
      !journal.some(entry => entry.tag === tag && entry.when === when) ||
      hash('sha256', readFileSync(join(folder, `${tag}.sql`))) !== sha256,
  ).map(({ tag }) => `${tag} was edited after its release. Restore it, and add a new migration.`);
}

/** Drizzle runs only the migrations that are dated after the last one that a database has run. */
function findOutOfOrder(journal: Migration[]): string[] {
  return journal
    .filter(({ when }, index) => journal.slice(0, index).some(earlier => earlier.when >= when))
    .map(({ tag }) => `${tag} is dated before an earlier migration. Generate it again.`);
}

function definitionsIn(json: unknown): Schema {
  const { tables, enums, sequences, views } = snapshot.parse(json);
  return { ...tables, ...enums, ...sequences, ...views };
}

function findDrift(folder: string, journal: Migration[], schema: Schema): string[] {
  const latest = String(journal.at(-1)?.idx).padStart(4, '0');
  const migrated = definitionsIn(readJson(join(folder, `meta/${latest}_snapshot.json`)));
  // A trip through JSON drops the undefined fields, which a stored snapshot cannot have.
  const declared = definitionsIn(
    JSON.parse(JSON.stringify(generateDrizzleJson(schema, undefined, undefined, config.casing))),
  );
  return Object.keys({ ...migrated, ...declared })
    .filter(name => !isDeepStrictEqual(migrated[name], declared[name]))
    .map(name => `${name} differs from its migrations. Run: npm run migration -w @rung/api`);
}

export function findMigrationProblems(folder: string, schema: Schema): string[] {
  const { entries: journal } = z
    .object({ entries: z.array(journalEntry) })
    .parse(readJson(join(folder, 'meta/_journal.json')));
  return [
    ...findMissing(folder, journal),
    ...findEdited(folder, journal),
    ...findOutOfOrder(journal),
    ...findDrift(folder, journal, schema),
  ];
}
