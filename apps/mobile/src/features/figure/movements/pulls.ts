import { at } from '../geometry/point';
import type { Limb, FigurePose } from '../geometry/pose';
import { RADIUS } from '../geometry/proportions';
import { rep } from './compose';
import { bothArms, flatFoot, HINGE, reach, straight } from './positions';

const LEG_ON_FLOOR: Limb = { upper: -83, lower: -90, pitch: 152 };
const FACE_DOWN: FigurePose = {
  hip: at(0, 11.5),
  lean: 89,
  ...bothArms(straight(82.5)),
  nearLeg: LEG_ON_FLOOR,
  farLeg: LEG_ON_FLOOR,
};
const ARMS_RAISED: FigurePose = { ...FACE_DOWN, nearArm: straight(108), farArm: straight(117) };

const BELL_HANGING: FigurePose = { ...HINGE, ...bothArms(reach(22, 39)) };
const BELL_AT_RIBS: FigurePose = { ...HINGE, ...bothArms(reach(8, 76)) };

const SEAT = { left: 33, right: 66, top: 42 };

const SPLIT_STANCE: FigurePose = {
  hip: at(-34, 77),
  lean: 66,
  nod: -6,
  nearArm: reach(14, 37.3),
  farArm: reach(42, SEAT.top + RADIUS.fist),
  nearLeg: flatFoot(-82),
  farLeg: flatFoot(-14),
};
const ONE_ARM_ROW = [SPLIT_STANCE, { ...SPLIT_STANCE, nearArm: reach(-9, 76) }];

const BAR_HANGING: FigurePose = { ...HINGE, ...bothArms(reach(14, 39.4)) };
const BAR_AT_RIBS: FigurePose = { ...HINGE, ...bothArms(reach(4, 77)) };

export const PULLS = {
  'prone-y-raise': rep('none', [FACE_DOWN, ARMS_RAISED], { out: 0.9, hold: 1 }),
  'two-hand-row': rep('bell', [BELL_HANGING, BELL_AT_RIBS], { out: 0.9 }),
  'one-arm-row': { ...rep('bell', ONE_ARM_ROW, { out: 0.9 }), furniture: SEAT },
  'paused-row': { ...rep('bell', ONE_ARM_ROW, { out: 0.9, hold: 2, back: 2 }), furniture: SEAT },
  'barbell-row': rep('barbell', [BAR_HANGING, BAR_AT_RIBS], { out: 0.9 }),
};
