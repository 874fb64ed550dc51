import {
  NO_ADAPTATION,
  planWarmUp,
  stepsOfLift,
  stepsOfWarmUp,
  type HandsFreeStep,
} from '@rung/domain';
import type { TrainingState } from '@/stores/training';
import { inTurns, waitingPartner } from '../routines/pairs';
import { agendaOf, currentLift, isToDo, type AgendaLift } from '../session/agenda';
import { lessonBefore } from '../session/lessons';
import { needsFirstWeight } from '../session/lifts';
import { hasUnloggedWork } from '../session/unlogged';

function stepsOf({ target, openSlots }: AgendaLift): HandsFreeStep[] {
  return target ? stepsOfLift(target, openSlots) : [];
}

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
  const needsPhone = (lift: AgendaLift): boolean =>
    Boolean(lessonBefore(lift, state)) || needsFirstWeight(coach, open, lift.liftId);

  const waiting = new Set([current, ...agenda].filter(isToDo));
  for (const lift of waiting) {
    if (needsPhone(lift)) break;
    const partner = waitingPartner([...waiting], lift.target);
    if (partner && needsPhone(partner)) return [...steps, ...stepsOf(lift).slice(0, 1)];
    steps.push(...inTurns(stepsOf(lift), partner ? stepsOf(partner) : []));
    waiting.delete(lift);
    if (partner) waiting.delete(partner);
  }
  return steps;
}
