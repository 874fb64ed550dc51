import type { Topic } from '../../topics/index.ts';
import { loose, strict, type TopicRule } from './rule.ts';

const OF_THE_NEXT_SESSION = [
  strict('target', 'how_many kg|lb lift -past -span -ever'),
  strict('why_today', 'why too_easy|too_hard -lift'),
  strict('next_session', 'how_long -past -rest -between_sets -program -have_been -average -lift'),
  strict(
    'target',
    'weight|reps|sets -past -ever -best -most -why -heavier -buy -period -rest -define -can',
  ),
  strict('week_plan', 'after it -program'),
  loose('move_day', 'it one_day can|swap -lift -past'),
  strict(
    'next_session',
    'cardio -past -should -can -my -span -how -how_many -target -my_goal -progress -enough -best -most -measure',
  ),
  strict('next_session', 'what|which_lift it -lift -past -define -advice -why -happens -measure'),
  strict('rest_between_sets', 'can time more -lift -span -minutes'),
];

const AHEAD =
  '-should -can -next -will -future -now -heavier -remaining -buy -why -rest -define -target';

const OF_A_FIGURE = [
  strict('compare', 'compare usually -lift'),
  strict('decision', 'heavier|raised it after past'),
  strict('consistency', 'how_many should past -measure -lift'),
  strict('sleep_effect', 'it affect lifting|session|progress -lift -sport -span'),
  strict('compare', 'why more|less|lowered -lift -reps -weight -signal -target'),
  strict('compare', 'compare span -my -now -ever'),
  strict('session', 'weekday -most -least -session'),
  strict('target', 'what should it'),
  strict('best', 'best to_date'),
  strict('week_plan', 'remaining how_many|sessions|what -program -lift -past'),
  strict('decision', 'heavier|raised overall -can -should -when -will'),
  strict('least', 'least -lift -progress -weakness'),
  strict('average', `average -lift -session -compare -other_people ${AHEAD}`),
  strict(
    'total',
    `weight|reps|sets|how_many|effort|volume -most -best -average -grouping -compare -progress -when -first -missed -streak -owned -zones -rest_day -food -span -program -near ${AHEAD}`,
  ),
];

const OF_A_SETBACK = [
  strict('about_variations', 'pace it help'),
  strict('too_easy', 'can heavier|raised it -when -how_to'),
  strict('sleep_effect', 'sleep|readiness it|affect|help'),

  strict('swap', 'lift or|instead_of|help -my'),
  strict('stall', 'should|can lighter_week -when -span'),
  strict('about_effort', 'effort -past -span'),
  strict('decision', 'effort it because'),
  strict('stall', 'when it -past -heavier -bell'),
  strict(
    'stall',
    'how_long|how_to|should|can|sessions|requirement|help -span -swap -technique -lighter_week -program -food -heavier',
  ),
];

const OF_A_LIFT = [
  strict('difference', 'it lift differ|compare'),
  strict('swap', 'can lowered|skip it'),
  strict('purpose', 'muscle what|which -lift -past'),
  strict('target', 'it|which program|today|future -lift -past -why -can -should'),
  strict('extra_work', 'can log it'),
  strict('difference', 'which progress|best body|muscle|goal -lift -program'),
];

const OF_THE_PROGRAM = [
  strict('week_focus', 'focus it'),
  strict(
    'next_program',
    'after|next -week -span -session -lift -lighter_week -heavier -retest -when',
  ),
  strict('program', 'remaining -this_week -lift'),
  strict('program', 'sessions|how_long|when|started it -lift -after -next'),
  strict('week_focus', 'purpose|focus|my_goal -lift'),
  strict('change_program', 'held|restart|switch it|restart can|should|how_to'),
];

const OF_A_PROGRAM_NAMED = [
  strict('about_program', 'lift overall|more|less -my -past -span -how_many'),
  strict(
    'about_program',
    'how_long|sessions|how_often|which_lift -past -span -my -lift -remaining -rest',
  ),
  loose('about_program', 'goal -past -mine'),
  loose(
    'about_program',
    'it how_long|how_many|sessions|should|day|near|weight|which_lift|what|harder|differ -lift -past',
  ),
  strict('change_program', 'started|switch|in_training it|now|when can|how_to|should|in_training'),
];

/** Rules that hold only straight after an answer on some topic, and then come first. */
export const RULES_AFTER: Partial<Record<Topic, TopicRule[]>> = {
  next_session: OF_THE_NEXT_SESSION,
  should_train: [loose('should_train', 'though'), ...OF_THE_NEXT_SESSION],
  rest_days: [loose('rest_days', 'back_to_back|though|if -past -lift')],
  order: OF_THE_NEXT_SESSION,
  target: OF_THE_NEXT_SESSION,
  program: OF_THE_PROGRAM,
  past_programs: [
    strict('past_programs', 'it past in_full|remaining|when|how_long'),
    ...OF_THE_PROGRAM,
  ],
  retest: [
    ...OF_THE_PROGRAM,
    strict('retest_result', 'latest past -lift -session -sport'),
    loose('retest', 'it how_to|if|should|happens|define|what -lift'),
    strict('retest', 'how_to -lift -progress -log'),
  ],
  week_focus: OF_THE_PROGRAM,
  next_program: OF_A_PROGRAM_NAMED,
  about_program: OF_A_PROGRAM_NAMED,
  session: OF_A_FIGURE,
  total: OF_A_FIGURE,
  average: OF_A_FIGURE,
  first: OF_A_FIGURE,
  last: OF_A_FIGURE,
  most: OF_A_FIGURE,
  least: [strict('session', 'then|summary past'), strict('most', 'most|best -lift')],
  best: [
    strict('target', 'how_to|near best|near -ever -heavier -bell -program'),
    strict('best', `weight|reps -span -ever -compare -progress -average -session ${AHEAD}`),
  ],
  progress: [
    strict('what_to_work_on', 'least -measure -week -month -session'),
    strict('progress', 'which_lift most -measure -past'),
  ],
  compare: [
    strict(
      'compare',
      'which|how_many|differ more|less|progress|differ|best|most -span -which_lift',
    ),
    strict('compare', 'why -lift -reps -weight -target -today -stuck'),
  ],
  cardio_advice: [
    strict('cardio_advice', 'how_many|how_long|how_often|effort|after|earlier_ones -past'),
  ],
  conditioning_target: [
    strict('cardio_advice', 'sport or progress|best -past -my'),
    loose('about_conditioning', 'define|counts -past -span -remaining -should'),
    loose(
      'conditioning_target',
      'near|remaining|work|progress|enough|skip|how_to|more -lift -heavier -bell -program',
    ),
    strict('cardio_advice', 'effort|pace|zones should'),
    loose('conditioning_target', 'how_to|advice|past it -lift'),
    loose(
      'conditioning_target',
      'sport|other_sport|minutes -or -after -rest_day -past -progress -best -most',
    ),
  ],
  travel: [
    loose('after_break', 'returning'),
    strict('after_break', 'after -program -lift'),
    loose(
      'travel',
      'can|should|advice|will|how_often|stretch|happens|affect|how_many|bell -past -heavier -food -best -mine',
    ),
  ],
  illness: [loose('after_break', 'returning|lowered|restart -why')],
  after_break: [
    loose('after_break', 'restart|lowered|weight|held|stretch|started -past -why -best -mine'),
  ],
  short_time: [
    strict('swap', 'dislike lift'),
    loose('short_time', 'minutes|number|bell|skip|lowered|dislike|counts -past'),
  ],
  warm_up: [strict('warm_up', 'how_long|how_many|skip -lift -span -past -program -rest')],
  tired: [loose('tired', 'skip|session|lowered|rest|push -past -future -span -sessions -next')],
  next_bell: [
    strict('buy_bell', 'not bell|weight|it -lift -why'),
    strict(
      'next_bell',
      'how_long|sessions|near|should|remaining|requirement|when|sooner|which_lift -most -least -best -progress -past -lighter_week -retest -next -span -buy -program',
    ),
  ],
  decision: [
    strict('decision', 'why not -lift -heavier -bell'),
    strict('decision', 'which|what too_hard|weakness|missed past -span -sessions'),
    ...OF_A_SETBACK,
  ],
  buy_bell: [strict('buy_bell', 'when|how_long it'), strict('buy_bell', 'or bell')],
  missed: [strict('missed', 'which -lift'), strict('move_day', 'it purpose|affect')],
  my_bells: [strict('next_bell', 'which_lift|when|near it')],
  stall: OF_A_SETBACK,
  why_hold: OF_A_SETBACK,
  why_back_off: OF_A_SETBACK,
  what_to_work_on: OF_A_SETBACK,
  readiness: [strict('about_recovery', 'how_to|advice raised|progress|more|it')],
  swap: [
    strict('swap', 'it only today'),
    strict(
      'swap',
      'can|should|lift|affect|weight|how_many|reps -past -span -best  -heavier -technique -my -differ  -food',
    ),
  ],
  lighter_week: [
    strict('too_hard', 'lighter or'),
    strict(
      'lighter_week',
      'skip|should|how_long|define|can|decision -remaining -lift -today -heavier',
    ),
    strict('lighter_week', 'when|how_often -lift -session -heavier -retest'),
  ],
  about_effort: [
    strict('about_effort', 'number|should|target|bell -past -lift -session -heavier -today'),
  ],
  about_hrv: [strict('total', 'mine it')],
  about_volume: [strict('total', 'mine it')],
  about_readiness: [strict('readiness', 'mine it')],
  about_conditioning: [strict('conditioning_target', 'mine|skip it')],
  about_zones: [
    strict('zones', 'it past|span'),
    strict('about_zones', 'mine it'),
    strict('cardio_advice', 'how_long should it'),
  ],

  balance: [loose('balance', 'how_to|advice|should|good|which -lift -span')],
  retest_result: [strict('retest_result', 'compare|progress|latest -lift -next')],
  about_progression: [
    strict('next_bell', 'near'),
    strict('decision', 'why it'),
    strict('about_progression', 'how_to|requirement it'),
    strict('why_back_off', 'when|ever|sessions past -lift -session -heavier'),
  ],
  change_program: [
    loose(
      'change_program',
      'will|affect|happens|returning|switch|remaining -past -span -lift -weekday',
    ),
  ],

  technique: [
    ...OF_A_LIFT,
    loose('technique', 'also|body|if|technique -lift -span -past -measure'),
  ],
  difference: OF_A_LIFT,
  purpose: OF_A_LIFT,
  move_day: [loose('move_day', 'should|will it|lowered|affect -lift -past -why -when')],
  streak: [strict('streak', 'most|best -lift -sport -session -gap -week -month')],
};
