import { isComplex, liftIdsIn } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeWork } from '@/i18n/describe';
import { formatDate, joinWithDots } from '@/i18n/format';
import { withMovements } from '@/i18n/movements';
import { RecordList } from './RecordList';

export function PersonalBests(): ReactNode {
  const nameOf = useShortLiftName();
  const navigation = useStackNavigation();
  const today = useToday();
  const {
    records,
    profile: { unit },
  } = useCoachState();
  const exerciseIds = liftIdsIn(records).filter(liftId => !isComplex(liftId));
  const rows = exerciseIds.flatMap(liftId => {
    const best = records[liftId]?.best;
    if (!best || best.amount === 0) return [];
    return (
      <Row
        key={liftId}
        leading={<LoadBell liftId={liftId} loadKg={best.loadKg} unit={unit} height={36} />}
        title={nameOf(liftId)}
        detail={withMovements(
          liftId,
          joinWithDots(describeWork(liftId, best, unit), formatDate(best.date, today)),
        )}
        onPress={() => navigation.navigate('LiftGuide', { liftId })}
      />
    );
  });
  return <RecordList title={t('progress.bests')} aside={t('progress.allTime')} rows={rows} />;
}
