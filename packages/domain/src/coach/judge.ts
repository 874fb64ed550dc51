import type { ExerciseId } from '../catalogue/ids.ts';
import { loggedRoundsOf, repsAskedFor } from '../history/rounds.ts';
import type { Target } from '../history/session.ts';
import { amountOf, sidesOf, type Slot, type RatedSet } from '../history/sets.ts';
import { LIMITS } from '../limits.ts';
import { groupBy } from '../lists.ts';
import { mean, sum } from '../numbers.ts';

/** From the most cautious to the least. */
export const DECISIONS = ['back_off', 'hold', 'add'] as const;
export type Decision = (typeof DECISIONS)[number];

const DECISION_BY_CAUSE = {
  short_total: 'back_off',
  short_rounds: 'back_off',
  maximal_rounds: 'back_off',
  failed_sets: 'back_off',
  maximal_sessions: 'back_off',
  stopped_early_again: 'back_off',
  stopped_early: 'hold',
  missed_reps: 'hold',
  lighter_load: 'hold',
  high_effort: 'hold',
  low_readiness: 'hold',
  all_done: 'add',
} as const satisfies Record<string, Decision>;

export type Cause = keyof typeof DECISION_BY_CAUSE;

/** `done`, `asked` and the mean `effort` are those of the prescribed sets. */
export type Judgement = {
  decision: Decision;
  cause: Cause;
  done: number;
  asked: number;
  effort: number;
};

/** One exercise in one session: all that a decision rests on. */
export type Attempt = {
  target: Target;
  slots: Slot[];
  /** What was logged in those slots. Extra sets decide nothing. */
  sets: RatedSet[];
  /** The load that the sets are held to. */
  loadKg: number;
  previous: { wasMaximal: boolean; wasShort: boolean } | undefined;
  readiness: number | null;
};

export const READINESS_TO_ADD = 40;
export const EFFORT_TO_QUALIFY = 7;
export const EFFORT_TO_ADD = 8;
export const EASY_EFFORT = 5;
export const MAXIMAL_EFFORT = 9.5;
export const SHORT_PERCENT = 80;

export function isShort(done: number, asked: number): boolean {
  return done * 100 < asked * SHORT_PERCENT;
}

export function isMaximal(effort: number): boolean {
  return effort >= MAXIMAL_EFFORT;
}

function meanEffort(sets: RatedSet[]): number {
  return mean(sets.map(set => set.effort)) ?? 0;
}

type Round = { done: number; asked: number; effort: number };

function askedOf(target: Target, { round, exerciseId }: RatedSet): number {
  return repsAskedFor(target, round, exerciseId);
}

function roundsOf({ target, slots, sets }: Attempt, exerciseId: ExerciseId): Round[] {
  return [...groupBy(slots, slot => slot.round)].map(([round, ofRound]) => {
    const logged = sets.filter(set => set.round === round);
    return {
      done: sum(logged.map(amountOf)),
      asked: ofRound.length * repsAskedFor(target, round, exerciseId),
      effort: meanEffort(logged),
    };
  });
}

function twoInARow(flags: boolean[]): boolean {
  return flags.some((flag, index) => flag && flags[index + 1]);
}

/** Every set that was tried went well, and the rest were never tried. */
function hasStoppedEarly({ target, slots, sets }: Attempt): boolean {
  return (
    sets.length < slots.length &&
    sets.every(set => amountOf(set) >= askedOf(target, set) && set.effort <= EFFORT_TO_ADD)
  );
}

function causeToBackOff({ target, sets, previous }: Attempt, rounds: Round[]): Cause | null {
  const failed = sets.filter(
    set => set.effort === LIMITS.effort.max && isShort(amountOf(set), askedOf(target, set)),
  );

  if (twoInARow(rounds.map(({ done, asked }) => isShort(done, asked)))) return 'short_rounds';
  if (twoInARow(rounds.map(({ effort }) => isMaximal(effort)))) return 'maximal_rounds';
  if (failed.length >= 2) return 'failed_sets';
  if (previous?.wasMaximal && isMaximal(meanEffort(sets))) return 'maximal_sessions';
  return null;
}

function causeToHold({ target, slots, sets, loadKg, readiness }: Attempt): Cause | null {
  if (sets.length < slots.length || sets.some(set => amountOf(set) < askedOf(target, set))) {
    return 'missed_reps';
  }
  if (sets.some(set => set.loadKg < loadKg)) return 'lighter_load';
  if (meanEffort(sets) > EFFORT_TO_ADD) return 'high_effort';
  if (readiness !== null && readiness < READINESS_TO_ADD) return 'low_readiness';
  return null;
}

function causeOf(attempt: Attempt, rounds: Round[], isShortInAll: boolean): Cause {
  if (hasStoppedEarly(attempt)) {
    return isShortInAll && attempt.previous?.wasShort ? 'stopped_early_again' : 'stopped_early';
  }
  if (isShortInAll) return 'short_total';
  return causeToBackOff(attempt, rounds) ?? causeToHold(attempt) ?? 'all_done';
}

export function judge(attempt: Attempt, exerciseId: ExerciseId): Judgement {
  const rounds = roundsOf(attempt, exerciseId);
  const done = sum(rounds.map(round => round.done));
  const asked = sum(rounds.map(round => round.asked));
  const cause = causeOf(attempt, rounds, isShort(done, asked));
  return {
    decision: DECISION_BY_CAUSE[cause],
    cause,
    done,
    asked,
    effort: meanEffort(attempt.sets),
  };
}

/** Whether the attempt counts toward a heavier bell. Extra sets that felt easy enough can help. */
export function qualifies({ target, sets, loadKg }: Attempt, extraSets: RatedSet[]): boolean {
  if (meanEffort(sets) > EFFORT_TO_QUALIFY) return false;

  const top = { ...target, reps: target.ranges.reps.top, rounds: target.ranges.rounds.top };
  const counted = [...sets, ...extraSets.filter(set => set.effort <= EFFORT_TO_QUALIFY)];
  const topSets = counted.filter(set => amountOf(set) >= askedOf(top, set) && set.loadKg >= loadKg);
  return sidesOf(target.liftId).every(
    side => topSets.filter(set => set.side === side).length >= loggedRoundsOf(top),
  );
}

/**
 * The last rounds of a lift, where the user has corrected them to nothing: the clock ran on without
 * them. After hard work, or with no round done at all, a round of nothing is a failure.
 */
export function untriedSets(sets: RatedSet[]): RatedSet[] {
  const roundsDone = sets.filter(set => amountOf(set) > 0).map(({ round }) => round);
  if (roundsDone.length === 0) return [];
  return sets.filter(set => set.round > Math.max(...roundsDone) && set.effort <= EFFORT_TO_ADD);
}
