import {
  ACTIONS_FOR_ADVICE,
  daysBetween,
  EASY_CARDIO_MINUTES,
  isRoutineDay,
  isTrainingDay,
  type Today,
  type TodayAction,
} from '@rung/domain';
import { Button, Tag } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { useCoachState, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSize, nameDay } from '@/i18n/describe';
import { useTodayAction } from './useTodayAction';

function useWhatWasWeighed(): string[] {
  const { profile, lastLiftingDate } = useCoachState();
  const today = useToday();
  const score = useTraining(({ readiness }) => readiness.score);

  return [
    isTrainingDay(profile, today) ? t('home.weighed.trainingDay') : t('home.weighed.otherDay'),
    lastLiftingDate
      ? t('home.weighed.lastLifted', { count: daysBetween(lastLiftingDate, today) })
      : t('home.weighed.neverLifted'),
    score === null ? t('home.weighed.noScore') : t('history.readiness', { score }),
  ];
}

type AdviceSheetProps = { plan: Today; onClose: () => void };

export function AdviceSheet({
  plan: { advice, day, targets },
  onClose,
}: AdviceSheetProps): ReactNode {
  const act = useTodayAction();
  const weighed = useWhatWasWeighed();
  const { main, alternative } = ACTIONS_FOR_ADVICE[advice];
  const facts = { day: nameDay(day), size: describeSize(targets), minutes: EASY_CARDIO_MINUTES };
  const reason =
    advice === 'training_day' && isRoutineDay(day)
      ? t('home.nextRoutine', facts)
      : t(`home.advice.${advice}.reason`, facts);

  function follow(action: TodayAction): void {
    onClose();
    act(action);
  }

  return (
    <Sheet title={t(`home.advice.${advice}.title`, facts)} text={reason} onClose={onClose}>
      <View className="flex-row flex-wrap gap-1.5 pb-1">
        {weighed.map(fact => (
          <Tag key={fact} label={fact} />
        ))}
      </View>
      <Button label={t(`home.actions.${main}.main`)} onPress={() => follow(main)} />
      <Button
        label={t(`home.actions.${alternative}.alternative`)}
        variant="secondary"
        onPress={() => follow(alternative)}
      />
    </Sheet>
  );
}
