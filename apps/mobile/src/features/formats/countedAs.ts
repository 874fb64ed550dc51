import { isTimedBySide, liftOf } from '@rung/domain';
import type { AgendaLift } from '@/application/session/agenda';

/** What a turn of the clock is called: a round, or a set where a round takes two turns. */
export function countedAs({ liftId, target }: AgendaLift): 'rounds' | 'sets' {
  return liftOf(liftId).sides === 2 && isTimedBySide(target?.ranges.format) ? 'sets' : 'rounds';
}
