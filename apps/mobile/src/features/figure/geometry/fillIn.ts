import { headingOf, type Vector } from './point';
import type { FigurePose, FullLimb, FullPose, Limb } from './pose';
import { ARM, LEG, type Bones } from './proportions';
import { jointsOf, rootsOf } from './skeleton';

const UPRIGHT = { lean: 0, slouch: 0, nod: 0, spineScale: 1, chestTurn: 0, hipTurn: 0, hipTilt: 0 };
const HANGING = { upper: 0, lower: 0, upperScale: 1, lowerScale: 1, footScale: 1, pitch: 0 };

/** The figure faces right, so its elbows fold to the left and its knees to the right. */
const FOLD = { elbow: -1, knee: 1 };

function fillInLimb(root: Vector, limb: Limb, bones: Bones, fold: number): FullLimb {
  const full: FullLimb = { ...HANGING, fold, ...limb };
  if (!full.to) return full;

  // A placed limb needs headings too, to blend with a pose in which it swings free.
  const { middle, end } = jointsOf(root, full, bones);
  return { ...full, upper: headingOf(root, middle), lower: headingOf(middle, end) };
}

/** Gives a written pose the default for every number that it leaves out. */
export function fillIn(pose: FigurePose): FullPose {
  const body = { ...UPRIGHT, bell: 0, isBellBehind: false, isInFarHand: false, ...pose };
  const roots = rootsOf(body);
  return {
    ...body,
    nearArm: fillInLimb(roots.nearArm, pose.nearArm, ARM, FOLD.elbow),
    farArm: fillInLimb(roots.farArm, pose.farArm, ARM, FOLD.elbow),
    nearLeg: fillInLimb(roots.nearLeg, pose.nearLeg, LEG, FOLD.knee),
    farLeg: fillInLimb(roots.farLeg, pose.farLeg, LEG, FOLD.knee),
  };
}
