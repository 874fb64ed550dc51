import { newLessonsOf, type LessonId } from '@rung/domain';
import type { TrainingState } from '@/stores/training';
import type { UserContext } from '../context';
import { changePreferences } from '../preferences';
import { agendaOf, currentLift, type AgendaLift } from './agenda';
import { hasUnloggedWork } from './unlogged';

export function lessonBefore(
  lift: AgendaLift,
  { coach, preferences }: Pick<TrainingState, 'coach' | 'preferences'>,
): LessonId | null {
  if (lift.sets.length > 0) return null;
  return (
    newLessonsOf(lift.liftId, coach.records).find(id => !preferences.seenLessonIds.includes(id)) ??
    null
  );
}

/** The lesson to give before the lift that the session has come to, if there is one. */
export function dueLesson(state: TrainingState): LessonId | null {
  const { open } = state;
  if (!open || open.progress.isBackdated || hasUnloggedWork(open)) return null;
  const lift = currentLift(agendaOf(open), open);
  return lift && lessonBefore(lift, state);
}

export function endLesson(context: UserContext, lessonId: LessonId): void {
  const { seenLessonIds } = context.training.getState().preferences;
  changePreferences(context, { seenLessonIds: [...seenLessonIds, lessonId] });
}
