import { liftIdsIn } from '../catalogue/byLift.ts';
import { NOT_FOR_BEGINNERS } from '../catalogue/harder.ts';
import { LIFT_IDS, type LiftId } from '../catalogue/ids.ts';
import { liftOf } from '../catalogue/lifts.ts';
import type { ChoiceDetails } from '../history/choice.ts';
import type { Target } from '../history/session.ts';
import { isArchived, ownLiftIds } from '../ownLifts/library.ts';
import { LEVELS } from '../profile.ts';
import { isRoutineDay, type TrainingDay } from '../routines/day.ts';
import { liftedKgOf, usesPlates } from './loads.ts';
import { fullPositionOf } from './position.ts';
import { daysInUse } from './queue.ts';
import type { CoachState } from './state.ts';
import { replacementFor, targetsOfDay } from './targets.ts';

function hasBarbell(day: TrainingDay): boolean {
  return isRoutineDay(day)
    ? day.items.some(({ liftId }) => liftOf(liftId).loadClass === 'barbell')
    : day.program.family.equipment === 'kb_barbell';
}

/** Rung never asks. It goes by what the user has logged, and what they have kept in their plan. */
function hasPullUpBar(coach: CoachState): boolean {
  const planned = daysInUse(coach)
    .flatMap(({ items }) => items)
    .map(({ liftId }) => coach.swaps[liftId] ?? liftId);
  return [...planned, ...liftIdsIn(coach.records)].some(liftId => liftOf(liftId).needsPullUpBar);
}

/** Whether Rung would teach this lift to this user, with the equipment that they train with. */
export function suitsUser(coach: CoachState, liftId: LiftId): boolean {
  const lift = liftOf(liftId);
  const { level } = coach.profile;
  if (lift.loadClass === 'barbell') return daysInUse(coach).some(hasBarbell);
  if (lift.needsPullUpBar) return hasPullUpBar(coach);
  if (lift.pattern === 'complex') return LEVELS.indexOf(lift.level) <= LEVELS.indexOf(level);
  return level !== 'new' || !NOT_FOR_BEGINNERS.includes(liftId);
}

/** Rung cannot pick the first weight for a bar, a dumbbell or a machine. */
function ownLiftsToOffer(coach: CoachState): LiftId[] {
  return ownLiftIds(coach).filter(
    liftId => !isArchived(coach, liftId) && (!usesPlates(liftId) || coach.lifts[liftId]),
  );
}

function hasDoneWithLoad({ records }: CoachState, { liftId, loadKg }: Target): boolean {
  const { heldAt = {}, recent = [] } = records[liftId] ?? {};
  return loadKg in heldAt || recent.some(done => done.loadKg === loadKg && done.best.amount > 0);
}

/** Where the lift stands, or if that is too heavy a load to swap to, with the target's bell at most. */
function swapOption(
  coach: CoachState,
  day: TrainingDay,
  target: Target,
  liftId: LiftId,
): Target | null {
  const isAllowed = (option: Target | null): boolean =>
    option?.liftId === liftId &&
    (option.loadKg <= liftedKgOf(target) || hasDoneWithLoad(coach, option));

  const asTrained = replacementFor(coach, day, target, liftId, 0);
  if (isAllowed(asTrained)) return asTrained;
  const lighter = replacementFor(coach, day, target, liftId, Infinity);
  return isAllowed(lighter) ? lighter : null;
}

/** The other lifts of a target's pattern. None is heavier, unless the user has done it with that load. */
export function swapOptions(coach: CoachState, day: TrainingDay, target: Target): Target[] {
  const liftIds = new Set([...LIFT_IDS, ...ownLiftsToOffer(coach), target.programLiftId]);
  return [...liftIds]
    .filter(
      liftId =>
        liftId !== target.liftId && liftOf(liftId).pattern === liftOf(target.liftId).pattern,
    )
    .filter(liftId => liftId === target.programLiftId || suitsUser(coach, liftId))
    .flatMap(liftId => swapOption(coach, day, target, liftId) ?? []);
}

export function swapChoice(option: Target): ChoiceDetails {
  return {
    kind: 'change_lift',
    liftId: option.liftId,
    position: fullPositionOf(option),
    inPlaceOf: option.programLiftId,
  };
}

/** Not if a day has both lifts, since it would then lose one. */
export function canSwapForGood(coach: CoachState, { liftId, programLiftId }: Target): boolean {
  return !daysInUse(coach)
    .filter(({ items }) => items.some(item => item.liftId === programLiftId))
    .flatMap(day => targetsOfDay(coach, day))
    .some(other => other.liftId === liftId && other.programLiftId !== programLiftId);
}

/** Brings a program's lift back. A swap that was never trained leaves no trace. */
export function swapBackChoice({ swaps, lifts }: CoachState, programLiftId: LiftId): ChoiceDetails {
  const liftId = swaps[programLiftId];
  return liftId && lifts[liftId]?.undo?.swap?.liftId === programLiftId
    ? { kind: 'undo_lift_change', liftId }
    : { kind: 'end_swap', inPlaceOf: programLiftId };
}
