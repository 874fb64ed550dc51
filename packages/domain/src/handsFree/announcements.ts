import type { Instant } from '../calendar.ts';
import type { TimelinePhase } from '../formats/timeline.ts';
import type { Side } from '../history/session.ts';
import type { SetFeedback } from '../reps/form/feedback.ts';
import type { ViewProblem } from '../reps/view.ts';
import {
  amountsDone,
  endsByCamera,
  leadInOf,
  sideUnderWay,
  slotIndexOf,
  type HandsFreeFlow,
} from './state.ts';
import { isSetStep, type HandsFreeStep, type SetStep } from './steps.ts';

/** Something for the voice to say. The app has the words. */
export type Announcement =
  | { kind: 'set_up' | 'paused' | 'carry_on' | 'go' | 'target' | 'end' }
  | { kind: 'no_reps' | 'gave_up' | 'camera_failed' }
  | { kind: 'step'; step: HandsFreeStep }
  | { kind: 'next_round' | 'next_lift'; step: SetStep }
  | { kind: 'side'; side: Side }
  | { kind: 'number'; number: number }
  | { kind: 'rest' | 'time_left'; seconds: number }
  | { kind: 'counted'; count: number; asked: number }
  | { kind: 'view'; problem: ViewProblem }
  | { kind: 'feedback'; feedback: SetFeedback };

/** Each announcement cuts off the last, so a rest needs this long to hold two. */
const LONG_REST_S = 30;
const STEP_NAMED_AT_S = 15;
const TIMES_LEFT_S = { lead_in: [120, 60, 30], work: [600, 300, 240, 180, 120, 60, 30, 10] };
const COUNTED_DOWN_S = [3, 2, 1];
const SHORTEST_GAP_S = 10;

const NO_REPS_HINT_MS = 20_000;

function lengthOf({ startsAt, endsAt }: TimelinePhase): number {
  return Math.round((endsAt - startsAt) / 1000);
}

type Scheduled = { secondsLeft: number; announcement: Announcement };

function scheduleOf(phase: TimelinePhase, step: HandsFreeStep): Scheduled[] {
  const isWork = phase.kind === 'work';
  const earliestS = lengthOf(phase) - (isWork ? SHORTEST_GAP_S : LONG_REST_S);
  const schedule: Scheduled[] = [];
  for (const seconds of TIMES_LEFT_S[isWork ? 'work' : 'lead_in']) {
    if (seconds > earliestS) continue;
    schedule.push({ secondsLeft: seconds, announcement: { kind: 'time_left', seconds } });
  }
  if (!isWork && earliestS >= 0) {
    schedule.push({ secondsLeft: STEP_NAMED_AT_S, announcement: { kind: 'step', step } });
  }
  for (const number of COUNTED_DOWN_S) {
    schedule.push({ secondsLeft: number, announcement: { kind: 'number', number } });
  }
  if (!isWork) schedule.push({ secondsLeft: 0, announcement: { kind: 'go' } });
  return schedule;
}

function announceTime(
  before: HandsFreeFlow,
  flow: HandsFreeFlow,
  step: HandsFreeStep,
): Announcement[] {
  const hasPassed = (at: Instant): boolean => before.now < at && at <= flow.now;
  if (endsByCamera(flow) && flow.repSlots.length === 0) {
    if (hasPassed(flow.quietSince + NO_REPS_HINT_MS)) return [{ kind: 'no_reps' }];
  }
  return flow.timeline
    .filter(({ kind }) => kind === 'lead_in' || step.kind !== 'reps')
    .flatMap(phase =>
      scheduleOf(phase, step).filter(({ secondsLeft }) =>
        hasPassed(phase.endsAt - secondsLeft * 1000),
      ),
    )
    .map(({ announcement }) => announcement);
}

function announceSet(before: HandsFreeFlow, flow: HandsFreeFlow, step: SetStep): Announcement[] {
  const index = slotIndexOf(flow, step);
  const side = sideUnderWay(flow, step);
  const count = amountsDone(flow, step)[index] ?? 0;
  const isCounted = step.kind === 'reps' || step.kind === 'test';
  const isNewRep = isCounted && count !== amountsDone(before, step)[index];
  const isAtTarget = endsByCamera(flow) && count >= step.amount;
  const problem = flow.viewProblem !== before.viewProblem && flow.viewProblem;

  const announcements: Announcement[] = [];
  if (side && side !== sideUnderWay(before, step)) announcements.push({ kind: 'side', side });
  if (isNewRep) announcements.push({ kind: 'number', number: count });
  if (isNewRep && isAtTarget && count === step.amount) announcements.push({ kind: 'target' });
  // Someone who has reached the target is free to leave the picture.
  if (problem && !isAtTarget) announcements.push({ kind: 'view', problem });
  return announcements;
}

/** What has become due between two moments of one step. */
export function announceProgress(
  before: HandsFreeFlow,
  flow: HandsFreeFlow,
  step: HandsFreeStep,
): Announcement[] {
  const ofSet = isSetStep(step) ? announceSet(before, flow, step) : [];
  return [...announceTime(before, flow, step), ...ofSet];
}

function announceNextStep(
  step: HandsFreeStep,
  waitS: number,
  last?: HandsFreeStep,
): Announcement[] {
  if (!isSetStep(step)) return [{ kind: 'step', step }];
  const isSameLift = isSetStep(last) && last.target.liftId === step.target.liftId;
  if (waitS >= LONG_REST_S) return isSameLift ? [] : [{ kind: 'next_lift', step }];
  return [{ kind: isSameLift ? 'next_round' : 'step', step }];
}

/** What is said as a lead-in begins. `last` is the step that has just ended. */
export function announceLeadIn(flow: HandsFreeFlow, last?: HandsFreeStep): Announcement[] {
  const { feedback } = flow;
  const [step] = flow.steps;
  const leadIn = leadInOf(flow);
  const waitS = leadIn ? lengthOf(leadIn) : 0;
  const otherSide = flow.leadIn === 'other_side' && isSetStep(step) && sideUnderWay(flow, step);

  const announcements: Announcement[] = [];
  if (flow.leadIn === 'set_up') announcements.push({ kind: 'set_up' });
  if (flow.leadIn === 'rest' && leadIn) announcements.push({ kind: 'rest', seconds: waitS });
  if (feedback) announcements.push({ kind: 'feedback', feedback });
  if (!step) return [...announcements, { kind: 'end' }];

  if (otherSide) announcements.push({ kind: 'side', side: otherSide });
  else announcements.push(...announceNextStep(step, waitS, last));
  if (!leadIn) announcements.push({ kind: 'go' });
  return announcements;
}
