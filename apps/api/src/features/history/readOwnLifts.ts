import { groupBy, INITIAL_COACH_STATE, replay, type OwnLifts } from '@rung/domain';
import { and, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import { isAmong } from '../../database/isAmong.ts';
import { choices } from './tables.ts';

/** By user, under the names that they have now. */
export async function readOwnLifts(
  db: Queryable,
  userIds: string[],
): Promise<Map<string, OwnLifts>> {
  const byUser = new Map<string, OwnLifts>();
  if (userIds.length === 0) return byUser;

  const rows = await db
    .select()
    .from(choices)
    .where(
      and(isAmong(choices.userId, userIds), sql`${choices.details}->>'kind' = 'save_own_lift'`),
    );
  for (const [userId, ofUser] of groupBy(rows, row => row.userId)) {
    const saved = ofUser.map(({ id, at, details }) => ({ ...details, id, at }));
    byUser.set(userId, replay(INITIAL_COACH_STATE, saved).coach.ownLifts);
  }
  return byUser;
}
