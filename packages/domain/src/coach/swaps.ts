import { NOT_FOR_BEGINNERS } from '../catalogue/harder.ts';
import { LIFT_IDS, type LiftId } from '../catalogue/ids.ts';
import { liftOf } from '../catalogue/lifts.ts';
import type { ChoiceDetails } from '../history/choice.ts';
import type { Target } from '../history/session.ts';
import { isArchived, ownLiftIds } from '../ownLifts/library.ts';
import { LEVELS } from '../profile.ts';
import { isRoutineDay, type TrainingDay } from '../routines/day.ts';
import { usesPlates } from './loads.ts';
import { fullPositionOf } from './position.ts';
import { daysInUse } from './queue.ts';
import type { CoachState } from './state.ts';
import { replacementFor, targetsOfDay } from './targets.ts';

function hasBarbell(day: TrainingDay): boolean {
  return isRoutineDay(day)
    ? day.items.some(({ liftId }) => liftOf(liftId).loadClass === 'barbell')
    : day.program.family.equipment === 'kb_barbell';
}

/** Whether Rung would teach this lift to this user, with the equipment that they train with. */
export function suitsUser(coach: CoachState, liftId: LiftId): boolean {
  const lift = liftOf(liftId);
  const { level } = coach.profile;
  if (lift.loadClass === 'barbell') return daysInUse(coach).some(hasBarbell);
  if (lift.pattern === 'complex') return LEVELS.indexOf(lift.level) <= LEVELS.indexOf(level);
  return level !== 'new' || !NOT_FOR_BEGINNERS.includes(liftId);
}

/** Rung cannot pick the first weight for a bar, a dumbbell or a machine. */
function ownLiftsToOffer(coach: CoachState): LiftId[] {
  return ownLiftIds(coach).filter(
    liftId => !isArchived(coach, liftId) && (!usesPlates(liftId) || coach.lifts[liftId]),
  );
}

/** The other lifts of a target's pattern. None is heavier, unless the user trains it heavier already. */
export function swapOptions(coach: CoachState, day: TrainingDay, target: Target): Target[] {
  const liftIds = new Set([...LIFT_IDS, ...ownLiftsToOffer(coach), target.programLiftId]);
  return [...liftIds]
    .filter(
      liftId =>
        liftId !== target.liftId && liftOf(liftId).pattern === liftOf(target.liftId).pattern,
    )
    .filter(liftId => liftId === target.programLiftId || suitsUser(coach, liftId))
    .flatMap(liftId => {
      const option = replacementFor(coach, day, target, liftId, 0);
      const isNewAndHeavier = !coach.lifts[liftId] && (option?.loadKg ?? 0) > target.loadKg;
      return option?.liftId === liftId && !isNewAndHeavier ? [option] : [];
    });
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
