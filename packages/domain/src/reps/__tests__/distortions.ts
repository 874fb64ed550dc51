import seedrandom from 'seedrandom';
import { JOINTS } from '../skeleton.ts';

const mapFrames = (trace, change) => ({ ...trace, frames: trace.frames.map(change) });

const mapKeypoints = (trace, change) =>
  mapFrames(trace, ({ t, keypoints }) => ({ t, keypoints: keypoints.map(change) }));

function swapSides(keypoints) {
  const twinOf = joint => (joint % 2 === 1 ? joint + 1 : Math.max(0, joint - 1));
  return keypoints.map((_, joint) => keypoints[twinOf(joint)]);
}

export const mirrored = trace =>
  mapFrames(trace, ({ t, keypoints }) => ({
    t,
    keypoints: swapSides(keypoints).map(([x, y, score]) => [1 - x, y, score]),
  }));

export const scaled = (trace, scale) =>
  mapKeypoints(trace, ([x, y, score]) => [x * scale, y * scale, score]);

export function resampled(trace, perSecond) {
  const frames = [];
  for (let t = trace.frames[0].t; t < trace.frames.at(-1).t; t += 1000 / perSecond) {
    const next = trace.frames.findIndex(frame => frame.t > t);
    const [from, to] = trace.frames.slice(next - 1);
    const share = (t - from.t) / (to.t - from.t);
    const keypoints = from.keypoints.map((keypoint, joint) =>
      keypoint.map(
        (value, axis) => value + ((to.keypoints[joint]?.[axis] ?? value) - value) * share,
      ),
    );
    frames.push({ t, keypoints });
  }
  return { ...trace, frames };
}

/** Moves every joint by up to a hundredth of the picture. */
export function jittered(trace, seed) {
  const random = seedrandom(seed);
  const shake = share => share + (random() - 0.5) * 0.02;
  return mapKeypoints(trace, ([x, y, score]) => [shake(x), shake(y), score]);
}

export function withHiddenJoints(trace, seed) {
  const random = seedrandom(seed);
  return mapKeypoints(trace, keypoint => (random() < 0.1 ? [random(), random(), 0.05] : keypoint));
}

export function withLostFrames(trace, seed) {
  const random = seedrandom(seed);
  return mapFrames(trace, ({ t, keypoints }) => ({
    t,
    keypoints: random() < 0.15 ? [] : keypoints,
  }));
}

export function withSidesMixedUp(trace, seed) {
  const random = seedrandom(seed);
  return mapFrames(trace, ({ t, keypoints }) => ({
    t,
    keypoints: random() < 0.1 ? swapSides(keypoints) : keypoints,
  }));
}

/** As BlazePose does once the legs are below the picture, it hangs them straight from the hips. */
export const withLegsInvented = trace =>
  mapKeypoints(trace, (keypoint, joint, keypoints) => {
    const side = (joint + 1) % 2;
    const [x, y] = keypoints[JOINTS.hips[side]];
    if (joint === JOINTS.knees[side]) return [x, y + 0.11, 0.5];
    return joint === JOINTS.ankles[side] ? [x, y + 0.22, 0.3] : keypoint;
  });

/** As BlazePose does with a forearm that is behind the trunk, it puts the wrist near the elbow. */
export const withRightForearmGuessed = trace =>
  mapKeypoints(trace, ([x, y, score], joint, keypoints) => {
    if (joint !== JOINTS.wrists[1]) return [x, y, score];
    const [elbowX, elbowY] = keypoints[JOINTS.elbows[1]];
    return [(x + 2 * elbowX) / 3, (y + 2 * elbowY) / 3, 0.3];
  });

export const withRightArmHidden = trace =>
  mapKeypoints(trace, ([x, y, score], joint) => {
    const isHidden = joint === JOINTS.elbows[1] || joint === JOINTS.wrists[1];
    return [x, y, isHidden ? 0.1 : score];
  });

/** By a share of the picture. As BlazePose does, it keeps what leaves at the top just inside. */
export const movedDown = (trace, share) =>
  mapKeypoints(trace, ([x, y, score]) => [x, Math.max(0.01, y + share), score]);
