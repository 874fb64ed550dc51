import {
  canFillIn,
  planToday,
  prescribedSlots,
  repsAskedFor,
  type CoachState,
  type LiftId,
  type LocalDate,
  type Target,
  type Today,
} from '@rung/domain';
import type { UserContext } from '../context';
import { movementSlots, newMovementSet } from './complexes';
import { changeLogs, nextLogAt, updateProgress } from './open';
import { startPlan } from './start';

/** The queued session as it stood on that date, with no adapting. */
export function planPastDay(coach: CoachState, date: LocalDate): Today {
  return planToday(coach, { date, readiness: null, accepted: null, openTargets: null });
}

function fillIn(context: UserContext, targets: Target[], effort: number): void {
  const loggedAt = nextLogAt(context);
  const sets = targets
    .flatMap(target =>
      prescribedSlots(target, [], [])
        .flatMap(slot => movementSlots(target.liftId, slot))
        .map(slot => ({ target, slot })),
    )
    .map(({ target, slot }, index) =>
      newMovementSet(context.services.newId(), loggedAt + index, slot, {
        amount: repsAskedFor(target, slot.round, slot.exerciseId),
        loadKg: target.loadKg,
        effort,
      }),
    );
  changeLogs(context, { sets });
}

type PastDayEntry = { date: LocalDate; effort: number; leftOutIds: LiftId[] };

/** Opens the queued session on a past date with its sets logged, for the user to check and finish. */
export function openPastDay(
  context: UserContext,
  { date, effort, leftOutIds }: PastDayEntry,
): void {
  const { coach, open } = context.training.getState();
  // Two fingers can pick two efforts at once.
  if (open) return;

  const plan = planPastDay(coach, date);
  startPlan(context, plan, date);
  updateProgress(context, { isWarmedUp: true, skippedLiftIds: leftOutIds });
  const done = plan.targets.filter(({ liftId }) => !leftOutIds.includes(liftId));
  fillIn(
    context,
    done.filter(target => canFillIn(coach, target)),
    effort,
  );
}
