import { apiErrors, type User } from '@rung/contract';
import { isProfileComplete } from '@rung/domain';
import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { prepared } from '../../database/prepared.ts';
import { users } from './tables.ts';

export type UserRow = typeof users.$inferSelect;

export function toUser({
  id,
  email,
  isEmailConfirmed,
  level,
  goal,
  weekdays,
  bellsKg,
  unit,
  maxHeartRate,
}: UserRow): User {
  const profile = { level, goal, weekdays, bellsKg, unit, maxHeartRate };
  return { id, email, isEmailConfirmed, profile: isProfileComplete(profile) ? profile : null };
}

/** The caller's row is missing only if the account was deleted while the request ran. */
export function callersRow<Row>([row]: Row[]): Row {
  if (!row) throw apiErrors.signedOut();
  return row;
}

const selectUser = prepared('select_user', db =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getUser(db: Queries, userId: string): Promise<UserRow> {
  return callersRow(await selectUser(db).execute({ userId }));
}

/** Holds the user's row until the transaction ends, so that their writes happen one at a time. */
export async function lockUser(transaction: Queries, userId: string): Promise<UserRow> {
  return callersRow(
    await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}
