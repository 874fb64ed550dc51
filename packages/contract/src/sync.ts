import { logsOf, type Choice, type ReadinessDay, type Session } from '@rung/domain';
import { z } from 'zod';
import { choice, session, setLog } from './history.ts';
import { readinessDay } from './readiness.ts';
import { documentedAs, id, instant, localDate } from './values.ts';

/** A session with only the logs that changed. Logs that it leaves out stay as they are. */
const sessionEdit = session
  .extend({ isDeleted: z.literal(false).optional() })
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

export const changesQuery = z.object({
  after: z.coerce
    .number<number>()
    .int()
    .min(0)
    .max(2 ** 30)
    .default(0),
  // These two are as the phone's last page gave them.
  epoch: id.optional(),
  lastWriteId: id.optional(),
  /** A session in progress is sent only to the phone that has it open. */
  openSessionId: id.optional(),
});

/** An app checks each record by itself, so that one which it does not understand stops no other. */
export const changesPage = z.object({
  /** Changes when the server finds that it has lost writes. A phone then compares everything. */
  epoch: id,
  lastWriteId: id.optional(),
  serverTime: instant,
  /** The `after` of the next request. The download is complete when it equals `latest`. */
  cursor: z.int(),
  latest: z.int(),
  sessions: z.array(z.looseObject({ id }).meta(documentedAs(session))),
  deletedSessionIds: z.array(id),
  choices: z.array(z.looseObject({ id }).meta(documentedAs(choice))),
  days: z.array(z.looseObject({ date: localDate }).meta(documentedAs(readinessDay))),
});

export type ChangesQuery = z.output<typeof changesQuery>;
export type SessionEdit = z.output<typeof sessionEdit>;
export type SessionUpload = z.output<typeof sessionUpload>;
export type SetUpload = z.output<typeof setUpload>;
export type ChangesPage = z.output<typeof changesPage>;

export function idsInUpload(upload: SessionUpload): string[] {
  return upload.isDeleted ? [upload.id] : [upload.id, ...logsOf(upload).map(log => log.id)];
}

// These only check. Parsing would drop the fields that a later release has added.

/** A restore or an import checks every set of a history. Compiling waits, so as not to slow the start. */
let compiledSession: typeof session | undefined;

export function isKnownSession(record: unknown): record is Session {
  compiledSession ??= z.compile(session);
  return z.validate(compiledSession, record);
}

export function isKnownChoice(record: unknown): record is Choice {
  return z.validate(choice, record);
}

export function isKnownDay(record: unknown): record is ReadinessDay {
  return z.validate(readinessDay, record);
}
