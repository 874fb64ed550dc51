// A rep ladder is logged as ordinary rounds, one for each rung: 2 × 1-2-3 is rounds 1 to 6.

import { COMPLEXES } from '../catalogue/complexes.ts';
import type { ExerciseId, LiftId } from '../catalogue/ids.ts';
import { isComplex, liftOf, movementsOf } from '../catalogue/lifts.ts';
import { countTo } from '../lists.ts';
import { sum } from '../numbers.ts';
import type { Dose, Target } from './session.ts';

/** How long any set is taken to last. */
export const SECONDS_PER_SET = 45;

export const LONGEST_WARM_UP_S = 5 * 60;
const WARM_UP_SHARE = 0.2;

type Scheme = Pick<Target, 'liftId' | 'reps' | 'rounds' | 'ranges'>;

function isRepLadder({ ranges }: Scheme): boolean {
  return ranges.format?.kind === 'rep_ladder';
}

/** The number of the last round that a target asks to be logged. */
export function loggedRoundsOf(target: Scheme): number {
  return isRepLadder(target) ? target.rounds * target.reps : target.rounds;
}

/** Where a logged round stands in a target's ladders. Null if the target is not a rep ladder. */
export function rungOf(target: Scheme, round: number): { ladder: number; rung: number } | null {
  if (!isRepLadder(target)) return null;
  return { ladder: Math.ceil(round / target.reps), rung: ((round - 1) % target.reps) + 1 };
}

/** A movement's reps for one rep of its lift. They differ only in some complexes. */
export function repShareOf(liftId: LiftId, exerciseId: ExerciseId): number {
  if (!isComplex(liftId)) return 1;
  const { movements, repsOfMovements } = COMPLEXES[liftId];
  return repsOfMovements?.[movements.indexOf(exerciseId)] ?? 1;
}

/** The reps that one set asks for. */
export function repsAskedFor(target: Scheme, round: number, exerciseId: ExerciseId): number {
  return (rungOf(target, round)?.rung ?? target.reps) * repShareOf(target.liftId, exerciseId);
}

function secondsOfRound({ liftId, ranges: { format }, restS }: Scheme & Dose): number {
  const { sides } = liftOf(liftId);
  switch (format?.kind) {
    case 'on_the_minute':
      return 60 * sides;
    case 'intervals':
      return (format.workS + restS) * sides;
    case 'max_reps':
      return format.seconds + restS;
    case 'rep_ladder':
    case undefined:
      return SECONDS_PER_SET * sides + restS;
  }
}

export function liftingSeconds(targets: (Scheme & Dose)[]): number {
  return sum(targets.map(target => loggedRoundsOf(target) * secondsOfRound(target)));
}

/** What an estimate allows for the warm-up, and so what it may take when time is limited. */
export function warmUpSeconds(targets: (Scheme & Dose)[]): number {
  return Math.min(LONGEST_WARM_UP_S, Math.round(liftingSeconds(targets) * WARM_UP_SHARE));
}

export function estimatedSeconds(targets: (Scheme & Dose)[]): number {
  return warmUpSeconds(targets) + liftingSeconds(targets);
}

/** Every rep that these targets ask for. Holds and carries have none. */
export function plannedReps(targets: Scheme[]): number {
  return sum(
    targets
      .filter(({ liftId }) => liftOf(liftId).measure === 'reps')
      .flatMap(target =>
        movementsOf(target.liftId).map(exerciseId => plannedRepsOf(target, exerciseId)),
      ),
  );
}

export function plannedRepsOf(target: Scheme, exerciseId: ExerciseId): number {
  const rounds = countTo(loggedRoundsOf(target));
  return (
    liftOf(target.liftId).sides * sum(rounds.map(round => repsAskedFor(target, round, exerciseId)))
  );
}
