import type { CatalogueExerciseId } from '@rung/domain';
import type { Movement } from '../geometry/pose';
import { BALLISTICS } from './ballistics';
import { CARRIES } from './carries';
import { GET_UPS } from './getUps';
import { HINGES } from './hinges';
import { PULLS } from './pulls';
import { PUSHES } from './pushes';
import { SQUATS_AND_LUNGES } from './squats';
import { TRUNK } from './trunk';

export const MOVEMENTS: Record<CatalogueExerciseId, Movement> = {
  ...BALLISTICS,
  ...HINGES,
  ...SQUATS_AND_LUNGES,
  ...PUSHES,
  ...PULLS,
  ...CARRIES,
  ...TRUNK,
  ...GET_UPS,
};
