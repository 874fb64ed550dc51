import { at } from '../geometry/point';
import type { FigurePose } from '../geometry/pose';
import { mapPoses, sequence, type TimedPose } from './compose';
import { doubled, overhead, pressing, racked } from './holds';
import { bothArms, reach, STAND, straight } from './positions';

const SWINGING: FigurePose = { ...STAND, isBellBehind: true };

export const PARKED: FigurePose = {
  ...SWINGING,
  hip: at(-31, 62),
  lean: 68,
  nod: -22,
  ...bothArms(reach(42, 27)),
  bell: 30,
};
const HIKE: FigurePose = {
  ...SWINGING,
  hip: at(-30, 73),
  lean: 65,
  nod: -20,
  ...bothArms(straight(-8)),
  bell: -8,
};
export const BACKSWING: FigurePose = {
  ...SWINGING,
  hip: at(-27, 80),
  lean: 61,
  nod: -18,
  ...bothArms(straight(-47)),
  bell: -74,
};
export const ARMS_ON_BODY: FigurePose = {
  ...SWINGING,
  hip: at(-5, 90),
  lean: 16,
  nod: -6,
  ...bothArms(straight(4)),
  bell: 4,
};
export const FLOAT: FigurePose = {
  ...SWINGING,
  hip: at(1, 92),
  ...bothArms(straight(80)),
  bell: 86,
};

/** The free arm swings along, wide of the one that holds the bell. */
export const ONE_ARM_BACKSWING: FigurePose = { ...BACKSWING, farArm: straight(-100) };
const ONE_ARM_ON_BODY: FigurePose = { ...ARMS_ON_BODY, farArm: straight(-30) };
export const ONE_ARM_FLOAT: FigurePose = { ...FLOAT, farArm: { upper: 40, lower: 62 } };

export const BELL_AT_WAIST: FigurePose = {
  ...SWINGING,
  nearArm: { upper: -8, lower: 76, lowerScale: 0.85 },
  bell: 16,
};
const ELBOW_BACK: FigurePose = {
  ...ONE_ARM_FLOAT,
  nearArm: { upper: 82, lower: 90, upperScale: -0.6 },
  farArm: { upper: 12, lower: 34 },
  bell: 90,
};
export const CLOSE_PULL: FigurePose = {
  ...SWINGING,
  lean: -2,
  nearArm: { upper: 42, lower: 92, upperScale: 0.7 },
  bell: 52,
};
export const PUNCH: FigurePose = {
  ...SWINGING,
  nearArm: { upper: 108, lower: 160, upperScale: 0.7 },
  bell: 88,
};

const RACK = racked(STAND);
const LOCKOUT = overhead(STAND);

function inOtherHand(pose: FigurePose): FigurePose {
  return { ...pose, nearArm: pose.farArm, farArm: pose.nearArm, isInFarHand: true };
}

const SWING: TimedPose[] = [
  [ARMS_ON_BODY, 0.3],
  [FLOAT, 0.48],
  [ARMS_ON_BODY, 0.5],
  [BACKSWING, 0.34],
];

const SWING_TO_HANDOVER: TimedPose[] = [
  [ONE_ARM_ON_BODY, 0.5],
  [ONE_ARM_BACKSWING, 0.34],
  [ONE_ARM_ON_BODY, 0.3],
  [FLOAT, 0.48],
];

/** The hips snap, the bell does this, and the hips catch it again. */
function fromTheHips(...flight: TimedPose[]): TimedPose[] {
  return [[ONE_ARM_ON_BODY, 0.3], ...flight, [ONE_ARM_BACKSWING, 0.34]];
}

/** A clean, with whatever is done from the rack before the bell drops. */
export function cleanAnd(...fromRack: TimedPose[]): TimedPose[] {
  return fromTheHips(
    [BELL_AT_WAIST, 0.2],
    [RACK, 0.28],
    [RACK, 0.8],
    ...fromRack,
    [BELL_AT_WAIST, 0.32],
    [ONE_ARM_ON_BODY, 0.2],
  );
}

function snatchAnd(...wayDown: TimedPose[]): TimedPose[] {
  return fromTheHips(
    [CLOSE_PULL, 0.22],
    [PUNCH, 0.18],
    [LOCKOUT, 0.28],
    [LOCKOUT, 0.9],
    ...wayDown,
    [ONE_ARM_ON_BODY, 0.22],
  );
}

export const BALLISTICS = {
  'dead-stop-swing': sequence(
    'bell',
    [[PARKED, 1], [HIKE, 0.28], [BACKSWING, 0.28], ...SWING, [HIKE, 0.32], [PARKED, 0.4]],
    [PARKED, BACKSWING, FLOAT],
  ),
  'two-hand-swing': sequence('bell', SWING, [BACKSWING, FLOAT]),
  'one-arm-swing': sequence('bell', fromTheHips([ONE_ARM_FLOAT, 0.48], [ONE_ARM_ON_BODY, 0.5]), [
    ONE_ARM_BACKSWING,
    ONE_ARM_FLOAT,
  ]),
  'hand-to-hand-swing': sequence(
    'bell',
    [...SWING_TO_HANDOVER, ...mapPoses(SWING_TO_HANDOVER, inOtherHand)],
    [ONE_ARM_BACKSWING, FLOAT, inOtherHand(ONE_ARM_BACKSWING)],
  ),
  clean: sequence('bell', cleanAnd(), [ONE_ARM_BACKSWING, BELL_AT_WAIST, RACK]),
  'high-pull': sequence(
    'bell',
    fromTheHips(
      [ONE_ARM_FLOAT, 0.3],
      [ELBOW_BACK, 0.26],
      [ONE_ARM_FLOAT, 0.28],
      [ONE_ARM_ON_BODY, 0.36],
    ),
    [ONE_ARM_BACKSWING, ONE_ARM_FLOAT, ELBOW_BACK],
  ),
  'half-snatch': sequence(
    'bell',
    snatchAnd([pressing(STAND), 0.4], [RACK, 0.4], [RACK, 0.4], [BELL_AT_WAIST, 0.32]),
    [ONE_ARM_BACKSWING, PUNCH, LOCKOUT, RACK],
  ),
  snatch: sequence('bell', snatchAnd([PUNCH, 0.34], [CLOSE_PULL, 0.2]), [
    ONE_ARM_BACKSWING,
    PUNCH,
    LOCKOUT,
  ]),
  'double-swing': sequence('pair', mapPoses(SWING, doubled), [BACKSWING, FLOAT].map(doubled)),
  'double-clean': sequence(
    'pair',
    mapPoses(cleanAnd(), doubled),
    [BACKSWING, BELL_AT_WAIST, RACK].map(doubled),
  ),
};
