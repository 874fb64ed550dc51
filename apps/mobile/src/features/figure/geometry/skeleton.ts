import { at, cornerAngle, distance, headingOf, tilted, travel, type Vector } from './point';
import type { FullLimb, FullPose, Limbs, Trunk } from './pose';
import {
  ARM,
  CHIN,
  HALF_HIPS,
  HALF_SHOULDERS,
  HEEL,
  LEG,
  NECK,
  SPINE,
  TOE,
  type Bones,
} from './proportions';

/** Shoulder, elbow and hand, or hip, knee and ankle. */
export type Joints = { root: Vector; middle: Vector; end: Vector };

export type LegJoints = Joints & { heel: Vector; toe: Vector };

export type Skeleton = {
  hip: Vector;
  collar: Vector;
  neck: Vector;
  head: Vector;
  chin: Vector;
  nearArm: Joints;
  farArm: Joints;
  nearLeg: LegJoints;
  farLeg: LegJoints;
};

function collarOf({ hip, lean, spineScale }: Trunk): Vector {
  'worklet';
  return tilted(hip, at(0, SPINE * spineScale), lean);
}

export function rootsOf(trunk: Trunk): Limbs<Vector> {
  'worklet';
  const { hip, lean, chestTurn, hipTurn, hipTilt } = trunk;
  const collar = collarOf(trunk);
  return {
    nearArm: tilted(collar, at(HALF_SHOULDERS * chestTurn, 0), lean),
    farArm: tilted(collar, at(-HALF_SHOULDERS * chestTurn, 0), lean),
    nearLeg: tilted(hip, at(HALF_HIPS * hipTurn, 0), hipTilt),
    farLeg: tilted(hip, at(-HALF_HIPS * hipTurn, 0), hipTilt),
  };
}

export function jointsOf(root: Vector, limb: FullLimb, bones: Bones): Joints {
  'worklet';
  const upper = bones.upper * limb.upperScale;
  const lower = bones.lower * limb.lowerScale;
  if (!limb.to) {
    const middle = travel(root, limb.upper, upper);
    return { root, middle, end: travel(middle, limb.lower, lower) };
  }
  const bend = limb.fold * cornerAngle(upper, distance(root, limb.to), lower);
  const middle = limb.via ?? travel(root, headingOf(root, limb.to) + bend, upper);
  return { root, middle, end: limb.to };
}

function legJointsOf(root: Vector, leg: FullLimb): LegJoints {
  'worklet';
  const { middle, end } = jointsOf(root, leg, LEG);
  const onFoot = ({ x, y }: Vector): Vector => tilted(end, at(x * leg.footScale, y), leg.pitch);
  return { root, middle, end, heel: onFoot(HEEL), toe: onFoot(TOE) };
}

export function skeletonOf(pose: FullPose): Skeleton {
  'worklet';
  const { hip, lean, nod, chestTurn } = pose;
  const roots = rootsOf(pose);
  const collar = collarOf(pose);
  const neck = tilted(collar, at(0, NECK.lower), lean);
  const head = tilted(neck, at(0, NECK.upper), lean + nod);
  return {
    hip,
    collar,
    neck,
    head,
    chin: tilted(head, at(CHIN.x * (1 - chestTurn), CHIN.y), lean + nod),
    nearArm: jointsOf(roots.nearArm, pose.nearArm, ARM),
    farArm: jointsOf(roots.farArm, pose.farArm, ARM),
    nearLeg: legJointsOf(roots.nearLeg, pose.nearLeg),
    farLeg: legJointsOf(roots.farLeg, pose.farLeg),
  };
}
