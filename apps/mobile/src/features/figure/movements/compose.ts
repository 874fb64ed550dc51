import { fillIn } from '../geometry/fillIn';
import type { Load, Movement, FigurePose } from '../geometry/pose';

/** The same pose twice running is a pause. */
export type TimedPose = [pose: FigurePose, secondsToReachIt: number];

/** Seconds for each part of a rep. */
type Tempo = { out: number; hold: number; back: number; rest: number };

const STEADY: Tempo = { out: 1.3, hold: 0.35, back: 1.3, rest: 0.5 };

export function sequence(load: Load, steps: TimedPose[], stills: FigurePose[]): Movement {
  return {
    load,
    keyframes: steps.map(([pose, seconds]) => ({ pose: fillIn(pose), seconds })),
    stills: stills.map(fillIn),
  };
}

function pauseThenMove(path: FigurePose[], pause: number, seconds: number): TimedPose[] {
  return path.map((pose, index) => [pose, index === 0 ? pause : seconds / (path.length - 1)]);
}

/** Out through these poses and back the same way, with the two ends as its stills. */
export function rep(load: Load, path: FigurePose[], tempo: Partial<Tempo> = {}): Movement {
  const { out, hold, back, rest } = { ...STEADY, ...tempo };
  return sequence(
    load,
    [...pauseThenMove(path, rest, out), ...pauseThenMove([...path].reverse(), hold, back)],
    [...path.slice(0, 1), ...path.slice(-1)],
  );
}

export function withStills(movement: Movement, stills: FigurePose[]): Movement {
  return { ...movement, stills: stills.map(fillIn) };
}

export function mapPoses(
  steps: TimedPose[],
  change: (pose: FigurePose) => FigurePose,
): TimedPose[] {
  return steps.map(([pose, seconds]) => [change(pose), seconds]);
}
