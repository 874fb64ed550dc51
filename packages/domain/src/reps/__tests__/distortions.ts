import seedrandom from 'seedrandom';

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
