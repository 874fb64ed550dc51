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
