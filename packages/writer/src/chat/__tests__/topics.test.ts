import { historyOf, LOGINS } from '@dev/samples/logins';
import { logbookFrom, respond, trainingFrom, understand } from '@rung/writer';
import { queryOf } from '../query.ts';
import { followUpsOf, wordQuery } from '../suggestions.ts';
import { TOPICS } from '../topics/index.ts';
import { REACTION_RULES } from '../understanding/followUps/reactionRules.ts';
import { TRAITS } from '../understanding/parsing/traits.ts';
import { RULES } from '../understanding/rules/index.ts';
import { VOCABULARY } from '../understanding/vocabulary/index.ts';
import { sessionOn, TODAY, trainingOf } from './builders.ts';

const QUERIES = Object.entries(TOPICS).flatMap(([topic, { ofLift }]) => [
  queryOf(topic),
  ...(ofLift ? [queryOf(topic, { lifts: [['goblet-squat']] })] : []),
]);

it('has rules that ask only for meanings which exist', () => {
  const known = [...Object.keys({ ...VOCABULARY, ...TRAITS }), 'lift', 'number'];
  const named = [...RULES, ...REACTION_RULES]
    .flatMap(({ loose, strict, pattern, covers }) => [loose, strict, pattern, covers])
    .join()
    .match(/\w+/g);

  expect(named.filter(meaning => !known.includes(meaning))).toEqual([]);
});

describe('a question to tap', () => {
  const training = trainingOf([sessionOn('2027-01-06')]);

  function misread(query, last) {
    const question = wordQuery(query, training);
    const [{ query: read }] = understand(question, training, last);
    return read?.topic === query.topic
      ? []
      : `${question} → ${read?.topic} after ${last?.query.topic}`;
  }

  it('is read back as its own topic', () => {
    expect(QUERIES.flatMap(query => misread(query, null))).toEqual([]);
  });

  it('is read back as its own topic straight after the answer that offers it', async () => {
    const ofOtherThings = ['total', 'best', 'most', 'average', 'session'].flatMap(topic => [
      queryOf(topic, { sport: 'run' }),
      ...(topic === 'best' || topic === 'session' ? [] : [queryOf(topic, { measure: 'sleep' })]),
    ]);
    const misreadings = [];
    for (const query of [...QUERIES, ...ofOtherThings]) {
      const { context } = await respond([{ kind: 'understood', query }], training, null);
      misreadings.push(...followUpsOf(query, TODAY).flatMap(next => misread(next, context)));
    }

    expect(misreadings).toEqual([]);
  });
});

it.each(['new', 'earning', 'lastDay', 'returning'])(
  'answers every topic in whole sentences for the sample user "%s"',
  async login => {
    const { entries, days } = historyOf(LOGINS[login], TODAY);
    const training = { ...trainingFrom(entries, days, TODAY), logbook: logbookFrom(entries, days) };

    const responses = await Promise.all(
      QUERIES.map(query => respond([{ kind: 'understood', query }], training, null)),
    );

    const texts = responses.map(({ message }) => message.text);
    expect(
      texts.filter(text => /^$|undefined|null|NaN|Infinity|\[object| {2}| [.,]/.test(text)),
    ).toEqual([]);
  },
);
