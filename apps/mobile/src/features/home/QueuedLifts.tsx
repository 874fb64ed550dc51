import {
  EASY_CARDIO_MINUTES,
  isRoutineDay,
  MOST_WEEKLY_GROWTH_PERCENT,
  scheduledRoutines,
  shareOfRepsKept,
  type Today,
  type TrainingDay,
} from '@rung/domain';
import { Button, Section, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { skipQueuedDay } from '@/application/choices';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TargetList } from '@/features/lifts/TargetList';
import { LighterBellNote } from '@/features/offers/LighterBellNote';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useProfile, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameDay } from '@/i18n/describe';

function describeSkip(day: TrainingDay): string {
  if (isRoutineDay(day)) return t('home.skip.routine');
  return day.isRetest ? t('home.skip.retest') : t('home.skip.text');
}

type QueuedLiftsProps = { plan: Today };

export function QueuedLifts({ plan: { day, dueDate, targets } }: QueuedLiftsProps): ReactNode {
  const isToday = dueDate === useToday();
  const coach = useCoachState();
  const navigation = useStackNavigation();
  const { unit } = useProfile();
  const isTraining = useTraining(({ open }) => open !== null);
  const [isSkipping, setIsSkipping] = useState(false);
  const isOnlyRoutine = scheduledRoutines(coach).length === 1;

  return (
    <Section title={isToday ? t('home.todaysLifts') : t('home.nextLifts')}>
      <TargetList
        targets={targets}
        unit={unit}
        onOpen={liftId => navigation.navigate('LiftGuide', { liftId })}
      />
      {!isRoutineDay(day) && day.week === 1 && <LighterBellNote coach={coach} />}
      {day.isLighter && (
        <Text variant="small" tone="quiet">
          {t('home.lighter')}
        </Text>
      )}
      {shareOfRepsKept(coach, day) < 1 && (
        <Text variant="small" tone="quiet">
          {t('home.slowerGrowth', { percent: MOST_WEEKLY_GROWTH_PERCENT })}
        </Text>
      )}
      {day.isEasy && (
        <Text variant="small" tone="quiet">
          {t('home.easyDay', { minutes: EASY_CARDIO_MINUTES })}
        </Text>
      )}
      {!isTraining && !isOnlyRoutine && (
        <Button label={t('home.skip.open')} variant="link" onPress={() => setIsSkipping(true)} />
      )}
      {isSkipping && (
        <ConfirmSheet
          title={t('home.skip.title', { day: nameDay(day) })}
          text={describeSkip(day)}
          confirmLabel={t('home.skip.confirm')}
          onConfirm={skipQueuedDay}
          onClose={() => setIsSkipping(false)}
        />
      )}
    </Section>
  );
}
