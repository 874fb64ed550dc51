// Work that waits for the user's rating. What a timer has run becomes sets only then.

import { entriesOf, type LiftId, type Session, type SetLog } from '@rung/domain';
import type { OpenSession, Timer } from '@/types/session';

/** The timer of a hold, whether it is running or has ended. */
export function workTimer({ progress: { timer } }: OpenSession): Timer | null {
  return timer?.kind === 'rest' ? null : timer;
}

export function liftOnTheClock(open: OpenSession): LiftId | null {
  return (open.progress.block ?? workTimer(open))?.liftId ?? null;
}

export function liftsWithUnloggedWork(open: OpenSession): LiftId[] {
  const running = liftOnTheClock(open);
  const unconfirmed = entriesOf(open.progress.timedSets)
    .filter(([, sets]) => sets > 0)
    .map(([liftId]) => liftId);
  return running ? [running, ...unconfirmed] : unconfirmed;
}

export function hasUnloggedWork(open: OpenSession): boolean {
  return liftsWithUnloggedWork(open).length > 0;
}

export function unratedSets({ sets }: Session): SetLog[] {
  return sets.filter(({ effort }) => effort === 'unrated');
}

export function isLoggedAndRated(open: OpenSession): boolean {
  return !hasUnloggedWork(open) && unratedSets(open.session).length === 0;
}
