import { accessToRead, apiErrors, routes } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { adaptNextSession, trainingFrom, writeRead, type Training } from '@rung/writer';
import { isSubscriber, rowsOf, type StoredUser } from './database';
import { handle, type Handler } from './handler';

function trainingOf(
  { sessions, choices, days }: StoredUser,
  today = utcDateOf(Date.now()),
  upToSessionId?: string,
): Training {
  const entries = [...rowsOf(sessions), ...rowsOf(choices)];
  return trainingFrom(entries, rowsOf(days), today, upToSessionId);
}

export const coachHandlers: Handler[] = [
  handle(routes.read, ({ kind, sessionId, today, onPhone }, { user }) => {
    const key = JSON.stringify({ kind, sessionId });
    const stored = user.reads.get(key);
    const access = accessToRead(kind, {
      isSubscriber: isSubscriber(user),
      hasStoredRead: stored !== undefined,
      freeReadsLeft: user.freeReadsLeft,
    });
    if (access === 'unpaid') throw apiErrors.unpaid();
    if (access === 'stored_only' && stored) return { ...stored, freeReadsLeft: user.freeReadsLeft };
    if (sessionId && !user.sessions.get(sessionId)?.row.endedAt) {
      throw apiErrors.notFound('session');
    }

    const { content } = writeRead(kind, { ...trainingOf(user, today, sessionId), onPhone });
    user.reads.set(key, content);
    if (access === 'costs_free_read') user.freeReadsLeft -= 1;
    return { ...content, freeReadsLeft: user.freeReadsLeft };
  }),

  handle(routes.adapt, ({ today = utcDateOf(Date.now()), ...adaptation }, { user }) => {
    const { before, after, explanation } = adaptNextSession(
      trainingOf(user).coach,
      adaptation,
      today,
    );
    return { before, after, text: explanation.content.text };
  }),
];
