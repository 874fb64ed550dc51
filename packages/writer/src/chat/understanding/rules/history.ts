import type { TopicRule } from './rule.ts';

/** Each of these has a subject of its own, which also comes up when people ask for advice. */
export const HABIT_RULES: TopicRule[] = [
  { topic: 'longest_break', strict: ['gap|rest_day|off most', 'gap past when|how_long|how_many'] },
  {
    topic: 'missed',
    strict: ['missed question|sessions|session -statement -latest -reps -sets'],
    covers: 'program average most',
  },
  { topic: 'streak', strict: ['streak'], covers: 'best most' },
  {
    topic: 'consistency',
    loose: ['consistent -spans -lift'],
    strict: [
      'session enough -number',
      'how_often',
      'sessions per_week -most -least',
      'rest_day|off how_many|sessions past',
    ],
    covers: 'average program progress in_full',
  },
  {
    topic: 'balance',
    loose: ['sides -define'],
    covers: 'why compare differ gap progress weakness technique',
  },
  {
    topic: 'sleep_effect',
    strict: ['sleep|tired affect', 'sleep|tired progress|more lifting|session when|after'],
    covers: 'effort',
  },
  { topic: 'zones', strict: ['zones past|span|time|how_many'], covers: 'most' },
  {
    topic: 'retest_result',
    strict: ['retest past|progress|before|summary'],
    covers: 'compare readiness span',
  },
  {
    topic: 'past_programs',
    strict: ['program past|before which|what|how_many|when|in_full'],
    covers: 'program_name',
  },
  { topic: 'first', strict: ['when past bell -latest'], covers: 'heavier' },
  {
    topic: 'bell_history',
    strict: [
      'heavier past when|how_long|sessions',
      'how_long past weight|bell -session',
      'when started|first it weight',
    ],
    covers: 'span that_amount',
  },
  { topic: 'estimate', strict: ['estimate'], covers: 'best most can' },
  { topic: 'neglected', strict: ['neglected which_lift|overall|what'], covers: 'span' },
];

/** Figures of the history. A question ends up here when it asks for nothing more particular. */
export const FIGURE_RULES: TopicRule[] = [
  {
    topic: 'progress',
    strict: [
      'lifts heavier|progress',
      'lifts compare|or -measure',
      'progress most|least|best|which_lift|ever -sport -signal -month -week -per_month',
    ],
  },
  {
    topic: 'progress',
    strict: [
      'progress compare -measure -sport -one_day -this_week -it',
      'heavier|raised|lowered which_lift|overall',
      'lift until_today -past -measure',
    ],
  },
  { topic: 'total', strict: ['lifts compare|or measure'] },
  {
    topic: 'compare',
    strict: [
      'spans',
      'compare|differ span|measure|sport|it|before|average',
      'why volume',
      'more|less past period',
    ],
    covers: 'consistent heavier lowered progress most good',
  },
  {
    topic: 'most',
    strict: [
      'most|best grouping -lift',
      'most|best grouping -weight',
      'most|best signal|volume|time|effort|conditioning_load|sessions -lift -sport',
      'most volume|effort',
    ],
    covers: 'consistent',
  },
  { topic: 'least', strict: ['least measure|grouping|sport'] },
  {
    topic: 'best',
    strict: ['best', 'most lift|sport|reps|sets|weight|lifting|bell'],
    covers: 'near',
  },
  {
    topic: 'average',
    strict: [
      'average measure|lift|sport|session|how_many|it|what|span',
      'per_week|per_month|per_session measure|lift|sport|how_many|summary',
    ],
  },
  { topic: 'session', strict: ['first what|how|summary|measure|how_many -when'] },
  {
    topic: 'first',
    strict: ['first', 'started when', 'started past what|which|measure', 'how_long so_far -span'],
  },
  {
    topic: 'last',
    strict: [
      'when latest',
      'when past lift|sport|bell|session|lifting',
      'ever|so_far past lift|sport|bell -open_question -measure -span -progress -raised -decision',
    ],
  },
  {
    topic: 'trend',
    strict: [
      'progress|raised|lowered|heavier|decision signal|volume|effort|sport|sessions|time|conditioning_load',
      'more|less session|lifting|lift|reps|sets',
    ],
  },
  {
    topic: 'progress',
    strict: [
      'progress',
      'heavier|raised|lowered|decision lift|weight|it',
      'program|this_program work|good',
    ],
  },
  { topic: 'session', strict: ['latest -how_many -measure'], covers: 'good' },
  { topic: 'total', strict: ['signal|heart_rate'], covers: 'good' },
  {
    topic: 'total',
    strict: ['sessions|volume', 'how_many|measure span|past|sport|ever', 'measure lift|my -weight'],
  },
  { topic: 'progress', strict: ['lift how|good|summary -one_day -what -it', 'lift how it -past'] },
  { topic: 'trend', strict: ['sport how -span -past'] },
  {
    topic: 'session',
    strict: ['one_day -statement', 'span -lift -sport -bell'],
    covers: 'rest_day',
  },
  { topic: 'total', strict: ['span|ever lift|bell', 'past lift -it', 'sport -statement'] },
  { topic: 'session', strict: ['what|how|which_lift past -so_far'] },
  {
    topic: 'progress',
    strict: ['lift -question -it', 'how overall|session|lifting', 'summary -where'],
  },
  { topic: 'finding', loose: ['where -lift -body'], covers: 'past progress best' },
];
