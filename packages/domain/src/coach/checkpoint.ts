import { dequal } from 'dequal/lite';
import { liftIdsIn, omit, pick, type ByLift } from '../catalogue/byLift.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { inHistoryOrder, isSession, type Entry } from '../history/entry.ts';
import { mergeRecords, type LiftRecord } from '../progress/liftRecord.ts';
import {
  EMPTY_LIBRARY,
  isLibraryChange,
  withLibraryChange,
  type LibraryChange,
} from './library.ts';
import { replay } from './replay.ts';
import { reportSession, type Report } from './report.ts';
import type { CoachState, ReplayState } from './state.ts';

// The replay is stored by the month, so that a correction replays only the months that it affects.
// The phone and the server each walk their months in order: a month whose checkpoint is missing or
// not current is replayed, and `applyCheckpoint` then takes the coach to the next.

/** Raise this with any change to what a replay gives. Every stored replay is then rebuilt. */
export const RULES_VERSION = 4;

/** What a stretch of history did to the coach. It leaves out the lifts that it did not touch. */
export type Checkpoint = {
  rulesVersion: number;
  liftIds: LiftId[];
  before: ReplayState;
  after: ReplayState;
  /** Those of this stretch alone. */
  records: ByLift<LiftRecord>;
  libraryChanges: LibraryChange[];
};

export type MonthReplay = { checkpoint: Checkpoint; reports: Report[] };

function liftsTouchedBy(entry: Entry, { lifts, beforeOffers }: CoachState): LiftId[] {
  if (isSession(entry)) return entry.sets.map(set => set.liftId);
  if (entry.kind === 'start_program') return liftIdsIn(beforeOffers);
  if (!('liftId' in entry)) return [];
  return [
    entry.liftId,
    'earnedWith' in entry ? entry.earnedWith : undefined,
    'inPlaceOf' in entry ? entry.inPlaceOf : undefined,
    lifts[entry.liftId]?.undo?.swap?.inPlaceOf,
  ].filter(liftId => liftId !== undefined);
}

function limitedTo(coach: CoachState, liftIds: LiftId[]): ReplayState {
  const { records, routines, ownLifts, liftNotes, ...state } = coach;
  return { ...state, lifts: pick(state.lifts, liftIds), swaps: pick(state.swaps, liftIds) };
}

/** A state that is limited to some lifts, with the other lifts as they stand in `others`. */
function filledIn(limited: ReplayState, liftIds: LiftId[], others: ReplayState): ReplayState {
  return {
    ...limited,
    lifts: { ...omit(others.lifts, liftIds), ...limited.lifts },
    swaps: { ...omit(others.swaps, liftIds), ...limited.swaps },
  };
}

/** Whether replaying its stretch from this coach would give what the checkpoint holds already. */
export function isCheckpointCurrent(checkpoint: Checkpoint, coach: CoachState): boolean {
  return (
    checkpoint.rulesVersion === RULES_VERSION &&
    dequal(checkpoint.before, limitedTo(coach, checkpoint.liftIds))
  );
}

export function replayMonth(
  coach: CoachState,
  entries: Entry[],
  reportOf = reportSession,
): MonthReplay {
  const liftIds = [...new Set(entries.flatMap(entry => liftsTouchedBy(entry, coach)))];
  const before = limitedTo(coach, liftIds);
  const replayed = replay({ ...before, ...EMPTY_LIBRARY, records: {} }, entries, reportOf);
  const checkpoint = {
    rulesVersion: RULES_VERSION,
    liftIds,
    before,
    after: limitedTo(replayed.coach, liftIds),
    records: replayed.coach.records,
    libraryChanges: entries.filter(isLibraryChange).sort(inHistoryOrder),
  };
  return { checkpoint, reports: replayed.reports };
}

/** The checkpoint of two stretches, one straight after the other. */
export function joinCheckpoints(earlier: Checkpoint, later: Checkpoint): Checkpoint {
  return {
    rulesVersion: RULES_VERSION,
    liftIds: [...new Set([...earlier.liftIds, ...later.liftIds])],
    before: filledIn(earlier.before, earlier.liftIds, later.before),
    after: filledIn(later.after, later.liftIds, earlier.after),
    records: mergeRecords(earlier.records, later.records),
    libraryChanges: [...earlier.libraryChanges, ...later.libraryChanges],
  };
}

/** The coach at the end of a stretch, from the coach at its start. */
export function applyCheckpoint(
  coach: CoachState,
  { liftIds, after, records, libraryChanges }: Checkpoint,
): CoachState {
  return libraryChanges.reduce<CoachState>(withLibraryChange, {
    ...coach,
    ...filledIn(after, liftIds, coach),
    records: mergeRecords(coach.records, records),
  });
}
