import { NEW_COACH, replay, type Coach, type Month, type Report } from '@rung/domain';
import { dequal } from 'dequal';
import { entriesIn, monthsOf } from './indexes';
import type { UserShelf } from './schema';

// The replay is stored month by month. A change replays its own month, and the next one only if
// the coach now leaves it differently. So a change costs the same after ten years as after ten weeks.

/** Oldest first. */
function staleMonths(shelf: UserShelf): Month[] {
  return shelf.get('staleMonths') ?? [];
}

/** Call before the history changes. If the app dies before the replay, the next start does it. */
export function markStale(shelf: UserShelf, month: Month): void {
  const stale = staleMonths(shelf);
  if (!stale.includes(month)) shelf.set('staleMonths', [...stale, month].sort());
}

function coachAfter(shelf: UserShelf, month: Month | undefined): Coach {
  if (month === undefined) return NEW_COACH;
  return shelf.get(`coach/${month}`) ?? replayMonth(shelf, month);
}

function replayMonth(shelf: UserShelf, month: Month): Coach {
  const months = monthsOf(shelf);
  const previous = months.findLast(other => other < month);
  const next = months.find(other => other > month);
  const { coach, reports } = replay(coachAfter(shelf, previous), entriesIn(shelf, month));

  if (next && !dequal(coach, shelf.get(`coach/${month}`))) markStale(shelf, next);
  shelf.set(`reports/${month}`, reports);
  shelf.set(`coach/${month}`, coach);
  shelf.set(
    'staleMonths',
    staleMonths(shelf).filter(other => other !== month),
  );
  return coach;
}

/** Brings the replay up to date. When it already is, no session is read. */
export function currentCoach(shelf: UserShelf): Coach {
  const [stale] = staleMonths(shelf);
  if (stale === undefined) return coachAfter(shelf, monthsOf(shelf).at(-1));
  replayMonth(shelf, stale);
  return currentCoach(shelf);
}

export function reportsIn(shelf: UserShelf, month: Month): Report[] {
  const stored = shelf.get(`reports/${month}`);
  if (stored) return stored;
  markStale(shelf, month);
  currentCoach(shelf);
  return shelf.get(`reports/${month}`) ?? [];
}
