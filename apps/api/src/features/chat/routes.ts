import { routes } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import {
  healthTopicOf,
  respond,
  respondToEmergency,
  type ChatResponse,
  type Training,
} from '@rung/writer';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createRateLimiter } from '../../rateLimits/rateLimiter.ts';
import { connectModel } from '../coach/model.ts';
import { readTraining } from '../coach/training.ts';
import { updateReplay } from '../coach/updateReplay.ts';
import { createInterpret } from './interpret.ts';
import { openLogbook } from './logbook.ts';
import { lastAnswerIn, readExchanges, readThread, saveExchange } from './thread.ts';

const HOURLY_LIMIT = { attempts: 200, minutes: 60 };

export function serveChat(router: Router, { db, settings }: Dependencies): void {
  const interpret = createInterpret(connectModel(settings), router.app.log);
  const questions = createRateLimiter(db, 'chat', HOURLY_LIMIT);
  // Counted apart, so that no number of other questions stands in the way of this answer.
  const emergencies = createRateLimiter(db, 'chat-emergency', HOURLY_LIMIT);

  async function answer(
    userId: string,
    text: string,
    { today, onPhone }: Pick<Training, 'today' | 'onPhone'>,
  ): Promise<ChatResponse> {
    if (healthTopicOf(text) === 'emergency') {
      await emergencies.consume(userId);
      return respondToEmergency(today);
    }
    await questions.consume(userId);
    const coach = await updateReplay(db, userId);
    const training = await readTraining(db, userId, { coach, today, onPhone });
    const exchanges = await readExchanges(db, userId, today);
    const understandings = await interpret(text, exchanges, training);
    const logbook = openLogbook(db, userId);
    return respond(understandings, { ...training, logbook }, lastAnswerIn(exchanges));
  }

  router.signedIn(routes.getChat, async (_input, { userId }) => ({
    messages: await readThread(db, userId),
  }));

  router.signedIn(
    routes.chat,
    async ({ id, text, onPhone, today = utcDateOf(Date.now()) }, { userId }) => {
      await saveExchange(db, userId, { id, text }, await answer(userId, text, { today, onPhone }));
      return { messages: await readThread(db, userId) };
    },
  );
}
