import type { TopicRule } from './rule.ts';

export const BELL_RULES: TopicRule[] = [
  { topic: 'conversion', strict: ['bell kg|lb -should -near -span -ever'], covers: 'volume' },
  {
    topic: 'my_bells',
    loose: ['owned bell', 'bought bell|weight|heavier -lift -can -when'],
    strict: ['owned weight -should -span -next'],
  },
  {
    topic: 'buy_bell',
    loose: ['buy weight|bell|heavier|next|number|should|open_question'],
    covers: 'compare best program',
  },
  { topic: 'too_easy', loose: ['too_easy'], covers: 'heavier effort program' },
  {
    topic: 'too_hard',
    loose: ['too_hard', 'lighter should|can|if', 'if only|not|skip|missed reps|sets|in_full'],
    covers: 'lowered effort program',
  },
  {
    topic: 'next_bell',
    loose: ['heavier when|near|can|should|how_to|will|next|how_long|requirement'],
    covers: 'compare technique effort progress best',
  },
  {
    topic: 'next_bell',
    strict: [
      'heavier -span -sessions -good',
      'bell near|can|should|will|how_to|when|requirement|enough|too_much -session',
      'near weight|which_lift',
    ],
  },
  { topic: 'next_bell', strict: ['earned'], covers: 'past heavier' },
];

/** Why a target, a session or a score is as it is. */
export const DECISION_RULES: TopicRule[] = [
  {
    topic: 'stall',
    loose: ['stuck', 'held ages', 'why not progress'],
    covers: 'past heavier rest lighter most too_hard technique',
  },
  {
    topic: 'stall',
    strict: [
      'requirement raised|progress',
      'lift how_to|advice|why progress',
      'lift how_to raised',
    ],
  },
  { topic: 'readiness', strict: ['why signal|tired -period'], covers: 'past readiness lowered' },
  { topic: 'readiness', strict: ['readiness -period'] },
  {
    topic: 'why_today',
    strict: [
      'light_day -weight',
      'why today|this_week -held -measure',
      'why too_easy|too_hard',
      'decision|affect session|today it',
    ],
    covers: 'compare average purpose lowered lighter rest_day short_time',
  },
  {
    topic: 'why_hold',
    loose: [
      'why|which_lift held',
      'why not heavier|raised|decision|bell',
      'held not heavier|raised',
      'held statement measure|bell',
    ],
    covers: 'past compare in_full too_easy effort',
  },
  {
    topic: 'why_back_off',
    loose: ['why lowered'],
    covers: 'past compare technique lighter in_full',
  },
  {
    topic: 'why_back_off',
    strict: ['back_off past|statement|sessions', 'lowered past lift|which_lift|overall'],
  },
  {
    topic: 'why_add',
    loose: ['why raised|heavier -lifts', 'why rest|between_sets lowered'],
    covers: 'past compare',
  },
  { topic: 'why_weight', strict: ['why weight|bell -reps -sets'] },
  {
    topic: 'decision',
    strict: [
      'why decision|target|reps|sets|weight|bell|number',
      'in_full -period',
      'decision past -period -measure -ever -how -how_many',
      'heavier|raised|held past one_day -how_many',
    ],
    covers: 'rest between_sets bell',
  },
];
