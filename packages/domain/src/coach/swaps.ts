import { NOT_FOR_BEGINNERS } from '../catalogue/harder.ts';
import { isOwnLift, LIFT_IDS, type LiftId } from '../catalogue/ids.ts';
import { liftOf } from '../catalogue/lifts.ts';
import type { ChoiceDetails } from '../history/choice.ts';
import type { Target } from '../history/session.ts';
import { LEVELS } from '../profile.ts';
import { isRoutineDay, type TrainingDay } from '../routines/day.ts';
import { placeLastHeld } from './currentPosition.ts';
import { changeBell, fullPositionOf, type Position } from './position.ts';
import { daysInUse } from './queue.ts';
import type { CoachState } from './state.ts';
import { replacementFor } from './targets.ts';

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

/** The other lifts of a target's pattern. None is heavier, unless the user trains it heavier already. */
export function swapOptions(coach: CoachState, day: TrainingDay, target: Target): Target[] {
  const { programLiftId } = target;
  const liftIds = isOwnLift(programLiftId) ? [programLiftId, ...LIFT_IDS] : LIFT_IDS;
  return liftIds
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

/** Where a lift would stand if the user gave it this load themselves. */
export function positionWithLoad(
  coach: CoachState,
  liftId: LiftId,
  position: Position,
  loadKg: number,
): Position {
  return loadKg > position.loadKg
    ? changeBell(liftId, position, loadKg)
    : placeLastHeld(coach, liftId, loadKg, position.ranges);
}
