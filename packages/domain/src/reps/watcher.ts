import { activityAfter, LONGEST_PAUSE_MS, type Activity } from './activity.ts';
import { createRepCounter } from './counter.ts';
import { handOf } from './hands.ts';
import { between } from './movements/postures.ts';
import type { Picture, PoseFrame } from './pose.ts';
import { postureOf, type Posture } from './posture.ts';
import type { Rep } from './rep.ts';
import { createSmoother } from './smoothing.ts';
import { createViewWatcher, type ViewProblem, type WatchedSet } from './view.ts';

export type LiveSet = { reps: Rep[]; activity: Activity; viewProblem: ViewProblem | null };

/** Takes each frame in order, and says how the set stands after it. */
export type SetWatcher = (frame: PoseFrame) => LiveSet;

export function createSetWatcher({ movement, side }: WatchedSet, picture: Picture): SetWatcher {
  const counter = createRepCounter(movement, picture);
  const watchView = createViewWatcher(picture);
  const smooth = createSmoother();
  let postures: Posture[] = [];

  return frame => {
    counter.push(frame);
    const reps = counter.reps();
    const last = reps.at(-1);
    // The bell may have changed hands.
    const hand = side && last ? handOf(movement, last) : side;
    const viewProblem = watchView(frame, { movement, side: hand });
    if (!last) return { reps, activity: 'waiting', viewProblem };

    const posture = postureOf(frame, picture);
    if (posture) postures.push(smooth(posture));
    postures = between(postures, Math.max(last.finishMs, frame.t - LONGEST_PAUSE_MS), frame.t);
    return { reps, activity: activityAfter(last, movement, postures, frame.t), viewProblem };
  };
}
