import { adviseToday, EASY_CARDIO_MINUTES, nextDay, prescribe } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { useStartTraining } from '@/features/session/useStartTraining';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSize, nameDay } from '@/i18n/describe';

type AdviceSheetProps = { onClose: () => void };

export function AdviceSheet({ onClose }: AdviceSheetProps): ReactNode {
  const start = useStartTraining();
  const { coach, today, readiness, open } = useTraining(state => state);
  const advice = adviseToday(coach, {
    today,
    readiness: readiness.score,
    hasUnfinishedSession: open !== null,
  });
  const day = nextDay(coach);
  const facts = {
    day: nameDay(day),
    size: describeSize(prescribe(coach, day)),
    score: readiness.score ?? '—',
    minutes: EASY_CARDIO_MINUTES,
  };

  function follow(): void {
    onClose();
    if (advice === 'easy_cardio') start.cardio(EASY_CARDIO_MINUTES);
    else if (advice !== 'rest_done' && advice !== 'rest_tired') start.session();
  }

  return (
    <Sheet
      title={t(`home.advice.${advice}.title`, facts)}
      text={t(`home.advice.${advice}.reason`, facts)}
      onClose={onClose}
    >
      <Button label={t(`home.advice.${advice}.action`)} onPress={follow} />
    </Sheet>
  );
}
