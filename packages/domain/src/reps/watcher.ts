import { activityAfter, LONGEST_PAUSE_MS, type Activity } from './activity.ts';
import { createRepCounter } from './counter.ts';
import { between } from './movements/postures.ts';
import type { Picture, PoseFrame } from './pose.ts';
import { postureOf, type Posture } from './posture.ts';
import type { Rep } from './rep.ts';
import { createSmoother } from './smoothing.ts';
import { viewProblemIn, type ViewProblem, type WatchedSet } from './view.ts';

export type LiveSet = { reps: Rep[]; activity: Activity; viewProblem: ViewProblem | null };

/** Holds a whole swing, and soon notices a step back. */
const VIEW_MS = 2000;

/** Follows one set live. It takes each frame in order, and says how the set stands after it. */
export function createSetWatcher(set: WatchedSet, picture: Picture): (frame: PoseFrame) => LiveSet {
  const counter = createRepCounter(set.movement, picture);
  const smooth = createSmoother();
  let frames: PoseFrame[] = [];
  let postures: Posture[] = [];

  return frame => {
    counter.push(frame);
    const reps = counter.reps();
    frames = [...frames.filter(({ t }) => frame.t - t < VIEW_MS), frame];
    const viewProblem = viewProblemIn({ ...picture, frames }, set);
    const last = reps.at(-1);
    if (!last) return { reps, activity: 'waiting', viewProblem };

    const posture = postureOf(frame, picture);
    if (posture) postures.push(smooth(posture));
    postures = between(postures, Math.max(last.finishMs, frame.t - LONGEST_PAUSE_MS), frame.t);
    return { reps, activity: activityAfter(last, set.movement, postures, frame.t), viewProblem };
  };
}
