import type { Keypoint, PoseFrame } from './pose.ts';

/** Indexes into a frame's keypoints. */
export type JointPair = [number, number];

const NOSE = 0;

/** Left, then right. */
export const JOINTS = {
  ears: [3, 4],
  shoulders: [5, 6],
  elbows: [7, 8],
  wrists: [9, 10],
  hips: [11, 12],
  knees: [13, 14],
  ankles: [15, 16],
} satisfies Record<string, JointPair>;

const { ears, shoulders, elbows, wrists, hips, knees, ankles } = JOINTS;

function onBothSides(from: JointPair, to: JointPair): JointPair[] {
  return [
    [from[0], to[0]],
    [from[1], to[1]],
  ];
}

export const BONES: JointPair[] = [
  shoulders,
  hips,
  ...onBothSides(shoulders, elbows),
  ...onBothSides(elbows, wrists),
  ...onBothSides(shoulders, hips),
  ...onBothSides(hips, knees),
  ...onBothSides(knees, ankles),
];

const CLEARLY_SEEN = 0.4;

/** A model also places joints that lie outside the picture, at times with a high score. */
function isInView(keypoint: Keypoint | undefined): boolean {
  if (!keypoint) return false;
  const [x, y, score] = keypoint;
  return score >= CLEARLY_SEEN && x > 0 && x < 1 && y > 0 && y < 1;
}

export function areFeetInView({ keypoints }: PoseFrame): boolean {
  return ankles.some(joint => isInView(keypoints[joint]));
}

/** One joint of each pair is enough, because from the side the body hides the other. */
export function isWholeBodyInView({ keypoints }: PoseFrame): boolean {
  return [[NOSE, ...ears], shoulders, hips, knees, ankles].every(part =>
    part.some(joint => isInView(keypoints[joint])),
  );
}
