import { at, type Vector } from '../geometry/point';
import type { Load, Movement, FigurePose } from '../geometry/pose';
import { ANKLE_HEIGHT, TOE } from '../geometry/proportions';
import { rep, sequence } from './compose';
import { doubled, goblet, handsOnChest, overhead, racked, withFreeArmOut } from './holds';
import {
  bothArms,
  FAR_FOOT,
  flatFoot,
  HALF_SQUAT,
  onToes,
  reach,
  SQUAT,
  STAND,
  STAND_FACING,
  straight,
} from './positions';

const SQUAT_TEMPO = { out: 1.5, back: 1.1 };

const BODYWEIGHT_SQUAT: FigurePose[] = [
  STAND,
  { ...HALF_SQUAT, lean: 28, ...bothArms(straight(66)) },
  { ...SQUAT, lean: 34, ...bothArms(straight(90)) },
];

const LOADED_TO_JUMP: FigurePose = {
  ...HALF_SQUAT,
  hip: at(-18, 66),
  lean: 40,
  ...bothArms({ upper: -58, lower: -44 }),
};
const ON_TIPTOE: FigurePose = {
  hip: at(7, 99.8),
  lean: 4,
  ...bothArms({ upper: 70, lower: 100 }),
  nearLeg: onToes(TOE.x, 36),
  farLeg: onToes(TOE.x + FAR_FOOT, 36),
};
const IN_THE_AIR: FigurePose = {
  hip: at(6, 128),
  ...bothArms({ upper: 140, lower: 156 }),
  nearLeg: { ...straight(-3), pitch: 50 },
  farLeg: { ...straight(0), pitch: 50 },
};
const LANDED: FigurePose = { ...HALF_SQUAT, lean: 32, ...bothArms({ upper: 44, lower: 80 }) };

const CHAIR = [
  { left: -58, right: -53, top: 88 },
  { left: -58, right: -16, top: 43, bottom: 38 },
  { left: -21, right: -16, top: 43 },
];

function onOneLeg(hip: Vector, lean: number, freeLeg: number): FigurePose {
  return {
    ...STAND,
    hip,
    lean,
    nod: -lean / 2,
    ...bothArms(straight(84)),
    farLeg: { ...straight(freeLeg), pitch: 15 - freeLeg },
  };
}

const SINGLE_LEG_SQUAT = [
  onOneLeg(STAND.hip, 0, 24),
  onOneLeg(at(-17, 77), 24, 48),
  onOneLeg(at(-29, 54), 40, 70),
];

const SPLIT_STANCE = goblet({ ...STAND, hip: at(-32, 81), lean: 4, nearLeg: onToes(-80, 52) });
const SPLIT_SQUAT = [
  SPLIT_STANCE,
  { ...SPLIT_STANCE, hip: at(-31, 53), lean: 7, nearLeg: onToes(-80, 76) },
];

const LUNGE: FigurePose[] = [
  STAND,
  { ...STAND, hip: at(-5, 87), lean: 10, nearLeg: { ...reach(-46, 29), pitch: 34 } },
  { ...STAND, hip: at(-24, 75), lean: 12, nearLeg: onToes(-80, 58) },
  { ...STAND, hip: at(-31, 53), lean: 10, nod: -6, nearLeg: onToes(-80, 76) },
];
const LUNGE_TEMPO = { out: 1.7, back: 1.5 };

const WIDE_FOOT = 46;

/** The working thigh and the trunk shorten as the hip goes back, away from the viewer. */
function sideLunge(hip: Vector, knee: Vector, spineScale: number): FigurePose {
  return {
    ...STAND_FACING,
    hip,
    spineScale,
    nearArm: { upper: 10, lower: 212, lowerScale: 0.72 },
    farArm: { upper: -10, lower: -212, lowerScale: 0.72 },
    nearLeg: { to: at(WIDE_FOOT, ANKLE_HEIGHT), via: knee, footScale: 0.5 },
    farLeg: { ...flatFoot(-WIDE_FOOT), footScale: -0.5, fold: -1 },
  };
}

const SIDE_LUNGE = [
  sideLunge(at(0, 83.6), at(27, 45), 1),
  sideLunge(at(18, 72.4), at(42, 46), 0.94),
  sideLunge(at(31, 58), at(50, 45), 0.86),
];

function barOnShoulders(body: FigurePose): FigurePose {
  return { ...body, ...bothArms({ upper: 84, lower: 252, lowerScale: 0.62 }) };
}

function squatHolding(load: Load, hold: (body: FigurePose) => FigurePose): Movement {
  return rep(load, [STAND, HALF_SQUAT, SQUAT].map(hold), SQUAT_TEMPO);
}

export const SQUATS_AND_LUNGES = {
  'bodyweight-squat': rep('none', BODYWEIGHT_SQUAT, SQUAT_TEMPO),
  'goblet-squat': squatHolding('horns', goblet),
  'rack-squat': squatHolding('bell', body => withFreeArmOut(racked(body))),
  'overhead-squat': squatHolding('bell', body => withFreeArmOut(overhead(body))),
  'jump-squat': sequence(
    'none',
    [
      [STAND, 0.8],
      [LOADED_TO_JUMP, 0.6],
      [ON_TIPTOE, 0.26],
      [IN_THE_AIR, 0.28],
      [ON_TIPTOE, 0.26],
      [LANDED, 0.32],
      [STAND, 0.7],
    ],
    [LOADED_TO_JUMP, IN_THE_AIR, LANDED],
  ),
  'single-leg-squat': { ...rep('none', SINGLE_LEG_SQUAT, { out: 2 }), furniture: CHAIR },
  'double-front-squat': squatHolding('pair', body => doubled(racked(body))),
  'barbell-front-squat': squatHolding('barbell', barOnShoulders),
  'bodyweight-lunge': rep('none', LUNGE.map(handsOnChest), LUNGE_TEMPO),
  'split-squat': rep('horns', SPLIT_SQUAT, SQUAT_TEMPO),
  'reverse-lunge': rep(
    'bell',
    LUNGE.map(body => ({ ...body, nearArm: straight(0) })),
    LUNGE_TEMPO,
  ),
  'side-lunge': rep('horns', SIDE_LUNGE, SQUAT_TEMPO),
};
