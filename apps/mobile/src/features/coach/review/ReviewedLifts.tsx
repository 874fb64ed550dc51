import type { ReviewedLift } from '@rung/contract';
import { liftIdsIn } from '@rung/domain';
import { Button, List, Row, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { withMovements } from '@/i18n/movements';

const SHOWN_AT_FIRST = 4;

const ICONS = {
  rose: { icon: 'trending-up', iconTone: 'positive' },
  stuck: { icon: 'pause', iconTone: 'caution' },
} as const;

type ReviewedLiftsProps = { trend: keyof typeof ICONS; lifts: ReviewedLift[] };

/** Each lift opens its guide, which has its ladder and any offer. */
export function ReviewedLifts({ trend, lifts }: ReviewedLiftsProps): ReactNode {
  const navigation = useStackNavigation();
  const trainedIds = liftIdsIn(useCoachState().records);
  const [showsAll, setShowsAll] = useState(false);
  if (lifts.length === 0) return null;

  const shown = showsAll ? lifts : lifts.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t(`coach.reviews.${trend}`)}>
      <List>
        {shown.map(lift => {
          const liftId = trainedIds.find(id => id === lift.liftId);
          return (
            <Row
              key={lift.liftId}
              {...ICONS[trend]}
              title={lift.name}
              detail={liftId ? withMovements(liftId, lift.text) : lift.text}
              onPress={liftId && (() => navigation.navigate('LiftGuide', { liftId }))}
            />
          );
        })}
      </List>
      {shown.length < lifts.length && (
        <Button
          label={t('coach.reviews.showAll', { lifts: lifts.length })}
          variant="link"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
