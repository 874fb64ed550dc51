import { CHAT_MESSAGES_SHOWN, routes } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { answer, trainingFrom } from '@rung/writer';
import { v4 as randomId } from 'uuid';
import { rowsOf } from './database';
import { handle, type Handler } from './handler';

export const chatHandlers: Handler[] = [
  handle(routes.getChat, (_input, { user }) => ({
    messages: user.messages.slice(-CHAT_MESSAGES_SHOWN),
  })),

  handle(routes.chat, ({ text, today = utcDateOf(Date.now()), onPhone }, { user }) => {
    const entries = [...rowsOf(user.sessions), ...rowsOf(user.choices)];
    const training = { ...trainingFrom(entries, rowsOf(user.days), today), onPhone };
    user.messages.push(
      { id: randomId(), role: 'user', text, citations: [], leadsToAdapting: false },
      { id: randomId(), role: 'coach', ...answer(text, training).content },
    );
    return { messages: user.messages.slice(-CHAT_MESSAGES_SHOWN) };
  }),
];
