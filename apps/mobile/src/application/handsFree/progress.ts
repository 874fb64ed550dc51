// Keeps the stored progress of the session in step with a hands-free flow.

import { hasWorkedEverySlot, isSetStep, restUnderWay, type HandsFreeFlow } from '@rung/domain';
import type { Timer } from '@/types/session';
import type { UserContext } from '../context';
import { requireOpen, updateProgress } from '../session/open';
import { restAfterRound } from '../session/timers';

/** Silent, also because the first alert asks to send notifications, and nobody is there to answer. */
function restTimerOf(context: UserContext, flow: HandsFreeFlow): Timer | null {
  const [step] = flow.steps;
  const rest = restUnderWay(flow);
  if (!rest || !isSetStep(step)) return null;
  const { liftId } = requireOpen(context).session.sets.at(-1) ?? step.target;
  return { kind: 'rest', liftId, startsAt: rest.startsAt, endsAt: rest.endsAt, isSilent: true };
}

/** Turns the session to the step that the flow has come to. */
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
    timer: restTimerOf(context, flow),
    feedback: null,
  });
  if (!step && isSetStep(last)) restAfterRound(context, last.target.liftId);
}

/** For a rest that the voice no longer counts down, after a pause or a kill. */
export function letRestRing(context: UserContext): void {
  const { timer } = requireOpen(context).progress;
  if (timer?.isSilent) updateProgress(context, { timer: { ...timer, isSilent: false } });
}

/** A pause is rest too, so the rest goes on as the session's own, which also rings when locked. */
export function handOverRest(context: UserContext, flow: HandsFreeFlow): void {
  const [step] = flow.steps;
  if (restUnderWay(flow)) {
    letRestRing(context);
  } else if (isSetStep(step) && hasWorkedEverySlot(flow, step)) {
    restAfterRound(context, step.target.liftId);
  }
}
