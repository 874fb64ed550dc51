import { entriesOf, formatAmount } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { LoadBell } from '@/features/lifts/LoadBell';
import { RecordList } from '@/features/progress/RecordList';
import { useLiftName } from '@/hooks/useLiftName';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate, joinWithDots } from '@/i18n/format';
import { describeTest } from './describeTest';

/** The most reps in a time, for each lift, bell and length. */
export function TimedRecords(): ReactNode {
  const nameOf = useLiftName();
  const today = useToday();
  const {
    records,
    profile: { unit },
  } = useCoachState();

  const rows = entriesOf(records).flatMap(([liftId, { timedBests }]) =>
    [...timedBests]
      .sort((a, b) => b.loadKg - a.loadKg || b.seconds - a.seconds)
      .map(best => (
        <Row
          key={`${liftId} ${best.loadKg} ${best.seconds}`}
          leading={<LoadBell liftId={liftId} loadKg={best.loadKg} unit={unit} height={36} />}
          title={nameOf(liftId)}
          value={formatAmount(liftId, best.reps)}
          detail={joinWithDots(describeTest(liftId, best, unit), formatDate(best.date, today))}
        />
      )),
  );
  return <RecordList title={t('formats.record.title')} aside={t('progress.allTime')} rows={rows} />;
}
