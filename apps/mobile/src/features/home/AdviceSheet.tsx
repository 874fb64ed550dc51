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
import { describeSize } from '@/i18n/describe';
import { nameToday } from '@/i18n/withoutBell';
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

function reasonFor(
  { advice, day, isWithoutBell }: Today,
  facts: { day: string; size: string },
): string {
  const isDue = advice === 'training_day' || advice === 'first_session' || advice === 'no_program';
  if (isWithoutBell && isDue) return t('plan.noBell.reason', facts);
  if (advice === 'training_day' && isRoutineDay(day)) return t('home.nextRoutine', facts);
  return t(`home.advice.${advice}.reason`, facts);
}

type AdviceSheetProps = { plan: Today; onClose: () => void };

export function AdviceSheet({ plan, onClose }: AdviceSheetProps): ReactNode {
  const { advice, targets } = plan;
  const act = useTodayAction();
  const weighed = useWhatWasWeighed();
  const { main, alternative } = ACTIONS_FOR_ADVICE[advice];
  const facts = { day: nameToday(plan), size: describeSize(targets), minutes: EASY_CARDIO_MINUTES };
  const reason = reasonFor(plan, facts);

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
