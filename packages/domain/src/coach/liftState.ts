import { DAY_MS, type Instant } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import type { Cause } from './judge.ts';
import type { Position } from './position.ts';

/** What the coach remembers of one lift from one session to the next. */
export type LiftState = {
  /** As the last session or choice left it. `positionOf` allows for breaks and bells since then. */
  position: Position;
  /** Where that session or choice stands in the history. */
  at: Instant;
  /** The load proved too much, so a lighter one or an easier variant comes next. */
  isTooHeavy: boolean;
  /** The lift was taken up again after that, and has had no good session since. */
  isRetried: boolean;
  /** Qualifying sessions in a row at this load, up to the number that earns a bell. */
  streak: number;
  /** The latest adds since any back-off, as many as it takes to bring a harder lift back. */
  goodSessionsAt: Instant[];
  /** Full sessions in a row that have left the position where it is, up to the number that is a stall. */
  sessionsHere: number;
  /** Why the last full session was decided as it was. Null for a position not trained yet. */
  lastCause: Cause | null;
  lastEffort: number;
  /** Whether a full session at the top of the ladder has been an add, since the lift was last changed. */
  hasToppedOut: boolean;
  /** Sessions with a first bell in which it could still turn out too light. */
  trialSessionsLeft: number;
  isTooEasy: boolean;
  wasMaximal: boolean;
  wasShort: boolean;
  isFromRoutine: boolean;
  /** Where the lift stands on the other ladders that routines have lately had it on. */
  onOtherLadders?: LiftState[];
  /** Set from when the user changes the lift until they next train it. */
  undo: { to: LiftState | null; swap?: { inPlaceOf: LiftId; liftId: LiftId } } | null;
};

export const SESSIONS_TO_EARN_BELL = 2;
export const SESSIONS_TO_RETURN = 2;
export const SESSIONS_TO_STALL = 3;
const TRIAL_SESSIONS = 3;

/** A lift that has proved too heavy twice running is not offered again sooner. */
export const WEEKS_BEFORE_THIRD_TRY = 4;

export function newLiftState(position: Position, at: Instant): LiftState {
  return {
    position,
    at,
    isTooHeavy: false,
    isRetried: false,
    streak: 0,
    goodSessionsAt: [],
    sessionsHere: 0,
    lastCause: null,
    lastEffort: 0,
    hasToppedOut: false,
    trialSessionsLeft: TRIAL_SESSIONS,
    isTooEasy: false,
    wasMaximal: false,
    wasShort: false,
    isFromRoutine: false,
    undo: null,
  };
}

export function hasEarnedBell({ streak }: Pick<LiftState, 'streak'>): boolean {
  return streak >= SESSIONS_TO_EARN_BELL;
}

/** After one bad day the way back is short. Otherwise it takes the top of the variant's ladder. */
export function hasShortWayBack(harder: LiftState | undefined): boolean {
  return harder !== undefined && harder.isTooHeavy && !harder.isRetried;
}

export function hasEarnedHarderLift(variant: LiftState, harder: LiftState | undefined): boolean {
  const goodSessionsSince = variant.goodSessionsAt.filter(at => at > (harder?.at ?? 0));
  if (hasShortWayBack(harder)) return goodSessionsSince.length >= SESSIONS_TO_RETURN;
  const isTooSoon =
    harder?.isTooHeavy && variant.at - harder.at < WEEKS_BEFORE_THIRD_TRY * 7 * DAY_MS;
  return !isTooSoon && goodSessionsSince.length > 0 && hasEarnedBell(variant);
}
