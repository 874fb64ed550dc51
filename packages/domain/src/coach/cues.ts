import type { Phase } from '../catalogue/family.ts';
import { guideToVariation } from '../catalogue/harder.ts';
import { testSecondsOf } from '../formats/timing.ts';
import type { Target } from '../history/session.ts';
import { isRoutineDay, type TrainingDay } from '../routines/day.ts';
import { capitalize, isTimed } from './wording.ts';

/** How a lift is to be done today, and what asks for that: a variation, or the week's focus. */
export type TargetCue = { source: string; text: string };

/** A variation sets the lift's tempo, so it stands over a focus that might set another. */
function takesCueOf({ cue }: Phase, { liftId, programLiftId, variation }: Target): boolean {
  if (!cue || guideToVariation(liftId, variation)) return false;
  if (cue.lifts.includes(liftId)) return true;
  return cue.suitsAnyLift === true && cue.lifts.includes(programLiftId) && !isTimed(liftId);
}

function showsFocus(phase: Phase, target: Target): boolean {
  const isNewLift = Object.values(phase.swaps ?? {}).includes(target.liftId);
  const isTest = phase.test?.seconds === testSecondsOf(target);
  return isNewLift || isTest || takesCueOf(phase, target);
}

function focusTextFor(phase: Phase, target: Target, targets: Target[]): string | undefined {
  if (takesCueOf(phase, target)) return phase.cue?.text;
  const isFirstLift = target.programLiftId === targets[0]?.programLiftId;
  return isFirstLift && !targets.some(other => showsFocus(phase, other))
    ? phase.reminder
    : undefined;
}

/** `targets` are those of the whole session. */
export function cuesFor(target: Target, targets: Target[], day: TrainingDay | null): TargetCue[] {
  const guide = guideToVariation(target.liftId, target.variation);
  const ofVariation = guide ? [{ source: capitalize(guide.name), text: guide.cue }] : [];
  if (!day || isRoutineDay(day)) return ofVariation;

  const text = focusTextFor(day.phase, target, targets);
  return text ? [...ofVariation, { source: day.phase.focus, text }] : ofVariation;
}
