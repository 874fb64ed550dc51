import type { LiftId } from '../catalogue/ids.ts';
import { liftOf } from '../catalogue/lifts.ts';
import { groupBy } from '../lists.ts';
import { roundTo, sum } from '../numbers.ts';
import { loggedRoundsOf } from './rounds.ts';
import { SIDES, type CardioLog, type SetLog, type Side, type Target } from './session.ts';

export type RatedSet = SetLog & { effort: number };

/** Where in a lift a set belongs. */
export type Slot = { round: number; side: Side | null };

/** Any set but a warm-up. */
export function isWorkingSet(set: SetLog): boolean {
  return set.effort !== null;
}

/** Only these are judged. */
export function isRatedSet(set: SetLog): set is RatedSet {
  return typeof set.effort === 'number';
}

/** Reps, or the seconds of a timed set. */
export function amountOf({ reps, seconds }: SetLog): number {
  return seconds ?? reps;
}

/** How an amount is stored for this lift. */
export function repsAndSeconds(liftId: LiftId, amount: number): Pick<SetLog, 'reps' | 'seconds'> {
  return liftOf(liftId).measure === 'seconds'
    ? { reps: 0, seconds: amount }
    : { reps: amount, seconds: null };
}

export function volumeOf(sets: SetLog[]): number {
  return roundTo(sum(sets.map(set => set.reps * set.loadKg)), 2);
}

/** The load of most sets, and the lighter on a tie. */
export function workingLoadOf(sets: SetLog[]): number {
  let working = { loadKg: 0, count: 0 };
  for (const [loadKg, { length: count }] of groupBy(sets, set => set.loadKg)) {
    if (count > working.count || (count === working.count && loadKg < working.loadKg)) {
      working = { loadKg, count };
    }
  }
  return working.loadKg;
}

export function sidesOf(liftId: LiftId): readonly (Side | null)[] {
  return liftOf(liftId).sides === 2 ? SIDES : [null];
}

export function isInSlot(set: SetLog, { round, side }: Slot): boolean {
  return set.round === round && set.side === side;
}

/** The sets that a target asks for, less those that cardio took the place of. */
export function prescribedSlots(target: Target, sets: SetLog[], cardio: CardioLog[]): Slot[] {
  const { liftId } = target;
  const rounds = loggedRoundsOf(target);
  const slots: Slot[] = [];
  for (let round = 1; round <= rounds; round += 1) {
    const isReplaced = cardio.some(
      ({ replaces }) => replaces?.liftId === liftId && replaces.round === round,
    );
    for (const side of sidesOf(liftId)) {
      const slot = { round, side };
      if (!isReplaced || sets.some(set => isInSlot(set, slot))) slots.push(slot);
    }
  }
  return slots;
}
