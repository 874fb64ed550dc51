import type { Choice } from '../history/choice.ts';
import { inHistoryOrder, isChoice, type Entry } from '../history/entry.ts';
import { isEmptySession } from '../history/session.ts';
import { isProfileComplete, type Profile } from '../profile.ts';
import { afterChoice } from './afterChoice.ts';
import { afterSession } from './afterSession.ts';
import { reportSession, type Report } from './report.ts';
import { NEW_COACH, type Coach } from './state.ts';

export type Replay = { coach: Coach; reports: Report[] };

/** Takes the coach through entries that come after all it has seen. Unfinished sessions wait. */
export function replay(start: Coach, entries: Entry[]): Replay {
  let coach = start;
  const reports: Report[] = [];
  const ordered = [...entries].sort(inHistoryOrder);

  for (const entry of ordered) {
    if (isChoice(entry)) {
      coach = afterChoice(coach, entry);
    } else if (entry.endedAt !== null && !isEmptySession(entry)) {
      const report = reportSession(coach, entry);
      coach = afterSession(coach, report);
      reports.push(report);
    }
  }
  return { coach: { ...coach, lastEntryAt: ordered.at(-1)?.at ?? coach.lastEntryAt }, reports };
}

/** The profile that these choices add up to. Null until the opening questions are answered. */
export function profileFrom(choices: Choice[]): Profile | null {
  const { profile } = replay(NEW_COACH, choices).coach;
  return isProfileComplete(profile) ? profile : null;
}
