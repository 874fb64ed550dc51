import { maxBy } from '@rung/domain';
import { queryOf, understood, type Query, type Understanding } from '../query.ts';
import type { Topic } from '../topics/index.ts';
import { leftByLoose, leftByStrict, unknownWordsOf, type LeftOver } from './leftOver.ts';
import type { ParsedQuestion, ParsedSentence } from './parsing/parse.ts';
import { OUT_OF_REACH, RULES } from './rules/index.ts';
import { fitsPattern, meaningsIn, type TopicRule } from './rules/rule.ts';
import { isSubject } from './vocabulary/index.ts';

type QueryFor = (topic: Topic) => Query;
type Attempt = LeftOver & { query: Query };

/** Takes the first rule that fits and leaves nothing over. Failing that, the nearest is a guess. */
export function chooseTopic(sentence: ParsedSentence, queryFor: QueryFor): Understanding {
  const { asked, whole } = sentence;
  const attempts = RULES.flatMap(rule => tryRule(rule, sentence, queryFor) ?? []);
  const best = maxBy(attempts, attempt => -countOf(attempt));
  if (best && countOf(best) === 0) return understood(best.query);

  const outOfReach = OUT_OF_REACH.find(topic => asked.has(topic));
  if (outOfReach) return understood(queryOf(outOfReach));
  if (best) return { kind: 'unclear', words: best.words, guess: best.query };

  const nearest = nearestTopic(whole);
  return {
    kind: 'unclear',
    words: unknownWordsOf(asked),
    guess: nearest ? queryFor(nearest) : null,
  };
}

function tryRule(rule: TopicRule, sentence: ParsedSentence, queryFor: QueryFor): Attempt | null {
  const fits = (pattern: string): boolean => fitsPattern(pattern, sentence.whole);
  const isLoose = rule.loose?.some(fits);
  if (!isLoose && !rule.strict?.some(fits)) return null;

  const query = queryFor(rule.topic);
  const leftOver = isLoose
    ? leftByLoose(rule, sentence, query)
    : leftByStrict(rule, sentence, query);
  return { query, ...leftOver };
}

function countOf({ words, parts }: LeftOver): number {
  return words.length + parts.length;
}

/** With no rule that fits, a topic to offer: one on the same subject, or else the lift's progress. */
function nearestTopic({ meanings, has }: ParsedQuestion): Topic | undefined {
  const subjects = [...meanings].filter(meaning => isSubject(meaning) && meaning !== 'why');
  const opensWithSubject = (pattern: string): boolean =>
    subjects.includes(meaningsIn(pattern)[0] ?? '');
  const rule = RULES.find(({ loose = [], strict = [] }) =>
    [...loose, ...strict].some(opensWithSubject),
  );
  return rule?.topic ?? (has('lift') ? 'progress' : undefined);
}
