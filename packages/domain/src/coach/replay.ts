import { inHistoryOrder, isChoice, type Entry } from '../history/entry.ts';
import { afterChoice } from './afterChoice.ts';
import { afterSession } from './afterSession.ts';
import { reportSession, type Report } from './report.ts';
import type { Coach } from './state.ts';

export type Replay = { coach: Coach; reports: Report[] };

/** Takes the coach through entries that come after all it has seen. Unfinished sessions wait. */
export function replay(start: Coach, entries: Entry[]): Replay {
  let coach = start;
  const reports: Report[] = [];
  const ordered = [...entries].sort(inHistoryOrder);

  for (const entry of ordered) {
    if (isChoice(entry)) {
      coach = afterChoice(coach, entry);
    } else if (entry.endedAt !== null) {
      const report = reportSession(coach, entry);
      coach = afterSession(coach, entry, report);
      reports.push(report);
    }
  }
  return { coach: { ...coach, lastEntryAt: ordered.at(-1)?.at ?? coach.lastEntryAt }, reports };
}
