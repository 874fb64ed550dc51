import { CHAT_MESSAGES_SHOWN, type ChatMessage } from '@rung/contract';
import type { LocalDate } from '@rung/domain';
import { isTopic, type ChatResponse, type LastAnswer } from '@rung/writer';
import { desc, eq } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import { chatMessages } from './tables.ts';

/** A question, and what its answer was about. That is null if chat asked back. */
export type Exchange = { text: string; context: LastAnswer | null };

const EXCHANGES_REMEMBERED = 4;

export async function readThread(db: Queryable, userId: string): Promise<ChatMessage[]> {
  const { id, role, text, citations, leadsToAdapting, actions, suggestions, isEmergency } =
    chatMessages;
  const latest = await db
    .select({ id, role, text, citations, leadsToAdapting, actions, suggestions, isEmergency })
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(desc(chatMessages.position))
    .limit(CHAT_MESSAGES_SHOWN);
  return latest.reverse();
}

/** The latest exchanges of today, oldest first. A new day starts a new conversation. */
export async function readExchanges(
  db: Queryable,
  userId: string,
  today: LocalDate,
): Promise<Exchange[]> {
  const { role, text, context } = chatMessages;
  const latest = await db
    .select({ role, text, context })
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(desc(chatMessages.position))
    .limit(2 * EXCHANGES_REMEMBERED);
  const messages = latest.reverse();
  const exchanges = messages.flatMap((message, index) =>
    message.role === 'user'
      ? { text: message.text, context: messages[index + 1]?.context ?? null }
      : [],
  );
  // An earlier release of today may have had a topic that this one has not.
  const isCurrent = ({ context }: Exchange): boolean =>
    context?.date === today && isTopic(context.query.topic);
  const start = exchanges.findIndex(isCurrent);
  return start === -1
    ? []
    : exchanges.slice(start).filter(each => !each.context || isCurrent(each));
}

export function lastAnswerIn(exchanges: Exchange[]): LastAnswer | null {
  return exchanges.findLast(({ context }) => context)?.context ?? null;
}

/** A question that is stored already, because only its reply was lost, keeps its first answer. */
export async function saveExchange(
  db: Database,
  userId: string,
  question: { id?: string; text: string },
  { message, context }: ChatResponse,
): Promise<void> {
  await inTransaction(db, async transaction => {
    const [asked] = await transaction
      .insert(chatMessages)
      .values({ ...question, userId, role: 'user', citations: [], leadsToAdapting: false })
      .onConflictDoNothing()
      .returning({ id: chatMessages.id });
    if (!asked) return;
    await transaction.insert(chatMessages).values({ userId, role: 'coach', ...message, context });
  });
}
