import type { Topic } from '../../topics/index.ts';

/** A question that means something only straight after certain answers: "why?", "is that good?". */
type ReactionRule = {
  after: Topic[];
  /** Written as a topic rule's pattern is. */
  pattern: string;
  /** What else the question may say. */
  covers?: string;
  /** Left out, the last answer already tells this, and is given again. */
  topic?: Topic;
};

const FIGURES: Topic[] = ['session', 'total', 'average', 'first', 'last', 'most', 'least'];
const SETBACKS: Topic[] = ['stall', 'decision', 'why_hold', 'why_back_off', 'what_to_work_on'];
const NEXT_SESSION: Topic[] = ['next_session', 'should_train', 'target'];
const OTHER_PROGRAMS: Topic[] = ['next_program', 'about_program'];
const AMOUNTS = 'number summary how_many more less reps sets';

export const REACTION_RULES: ReactionRule[] = [
  // Why?
  {
    after: ['progress', 'target', 'session', 'decision'],
    pattern: 'why',
    covers: AMOUNTS,
    topic: 'decision',
  },
  { after: NEXT_SESSION, pattern: 'why', covers: AMOUNTS, topic: 'why_today' },
  { after: ['total'], pattern: 'why', covers: 'more less lowered', topic: 'compare' },
  { after: ['too_easy'], pattern: 'why', topic: 'next_bell' },
  {
    after: [...SETBACKS, 'readiness', 'conditioning_target', 'next_bell', 'next_program'],
    pattern: 'why',
    covers: 'number',
  },

  // What should I do?
  {
    after: [...SETBACKS, 'progress', 'best'],
    pattern: 'advice|how_to|requirement|how_long',
    topic: 'stall',
  },
  { after: [...FIGURES, 'compare', 'trend'], pattern: 'advice', topic: 'what_to_work_on' },
  { after: FIGURES, pattern: 'what should it', topic: 'target' },
  { after: ['readiness'], pattern: 'advice', topic: 'should_train' },
  {
    after: ['travel', 'after_break', 'tired', 'short_time', 'balance', 'conditioning_target'],
    pattern: 'advice|how_to',
    covers: 'skip span',
  },
  { after: SETBACKS, pattern: 'sleep it', topic: 'sleep_effect' },

  // Is that good? What does that mean?
  { after: ['total'], pattern: 'good it -enough', topic: 'compare' },
  { after: ['average'], pattern: 'good it -enough', topic: 'trend' },
  { after: ['best'], pattern: 'good it', topic: 'progress' },
  { after: ['readiness'], pattern: 'good it' },
  { after: [...SETBACKS, 'next_bell'], pattern: 'define', topic: 'about_progression' },
  { after: ['target'], pattern: 'define', topic: 'about_sets' },
  { after: ['readiness'], pattern: 'define', topic: 'about_readiness' },
  { after: ['estimate'], pattern: 'how|define it' },
  { after: ['about_zones'], pattern: 'which should', covers: 'most sport' },
  { after: ['about_effort'], pattern: 'number', covers: 'how_to' },

  // More of the same figure.
  { after: ['total'], pattern: 'when -looks_ahead', topic: 'last' },
  {
    after: [...FIGURES, 'best', 'longest_break', 'missed'],
    pattern: 'when|weekday -looks_ahead',
  },
  { after: ['best'], pattern: 'weight|reps|how_many|which_lift -best -looks_ahead -now' },
  { after: ['progress'], pattern: 'most|least|how_many -measure', covers: 'which_lift' },
  { after: ['compare', 'trend'], pattern: 'how_many' },
  { after: ['session'], pattern: 'heavier|raised -looks_ahead', topic: 'decision' },
  {
    after: ['session', 'total'],
    pattern: 'compare before',
    covers: 'progress more less heavier',
    topic: 'compare',
  },
  { after: ['progress', 'bell_history', 'next_bell', 'buy_bell'], pattern: 'which_lift' },
  { after: ['most', 'least'], pattern: 'sessions -most -least -so_far', topic: 'total' },
  { after: ['streak'], pattern: 'most|best' },
  { after: ['zones'], pattern: 'zones -what' },
  { after: ['most'], pattern: 'least', topic: 'least' },
  { after: ['least'], pattern: 'most|best', topic: 'most' },
  { after: FIGURES, pattern: 'more_detail|summary -my', topic: 'session' },
  {
    after: FIGURES,
    pattern:
      'weight|reps|sets|how_many|effort|volume|time -most -least -progress -looks_ahead -now -so_far',
    topic: 'total',
  },

  // More of the plan.
  {
    after: NEXT_SESSION,
    pattern: 'weight|reps|sets|effort -past -most',
    covers: 'how_many',
    topic: 'target',
  },
  {
    after: NEXT_SESSION,
    pattern: 'how_long|how_many|which|which_lift|when|what -past',
    topic: 'next_session',
  },
  { after: ['target'], pattern: 'rest -looks_ahead' },
  { after: NEXT_SESSION, pattern: 'after', topic: 'week_plan' },
  { after: ['week_plan'], pattern: 'sessions|rest_day|weekday -past -should' },
  { after: ['program', 'retest', 'week_focus'], pattern: 'after', topic: 'next_program' },
  {
    after: OTHER_PROGRAMS,
    pattern: 'how_long|sessions|per_week|which_lift|weight|buy|more_detail -past -my',
    topic: 'about_program',
  },
  { after: ['retest'], pattern: 'if progress|too_hard' },
  { after: ['change_program'], pattern: 'switch|remaining|happens', covers: 'or' },
  {
    after: ['next_bell', 'buy_bell', 'retest', 'lighter_week', 'program'],
    pattern: 'when|how_long|sessions|near|requirement -past',
    covers: 'session',
  },
  { after: ['warm_up', 'cardio_advice'], pattern: 'how_long|how_many|how_often -past' },
  {
    after: ['conditioning_target'],
    pattern: 'counts',
    covers: 'lift sport other_sport',
    topic: 'about_conditioning',
  },
  { after: ['conditioning_target'], pattern: 'effort|pace|zones -past', topic: 'cardio_advice' },
  {
    after: ['conditioning_target', 'about_conditioning'],
    pattern: 'remaining|near|enough|more|minutes',
    covers: 'how_many owned number time sport other_sport',
    topic: 'conditioning_target',
  },
  { after: ['swap'], pattern: 'weight|reps|how_many|returning -past', covers: 'progress' },
  { after: ['technique'], pattern: 'body' },
  { after: ['travel'], pattern: 'bell' },
  {
    after: ['illness', 'after_break'],
    pattern: 'lighter|lowered|weight|restart|started',
    topic: 'after_break',
  },
  { after: ['tired', 'short_time'], pattern: 'skip|lowered|rest|how_hard' },
];
