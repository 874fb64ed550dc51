import {
  formatLoad,
  isRoutineDay,
  type Differences,
  type LiftDifference,
  type Unit,
} from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';
import { withMovements } from '@/i18n/movements';

function describeDifference({ liftId, before, after }: LiftDifference, unit: Unit): string {
  if (!after) return t('history.changes.gone');
  const now = describeDose(liftId, after, unit);
  if (!before) return t('history.changes.new', { now });
  const was = describeDose(liftId, before, unit);
  return now === was
    ? t('history.changes.rest', { now: after.restS, was: before.restS })
    : t('history.changes.dose', { now, was });
}

type DifferenceListProps = { differences: Differences };

export function DifferenceList({
  differences: { lifts, nextDay, takenBack },
}: DifferenceListProps): ReactNode {
  const nameOf = useShortLiftName();
  const { unit } = useProfile();
  return (
    <List>
      {takenBack.map(({ liftId, loadKg }) => (
        <Row
          key={liftId}
          icon="info"
          iconTone="caution"
          title={nameOf(liftId)}
          detail={withMovements(
            liftId,
            t('history.changes.takenBack', { load: formatLoad(liftId, loadKg, unit) }),
          )}
        />
      ))}
      {nextDay && (
        <Row
          title={t('history.changes.nextSession')}
          detail={
            isRoutineDay(nextDay)
              ? nextDay.name
              : t('history.changes.nowDay', { week: nextDay.week, day: nextDay.day })
          }
        />
      )}
      {lifts.map(lift => (
        <Row
          key={lift.liftId}
          title={nameOf(lift.liftId)}
          detail={withMovements(lift.liftId, describeDifference(lift, unit))}
        />
      ))}
      {!nextDay && lifts.length === 0 && <Row icon="equal" title={t('history.changes.none')} />}
    </List>
  );
}
