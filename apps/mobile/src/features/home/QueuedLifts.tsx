import {
  EASY_CARDIO_MINUTES,
  isRoutineDay,
  MOST_WEEKLY_GROWTH_PERCENT,
  planOnDueDate,
  shareOfRepsKept,
  type Today,
  type TrainingDay,
} from '@rung/domain';
import { Section, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { TargetList } from '@/features/lifts/TargetList';
import { LighterBellNote } from '@/features/offers/LighterBellNote';
import { QueueActions } from '@/features/programs/QueueActions';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useProfile, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type DayNotesProps = { day: TrainingDay };

function DayNotes({ day }: DayNotesProps): ReactNode {
  const coach = useCoachState();
  return (
    <>
      {!isRoutineDay(day) && <LighterBellNote coach={coach} day={day} />}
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
    </>
  );
}

type QueuedLiftsProps = { plan: Today };

export function QueuedLifts({ plan }: QueuedLiftsProps): ReactNode {
  const isToday = plan.dueDate === useToday();
  const due = planOnDueDate(useCoachState(), plan);
  const navigation = useStackNavigation();
  const { unit } = useProfile();
  const isTraining = useTraining(({ open }) => open !== null);

  return (
    <Section title={isToday ? t('home.todaysLifts') : t('home.nextLifts')}>
      <TargetList
        targets={due.targets}
        unit={unit}
        onOpen={liftId => navigation.navigate('LiftGuide', { liftId })}
      />
      {!due.isWithoutBell && <DayNotes day={due.day} />}
      {!isTraining && <QueueActions day={plan.day} />}
    </Section>
  );
}
