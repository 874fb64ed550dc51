// An import's ids are worked out and never random. So a workout is known when it comes again, and
// two phones that import one file offline end up with one copy of it.

import type { ChoiceDetails } from '@rung/domain';
import { v5 } from 'uuid';
import type { UserContext } from '../context';

const NAMESPACE = '6f1f0c0e-52b7-4c55-9d0c-7a3e5b8a41d2';

export function idFor(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}

/** A session is number 0, and its logs count up from it. Hashing each log would take too long. */
export function numbered(id: string, number: number): string {
  return id.slice(0, -4) + String(number).padStart(4, '0');
}

/** A deleted id can never be used again, so a workout that returns after an undo takes the next. */
export function sessionIdFor({ userId, storage }: UserContext, workoutKey: string): string {
  for (let attempt = 1; ; attempt += 1) {
    const id = numbered(idFor(userId, workoutKey, attempt), 0);
    if (storage.get(`session/${id}`)?.row !== null) return id;
  }
}

/** By this an undo tells the import's choices from the user's. */
export function choiceIdFor(importId: string, choice: ChoiceDetails): string {
  if (choice.kind === 'save_routine') return idFor(importId, choice.kind, choice.routine.id);
  return idFor(importId, choice.kind, 'liftId' in choice ? choice.liftId : '');
}
