import type { ByLift } from '../catalogue/byLift.ts';
import type { Choice, ChoiceDetails } from '../history/choice.ts';
import { inHistoryOrder, isChoice, isReplayed, type Entry } from '../history/entry.ts';
import { isEmptySession } from '../history/session.ts';
import { isProfileComplete, type Profile } from '../profile.ts';
import { mergeRecords, recordOf, type LiftRecord } from '../progress/liftRecord.ts';
import { afterChoice } from './afterChoice.ts';
import { afterSession } from './afterSession.ts';
import { isLibraryChange, withLibraryChange } from './library.ts';
import { reportSession, type Report } from './report.ts';
import { reportBasisOf } from './reportBasis.ts';
import { INITIAL_COACH_STATE, type CoachState, type ReplayState } from './state.ts';

export type Replay = { coach: CoachState; reports: Report[] };

function recordsIn({ lifts }: Report): ByLift<LiftRecord> {
  const records: ByLift<LiftRecord> = {};
  for (const lift of lifts) records[lift.liftId] = recordOf(lift.performance, lift.outcome);
  return records;
}

/**
 * Takes the coach through entries that come after all it has seen. Unfinished sessions wait.
 * A caller that keeps reports can hand in a `reportOf` that looks them up.
 */
export function replay(start: CoachState, entries: Entry[], reportOf = reportSession): Replay {
  let state: ReplayState = start;
  const reports: Report[] = [];
  const ordered = entries.filter(isReplayed).sort(inHistoryOrder);

  for (const entry of ordered) {
    if (isChoice(entry)) {
      state = afterChoice(state, entry);
    } else if (!isEmptySession(entry)) {
      const report = reportOf(reportBasisOf(state, entry), entry);
      state = afterSession(state, report, entry);
      reports.push(report);
    }
  }
  const records = reports.map(recordsIn).reduce(mergeRecords, start.records);
  const lastEntryAt = ordered.at(-1)?.at ?? start.lastEntryAt;
  const coach: CoachState = { ...start, ...state, lastEntryAt, records };
  return { coach: ordered.filter(isLibraryChange).reduce(withLibraryChange, coach), reports };
}

/** The coach as it would be if the user made this choice now. */
export function withChoice(coach: CoachState, details: ChoiceDetails): CoachState {
  return replay(coach, [{ ...details, id: 'preview', at: coach.lastEntryAt + 1 }]).coach;
}

/** The profile that these choices add up to. Null until the opening questions are answered. */
export function profileFrom(choices: Choice[]): Profile | null {
  const { profile } = replay(INITIAL_COACH_STATE, choices).coach;
  return isProfileComplete(profile) ? profile : null;
}
