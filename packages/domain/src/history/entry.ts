import type { Choice } from './choice.ts';
import type { Session } from './session.ts';

/** The history is these and nothing else. All that the coach knows is a replay of them. */
export type Entry = Session | Choice;

export function isChoice(entry: Entry): entry is Choice {
  return 'kind' in entry;
}

export function isSession(entry: Entry): entry is Session {
  return !isChoice(entry);
}

/** Orders by time and then id, so that every phone replays the same history the same way. */
export function inHistoryOrder(a: Entry, b: Entry): number {
  return a.at - b.at || (a.id < b.id ? -1 : 1);
}

/** A session in progress is not. */
export function isReplayed(entry: Entry): boolean {
  return isChoice(entry) || entry.endedAt !== null;
}
