import { EXERCISES, type ExerciseId } from '@rung/domain';
import { Card, Icon, StepNumber, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiftFigure } from '@/features/figure/LiftFigure';
import { t } from '@/i18n';

type ExerciseGuideProps = { exerciseId: ExerciseId };

export function ExerciseGuide({ exerciseId }: ExerciseGuideProps): ReactNode {
  const { setUp, cues, fault } = EXERCISES[exerciseId];
  return (
    <>
      <Card>
        <LiftFigure exerciseId={exerciseId} />
      </Card>
      <Card isHero>
        <Text variant="label" tone="accent">
          {t('guide.setUp')}
        </Text>
        <Text>{setUp}</Text>
      </Card>
      <Card>
        {cues.map((cue, index) => (
          <View key={cue} className="flex-row gap-3">
            <StepNumber number={index + 1} />
            <Text className="flex-1 pt-0.5">{cue}</Text>
          </View>
        ))}
      </Card>
      <Card>
        <View className="flex-row items-center gap-2">
          <Icon name="circle-exclamation-point" tone="caution" />
          <Text variant="label" tone="caution">
            {t('guide.fault')}
          </Text>
        </View>
        <Text>{fault}</Text>
      </Card>
    </>
  );
}
