import { entriesOf, type ByLift } from './byLift.ts';
import type { ExerciseId, LiftId } from './ids.ts';
import { movementsOf } from './lifts.ts';

/** The lifts that are too technical to be learnt from a few cues. */
export type LessonId = 'swing' | 'clean' | 'snatch' | 'get-up';

const LESSON_OF_EXERCISE: Partial<Record<ExerciseId, LessonId>> = {
  'dead-stop-swing': 'swing',
  'two-hand-swing': 'swing',
  'one-arm-swing': 'swing',
  'hand-to-hand-swing': 'swing',
  'double-swing': 'swing',
  'high-pull': 'swing',
  clean: 'clean',
  'double-clean': 'clean',
  'clean-and-press': 'clean',
  'double-clean-and-press': 'clean',
  'long-cycle': 'clean',
  'half-snatch': 'snatch',
  snatch: 'snatch',
  'unloaded-get-up': 'get-up',
  'half-get-up': 'get-up',
  'get-up': 'get-up',
};

/** Only a complex can have more than one. */
export function lessonsOf(liftId: LiftId): LessonId[] {
  return [...new Set(movementsOf(liftId).flatMap(id => LESSON_OF_EXERCISE[id] ?? []))];
}

/** The lessons of a lift, less those for anything that the user has logged in some form. */
export function newLessonsOf(liftId: LiftId, records: ByLift<unknown>): LessonId[] {
  const known = entriesOf(records).flatMap(([loggedId]) => lessonsOf(loggedId));
  return lessonsOf(liftId).filter(lessonId => !known.includes(lessonId));
}
