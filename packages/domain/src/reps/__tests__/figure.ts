/**
 * A jointed figure filmed through a lens, for what no recorded trace shows. Angles are in degrees,
 * forward from upright for the trunk and forward from hanging for the limbs.
 */
const STANDING = {
  trunk: 0,
  thigh: 0,
  shin: 0,
  arm: 0,
  forearm: 0,
  freeArm: 0,
  freeForearm: 0,
  ahead: 0,
};

const radians = degrees => (degrees * Math.PI) / 180;

function limb([across, up, ahead], metres, degrees) {
  return [
    across,
    up - metres * Math.cos(radians(degrees)),
    ahead + metres * Math.sin(radians(degrees)),
  ];
}

function sideOf(pose, sign, arm, forearm) {
  const ankle = [0.16 * sign, 0.08, pose.ahead];
  const knee = limb(ankle, -0.41, pose.shin);
  const hip = limb(knee, -0.41, pose.thigh).with(0, 0.1 * sign);
  const shoulder = limb(hip, -0.52, -pose.trunk).with(0, 0.18 * sign);
  const head = limb(shoulder, -0.2, -pose.trunk).with(0, 0);
  const elbow = limb(shoulder, 0.28, arm);
  return { head, shoulder, elbow, wrist: limb(elbow, 0.25, forearm), hip, knee, ankle };
}

function jointsOf(pose) {
  const left = sideOf(pose, 1, pose.freeArm, pose.freeForearm);
  const right = sideOf(pose, -1, pose.arm, pose.forearm);
  const pairs = ['head', 'head', 'shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'];
  return [left.head, ...pairs.flatMap(name => [left[name], right[name]])];
}

function project([across, up, ahead], { turn, lensHeight, metresAway }) {
  const [sin, cos] = [Math.sin(radians(turn)), Math.cos(radians(turn))];
  const away = metresAway - (ahead * cos - across * sin);
  const pitch = Math.atan2(1 - lensHeight, metresAway);
  const depth = away * Math.cos(pitch) + (up - lensHeight) * Math.sin(pitch);
  const height = (up - lensHeight) * Math.cos(pitch) - away * Math.sin(pitch);
  return [0.5 + (0.8 * (across * cos + ahead * sin)) / depth, 0.5 - (0.8 * height) / depth, 0.9];
}

function blend(from, to, share) {
  const eased = (1 - Math.cos(Math.PI * share)) / 2;
  return Object.fromEntries(
    Object.keys(from).map(key => [key, from[key] + (to[key] - from[key]) * eased]),
  );
}

/** Each move is `[ms, pose]`. A `turn` of 0 faces the lens, and one of 90 is side on. */
export function film(moves, { turn = 90, lensHeight = 1, metresAway = 3 } = {}) {
  const frames = [];
  let from = STANDING;
  for (const [ms, changes] of moves) {
    const to = { ...STANDING, ...changes };
    for (let elapsed = 50; elapsed <= ms; elapsed += 50) {
      const joints = jointsOf(blend(from, to, elapsed / ms));
      const keypoints = joints.map(joint => project(joint, { turn, lensHeight, metresAway }));
      frames.push({ t: (frames.length + 1) * 50, keypoints });
    }
    from = to;
  }
  return { width: 1000, height: 1000, frames };
}
