import { routes } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { adaptNextSession } from '@rung/writer';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getUser } from '../accounts/users.ts';
import { createReword } from './model.ts';
import { updateRead } from './reads.ts';
import { updateReplay } from './updateReplay.ts';

export function serveCoach(router: Router, { db, settings }: Dependencies): void {
  const reword = createReword(settings, router.app.log);

  router.signedIn(routes.read, async (request, { userId }) => {
    const read = await updateRead(db, reword, userId, request);
    const { text, citations, leadsToAdapting, review, offer, restsOn } = read;
    const { freeReadsLeft } = await getUser(db, userId);
    return { text, citations, leadsToAdapting, review, offer, restsOn, freeReadsLeft };
  });

  router.signedIn(
    routes.adapt,
    async ({ today = utcDateOf(Date.now()), routineId, ...adaptation }, { userId }) => {
      const coach = await updateReplay(db, userId);
      const { before, after, explanation } = adaptNextSession(coach, adaptation, today, routineId);
      return { before, after, text: (await reword(explanation)).text };
    },
  );
}
