import {
  earliestDateToLog,
  isRoutineDay,
  isWithoutBell,
  scheduledRoutines,
  type TrainingDay,
} from '@rung/domain';
import { List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { skipQueuedDay } from '@/application/choices';
import { setWithoutBell } from '@/application/withoutBell';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PastDaySheet } from '@/features/history/PastDaySheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameDay } from '@/i18n/describe';
import { NoBellSheet } from './NoBellSheet';

function describeSkip(day: TrainingDay): string {
  if (isRoutineDay(day)) return t('home.skip.routine');
  return day.isRetest ? t('home.skip.retest') : t('home.skip.text');
}

type QueueActionsProps = { day: TrainingDay };

/** What the user can do about the queued session, other than start it. */
export function QueueActions({ day }: QueueActionsProps): ReactNode {
  const run = useRunAction();
  const coach = useCoachState();
  const today = useToday();
  const [sheet, setSheet] = useState<'pastDay' | 'noBell' | 'skip' | null>(null);
  const earliest = earliestDateToLog(coach, today);
  const hasBell = !isWithoutBell(coach, today);
  const isOnlyRoutine = scheduledRoutines(coach).length === 1;
  const close = (): void => setSheet(null);

  return (
    <>
      <List>
        {earliest && (
          <Row
            icon="calendar"
            iconTone="quiet"
            title={t('plan.pastDay.open')}
            onPress={() => setSheet('pastDay')}
          />
        )}
        {hasBell ? (
          <Row
            icon="person-arms-spread"
            iconTone="quiet"
            title={t('plan.noBell.open')}
            onPress={() => setSheet('noBell')}
          />
        ) : (
          <Row
            icon="weight"
            iconTone="accent"
            title={t('plan.noBell.end')}
            detail={t('plan.noBell.waits', { day: nameDay(day) })}
            onPress={() => run(context => setWithoutBell(context, null))}
          />
        )}
        {hasBell && !isOnlyRoutine && (
          <Row
            icon="skip-forward"
            iconTone="quiet"
            title={t('home.skip.open')}
            onPress={() => setSheet('skip')}
          />
        )}
      </List>
      {sheet === 'pastDay' && earliest && <PastDaySheet earliest={earliest} onClose={close} />}
      {sheet === 'noBell' && <NoBellSheet onClose={close} />}
      {sheet === 'skip' && (
        <ConfirmSheet
          title={t('home.skip.title', { day: nameDay(day) })}
          text={describeSkip(day)}
          confirmLabel={t('home.skip.confirm')}
          onConfirm={skipQueuedDay}
          onClose={close}
        />
      )}
    </>
  );
}
