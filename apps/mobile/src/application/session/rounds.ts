import { countTo, isWorkingSet, type LiftId, type Session, type SetLog } from '@rung/domain';

/** The first `count` rounds of a lift that neither one of these sets nor any cardio has taken. */
export function freeRounds(
  { cardio }: Session,
  liftId: LiftId,
  sets: SetLog[],
  count: number,
): number[] {
  const taken = new Set([
    ...sets.filter(isWorkingSet).map(set => set.round),
    ...cardio.flatMap(({ replaces }) => (replaces?.liftId === liftId ? replaces.round : [])),
  ]);
  return countTo(taken.size + count)
    .filter(round => !taken.has(round))
    .slice(0, count);
}
