import { at } from '../geometry/point';
import type { FigurePose } from '../geometry/pose';
import { rep } from './compose';
import { handsOnChest } from './holds';
import {
  bothArms,
  flatFoot,
  HALF_HINGE,
  HINGE,
  ON_BACK,
  reach,
  STAND,
  straight,
} from './positions';

const BRIDGE: FigurePose = { ...ON_BACK, hip: at(-4.2, 32), lean: -113.5, nod: 26 };

const ONE_LEG_BRIDGE: FigurePose[] = [
  { ...ON_BACK, farLeg: { ...straight(138), pitch: -110 } },
  { ...BRIDGE, farLeg: { ...straight(115), pitch: -90 } },
];

const WALL = [{ left: -46, right: -37.5, top: 180 }];

const HOLDING_BELL: FigurePose = { ...STAND, ...bothArms(reach(19, 84)), isBellBehind: true };
const BELL_AT_KNEES: FigurePose = {
  ...HOLDING_BELL,
  hip: at(-19, 84),
  lean: 40,
  nod: -10,
  ...bothArms(reach(14, 62)),
};
const BELL_ON_FLOOR: FigurePose = {
  ...HOLDING_BELL,
  hip: at(-33, 68),
  lean: 65,
  nod: -12,
  ...bothArms(reach(12, 28.4)),
};

const ON_ONE_LEG: FigurePose = {
  hip: at(3, 91.4),
  nearArm: straight(4),
  farArm: straight(-14),
  nearLeg: { upper: -6, lower: -46, pitch: 38 },
  farLeg: flatFoot(0),
};
const TIPPED_ON_ONE_LEG: FigurePose = {
  ...ON_ONE_LEG,
  hip: at(-14, 87),
  lean: 80,
  nearArm: straight(-4),
  farArm: straight(30),
  nearLeg: { upper: -80, lower: -81, pitch: 84 },
};

const BAR_AT_THIGHS: FigurePose = { ...STAND, ...bothArms(reach(14, 82.6)) };
const BAR_ABOVE_KNEES: FigurePose = { ...HALF_HINGE, ...bothArms(reach(8, 67)) };
const BAR_BELOW_KNEES: FigurePose = {
  ...HINGE,
  hip: at(-28, 83),
  lean: 72,
  ...bothArms(reach(7, 39.4)),
};

export const HINGES = {
  'glute-bridge': rep('none', [ON_BACK, BRIDGE], { out: 1, hold: 1 }),
  'single-leg-bridge': rep('none', ONE_LEG_BRIDGE, { out: 1, hold: 1 }),
  'hip-hinge': { ...rep('none', [STAND, HALF_HINGE, HINGE].map(handsOnChest)), furniture: WALL },
  deadlift: rep('bell', [HOLDING_BELL, BELL_AT_KNEES, BELL_ON_FLOOR], { hold: 0.6, back: 1.1 }),
  'single-leg-deadlift': rep('bell', [ON_ONE_LEG, TIPPED_ON_ONE_LEG], { out: 1.8, back: 1.5 }),
  'barbell-romanian-deadlift': rep('barbell', [BAR_AT_THIGHS, BAR_ABOVE_KNEES, BAR_BELOW_KNEES], {
    out: 1.8,
  }),
};
