import type { LessonId } from '@rung/domain';
import type { ReactNode } from 'react';
import { endLesson } from '@/application/session/lessons';
import { Lesson } from '@/features/lessons/Lesson';
import { useRunAction } from '@/hooks/useRunAction';
import type { OpenSession } from '@/types/session';
import { SessionHeader } from '../SessionHeader';

type LessonStageProps = { open: OpenSession; lessonId: LessonId };

export function LessonStage({ open, lessonId }: LessonStageProps): ReactNode {
  const run = useRunAction();
  return (
    <Lesson
      isSkippable
      lessonId={lessonId}
      header={<SessionHeader open={open} />}
      onEnd={() => run(context => endLesson(context, lessonId))}
    />
  );
}
