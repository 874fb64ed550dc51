import type { Queries } from './connect.ts';

type Build<Query> = (db: Queries) => { prepare: (name: string) => Query };

/** For queries on a busy path, since building and planning one takes longer than running it. */
export function prepared<Query>(name: string, build: Build<Query>): (db: Queries) => Query {
  const built = new WeakMap<Queries, Query>();
  return db => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query;
  };
}

/**
 * For a query that takes a list of ids. It is built once, but has no name, so it is planned each time.
 * A plan kept from when the table was small would compare every id with every row.
 */
export function plannedEachTime<Query>(build: Build<Query>): (db: Queries) => Query {
  return prepared('', build);
}
