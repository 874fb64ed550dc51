import type { Target } from '@rung/domain';
import { isToDo, type AgendaLift } from '../session/agenda';

/** The other lift of a pair, or whatever has its place today, while that has sets left. */
export function waitingPartner(
  agenda: AgendaLift[],
  target: Target | null,
): AgendaLift | undefined {
  const pairedWith = target?.pairedWith;
  return (
    pairedWith && agenda.find(lift => lift.target?.programLiftId === pairedWith && isToDo(lift))
  );
}

/** One from each list in turn, and then the rest of the longer. */
export function inTurns<Item>([first, ...rest]: Item[], others: Item[]): Item[] {
  return first === undefined ? others : [first, ...inTurns(others, rest)];
}
