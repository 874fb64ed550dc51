import type { ChatMessage } from '@rung/contract';
import type { LocalDate } from '@rung/domain';
import { compose, listOf } from '../words.ts';
import { EMERGENCY_REPLY, WHEN_TO_CALL } from './answers/health.ts';
import { answerQuery } from './answers/index.ts';
import type { Reply } from './answers/reply.ts';
import { distinct } from './distinct.ts';
import type { WholeTraining } from './logbook.ts';
import { contextOf, queryOf, type LastAnswer, type Understanding } from './query.ts';
import { followUpsOf, wordQuery } from './suggestions.ts';

/** Leaves out a paragraph that the answer to an earlier question of the message had. */
function joinTexts(replies: Reply[]): string {
  const paragraphs: string[] = [];
  for (const { text } of replies) {
    paragraphs.push(...text.split('\n\n').filter(paragraph => !paragraphs.includes(paragraph)));
  }
  return paragraphs.join('\n\n');
}

export type ChatResponse = {
  message: Required<Omit<ChatMessage, 'id' | 'role'>>;
  /** Null when chat only asked back, so that a follow-up goes on from the answer before. */
  context: LastAnswer | null;
};

const MOST_SUGGESTIONS = 3;
const MOST_WORDS_QUOTED = 3;
const LONGEST_WORD_QUOTED = 24;

function askBack(
  { words, guess, mayBeSymptom }: Understanding & { kind: 'unclear' },
  last: LastAnswer | null,
  today: LocalDate,
): Reply {
  const quoted = words.map(word => `“${word}”`);
  const isFew =
    quoted.length <= MOST_WORDS_QUOTED &&
    quoted.every(({ length }) => length <= LONGEST_WORD_QUOTED);
  const what =
    isFew && quoted.length > 0 ? `${listOf(quoted)} in that question` : 'all of that question';
  const offer = guess ? 'Did you mean one of these?' : 'Put it another way, or try one of these.';
  return {
    ...compose(
      [`I did not follow ${what}, and I would rather ask than guess.`, offer],
      [mayBeSymptom && `If you feel unwell, stop training. ${WHEN_TO_CALL}`],
    ),
    followUps: [
      ...(guess ? [guess, ...followUpsOf(guess, today)] : followUpsOf(last?.query ?? null, today)),
      ...followUpsOf(null, today),
    ],
  };
}

async function replyTo(
  understanding: Understanding,
  training: WholeTraining,
  last: LastAnswer | null,
): Promise<Reply> {
  if (understanding.kind === 'unclear') {
    return askBack(understanding, last, training.today);
  }
  const { query } = understanding;
  const reply = await answerQuery(query, training);
  const lifts = reply.namedLift ? [[reply.namedLift]] : query.lifts;
  return { followUps: followUpsOf({ ...query, lifts }, training.today), ...reply };
}

/** One message that answers each question that was asked. */
export async function respond(
  understandings: Understanding[],
  training: WholeTraining,
  last: LastAnswer | null,
): Promise<ChatResponse> {
  const replies: Reply[] = [];
  let context: LastAnswer | null = null;
  for (const understanding of understandings) {
    const reply = await replyTo(understanding, training, last);
    replies.push(reply);
    if (understanding.kind === 'unclear' || understanding.query.topic === 'thanks') continue;
    context = {
      query: { ...understanding.query, familyId: reply.namedFamilyId },
      queryBefore: last?.query ?? null,
      date: training.today,
      citedDate: reply.namedDate ?? reply.citations.at(-1)?.date ?? null,
      namedLift: reply.namedLift ?? null,
    };
  }

  const suggestions = (replies.at(-1)?.followUps ?? []).map(query => wordQuery(query, training));
  const message = {
    text: joinTexts(replies),
    citations: distinct(replies.flatMap(({ citations }) => citations)),
    leadsToAdapting: replies.some(({ leadsToAdapting }) => leadsToAdapting),
    actions: distinct(replies.flatMap(({ actions = [] }) => actions)),
    suggestions: distinct(suggestions).slice(0, MOST_SUGGESTIONS),
    isEmergency: context?.query.topic === 'emergency',
  };
  return { message, context };
}

/** It needs nothing of the history, so nothing can delay it. */
export function respondToEmergency(today: LocalDate): ChatResponse {
  const { text, citations, leadsToAdapting } = EMERGENCY_REPLY;
  return {
    message: { text, citations, leadsToAdapting, actions: [], suggestions: [], isEmergency: true },
    context: contextOf(queryOf('emergency'), today),
  };
}
