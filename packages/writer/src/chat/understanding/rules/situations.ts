import type { TopicRule } from './rule.ts';

export const SITUATION_RULES: TopicRule[] = [
  { topic: 'low_ceiling', loose: ['low_ceiling'], covers: 'swap instead_of dislike' },
  {
    topic: 'other_equipment',
    loose: ['other_equipment'],
    covers: 'travel no_bell instead_of swap',
  },
  {
    topic: 'travel',
    loose: [
      'no_bell',
      'travel future',
      'travel -past -returning -after',
      'going_away duration -lift',
    ],
    covers: 'program schedule returning progress skip best streak',
  },
  {
    topic: 'after_break',
    loose: [
      'returning',
      'travel|ill past|after -will -today',
      'missed|skip|off|gap duration|week|month -lift',
      'gap after|restart|can',
    ],
    covers: 'past progress program affect lighter lowered best',
  },
  { topic: 'illness', loose: ['ill'], covers: 'skip rest rest_day tired lighter' },
  {
    topic: 'short_time',
    loose: ['short_time', 'minutes only|can|advice|today -lift'],
    strict: ['minutes'],
    covers: 'most best purpose focus lowered skip schedule food time_of_day statement',
  },
  {
    topic: 'tired',
    loose: ['tired', 'sleep hours -question'],
    strict: ['lowered today can'],
    covers: 'rest rest_day skip lighter heavier readiness',
  },
  {
    topic: 'overtraining',
    loose: ['too_much -lift -weight -bell -per_week'],
    covers: 'past rest readiness tired',
  },
  { topic: 'motivation', loose: ['unmotivated'], covers: 'skip progress tired' },
  {
    topic: 'variants',
    strict: ['variant', 'lift after what', 'lift harder how_to|compare -lifts -span'],
    covers: 'lowered dislike',
  },
  {
    topic: 'swap',
    loose: ['swap|instead_of|dislike lift', 'switch lifts'],
    strict: ['swap|dislike -span -session', 'switch|skip lift can|how_to|should -measure -bell'],
    covers: 'lowered lighter best too_hard variant',
  },
];

/** Each of these has one answer for everyone, but for the lift that it names. */
export const ADVICE_RULES: TopicRule[] = [
  { topic: 'big_jump', loose: ['big_jump'], covers: 'heavier too_much too_hard gap' },
  { topic: 'warm_up', loose: ['warm_up'], covers: 'why best purpose skip dislike volume' },
  { topic: 'cool_down', loose: ['cool_down'], covers: 'rest_day best' },
  { topic: 'grip', loose: ['grip'], covers: 'why best winded too_hard tired technique progress' },
  { topic: 'banging', loose: ['banging body|weight'], covers: 'why technique dislike' },
  {
    topic: 'winded',
    loose: ['winded'],
    covers: 'why effort pace cardio complex conditioning_load',
  },
  { topic: 'breathing', loose: ['breathing'], covers: 'muscle technique best' },
  { topic: 'gear', loose: ['gear'], covers: 'best buy compare progress' },
  {
    topic: 'time_of_day',
    loose: ['time_of_day should|can|or|progress|when|what'],
    covers: 'best swap',
  },
  { topic: 'order', strict: ['order'], covers: 'purpose' },
  { topic: 'results', strict: ['results -my'], covers: 'goal' },
  { topic: 'other_people', loose: ['other_people compare|average|progress|good|or'] },
];
