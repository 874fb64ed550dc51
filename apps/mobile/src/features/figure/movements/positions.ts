import { at, tilted, travel, type Vector } from '../geometry/point';
import type { Limb, FigurePose } from '../geometry/pose';
import { ANKLE_HEIGHT, LEG, RADIUS, TOE } from '../geometry/proportions';

/** How far ahead the far foot is drawn, so that both legs show from the side. */
export const FAR_FOOT = 4;

export function straight(heading: number): Limb {
  return { upper: heading, lower: heading };
}

export function reach(x: number, y: number): Limb {
  return { to: at(x, y) };
}

export function flatFoot(ankleX: number): Limb {
  return reach(ankleX, ANKLE_HEIGHT);
}

function ankleOverToes(toeX: number, pitch: number): Vector {
  return tilted(at(toeX, RADIUS.toe), at(-TOE.x, -TOE.y), pitch);
}

export function onToes(toeX: number, pitch: number): Limb {
  return { to: ankleOverToes(toeX, pitch), pitch };
}

export function bothArms(arm: Limb): Pick<FigurePose, 'nearArm' | 'farArm'> {
  return { nearArm: arm, farArm: arm };
}

export const STAND: FigurePose = {
  hip: at(3, 92),
  nearArm: { upper: -2, lower: 8 },
  farArm: { upper: 10, lower: 26 },
  nearLeg: flatFoot(0),
  farLeg: flatFoot(FAR_FOOT),
};

export const STAND_FACING: FigurePose = {
  hip: at(0, 92),
  chestTurn: 1,
  hipTurn: 1,
  nearArm: { upper: 14, lower: 6 },
  farArm: { upper: -14, lower: -6 },
  nearLeg: { ...flatFoot(12), footScale: 0.4 },
  farLeg: { ...flatFoot(-12), footScale: -0.4 },
};

export const HALF_HINGE: FigurePose = { ...STAND, hip: at(-16, 87.5), lean: 38, nod: -10 };
export const HINGE: FigurePose = { ...STAND, hip: at(-26, 82), lean: 70, nod: -12 };
export const HALF_SQUAT: FigurePose = { ...STAND, hip: at(-16, 66), lean: 24, nod: -12 };
export const SQUAT: FigurePose = { ...STAND, hip: at(-18, 36), lean: 28, nod: -20 };

export const ON_BACK: FigurePose = {
  hip: at(0, 11.5),
  lean: -90,
  nod: -4,
  ...bothArms({ upper: 77, lower: 89 }),
  nearLeg: flatFoot(36),
  farLeg: flatFoot(36 + FAR_FOOT),
};

/** One line from the heels to the head, at this slope from the floor. */
export function plank(slope: number, pitch: number, arm: Limb): FigurePose {
  // The spare centimetre keeps the knees straight between one slope and another.
  const hip = travel(ankleOverToes(0, pitch), 90 + slope, LEG.upper + LEG.lower + 1);
  const leg = onToes(0, pitch);
  return { hip, lean: 90 - slope, ...bothArms(arm), nearLeg: leg, farLeg: leg };
}
