import { median } from './median.ts';
import type { Arm, Posture } from './posture.ts';

/** Three frames at 10 a second, the fewest that outvote one wild frame. */
export const SMOOTHING_MS = 210;
/** About as long as a bell or a limb takes to pass in front of a joint. */
const HIDDEN_FOR_MS = 500;

function createMedianFilter(): (t: number, value: number | null) => number | null {
  let samples: { t: number; value: number }[] = [];
  let seenAt = -Infinity;
  let smoothed: number | null = null;

  return (t, value) => {
    if (value === null) return t - seenAt <= HIDDEN_FOR_MS ? smoothed : null;
    samples = samples.filter(sample => t - sample.t <= SMOOTHING_MS);
    samples.push({ t, value });
    seenAt = t;
    smoothed = median(samples.map(sample => sample.value));
    return smoothed;
  };
}

function createArmSmoother(): (t: number, arm: Arm) => Arm {
  const elbowHeight = createMedianFilter();
  const wristHeight = createMedianFilter();
  const elbowBend = createMedianFilter();

  return (t, arm) => ({
    elbowHeight: elbowHeight(t, arm.elbowHeight),
    wristHeight: wristHeight(t, arm.wristHeight),
    elbowBend: elbowBend(t, arm.elbowBend),
  });
}

/** Takes out jitter and wild frames, and carries a measure over a joint's short absence. */
export function createSmoother(): (posture: Posture) => Posture {
  const neckX = createMedianFilter();
  const neckY = createMedianFilter();
  const trunkLength = createMedianFilter();
  const trunkHeight = createMedianFilter();
  const hipHeight = createMedianFilter();
  const shoulderWidth = createMedianFilter();
  const trunkLean = createMedianFilter();
  const kneeBend = createMedianFilter();
  const left = createArmSmoother();
  const right = createArmSmoother();

  return raw => ({
    t: raw.t,
    neck: { x: neckX(raw.t, raw.neck.x) ?? raw.neck.x, y: neckY(raw.t, raw.neck.y) ?? raw.neck.y },
    trunkLength: trunkLength(raw.t, raw.trunkLength) ?? raw.trunkLength,
    trunkHeight: trunkHeight(raw.t, raw.trunkHeight) ?? raw.trunkHeight,
    hipHeight: hipHeight(raw.t, raw.hipHeight),
    shoulderWidth: shoulderWidth(raw.t, raw.shoulderWidth) ?? raw.shoulderWidth,
    trunkLean: trunkLean(raw.t, raw.trunkLean) ?? raw.trunkLean,
    kneeBend: kneeBend(raw.t, raw.kneeBend),
    left: left(raw.t, raw.left),
    right: right(raw.t, raw.right),
  });
}
