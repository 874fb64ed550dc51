import {
  applyCheckpoint,
  groupBy,
  INITIAL_COACH_STATE,
  isCheckpointCurrent,
  joinCheckpoints,
  monthOf,
  replay,
  replayMonth,
  summarizeReport,
  type Checkpoint,
  type CoachState,
  type Entry,
  type Month,
} from '@rung/domain';
import { readCoachState, saveCoachState } from './coachState';
import { entriesIn, monthsOf } from './indexes';
import { readSummaries, saveSummaries, updateReport } from './reports';
import type { UserStorage } from './schema';

function yearOf(month: Month): string {
  return month.slice(0, 4);
}

/** Call before a month changes. If the app dies before `updateReplay`, the next start runs that. */
export function invalidateMonth(storage: UserStorage, month: Month): void {
  storage.remove('coachState');
  storage.remove(`checkpoint/${yearOf(month)}`);
  storage.remove(`checkpoint/${month}`);
}

function updateMonth(storage: UserStorage, month: Month, coach: CoachState): Checkpoint {
  const stored = storage.get(`checkpoint/${month}`);
  if (stored && isCheckpointCurrent(stored, coach)) return stored;

  // A checkpoint vouches for the reports, so none is stored while they change.
  invalidateMonth(storage, month);
  const { checkpoint, reports } = replayMonth(coach, entriesIn(storage, month), (basis, session) =>
    updateReport(storage, basis, session),
  );
  saveSummaries(storage, month, reports.map(summarizeReport));
  storage.set(`checkpoint/${month}`, checkpoint);
  return checkpoint;
}

/** A year has a checkpoint too, so that a correction need not read every month of the others. */
function updateYear(
  storage: UserStorage,
  year: string,
  months: Month[],
  start: CoachState,
): Checkpoint {
  const stored = storage.get(`checkpoint/${year}`);
  if (stored && isCheckpointCurrent(stored, start)) return stored;

  const checkpoints: Checkpoint[] = [];
  let coach = start;
  for (const month of months) {
    const checkpoint = updateMonth(storage, month, coach);
    checkpoints.push(checkpoint);
    coach = applyCheckpoint(coach, checkpoint);
  }
  const joined = checkpoints.reduce(joinCheckpoints);
  storage.set(`checkpoint/${year}`, joined);
  return joined;
}

/**
 * Does `updateReplay`'s work ahead of it, for a caller that pauses between months. Call the result
 * with each of them in order. `updateReplay` must still follow, and checks what was done.
 */
export function replayAhead(storage: UserStorage, months: Month[]): (month: Month) => void {
  let atStartOfYear = INITIAL_COACH_STATE;
  let coach = INITIAL_COACH_STATE;
  return month => {
    storage.remove('coachState');
    coach = applyCheckpoint(coach, updateMonth(storage, month, coach));

    const ofYear = months.filter(other => yearOf(other) === yearOf(month));
    if (month !== ofYear.at(-1)) return;
    // A sync may have added a month meanwhile, which the year's checkpoint must not leave out.
    const stored = monthsOf(storage).filter(other => yearOf(other) === yearOf(month));
    updateYear(storage, yearOf(month), stored, atStartOfYear);
    atStartOfYear = coach;
  };
}

/** Brings the stored replay up to date. When it already is, this reads one value. */
export function updateReplay(storage: UserStorage): CoachState {
  const current = readCoachState(storage);
  if (current) return current;

  let coach = INITIAL_COACH_STATE;
  for (const [year, months] of groupBy(monthsOf(storage), yearOf)) {
    coach = applyCheckpoint(coach, updateYear(storage, year, months, coach));
  }
  saveCoachState(storage, coach);
  return coach;
}

/**
 * Has `write` store an entry. One that comes after all the others is replayed at once and alone,
 * and leaves its month without a checkpoint. Any other waits for `updateReplay`.
 */
export function writeAndReplay(storage: UserStorage, entry: Entry, write: () => void): void {
  const month = monthOf(entry.at);
  const before = readCoachState(storage);
  invalidateMonth(storage, month);
  write();
  if (!before || entry.at <= before.lastEntryAt) return;

  const { coach, reports } = replay(before, [entry], (basis, session) =>
    updateReport(storage, basis, session),
  );
  for (const report of reports) {
    saveSummaries(storage, month, [...readSummaries(storage, month), summarizeReport(report)]);
  }
  saveCoachState(storage, coach);
}

/** Gives the months that are over their checkpoints, so that no correction has to make them all. */
export function checkpointPastMonths(storage: UserStorage): void {
  const lastPast = monthsOf(storage).at(-2);
  if (lastPast === undefined || storage.has(`checkpoint/${lastPast}`)) return;
  invalidateMonth(storage, lastPast);
  updateReplay(storage);
}
