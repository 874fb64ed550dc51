import type { CountedMovement } from '../catalogue/lift.ts';
import type { Side } from '../history/session.ts';
import type { Picture, PoseFrame, Trace } from './pose.ts';
import { postureOf } from './posture.ts';
import { areFeetInView } from './skeleton.ts';

/** Listed with the most pressing first. */
const VIEW_PROBLEMS = ['nobody', 'head_out', 'feet_out', 'no_room_overhead', 'arm_hidden'] as const;
export type ViewProblem = (typeof VIEW_PROBLEMS)[number];

/** `side` is that of a one-arm set, when it is known. */
export type WatchedSet = { movement: CountedMovement; side: Side | null };

/**
 * In trunk lengths above the shoulders. A model squeezes a head or an arm that is above the
 * picture into it, and scores it as seen, so only the room that is left gives it away.
 */
const ROOM_FOR = { head: 0.55, arm: 1 };
const OVERHEAD: CountedMovement[] = ['press', 'snatch'];

/** Under half, because a head leaves the picture only for the top of each rep. */
const LASTING_SHARE = 0.4;
/** Holds a whole swing, and soon notices a step back. */
const LIVE_WINDOW_MS = 2000;

function problemsIn(
  frame: PoseFrame,
  picture: Picture,
  { movement, side }: WatchedSet,
): ViewProblem[] {
  const posture = postureOf(frame, picture);
  if (!posture) return ['nobody'];

  const room = posture.neck.y / posture.trunkLength;
  const problems: ViewProblem[] = [];
  if (room < ROOM_FOR.head) problems.push('head_out');
  if (!areFeetInView(frame)) problems.push('feet_out');
  if (OVERHEAD.includes(movement) && room < ROOM_FOR.arm) problems.push('no_room_overhead');
  if (side && posture[side].elbowHeight === null) problems.push('arm_hidden');
  return problems;
}

/** What keeps the counter from seeing the lift for much of these frames, if anything does. */
export function viewProblemIn(trace: Trace, set: WatchedSet): ViewProblem | null {
  const seen = trace.frames.flatMap(frame => problemsIn(frame, trace, set));
  const isLasting = (problem: ViewProblem): boolean =>
    seen.filter(other => other === problem).length > trace.frames.length * LASTING_SHARE;
  return VIEW_PROBLEMS.find(isLasting) ?? null;
}

export type ViewWatcher = (frame: PoseFrame, set: WatchedSet) => ViewProblem | null;

/** Judges live frames one window at a time, so that a warning neither flickers nor stutters. */
export function createViewWatcher(picture: Picture): ViewWatcher {
  let frames: PoseFrame[] = [];
  let problem: ViewProblem | null = null;

  return (frame, set) => {
    const [first = frame] = frames;
    frames.push(frame);
    if (frame.t - first.t >= LIVE_WINDOW_MS) {
      problem = viewProblemIn({ ...picture, frames }, set);
      frames = [];
    }
    return problem;
  };
}
