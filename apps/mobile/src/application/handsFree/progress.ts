// Keeps the stored progress of the session in step with a hands-free flow.

import { hasWorkedEverySlot, isSetStep, restUnderWay, type HandsFreeFlow } from '@rung/domain';
import type { UserContext } from '../context';
import { requireOpen, updateProgress } from '../session/open';
import { restAfterRound } from '../session/timers';

/**
 * Turns the session to the step that the flow has come to. Its rest timer is left unset, because
 * the first one asks to send notifications, and nobody is at the phone to answer.
 */
export function followFlow(
  context: UserContext,
  before: HandsFreeFlow | null,
  flow: HandsFreeFlow,
): void {
  const [step] = flow.steps;
  const last = before?.steps[0];
  updateProgress(context, {
    isWarmedUp: step === undefined || isSetStep(step),
    pickedLiftId: isSetStep(step) ? step.target.liftId : null,
    timer: null,
    feedback: null,
  });
  if (!step && isSetStep(last)) restAfterRound(context, last.target.liftId);
}

/** A pause is rest too, so the rest goes on as the session's own, which also rings when locked. */
export function handOverRest(context: UserContext, flow: HandsFreeFlow): void {
  const [step] = flow.steps;
  if (!isSetStep(step)) return;
  const rest = restUnderWay(flow);
  if (rest) {
    const { liftId } = requireOpen(context).session.sets.at(-1) ?? step.target;
    const { startsAt, endsAt } = rest;
    updateProgress(context, { timer: { kind: 'rest', liftId, startsAt, endsAt } });
  } else if (hasWorkedEverySlot(flow, step)) {
    restAfterRound(context, step.target.liftId);
  }
}
