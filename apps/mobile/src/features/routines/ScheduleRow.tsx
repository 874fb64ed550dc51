import { scheduledRoutines } from '@rung/domain';
import { Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ScheduleSheet } from './ScheduleSheet';

type ScheduleRowProps = {
  /** A routine that comes ticked. */
  routineId?: string;
};

export function ScheduleRow({ routineId }: ScheduleRowProps): ReactNode {
  const scheduled = scheduledRoutines(useCoachState());
  const [isOpen, setIsOpen] = useState(false);
  const ids = scheduled.map(({ id }) => id);

  return (
    <>
      <Row
        icon="calendar"
        iconTone="accent"
        title={t('routines.schedule.title')}
        detail={
          scheduled.length > 0
            ? scheduled.map(({ name }) => name).join(', ')
            : t('routines.schedule.open')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScheduleSheet
          initialIds={routineId && !ids.includes(routineId) ? [...ids, routineId] : ids}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
