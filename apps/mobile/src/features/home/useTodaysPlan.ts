import { planToday, type Today } from '@rung/domain';
import { situationOf } from '@/application/today';
import { useTraining } from '@/hooks/useUserContext';

export function useTodaysPlan(): Today {
  const state = useTraining(all => all);
  return planToday(state.coach, situationOf(state));
}
