import { z } from 'zod';
import { BODY_LIMITS } from './bodyLimits.ts';
import type { Route } from './route.ts';
import { onPhone, today } from './today.ts';
import { emptyObject, id, liftId, localDate, plainText, programId } from './values.ts';

export const CHAT_MESSAGES_SHOWN = 200;
export const LONGEST_QUESTION = 500;

const PLACES = [
  'home',
  'no_bell',
  'programs',
  'progress',
  'history',
  'readiness',
  'bells',
  'groups',
  'profile',
] as const;

/** A button under an answer. It takes an offer, or opens the place where the thing is done. */
const chatAction = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(PLACES) }),
  z.object({ kind: z.enum(['lift', 'lift_changes']), liftId }),
  z.object({ kind: z.literal('program'), programId }),
  z.object({ kind: z.literal('offer'), liftId, offerKind: z.string() }),
]);

const chatMessage = z.object({
  id,
  role: z.enum(['user', 'coach']),
  text: z.string(),
  citations: z.array(z.object({ sessionId: id, date: localDate })),
  /** The button for Adapt today, which is the only one that the first release knows. */
  leadsToAdapting: z.boolean(),
  // A thread that the first release kept on the phone has none of these.
  actions: z.array(chatAction).optional(),
  /** Questions to tap. */
  suggestions: z.array(z.string()).optional(),
  isEmergency: z.boolean().optional(),
});

export type ChatAction = z.output<typeof chatAction>;
export type ChatMessage = z.output<typeof chatMessage>;

export const chatRoutes = {
  chat: {
    summary: 'Ask the coach, and get the thread. Sent again with the same `id`, it is asked once',
    method: 'POST',
    path: '/ai/chat',
    access: 'paid',
    bodyLimit: BODY_LIMITS.coachRequest,
    input: z.object({ id: id.optional(), text: plainText(LONGEST_QUESTION), today, onPhone }),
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
