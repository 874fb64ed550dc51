import { apiErrors, routes } from '@rung/contract';
import { sharedViewOf } from '@rung/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { lockUser } from '../accounts/users.ts';
import { readSessions } from '../history/readSessions.ts';
import { sessions } from '../history/tables.ts';
import { changeGroup } from './membership.ts';
import { sharedSessions } from './tables.ts';

export function serveShares(router: Router, { db }: Services): void {
  router.signedIn(routes.shareSession, ({ id, sessionId }, { userId }) =>
    changeGroup(db, { userId, groupId: id, role: 'member' }, async transaction => {
      // Keeps a correction from slipping in between the reading and the copy.
      await lockUser(transaction, userId);
      const [session] = await readSessions(
        transaction,
        and(eq(sessions.id, sessionId), eq(sessions.userId, userId), isNotNull(sessions.endedAt)),
      );
      if (!session) throw apiErrors.notFound('session');
      await transaction
        .insert(sharedSessions)
        .values({ groupId: id, userId, sessionId, date: session.date, ...sharedViewOf(session) })
        .onConflictDoNothing();
    }),
  );

  router.signedIn(routes.unshareSession, ({ id, sessionId }, { userId }) =>
    changeGroup(db, { userId, groupId: id, role: 'member' }, transaction =>
      transaction
        .delete(sharedSessions)
        .where(
          and(
            eq(sharedSessions.groupId, id),
            eq(sharedSessions.sessionId, sessionId),
            eq(sharedSessions.userId, userId),
          ),
        ),
    ),
  );

  router.signedIn(routes.listShares, async ({ sessionId }, { userId }) => {
    const shares = await db
      .select()
      .from(sharedSessions)
      .where(and(eq(sharedSessions.sessionId, sessionId), eq(sharedSessions.userId, userId)));
    return { groupIds: shares.map(({ groupId }) => groupId) };
  });
}
