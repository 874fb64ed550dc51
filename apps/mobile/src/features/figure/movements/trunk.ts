import { at, type Vector } from '../geometry/point';
import type { Limb, FigurePose } from '../geometry/pose';
import { rep, sequence, withStills } from './compose';
import { flatFoot, ON_BACK, plank, reach, STAND_FACING, straight } from './positions';

const LEG_AWAY: Limb = { upper: 99, lower: 96, pitch: -70 };
const LIMBS_UP: FigurePose = {
  ...ON_BACK,
  nearArm: straight(181),
  farArm: straight(175),
  nearLeg: { upper: 180, lower: 90, pitch: -70 },
  farLeg: { upper: 173, lower: 94, pitch: -70 },
};
const NEAR_ARM_AWAY: FigurePose = { ...LIMBS_UP, nearArm: straight(256), farLeg: LEG_AWAY };
const FAR_ARM_AWAY: FigurePose = { ...LIMBS_UP, farArm: straight(256), nearLeg: LEG_AWAY };

const ON_FOREARMS = plank(6.5, 80, { upper: 0, lower: 90 });
const BREATHING_IN: FigurePose = { ...ON_FOREARMS, nod: -4 };

const ON_SIDE: FigurePose = {
  ...STAND_FACING,
  hip: at(84, 17.5),
  lean: 55,
  hipTilt: 80,
  nearArm: { ...reach(153, 4.5), lowerScale: 0.6 },
  farArm: straight(-58),
  nearLeg: { ...reach(0, 5), pitch: 90, footScale: -0.3 },
  farLeg: { ...reach(-1.5, 9), pitch: 90, footScale: -0.4 },
};
const SIDE_PLANK: FigurePose = {
  ...ON_SIDE,
  hip: at(81.5, 33.5),
  lean: 72,
  hipTilt: 72,
  farArm: straight(-180),
};

type ArmPoints = [elbow: Vector, hand: Vector];

function halo(bell: number, right: ArmPoints, left: ArmPoints): FigurePose {
  const arm = ([elbow, hand]: ArmPoints, side: number): Limb => ({
    via: at(elbow.x * side, elbow.y),
    to: at(hand.x * side, hand.y),
  });
  const isBellBehind = Math.abs(bell) < 135;
  return { ...STAND_FACING, nearArm: arm(right, 1), farArm: arm(left, -1), bell, isBellBehind };
}

const AT_CHEST: ArmPoints = [at(23, 115), at(9, 122)];
const BY_SHOULDER: ArmPoints = [at(34, 121), at(27, 143)];
const ACROSS_CHIN: ArmPoints = [at(15, 133), at(-12, 150)];
const BY_EAR: ArmPoints = [at(39, 141), at(22, 159)];
const OVER_HEAD: ArmPoints = [at(13, 171), at(-16, 177)];
const BEHIND_NECK: ArmPoints = [at(29, 167), at(8, 166)];

const HALO_START = halo(180, AT_CHEST, AT_CHEST);
const HALO_BESIDE = halo(110, BY_EAR, OVER_HEAD);
const HALO_BEHIND = halo(0, BEHIND_NECK, BEHIND_NECK);
const HALO_OTHER_SIDE = halo(-110, OVER_HEAD, BY_EAR);
const HALO = [
  HALO_START,
  halo(155, BY_SHOULDER, ACROSS_CHIN),
  HALO_BESIDE,
  HALO_BEHIND,
  HALO_OTHER_SIDE,
  halo(-155, ACROSS_CHIN, BY_SHOULDER),
  halo(-180, AT_CHEST, AT_CHEST),
];

const WINDMILL_TOP: FigurePose = {
  ...STAND_FACING,
  hip: at(0, 91),
  nearArm: straight(180),
  farArm: straight(-8),
  nearLeg: { ...flatFoot(19), footScale: -0.7, fold: 0 },
  farLeg: { ...flatFoot(-24), footScale: -0.7, fold: -1 },
  bell: 30,
};
const WINDMILL: FigurePose[] = [
  WINDMILL_TOP,
  {
    ...WINDMILL_TOP,
    hip: at(13, 88.5),
    lean: -36,
    hipTilt: -22,
    spineScale: 0.92,
    farArm: straight(12),
  },
  {
    ...WINDMILL_TOP,
    hip: at(21, 86.5),
    lean: -70,
    hipTilt: -40,
    spineScale: 0.82,
    farArm: straight(6),
  },
];

export const TRUNK = {
  'dead-bug': sequence(
    'none',
    [
      [LIMBS_UP, 0.3],
      [NEAR_ARM_AWAY, 1.4],
      [LIMBS_UP, 1.2],
      [LIMBS_UP, 0.3],
      [FAR_ARM_AWAY, 1.4],
      [LIMBS_UP, 1.2],
    ],
    [LIMBS_UP, FAR_ARM_AWAY],
  ),
  plank: withStills(rep('none', [ON_FOREARMS, BREATHING_IN]), [ON_FOREARMS]),
  'side-plank': rep('none', [ON_SIDE, SIDE_PLANK], { hold: 5 }),
  halo: withStills(rep('horns', HALO, { out: 3.6, hold: 0.5, back: 3.6 }), [
    HALO_START,
    HALO_BESIDE,
    HALO_BEHIND,
    HALO_OTHER_SIDE,
  ]),
  windmill: rep('bell', WINDMILL, { out: 2.2, back: 1.8 }),
};
