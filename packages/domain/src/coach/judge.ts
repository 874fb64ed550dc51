import type { CardioLog, Target } from '../history/session.ts';
import { amountOf, isInSlot, prescribedSlots, sidesOf, type WorkingSet } from '../history/sets.ts';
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
  missed_reps: 'hold',
  mixed_loads: 'hold',
  high_effort: 'hold',
  low_readiness: 'hold',
  all_done: 'add',
} as const satisfies Record<string, Decision>;

export type Cause = keyof typeof DECISION_BY_CAUSE;

export type Judgement = { decision: Decision; cause: Cause; done: number; asked: number };

/** One exercise in one session: all that a decision rests on. */
export type Attempt = {
  target: Target;
  sets: WorkingSet[];
  cardio: CardioLog[];
  workingLoadKg: number;
  effort: number;
  previousEffort: number | null;
  /** The rounds done in the lift's last session that was not reduced. */
  previousFullRounds: number | null;
  readiness: number | null;
};

/** A prescribed set beside what was logged for it. One that was not logged has done 0. */
type Result = { round: number; done: number; set: WorkingSet | undefined };

export const READINESS_TO_ADD = 40;
export const EFFORT_TO_QUALIFY = 7;
export const EFFORT_TO_ADD = 8;
const MAXIMAL_EFFORT = 9.5;
const SHORT_PERCENT = 80;

function isShort(done: number, asked: number): boolean {
  return done * 100 < asked * SHORT_PERCENT;
}

function twoRoundsInARow<Row extends { round: number }>(
  rows: Row[],
  holds: (round: Row[]) => boolean,
): boolean {
  const rounds = groupBy(rows, row => row.round);
  for (const [number, round] of rounds) {
    const following = rounds.get(number + 1);
    if (following && holds(round) && holds(following)) return true;
  }
  return false;
}

function causeToBackOff(
  { target, sets, effort, previousEffort }: Attempt,
  results: Result[],
): Cause | null {
  const isShortRound = (round: Result[]): boolean =>
    isShort(sum(round.map(({ done }) => done)), round.length * target.reps);
  const isMaximal = (value: number | null): boolean => value !== null && value >= MAXIMAL_EFFORT;
  const failed = results.filter(
    ({ done, set }) => set?.effort === 10 && isShort(done, target.reps),
  );

  if (twoRoundsInARow(results, isShortRound)) return 'short_rounds';
  if (twoRoundsInARow(sets, round => isMaximal(mean(round.map(set => set.effort))))) {
    return 'maximal_rounds';
  }
  if (failed.length >= 2) return 'failed_sets';
  if (isMaximal(effort) && isMaximal(previousEffort)) return 'maximal_sessions';
  return null;
}

function causeToHold(
  { target, workingLoadKg, effort, readiness }: Attempt,
  results: Result[],
): Cause | null {
  if (results.some(({ done }) => done < target.reps)) return 'missed_reps';
  if (results.some(({ set }) => set && set.loadKg < workingLoadKg)) return 'mixed_loads';
  if (effort > EFFORT_TO_ADD) return 'high_effort';
  if (readiness !== null && readiness < READINESS_TO_ADD) return 'low_readiness';
  return null;
}

export function judge(attempt: Attempt): Judgement {
  const { target, sets, cardio } = attempt;
  const results = prescribedSlots(target, sets, cardio).map(slot => {
    const set = sets.findLast(candidate => isInSlot(candidate, slot));
    return { round: slot.round, done: set ? amountOf(set) : 0, set };
  });
  const done = sum(sets.map(amountOf));
  const asked = results.length * target.reps;
  const cause = isShort(done, asked)
    ? 'short_total'
    : (causeToBackOff(attempt, results) ?? causeToHold(attempt, results) ?? 'all_done');
  return { decision: DECISION_BY_CAUSE[cause], cause, done, asked };
}

/** Whether the attempt counts toward a heavier bell, whatever was prescribed or decided. */
export function qualifies({ target, sets, workingLoadKg, effort }: Attempt): boolean {
  if (effort > EFFORT_TO_QUALIFY) return false;
  const { reps, rounds } = target.ranges;
  const topSets = sets.filter(set => amountOf(set) >= reps.top && set.loadKg >= workingLoadKg);
  return sidesOf(target.liftId).every(
    side => topSets.filter(set => set.side === side).length >= rounds.top,
  );
}
