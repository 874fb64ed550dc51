import { loose, strict } from './rule.ts';

export const DECISION_RULES = [
  // What the coach was told
  strict('my_goal', 'my_goal -lift -span -progress -near'),
  strict('my_bells', 'weight|buy what|which|how_many|buy owned -should -lift -span -next'),
  loose('my_bells', 'owned bell -minutes -should -heavier'),
  loose('buy_bell', 'buy weight|bell|heavier|next|which|number|should -owned -past'),

  // Too easy, too hard, or long on one bell
  loose('too_easy', 'too_easy -why'),
  strict('total', 'too_hard|too_easy past it -lift -advice -should'),
  loose('too_hard', 'if only|not|skip|missed reps|sets|in_full'),
  loose('too_hard', 'too_hard -why -stuck -how_many -when -which_lift'),
  strict(
    'bell_history',
    'heavier past when|how_long|sessions -why -should -can -will -next -stuck -bell',
  ),
  strict('bell_history', 'how_long past weight|bell -stuck -heavier -session'),
  strict('first', 'heavier past bell when|how_long -why -should -can -latest'),

  // Stalls
  strict('target', 'why not program it|lift -heavier -progress -work'),
  strict('why_back_off', 'why swap lift'),
  loose(
    'why_hold',
    'held statement|number|lift|stretch sessions|reps|bell|sets|lift|session -compare -should -can -streak -how_to -how_long -most -best -progress -technique',
  ),
  loose('about_progression', 'why heavier reps -not -held -stuck'),
  strict('next_bell', 'too_much bell'),
  strict('progress', 'stuck stretch|ever past -lift -why -it -advice'),
  strict('stall', 'how_to next lift|it'),
  loose('stall', 'ages lift why|advice'),
  loose('stall', 'why not moved|progress -today'),
  strict('target', 'lift in_training when|near'),
  strict(
    'target',
    'lift why not|no_bell -heavier -raised -progress -held -stuck -bell -decision -can',
  ),
  loose('stall', 'held ages lift|it|weight -why'),
  loose('stall', 'held ages why'),
  loose('stall', 'stuck -signal -sport'),

  // Why a target or a score changed
  strict('readiness', 'why signal -lift -reps -sets -weight'),
  strict('readiness', 'why number -lift -reps -sets -weight -bell -rest -session -lowered -held'),
  strict('why_today', 'light_day'),
  strict('compare', 'why compare|differ -lift -reps -weight -target -today -signal'),
  strict('why_today', 'why today|this_week -lift -held -heavier -weight -reps -volume'),
  loose('why_hold', 'why differ lift -lifts'),
  loose('why_hold', 'why held -volume'),
  loose('why_hold', 'why not heavier|raised|progress|decision|bell'),
  strict('compare', 'why volume'),
  loose('why_add', 'why rest|between_sets lowered|decision'),
  strict('decision', 'define decision|held|lowered|raised -signal -why'),
  strict('decision', 'in_full -program -period -if -not'),
  strict('why_back_off', 'verdict_down statement'),
  strict('why_back_off', 'verdict_down past|sessions|when|overall -define -should -can'),
  loose('why_back_off', 'why lowered -sport'),
  loose('why_add', 'why raised|heavier -sport -sides -lifts'),
  strict('decision', 'why decision|target|reps|sets|weight|bell|number'),
  strict('decision', 'decision past -period -progress -measure -compare -ever -how -how_many'),
  strict(
    'why_back_off',
    'lowered past lift|which_lift|overall|when -compare -signal -volume -sport -spans -sessions',
  ),
  strict(
    'decision',
    'heavier|raised|held past one_day -compare -spans -signal -volume -sport -how_many',
  ),

  // The next bell
  loose(
    'next_bell',
    'heavier when|near|can|should|how_to|will|next|how_long -signal -volume -sport -earlier',
  ),
  strict(
    'next_bell',
    'heavier -past -signal -volume -effort -span -progress -sport -compare -mine -sessions -pace -most',
  ),
  strict('next_bell', 'earned'),
  strict('next_bell', 'bell near|can|should|will|how_to|when -past -latest -first -how_many'),
  strict('next_bell', 'near weight -past -span'),
  strict('next_bell', 'heavier bell -when'),
  loose('too_hard', 'should|can lighter -why -past -today'),
  strict('next_bell', 'requirement heavier|bell|earned'),
  strict('stall', 'requirement raised|progress'),
  strict('next_bell', 'near which_lift'),
  strict('next_bell', 'bell can|should -past -how_many'),
  strict('next_bell', 'sessions bell|heavier should'),
  strict('next_bell', 'bell enough|good lift -past'),
];
