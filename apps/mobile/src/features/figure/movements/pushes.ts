import { at } from '../geometry/point';
import type { FigurePose } from '../geometry/pose';
import { RADIUS, TOE } from '../geometry/proportions';
import { cleanAnd, ONE_ARM_BACKSWING } from './ballistics';
import { mapPoses, rep, sequence, withStills, type TimedPose } from './compose';
import {
  doubled,
  goblet,
  mirrored,
  overhead,
  OVERHEAD_FROM_FRONT,
  pressing,
  PRESSING_FROM_FRONT,
  RACK_FROM_FRONT,
  racked,
  withFreeArmOut,
} from './holds';
import {
  bothArms,
  FAR_FOOT,
  HALF_SQUAT,
  ON_BACK,
  onToes,
  plank,
  reach,
  SQUAT,
  STAND,
  straight,
} from './positions';

const WORKTOP = { left: 97, right: 140, top: 85 };
const ON_WORKTOP = reach(101, WORKTOP.top + RADIUS.fist);
const ON_FLOOR = reach(123, RADIUS.fist);

const INCLINE_PUSH_UP = [
  plank(59.5, 35, ON_WORKTOP),
  plank(43, 35, { ...ON_WORKTOP, upperScale: 0.85 }),
];
const PUSH_UP = [plank(19.7, 80, ON_FLOOR), plank(2, 80, { ...ON_FLOOR, upperScale: 0.85 })];

const NEAR_THE_FEET = reach(91, RADIUS.fist);
const PIKE_PUSH_UP = [
  { ...plank(66, 60, NEAR_THE_FEET), lean: 146 },
  { ...plank(44, 85, { ...NEAR_THE_FEET, upperScale: 0.8 }), lean: 142, nod: -8 },
];

const FLOOR_PRESS: FigurePose[] = [
  { ...ON_BACK, nearArm: { upper: 74, lower: 180, upperScale: 0.85 }, bell: -36 },
  { ...ON_BACK, nearArm: straight(180), bell: -36 },
];

const TWO_HAND_PRESS: FigurePose[] = [
  goblet(STAND),
  { ...STAND, ...bothArms({ upper: 84, lower: 172, upperScale: 0.8 }), bell: 30 },
  { ...STAND, ...bothArms(straight(175)), bell: 48 },
];

const RACK = racked(STAND);
const HALFWAY = pressing(STAND);
const LOCKOUT = overhead(STAND);

const PRESS = [RACK_FROM_FRONT, PRESSING_FROM_FRONT, OVERHEAD_FROM_FRONT];

const DIP = racked({ ...STAND, hip: at(0, 84) });
const DRIVE = pressing({
  ...STAND,
  hip: at(5, 96.4),
  nearLeg: onToes(TOE.x, 18),
  farLeg: onToes(TOE.x + FAR_FOOT, 18),
});
const DROP_UNDER = overhead({ ...STAND, hip: at(-7, 78), lean: 9 });
const DIP_AND_DRIVE: TimedPose[] = [
  [RACK, 0.6],
  [DIP, 0.45],
  [RACK, 0.18],
];
const LOWER_AND_CATCH: TimedPose[] = [
  [LOCKOUT, 0.8],
  [HALFWAY, 0.4],
  [racked({ ...STAND, hip: at(1, 87) }), 0.35],
  [RACK, 0.35],
];

const JERK: TimedPose[] = [
  ...DIP_AND_DRIVE,
  [DRIVE, 0.16],
  [DROP_UNDER, 0.24],
  [DROP_UNDER, 0.25],
  [LOCKOUT, 0.6],
  ...LOWER_AND_CATCH,
];
const CLEAN_AND_PRESS = cleanAnd(
  [HALFWAY, 0.6],
  [LOCKOUT, 0.6],
  [LOCKOUT, 0.6],
  [HALFWAY, 0.6],
  [RACK, 0.6],
  [RACK, 0.3],
);

const RACK_HALF_SQUAT = withFreeArmOut(racked(HALF_SQUAT));
const RACK_SQUAT = withFreeArmOut(racked(SQUAT));

const GUARDING: FigurePose = { ...STAND, farArm: { upper: 52, lower: 140 }, bell: 180 };
const BOTTOM_UP_PRESS: FigurePose[] = [
  { ...GUARDING, nod: -6, nearArm: { upper: 44, lower: 176 } },
  { ...GUARDING, nod: -14, nearArm: { upper: 100, lower: 180, upperScale: 0.7 } },
  { ...GUARDING, nod: -22, nearArm: straight(178) },
];

const BARBELL_PRESS: FigurePose[] = [
  { ...STAND, lean: -3, nod: -10, ...bothArms({ upper: 28, lower: 182, lowerScale: 0.9 }) },
  { ...STAND, lean: -5, nod: -20, ...bothArms({ upper: 88, lower: 186, upperScale: 0.55 }) },
  { ...STAND, nod: 14, ...bothArms(straight(178)) },
];

export const PUSHES = {
  'incline-push-up': { ...rep('none', INCLINE_PUSH_UP, { back: 1 }), furniture: [WORKTOP] },
  'push-up': rep('none', PUSH_UP, { back: 1 }),
  'pike-push-up': rep('none', PIKE_PUSH_UP, { out: 1.6, back: 1 }),
  'floor-press': rep('bell', FLOOR_PRESS, { out: 1 }),
  'two-hand-press': withStills(rep('horns', TWO_HAND_PRESS, { back: 1.8 }), TWO_HAND_PRESS),
  press: withStills(rep('bell', PRESS, { hold: 0.6 }), PRESS),
  'push-press': sequence(
    'bell',
    [...DIP_AND_DRIVE, [HALFWAY, 0.18], [LOCKOUT, 0.4], ...LOWER_AND_CATCH],
    [RACK, DIP, LOCKOUT],
  ),
  jerk: sequence('bell', JERK, [RACK, DIP, DROP_UNDER, LOCKOUT]),
  'clean-and-press': sequence('bell', CLEAN_AND_PRESS, [ONE_ARM_BACKSWING, RACK, LOCKOUT]),
  'long-cycle': sequence('bell', cleanAnd(...JERK), [ONE_ARM_BACKSWING, RACK, DROP_UNDER, LOCKOUT]),
  'bottom-up-press': rep('bell', BOTTOM_UP_PRESS, { out: 2, hold: 0.6, back: 2 }),
  thruster: sequence(
    'bell',
    [
      [RACK, 0.3],
      [RACK_HALF_SQUAT, 0.6],
      [RACK_SQUAT, 0.6],
      [RACK_HALF_SQUAT, 0.4],
      [RACK, 0.26],
      [HALFWAY, 0.18],
      [LOCKOUT, 0.34],
      [LOCKOUT, 0.6],
      [HALFWAY, 0.45],
      [RACK, 0.45],
    ],
    [RACK_SQUAT, RACK, LOCKOUT],
  ),
  'double-press': rep('pair', PRESS.map(mirrored), { hold: 0.6 }),
  'double-clean-and-press': sequence(
    'pair',
    mapPoses(CLEAN_AND_PRESS, doubled),
    [ONE_ARM_BACKSWING, RACK, LOCKOUT].map(doubled),
  ),
  'barbell-press': withStills(rep('barbell', BARBELL_PRESS, { hold: 0.6 }), BARBELL_PRESS),
};
