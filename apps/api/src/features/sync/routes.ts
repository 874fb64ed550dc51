import { routes, saveBatch } from '@rung/contract';
import type { Choice } from '@rung/domain';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createConcurrencyLimiter } from '../../rateLimits/concurrencyLimiter.ts';
import { users } from '../accounts/tables.ts';
import { getUser, toUser } from '../accounts/users.ts';
import { downloadChanges } from './changes.ts';
import { uploadChoice, uploadChoices, uploadDays, uploadSessions, uploadSets } from './uploads.ts';

export function serveSync(router: Router, dependencies: Dependencies): void {
  const { db } = dependencies;
  // A batch or a page is a lot of work, so other users' requests go between any two of one user's.
  const serve = router.signedInLimitedBy(createConcurrencyLimiter(1));

  serve(routes.updateMe, async (input, { userId }) => {
    const { id = randomUUID(), at = Date.now(), previousBellsKg, ...changes } = input;
    await uploadChoice(db, userId, { kind: 'change_profile', id, at, changes, previousBellsKg });
    return toUser(await getUser(db, userId));
  });

  serve(routes.enroll, async (enrollment, { userId }) => {
    await uploadChoice(db, userId, { kind: 'start_program', ...enrollment });
    return {};
  });

  serve(routes.uploadChoices, ({ choices }, { userId }) =>
    saveBatch<Choice>(choices, valid => uploadChoices(db, userId, valid)),
  );
  serve(routes.uploadSessions, ({ sessions, hasEditTimes }, { userId }) =>
    saveBatch(sessions, valid =>
      uploadSessions(dependencies, userId, valid, { hasEditTimes, at: Date.now() }),
    ),
  );
  serve(routes.uploadSets, ({ sets }, { userId }) =>
    saveBatch(sets, valid => uploadSets(db, userId, valid)),
  );
  serve(routes.uploadReadiness, ({ days, hasEditTimes }, { userId }) =>
    saveBatch(days, valid => uploadDays(db, userId, valid, { hasEditTimes, at: Date.now() })),
  );
  // An id cannot be guessed, so this tells nobody which addresses have an account.
  router.public(routes.checkAccount, async ({ id }) => ({
    exists: (await db.$count(users, eq(users.id, id))) > 0,
  }));

  serve(routes.downloadChanges, (query, caller) => downloadChanges(db, caller, query));
}
