import {
  applyCheckpoint,
  extendMonth,
  INITIAL_COACH_STATE,
  isCheckpointCurrent,
  monthOf,
  replay,
  replayMonth,
  RULES_VERSION,
  type Checkpoint,
  type CoachState,
  type Entry,
  type Month,
  type MonthReplay,
} from '@rung/domain';
import { entriesIn, monthsOf } from './indexes';
import type { UserStorage } from './schema';

/** Null while the stored replay is out of date. */
function readCoachState(storage: UserStorage): CoachState | null {
  const stored = storage.get('coachState');
  return stored?.rulesVersion === RULES_VERSION ? stored.coach : null;
}

/** Call before a month changes. If the app dies before `updateReplay`, the next start runs that. */
export function invalidateMonth(storage: UserStorage, month: Month): void {
  storage.remove('coachState');
  storage.remove(`checkpoint/${month}`);
}

/** The checkpoint goes last, because it vouches for the reports. */
function saveMonth(storage: UserStorage, month: Month, { checkpoint, reports }: MonthReplay): void {
  storage.set(`reports/${month}`, reports);
  storage.set(`checkpoint/${month}`, checkpoint);
}

function saveCoachState(storage: UserStorage, coach: CoachState): void {
  storage.set('coachState', { rulesVersion: RULES_VERSION, coach });
}

function updateMonth(storage: UserStorage, month: Month, coach: CoachState): Checkpoint {
  const stored = storage.get(`checkpoint/${month}`);
  if (stored && isCheckpointCurrent(stored, coach)) return stored;

  const replayed = replayMonth(coach, entriesIn(storage, month));
  saveMonth(storage, month, replayed);
  return replayed.checkpoint;
}

/** Brings the stored replay up to date. When it already is, this reads one value. */
export function updateReplay(storage: UserStorage): CoachState {
  const current = readCoachState(storage);
  if (current) return current;

  let coach = INITIAL_COACH_STATE;
  for (const month of monthsOf(storage)) {
    coach = applyCheckpoint(coach, updateMonth(storage, month, coach));
  }
  saveCoachState(storage, coach);
  return coach;
}

/**
 * Has `write` store an entry. One that comes after all the others is replayed at once and alone,
 * so that finishing a session costs the same after ten years. Any other waits for `updateReplay`.
 */
export function writeAndReplay(storage: UserStorage, entry: Entry, write: () => void): void {
  const month = monthOf(entry.at);
  const coach = readCoachState(storage);
  const checkpoint = storage.get(`checkpoint/${month}`);
  invalidateMonth(storage, month);
  write();
  if (!coach || entry.at <= coach.lastEntryAt) return;

  const added = checkpoint ? extendMonth(checkpoint, coach, [entry]) : replayMonth(coach, [entry]);
  const earlierReports = storage.get(`reports/${month}`) ?? [];
  saveMonth(storage, month, { ...added, reports: [...earlierReports, ...added.reports] });
  saveCoachState(storage, replay(coach, [entry]).coach);
}
