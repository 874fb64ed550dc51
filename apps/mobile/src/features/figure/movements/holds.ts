import { fillIn } from '../geometry/fillIn';
import type { FigurePose } from '../geometry/pose';
import { bothArms, STAND_FACING, straight } from './positions';

/** Fist at the collarbone, elbow on the ribs, and the bell outside the forearm. */
export function racked(body: FigurePose): FigurePose {
  const tilt = (body.lean ?? 0) * 0.6;
  return { ...body, nearArm: { upper: 20 - tilt, lower: 170 - tilt }, bell: -36 - tilt };
}

/** Halfway up, with the elbow out to the side under an upright forearm. */
export function pressing(body: FigurePose): FigurePose {
  return { ...body, nearArm: { upper: 88, lower: 179, upperScale: 0.8 }, bell: -32 };
}

export function overhead(body: FigurePose): FigurePose {
  return { nod: 10, ...body, chestTurn: -0.2, nearArm: straight(177), bell: -32 };
}

export const RACK_FROM_FRONT: FigurePose = {
  ...STAND_FACING,
  nearArm: { upper: 4, lower: 200, upperScale: 0.95 },
  bell: 50,
};
export const PRESSING_FROM_FRONT: FigurePose = {
  ...STAND_FACING,
  nearArm: { upper: 88, lower: 181, upperScale: 0.65 },
  bell: 38,
};
export const OVERHEAD_FROM_FRONT: FigurePose = {
  ...STAND_FACING,
  nearArm: straight(179),
  bell: 32,
};

export function goblet(body: FigurePose): FigurePose {
  const tilt = (body.lean ?? 0) * 0.2;
  return { ...body, ...bothArms({ upper: 10 - tilt, lower: 148 }), bell: 4 };
}

/** Both arms do as the near one does, with the chest turned a little so that both show. */
export function doubled(pose: FigurePose): FigurePose {
  return { ...pose, farArm: pose.nearArm, chestTurn: -0.22 };
}

/** From the front, the other arm does the same on its own side. */
export function mirrored(pose: FigurePose): FigurePose {
  const { upper, lower, upperScale } = fillIn(pose).nearArm;
  return { ...pose, farArm: { upper: -upper, lower: -lower, upperScale } };
}

export function withFreeArmOut(pose: FigurePose): FigurePose {
  return { ...pose, farArm: straight(72) };
}

export function handsOnChest(body: FigurePose): FigurePose {
  const lean = body.lean ?? 0;
  return { ...body, ...bothArms({ upper: 20 - lean, lower: 176 - lean, lowerScale: 0.7 }) };
}
