import { CHAT_MESSAGES_SHOWN, routes, type ChatMessage } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { adaptNextSession, answer } from '@rung/writer';
import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createRateLimiter } from '../../rateLimits/rateLimiter.ts';
import { getUser } from '../accounts/users.ts';
import { createReword } from './model.ts';
import { updateRead } from './reads.ts';
import { chatMessages } from './tables.ts';
import { readTraining } from './training.ts';
import { updateReplay } from './updateReplay.ts';

async function readThread(db: Queryable, userId: string): Promise<{ messages: ChatMessage[] }> {
  const { id, role, text, citations, leadsToAdapting, position } = chatMessages;
  const latest = await db
    .select({ id, role, text, citations, leadsToAdapting })
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(desc(position))
    .limit(CHAT_MESSAGES_SHOWN);
  return { messages: latest.reverse() };
}

export function serveCoach(router: Router, { db, settings }: Dependencies): void {
  const reword = createReword(settings, router.app.log);
  const questions = createRateLimiter(db, 'chat', { attempts: 200, minutes: 60 });

  router.signedIn(routes.read, async (request, caller) => {
    const { text, citations, leadsToAdapting } = await updateRead(db, reword, caller, request);
    const { freeReadsLeft } = await getUser(db, caller.userId);
    return { text, citations, leadsToAdapting, freeReadsLeft };
  });

  router.signedIn(
    routes.adapt,
    async ({ today = utcDateOf(Date.now()), ...adaptation }, { userId }) => {
      const coach = await updateReplay(db, userId);
      const { before, after, explanation } = adaptNextSession(coach, adaptation, today);
      return { before, after, text: (await reword(explanation)).text };
    },
  );

  router.signedIn(routes.getChat, (_input, { userId }) => readThread(db, userId));

  router.signedIn(
    routes.chat,
    async ({ text, onPhone, today = utcDateOf(Date.now()) }, { userId }) => {
      await questions.consume(userId);
      const coach = await updateReplay(db, userId);
      const training = await readTraining(db, userId, { coach, today, onPhone });
      const reply = await reword(answer(text, training), text);
      await db.insert(chatMessages).values([
        { userId, role: 'user', text, citations: [], leadsToAdapting: false },
        { userId, role: 'coach', ...reply },
      ]);
      return readThread(db, userId);
    },
  );
}
