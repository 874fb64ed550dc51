import {
  advanceFlow,
  createSetWatcher,
  isMidStep,
  isSetStep,
  loseCamera,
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
import { t } from '@/i18n';
import type { SeenPose } from '@/ports/pose';
import type { OpenSession } from '@/types/session';
import type { UserContext } from '../context';
import { secondsLeft } from '../session/clock';
import { requireOpen } from '../session/open';
import { announce, followFlow, handOverRest, speak } from './effects';
import { plannedSteps } from './plan';
import { saveWork } from './sets';

export type HandsFreeState = {
  /** Null while stopped between steps, since the stored session then says all there is to know. */
  flow: HandsFreeFlow | null;
  /** Why it stopped, if the user did not stop it. */
  stoppedBy: 'camera_refused' | 'last_step' | null;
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

/** A flow that was paused in the middle of a step, unless the user has left that step since. */
export function resumableFlow(
  { flow }: HandsFreeState,
  { progress }: OpenSession,
): HandsFreeFlow | null {
  const step = flow?.steps[0];
  const isLeft = isSetStep(step)
    ? progress.pickedLiftId !== step.target.liftId
    : progress.isWarmedUp;
  return flow?.isPaused && !isLeft ? flow : null;
}

function stop(context: HandsFreeContext, flow: HandsFreeFlow): void {
  if (!isMidStep(flow)) handOverRest(context, flow);
  context.handsFree.setState({ flow: isMidStep(flow) ? { ...flow, isPaused: true } : null });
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

  if (flow.isPaused) stop(context, flow);
  else if (flow.steps.length === 0) handsFree.setState({ flow: null, stoppedBy: 'last_step' });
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
  if (!flow || !context.training.getState().open) return;
  stop(context, flow);
  speak(context, t('handsFree.voice.paused'));
}

/** After this, a start goes by the stored session alone. */
export function resetHandsFree({ handsFree }: HandsFreeContext): void {
  handsFree.setState({ flow: null, stoppedBy: null });
}

/** Call several times a second. */
export function tickHandsFree(context: HandsFreeContext): void {
  const state = context.handsFree.getState();
  const flow = runningFlow(state);
  const now = context.services.clock.now();
  if (flow) apply(context, advanceFlow(flow, now, state.watching?.seen ?? null));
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
