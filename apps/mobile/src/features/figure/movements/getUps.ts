import { at } from '../geometry/point';
import type { FigurePose, Limb, Load, Movement } from '../geometry/pose';
import { RADIUS } from '../geometry/proportions';
import { sequence, type TimedPose } from './compose';
import { flatFoot, ON_BACK, onToes, reach, straight } from './positions';

const HAND_ON_FLOOR = reach(-33, RADIUS.fist);
const BACK_FOOT = onToes(-36, 75);
const FREE_ARM: Limb = straight(-24);

export const LYING: FigurePose = {
  ...ON_BACK,
  nearArm: straight(180),
  farArm: { ...HAND_ON_FLOOR, upperScale: 0.25, lowerScale: 0.52 },
  nearLeg: flatFoot(48),
  farLeg: { ...reach(85.4, 6), pitch: -75 },
  bell: -36,
};
export const ON_ELBOW: FigurePose = {
  ...LYING,
  lean: -53,
  nod: -6,
  chestTurn: 0.7,
  farArm: { ...HAND_ON_FLOOR, upperScale: 0.96, lowerScale: 0.52 },
};
export const ON_HAND: FigurePose = {
  ...LYING,
  lean: -22,
  nod: -24,
  chestTurn: 0.5,
  farArm: { ...HAND_ON_FLOOR, upperScale: 0.92, lowerScale: 0.77 },
};
export const HIPS_RISING: FigurePose = {
  ...LYING,
  hip: at(3, 31),
  lean: -43,
  nod: -16,
  chestTurn: 0.68,
  farArm: { ...HAND_ON_FLOOR, upperScale: 0.96, lowerScale: 0.9 },
};
export const HIPS_UP: FigurePose = {
  ...LYING,
  hip: at(12.5, 51),
  lean: -60,
  nod: -10,
  chestTurn: 0.84,
  farArm: HAND_ON_FLOOR,
  farLeg: { ...LYING.farLeg, pitch: -45 },
};
const SWEEPING: FigurePose = {
  ...HIPS_UP,
  hip: at(13, 53),
  lean: -62,
  farLeg: { ...reach(30, 16), pitch: 20, upperScale: 0.8, lowerScale: 0.6, footScale: 0.7 },
};
const KNEE_DOWN: FigurePose = {
  ...HIPS_UP,
  hip: at(11, 49),
  lean: -58,
  farLeg: { ...reach(-15, 14), pitch: 75, lowerScale: 0.48, footScale: 0.55 },
};
export const KNEELING: FigurePose = {
  ...LYING,
  hip: at(6, 49.4),
  lean: 0,
  nod: 10,
  chestTurn: -0.2,
  farArm: FREE_ARM,
  farLeg: BACK_FOOT,
};
const RISING: FigurePose = { ...KNEELING, hip: at(26, 72), lean: 10, nod: 4 };
const STEPPING_IN: FigurePose = {
  ...KNEELING,
  hip: at(44, 88),
  lean: 5,
  farLeg: { ...reach(4, 30), pitch: 45 },
};
const STANDING: FigurePose = { ...KNEELING, hip: at(51, 92), farLeg: flatFoot(52) };

const MOVE_S = 1.2;
const PAUSE_S = 0.45;

/** Moves to a pose by way of any others, and pauses there. */
function settleAt(pose: FigurePose, ...onTheWay: FigurePose[]): TimedPose[] {
  const seconds = onTheWay.length > 0 ? MOVE_S / 2 : MOVE_S;
  const passing = onTheWay.map((next): TimedPose => [next, seconds]);
  return [...passing, [pose, seconds], [pose, PAUSE_S]];
}

const SIT_UP = [...settleAt(ON_ELBOW), ...settleAt(ON_HAND)];
const LIE_DOWN = [...settleAt(ON_ELBOW), ...settleAt(LYING)];

function getUp(load: Load): Movement {
  return sequence(
    load,
    [
      ...SIT_UP,
      ...settleAt(HIPS_UP, HIPS_RISING),
      ...settleAt(KNEE_DOWN, SWEEPING),
      ...settleAt(KNEELING),
      ...settleAt(STANDING, RISING, STEPPING_IN),
      ...settleAt(KNEELING, STEPPING_IN, RISING),
      ...settleAt(KNEE_DOWN),
      ...settleAt(HIPS_UP, SWEEPING),
      ...settleAt(ON_HAND, HIPS_RISING),
      ...LIE_DOWN,
    ],
    [LYING, ON_ELBOW, ON_HAND, HIPS_UP, KNEE_DOWN, KNEELING, STANDING],
  );
}

export const GET_UPS = {
  'unloaded-get-up': getUp('none'),
  'half-get-up': sequence('bell', [...SIT_UP, ...LIE_DOWN], [LYING, ON_ELBOW, ON_HAND]),
  'get-up': getUp('bell'),
};
