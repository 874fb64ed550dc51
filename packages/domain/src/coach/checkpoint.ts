import { dequal } from 'dequal/lite';
import { omit, pick } from '../catalogue/byLift.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { inHistoryOrder, isSession, type Entry } from '../history/entry.ts';
import { mergeRecords } from '../progress/liftRecord.ts';
import { isRoutineChange, routinesAfter, type RoutineChange } from '../routines/saved.ts';
import { replay } from './replay.ts';
import type { Report } from './report.ts';
import type { CoachState, ReplayState } from './state.ts';

// The replay is stored by the month, so that a correction replays only the months that it affects.
// The phone and the server each walk their months in order: a month whose checkpoint is missing or
// not current is replayed, and `applyCheckpoint` then takes the coach to the next.

/** Raise this with any change to what a replay gives. Every stored replay is then rebuilt. */
export const RULES_VERSION = 3;

/** What one month of history did to the coach. It leaves out the lifts that the month did not touch. */
export type Checkpoint = {
  rulesVersion: number;
  liftIds: LiftId[];
  before: ReplayState;
  /** Its records, notes and own lifts are those of this month alone. */
  after: CoachState;
  /** Routines are large and seldom change, so a month holds these, and `after` has none. */
  routineChanges: RoutineChange[];
};

export type MonthReplay = { checkpoint: Checkpoint; reports: Report[] };

function liftsTouchedBy(entry: Entry): LiftId[] {
  if (isSession(entry)) return entry.sets.map(set => set.liftId);
  if (entry.kind === 'take_up_lift' && entry.earnedWith) return [entry.liftId, entry.earnedWith];
  return 'liftId' in entry ? [entry.liftId] : [];
}

function limitedTo(coach: CoachState, liftIds: LiftId[]): ReplayState {
  const {
    records: _records,
    liftNotes,
    ownLifts: _liftNotes,
    ownLifts: _ownLifts,
    routines: _routines,
    ...state
  } = coach;
  return { ...state, lifts: pick(state.lifts, liftIds) };
}

/** Whether replaying the month from this coach would give what the checkpoint holds already. */
export function isCheckpointCurrent(checkpoint: Checkpoint, coach: CoachState): boolean {
  return (
    checkpoint.rulesVersion === RULES_VERSION &&
    dequal(checkpoint.before, limitedTo(coach, checkpoint.liftIds))
  );
}

/** Replays entries that come after all the others of their month. `coach` stands just before them. */
export function extendMonth(
  checkpoint: Checkpoint,
  coach: CoachState,
  entries: Entry[],
): MonthReplay {
  const touched = [...new Set(entries.flatMap(liftsTouchedBy))];
  const newLiftIds = touched.filter(liftId => !checkpoint.liftIds.includes(liftId));
  const liftIds = [...checkpoint.liftIds, ...newLiftIds];

  const before = {
    ...checkpoint.before,
    lifts: { ...checkpoint.before.lifts, ...pick(coach.lifts, newLiftIds) },
  };
  const { records, liftNotes, ownLifts } = checkpoint.after;
  const start = { ...limitedTo(coach, liftIds), records, liftNotes, ownLifts, routines: [] };
  const { coach: replayed, reports } = replay(start, entries);
  const after = { ...replayed, routines: [] };
  const routineChanges = [
    ...checkpoint.routineChanges,
    ...entries.filter(isRoutineChange).sort(inHistoryOrder),
  ];
  return {
    checkpoint: { rulesVersion: RULES_VERSION, liftIds, before, after, routineChanges },
    reports,
  };
}

export function replayMonth(coach: CoachState, entries: Entry[]): MonthReplay {
  const before = limitedTo(coach, []);
  const empty = {
    rulesVersion: RULES_VERSION,
    liftIds: [],
    before,
    after: { ...before, records: {}, liftNotes: {}, ownLifts: {}, routines: [] },
    routineChanges: [],
  };
  return extendMonth(empty, coach, entries);
}

/** The coach at the end of a month, from the coach at its start. */
export function applyCheckpoint(
  coach: CoachState,
  { liftIds, after, routineChanges }: Checkpoint,
): CoachState {
  return {
    ...after,
    lifts: { ...omit(coach.lifts, liftIds), ...after.lifts },
    records: mergeRecords(coach.records, after.records),
    liftNotes: { ...coach.liftNotes, ...after.liftNotes },
    ownLifts: { ...coach.ownLifts, ...after.ownLifts },
    routines: routineChanges.reduce(routinesAfter, coach.routines),
  };
}
