import {
  isInSlot,
  isRatedSet,
  isSetStep,
  NO_ADAPTATION,
  planWarmUp,
  stepsOfLift,
  stepsOfWarmUp,
  targetOf,
  type HandsFreeStep,
  type SetStep,
} from '@rung/domain';
import { dequal } from 'dequal/lite';
import type { TrainingState } from '@/stores/training';
import type { OpenSession } from '@/types/session';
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

function isStillToDo({ target, slots }: SetStep, { session, progress }: OpenSession): boolean {
  const { liftId } = target;
  const rated = session.sets.filter(set => set.liftId === liftId && isRatedSet(set));
  return (
    dequal(target, targetOf(session, liftId)) &&
    !progress.skippedLiftIds.includes(liftId) &&
    !rated.some(set => slots.some(slot => isInSlot(set, slot)))
  );
}

/** False once the user has turned from the first step, or has rated, changed or skipped any. */
export function areStillPlanned(steps: HandsFreeStep[], open: OpenSession): boolean {
  const [first] = steps;
  const { pickedLiftId, isWarmedUp } = open.progress;
  const isAtFirst = isSetStep(first) ? pickedLiftId === first.target.liftId : !isWarmedUp;
  return (
    isAtFirst &&
    !hasUnloggedWork(open) &&
    steps.filter(isSetStep).every(step => isStillToDo(step, open))
  );
}
