import { planToday, type Today } from '@rung/domain';
import { useSituation } from '@/hooks/useSituation';
import { useCoachState } from '@/hooks/useUserContext';

export function useTodaysPlan(): Today {
  return planToday(useCoachState(), useSituation());
}
