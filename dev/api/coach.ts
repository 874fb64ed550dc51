import { accessToRead, apiErrors, fingerprintOf, routes } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { adaptNextSession, trainingFrom, writeRead, type Training } from '@rung/writer';
import { isSubscriber, rowsOf, type StoredRead, type StoredUser } from './database';
import { handle, type Handler } from './handler';

function trainingOf(
  { sessions, choices, days }: StoredUser,
  today = utcDateOf(Date.now()),
  upToSessionId?: string,
): Training {
  const entries = [...rowsOf(sessions), ...rowsOf(choices)];
  return trainingFrom(entries, rowsOf(days), today, upToSessionId);
}

function stillHolds({ content, fingerprint }: StoredRead, user: StoredUser): boolean {
  const { recent } = trainingOf(user);
  const sources = recent.filter(({ sessionId }) => content.restsOn?.includes(sessionId));
  return fingerprintOf(sources) === fingerprint;
}

export const coachHandlers: Handler[] = [
  handle(routes.read, ({ kind, sessionId, today, onPhone }, { user }) => {
    const key = JSON.stringify({ kind, sessionId });
    const stored = user.reads.get(key);
    const account = { isSubscriber: isSubscriber(user), freeReadsLeft: user.freeReadsLeft };
    const access = accessToRead(kind, account, stored);
    if (access === 'stored_only' && stored && stillHolds(stored, user)) {
      return { ...stored.content, freeReadsLeft: user.freeReadsLeft };
    }
    if (access === 'unpaid' || access === 'stored_only') throw apiErrors.unpaid();
    if (sessionId && !user.sessions.get(sessionId)?.row.endedAt) {
      throw apiErrors.notFound('session');
    }

    const { content, sources } = writeRead(kind, {
      ...trainingOf(user, today, sessionId),
      onPhone,
    });
    const isRewrite = access === 'costs_free_rewrite' && content.text !== stored?.content.text;
    const freeRewrites = (stored?.freeRewrites ?? 0) + (isRewrite ? 1 : 0);
    user.reads.set(key, { content, fingerprint: fingerprintOf(sources), freeRewrites });
    if (access === 'costs_free_read') user.freeReadsLeft -= 1;
    return { ...content, freeReadsLeft: user.freeReadsLeft };
  }),

  handle(routes.adapt, ({ today = utcDateOf(Date.now()), routineId, ...adaptation }, { user }) => {
    const { before, after, explanation } = adaptNextSession(
      trainingOf(user).coach,
      adaptation,
      today,
      routineId,
    );
    return { before, after, text: explanation.content.text };
  }),
];
