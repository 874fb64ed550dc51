import { at, type Vector } from '../geometry/point';
import type { FigurePose, Limb } from '../geometry/pose';
import { ANKLE_HEIGHT, RADIUS } from '../geometry/proportions';
import { rep, sequence } from './compose';
import { bothArms, FAR_FOOT, flatFoot, HINGE, reach, straight } from './positions';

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

const BAR = at(14, 224);
const PULL_UP_STAND = [
  { left: 62, right: 68, top: BAR.y + 3 },
  { left: BAR.x - 3, right: 68, top: BAR.y + 3, bottom: BAR.y - 3 },
];
const STEP = { left: -6, right: 34, top: 42 };

/** The elbows come out to the sides as they bend, which shortens the upper arms. */
function onBar(hip: Vector, lean: number, upperScale: number): FigurePose {
  return {
    hip,
    lean,
    ...bothArms({ to: BAR, upperScale }),
    nearLeg: { upper: 8, lower: 2, pitch: 35 },
    farLeg: { upper: 12, lower: 5, pitch: 35 },
  };
}

const HANG = onBar(at(11, 114), 0, 1);
const HALF_PULL = onBar(at(9, 140), -10, 0.9);
const CHIN_OVER_BAR = onBar(at(7, 168), -12, 0.85);

function withKneesBent(pose: FigurePose): FigurePose {
  return {
    ...pose,
    nearLeg: { upper: 14, lower: -78, pitch: 105 },
    farLeg: { upper: 20, lower: -68, pitch: 95 },
  };
}

const FEET_ON_STEP = {
  nearLeg: reach(6, STEP.top + ANKLE_HEIGHT),
  farLeg: reach(6 + FAR_FOOT, STEP.top + ANKLE_HEIGHT),
};
const ON_STEP: FigurePose = { ...onBar(at(1, 128), -4, 1), ...FEET_ON_STEP };
const NEGATIVE_PULL_UP = sequence(
  'none',
  [
    [ON_STEP, 0.6],
    [withKneesBent(CHIN_OVER_BAR), 0.5],
    [withKneesBent(CHIN_OVER_BAR), 0.8],
    [withKneesBent(HALF_PULL), 2],
    [withKneesBent(HANG), 2],
    [{ ...HANG, ...FEET_ON_STEP }, 0.7],
    [ON_STEP, 0.7],
  ],
  [ON_STEP, withKneesBent(CHIN_OVER_BAR), withKneesBent(HALF_PULL), withKneesBent(HANG)],
);

export const PULLS = {
  'prone-y-raise': rep('none', [FACE_DOWN, ARMS_RAISED], { out: 0.9, hold: 1 }),
  'two-hand-row': rep('bell', [BELL_HANGING, BELL_AT_RIBS], { out: 0.9 }),
  'one-arm-row': { ...rep('bell', ONE_ARM_ROW, { out: 0.9 }), furniture: [SEAT] },
  'paused-row': { ...rep('bell', ONE_ARM_ROW, { out: 0.9, hold: 2, back: 2 }), furniture: [SEAT] },
  'barbell-row': rep('barbell', [BAR_HANGING, BAR_AT_RIBS], { out: 0.9 }),
  'negative-pull-up': { ...NEGATIVE_PULL_UP, furniture: [...PULL_UP_STAND, STEP] },
  'pull-up': {
    ...rep('none', [HANG, HALF_PULL, CHIN_OVER_BAR], { back: 1.7 }),
    furniture: PULL_UP_STAND,
  },
};
