import {
  COMPLEXES,
  complexRoundSeconds,
  exerciseOf,
  formatAmount,
  nextPositionOf,
  repShareOf,
  type ComplexId,
} from '@rung/domain';
import { Card, List, Row, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { useLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type ComplexGuideProps = { complexId: ComplexId };

export function ComplexGuide({ complexId }: ComplexGuideProps): ReactNode {
  const nameOf = useLiftName();
  const navigation = useStackNavigation();
  const { movements, repsOfMovements, sides } = COMPLEXES[complexId];
  const variation = nextPositionOf(useCoachState(), complexId)?.variation;
  const roundS = complexRoundSeconds(complexId, variation);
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
            leading={<LiftThumbnail liftId={liftId} />}
            title={nameOf(liftId)}
            value={repsOfMovements && formatAmount(liftId, repShareOf(complexId, liftId))}
            detail={exerciseOf(liftId).cues[0]}
            onPress={() => navigation.push('LiftGuide', { liftId })}
          />
        ))}
      </List>
    </>
  );
}
