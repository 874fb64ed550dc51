import { findRoutine, type Routine } from '@rung/domain';
import { dequal } from 'dequal/lite';
import { choose } from '../choices';
import type { UserContext } from '../context';
import { discardIfUntouched } from '../session/finish';

/** A session that was only opened would otherwise come back with the lifts as they were. */
function discardUntouchedSessionOf(context: UserContext, routineId: string): void {
  const { open } = context.training.getState();
  if (open?.session.routine?.id === routineId) discardIfUntouched(context);
}

/** `opened` is what an edit began with. If that was deleted meanwhile, the edit brings it back. */
export function saveRoutine(context: UserContext, routine: Routine, opened?: Routine): void {
  const isStored =
    findRoutine(context.training.getState().coach.routines, routine.id) !== undefined;
  const previous = isStored ? opened : undefined;
  if (dequal(routine, previous)) return;

  choose(context, { kind: 'save_routine', routine, ...(previous && { previous }) });
  discardUntouchedSessionOf(context, routine.id);
}

export function deleteRoutine(context: UserContext, routineId: string): void {
  choose(context, { kind: 'delete_routine', routineId });
  discardUntouchedSessionOf(context, routineId);
}

/** Any program ends, and a session that has nothing in it is closed. With none, the days are left empty. */
export function scheduleRoutines(context: UserContext, routineIds: string[]): void {
  discardIfUntouched(context);
  choose(context, { kind: 'schedule_routines', routineIds });
}
