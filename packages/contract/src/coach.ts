import { z } from 'zod';
import { BODY_LIMITS } from './bodyLimits.ts';
import { adaptation, target } from './history.ts';
import { review } from './review.ts';
import type { Route } from './route.ts';
import { onPhone, today } from './today.ts';
import { id, localDate } from './values.ts';

export const FREE_READS = 2;
/** How often a session's read is written again for someone who does not subscribe. */
export const FREE_REWRITES = 10;
export const READ_KINDS = ['session', 'weekly', 'monthly', 'last30', 'brief'] as const;
/** How many sessions a `last30` read covers. */
export const LONG_READ_SESSIONS = 30;

const coachText = z.object({
  text: z.string(),
  citations: z.array(z.object({ sessionId: id, date: localDate })),
  /** The app shows a link to Adapt today under such a text. */
  leadsToAdapting: z.boolean(),
});

// The first release reads only `text`, and what it stored has none of these.
const read = coachText.extend({
  /** For a week, a month or the last sessions: what `text` says, as a page. */
  review: review.nullish(),
  /** The open offer that the text advises taking. */
  offer: z.object({ liftId: z.string(), kind: z.string() }).nullish(),
  /** Every session whose numbers the text uses, cited or not. */
  restsOn: z.array(id).optional(),
});

const readRequest = z
  .object({ kind: z.enum(READ_KINDS), sessionId: id.optional(), today, onPhone })
  .refine(({ kind, sessionId }) => (kind === 'session') === (sessionId !== undefined), {
    path: ['sessionId'],
    error: 'Give it for a session read, and no other',
  });

export type CoachText = z.output<typeof coachText>;
export type Read = z.output<typeof read>;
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
    reply: read.extend({ freeReadsLeft: z.int() }),
  },
  adapt: {
    summary: 'The next session, rebuilt for pain, tiredness or time',
    method: 'POST',
    path: '/ai/adapt',
    access: 'paid',
    input: adaptation.extend({
      today,
      /** The routine that the user has open, which is then rebuilt in place of the next session. */
      routineId: id.optional(),
    }),
    reply: z.object({ before: z.array(target), after: z.array(target), text: z.string() }),
  },
} as const satisfies Record<string, Route>;
