import { apiErrors, requireShareable, routes } from '@rung/contract';
import { sharedViewOf } from '@rung/domain';
import { and, eq } from 'drizzle-orm';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { lockUser } from '../accounts/users.ts';
import { readCompletedSessions } from '../history/readSessions.ts';
import { sessions } from '../history/tables.ts';
import { lockGroup } from './membership.ts';
import { sharedSessions } from './tables.ts';

export function serveShares(router: Router, { db }: Dependencies): void {
  router.signedIn(routes.shareSession, ({ id, sessionId }, { userId }) =>
    inTransaction(db, async transaction => {
      // Keeps a correction from slipping in between the reading and the copy.
      await lockUser(transaction, userId);
      await lockGroup(transaction, userId, id);
      const [session] = await readCompletedSessions(
        transaction,
        and(eq(sessions.id, sessionId), eq(sessions.userId, userId)),
      );
      if (!session) throw apiErrors.notFound('session');
      requireShareable(session);
      await transaction
        .insert(sharedSessions)
        .values({ groupId: id, userId, sessionId, date: session.date, ...sharedViewOf(session) })
        .onConflictDoNothing();
      return {};
    }),
  );

  router.signedIn(routes.unshareSession, ({ id, sessionId }, { userId }) =>
    inTransaction(db, async transaction => {
      await lockGroup(transaction, userId, id);
      await transaction
        .delete(sharedSessions)
        .where(
          and(
            eq(sharedSessions.groupId, id),
            eq(sharedSessions.sessionId, sessionId),
            eq(sharedSessions.userId, userId),
          ),
        );
      return {};
    }),
  );

  router.signedIn(routes.listShares, async ({ sessionId }, { userId }) => {
    const shares = await db
      .select()
      .from(sharedSessions)
      .where(and(eq(sharedSessions.sessionId, sessionId), eq(sharedSessions.userId, userId)));
    return { groupIds: shares.map(({ groupId }) => groupId) };
  });
}
