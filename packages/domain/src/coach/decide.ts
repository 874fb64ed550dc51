import type { LiftId } from '../catalogue/ids.ts';
import { movementsOf } from '../catalogue/lifts.ts';
import { loggedRoundsOf, repsAskedFor } from '../history/rounds.ts';
import type { Session, Target } from '../history/session.ts';
import { amountOf, prescribedSlots, workingLoadOf, type RatedSet } from '../history/sets.ts';
import { sum } from '../numbers.ts';
import type { Profile } from '../profile.ts';
import {
  DECISIONS,
  EASY_EFFORT,
  judge,
  qualifies,
  type Attempt,
  type Decision,
  type Judgement,
} from './judge.ts';
import { stepDown, stepUp, type LadderStep } from './ladder.ts';
import { hasEarnedBell, SESSIONS_TO_EARN_BELL, type LiftState } from './liftState.ts';
import { canFollowLoad } from './loads.ts';
import { compareDoses, fullPositionOf, type Position } from './position.ts';

/** What the coach decided about one lift, why, and where that leaves it. */
export type Outcome = Judgement &
  LadderStep & {
    programLiftId: LiftId;
    /** The target that was judged, at its full size. */
    prescribed: Position;
    /** Every rep was done with the prescribed load, and no set was more than easy. */
    wasEasy: boolean;
    isReduced: boolean;
    /** Qualifying sessions in a row, with this one. */
    streak: number;
  };

/** All that a decision takes from the lift's earlier sessions. */
export type LiftBefore = Pick<LiftState, 'streak' | 'hasToppedOut' | 'wasMaximal' | 'wasShort'> & {
  loadKg: number;
};

/** One lift of a session, with what the coach knew when it was done. */
type LiftToDecide = {
  session: Session;
  target: Target;
  sets: RatedSet[];
  before: LiftBefore | undefined;
  profile: Profile;
};

/** "Moving up" means this, and nothing else does. */
export function hasTargetRisen({ next, prescribed }: Outcome): boolean {
  return compareDoses(next, prescribed) > 0;
}

function moreCautious(a: Judgement, b: Judgement): Judgement {
  return DECISIONS.indexOf(b.decision) < DECISIONS.indexOf(a.decision) ? b : a;
}

/**
 * The load of most sets, if it is one that could be prescribed. A reduced session changes no load,
 * and nor does going heavier part of the way, which would make the prescribed sets count as light.
 */
function chosenLoad({ target, profile }: LiftToDecide, prescribedSets: RatedSet[]): number {
  const usedKg = workingLoadOf(prescribedSets);
  const isPartlyHeavier = usedKg > target.loadKg && prescribedSets.some(set => set.loadKg < usedKg);
  if (target.reducedFrom || isPartlyHeavier) return target.loadKg;
  return canFollowLoad(target, usedKg, profile) ? usedKg : target.loadKg;
}

function nextStreak(
  { target, before }: LiftToDecide,
  loadKg: number,
  isQualifying: boolean,
): number {
  const streak = before?.loadKg === loadKg ? before.streak : 0;
  if (isQualifying) return Math.min(streak + 1, SESSIONS_TO_EARN_BELL);
  // A reduced session cannot reach the top, and a bell once earned stays earned.
  return target.reducedFrom || streak >= SESSIONS_TO_EARN_BELL ? streak : 0;
}

function takeStep(
  { profile, before }: LiftToDecide,
  { target, sets, loadKg }: Attempt,
  decision: Decision,
): LadderStep {
  const { liftId } = target;
  const amounts = sets.map(amountOf);
  const full = fullPositionOf(target);

  if (decision === 'add' && !target.reducedFrom) {
    const hasEarned = before !== undefined && hasEarnedBell(before) && before.hasToppedOut;
    return stepUp(liftId, { ...full, loadKg }, { lowestSet: Math.min(...amounts), hasEarned });
  }

  // Only an add follows a load above the prescription.
  const position = { ...full, loadKg: Math.min(loadKg, target.loadKg) };
  if (decision !== 'back_off') return { change: 'none', next: position };

  const wasHeavier = workingLoadOf(sets) > target.loadKg;
  const wasFarShort =
    !wasHeavier &&
    sum(amounts) < sum(sets.map(set => repsAskedFor(target, set.round, set.exerciseId))) / 2;
  return stepDown(liftId, position, wasFarShort, profile);
}

/**
 * Decides one lift, unless none of its prescribed sets was logged. A complex is judged movement by
 * movement and takes the most cautious result.
 *
 * The step starts from what this session prescribed. So neither a corrected old session nor the
 * same day done on two phones can put the user more than one step past what they really did.
 */
export function decide(lift: LiftToDecide): Outcome | null {
  const { session, target, before } = lift;
  const lastRound = loggedRoundsOf(target);
  const sets = lift.sets.filter(set => set.round <= lastRound);
  const extraSets = lift.sets.filter(set => set.round > lastRound);
  if (sets.length === 0 || target.skipsLadder) return null;

  const attempt: Attempt = {
    target,
    slots: prescribedSlots(target, sets, session.cardio),
    sets,
    loadKg: chosenLoad(lift, sets),
    previous: before,
    readiness: session.readiness,
  };
  const movements = movementsOf(target.liftId).map(exerciseId => {
    const isOfMovement = (set: RatedSet): boolean => set.exerciseId === exerciseId;
    const ofMovement = { ...attempt, sets: sets.filter(isOfMovement) };
    return {
      judgement: judge(ofMovement, exerciseId),
      isQualifying: qualifies(ofMovement, extraSets.filter(isOfMovement)),
    };
  });
  const judgements = movements.map(({ judgement }) => judgement);
  const { decision, cause } = judgements.reduce(moreCautious);
  const isQualifying = movements.every(movement => movement.isQualifying);
  const streak = decision === 'back_off' ? 0 : nextStreak(lift, attempt.loadKg, isQualifying);

  return {
    ...takeStep(lift, attempt, decision),
    programLiftId: target.programLiftId,
    prescribed: fullPositionOf(target),
    wasEasy:
      decision === 'add' &&
      sets.every(set => set.effort <= EASY_EFFORT && set.loadKg >= target.loadKg),
    isReduced: target.reducedFrom !== null,
    decision,
    cause,
    done: sum(judgements.map(({ done }) => done)),
    asked: sum(judgements.map(({ asked }) => asked)),
    effort: sum(sets.map(set => set.effort)) / sets.length,
    streak,
  };
}
