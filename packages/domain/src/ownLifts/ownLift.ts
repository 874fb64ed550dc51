import { isOwnLift, type LiftId, type OwnLiftId } from '../catalogue/ids.ts';
import { LIFTS } from '../catalogue/lifts.ts';

/** What a user can change about their own lift. An archived one is only kept out of the picker. */
export type OwnLift = { name: string; isArchived: boolean };

export type OwnLifts = Record<OwnLiftId, OwnLift>;

/** The part of the coach's state that names lifts. */
export type LiftNames = { ownLifts: OwnLifts };

/** For a session that has synced ahead of its lift. */
const UNNAMED = 'Own lift';

export function liftName({ ownLifts }: LiftNames, liftId: LiftId): string {
  return isOwnLift(liftId) ? (ownLifts[liftId]?.name ?? UNNAMED) : LIFTS[liftId].name;
}
