import { loose, strict } from './rule.ts';

export const REST_DAY_RULES = [
  loose('rest_days', 'back_to_back can|should|too_much|good -past -bell -heavier -why -when'),
  loose('rest_days', 'streak can|should|too_much -past -best -most'),
  strict('consistency', 'rest_day how_many past'),
  loose('why_today', 'decision|affect session|today it -past -lift -can -how_to'),
  strict('week_plan', 'rest_day when next'),
  loose('should_train', 'skip today -lift -past'),
  strict('should_train', 'rest_day today|now -how_many -advice -future -what'),
  loose('should_train', 'rest_day tired|today -past -advice -what'),
  strict('should_train', 'one_rest_day should|can -future -when -advice -what -between_sets'),
  loose('next_session', 'technique today|next session -lift -past'),
  strict('next_session', 'rest_day future one_day'),
  strict('week_plan', 'rest_day when|next|this_week|mine|weekday -past'),
  loose('rest_days', 'rest_day -past'),
  loose('rest_days', 'gap should|how_many|how_long -past -average'),
  strict('rest_days', 'how_often|sessions should -lift -heavier -bell -when'),
  strict(
    'my_days',
    'weekday session|mine|my|lifting -past -most -least -average -span -best -lift',
  ),
  strict('my_days', 'mine session day -span -next -past -best -most -least -when'),
  loose(
    'should_train',
    'today|now can|should|near|good session|lifting|rest|skip|off|push -what -lift -past -heavier -how_long -how_many -which -between_sets -which_lift -weight',
  ),
  loose('should_train', 'session|lifting|push or rest|skip|off -past'),
  strict(
    'should_train',
    'should|can|near|good session|rest|push|lifting|skip -what -lift -past -span -how_long -how_many -between_sets -heavier -bell -measure -when -which -how -next -which_lift -enough -progress -weakness -focus',
  ),
  strict('should_train', 'readiness session|lifting|push enough|can|should|good -past'),
];
