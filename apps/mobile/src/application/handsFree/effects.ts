// What a hands-free flow does to the world: it speaks, and it keeps the stored session in step.

import { isEntitled } from '@rung/contract';
import {
  amountsDone,
  isSetStep,
  leadInOf,
  type FlowUpdate,
  type HandsFreeFlow,
} from '@rung/domain';
import type { UserContext } from '../context';
import { requireOpen, updateProgress } from '../session/open';
import { restAfterRound } from '../session/timers';
import { wordsFor } from './speech';

export function speak({ services: { cues, reportError } }: UserContext, words: string): void {
  cues.say(words).catch(reportError);
}

export function announce(context: UserContext, { flow, announcements }: FlowUpdate): void {
  const { coach, subscription } = context.training.getState();
  const words = wordsFor(announcements, {
    coach,
    open: requireOpen(context),
    hasCamera: flow.hasCamera,
    isSubscriber: isEntitled(subscription.entitlement),
  });
  if (words) speak(context, words);
}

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
  const { liftId } = step.target;
  const rest = flow.leadIn === 'rest' && leadInOf(flow);
  if (rest) {
    const { startsAt, endsAt } = rest;
    updateProgress(context, { timer: { kind: 'rest', liftId, startsAt, endsAt } });
  } else if (amountsDone(flow, step).every(amount => amount > 0)) {
    restAfterRound(context, liftId);
  }
}
