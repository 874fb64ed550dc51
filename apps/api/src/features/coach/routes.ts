import { CHAT_MESSAGES_SHOWN, routes, type ChatMessage } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { adaptNextSession, answer } from '@rung/writer';
import { desc, eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { createLimiter } from '../accounts/limits.ts';
import { createReword } from './model.ts';
import { getRead } from './reads.ts';
import { currentCoach } from './currentCoach.ts';
import { chatMessages } from './tables.ts';
import { readTraining } from './training.ts';

async function readThread(db: Queries, userId: string): Promise<{ messages: ChatMessage[] }> {
  const { id, role, text, citations, leadsToAdapting, position } = chatMessages;
  const latest = await db
    .select({ id, role, text, citations, leadsToAdapting })
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(desc(position))
    .limit(CHAT_MESSAGES_SHOWN);
  return { messages: latest.reverse() };
}

export function serveCoach(router: Router, { db, settings }: Services): void {
  const reword = createReword(settings, message => router.app.log.warn(message));
  const questions = createLimiter(db, 'chat', { attempts: 200, minutes: 60 });

  router.signedIn(routes.read, (request, caller) => getRead(db, reword, caller, request));

  router.signedIn(routes.adapt, async (adaptation, { userId }) => {
    const { before, after, explanation } = adaptNextSession(
      await currentCoach(db, userId),
      adaptation,
    );
    return { before, after, text: (await reword(explanation)).text };
  });

  router.signedIn(routes.getChat, (_input, { userId }) => readThread(db, userId));

  router.signedIn(routes.chat, async ({ text, today = utcDateOf(Date.now()) }, { userId }) => {
    await questions.spend(userId);
    const reply = await reword(answer(text, await readTraining(db, userId, { today })), text);
    await db.insert(chatMessages).values([
      { userId, role: 'user', text, citations: [], leadsToAdapting: false },
      { userId, role: 'coach', ...reply },
    ]);
    return readThread(db, userId);
  });
}
