import { offPlanDose, type LiftId } from '@rung/domain';
import type { UserContext } from '../context';
import { waitingPartner } from '../routines/pairs';
import { agendaLift, agendaOf, isToDo } from './agenda';
import { requireOpen, updateProgress } from './open';
import { liftOnTheClock } from './unlogged';

/** Time to get from the phone into position. */
const LEAD_IN_MS = 5000;

export const REST_EXTENSION_S = 15;

export function startHold(context: UserContext, liftId: LiftId, seconds: number): void {
  const startsAt = context.services.clock.now() + LEAD_IN_MS;
  updateProgress(context, {
    pickedLiftId: liftId,
    timer: { kind: 'hold', liftId, startsAt, endsAt: startsAt + seconds * 1000 },
  });
}

/** Ends a hold now. One that has not begun is dropped. */
export function stopCountdown(context: UserContext): void {
  const { timer } = requireOpen(context).progress;
  const now = context.services.clock.now();
  const hasBegun = timer !== null && now > timer.startsAt;
  updateProgress(context, {
    timer: hasBegun ? { ...timer, endsAt: Math.min(timer.endsAt, now) } : null,
  });
}

export function clearTimer(context: UserContext): void {
  updateProgress(context, { timer: null });
}

export function extendRest(context: UserContext): void {
  const { timer } = requireOpen(context).progress;
  if (timer) {
    updateProgress(context, {
      timer: { ...timer, endsAt: timer.endsAt + REST_EXTENSION_S * 1000 },
    });
  }
}

/** After a round: moves on if the lift is complete or has a partner, and rests unless that was the last of all. */
export function restAfterRound(context: UserContext, liftId: LiftId): void {
  const open = requireOpen(context);
  // Cardio for one lift can be saved while another is being timed.
  if (liftOnTheClock(open)) return;
  const { target, openSlots } = agendaLift(open, liftId);
  const partner = target?.pairedWith && waitingPartner(agendaOf(open), target);
  const staysOnLift = target === null || openSlots.length > 0;
  const rests = !open.progress.isBackdated && (staysOnLift || agendaOf(open).some(isToDo));

  const { restS } = target ?? offPlanDose(context.training.getState().coach, liftId);
  const startsAt = context.services.clock.now();
  updateProgress(context, {
    pickedLiftId: partner?.liftId ?? (staysOnLift ? liftId : null),
    timer: rests ? { kind: 'rest', liftId, startsAt, endsAt: startsAt + restS * 1000 } : null,
  });
}
