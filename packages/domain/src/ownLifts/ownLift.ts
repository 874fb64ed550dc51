import { isOwnLift, type LiftId, type OwnLiftId } from '../catalogue/ids.ts';
import { LIFTS } from '../catalogue/lifts.ts';
import { isChoice, type Entry } from '../history/entry.ts';

/** What a user can change about their own lift. An archived one is only kept out of the picker. */
export type OwnLift = { name: string; isArchived: boolean };

export type OwnLifts = Record<OwnLiftId, OwnLift>;

/** The part of the coach's state that names lifts. */
export type LiftNames = { ownLifts: OwnLifts };

/** Each lift as the last of these entries leaves it. */
export function ownLiftsIn(entries: Entry[]): OwnLifts {
  const ownLifts: OwnLifts = {};
  for (const choice of entries.filter(isChoice)) {
    if (choice.kind === 'save_own_lift') {
      ownLifts[choice.liftId] = { name: choice.name, isArchived: choice.isArchived };
    }
  }
  return ownLifts;
}

/** For a session that has synced ahead of its lift. */
const UNNAMED = 'Own lift';

export function liftName({ ownLifts }: LiftNames, liftId: LiftId): string {
  return isOwnLift(liftId) ? (ownLifts[liftId]?.name ?? UNNAMED) : LIFTS[liftId].name;
}
