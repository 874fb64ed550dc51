import { exerciseOf, isOwnLift, lessonsOf, type ExerciseId } from '@rung/domain';
import { Card, Icon, List, Row, StepNumber, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiftFigure } from '@/features/figure/LiftFigure';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';

type ExerciseGuideProps = { exerciseId: ExerciseId };

export function ExerciseGuide({ exerciseId }: ExerciseGuideProps): ReactNode {
  const navigation = useStackNavigation();
  const [lessonId] = lessonsOf(exerciseId);
  const { setUp, cues, fault } = exerciseOf(exerciseId);
  return (
    <>
      {!isOwnLift(exerciseId) && (
        <Card>
          <LiftFigure exerciseId={exerciseId} />
        </Card>
      )}
      {lessonId && (
        <List>
          <Row
            icon="footprints"
            iconTone="accent"
            title={t(`lessons.titles.${lessonId}`)}
            detail={t('lessons.detail')}
            onPress={() => navigation.navigate('Lesson', { lessonId })}
          />
        </List>
      )}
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
