import { EXERCISE_IDS, LIFTS } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeWork } from '@/i18n/describe';
import { formatDate, joinWithDots } from '@/i18n/format';
import { RecordList } from './RecordList';

export function PersonalBests(): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const {
    records,
    profile: { unit },
  } = useCoachState();
  const rows = EXERCISE_IDS.flatMap(liftId => {
    const best = records[liftId]?.best;
    if (!best || best.amount === 0) return [];
    return (
      <Row
        key={liftId}
        leading={<LoadBell liftId={liftId} loadKg={best.loadKg} unit={unit} height={36} />}
        title={LIFTS[liftId].name}
        detail={joinWithDots(describeWork(liftId, best, unit), formatDate(best.date, today))}
        onPress={() => navigation.navigate('LiftGuide', { liftId })}
      />
    );
  });
  return <RecordList title={t('progress.bests')} aside={t('progress.allTime')} rows={rows} />;
}
