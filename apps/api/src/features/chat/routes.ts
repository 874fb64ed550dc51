import { CHAT_MESSAGES_SHOWN, routes, type ChatMessage } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { answer } from '@rung/writer';
import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createRateLimiter } from '../../rateLimits/rateLimiter.ts';
import { createReword } from '../coach/model.ts';
import { readTraining } from '../coach/training.ts';
import { updateReplay } from '../coach/updateReplay.ts';
import { chatMessages } from './tables.ts';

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

export function serveChat(router: Router, { db, settings }: Dependencies): void {
  const reword = createReword(settings, router.app.log);
  const questions = createRateLimiter(db, 'chat', { attempts: 200, minutes: 60 });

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
