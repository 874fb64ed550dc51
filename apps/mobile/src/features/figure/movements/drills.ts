import type { FigurePose } from '../geometry/pose';
import { rep } from './compose';
import { HINGES } from './hinges';
import { mirrored } from './holds';
import { STAND, STAND_FACING, straight } from './positions';
import { SQUATS_AND_LUNGES } from './squats';

const KNEE_UP: FigurePose = {
  ...STAND,
  nearLeg: { upper: 82, lower: -6, pitch: 18 },
  nearArm: { upper: -46, lower: 30 },
  farArm: { upper: 40, lower: 130 },
};

const ARMS_OUT = mirrored({ ...STAND_FACING, nearArm: straight(104) });

/** The warm-up, in its order. */
export const DRILLS = [
  { name: 'march', movement: rep('none', [STAND, KNEE_UP]) },
  { name: 'arms', movement: rep('none', [STAND_FACING, ARMS_OUT]) },
  { name: 'hinge', movement: HINGES['hip-hinge'] },
  { name: 'squat', movement: SQUATS_AND_LUNGES['bodyweight-squat'] },
] as const;
