import { routes, saveBatch } from '@rung/contract';
import type { Choice } from '@rung/domain';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { users } from '../accounts/tables.ts';
import { getUser, toUser } from '../accounts/users.ts';
import { downloadChanges } from './changes.ts';
import { uploadChoice, uploadChoices, uploadDays, uploadSessions, uploadSets } from './uploads.ts';

export function serveSync(router: Router, dependencies: Dependencies): void {
  const { db } = dependencies;

  router.signedIn(routes.updateMe, async (input, { userId }) => {
    const { id = randomUUID(), at = Date.now(), previousBellsKg, ...changes } = input;
    await uploadChoice(db, userId, { kind: 'change_profile', id, at, changes, previousBellsKg });
    return toUser(await getUser(db, userId));
  });

  router.signedIn(routes.enroll, async (enrollment, { userId }) => {
    await uploadChoice(db, userId, { kind: 'start_program', ...enrollment });
    return {};
  });

  router.signedIn(routes.uploadChoices, ({ choices }, { userId }) =>
    saveBatch<Choice>(choices, valid => uploadChoices(db, userId, valid)),
  );
  router.signedIn(routes.uploadSessions, ({ sessions, hasEditTimes }, { userId }) =>
    saveBatch(sessions, valid =>
      uploadSessions(dependencies, userId, valid, { hasEditTimes, at: Date.now() }),
    ),
  );
  router.signedIn(routes.uploadSets, ({ sets }, { userId }) =>
    saveBatch(sets, valid => uploadSets(db, userId, valid)),
  );
  router.signedIn(routes.uploadReadiness, ({ days, hasEditTimes }, { userId }) =>
    saveBatch(days, valid => uploadDays(db, userId, valid, { hasEditTimes, at: Date.now() })),
  );
  // An id cannot be guessed, so this tells nobody which addresses have an account.
  router.public(routes.checkAccount, async ({ id }) => ({
    exists: (await db.$count(users, eq(users.id, id))) > 0,
  }));

  router.signedIn(routes.downloadChanges, (query, caller) => downloadChanges(db, caller, query));
}
