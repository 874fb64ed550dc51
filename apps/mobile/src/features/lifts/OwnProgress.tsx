import {
  changedLifts,
  guideToVariation,
  isComplex,
  liftOf,
  nextPositionOf,
  openOffers,
  type LiftId,
} from '@rung/domain';
import { Card, List, Row, Section, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { ChangedLifts } from '@/features/offers/ChangedLifts';
import { OfferList } from '@/features/offers/OfferList';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeNext, describePerformance } from '@/i18n/describe';
import { formatDay } from '@/i18n/format';
import { LiftChanges } from './LiftChanges';
import { LiftLadder } from './LiftLadder';

type OwnProgressProps = { liftId: LiftId };

export function OwnProgress({ liftId }: OwnProgressProps): ReactNode {
  const today = useToday();
  const coach = useCoachState();
  const {
    records,
    profile: { unit },
  } = coach;
  const position = nextPositionOf(coach, liftId);
  const variation = guideToVariation(liftId, position?.variation);
  const recent = [...(records[liftId]?.recent ?? [])].reverse();
  const measure = t(`sets.units.${liftOf(liftId).measure}`);

  return (
    <>
      <Section title={t('guide.ladder')}>
        <OfferList offers={openOffers(coach, [liftId])} />
        <ChangedLifts liftIds={changedLifts(coach).filter(changed => changed === liftId)} />
        <Card>
          {position ? (
            <>
              <Text variant="label">{describeNext(liftId, position, unit)}</Text>
              {variation && <Text variant="small">{t('plan.variation', variation)}</Text>}
              <LiftLadder liftId={liftId} position={position} />
            </>
          ) : (
            <Text variant="small" tone="quiet">
              {t('guide.noLadder')}
            </Text>
          )}
        </Card>
        <LiftChanges liftId={liftId} />
      </Section>
      {recent.length > 0 && (
        <Section title={t('guide.recent')}>
          <List>
            {recent.map((performance, index) => (
              <Row
                key={index}
                title={formatDay(performance.date, today)}
                value={
                  isComplex(liftId) ? undefined : `${performance.amounts.join(', ')} ${measure}`
                }
                detail={describePerformance(liftId, performance, unit)}
              />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}
