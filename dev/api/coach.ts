import { CHAT_MESSAGES_SHOWN, entitlementFrom, ApiError, apiErrors, routes } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { adaptNextSession, answer, trainingFrom, writeRead, type Training } from '@rung/writer';
import { v4 as randomId } from 'uuid';
import { fakeStore } from '../billing/fakeStore';
import { handle, type Handler } from './handler';
import { isSubscriber, type Member, type Revised } from './store';

function rowsOf<Row>(table: Map<string, Revised<Row | null>>): Row[] {
  return [...table.values()].flatMap(({ row }) => (row === null ? [] : [row]));
}

function trainingOf(
  { sessions, choices, days }: Member,
  today = utcDateOf(Date.now()),
  upToSessionId?: string,
): Training {
  return trainingFrom(
    [...rowsOf(sessions), ...rowsOf(choices)],
    rowsOf(days),
    today,
    upToSessionId,
  );
}

export const coachHandlers: Handler[] = [
  handle(routes.getEntitlement, (_input, { purchases }) => entitlementFrom(purchases, Date.now())),

  handle(routes.addPurchase, async ({ proof }, member) => {
    const purchase = await fakeStore.verify(proof);
    if (purchase.accountId !== member.id) {
      throw new ApiError(409, 'This subscription belongs to another Rung account.');
    }
    member.purchases = [purchase];
    return entitlementFrom(member.purchases, Date.now());
  }),

  handle(routes.read, ({ kind, sessionId, today }, member) => {
    const key = sessionId ?? kind;
    const isSample = !isSubscriber(member) && !member.reads.has(key);
    if (isSample && (kind !== 'session' || member.freeReadsLeft === 0)) throw apiErrors.unpaid();
    if (sessionId && !member.sessions.get(sessionId)?.row?.endedAt) {
      throw apiErrors.notFound('session');
    }

    const kept = isSubscriber(member) ? undefined : member.reads.get(key);
    const read = kept ?? writeRead(kind, trainingOf(member, today, sessionId)).content;
    member.reads.set(key, read);
    if (isSample) member.freeReadsLeft -= 1;
    return { ...read, freeReadsLeft: member.freeReadsLeft };
  }),

  handle(routes.adapt, (adaptation, member) => {
    const { before, after, explanation } = adaptNextSession(trainingOf(member).coach, adaptation);
    return { before, after, text: explanation.content.text };
  }),

  handle(routes.getChat, (_input, { messages }) => ({
    messages: messages.slice(-CHAT_MESSAGES_SHOWN),
  })),

  handle(routes.chat, ({ text, today }, member) => {
    member.messages.push(
      { id: randomId(), role: 'user', text, citations: [], leadsToAdapting: false },
      { id: randomId(), role: 'coach', ...answer(text, trainingOf(member, today)).content },
    );
    return { messages: member.messages.slice(-CHAT_MESSAGES_SHOWN) };
  }),
];
