import type { LiftId } from '../catalogue/ids.ts';
import { movementsOf } from '../catalogue/lifts.ts';
import type { Target } from '../history/session.ts';
import { amountOf } from '../history/sets.ts';
import { sum } from '../numbers.ts';
import type { Profile } from '../profile.ts';
import {
  DECISIONS,
  judge,
  qualifies,
  type Attempt,
  type Decision,
  type Judgement,
} from './judge.ts';
import { stepDown, stepUp, type LadderStep } from './ladder.ts';
import { SESSIONS_TO_EARN_BELL, type Position } from './position.ts';

/** What the coach decided about one lift, why, and where that leaves it. */
export type Outcome = Judgement &
  LadderStep & {
    programLiftId: LiftId;
    /** Whether the user worked with another load than the one prescribed. */
    isNewLoad: boolean;
    isReduced: boolean;
  };

function moreCautious(a: Judgement, b: Judgement): Judgement {
  return DECISIONS.indexOf(b.decision) < DECISIONS.indexOf(a.decision) ? b : a;
}

function isFarShort({ target, sets }: Attempt): boolean {
  return sum(sets.map(amountOf)) < (sets.length * target.reps) / 2;
}

function nextStreak(
  movements: Attempt[],
  target: Target,
  decision: Decision,
  streak: number,
): number {
  if (movements.every(qualifies)) return Math.min(streak + 1, SESSIONS_TO_EARN_BELL);
  if (decision === 'back_off') return 0;
  // Neither is held against the user: a reduced session cannot reach the top, and the extra reps
  // given while an earned bell waits are bound to feel harder.
  const isWaitingForBell = streak >= SESSIONS_TO_EARN_BELL && target.reps > target.ranges.reps.top;
  return target.reducedFrom || isWaitingForBell ? streak : 0;
}

/** Without this check a lighter week could stack up rounds, and end by doubling the work. */
function hasUntriedRound({ target, previousFullRounds }: Attempt): boolean {
  const triedRounds = previousFullRounds ?? target.ranges.rounds.start;
  return target.reducedFrom !== null && target.reducedFrom.rounds > triedRounds;
}

function takeStep(
  attempt: Attempt,
  movements: Attempt[],
  decision: Decision,
  position: Position,
  profile: Profile,
): LadderStep {
  const { liftId } = attempt.target;
  switch (decision) {
    case 'add': {
      const step = stepUp(liftId, position, Math.min(...attempt.sets.map(amountOf)), profile);
      const mustWait = step.change === 'more_rounds' && hasUntriedRound(attempt);
      return mustWait ? { change: 'round_waits', next: position } : step;
    }
    case 'hold':
      return { change: 'none', next: position };
    case 'back_off':
      return stepDown(liftId, position, movements.some(isFarShort), profile);
  }
}

/**
 * Decides one lift. A complex is judged movement by movement and takes the most cautious result.
 *
 * The step starts from what this session prescribed. So neither a corrected old session nor the
 * same day done on two phones can put the user more than one step past what they really did.
 */
export function decide(attempt: Attempt, before: Position | undefined, profile: Profile): Outcome {
  const { target, sets, workingLoadKg } = attempt;
  const movements = movementsOf(target.liftId).map(exerciseId => ({
    ...attempt,
    sets: sets.filter(set => set.exerciseId === exerciseId),
  }));
  const judgements = movements.map(judge);
  const { decision, cause } = judgements.reduce(moreCautious);

  const { reps, rounds } = target.reducedFrom ?? target;
  const streak = nextStreak(
    movements,
    target,
    decision,
    before?.loadKg === workingLoadKg ? before.streak : 0,
  );
  const position = {
    loadKg: workingLoadKg,
    reps,
    rounds,
    restS: target.restS,
    ranges: target.ranges,
    streak,
  };
  const { change, next } = takeStep(attempt, movements, decision, position, profile);

  return {
    programLiftId: target.programLiftId,
    isNewLoad: workingLoadKg !== target.loadKg,
    isReduced: target.reducedFrom !== null,
    decision,
    cause,
    done: sum(judgements.map(({ done }) => done)),
    asked: sum(judgements.map(({ asked }) => asked)),
    change,
    next,
  };
}
