import { APP_RULES } from './app.ts';
import { BELL_RULES, DECISION_RULES } from './decisions.ts';
import { FIGURE_RULES, HABIT_RULES } from './history.ts';
import { LIFT_RULES } from './lifts.ts';
import { CONDITIONING_RULES, PROGRAM_RULES } from './programs.ts';
import type { TopicRule } from './rule.ts';
import { DAY_RULES, SCHEDULE_RULES } from './schedule.ts';
import { ADVICE_RULES, SITUATION_RULES } from './situations.ts';
import { TERM_RULES } from './terms.ts';

/** From the most particular to the most general, since the first that leaves nothing over wins. */
export const RULES: TopicRule[] = [
  ...HABIT_RULES,
  ...APP_RULES,
  ...SITUATION_RULES,
  ...ADVICE_RULES,
  ...TERM_RULES,
  ...CONDITIONING_RULES,
  ...PROGRAM_RULES,
  ...DAY_RULES,
  ...BELL_RULES,
  ...DECISION_RULES,
  ...SCHEDULE_RULES,
  ...LIFT_RULES,
  ...FIGURE_RULES,
  {
    topic: 'thanks',
    strict: ['thanks|good|yes -question -open_question -not -it -my -span -measure'],
    covers: 'statement',
  },
  { topic: 'abilities', strict: ['hello|help -will -when -how_many -span -measure'] },
  { topic: 'what_to_work_on', strict: ['advice'] },
];

/** Each is a meaning and a topic. Its answer says what chat cannot do, whatever else was asked. */
export const OUT_OF_REACH = [
  'elsewhere',
  'food',
  'body_weight',
  'subscription',
  'account',
  'reminders',
  'own_lifts',
] as const;
