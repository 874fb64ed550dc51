import { COMPLEXES, EXERCISES, type ComplexId } from '@rung/domain';
import { Card, List, Row, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { LiftThumbnail } from '@/components/figure/LiftThumbnail';
import { useStack } from '@/hooks/useStack';
import { t } from '@/i18n';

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
            leading={<LiftThumbnail liftId={liftId} />}
            title={EXERCISES[liftId].name}
            detail={EXERCISES[liftId].cues[0]}
            onPress={() => stack.push('LiftGuide', { liftId })}
          />
        ))}
      </List>
    </>
  );
}
