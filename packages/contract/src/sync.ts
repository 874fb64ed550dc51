import { LIMITS, logsOf } from '@rung/domain';
import { z } from 'zod';
import { choice, session, setLog } from './history.ts';
import { readinessDay } from './readiness.ts';
import { id, listUpTo } from './values.ts';

/** A session with only the logs that changed. Logs that it leaves out stay as they are. */
const sessionEdit = session
  .extend({
    isDeleted: z.literal(false).optional(),
    removedLogIds: listUpTo(LIMITS.setsInSession.max, id).default([]),
  })
  .refine(({ startedAt, endedAt }) => endedAt === null || endedAt >= startedAt, {
    path: ['endedAt'],
    error: 'Must not be before the start',
  });

export const sessionUpload = z.discriminatedUnion('isDeleted', [
  sessionEdit,
  z.object({ id, isDeleted: z.literal(true) }),
]);

/** Without edit times, whatever differs from the server's copy counts as edited on arrival. */
export const hasEditTimes = z.boolean().default(false);

export const setUpload = setLog.safeExtend({ sessionId: id });

export const changesPage = z.object({
  /** Changes when the server's copy is replaced. A phone then sends everything again. */
  epoch: id,
  /** The `after` of the next request. The download is complete when it equals `latest`. */
  cursor: z.int(),
  latest: z.int(),
  /** Completed sessions, whole. */
  sessions: z.array(session),
  deletedSessionIds: z.array(id),
  choices: z.array(choice),
  days: z.array(readinessDay),
});

export type SessionEdit = z.output<typeof sessionEdit>;
export type SessionUpload = z.output<typeof sessionUpload>;
export type SetUpload = z.output<typeof setUpload>;
export type ChangesPage = z.output<typeof changesPage>;

export function idsInUpload(upload: SessionUpload): string[] {
  return upload.isDeleted ? [upload.id] : [upload.id, ...logsOf(upload).map(log => log.id)];
}
