import type { Choice } from '../history/choice.ts';
import { withRoutineChanges } from './merge.ts';
import { ROUTINE_LIMITS, type Routine } from './routine.ts';

type RoutineChange = Choice & { kind: 'save_routine' | 'delete_routine' };

/** The app stops at the limit, but two phones that are apart can each go up to it. */
export const MOST_ROUTINES_KEPT = 2 * ROUTINE_LIMITS.routines.max;

export function findRoutine(routines: Routine[], id: string): Routine | undefined {
  return routines.find(routine => routine.id === id);
}

/** A deletion beats any edit, however late that is made. */
export function routinesAfter(routines: Routine[], change: RoutineChange): Routine[] {
  if (change.kind === 'delete_routine') return routines.filter(({ id }) => id !== change.routineId);

  const { routine, previous } = change;
  if (previous) {
    return routines.map(current =>
      current.id === routine.id ? withRoutineChanges(current, previous, routine) : current,
    );
  }
  const others = routines.filter(({ id }) => id !== routine.id);
  return others.length < MOST_ROUTINES_KEPT ? [...others, routine] : routines;
}
