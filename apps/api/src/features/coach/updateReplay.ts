import {
  applyCheckpoint,
  INITIAL_COACH_STATE,
  isCheckpointCurrent,
  isSession,
  joinCheckpoints,
  monthOf,
  replayMonth,
  RULES_VERSION,
  type CoachState,
} from '@rung/domain';
import type { Database, Transaction } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import { createConcurrencyLimiter } from '../../rateLimits/concurrencyLimiter.ts';
import { getUser, lockUser } from '../accounts/users.ts';
import { readEntriesInParts, readMonths, type MonthRevision } from '../history/months.ts';
import {
  findCoachState,
  findMonth,
  saveCoachState,
  saveMonth,
  toReportRows,
  type CoachStateRow,
  type ReportRow,
} from './storedReplay.ts';
import type { MonthStart } from './tables.ts';

/** A user's history as it stood at one revision. */
type Snapshot = { userId: string; revision: number };

const START_OF_HISTORY: MonthStart = { month: monthOf(0), coach: INITIAL_COACH_STATE };

/**
 * Nothing is locked while a month is read and replayed, so a sync may change the history meanwhile.
 * What was replayed is then out of date, and is not saved. Returns whether it was.
 */
function saveIfUnchanged(
  db: Database,
  { userId, revision }: Snapshot,
  save: (transaction: Transaction) => Promise<void>,
): Promise<boolean> {
  return inTransaction(db, async transaction => {
    const user = await lockUser(transaction, userId);
    if (user.revision !== revision) return false;
    await save(transaction);
    return true;
  });
}

/** Returns the coach at the end of the month, or null if the history has changed meanwhile. */
async function updateMonth(
  db: Database,
  snapshot: Snapshot,
  { month, revision }: MonthRevision,
  coach: CoachState,
): Promise<CoachState | null> {
  const { userId } = snapshot;
  const stored = await findMonth(db, userId, month);
  if (stored?.revision === revision && isCheckpointCurrent(stored.checkpoint, coach)) {
    return applyCheckpoint(coach, stored.checkpoint);
  }

  let { checkpoint } = replayMonth(coach, []);
  let after = coach;
  const reportRows: ReportRow[] = [];
  for await (const entries of readEntriesInParts(db, userId, month)) {
    const { checkpoint: ofPart, reports } = replayMonth(after, entries);
    checkpoint = joinCheckpoints(checkpoint, ofPart);
    after = applyCheckpoint(after, ofPart);
    reportRows.push(...toReportRows(userId, entries.filter(isSession), { coach: after, reports }));
  }
  const isSaved = await saveIfUnchanged(db, snapshot, transaction =>
    saveMonth(transaction, { userId, month, revision, checkpoint }, reportRows),
  );
  return isSaved ? after : null;
}

function whereToStart(stored: CoachStateRow | undefined, months: MonthRevision[]): MonthStart {
  if (!stored) return START_OF_HISTORY;
  const hasEarlierMonthChanged = months.some(
    ({ month, revision }) => month < stored.latestMonthStart.month && revision > stored.revision,
  );
  return hasEarlierMonthChanged ? START_OF_HISTORY : stored.latestMonthStart;
}

/** If a sync overtakes it, it starts again, and keeps the months that still hold. */
async function replayChanges(db: Database, userId: string): Promise<CoachState> {
  // The revision comes first. A sync that discards the stored state then shows as a change to it.
  const { revision } = await getUser(db, userId);
  const stored = await findCoachState(db, userId);
  if (stored?.revision === revision) return stored.state;

  const snapshot = { userId, revision };
  const months = await readMonths(db, userId);
  const start = whereToStart(stored, months);
  let latestMonthStart = start;
  let { coach } = start;
  for (const current of months.filter(({ month }) => month >= start.month)) {
    latestMonthStart = { month: current.month, coach };
    const after = await updateMonth(db, snapshot, current, coach);
    if (!after) return replayChanges(db, userId);
    coach = after;
  }

  const row = { ...snapshot, rulesVersion: RULES_VERSION, state: coach, latestMonthStart };
  const isSaved = await saveIfUnchanged(db, snapshot, transaction =>
    saveCoachState(transaction, row),
  );
  return isSaved ? coach : replayChanges(db, userId);
}

/** Of several requests that arrive together, the first replays and the others find it done. */
const inTurn = createConcurrencyLimiter(1);

/** Brings the stored replay up to date, a month at a time. When it already is, this only reads. */
export function updateReplay(db: Database, userId: string): Promise<CoachState> {
  return inTurn(userId, () => replayChanges(db, userId));
}
