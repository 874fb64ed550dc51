import type { Queries } from './connect.ts';

/** For queries on a busy path, since building and planning one takes longer than running it. */
export function prepared<Query>(
  name: string,
  build: (db: Queries) => { prepare: (name: string) => Query },
): (db: Queries) => Query {
  const built = new WeakMap<Queries, Query>();
  return db => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query;
  };
}
