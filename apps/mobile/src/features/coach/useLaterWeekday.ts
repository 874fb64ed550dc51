import { dayToAdapt } from '@rung/domain';
import dayjs from 'dayjs';
import { situationOf } from '@/application/today';
import { useToday, useTraining } from '@/hooks/useUserContext';

/** The name of the day that adapting would change, or null when that is today. */
export function useLaterWeekday(): string | null {
  const date = useTraining(state => dayToAdapt(state.coach, situationOf(state)));
  return date === useToday() ? null : dayjs(date).format('dddd');
}
