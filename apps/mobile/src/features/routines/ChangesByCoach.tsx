import { liftName, lowerCaseName, prescribe, type TrainingDay } from '@rung/domain';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type ChangesByCoachProps = { day: TrainingDay };

/** Names each lift that the user wrote and will not get. */
export function ChangesByCoach({ day }: ChangesByCoachProps): ReactNode {
  const coach = useCoachState();
  const targets = prescribe(coach, day);

  return day.items.map(({ liftId }) => {
    const target = targets.find(({ programLiftId }) => programLiftId === liftId);
    if (target?.liftId === liftId) return null;
    return (
      <Text key={liftId} variant="small" tone="quiet">
        {target
          ? t('routines.replaced', {
              lift: liftName(coach, target.liftId),
              written: lowerCaseName(coach, liftId),
            })
          : t('routines.leftOut', { lift: liftName(coach, liftId) })}
      </Text>
    );
  });
}
