import type { OwnLiftId } from '../catalogue/ids.ts';

/** What a user can change about their own lift. An archived one is only kept out of the picker. */
export type OwnLift = { name: string; isArchived: boolean };

export type OwnLifts = Record<OwnLiftId, OwnLift>;

/** The part of the coach's state that names lifts. */
export type LiftNames = { ownLifts: OwnLifts };
