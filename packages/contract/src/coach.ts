import { NO_ADAPTATION } from '@rung/domain';
import { z } from 'zod';
import { BODY_LIMITS } from './bodyLimits.ts';
import { adaptation, MOST_TARGETS, target } from './history.ts';
import type { Route } from './route.ts';
import { emptyObject, id, listUpTo, localDate, plainText } from './values.ts';

export const FREE_READS = 2;
export const READ_KINDS = ['session', 'weekly', 'monthly', 'last30', 'brief'] as const;
/** How many sessions a `last30` read covers. */
export const LONG_READ_SESSIONS = 30;
export const CHAT_MESSAGES_SHOWN = 200;

/** The user's own date. Left out, it is the date in UTC. */
const today = localDate.optional();

/** What only the phone knows of today, so that the coach describes the session that Home shows. */
const onPhone = z
  .object({
    accepted: adaptation.nullable(),
    openTargets: listUpTo(MOST_TARGETS, target).nullable(),
  })
  .default({ accepted: NO_ADAPTATION, openTargets: null });

const coachText = z.object({
  text: z.string(),
  citations: z.array(z.object({ sessionId: id, date: localDate })),
  /** The app shows a link to Adapt today under such a text. */
  leadsToAdapting: z.boolean(),
});

const chatMessage = coachText.extend({ id, role: z.enum(['user', 'coach']) });

const readRequest = z
  .object({ kind: z.enum(READ_KINDS), sessionId: id.optional(), today, onPhone })
  .refine(({ kind, sessionId }) => (kind === 'session') === (sessionId !== undefined), {
    path: ['sessionId'],
    error: 'Give it for a session read, and no other',
  });

export type CoachText = z.output<typeof coachText>;
export type ChatMessage = z.output<typeof chatMessage>;
export type ReadKind = (typeof READ_KINDS)[number];
export type ReadRequest = z.output<typeof readRequest>;

export const coachRoutes = {
  read: {
    summary: 'A written read, review or brief',
    method: 'POST',
    path: '/ai/read',
    access: 'paid_with_free_sample',
    bodyLimit: BODY_LIMITS.coachRequest,
    input: readRequest,
    reply: coachText.extend({ freeReadsLeft: z.int() }),
  },
  adapt: {
    summary: 'The next session, rebuilt for pain, tiredness or time',
    method: 'POST',
    path: '/ai/adapt',
    access: 'paid',
    input: adaptation.extend({ today }),
    reply: z.object({ before: z.array(target), after: z.array(target), text: z.string() }),
  },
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
