import { COMPLEXES, countTo, sidesOf, type ComplexId, type SetLog } from '@rung/domain';
import type { UserContext } from '../context';
import { agendaLift } from './agenda';
import { updateProgress, changeLogs, nextLogAt, requireOpen } from './open';
import { restAfterRound } from './timers';

function setRounds(context: UserContext, complexId: ComplexId, rounds: number): void {
  const { complexRounds } = requireOpen(context).progress;
  updateProgress(context, {
    complexRounds: { ...complexRounds, [complexId]: rounds },
    timer: null,
  });
}

/** The rounds of a complex whose reps are confirmed already. */
export function confirmedRounds(sets: SetLog[]): number {
  return Math.max(0, ...sets.map(set => set.round));
}

/** Counts the round whose timer has ended or been stopped. */
export function logRound(context: UserContext, complexId: ComplexId): void {
  const open = requireOpen(context);
  const { timer, complexRounds } = open.progress;
  if (timer?.kind !== 'round' || timer.endsAt > context.services.clock.now()) return;

  const rounds = (complexRounds[complexId] ?? 0) + 1;
  setRounds(context, complexId, rounds);
  const { target, sets } = agendaLift(open, complexId);
  if (confirmedRounds(sets) + rounds !== target?.rounds) restAfterRound(context, complexId);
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
  const earlierRounds = confirmedRounds(agendaLift(requireOpen(context), complexId).sets);
  const loggedAt = nextLogAt(context);
  const sets = countTo(rounds)
    .flatMap(round => sidesOf(complexId).map(side => ({ round: earlierRounds + round, side })))
    .flatMap(slot =>
      COMPLEXES[complexId].movements.map((exerciseId, index) => ({
        ...slot,
        exerciseId,
        reps: reps[index] ?? 0,
      })),
    )
    .map((set, index): SetLog => ({
      ...set,
      id: context.services.newId(),
      liftId: complexId,
      method: 'complex',
      video: null,
      seconds: null,
      loadKg,
      effort,
      loggedAt: loggedAt + index,
    }));
  changeLogs(context, { sets });
  setRounds(context, complexId, 0);
  restAfterRound(context, complexId);
}
