import { farBellHeading, handleOf } from './drawing';
import { travel, type Vector } from './point';
import type { Box, FullPose, Load, Movement } from './pose';
import { BELL_DROP, RADIUS } from './proportions';
import { skeletonOf, type Skeleton } from './skeleton';
import { durationOf, poseAt } from './timeline';

type Disc = Vector & { radius: number };

/** A still, and how far it is moved right and down to its place in the picture. */
type Panel = { pose: FullPose; box: Box; x: number; y: number };

type StillsLayout = { panels: Panel[]; width: number; height: number };

/** Room under the floor for its line. */
export const FLOOR_DEPTH = 3;

const MARGIN = 8;
const PANEL_GAP = 10;
const MAX_STILLS_IN_A_ROW = 4;
const SAMPLES = 60;

function loadDiscs(skeleton: Skeleton, pose: FullPose, load: Load): Disc[] {
  if (load === 'none') return [];
  const handle = handleOf(skeleton, pose, load);
  if (load === 'barbell') return [{ ...handle, radius: RADIUS.plate }];

  const balls = [travel(handle, pose.bell, BELL_DROP)];
  if (load === 'pair') balls.push(travel(skeleton.farArm.end, farBellHeading(pose), BELL_DROP));
  return balls.map(ball => ({ ...ball, radius: RADIUS.bell }));
}

/** Every part of the lifter and the load that can be the furthest out. */
export function extremitiesOf(pose: FullPose, load: Load): Disc[] {
  const skeleton = skeletonOf(pose);
  const { head, collar, hip, nearArm, farArm, nearLeg, farLeg } = skeleton;
  return [
    { ...head, radius: RADIUS.head },
    { ...collar, radius: RADIUS.chest },
    { ...hip, radius: RADIUS.pelvis },
    ...[nearArm, farArm].flatMap(({ middle, end }) => [
      { ...middle, radius: RADIUS.elbow },
      { ...end, radius: RADIUS.fist },
    ]),
    ...[nearLeg, farLeg].flatMap(({ middle, heel, toe }) => [
      { ...middle, radius: RADIUS.knee },
      { ...heel, radius: RADIUS.heel },
      { ...toe, radius: RADIUS.toe },
    ]),
    ...loadDiscs(skeleton, pose, load),
  ];
}

export function boxAround(poses: FullPose[], { load, furniture }: Movement): Box {
  const boxes = poses
    .flatMap(pose => extremitiesOf(pose, load))
    .map(({ x, y, radius }) => ({ left: x - radius, right: x + radius, top: y + radius }))
    .concat(furniture ?? []);
  return {
    left: Math.min(...boxes.map(box => box.left)) - MARGIN,
    right: Math.max(...boxes.map(box => box.right)) + MARGIN,
    top: Math.max(...boxes.map(box => box.top)) + MARGIN,
  };
}

export function viewBoxOf({ left, right, top }: Box): string {
  return `${left} ${-top} ${right - left} ${top + FLOOR_DEPTH}`;
}

/** The room that the whole movement takes. */
export function boundsOf(movement: Movement): Box {
  const { keyframes } = movement;
  const interval = durationOf(keyframes) / SAMPLES;
  const poses = Array.from({ length: SAMPLES }, (_, index) => poseAt(keyframes, index * interval));
  return boxAround(poses, movement);
}

function layOutRow(poses: FullPose[], movement: Movement): StillsLayout {
  const { top } = boxAround(poses, movement);
  const panels: Panel[] = [];
  let edge = 0;
  for (const pose of poses) {
    const box = boxAround([pose], movement);
    panels.push({ pose, box, x: edge - box.left, y: top });
    edge += box.right - box.left + PANEL_GAP;
  }
  return { panels, width: edge - PANEL_GAP, height: top + FLOOR_DEPTH };
}

/** Poses side by side at one scale, on two rows when one would make them too small. */
export function layOutStills(poses: FullPose[], movement: Movement): StillsLayout {
  if (poses.length <= MAX_STILLS_IN_A_ROW) return layOutRow(poses, movement);

  const half = Math.floor(poses.length / 2);
  const first = layOutRow(poses.slice(0, half), movement);
  const second = layOutRow(poses.slice(half), movement);
  const width = Math.max(first.width, second.width);
  const centred = (row: StillsLayout, drop: number): Panel[] =>
    row.panels.map(panel => ({
      ...panel,
      x: panel.x + (width - row.width) / 2,
      y: panel.y + drop,
    }));
  return {
    panels: [...centred(first, 0), ...centred(second, first.height)],
    width,
    height: first.height + second.height,
  };
}
