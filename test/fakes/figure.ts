// A jointed figure filmed through a lens, for what no recorded trace shows.

import type { Keypoint, PoseFrame, Trace } from '@rung/domain';

/** In degrees, forward from upright for the trunk and from hanging for the limbs. `ahead` is metres. */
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

type Angles = typeof STANDING;

/** What differs from standing. */
export type JointAngles = Partial<Angles>;

export type Move = [ms: number, to: JointAngles];

type Place = [across: number, up: number, ahead: number];

/** A `turn` of 0 faces the lens, and one of 90 is side on. */
type Lens = { turn: number; lensHeight: number; metresAway: number };

const FRAME_MS = 50;

/** After the nose, in the order of the COCO joints. The eyes and the ears are both at the head. */
const PAIRS = ['head', 'head', 'shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

function limb([across, up, ahead]: Place, metres: number, degrees: number, to = across): Place {
  return [
    to,
    up - metres * Math.cos(radians(degrees)),
    ahead + metres * Math.sin(radians(degrees)),
  ];
}

function sideOf(pose: Angles, sign: number, arm: number, forearm: number) {
  const ankle: Place = [0.16 * sign, 0.08, pose.ahead];
  const knee = limb(ankle, -0.41, pose.shin);
  const hip = limb(knee, -0.41, pose.thigh, 0.1 * sign);
  const shoulder = limb(hip, -0.52, -pose.trunk, 0.18 * sign);
  const head = limb(shoulder, -0.2, -pose.trunk, 0);
  const elbow = limb(shoulder, 0.28, arm);
  return { head, shoulder, elbow, wrist: limb(elbow, 0.25, forearm), hip, knee, ankle };
}

function jointsOf(pose: Angles): Place[] {
  const left = sideOf(pose, 1, pose.freeArm, pose.freeForearm);
  const right = sideOf(pose, -1, pose.arm, pose.forearm);
  return [left.head, ...PAIRS.flatMap(name => [left[name], right[name]])];
}

function project([across, up, ahead]: Place, { turn, lensHeight, metresAway }: Lens): Keypoint {
  const [sin, cos] = [Math.sin(radians(turn)), Math.cos(radians(turn))];
  const away = metresAway - (ahead * cos - across * sin);
  const pitch = Math.atan2(1 - lensHeight, metresAway);
  const depth = away * Math.cos(pitch) + (up - lensHeight) * Math.sin(pitch);
  const height = (up - lensHeight) * Math.cos(pitch) - away * Math.sin(pitch);
  return [0.5 + (0.8 * (across * cos + ahead * sin)) / depth, 0.5 - (0.8 * height) / depth, 0.9];
}

function blend(from: Angles, to: Angles, share: number): Angles {
  const eased = (1 - Math.cos(Math.PI * share)) / 2;
  const between = (key: keyof Angles): number => from[key] + (to[key] - from[key]) * eased;
  return {
    trunk: between('trunk'),
    thigh: between('thigh'),
    shin: between('shin'),
    arm: between('arm'),
    forearm: between('forearm'),
    freeArm: between('freeArm'),
    freeForearm: between('freeForearm'),
    ahead: between('ahead'),
  };
}

export function film(moves: Move[], { turn = 90, lensHeight = 1, metresAway = 3 } = {}): Trace {
  const frames: PoseFrame[] = [];
  let from = STANDING;
  for (const [ms, changes] of moves) {
    const to = { ...STANDING, ...changes };
    for (let elapsed = FRAME_MS; elapsed <= ms; elapsed += FRAME_MS) {
      const joints = jointsOf(blend(from, to, elapsed / ms));
      const keypoints = joints.map(joint => project(joint, { turn, lensHeight, metresAway }));
      frames.push({ t: (frames.length + 1) * FRAME_MS, keypoints });
    }
    from = to;
  }
  return { width: 1000, height: 1000, frames };
}
