import type { LessonId } from '@rung/domain';
import { Button, Card, Screen, StepBar, Text, useIsShortScreen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LiftFigure } from '@/features/figure/LiftFigure';
import { MOVEMENTS } from '@/features/figure/movements';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { RightAndFault } from './RightAndFault';
import { LESSONS } from './steps';

type LessonProps = {
  lessonId: LessonId;
  header: ReactNode;
  /** For a lesson that the user did not ask for. */
  isSkippable?: boolean;
  onEnd: () => void;
};

export function Lesson({ lessonId, header, isSkippable, onEnd }: LessonProps): ReactNode {
  const { stepIds, exerciseId } = LESSONS[lessonId];
  const isShortScreen = useIsShortScreen();
  const [index, setIndex] = useState(0);
  const pageCount = stepIds.length + 1;
  const stepId = stepIds[index];

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {index > 0 && (
        <Button
          label={t('lessons.previous')}
          variant="secondary"
          className="min-w-2/5 grow"
          onPress={() => setIndex(index - 1)}
        />
      )}
      <Button
        label={stepId ? t('lessons.next') : t('lessons.end')}
        className="min-w-2/5 grow"
        onPress={stepId ? () => setIndex(index + 1) : onEnd}
      />
    </View>
  );

  return (
    // The key starts each page at its top, for a screen reader too.
    <Screen key={index} header={header} footer={footer}>
      <View className="-my-3 min-h-12 flex-row items-center gap-4">
        <View className="flex-1">
          <StepBar steps={pageCount} filled={index + 1} />
        </View>
        {isSkippable && stepId && (
          <Button label={t('lessons.skip')} variant="link" onPress={onEnd} />
        )}
      </View>
      <Text variant="label" tone="accent">
        {joinWithDots(
          t(`lessons.titles.${lessonId}`),
          t('lessons.place', { number: index + 1, total: pageCount }),
        )}
      </Text>
      <Text role="heading" variant={isShortScreen ? 'heading' : 'title'}>
        {stepId ? t(`lessons.steps.${stepId}.title`) : t('lessons.together')}
      </Text>
      <Text>{stepId ? t(`lessons.steps.${stepId}.text`) : t(`lessons.summaries.${lessonId}`)}</Text>
      <Card>
        {stepId ? (
          <RightAndFault stepId={stepId} movement={MOVEMENTS[exerciseId]} />
        ) : (
          <LiftFigure exerciseId={exerciseId} />
        )}
      </Card>
    </Screen>
  );
}
