import {
  addDays,
  BASELINE_DAYS,
  localDateOf,
  previousEffortOn,
  readinessOf,
  type CoachState,
  type LocalDate,
} from '@rung/domain';
import { openHistory } from '@/data/local/history';
import { readDay, saveDerivedDay } from '@/data/local/rows';
import type { UserStorage } from '@/data/local/schema';
import { checkpointPastMonths, updateReplay } from '@/data/local/storedReplay';
import type { TrainingState } from '@/stores/training';
import type { UserContext } from './context';

type Coaching = Pick<TrainingState, 'today' | 'coach' | 'history' | 'readiness'>;

export function readCoaching(storage: UserStorage, coach: CoachState, today: LocalDate): Coaching {
  const history = openHistory(storage);
  const earlierDays = history.readinessDays(addDays(today, -BASELINE_DAYS), addDays(today, -1));
  const readiness = readinessOf(
    readDay(storage, today),
    earlierDays,
    previousEffortOn(coach, today),
  );
  return { today, coach, history, readiness };
}

/** Brings the replay and today's score up to date, and shows the screens the result. */
export function refresh({ services, storage, training }: UserContext): void {
  const coaching = readCoaching(storage, updateReplay(storage), localDateOf(services.clock.now()));
  training.setState(coaching);

  const day = readDay(storage, coaching.today);
  const { score } = coaching.readiness;
  if (day.score !== score) saveDerivedDay(storage, { ...day, score }, services.clock.now());
}

/** Starts a sync that nobody waits for. */
export function requestSync({ runSync, services }: UserContext): void {
  runSync().catch(services.reportError);
}

/** Follows every change that the user makes to their history. */
export function refreshAndSync(context: UserContext): void {
  refresh(context);
  requestSync(context);
}

/** Follows the app's coming to the front. */
export function catchUp(context: UserContext): void {
  checkpointPastMonths(context.storage);
  refreshAndSync(context);
}
