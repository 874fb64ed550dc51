import {
  dataForModel,
  isAboutHealth,
  modelQuery,
  QUERY_INSTRUCTIONS,
  queryFromModel,
  understand,
  type Training,
  type Understanding,
} from '@rung/writer';
import type { FastifyBaseLogger } from 'fastify';
import type { AskModel } from '../coach/model.ts';
import { lastAnswerIn, type Exchange } from './thread.ts';

type Interpret = (
  text: string,
  exchanges: Exchange[],
  training: Training,
) => Promise<Understanding[]>;

/** With a model, the model says what a question means. On any doubt, our own understanding stands. */
export function createInterpret(askModel: AskModel | null, log: FastifyBaseLogger): Interpret {
  return async (text, exchanges, training) => {
    const last = lastAnswerIn(exchanges);
    const own = understand(text, training, last);
    const isOfHealth = own.some(each =>
      each.kind === 'understood' ? isAboutHealth(each.query.topic) : each.mayBeSymptom,
    );
    // A model fills in one query, which would lose the second of two questions.
    const isSeveral = own.length > 1 && own.every(({ kind }) => kind === 'understood');
    if (!askModel || isOfHealth || isSeveral) return own;

    const thread = exchanges
      .map(exchange => ({ text: exchange.text, query: exchange.context?.query ?? null }))
      .filter(({ query }) => !query || !isAboutHealth(query.topic));
    try {
      const given = await askModel(
        QUERY_INSTRUCTIONS,
        dataForModel(text, thread, training),
        modelQuery,
      );
      const query = queryFromModel(given, text, training, last);
      return query ? [{ kind: 'understood', query }] : own;
    } catch (error) {
      log.warn(error, 'The built-in understanding was used in place of the model’s.');
      return own;
    }
  };
}
