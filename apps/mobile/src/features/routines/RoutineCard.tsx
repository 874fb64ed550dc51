import { scheduledRoutines, type Routine } from '@rung/domain';
import { Card, Tag, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';

/** As many as fit in one row on the smallest phone. */
const MOST_FIGURES = 3;

type RoutineCardProps = { routine: Routine };

export function RoutineCard({ routine }: RoutineCardProps): ReactNode {
  const coach = useCoachState();
  const today = useToday();
  const turn = scheduledRoutines(coach).indexOf(routine) + 1;
  const lastDate = coach.routinesDone.find(({ id }) => id === routine.id)?.date;

  return (
    <Card isHero>
      <Text role="heading" variant="title">
        {routine.name}
      </Text>
      <View className="flex-row gap-3">
        {routine.lifts.slice(0, MOST_FIGURES).map(({ liftId }) => (
          <LiftThumbnail key={liftId} liftId={liftId} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {turn > 0 ? (
          <Tag isAccented label={turn === 1 ? t('routines.isNext') : t('routines.isScheduled')} />
        ) : (
          <Tag label={t('home.routine')} />
        )}
        {lastDate && <Tag label={t('routines.lastDone', { day: formatDay(lastDate, today) })} />}
      </View>
    </Card>
  );
}
