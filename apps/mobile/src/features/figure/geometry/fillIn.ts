import { headingOf, type Vector } from './point';
import type { FullLimb, FullPose, Limb, FigurePose } from './pose';
import { ARM, LEG, type Bones } from './proportions';
import { jointsOf, rootsOf } from './skeleton';

const UPRIGHT = { lean: 0, nod: 0, spineScale: 1, chestTurn: 0, hipTurn: 0, hipTilt: 0 };
const HANGING = { upper: 0, lower: 0, upperScale: 1, lowerScale: 1, footScale: 1, pitch: 0 };

function fillInLimb(root: Vector, limb: Limb, bones: Bones, fold: number): FullLimb {
  const full: FullLimb = { ...HANGING, fold, ...limb };
  if (!full.to) return full;

  // A placed limb needs headings too, to blend with a pose in which it swings free.
  const { middle, end } = jointsOf(root, full, bones);
  return { ...full, upper: headingOf(root, middle), lower: headingOf(middle, end) };
}

export function fillIn(pose: FigurePose): FullPose {
  const body = { ...UPRIGHT, bell: 0, isBellBehind: false, isInFarHand: false, ...pose };
  const roots = rootsOf(body);
  return {
    ...body,
    nearArm: fillInLimb(roots.nearArm, pose.nearArm, ARM, -1),
    farArm: fillInLimb(roots.farArm, pose.farArm, ARM, -1),
    nearLeg: fillInLimb(roots.nearLeg, pose.nearLeg, LEG, 1),
    farLeg: fillInLimb(roots.farLeg, pose.farLeg, LEG, 1),
  };
}
