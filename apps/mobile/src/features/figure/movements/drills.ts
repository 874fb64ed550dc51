import type { DrillId } from '@rung/domain';
import { MOVEMENTS } from '.';
import type { FigurePose, Movement } from '../geometry/pose';
import { rep } from './compose';
import { mirrored, OVERHEAD_FROM_FRONT, PRESSING_FROM_FRONT } from './holds';
import { STAND, STAND_FACING, straight } from './positions';

const KNEE_UP: FigurePose = {
  ...STAND,
  nearLeg: { upper: 82, lower: -6, pitch: 18 },
  nearArm: { upper: -46, lower: 30 },
  farArm: { upper: 40, lower: 130 },
};

const ARMS_OUT = mirrored({ ...STAND_FACING, nearArm: straight(104) });

export const DRILL_MOVEMENTS: Record<DrillId, Movement> = {
  march: rep('none', [STAND, KNEE_UP]),
  'arm-circles': rep('none', [STAND_FACING, ARMS_OUT]),
  'overhead-reach': rep('none', [PRESSING_FROM_FRONT, OVERHEAD_FROM_FRONT].map(mirrored)),
  'hip-hinge': MOVEMENTS['hip-hinge'],
  'glute-bridge': MOVEMENTS['glute-bridge'],
  'bodyweight-squat': MOVEMENTS['bodyweight-squat'],
  'bodyweight-lunge': MOVEMENTS['bodyweight-lunge'],
  'dead-bug': MOVEMENTS['dead-bug'],
};
