import { newLessonsOf, type LessonId } from '@rung/domain';
import type { TrainingState } from '@/stores/training';
import type { UserContext } from '../context';
import { changePreferences } from '../preferences';
import { agendaOf, currentLift } from './agenda';
import { hasUnloggedWork } from './unlogged';

/** The lesson to give before the lift that the session has come to, if there is one. */
export function dueLesson({ open, coach, preferences }: TrainingState): LessonId | null {
  if (!open || open.progress.isBackdated || hasUnloggedWork(open)) return null;
  const lift = currentLift(agendaOf(open), open);
  if (!lift || lift.sets.length > 0) return null;
  return (
    newLessonsOf(lift.liftId, coach.records).find(id => !preferences.seenLessonIds.includes(id)) ??
    null
  );
}

export function endLesson(context: UserContext, lessonId: LessonId): void {
  const { seenLessonIds } = context.training.getState().preferences;
  changePreferences(context, { seenLessonIds: [...seenLessonIds, lessonId] });
}
