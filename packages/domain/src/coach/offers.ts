import { entriesOf } from '../catalogue/byLift.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { LIFTS, variantsOf } from '../catalogue/lifts.ts';
import { rangesIn } from '../catalogue/programDay.ts';
import type { ChoiceDetails } from '../history/choice.ts';
import type { Target } from '../history/session.ts';
import { LIMITS } from '../limits.ts';
import type { Profile } from '../profile.ts';
import { fromKg, toKg, type Unit } from '../units.ts';
import { isFromBeforeBreak, positionOf, streakOf } from './currentPosition.ts';
import { hasEarnedHarderLift, SESSIONS_TO_EARN_BELL } from './liftState.ts';
import {
  bellCountOf,
  bellKgOf,
  heavierLoad,
  isTooHeavyToStart,
  ownedLoads,
  usesBell,
} from './loads.ts';
import { cautiousStart, changeBell, fullPositionOf, type Position } from './position.ts';
import { upcomingTargets, variantRanges } from './prescribe.ts';
import { nextDay } from './queue.ts';
import type { CoachState } from './state.ts';

/** A change that goes beyond the decision. Nothing changes until the user takes it. */
export type Offer = {
  liftId: LiftId;
  from: Position;
  /** What the user would train next. */
  to: Position & { liftId: LiftId };
} & (
  | {
      kind: 'heavier_bell';
      /** Set when the jump is a big one: a bell that would bridge it. */
      betweenKg: number | null;
    }
  | { kind: 'add_bell' | 'harder_lift' }
);

/** A lift, and the one of the program whose place it has. */
type PlacedLift = Pick<Target, 'liftId' | 'programLiftId'>;

const USUAL_BELL_STEP: Record<Unit, number> = { kg: 4, lb: 10 };
const BIG_JUMP_KG = 5;

/** The next size up in the shops, for one bell of this load. */
function usualNextBell(liftId: LiftId, loadKg: number, unit: Unit): number {
  return toKg(Math.round(fromKg(bellKgOf(liftId, loadKg), unit) + USUAL_BELL_STEP[unit]), unit);
}

/** The load at the end of a lift's ladder, whether or not the user owns it yet. */
export function loadToEarn(liftId: LiftId, loadKg: number, profile: Profile): number | null {
  const ownedKg = heavierLoad(liftId, loadKg, profile);
  if (ownedKg !== null || !usesBell(liftId)) return ownedKg;
  const usualKg = usualNextBell(liftId, loadKg, profile.unit) * bellCountOf(liftId);
  return usualKg <= LIMITS.loadKg.max ? usualKg : null;
}

function bellOffer(coach: CoachState, liftId: LiftId, from: Position): Offer | null {
  const { profile } = coach;
  const loadKg = loadToEarn(liftId, from.loadKg, profile);
  if (loadKg === null || streakOf(coach, liftId, from.loadKg) < SESSIONS_TO_EARN_BELL) return null;

  const offer = { liftId, from, to: { ...changeBell(liftId, from, loadKg), liftId } };
  if (heavierLoad(liftId, from.loadKg, profile) === null) return { ...offer, kind: 'add_bell' };

  const isBigJump = usesBell(liftId) && bellKgOf(liftId, loadKg - from.loadKg) > BIG_JUMP_KG;
  return {
    ...offer,
    kind: 'heavier_bell',
    betweenKg: isBigJump ? usualNextBell(liftId, from.loadKg, profile.unit) : null,
  };
}

/** The next lift on the way from a variant back to the program's own, with the load that it would have. */
export function wayBack(
  coach: CoachState,
  { liftId, programLiftId }: PlacedLift,
  loadKg: number,
): Pick<Target, 'liftId' | 'loadKg'> | null {
  const harderId = variantsOf(programLiftId).find(id => LIFTS[id].easier === liftId);
  if (!harderId) return null;

  const failedKg = coach.lifts[harderId]?.position.loadKg;
  const harderKg = usesBell(harderId) ? ownedLoads(harderId, coach.profile)[0] : failedKg;
  if (harderKg === undefined) return null;

  const hasShownStrength =
    LIFTS[liftId].pattern === LIFTS[harderId].pattern && loadKg >= bellKgOf(harderId, harderKg);
  const isSafe = hasShownStrength || !isTooHeavyToStart(harderId, harderKg, coach.profile.level);
  return isSafe ? { liftId: harderId, loadKg: harderKg } : null;
}

function harderLiftOffer(coach: CoachState, target: Target): Offer | null {
  const { liftId, programLiftId } = target;
  const variant = coach.lifts[liftId];
  const harder = wayBack(coach, target, target.loadKg);
  if (!variant || !harder || isFromBeforeBreak(coach, variant)) return null;
  if (!hasEarnedHarderLift(variant, coach.lifts[harder.liftId])) return null;

  const { program } = nextDay(coach);
  const ranges = variantRanges(
    coach,
    program,
    rangesIn(program, programLiftId) ?? target.ranges,
    harder.liftId,
  );
  const start = cautiousStart(harder.liftId, harder.loadKg, ranges);
  return {
    kind: 'harder_lift',
    liftId,
    from: fullPositionOf(target),
    to: { ...start, liftId: harder.liftId },
  };
}

function offersAmong(coach: CoachState, upcoming: Target[], liftId: LiftId): Offer[] {
  const target = upcoming.find(planned => planned.liftId === liftId);
  const position = target ? fullPositionOf(target) : positionOf(coach, liftId);
  const offers = [
    target ? harderLiftOffer(coach, target) : null,
    position && bellOffer(coach, liftId, position),
  ];
  return offers.filter(offer => offer !== null);
}

/** The offers that are open for these lifts, or with none named, for those of the week ahead. */
export function openOffers(coach: CoachState, liftIds?: LiftId[]): Offer[] {
  const upcoming = upcomingTargets(coach);
  const wanted = new Set(liftIds ?? upcoming.map(({ liftId }) => liftId));
  return [...wanted].flatMap(liftId => offersAmong(coach, upcoming, liftId));
}

/** Null for an offer that the user takes by getting a bell. */
export function choiceToTake({ kind, liftId, to }: Offer): ChoiceDetails | null {
  switch (kind) {
    case 'heavier_bell':
      return { kind: 'move_bell', liftId, loadKg: to.loadKg };
    case 'harder_lift':
      return {
        kind: 'take_up_lift',
        liftId: to.liftId,
        loadKg: to.loadKg,
        ranges: to.ranges,
        earnedWith: liftId,
      };
    case 'add_bell':
      return null;
  }
}

/** The lifts that the user has changed and not trained since. Each change can still be undone. */
export function changedLifts({ lifts }: CoachState): LiftId[] {
  return entriesOf(lifts)
    .filter(([, lift]) => lift.undo !== null)
    .map(([liftId]) => liftId);
}
