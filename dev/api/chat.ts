import { CHAT_MESSAGES_SHOWN, routes } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { logbookFrom, respond, trainingFrom, understand } from '@rung/writer';
import { v4 as randomId } from 'uuid';
import { rowsOf } from './database';
import { handle, type Handler } from './handler';

export const chatHandlers: Handler[] = [
  handle(routes.getChat, (_input, { user }) => ({
    messages: user.messages.slice(-CHAT_MESSAGES_SHOWN),
  })),

  handle(routes.chat, async (question, { user }) => {
    const { id = randomId(), text, today = utcDateOf(Date.now()), onPhone } = question;
    const entries = [...rowsOf(user.sessions), ...rowsOf(user.choices)];
    const days = rowsOf(user.days);
    const logbook = logbookFrom(entries, days);
    const training = { ...trainingFrom(entries, days, today), onPhone, logbook };

    const last = user.lastAnswer?.date === today ? user.lastAnswer : null;
    const { message, context } = await respond(understand(text, training, last), training, last);
    if (!user.messages.some(earlier => earlier.id === id)) {
      user.lastAnswer = context ?? user.lastAnswer;
      user.messages.push(
        { id, role: 'user', text, citations: [], leadsToAdapting: false },
        { id: randomId(), role: 'coach', ...message },
      );
    }
    return { messages: user.messages.slice(-CHAT_MESSAGES_SHOWN) };
  }),
];
