import { at, between, tilted, travel, type Vector } from './point';
import type { FullPose, Load } from './pose';
import { HORNS_DROP, PAIR_SPLAY, RADIUS } from './proportions';
import { disc, handleOpening, kettlebell, taper } from './shapes';
import { skeletonOf, type Joints, type LegJoints, type Skeleton } from './skeleton';

/** From the back to the front. */
export const LAYERS = [
  'farLimbs',
  'farLoad',
  'loadBehind',
  'body',
  'armGaps',
  'headAndArms',
  'handleGaps',
  'loadInFront',
  'fists',
] as const;

export type Layer = (typeof LAYERS)[number];

/** The SVG path of each layer that has something in it. */
export type Drawing = Partial<Record<Layer, string>>;

/** The clear line that sets an arm or a bell off from what is behind it. */
export const GAP = 1.5;

function isFromFront(pose: FullPose): boolean {
  'worklet';
  return pose.hipTurn === 1;
}

function drawLeg({ root, middle, end, heel, toe }: LegJoints): string {
  'worklet';
  return (
    taper(root, RADIUS.thigh, middle, RADIUS.knee) +
    taper(middle, RADIUS.knee, end, RADIUS.ankle) +
    taper(end, RADIUS.ankle, toe, RADIUS.toe) +
    taper(heel, RADIUS.heel, toe, RADIUS.toe)
  );
}

function drawFist({ end }: Joints): string {
  'worklet';
  return disc(end, RADIUS.fist);
}

function drawArm(arm: Joints): string {
  'worklet';
  return (
    taper(arm.root, RADIUS.shoulder, arm.middle, RADIUS.elbow) +
    taper(arm.middle, RADIUS.elbow, arm.end, RADIUS.wrist) +
    drawFist(arm)
  );
}

/** It narrows to nothing before the shoulder, so that the arm stays joined to the body. */
function drawArmGap({ root, middle, end }: Joints): string {
  'worklet';
  return (
    taper(root, RADIUS.shoulder - GAP / 4, middle, RADIUS.elbow + GAP) +
    taper(middle, RADIUS.elbow + GAP, end, RADIUS.wrist + GAP) +
    disc(end, RADIUS.fist + GAP / 2)
  );
}

/** The two flanks coincide from the side, and part as the body turns to the viewer. */
function drawFlank({ hip, collar }: Skeleton, pose: FullPose, side: number): string {
  'worklet';
  const { lean, slouch, chestTurn, hipTurn, hipTilt } = pose;
  // Side on, the chest sits ahead of the spine, so that the back is flat.
  const chest = tilted(collar, at(side * 5.5 * chestTurn + 1.4 * (1 - chestTurn), -7), lean);
  const waist = tilted(
    between(hip, collar, 0.36),
    at(side * 3.5 * chestTurn - slouch, slouch / 2),
    lean,
  );
  const pelvis = tilted(hip, at(side * 6.2 * hipTurn, 0), hipTilt);
  return (
    taper(chest, RADIUS.chest, waist, RADIUS.waist) +
    taper(waist, RADIUS.waist, pelvis, RADIUS.pelvis)
  );
}

function drawTrunk(skeleton: Skeleton, pose: FullPose): string {
  'worklet';
  const { neck, nearArm, farArm } = skeleton;
  return (
    drawFlank(skeleton, pose, 1) +
    drawFlank(skeleton, pose, -1) +
    taper(neck, RADIUS.neck, nearArm.root, RADIUS.shoulder) +
    taper(neck, RADIUS.neck, farArm.root, RADIUS.shoulder)
  );
}

function drawHead({ neck, head, chin }: Skeleton): string {
  'worklet';
  return taper(neck, RADIUS.neck, head, RADIUS.neck) + taper(head, RADIUS.head, chin, RADIUS.chin);
}

/** The top of the bell's handle, or the bar. */
export function handleOf({ nearArm, farArm }: Skeleton, pose: FullPose, load: Load): Vector {
  'worklet';
  if (load !== 'horns') return pose.isInFarHand ? farArm.end : nearArm.end;
  return travel(between(nearArm.end, farArm.end, 0.5), pose.bell, -HORNS_DROP);
}

export function farBellHeading(pose: FullPose): number {
  'worklet';
  return isFromFront(pose) ? -pose.bell : pose.bell + PAIR_SPLAY;
}

function drawLoad(skeleton: Skeleton, pose: FullPose, load: Load): Drawing {
  'worklet';
  if (load === 'none') return {};

  const handle = handleOf(skeleton, pose, load);
  if (load === 'barbell') {
    // Only the far plate is drawn, because the near one would hide the lifter.
    const plate = disc(handle, RADIUS.plate) + disc(handle, RADIUS.plate * 0.78);
    return { farLoad: plate, loadInFront: disc(handle, RADIUS.bar) };
  }

  const bell = kettlebell(handle, pose.bell);
  const opening = handleOpening(handle, pose.bell);
  const farHand = skeleton.farArm.end;
  const farLoad = load === 'pair' ? kettlebell(farHand, farBellHeading(pose)) : undefined;
  if (pose.isBellBehind) return { farLoad, loadBehind: bell };
  if (farLoad && isFromFront(pose)) {
    const farOpening = handleOpening(farHand, farBellHeading(pose));
    return { handleGaps: opening + farOpening, loadInFront: bell + farLoad };
  }
  return { farLoad, handleGaps: opening, loadInFront: bell };
}

export function draw(pose: FullPose, load: Load): Drawing {
  'worklet';
  const skeleton = skeletonOf(pose);
  const { nearArm, farArm, nearLeg, farLeg } = skeleton;
  const isFacing = isFromFront(pose);
  const arms = isFacing ? [nearArm, farArm] : [nearArm];
  const legs = isFacing ? [nearLeg, farLeg] : [nearLeg];
  const areHandsBehind = isFacing && pose.isBellBehind;
  const { farLoad, loadBehind, handleGaps, loadInFront } = drawLoad(skeleton, pose, load);
  return {
    farLoad,
    farLimbs: isFacing ? undefined : drawLeg(farLeg) + drawArm(farArm),
    loadBehind,
    body: drawTrunk(skeleton, pose) + legs.map(drawLeg).join(''),
    armGaps: areHandsBehind ? undefined : arms.map(drawArmGap).join(''),
    headAndArms: drawHead(skeleton) + arms.map(drawArm).join(''),
    handleGaps,
    loadInFront,
    fists: load === 'barbell' ? undefined : arms.map(drawFist).join(''),
  };
}
