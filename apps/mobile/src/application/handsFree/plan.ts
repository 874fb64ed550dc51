import {
  NO_ADAPTATION,
  planWarmUp,
  stepsOfLift,
  stepsOfWarmUp,
  type HandsFreeStep,
} from '@rung/domain';
import type { TrainingState } from '@/stores/training';
import { agendaOf, currentLift, isToDo } from '../session/agenda';
import { lessonBefore } from '../session/lessons';
import { needsFirstWeight } from '../session/lifts';
import { hasUnloggedWork } from '../session/unlogged';

/** What is left of the session, up to the first lift that needs the user at the phone. */
export function plannedSteps(
  state: Pick<TrainingState, 'open' | 'coach' | 'preferences'>,
): HandsFreeStep[] {
  const { open, coach } = state;
  if (!open || open.progress.isBackdated || hasUnloggedWork(open)) return [];
  const agenda = agendaOf(open);
  const current = currentLift(agenda, open);
  if (!current?.target) return [];

  const { targets, adaptation } = open.session;
  const steps = open.progress.isWarmedUp
    ? []
    : stepsOfWarmUp(planWarmUp(targets, coach, adaptation ?? NO_ADAPTATION));
  for (const lift of new Set([current, ...agenda])) {
    if (!lift.target || !isToDo(lift)) continue;
    if (lessonBefore(lift, state) || needsFirstWeight(coach, open, lift.liftId)) break;
    steps.push(...stepsOfLift(lift.target, lift.openSlots));
  }
  return steps;
}
