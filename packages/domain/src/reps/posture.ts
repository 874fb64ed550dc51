import { bend, difference, distance, midpoint, tilt, type Point } from './geometry.ts';
import type { Keypoint, Picture, PoseFrame } from './pose.ts';
import { JOINTS, type JointPair } from './skeleton.ts';

export type Arm = {
  /** Above the shoulder: about -0.5 hanging and 0.4 overhead. */
  elbowHeight: number | null;
  /** Above the shoulder: about -1 hanging and 0.9 overhead. */
  wristHeight: number | null;
  elbowBend: number | null;
};

/**
 * The body at one moment, with null for what is hidden. Heights are in trunk lengths, and are the
 * same from every side. Angles are in degrees, as the picture shows them.
 */
export type Posture = {
  t: number;
  /** Where the middle of the shoulders is in the picture. */
  neck: Point;
  /** In pixels. */
  trunkLength: number;
  /** The shoulders above the hips: about 1 upright and 0 with a level back. */
  trunkHeight: number;
  /** The hips above the knees: about 0.8 standing and 0 with level thighs. */
  hipHeight: number | null;
  /** About 0.65 from the front and 0 from the side. */
  shoulderWidth: number;
  trunkLean: number;
  kneeBend: number | null;
  left: Arm;
  right: Arm;
};

/** Low, because a moving or half-hidden joint scores poorly while its place is still right. */
const USABLE_SCORE = 0.2;

// Both are a little under the usual proportions, so that they apply only to a foreshortened trunk.
const TRUNK_PER_SHOULDER_WIDTH = 1.3;
const TRUNK_PER_LEG_BONE = 1.15;

/** A trunk that fills more of the picture's height is at the phone, and its pose is guesswork. */
const LARGEST_TRUNK = 0.6;

function pointOf(keypoint: Keypoint | undefined, { width, height }: Picture): Point | null {
  if (!keypoint) return null;
  const [x, y, score] = keypoint;
  return score >= USABLE_SCORE && Number.isFinite(x + y) ? { x: x * width, y: y * height } : null;
}

function armOf(shoulder: Point, elbow: Point | null, wrist: Point | null, ruler: number): Arm {
  return {
    elbowHeight: elbow && (shoulder.y - elbow.y) / ruler,
    wristHeight: wrist && (shoulder.y - wrist.y) / ruler,
    elbowBend: bend(shoulder, elbow, wrist),
  };
}

/** Null when the trunk is not seen, since all else is measured against it. */
export function postureOf({ t, keypoints }: PoseFrame, picture: Picture): Posture | null {
  const pointsOf = ([left, right]: JointPair): [Point | null, Point | null] => [
    pointOf(keypoints[left], picture),
    pointOf(keypoints[right], picture),
  ];
  const shoulders = pointsOf(JOINTS.shoulders);
  const elbows = pointsOf(JOINTS.elbows);
  const wrists = pointsOf(JOINTS.wrists);
  const neck = midpoint(shoulders);
  const hip = midpoint(pointsOf(JOINTS.hips));
  const knee = midpoint(pointsOf(JOINTS.knees));
  const ankle = midpoint(pointsOf(JOINTS.ankles));

  const shoulderSpan = distance(...shoulders);
  // The arms' ruler leaves out the legs, which a phone on the floor makes look long.
  const armRuler = Math.max(distance(neck, hip), shoulderSpan * TRUNK_PER_SHOULDER_WIDTH);
  const legBone = Math.max(distance(hip, knee), distance(knee, ankle));
  const bodyRuler = Math.max(armRuler, legBone * TRUNK_PER_LEG_BONE);
  if (!neck || !hip || armRuler === 0 || armRuler > picture.height * LARGEST_TRUNK) return null;

  return {
    t,
    neck,
    trunkLength: armRuler,
    trunkHeight: (hip.y - neck.y) / bodyRuler,
    hipHeight: knee && (knee.y - hip.y) / bodyRuler,
    shoulderWidth: shoulderSpan / armRuler,
    trunkLean: tilt(hip, neck),
    kneeBend: bend(hip, knee, ankle),
    left: armOf(shoulders[0] ?? neck, elbows[0], wrists[0], armRuler),
    right: armOf(shoulders[1] ?? neck, elbows[1], wrists[1], armRuler),
  };
}

/** The wrist above the elbow: about 0.45 in the rack and -0.45 hanging. */
export function forearmHeight({ elbowHeight, wristHeight }: Arm): number | null {
  return difference(wristHeight, elbowHeight);
}

/** Chosen anew in each frame, because models mix up left and right and lifters change hands. */
export function higherArm({ left, right }: Posture, by: 'elbowHeight' | 'wristHeight'): Arm {
  return (left[by] ?? -Infinity) >= (right[by] ?? -Infinity) ? left : right;
}

export function higherElbowHeight(posture: Posture): number | null {
  return higherArm(posture, 'elbowHeight').elbowHeight;
}

export function higherWristHeight(posture: Posture): number | null {
  return higherArm(posture, 'wristHeight').wristHeight;
}

/**
 * How far the shoulders rose in the picture. A model places them well even when it misplaces the
 * hips, as it does in a hinge toward the lens, or with the legs out of view.
 */
export function riseBetween(from: Posture, to: Posture): number {
  return (from.neck.y - to.neck.y) / to.trunkLength;
}

/** How much taller the body got from the knees up. Unlike a rise, walking does not add to it. */
export function straighteningBetween(from: Posture, to: Posture): number {
  return to.trunkHeight - from.trunkHeight + (difference(to.hipHeight, from.hipHeight) ?? 0);
}
