import type { CatalogueExerciseId, LessonId } from '@rung/domain';
import { at } from '@/features/figure/geometry/point';
import type { FigurePose } from '@/features/figure/geometry/pose';
import {
  ARMS_ON_BODY,
  BACKSWING,
  CLOSE_PULL,
  FLOAT,
  ONE_ARM_BACKSWING,
  ONE_ARM_FLOAT,
  PARKED,
  PUNCH,
  BELL_AT_WAIST,
} from '@/features/figure/movements/ballistics';
import {
  HIPS_RISING,
  HIPS_UP,
  KNEELING,
  LYING,
  ON_ELBOW,
  ON_HAND,
} from '@/features/figure/movements/getUps';
import { overhead, OVERHEAD_FROM_FRONT, RACK_FROM_FRONT } from '@/features/figure/movements/holds';
import {
  bothArms,
  reach,
  STAND,
  STAND_FACING,
  straight,
} from '@/features/figure/movements/positions';

/** One position of a lift, and how it commonly goes wrong. */
type Shapes = { right: FigurePose; fault: FigurePose };

const ROUND_BACK: FigurePose = {
  ...PARKED,
  hip: at(-14, 88),
  lean: 98,
  slouch: 9,
  nod: 30,
  ...bothArms(reach(44, 28)),
  bell: 10,
};
const SQUATTING: FigurePose = {
  ...BACKSWING,
  hip: at(-17, 57),
  lean: 30,
  nod: -14,
  ...bothArms(straight(-6)),
  bell: -30,
};
const LEANING_BACK: FigurePose = {
  ...FLOAT,
  hip: at(11, 90),
  lean: -21,
  slouch: -4,
  nod: 14,
  ...bothArms(straight(100)),
  bell: 25,
};
const DRAGGED_DOWN: FigurePose = {
  ...BACKSWING,
  hip: at(-20, 85),
  lean: 68,
  slouch: 8,
  nod: 14,
  ...bothArms(straight(24)),
  bell: 30,
};
const CASTING: FigurePose = {
  ...ONE_ARM_FLOAT,
  hip: at(-6, 90),
  lean: 24,
  slouch: 6,
  nod: 8,
  nearArm: straight(66),
  farArm: straight(-10),
  bell: 70,
};

export const STEPS = {
  setUp: { right: PARKED, fault: ROUND_BACK },
  hike: { right: BACKSWING, fault: SQUATTING },
  snap: { right: FLOAT, fault: LEANING_BACK },
  wait: { right: ARMS_ON_BODY, fault: DRAGGED_DOWN },

  oneArmHike: { right: ONE_ARM_BACKSWING, fault: { ...SQUATTING, farArm: straight(-60) } },
  zip: { right: BELL_AT_WAIST, fault: ONE_ARM_FLOAT },
  rack: {
    right: RACK_FROM_FRONT,
    fault: { ...STAND_FACING, nearArm: { upper: 66, lower: 172 }, bell: 30 },
  },
  dropFromRack: { right: BELL_AT_WAIST, fault: CASTING },

  pull: {
    right: CLOSE_PULL,
    fault: { ...ONE_ARM_FLOAT, lean: -8, nearArm: straight(108), bell: 108 },
  },
  punch: { right: PUNCH, fault: { ...STAND, nod: -10, nearArm: straight(160), bell: 170 } },
  lockOut: {
    right: overhead(STAND),
    fault: {
      ...STAND,
      hip: at(11, 90),
      lean: -18,
      slouch: -5,
      nod: 12,
      nearArm: straight(132),
      bell: -32,
    },
  },
  dropFromTop: { right: CLOSE_PULL, fault: CASTING },

  lie: { right: LYING, fault: { ...LYING, nearArm: { upper: 135, lower: 225 }, bell: -50 } },
  elbow: {
    right: ON_ELBOW,
    fault: {
      ...LYING,
      lean: -40,
      slouch: 7,
      nod: 30,
      nearArm: straight(135),
      bell: -20,
      farLeg: { ...straight(104), pitch: -85 },
    },
  },
  hand: {
    right: ON_HAND,
    fault: {
      ...ON_HAND,
      lean: -20,
      slouch: 8,
      nod: 55,
      spineScale: 0.86,
      chestTurn: 0.2,
      nearArm: straight(155),
    },
  },
  sweep: { right: HIPS_UP, fault: { ...HIPS_RISING, hip: at(2, 23), slouch: 4, nod: 20 } },
  kneel: {
    right: KNEELING,
    fault: { ...KNEELING, lean: 14, nod: -30, nearArm: straight(140), bell: -15 },
  },
  stand: {
    right: OVERHEAD_FROM_FRONT,
    fault: { ...OVERHEAD_FROM_FRONT, lean: -6, nearArm: { upper: 118, lower: 190 } },
  },
} satisfies Record<string, Shapes>;

export type StepId = keyof typeof STEPS;

/** A lesson goes through its steps, and then shows the whole of its exercise. */
export const LESSONS: Record<LessonId, { stepIds: StepId[]; exerciseId: CatalogueExerciseId }> = {
  swing: { stepIds: ['setUp', 'hike', 'snap', 'wait'], exerciseId: 'dead-stop-swing' },
  clean: { stepIds: ['oneArmHike', 'zip', 'rack', 'dropFromRack'], exerciseId: 'clean' },
  snatch: {
    stepIds: ['oneArmHike', 'pull', 'punch', 'lockOut', 'dropFromTop'],
    exerciseId: 'snatch',
  },
  'get-up': { stepIds: ['lie', 'elbow', 'hand', 'sweep', 'kneel', 'stand'], exerciseId: 'get-up' },
};
