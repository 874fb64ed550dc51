import { nameInSentence, swapBackChoice, type LiftId } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { choose } from '@/application/choices';
import { notify } from '@/application/notices';
import type { Action } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type SwapBackRowProps = { programLiftId: LiftId; onChange: (action: Action) => void };

/** Ends a swap that was made for good. */
export function SwapBackRow({ programLiftId, onChange }: SwapBackRowProps): ReactNode {
  const coach = useCoachState();
  const lift = nameInSentence(coach, programLiftId);
  const other = nameInSentence(coach, coach.swaps[programLiftId] ?? programLiftId);

  const swapBack: Action = context => {
    choose(context, swapBackChoice(coach, programLiftId));
    notify(context, t('plan.swap.back.done', { lift }));
  };

  return (
    <Row
      icon="refresh-cw"
      title={t('plan.swap.back.title', { lift })}
      detail={t('plan.swap.back.detail', { other })}
      onPress={() => onChange(swapBack)}
    />
  );
}
