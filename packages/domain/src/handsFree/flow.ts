// Each step has a lead-in and then its work. The caller brings the time and what the camera sees,
// and does the speaking and the saving.

import { dequal } from 'dequal';
import type { Instant } from '../calendar.ts';
import { phaseAt, timelineOf } from '../formats/timeline.ts';
import { LIMITS } from '../limits.ts';
import { sum } from '../numbers.ts';
import { feedbackOnSet } from '../reps/form/feedback.ts';
import { handsOfReps } from '../reps/hands.ts';
import type { LiveSet } from '../reps/watcher.ts';
import { announceLeadIn, announceProgress, type Announcement } from './announcements.ts';
import {
  amountsDone,
  countedMovementOf,
  endsByCamera,
  leadInOf,
  msUntilWork,
  workedMsOf,
  type HandsFreeFlow,
} from './state.ts';
import { isSetStep, type HandsFreeStep, type SetStep } from './steps.ts';

/** `amounts` has one for each of the step's slots. */
export type WorkDone = { step: SetStep; amounts: number[]; isByCamera: boolean };

export type FlowUpdate = {
  flow: HandsFreeFlow;
  announcements: Announcement[];
  /** Takes the place of what was reported of the same step before. */
  done: WorkDone | null;
};

/** Time to prop the phone up and get to the bell. */
const SET_UP_S = 15;
/** The camera needs none, since it waits for the first rep. */
const CHANGE_OF_SIDES_S = 10;
const LONGEST_QUIET_MS = 45_000;
/** After a longer gap the app has been asleep, and nobody has heard the voice. */
const LONGEST_TICK_MS = 5000;

const NOTHING_DONE = { repSlots: [], earlier: { workedMs: 0, repSlots: [] }, feedback: null };

function withLeadIn(
  flow: HandsFreeFlow,
  leadIn: HandsFreeFlow['leadIn'],
  leadInS: number,
  startedAt = flow.now,
): HandsFreeFlow {
  const [step] = flow.steps;
  if (!step) return { ...flow, leadIn, timeline: [] };
  const leftS = step.workS - flow.earlier.workedMs / 1000;
  const workS = endsByCamera(flow) ? LIMITS.workSeconds.max : leftS;
  return {
    ...flow,
    leadIn,
    timeline: timelineOf({ leadInS, workS, restS: 0, sets: 1 }, startedAt),
    quietSince: startedAt + leadInS * 1000,
    viewProblem: null,
  };
}

type FlowStart = { hasCamera: boolean; now: Instant; restLeftS: number };

export function startFlow(
  steps: HandsFreeStep[],
  { hasCamera, now, restLeftS }: FlowStart,
): FlowUpdate {
  const ready: HandsFreeFlow = {
    ...NOTHING_DONE,
    steps,
    hasCamera,
    isPaused: false,
    now,
    timeline: [],
    leadIn: restLeftS > SET_UP_S ? 'rest' : 'set_up',
    quietSince: now,
    viewProblem: null,
  };
  const flow = withLeadIn(ready, ready.leadIn, Math.max(restLeftS, SET_UP_S));
  return { flow, announcements: announceLeadIn(flow), done: null };
}

export function pauseFlow(flow: HandsFreeFlow, kind: 'paused' | 'gave_up' = 'paused'): FlowUpdate {
  return { flow: { ...flow, isPaused: true }, announcements: [{ kind }], done: null };
}

/** Goes on from where the step was paused, after time to get back to the bell. */
export function resumeFlow(paused: HandsFreeFlow, now: Instant): FlowUpdate {
  const earlier = { workedMs: workedMsOf(paused), repSlots: paused.repSlots };
  const flow = withLeadIn({ ...paused, isPaused: false, now, earlier }, 'set_up', SET_UP_S);
  return { flow, announcements: [{ kind: 'set_up' }, { kind: 'carry_on' }], done: null };
}

function withSeenReps(
  flow: HandsFreeFlow,
  step: HandsFreeStep,
  seen: LiveSet | null,
): HandsFreeFlow {
  const movement = countedMovementOf(flow);
  if (!seen || !movement || !isSetStep(step) || leadInOf(flow)) return flow;

  const { slots } = step;
  const firstSide = slots.length > 1 && slots[flow.earlier.repSlots.at(-1) ?? 0]?.side;
  const newSlots = firstSide
    ? handsOfReps(movement, seen.reps, firstSide).map(hand =>
        slots.findIndex(({ side }) => side === hand),
      )
    : seen.reps.map(() => 0);
  const repSlots = [...flow.earlier.repSlots, ...newSlots].slice(0, LIMITS.reps.max);
  const quietSince = repSlots.length > flow.repSlots.length ? flow.now : flow.quietSince;
  return { ...flow, repSlots, quietSince, viewProblem: seen.viewProblem };
}

/** The start of a test is news in itself, so that one which is cut short is still asked about. */
function workDoneIn(flow: HandsFreeFlow): WorkDone | null {
  const [step] = flow.steps;
  if (!isSetStep(step) || (step.kind === 'test' && workedMsOf(flow) === 0)) return null;
  return { step, amounts: amountsDone(flow, step), isByCamera: flow.repSlots.length > 0 };
}

function announceCount({ step, amounts, isByCamera }: WorkDone): Announcement[] {
  const sets = amounts.filter(amount => amount > 0).length;
  const asked = step.kind === 'test' ? 0 : sets * step.amount;
  return isByCamera ? [{ kind: 'counted', count: sum(amounts), asked }] : [];
}

/** Goes on to the side that the step has left undone, or else to the rest before the next step. */
function endStep(
  ended: HandsFreeFlow,
  done: WorkDone | null,
  { endedAt, seen }: { endedAt: Instant; seen: LiveSet | null },
): FlowUpdate {
  const [step, ...later] = ended.steps;
  const counted = done ? announceCount(done) : [];
  const slots = done?.step.slots.filter((_, index) => done.amounts[index] === 0) ?? [];

  if (done && done.step.kind !== 'test' && slots.length > 0) {
    const next = { ...ended, ...NOTHING_DONE, steps: [{ ...done.step, slots }, ...later] };
    const flow = withLeadIn(
      next,
      'other_side',
      endsByCamera(next) ? 0 : CHANGE_OF_SIDES_S,
      endedAt,
    );
    return { flow, announcements: [...counted, ...announceLeadIn(flow)], done };
  }

  const movement = countedMovementOf(ended);
  const feedback = movement && seen && feedbackOnSet(movement, seen.reps);
  const next = { ...ended, ...NOTHING_DONE, steps: later, feedback };
  const flow = withLeadIn(next, 'rest', step?.restS ?? 0, endedAt);
  return { flow, announcements: [...counted, ...announceLeadIn(flow, step)], done };
}

function hasGoneQuiet(flow: HandsFreeFlow): boolean {
  return endsByCamera(flow) && flow.now - flow.quietSince >= LONGEST_QUIET_MS;
}

/** Null while the step goes on. The clock's steps end on time, however late this is asked. */
function endOfStep(flow: HandsFreeFlow, seen: LiveSet | null): Instant | null {
  if (!phaseAt(flow.timeline, flow.now)) return flow.timeline.at(-1)?.endsAt ?? flow.now;
  if (!endsByCamera(flow) || leadInOf(flow)) return null;
  const hasStopped = seen !== null && seen.activity !== 'waiting' && seen.activity !== 'lifting';
  return hasStopped || hasGoneQuiet(flow) ? flow.now : null;
}

/** `seen` is what the camera has made of this step since its lead-in. */
export function advanceFlow(before: HandsFreeFlow, now: Instant, seen: LiveSet | null): FlowUpdate {
  const [step] = before.steps;
  if (!step || before.isPaused) return { flow: before, announcements: [], done: null };
  if (Math.abs(now - before.now) > LONGEST_TICK_MS) return pauseFlow(before);

  const flow = withSeenReps({ ...before, now }, step, seen);
  if (hasGoneQuiet(flow) && flow.repSlots.length === 0) return pauseFlow(flow, 'gave_up');

  const announcements = announceProgress(before, flow, step);
  const done = workDoneIn(flow);
  const endedAt = endOfStep(flow, seen);
  if (endedAt === null) {
    const isNews = !dequal(done?.amounts, workDoneIn(before)?.amounts);
    return { flow, announcements, done: isNews ? done : null };
  }
  const update = endStep(flow, done, { endedAt, seen });
  return { ...update, announcements: [...announcements, ...update.announcements] };
}

/** Hands the rest of the session to the clock. A set that the camera was counting ends there. */
export function loseCamera(before: HandsFreeFlow): FlowUpdate {
  const flow = { ...before, hasCamera: false, viewProblem: null };
  const announcements: Announcement[] = [{ kind: 'camera_failed' }];
  if (!endsByCamera(before)) return { flow, announcements, done: null };
  if (flow.repSlots.length === 0) {
    const leadInS = Math.max(SET_UP_S, msUntilWork(flow) / 1000);
    return { flow: withLeadIn(flow, flow.leadIn, leadInS), announcements, done: null };
  }
  const update = endStep(flow, workDoneIn(before), { endedAt: flow.now, seen: null });
  return { ...update, announcements: [...announcements, ...update.announcements] };
}
