import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import type { ScreenProps } from '@/routes';
import { Lesson } from './Lesson';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactNode {
  return (
    <Lesson
      lessonId={route.params.lessonId}
      header={<Header />}
      onEnd={() => navigation.goBack()}
    />
  );
}
