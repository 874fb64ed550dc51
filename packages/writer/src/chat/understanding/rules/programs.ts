import type { TopicRule } from './rule.ts';

export const CONDITIONING_RULES: TopicRule[] = [
  {
    topic: 'conditioning_target',
    loose: ['conditioning_load|sport target|my_goal|in_full -switch'],
    covers: 'past why other_sport skip heavier lowered progress',
  },
  {
    topic: 'conditioning_target',
    strict: [
      'conditioning_load -until_today',
      'cardio enough|remaining',
      'cardio should how_many|when|more',
      'cardio|conditioning_load progress this_week',
      'target|in_full per_week|this_week|more -measure',
    ],
    covers: 'sport other_sport',
  },
  {
    topic: 'cardio_advice',
    loose: ['sport|other_sport should|can|want|how_to|advice|affect|swap|instead_of|future'],
    covers: 'rest_day progress best back_to_back',
  },
];

export const PROGRAM_RULES: TopicRule[] = [
  {
    topic: 'lighter_week',
    loose: ['lighter_week'],
    covers: 'past why purpose program focus lowered lighter rest returning volume tired skip',
  },
  {
    topic: 'retest',
    loose: ['retest -lift'],
    covers: 'why purpose program progress too_hard skip',
  },
  {
    topic: 'my_goal',
    loose: ['my_goal switch|decision'],
    strict: ['my_goal -span -near'],
    covers: 'past program goal',
  },
  {
    topic: 'change_program',
    loose: [
      'switch|dislike program|program_name -next -after -lift -day -goal',
      'restart -lift',
      'started program_name',
    ],
    covers: 'returning affect progress',
  },
  {
    topic: 'next_program',
    loose: [
      'program next|after|happens -when -goal -session',
      'program_name after',
      'next_level near|heavier|should|can|when',
    ],
    strict: [
      'program should|best|other_people -goal -span',
      'remaining happens -session -span',
      'other_programs -goal',
    ],
  },
  { topic: 'program', strict: ['program_name remaining|when'] },
  {
    topic: 'about_program',
    loose: ['program_name', 'program|other_programs goal -my', 'goal want|switch -lift'],
    strict: ['program lift which|what -my'],
    covers: 'best focus',
  },
  {
    topic: 'week_focus',
    strict: [
      'focus -should',
      'focus this_week|program_week',
      'purpose|my_goal this_week|future|today|program|program_week',
      'program_week -measure',
    ],
    covers: 'why most',
  },
  {
    topic: 'program',
    strict: [
      'where_in_program -measure -bell',
      'remaining week|sessions|day|when|how_long -this_week -today -session',
    ],
    covers: 'program',
  },
  {
    topic: 'program',
    strict: [
      'program -span -work -good -measure',
      'program|this_program how_long|remaining|which_lift',
    ],
    covers: 'past span',
  },
];
