import { loose, strict } from './rule.ts';

export const PROGRAM_RULES = [
  // Other programs
  strict('why_today', 'why program less|not|more muscle -lift'),
  strict('conditioning_target', 'why program cardio'),
  strict('next_program', 'program other_people'),
  strict(
    'about_program',
    'goal -my -past -span -lift -sport -how -conditioning_load -technique -muscle -what -which -how_to -overall -compare -progress',
  ),
  strict('week_focus', 'this_week about -past -lift -measure -also -sport'),
  strict(
    'past_programs',
    'program past|earlier_ones which|what|how_many|when -next -after -should -this_program -progress -why -lift -week -measure -future',
  ),
  loose('change_program', 'program number can -day -per_week'),
  loose('about_program', 'program lift which|what|goal -why -mine -past'),
  strict('next_program', 'catalogue -goal -lift'),
  loose(
    'next_program',
    'program next|after -week -session -future -lift -focus -program_name -when',
  ),
  loose('next_program', 'program next|after which|should -future -lift -program_name'),
  loose('next_program', 'remaining happens|advice -lift -session -this_week -today'),
  loose('next_program', 'near|heavier|should|can|when next_level'),
  strict('next_program', 'what after remaining|it|will -lift -session -span -past'),
  strict('program', 'program_name remaining|when -after -next'),
  loose('next_program', 'program_name after'),
  loose('about_program', 'program_name -past'),
  loose('about_program', 'program goal -this_program -past -mine -my -progress'),
  strict('next_program', 'program should|best -span -lift'),
  loose('about_program', 'goal want -past -lift -run'),
  strict('about_program', 'goal program more -past'),
  loose('about_program', 'program goal which|what|should|best|good -this_program -past -mine'),

  // The program in hand
  strict('week_focus', 'focus week|period|program_week|now|next|program|mine|what -should'),
  strict('week_focus', 'focus|purpose|my_goal this_week|future|program_week|today'),
  strict('week_focus', 'program_week -past -how_many -compare -spans -progress -measure'),
  strict('target', 'target mine|overall -past'),
  strict('target', 'lift how_long should'),
  strict('target', 'lift resume'),
  strict('week_plan', 'remaining this_week -past -lift'),
  strict(
    'program',
    'remaining program|this_program|week|sessions|day -lift -most -least -best -measure -today',
  ),
  strict('program', 'remaining program|this_program how_long|sessions -past -lift'),
  strict('program', 'remaining sessions -past -lift -span'),
  strict(
    'program',
    'where_in_program -most -least -best -past -lift -measure -heavier -bell -stuck -weakness -progress',
  ),
  strict('program', 'remaining when|how_long -past -lift -session -today'),
  strict('program', 'program how_long|week|when -lift -today -future -progress'),
];
