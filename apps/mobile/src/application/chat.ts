import { routes, type ChatMessage } from '@rung/contract';
import { aboutToday, askCoach } from './askCoach';
import { callApi } from './callApi';
import type { UserContext } from './context';

export function cachedChat({ storage }: UserContext): ChatMessage[] {
  return storage.get('chat') ?? [];
}

export async function fetchChat(context: UserContext): Promise<ChatMessage[]> {
  const { messages } = await askCoach(context, () => callApi(context, routes.getChat, {}));
  context.storage.set('chat', messages);
  return messages;
}

/** Pasted text can hold tabs and line breaks, which the API does not take. */
export function toOneLine(typed: string): string {
  return typed.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export type ChatQuestion = { id: string; text: string };

export async function askQuestion(
  context: UserContext,
  question: ChatQuestion,
): Promise<ChatMessage[]> {
  const { messages } = await askCoach(context, () =>
    callApi(context, routes.chat, { ...question, ...aboutToday(context) }),
  );
  context.storage.set('chat', messages);
  return messages;
}
