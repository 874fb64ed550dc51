import { NEW_COACH, replay, type Coach, type Report } from '@rung/domain';
import { entriesIn, monthsOf } from './indexes';
import type { Month, UserShelf } from './schema';

// The replay is stored month by month, and a change replays only from its own month onward.
// So finishing a session costs the same after ten years as after ten weeks.

/** Call before the history changes. If the app dies before the replay, the next start does it. */
export function markStale(shelf: UserShelf, month: Month): void {
  const staleFrom = shelf.get('staleFrom');
  if (staleFrom === null || month < staleFrom) shelf.set('staleFrom', month);
}

/** The latest stored coach that is still good, and the months that come after it. */
function lastCheckpoint(shelf: UserShelf): { coach: Coach; laterMonths: Month[] } {
  const months = monthsOf(shelf);
  const staleFrom = shelf.get('staleFrom');
  const goodMonths = months.filter(month => staleFrom === null || month < staleFrom);
  for (const month of goodMonths.reverse()) {
    const coach = shelf.get(`coach/${month}`);
    if (coach) return { coach, laterMonths: months.filter(later => later > month) };
  }
  return { coach: NEW_COACH, laterMonths: months };
}

/** Brings the replay up to date. When it already is, no session is read. */
export function currentCoach(shelf: UserShelf): Coach {
  const checkpoint = lastCheckpoint(shelf);
  let { coach } = checkpoint;
  for (const month of checkpoint.laterMonths) {
    const replayed = replay(coach, entriesIn(shelf, month));
    coach = replayed.coach;
    shelf.set(`reports/${month}`, replayed.reports);
    shelf.set(`coach/${month}`, coach);
  }
  shelf.remove('staleFrom');
  return coach;
}

export function reportsIn(shelf: UserShelf, month: Month): Report[] {
  const stored = shelf.get(`reports/${month}`);
  if (stored) return stored;
  markStale(shelf, month);
  currentCoach(shelf);
  return shelf.get(`reports/${month}`) ?? [];
}
