import { addDays, BASELINE_DAYS, localDateOf, readinessOf, type LocalDate } from '@rung/domain';
import { openHistory } from '@/data/local/history';
import { currentCoach } from '@/data/local/replayed';
import { readDay, writeDay } from '@/data/local/rows';
import type { UserShelf } from '@/data/local/schema';
import type { TrainingState } from '@/stores/training';
import type { UserContext } from './context';

type Coaching = Pick<TrainingState, 'today' | 'coach' | 'history' | 'readiness'>;

export function readCoaching(shelf: UserShelf, today: LocalDate): Coaching {
  const coach = currentCoach(shelf);
  const history = openHistory(shelf);
  const earlierDays = history.readinessDays(addDays(today, -BASELINE_DAYS), addDays(today, -1));
  const readiness = readinessOf(
    readDay(shelf, today),
    earlierDays,
    coach.lastRated?.effort ?? null,
  );
  return { today, coach, history, readiness };
}

/** Shows the screens what storage now holds, as of today. */
export function refresh({ services, shelf, training }: UserContext): void {
  const coaching = readCoaching(shelf, localDateOf(services.clock.now()));
  training.setState(coaching);

  const day = readDay(shelf, coaching.today);
  const { score } = coaching.readiness;
  if (day.score !== score) writeDay(shelf, { ...day, score });
}

export function requestSync({ sync }: UserContext): void {
  sync.setState(({ requests }) => ({ requests: requests + 1 }));
}

/** Follows every change that the user makes to their history. */
export function publish(context: UserContext): void {
  refresh(context);
  requestSync(context);
}
