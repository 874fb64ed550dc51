import {
  COMPLEXES,
  isInSlot,
  isWorkingSet,
  movementsOf,
  sidesOf,
  type ComplexId,
  type Instant,
  type LiftId,
  type Session,
  type SetLog,
  type Slot,
} from '@rung/domain';
import type { UserContext } from '../context';
import { agendaLift, awaitsReps } from './agenda';
import { changeLogs, nextLogAt, requireOpen, updateProgress } from './open';
import { freeRounds } from './rounds';
import type { SetEntry } from './sets';
import { restAfterRound, startCountdown } from './timers';

function setTimedRounds(context: UserContext, complexId: LiftId, rounds: number): void {
  const { complexRounds } = requireOpen(context).progress;
  updateProgress(context, {
    complexRounds: { ...complexRounds, [complexId]: rounds },
    timer: null,
  });
}

export function startRound(context: UserContext, complexId: ComplexId): void {
  startCountdown(context, 'round', complexId, COMPLEXES[complexId].roundS);
}

/** Counts the round whose timer has ended or been stopped, if there is one. */
export function logRound(context: UserContext): void {
  const { timer, complexRounds } = requireOpen(context).progress;
  if (timer?.kind !== 'round' || timer.endsAt > context.services.clock.now()) return;

  const { liftId } = timer;
  setTimedRounds(context, liftId, (complexRounds[liftId] ?? 0) + 1);
  const open = requireOpen(context);
  if (!awaitsReps(agendaLift(open, liftId), open)) restAfterRound(context, liftId);
}

export function dropTimedRounds(context: UserContext, complexId: ComplexId): void {
  setTimedRounds(context, complexId, 0);
}

/** Where one set of a complex belongs. */
export type MovementSlot = Slot & Pick<SetLog, 'liftId' | 'exerciseId'>;

function movementSlots(complexId: ComplexId, rounds: number[]): MovementSlot[] {
  return rounds.flatMap(round =>
    sidesOf(complexId).flatMap(side =>
      movementsOf(complexId).map(exerciseId => ({ liftId: complexId, exerciseId, round, side })),
    ),
  );
}

export function newMovementSet(
  id: string,
  loggedAt: Instant,
  slot: MovementSlot,
  { amount, loadKg, effort }: SetEntry,
): SetLog {
  return {
    id,
    ...slot,
    method: 'complex',
    video: null,
    reps: amount,
    seconds: null,
    loadKg,
    effort,
    loggedAt,
  };
}

/** The movements that a round which was done has no working set for, since the user removed it. */
export function missingMovements(session: Session, complexId: ComplexId): MovementSlot[] {
  const sets = session.sets.filter(set => set.liftId === complexId && isWorkingSet(set));
  return movementSlots(complexId, [...new Set(sets.map(set => set.round))]).filter(
    slot => !sets.some(set => set.exerciseId === slot.exerciseId && isInSlot(set, slot)),
  );
}

export type ComplexEntry = {
  rounds: number;
  /** For each movement in order, in one round on one side. */
  reps: number[];
  loadKg: number;
  effort: number;
};

/** Logs a set for each round, side and movement. */
export function confirmComplex(
  context: UserContext,
  complexId: ComplexId,
  { rounds, reps, loadKg, effort }: ComplexEntry,
): void {
  const open = requireOpen(context);
  const roundNumbers = freeRounds(
    open.session,
    complexId,
    agendaLift(open, complexId).sets,
    rounds,
  );
  const loggedAt = nextLogAt(context);
  const sets = movementSlots(complexId, roundNumbers).map((slot, index) => {
    const amount = reps[movementsOf(complexId).indexOf(slot.exerciseId)] ?? 0;
    return newMovementSet(context.services.newId(), loggedAt + index, slot, {
      amount,
      loadKg,
      effort,
    });
  });

  changeLogs(context, { sets });
  setTimedRounds(context, complexId, 0);
  // A user who has turned to another lift goes straight there.
  if (open.progress.pickedLiftId === complexId) restAfterRound(context, complexId);
}
