import { Refusal, routes, type ChatMessage, type ReadKind, type Writing } from '@rung/contract';
import { withReadiness, type Adaptation, type Target } from '@rung/domain';
import { callApi } from './account/callApi';
import type { UserContext } from './context';
import { keepSubscription, refreshEntitlement } from './subscription';
import { whenSynced } from './sync/keepInSync';

/** The coach writes from what the server holds, so everything is synced first. */
async function askCoach<Reply>(context: UserContext, ask: () => Promise<Reply>): Promise<Reply> {
  await whenSynced(context);
  try {
    return await ask();
  } catch (error) {
    if (error instanceof Refusal && error.status === 402) await refreshEntitlement(context);
    throw error;
  }
}

export type WantedRead = { kind: ReadKind; sessionId?: string };

/** The text last fetched. Yesterday's brief is not passed off as today's. */
export function keptRead(
  { shelf, training }: UserContext,
  { kind, sessionId }: WantedRead,
): Writing | undefined {
  const kept = shelf.get(`read/${sessionId ?? kind}`);
  return kind === 'brief' && kept?.date !== training.getState().today ? undefined : kept?.writing;
}

export async function fetchRead(context: UserContext, wanted: WantedRead): Promise<Writing> {
  const { today } = context.training.getState();
  const { freeReadsLeft, ...writing } = await askCoach(context, () =>
    callApi(context, routes.read, { ...wanted, today }),
  );
  context.shelf.set(`read/${wanted.sessionId ?? wanted.kind}`, { date: today, writing });
  keepSubscription(context, { freeReadsLeft });
  return writing;
}

export async function fetchChat(context: UserContext): Promise<ChatMessage[]> {
  const { messages } = await callApi(context, routes.getChat, {});
  context.shelf.set('chat', messages);
  return messages;
}

export async function askQuestion(context: UserContext, text: string): Promise<ChatMessage[]> {
  const { today } = context.training.getState();
  const { messages } = await askCoach(context, () =>
    callApi(context, routes.chat, { text, today }),
  );
  context.shelf.set('chat', messages);
  return messages;
}

export type Rebuilt = { adaptation: Adaptation; before: Target[]; after: Target[]; text: string };

export async function rebuildSession(
  context: UserContext,
  adaptation: Adaptation,
): Promise<Rebuilt> {
  const asked = withReadiness(adaptation, context.training.getState().readiness.score);
  return { adaptation, ...(await askCoach(context, () => callApi(context, routes.adapt, asked))) };
}
