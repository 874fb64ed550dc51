import { entriesOf } from '../catalogue/byLift.ts';
import { isOwnLift, LIFT_IDS, type LiftId, type OwnLiftId } from '../catalogue/ids.ts';
import { nameKeyOf } from '../catalogue/search.ts';
import { shortLiftName } from '../coach/names.ts';
import type { CoachState } from '../coach/state.ts';

const RECENT_LIFTS = 5;

/** Whether the history, a standing swap or a routine has it. */
export function isLiftInUse({ records, swaps, routines }: CoachState, liftId: LiftId): boolean {
  return (
    liftId in records ||
    Object.values(swaps).includes(liftId) ||
    routines.some(({ lifts }) => lifts.some(lift => lift.liftId === liftId))
  );
}

export function isArchived({ ownLifts }: CoachState, liftId: LiftId): boolean {
  return isOwnLift(liftId) && ownLifts[liftId]?.isArchived === true;
}

/** By name. Archiving a lift that is not in use is how it is deleted, so such a lift is left out. */
export function ownLiftIds(coach: CoachState): OwnLiftId[] {
  const sortKey = (liftId: LiftId): string => shortLiftName(coach, liftId).toLowerCase();
  return Object.keys(coach.ownLifts)
    .filter(isOwnLift)
    .filter(liftId => !isArchived(coach, liftId) || isLiftInUse(coach, liftId))
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

/** The lift that is shown under this name, give or take letter case, spacing and a plural. */
export function liftCalled(coach: CoachState, name: string): LiftId | undefined {
  const key = nameKeyOf(name);
  return [...ownLiftIds(coach), ...LIFT_IDS].find(
    liftId => nameKeyOf(shortLiftName(coach, liftId)) === key,
  );
}

/** The latest first. */
export function recentLiftIds(coach: CoachState): LiftId[] {
  return entriesOf(coach.records)
    .flatMap(([liftId, { recent }]) => recent.slice(-1).map(({ date }) => ({ liftId, date })))
    .filter(({ liftId }) => !isArchived(coach, liftId))
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date))
    .slice(0, RECENT_LIFTS)
    .map(({ liftId }) => liftId);
}
