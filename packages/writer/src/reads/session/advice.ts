import {
  EFFORT_TO_ADD,
  formatEffort,
  formatTiming,
  isMaximal,
  maxBy,
  nameInSentence,
  READINESS_TO_ADD,
  USUAL_SLEEP_HOURS,
  type CoachState,
  type Report,
} from '@rung/domain';
import { judgedSessionsIn, type JudgedSession } from '../../findings/liftSessions.ts';
import { mostUnevenIn } from '../../findings/sides.ts';
import { hasBackedOff } from '../../findings/stuck.ts';
import { faultOf, type OneThing } from '../advice.ts';

/** What would have changed the decision about this lift. */
export function adviceFor(coach: CoachState, { liftId, outcome, report }: JudgedSession): OneThing {
  const name = nameInSentence(coach, liftId);
  const checkForm = { title: `check your form in ${name}`, text: faultOf(liftId) };
  if (isMaximal(outcome.effort)) return checkForm;

  switch (outcome.cause) {
    case 'all_done':
      return { title: `watch ${name} as it gets harder`, text: faultOf(liftId) };
    case 'low_readiness':
      return {
        title: `sleep ${USUAL_SLEEP_HOURS} hours or more before your next session`,
        text: `Only your readiness held ${name} back. It was ${report.readiness}, and targets rise from ${READINESS_TO_ADD}.`,
      };
    case 'high_effort':
      return {
        title: formatTiming(outcome.prescribed)
          ? `start ${name} at a pace that you can keep`
          : `take your full rests in ${name}`,
        text: `It averaged effort ${formatEffort(outcome.effort)}, and moves on at ${EFFORT_TO_ADD} or less.`,
      };
    case 'lighter_load':
      return {
        title: `keep to one load for every set of ${name}`,
        text: 'Its target holds while some sets are lighter. If all are, Rung follows the lighter load.',
      };
    case 'stopped_early':
    case 'stopped_early_again':
      return {
        title: `leave time for every round of ${name}`,
        text: 'The sets that you did went well, and a target only moves on once all of them are done.',
      };
    case 'missed_reps':
    case 'short_total':
    case 'short_rounds':
    case 'failed_sets':
    case 'maximal_rounds':
    case 'maximal_sessions':
      return checkForm;
  }
}

/** Null for a session in which nothing was judged. */
export function oneThingAfterSession(coach: CoachState, report: Report): OneThing | null {
  const lifts = judgedSessionsIn([report]);
  const backedOff = lifts.find(hasBackedOff);
  if (backedOff) return adviceFor(coach, backedOff);

  const uneven = mostUnevenIn([report]);
  if (uneven) {
    return {
      title: `start ${nameInSentence(coach, uneven.liftId)} on your ${uneven.left < uneven.right ? 'left' : 'right'}`,
      text: 'Then do no more on the other side than you did there.',
    };
  }

  const held = lifts.find(({ outcome }) => outcome.decision === 'hold');
  const lift = held ?? maxBy(lifts, ({ outcome }) => outcome.effort);
  return lift ? adviceFor(coach, lift) : null;
}
