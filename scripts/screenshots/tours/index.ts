import { CHAT_TOURS } from './chat';
import { DATA_TOURS } from './data';
import { EXTRA_TOURS } from './extras';
import { FILMED_SET_TOURS } from './filmedSets';
import { FITTING_TOURS } from './fitting';
import { FORMAT_TOURS } from './formats';
import { HANDS_FREE_TOURS } from './handsFree';
import { OWN_TRAINING_TOURS } from './ownTraining';
import { QUESTION_TOURS } from './questions';
import { REVIEW_TOURS } from './reviews';
import { ROUTINE_TOURS } from './routines';
import { TEACHING_TOURS } from './teaching';
import type { Tour } from './tour';
import { TRAINING_TOURS } from './training';
import { TROUBLE_TOURS } from './troubles';

/** Between them, these visit every screen and the main sheets. */
export const TOURS: Record<string, Tour> = {
  ...TRAINING_TOURS,
  ...TEACHING_TOURS,
  ...ROUTINE_TOURS,
  ...FITTING_TOURS,
  ...EXTRA_TOURS,
  ...REVIEW_TOURS,
  ...CHAT_TOURS,
  ...HANDS_FREE_TOURS,
  ...QUESTION_TOURS,
  ...TROUBLE_TOURS,
  ...DATA_TOURS,
  ...OWN_TRAINING_TOURS,
  ...FORMAT_TOURS,
  ...FILMED_SET_TOURS,
};
