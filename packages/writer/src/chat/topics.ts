import { EXERCISE_IDS } from '@rung/domain';
import MiniSearch from 'minisearch';
import EXAMPLES from './examples.json';
import { normalize, stemsOf } from './spelling.ts';
import { CARDIO_WORDS } from './sportNames.ts';

// A question takes the topic whose examples it is most like. To teach chat a wording, add an example.

export type Topic = keyof typeof EXAMPLES;

function isTopic(name: unknown): name is Topic {
  return typeof name === 'string' && Object.hasOwn(EXAMPLES, name);
}

/** Missing pain would be worse than any other mistake, so these words settle the topic alone. */
const PAIN_WORDS = new RegExp(
  `\\b(${[
    'pain|hurt|sore|ach(e|ing|y)|injur|tweak|strain|sprain|twinge|pinch|throb|cramp|spasm',
    'swollen|bruis|blister|tingl|numb\\b|tend[oi]n|dizz|faint|light ?headed|nause',
    'stiff|pulled (a|my)\\b|killing me|bothering|(acting|playing) up',
    'stabbing|sting|tender|niggl|tor[ne]\\b|click(s|ing)|popp(ed|ing)|discomfort|flar(ed|ing) up',
    'sharp|palpitation|chest (\\w+ ){0,2}tight|tight\\w* (\\w+ ){0,2}chest',
  ].join('|')})`,
);

/** These count for more than the other words of a topic's examples. */
const KEYWORDS: Partial<Record<Topic, string>> = {
  balance: 'imbalance uneven',
  bell: 'heavier bigger outgrow',
  best: 'best record pr prs pb pbs heaviest',
  cardio: 'cardio',
  effort: 'rpe effort',
  elsewhere: 'calories protein diet eat subscription refund password weather',
  lighter: 'deload',
  next: 'tomorrow tmrw upcoming',
  progress: 'progress improving trend stronger recap',
  readiness: 'readiness sleep slept hrv rhr recovered',
  streak: 'streak',
  technique: 'form technique cues tips',
  totals: 'total altogether volume',
  why: 'why whyd reason',
};

/** The last word of each exercise's name, but for the "up" of get-up and push-up. */
const MOVEMENT_STEMS = new Set(
  EXERCISE_IDS.flatMap(id => stemsOf(normalize(id)).slice(-1)).filter(stem => stem !== 'up'),
);

/** Words and pairs of words. Every lift reads alike here, as does every sport and every number. */
function termsOf(question: string): string[] {
  const generic = question
    .replace(/long cycle/g, 'jerk')
    .replace(CARDIO_WORDS, 'cardio')
    .replace(/\d+/g, ' 0 ');
  const words = stemsOf(normalize(generic)).map(stem =>
    MOVEMENT_STEMS.has(stem) ? 'movement' : stem,
  );
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...new Set([...words, ...pairs])];
}

const topics = new MiniSearch({
  fields: ['questions', 'keywords'],
  tokenize: questions => questions.split('\n').flatMap(termsOf),
  // By default a topic would earn a floor for each word that it has at all, however common.
  searchOptions: { boost: { keywords: 4 }, bm25: { k: 1.2, b: 0.75, d: 0 } },
});
topics.addAll(
  Object.keys(EXAMPLES)
    .filter(isTopic)
    .map(id => ({ id, questions: EXAMPLES[id].join('\n'), keywords: KEYWORDS[id] })),
);

export function topicOf(question: string): Topic {
  if (PAIN_WORDS.test(question)) return 'pain';
  const likeliest: unknown = topics.search(question)[0]?.id;
  return isTopic(likeliest) ? likeliest : 'elsewhere';
}
