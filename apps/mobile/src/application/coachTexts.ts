import { routes, type ChatMessage, type CoachText, type ReadKind } from '@rung/contract';
import {
  withReadiness,
  type Adaptation,
  type LocalDate,
  type Situation,
  type Target,
} from '@rung/domain';
import { callApi } from './callApi';
import type { UserContext } from './context';
import { hasStatus } from './errors';
import { refreshEntitlement, saveSubscription } from './subscription';
import { situationOf } from './today';

/** The coach writes from what the server holds, so everything is synced first. */
async function askCoach<Reply>(context: UserContext, ask: () => Promise<Reply>): Promise<Reply> {
  await context.runSync();
  try {
    return await ask();
  } catch (error) {
    if (hasStatus(error, 402)) await refreshEntitlement(context);
    throw error;
  }
}

function aboutToday({ training }: UserContext): {
  today: LocalDate;
  onPhone: Pick<Situation, 'accepted' | 'openTargets'>;
} {
  const { date, accepted, openTargets } = situationOf(training.getState());
  return { today: date, onPhone: { accepted, openTargets } };
}

export type WantedRead = { kind: ReadKind; sessionId?: string };

/** The text last fetched. Yesterday's brief is not passed off as today's. */
export function cachedRead(
  { storage, training }: UserContext,
  { kind, sessionId }: WantedRead,
): CoachText | undefined {
  const kept = storage.get(`read/${sessionId ?? kind}`);
  return kind === 'brief' && kept?.date !== training.getState().today ? undefined : kept?.writing;
}

export async function fetchRead(context: UserContext, wanted: WantedRead): Promise<CoachText> {
  const { today } = context.training.getState();
  const { freeReadsLeft, ...writing } = await askCoach(context, () =>
    callApi(context, routes.read, { ...wanted, ...aboutToday(context) }),
  );
  context.storage.set(`read/${wanted.sessionId ?? wanted.kind}`, { date: today, writing });
  saveSubscription(context, { freeReadsLeft });
  return writing;
}

export function cachedChat({ storage }: UserContext): ChatMessage[] {
  return storage.get('chat') ?? [];
}

export async function fetchChat(context: UserContext): Promise<ChatMessage[]> {
  const { messages } = await callApi(context, routes.getChat, {});
  context.storage.set('chat', messages);
  return messages;
}

export async function askQuestion(context: UserContext, text: string): Promise<ChatMessage[]> {
  const { messages } = await askCoach(context, () =>
    callApi(context, routes.chat, { text, ...aboutToday(context) }),
  );
  context.storage.set('chat', messages);
  return messages;
}

export type Rebuilt = { adaptation: Adaptation; before: Target[]; after: Target[]; text: string };

export async function rebuildSession(
  context: UserContext,
  adaptation: Adaptation,
): Promise<Rebuilt> {
  const { today, readiness } = context.training.getState();
  const asked = { ...withReadiness(adaptation, readiness.score), today };
  return { adaptation, ...(await askCoach(context, () => callApi(context, routes.adapt, asked))) };
}
