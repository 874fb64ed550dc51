import { guideToVariation } from '../catalogue/harder.ts';
import type { Target } from '../history/session.ts';
import { isRoutineDay, type TrainingDay } from '../routines/day.ts';
import { capitalize, isTimed } from './wording.ts';

/** How a lift is to be done today, and what asks for that: a variation, or the week's focus. */
export type TargetCue = { source: string; text: string };

/** A variation sets the lift's tempo, so it stands over a focus that might set another. */
export function cueFor(
  { liftId, programLiftId, variation }: Target,
  day: TrainingDay | null,
): TargetCue | null {
  const guide = guideToVariation(liftId, variation);
  if (guide) return { source: capitalize(guide.name), text: guide.cue };
  if (!day || isRoutineDay(day)) return null;

  const { focus, cue } = day.phase;
  if (!cue) return null;
  const isInItsPlace = cue.suitsAnyLift && cue.lifts.includes(programLiftId) && !isTimed(liftId);
  return cue.lifts.includes(liftId) || isInItsPlace ? { source: focus, text: cue.text } : null;
}
