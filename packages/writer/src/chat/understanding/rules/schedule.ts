import { strict } from './rule.ts';

export const SCHEDULE_RULES = [
  // One lift’s target
  strict('what_to_work_on', 'advice decision this_week'),
  strict('target', 'target now -past'),
  strict('rest_between_sets', 'between_sets -lift -past'),
  strict('rest_between_sets', 'rest how_long|how_many|more|less|time -lift -past -it'),
  strict('target', 'rest|between_sets lift|it -past'),
  strict(
    'target',
    'weight|reps|sets|target|how_many|effort should|next|future|will -past -program -sport -sleep -sessions -period -time -technique -body -raised -muscle -progress',
  ),
  strict(
    'target',
    'weight|reps|sets|target|how_many|lift today -past -sport -signal -time -progress -how -compare',
  ),
  strict('target', 'lift next|future|target|ladder|schedule|will -past -progress -how_to'),
  strict(
    'target',
    'weight what|which|now|how -past -most -best -least -span -progress -average -how_many -ever -technique -how_to -body -differ',
  ),
  strict(
    'target',
    'lift what|where_in_program now|where_in_program -past -best -most -estimate -progress -compare',
  ),

  // Sessions to come
  strict('week_plan', 'future period -past'),
  strict(
    'week_plan',
    'this_week schedule|program|will|should|advice|next -past -progress -weakness',
  ),
  strict('next_session', 'future -past -signal'),
  strict(
    'next_session',
    'today schedule|program|should|advice|will|session|overall|which_lift|how_long|what|lifting -past -signal -compare -spans -best -progress -how_many -summary -volume -sport',
  ),
  strict('next_session', 'today -past -signal -compare -spans -best -progress -volume -sport -can'),
  strict('next_session', 'next -past -lift -signal -how_to'),
  strict('next_session', 'session|lifting when|will should|will|back_to_back -past'),
  strict('week_plan', 'schedule -past -span -consistent -weakness'),
  strict(
    'program',
    'program -past -span -progress -consistent -lift -work -good -why -measure -sport',
  ),
];
