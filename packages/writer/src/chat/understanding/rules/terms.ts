import type { TopicRule } from './rule.ts';

/** With "my" or a date, the same words ask for the user's own figure. */
export const TERM_RULES: TopicRule[] = [
  {
    topic: 'about_effort',
    loose: ['effort define|how_to', 'effort number|rating -span -lift', 'rating it -past'],
    strict: ['effort -my -span -session -how_many -how -it -raised'],
    covers: 'why differ compare too_easy too_hard',
  },
  {
    topic: 'about_hrv',
    strict: ['hrv|resting_heart_rate define|purpose', 'hrv|resting_heart_rate what -my -span'],
    covers: 'why',
  },
  {
    topic: 'about_readiness',
    loose: ['readiness define|work|affect -today -number -session'],
    strict: ['readiness happens|purpose', 'readiness what -my -span -now -should'],
    covers: 'device',
  },
  {
    topic: 'about_recovery',
    loose: ['readiness|hrv|sleep how_to|advice -today'],
    strict: ['sleep should how_many|how_long'],
    covers: 'progress best pace',
  },
  {
    topic: 'about_zones',
    loose: ['zones'],
    strict: ['heart_rate should|target'],
    covers: 'why differ compare most best sport purpose',
  },
  { topic: 'about_volume', strict: ['volume define', 'volume what -my -span -how_many'] },
  {
    topic: 'about_conditioning',
    loose: ['conditioning_load|cardio counts -open_question -span'],
    strict: [
      'conditioning_load define|counts',
      'conditioning_load how work',
      'conditioning_load what -my -span -target -should',
    ],
    covers: 'sport other_sport complex',
  },
  {
    topic: 'about_complex',
    loose: ['complex define|what|how_to|work -lift -span'],
    covers: 'pace breathing winded technique',
  },
  { topic: 'about_formats', loose: ['emom -want -switch'], covers: 'differ compare' },
  { topic: 'about_variations', loose: ['variation define|why|what|how_to'], covers: 'purpose' },
  {
    topic: 'about_progression',
    loose: [
      'progression -lift -my -span',
      'progression define|work|how',
      'why heavier reps -not -held',
    ],
    strict: ['define|differ lowered|held|raised -span -measure'],
  },
  { topic: 'about_positions', strict: ['position -my -how_to -advice'], covers: 'differ compare' },
  {
    topic: 'about_sets',
    strict: ['define|differ sets|reps|number -span', 'per_side or|define|reps|how_many|number'],
  },
];
