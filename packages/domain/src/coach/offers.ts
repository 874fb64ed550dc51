import type { LiftId } from '../catalogue/ids.ts';
import { LIFTS, variantsOf } from '../catalogue/lifts.ts';
import { rangesIn } from '../catalogue/programDay.ts';
import { getProgram, type Program } from '../catalogue/programs.ts';
import type { ChoiceDetails } from '../history/choice.ts';
import { LIMITS } from '../limits.ts';
import type { Profile } from '../profile.ts';
import { fromKg, toKg, type Unit } from '../units.ts';
import { bellCountOf, heavierLoad, startingLoad, usesBell } from './loads.ts';
import { cautiousStart, changeBell, hasEarnedBell, type Position } from './position.ts';
import { variantRanges } from './prescribe.ts';
import type { Report } from './report.ts';
import type { CoachState } from './state.ts';

/** Something that a lift has earned. Nothing changes until the user takes it. */
export type Offer = { liftId: LiftId; earnedAt: Position } & (
  | {
      kind: 'heavier_bell';
      start: Position;
      /** Set when the jump is a big one: a bell that would bridge it. */
      betweenKg: number | null;
    }
  | { kind: 'add_bell'; bellKg: number }
  | { kind: 'harder_lift'; harderId: LiftId; start: Position }
);

const USUAL_BELL_STEP: Record<Unit, number> = { kg: 4, lb: 10 };
const BIG_JUMP_KG = 5;

/** The next size up in the shops, for one bell of this load. */
function usualNextBell(liftId: LiftId, loadKg: number, unit: Unit): number {
  return toKg(Math.round(fromKg(loadKg / bellCountOf(liftId), unit) + USUAL_BELL_STEP[unit]), unit);
}

/** The load at the end of a lift's ladder, whether or not the user owns it yet. */
export function loadToEarn(liftId: LiftId, loadKg: number, profile: Profile): number | null {
  const ownedKg = heavierLoad(liftId, loadKg, profile);
  if (ownedKg !== null || !usesBell(liftId)) return ownedKg;
  const usualKg = usualNextBell(liftId, loadKg, profile.unit) * bellCountOf(liftId);
  return usualKg <= LIMITS.loadKg.max ? usualKg : null;
}

function bellOffer(liftId: LiftId, earnedAt: Position, profile: Profile): Offer | null {
  const loadKg = loadToEarn(liftId, earnedAt.loadKg, profile);
  if (loadKg === null) return null;
  const bellKg = usualNextBell(liftId, earnedAt.loadKg, profile.unit);
  if (heavierLoad(liftId, earnedAt.loadKg, profile) === null) {
    return { kind: 'add_bell', liftId, earnedAt, bellKg };
  }
  const isBigJump =
    usesBell(liftId) && (loadKg - earnedAt.loadKg) / bellCountOf(liftId) > BIG_JUMP_KG;
  const start = changeBell(liftId, earnedAt, loadKg);
  return { kind: 'heavier_bell', liftId, earnedAt, start, betweenKg: isBigJump ? bellKg : null };
}

type Variant = { liftId: LiftId; programLiftId: LiftId; earnedAt: Position };

/** The way back to the program's lift goes one variant at a time. */
function harderLiftOffer(
  coach: CoachState,
  program: Program,
  { liftId, programLiftId, earnedAt }: Variant,
): Offer | null {
  const harderId = variantsOf(programLiftId).find(id => LIFTS[id].easier === liftId);
  if (!harderId) return null;
  const left = coach.positions[harderId];
  const firstKg = startingLoad(harderId, coach.profile);
  const isTrainedAlready = left !== undefined && !coach.replacedLifts.includes(harderId);
  if (isTrainedAlready || firstKg === null) return null;

  const ranges = variantRanges(
    coach,
    program,
    rangesIn(program, programLiftId) ?? earnedAt.ranges,
    harderId,
  );
  const start = cautiousStart(harderId, left?.loadKg ?? firstKg, ranges);
  return { kind: 'harder_lift', liftId, earnedAt, harderId, start };
}

/** What the lifts of a session have earned and the user has not yet taken. */
export function offersAfter(coach: CoachState, { plan, lifts }: Report): Offer[] {
  if (!plan) return [];
  return lifts.flatMap(({ liftId, outcome }) => {
    const earnedAt = coach.positions[liftId];
    if (!outcome || !earnedAt || !hasEarnedBell(earnedAt)) return [];
    const variant = { liftId, programLiftId: outcome.programLiftId, earnedAt };
    const offers = [
      harderLiftOffer(coach, getProgram(plan.programId), variant),
      bellOffer(liftId, earnedAt, coach.profile),
    ];
    return offers.filter(offer => offer !== null);
  });
}

export function choiceToTake(offer: Offer & { start: Position }): ChoiceDetails {
  const { loadKg, ranges } = offer.start;
  return offer.kind === 'harder_lift'
    ? { kind: 'take_up_lift', liftId: offer.harderId, loadKg, ranges }
    : { kind: 'move_bell', liftId: offer.liftId, loadKg };
}
