import type { Instant } from '../calendar.ts';
import type { CountedMovement } from '../catalogue/lift.ts';
import { phaseAt, type TimelinePhase } from '../formats/timeline.ts';
import type { Side } from '../history/session.ts';
import { clamp } from '../numbers.ts';
import type { SetFeedback } from '../reps/form/feedback.ts';
import type { ViewProblem, WatchedSet } from '../reps/view.ts';
import { isSetStep, usesCamera, type HandsFreeStep, type SetStep } from './steps.ts';

export type HandsFreeFlow = {
  /** The first is under way, or comes next. The flow is over when none is left. */
  steps: HandsFreeStep[];
  hasCamera: boolean;
  isPaused: boolean;
  /** When it was last advanced. */
  now: Instant;
  /** The lead-in and the work of the first step. */
  timeline: TimelinePhase[];
  leadIn: 'set_up' | 'rest' | 'other_side';
  /** For each rep that the camera has counted, the index of its slot. */
  repSlots: number[];
  /** What had been done of the step when it was last resumed. */
  earlier: { workedMs: number; repSlots: number[] };
  /** The time of the last rep, or else the start of the work. */
  quietSince: Instant;
  viewProblem: ViewProblem | null;
  /** On the set before this step, if the camera counted it. */
  feedback: SetFeedback | null;
};

/** The camera and the model need a moment to start, and so may an eager lifter. */
const CAMERA_LEAD_MS = 5000;

export function leadInOf({ timeline, now }: HandsFreeFlow): TimelinePhase | null {
  const phase = phaseAt(timeline, now);
  return phase?.kind === 'lead_in' ? phase : null;
}

export function msUntilWork(flow: HandsFreeFlow): number {
  return (leadInOf(flow)?.endsAt ?? flow.now) - flow.now;
}

/** The lead-in that is running, if it is a rest. */
export function restUnderWay(flow: HandsFreeFlow): TimelinePhase | null {
  return flow.leadIn === 'rest' ? leadInOf(flow) : null;
}

export function countedMovementOf({
  steps: [step],
  hasCamera,
}: HandsFreeFlow): CountedMovement | null {
  return hasCamera && isSetStep(step) ? step.movement : null;
}

/** Such a set takes as long as the lifter does. Every other ends by the clock. */
export function endsByCamera(flow: HandsFreeFlow): boolean {
  return flow.steps[0]?.kind === 'reps' && countedMovementOf(flow) !== null;
}

export function workedMsOf({ timeline, now, earlier }: HandsFreeFlow): number {
  const work = timeline.find(({ kind }) => kind === 'work');
  return earlier.workedMs + (work ? clamp(now, work.startsAt, work.endsAt) - work.startsAt : 0);
}

/** Which of the step's slots is being worked. A round gives each an equal part of its time. */
export function slotIndexOf(flow: HandsFreeFlow, { kind, slots, workS }: SetStep): number {
  if (kind !== 'round') return flow.repSlots.at(-1) ?? 0;
  return Math.min(slots.length - 1, Math.floor((workedMsOf(flow) * slots.length) / (workS * 1000)));
}

export function sideUnderWay(flow: HandsFreeFlow, step: SetStep): Side | null {
  return step.slots[slotIndexOf(flow, step)]?.side ?? null;
}

/** The reps or seconds done so far, for each of the step's slots. */
export function amountsDone(flow: HandsFreeFlow, step: SetStep): number[] {
  const { kind, slots, amount } = step;
  const [workedMs, wholeMs] = [workedMsOf(flow), step.workS * 1000];
  return slots.map((_, index) => {
    if (kind === 'test' || endsByCamera(flow)) {
      return flow.repSlots.filter(slot => slot === index).length;
    }
    // The reps of a round come early in its time, and the remainder is for breath.
    if (kind === 'round') return workedMs * slots.length >= wholeMs * (index + 0.5) ? amount : 0;
    return index === 0 ? Math.floor((workedMs * amount) / wholeMs) : 0;
  });
}

/** Whether a pause now would leave a step to be taken up again. A test has no pause. */
export function isMidStep(flow: HandsFreeFlow): boolean {
  const [step] = flow.steps;
  if (!isSetStep(step)) return step !== undefined;
  if (step.kind === 'round') return workedMsOf(flow) > 0;
  const done = amountsDone(flow, step)[slotIndexOf(flow, step)] ?? 0;
  return step.kind !== 'test' && done > 0 && done < step.amount;
}

/** Whether the step would leave no side to do, if it stopped now. */
export function hasWorkedEverySlot(flow: HandsFreeFlow, step: SetStep): boolean {
  if (step.kind === 'test') return workedMsOf(flow) > 0;
  return amountsDone(flow, step).every(amount => amount > 0);
}

/** What the camera should be counting now, if anything. */
export function watchedSetOf(flow: HandsFreeFlow): WatchedSet | null {
  const [step] = flow.steps;
  const movement = countedMovementOf(flow);
  const isDue = !flow.isPaused && msUntilWork(flow) <= CAMERA_LEAD_MS;
  return movement && isSetStep(step) && isDue ? { movement, side: sideUnderWay(flow, step) } : null;
}

export function hasSetsToCount({ hasCamera, steps }: HandsFreeFlow): boolean {
  return hasCamera && usesCamera(steps);
}

/** The camera runs to count, and while the user aims the phone. It rests at all other times. */
export function isCameraOn(flow: HandsFreeFlow): boolean {
  if (watchedSetOf(flow)) return true;
  const isBeforeFirstSet = !isSetStep(flow.steps[0]) || leadInOf(flow) !== null;
  return flow.leadIn === 'set_up' && isBeforeFirstSet && !flow.isPaused && hasSetsToCount(flow);
}
