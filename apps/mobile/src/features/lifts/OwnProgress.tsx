import {
  changedLifts,
  fullPositionOf,
  isComplex,
  liftOf,
  openOffers,
  positionOf,
  upcomingTargets,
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
import { LiftLadder } from './LiftLadder';

type OwnProgressProps = { liftId: LiftId };

export function OwnProgress({ liftId }: OwnProgressProps): ReactNode {
  const today = useToday();
  const coach = useCoachState();
  const {
    records,
    profile: { unit },
  } = coach;
  const planned = upcomingTargets(coach).find(target => target.liftId === liftId);
  const position = planned ? fullPositionOf(planned) : positionOf(coach, liftId);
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
              <LiftLadder liftId={liftId} position={position} />
            </>
          ) : (
            <Text variant="small" tone="quiet">
              {t('guide.noLadder')}
            </Text>
          )}
        </Card>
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
