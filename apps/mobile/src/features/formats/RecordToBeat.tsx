import { formatAmount, testSecondsOf, timedBestOf, type Target } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate, joinWithDots } from '@/i18n/format';
import { describeTest } from './describeTest';

type RecordToBeatProps = { target: Target | null; loadKg: number };

/** The record for a test's lift, bell and length. Draws nothing for any other target. */
export function RecordToBeat({ target, loadKg }: RecordToBeatProps): ReactNode {
  const { records, profile } = useCoachState();
  const today = useToday();
  const seconds = testSecondsOf(target);
  if (!target || seconds === null) return null;

  const { liftId } = target;
  const best = timedBestOf(records[liftId], loadKg, seconds);
  return (
    <List>
      <Row
        icon="flag"
        iconTone="accent"
        title={
          best
            ? t('formats.record.toBeat', { reps: formatAmount(liftId, best.reps) })
            : t('formats.record.none')
        }
        detail={joinWithDots(
          describeTest(liftId, { seconds, loadKg }, profile.unit),
          best && formatDate(best.date, today),
        )}
      />
    </List>
  );
}
