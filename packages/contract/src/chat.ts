import { z } from 'zod';
import { BODY_LIMITS } from './bodyLimits.ts';
import type { Route } from './route.ts';
import { onPhone, today } from './today.ts';
import { emptyObject, id, localDate, plainText } from './values.ts';

export const CHAT_MESSAGES_SHOWN = 200;

const chatMessage = z.object({
  id,
  role: z.enum(['user', 'coach']),
  text: z.string(),
  citations: z.array(z.object({ sessionId: id, date: localDate })),
  leadsToAdapting: z.boolean(),
});

export type ChatMessage = z.output<typeof chatMessage>;

export const chatRoutes = {
  chat: {
    summary: 'Ask the coach, and get the thread',
    method: 'POST',
    path: '/ai/chat',
    access: 'paid',
    bodyLimit: BODY_LIMITS.coachRequest,
    input: z.object({ text: plainText(500), today, onPhone }),
    reply: z.object({ messages: z.array(chatMessage) }),
  },
  getChat: {
    summary: 'The latest messages, oldest first',
    method: 'GET',
    path: '/ai/chat',
    access: 'paid',
    input: emptyObject,
    reply: z.object({ messages: z.array(chatMessage) }),
  },
} as const satisfies Record<string, Route>;
