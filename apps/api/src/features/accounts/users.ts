import { apiErrors, type User } from '@rung/contract';
import { isProfileComplete } from '@rung/domain';
import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/connect.ts';
import { users } from './tables.ts';

export type UserRow = typeof users.$inferSelect;

export function toUser(row: UserRow): User {
  const { id, email, isEmailConfirmed } = row;
  const { level, goal, weekdays, bellsKg, knownBellsKg, unit, distanceUnit, maxHeartRate } = row;
  const profile = {
    level,
    goal,
    weekdays,
    bellsKg,
    knownBellsKg,
    unit,
    distanceUnit,
    maxHeartRate,
  };
  return { id, email, isEmailConfirmed, profile: isProfileComplete(profile) ? profile : null };
}

/** The row is missing only if the account was deleted while the request ran. */
export async function getUser(db: Queryable, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw apiErrors.signedOut();
  return user;
}

/** Holds the user's row until the transaction ends, so that their writes happen one at a time. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw apiErrors.signedOut();
  return user;
}

export async function updateUser(
  transaction: Transaction,
  user: UserRow,
  changes: Partial<UserRow>,
): Promise<User> {
  await transaction.update(users).set(changes).where(eq(users.id, user.id));
  return toUser({ ...user, ...changes });
}
