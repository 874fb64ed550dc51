import { maxBy } from '@rung/domain';
import type { Topic } from '../../topics/index.ts';
import { APP_RULES } from './app.ts';
import { CONDITIONING_RULES } from './conditioning.ts';
import { DECISION_RULES } from './decisions.ts';
import { HISTORY_RULES } from './history.ts';
import { LIFT_RULES } from './lifts.ts';
import { PROGRAM_RULES } from './programs.ts';
import { REST_DAY_RULES } from './restDays.ts';
import { strict, type TopicRule } from './rule.ts';
import { SCHEDULE_RULES } from './schedule.ts';
import { SITUATION_RULES } from './situations.ts';
import { TERM_RULES } from './terms.ts';

/** The first rule that fits wins, so they run from the most particular to the most general. */
export const RULES = [
  ...APP_RULES,
  ...SITUATION_RULES,
  ...TERM_RULES,
  ...CONDITIONING_RULES,
  ...PROGRAM_RULES,
  ...REST_DAY_RULES,
  ...DECISION_RULES,
  ...SCHEDULE_RULES,
  ...LIFT_RULES,
  ...HISTORY_RULES,
  strict('thanks', 'thanks -can -should -what -how -why -span'),
  strict('abilities', 'hello|help -will -when -why -how_many -span -measure'),
  strict('what_to_work_on', 'advice'),
  strict('thanks', 'good|yes -question -it -what -how -why -can -should -my -measure'),
];

/** With no rule that fits, the topic of the one that comes nearest, to offer as a question. */
export function nearestTopic(meanings: Set<string>, subjects: string[]): Topic | undefined {
  const onSubject = RULES.filter(({ needs }) => needs.flat().some(need => subjects.includes(need)));
  const shareMet = ({ needs }: TopicRule): number =>
    needs.filter(choices => choices.some(choice => meanings.has(choice))).length / needs.length;
  return maxBy(onSubject, shareMet)?.topic;
}
