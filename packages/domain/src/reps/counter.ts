import type { CountedMovement } from '../catalogue/lift.ts';
import { highest } from './movements/postures.ts';
import { PRESS } from './movements/press.ts';
import { ROW } from './movements/row.ts';
import { SNATCH } from './movements/snatch.ts';
import { SQUAT } from './movements/squat.ts';
import { SWING } from './movements/swing.ts';
import type { Picture, PoseFrame, Trace } from './pose.ts';
import { postureOf, type Posture } from './posture.ts';
import type { MovementRule, Rep } from './rep.ts';
import { createSmoother, SMOOTHING_MS } from './smoothing.ts';

export type RepCounter = {
  /** Takes frames in order of time, and ignores one that comes late. */
  push: (frame: PoseFrame) => void;
  reps: () => Rep[];
};

const RULES: Record<CountedMovement, MovementRule> = {
  squat: SQUAT,
  press: PRESS,
  row: ROW,
  swing: SWING,
  snatch: SNATCH,
};

// Together these bound the memory and the work for a frame, at any frame rate.
const MEMORY_MS = 6000;
const SHORTEST_FRAME_MS = 25;

/** A rep counts on entering its finish, and has peaked once it has not risen for this long. */
const PEAKED_MS = 400;
const SHORTEST_REP_MS = 700;

export function createRepCounter(movement: CountedMovement, picture: Picture): RepCounter {
  const { findRep, heightOf } = RULES[movement];
  const smooth = createSmoother();
  const reps: Rep[] = [];
  let recent: Posture[] = [];
  let latestMs = -Infinity;

  function push(frame: PoseFrame): void {
    if (frame.t - latestMs < SHORTEST_FRAME_MS) return;
    const posture = postureOf(frame, picture);
    if (!posture) return;
    latestMs = frame.t;

    const now = smooth(posture);
    recent.push(now);
    while (recent[0] && now.t - recent[0].t > MEMORY_MS) recent.shift();

    const last = reps.at(-1);
    if (last && now.t - last.top.t <= PEAKED_MS) {
      reps[reps.length - 1] = { ...last, top: highest([now, last.top], heightOf) ?? last.top };
    }
    if (last && now.t - last.finishMs <= SHORTEST_REP_MS) return;

    const rep = findRep(recent, now);
    if (!rep) return;
    reps.push(rep);
    recent = [];
  }

  return { push, reps: () => [...reps] };
}

export function countReps(movement: CountedMovement, trace: Trace): Rep[] {
  const counter = createRepCounter(movement, trace);
  for (const frame of trace.frames) counter.push(frame);

  // A clip may end just as a rep does, so its last pose is held until smoothing has caught up.
  const last = trace.frames.at(-1);
  if (last) counter.push({ ...last, t: last.t + SMOOTHING_MS });
  return counter.reps();
}
