import { COMPLEXES, EXERCISES, type ComplexId, type ExerciseId } from '@rung/domain';
import { Card, Icon, List, Row, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStack } from '@/hooks/useStack';
import { t } from '@/i18n';
import { LiftFigure } from '../figure/LiftFigure';
import { LiftThumbnail } from '../figure/LiftThumbnail';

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
            <Text variant="heading" tone="accent" className="min-w-5">
              {index + 1}
            </Text>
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

type ComplexGuideProps = { complexId: ComplexId };

export function ComplexGuide({ complexId }: ComplexGuideProps): ReactNode {
  const stack = useStack();
  const { movements, sides, roundS } = COMPLEXES[complexId];
  return (
    <>
      <Card isHero>
        <Text variant="label" tone="accent">
          {t('guide.complex')}
        </Text>
        <Text>{t('guide.complexText', { seconds: roundS })}</Text>
        {sides === 2 && <Text>{t('guide.complexSides')}</Text>}
      </Card>
      <List>
        {movements.map(liftId => (
          <Row
            key={liftId}
            leading={<LiftThumbnail exerciseId={liftId} />}
            title={EXERCISES[liftId].name}
            detail={EXERCISES[liftId].cues[0]}
            onPress={() => stack.push('LiftGuide', { liftId })}
          />
        ))}
      </List>
    </>
  );
}
