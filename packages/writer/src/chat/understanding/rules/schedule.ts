import type { TopicRule } from './rule.ts';

/** On which days to train. */
export const DAY_RULES: TopicRule[] = [
  {
    topic: 'should_train',
    loose: [
      'skip|rest_day today -not -what -advice -lift -spans',
      'session|lifting|how_hard or rest|skip|off',
    ],
    strict: [
      'should|can|near|good session|lifting|rest|how_hard -open_question -measure -enough -bell -future -period -number -raised',
    ],
  },
  {
    topic: 'move_day',
    loose: [
      'missed|skip -lift -reps -sets -how_many -how_long -latest',
      'switch|swap|instead_of spans -past -weekday',
      'switch|swap|instead_of future|today session|day|it -lift -weight -bell',
      'only back_to_back this_week|future',
      'can|should future spans',
    ],
    strict: ['can it one_day'],
    covers: 'past program affect progress rest rest_day streak back_to_back',
  },
  {
    topic: 'my_days',
    loose: [
      'number day|sessions|session can|should|want|switch|instead_of|per_week -lift -duration -enough',
      'switch weekday|schedule|day -lift',
    ],
    strict: ['weekday session|my|lifting -span'],
    covers: 'program progress',
  },
  { topic: 'week_plan', strict: ['rest_day when|next|weekday|this_week'] },
  {
    topic: 'rest_days',
    loose: [
      'rest_day -future',
      'back_to_back|streak can|should|too_much|good -when',
      'gap should|enough',
    ],
    strict: ['how_often|sessions should -bell -when', 'number per_week enough|too_much'],
    covers: 'why purpose readiness rest best lift goal sport other_sport',
  },
];

/** What the sessions to come ask for. */
export const SCHEDULE_RULES: TopicRule[] = [
  {
    topic: 'rest_between_sets',
    strict: ['between_sets', 'rest how_long|how_many|more|less|time|lift'],
    covers: 'too_hard',
  },
  {
    topic: 'extra_work',
    strict: [
      'want lift',
      'can|should|if|help raised reps|sets|lift|overall|volume|lifting|session|today -open_question',
    ],
    covers: 'statement',
  },
  {
    topic: 'target',
    strict: [
      'target',
      'weight|reps|sets|how_many|effort should|next|future|will|today -sessions -time -period -body',
      'lift today|next|future|will|schedule|program|where_in_program',
      'lift what now',
      'lift how_long should|held',
      'weight what|which|how|now -span -how_many -ever -body',
    ],
  },
  { topic: 'target', strict: ['why not lift program'] },
  {
    topic: 'week_plan',
    strict: [
      'future period',
      'this_week schedule|program|will|should|advice|next|remaining',
      'schedule -span',
    ],
  },
  {
    topic: 'next_session',
    strict: [
      'future',
      'today -can -summary',
      'next -how_to',
      'session|lifting when should|will|back_to_back',
    ],
    covers: 'schedule program rest rest_day',
  },
];
