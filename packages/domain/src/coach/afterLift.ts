import type { Instant } from '../calendar.ts';
import type { Outcome } from './decide.ts';
import { isMaximal, isShort } from './judge.ts';
import {
  newLiftState,
  SESSIONS_TO_RETURN,
  SESSIONS_TO_STALL,
  type LiftState,
} from './liftState.ts';
import { compareDoses, isAtTop } from './position.ts';

function goodSessionsAfter({ decision }: Outcome, earlier: Instant[], at: Instant): Instant[] {
  if (decision === 'back_off') return [];
  return decision === 'add' ? [...earlier, at].slice(-SESSIONS_TO_RETURN) : earlier;
}

/** What only a full session can tell. */
function afterFullSession(outcome: Outcome, before: LiftState): Partial<LiftState> {
  const { decision, cause, change, prescribed, next, effort, wasEasy } = outcome;
  const earlierHere = compareDoses(before.position, prescribed) === 0 ? before.sessionsHere : 0;
  const hasStayed = change === 'none' && compareDoses(next, prescribed) === 0;

  return {
    sessionsHere: hasStayed ? Math.min(earlierHere + 1, SESSIONS_TO_STALL) : 0,
    lastCause: cause,
    lastEffort: effort,
    hasToppedOut: before.hasToppedOut || (decision === 'add' && isAtTop(prescribed)),
    trialSessionsLeft: Math.max(0, before.trialSessionsLeft - 1),
    isTooEasy: wasEasy && (before.trialSessionsLeft > 0 || before.isTooEasy),
  };
}

export function liftStateAfter(
  outcome: Outcome,
  stored: LiftState | undefined,
  at: Instant,
): LiftState {
  const { decision, change, next, streak, done, asked, effort } = outcome;
  const before = stored ?? newLiftState(outcome.prescribed, at);

  return {
    ...before,
    ...(!outcome.isReduced && afterFullSession(outcome, before)),
    ...(decision === 'back_off' && { isTooEasy: false, trialSessionsLeft: 0, hasToppedOut: false }),
    ...(change !== 'none' && { sessionsHere: 0 }),
    position: next,
    at,
    isTooHeavy: change === 'lighter_load' || change === 'easier_variant',
    isRetried: decision !== 'add' && before.isRetried,
    streak,
    goodSessionsAt: goodSessionsAfter(outcome, before.goodSessionsAt, at),
    wasMaximal: isMaximal(effort),
    wasShort: isShort(done, asked),
    undo: null,
  };
}
