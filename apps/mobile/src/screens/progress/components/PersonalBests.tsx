import { EXERCISE_IDS, LIFTS } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { LoadBell } from '@/components/lifts/LoadBell';
import { useStack } from '@/hooks/useStack';
import { useCoach, useToday } from '@/hooks/useUser';
import { t } from '@/i18n';
import { describeWork } from '@/i18n/describe';
import { dotted, formatDate } from '@/i18n/format';
import { RecordList } from './RecordList';

export function PersonalBests(): ReactNode {
  const stack = useStack();
  const today = useToday();
  const {
    records,
    profile: { unit },
  } = useCoach();
  const rows = EXERCISE_IDS.flatMap(liftId => {
    const best = records[liftId]?.best;
    if (!best || best.amount === 0) return [];
    return (
      <Row
        key={liftId}
        leading={<LoadBell liftId={liftId} loadKg={best.loadKg} unit={unit} height={36} />}
        title={LIFTS[liftId].name}
        detail={dotted(describeWork(liftId, best, unit), formatDate(best.date, today))}
        onPress={() => stack.navigate('LiftGuide', { liftId })}
      />
    );
  });
  return <RecordList title={t('progress.bests')} aside={t('progress.allTime')} rows={rows} />;
}
