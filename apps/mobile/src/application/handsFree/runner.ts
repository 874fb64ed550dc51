import {
  advanceFlow,
  createSetWatcher,
  isMidStep,
  loseCamera,
  pauseFlow,
  resumeFlow,
  startFlow,
  usesCamera,
  watchedSetOf,
  type FlowUpdate,
  type HandsFreeFlow,
  type LiveSet,
  type Picture,
  type PoseFrame,
  type SetWatcher,
} from '@rung/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SeenPose } from '@/ports/pose';
import type { OpenSession } from '@/types/session';
import type { UserContext } from '../context';
import { agendaOf, isToDo } from '../session/agenda';
import { secondsLeft } from '../session/clock';
import { requireOpen } from '../session/open';
import { areStillPlanned, plannedSteps } from './plan';
import { followFlow, handOverRest } from './progress';
import { saveWork } from './sets';
import { announce } from './speech';

export type HandsFreeState = {
  /** Null while stopped between steps, since the stored session then says all there is to know. */
  flow: HandsFreeFlow | null;
  /** Why it stopped, if the user did not stop it. */
  stoppedBy: 'camera_refused' | 'last_set' | null;
  pose: SeenPose | null;
  /** What the camera has made of the step under way. */
  watching: { watch: SetWatcher; seen: LiveSet } | null;
};

export type HandsFreeContext = UserContext & { handsFree: StoreApi<HandsFreeState> };

export function createHandsFreeContext(context: UserContext): HandsFreeContext {
  const handsFree = createStore<HandsFreeState>(() => ({
    flow: null,
    stoppedBy: null,
    pose: null,
    watching: null,
  }));
  return { ...context, handsFree };
}

export function runningFlow({ flow }: HandsFreeState): HandsFreeFlow | null {
  return flow?.isPaused ? null : flow;
}

/** A flow that was paused in the middle of a step, unless the session has moved on since. */
export function resumableFlow({ flow }: HandsFreeState, open: OpenSession): HandsFreeFlow | null {
  return flow?.isPaused && areStillPlanned(flow.steps, open) ? flow : null;
}

function afterPause(context: HandsFreeContext, flow: HandsFreeFlow): void {
  if (isMidStep(flow)) return context.handsFree.setState({ flow });
  handOverRest(context, flow);
  context.handsFree.setState({ flow: null });
}

function afterLastStep(context: HandsFreeContext): void {
  const hasLiftsLeft = agendaOf(requireOpen(context)).some(isToDo);
  context.handsFree.setState({ flow: null, stoppedBy: hasLiftsLeft ? null : 'last_set' });
}

function apply(context: HandsFreeContext, update: FlowUpdate): void {
  const { handsFree } = context;
  const before = handsFree.getState().flow;
  const { flow, done } = update;
  if (done) saveWork(context, done);
  if (flow.timeline !== before?.timeline) {
    followFlow(context, before, flow);
    handsFree.setState({ pose: null, watching: null });
  }
  announce(context, update);

  if (flow.isPaused) afterPause(context, flow);
  else if (flow.steps.length === 0) afterLastStep(context);
  else handsFree.setState({ flow, stoppedBy: null });
}

/** Starts, or goes on after a pause. */
export async function startHandsFree(context: HandsFreeContext): Promise<void> {
  const { handsFree, training, services } = context;
  const hasCamera = training.getState().preferences.handsFree === 'camera';
  const needsCamera = hasCamera && usesCamera(plannedSteps(training.getState()));
  if (needsCamera && !(await services.pose.requestAccess())) {
    return handsFree.setState({ stoppedBy: 'camera_refused' });
  }
  if (runningFlow(handsFree.getState())) return;

  const now = services.clock.now();
  const open = requireOpen(context);
  const paused = resumableFlow(handsFree.getState(), open);
  if (paused) return apply(context, resumeFlow(paused, now));

  const steps = plannedSteps(training.getState());
  const restLeftS = secondsLeft(open.progress, now);
  if (steps.length > 0) apply(context, startFlow(steps, { hasCamera, now, restLeftS }));
}

export function pauseHandsFree(context: HandsFreeContext): void {
  const flow = runningFlow(context.handsFree.getState());
  if (flow && context.training.getState().open) apply(context, pauseFlow(flow));
}

/** After this, a start goes by the stored session alone. */
export function resetHandsFree({ handsFree }: HandsFreeContext): void {
  handsFree.setState({ flow: null, stoppedBy: null });
}

/** Call several times a second. */
export function tickHandsFree(context: HandsFreeContext): void {
  const state = context.handsFree.getState();
  const flow = runningFlow(state);
  if (!flow) return;
  try {
    apply(context, advanceFlow(flow, context.services.clock.now(), state.watching?.seen ?? null));
  } catch (error) {
    // The lifter is too far away to see an error, and must not go on with sets that are not kept.
    pauseHandsFree(context);
    throw error;
  }
}

export function seeFrame(
  { handsFree }: HandsFreeContext,
  frame: PoseFrame,
  picture: Picture,
): void {
  const { flow, watching } = handsFree.getState();
  const set = flow && watchedSetOf(flow);
  const watch = set && (watching?.watch ?? createSetWatcher(set, picture));
  handsFree.setState({
    pose: { frame, picture },
    watching: watch && { watch, seen: watch(frame) },
  });
}

export function goOnWithoutCamera(context: HandsFreeContext, error: unknown): void {
  context.services.reportError(error);
  const flow = runningFlow(context.handsFree.getState());
  if (flow) apply(context, loseCamera(flow));
}
