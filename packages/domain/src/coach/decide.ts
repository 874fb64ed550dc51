import type { Instant } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { movementsOf } from '../catalogue/lifts.ts';
import type { Dose, Session, Target } from '../history/session.ts';
import { amountOf, prescribedSlots, workingLoadOf, type WorkingSet } from '../history/sets.ts';
import { sum } from '../numbers.ts';
import type { Profile } from '../profile.ts';
import {
  DECISIONS,
  isMaximal,
  isShort,
  judge,
  qualifies,
  type Attempt,
  type Decision,
  type Judgement,
} from './judge.ts';
import { stepDown, stepUp, type LadderStep } from './ladder.ts';
import { SESSIONS_TO_EARN_BELL, SESSIONS_TO_RETURN, type LiftState } from './liftState.ts';
import { canFollowLoad, heavierLoad } from './loads.ts';
import { compareDoses, fullPositionOf } from './position.ts';

/** What the coach decided about one lift, why, and where that leaves it. */
export type Outcome = Judgement &
  LadderStep & {
    programLiftId: LiftId;
    /** The target that was judged, at its full size. */
    prescribed: Dose;
    isReduced: boolean;
    /** Qualifying sessions in a row, with this one. */
    streak: number;
  };

/** One lift of a session, with what the coach knew when it was done. */
type LiftToDecide = {
  session: Session;
  target: Target;
  sets: WorkingSet[];
  before: LiftState | undefined;
  profile: Profile;
};

/** "Moving up" means this, and nothing else does. */
export function hasTargetRisen({ next, prescribed }: Outcome): boolean {
  return compareDoses(next, prescribed) > 0;
}

function moreCautious(a: Judgement, b: Judgement): Judgement {
  return DECISIONS.indexOf(b.decision) < DECISIONS.indexOf(a.decision) ? b : a;
}

/** The load of most sets, if it is one that could be prescribed. A reduced session changes no load. */
function chosenLoad({ target, profile }: LiftToDecide, prescribedSets: WorkingSet[]): number {
  const usedKg = workingLoadOf(prescribedSets);
  return !target.reducedFrom && canFollowLoad(target, usedKg, profile) ? usedKg : target.loadKg;
}

function nextStreak(
  { target, before }: LiftToDecide,
  loadKg: number,
  isQualifying: boolean,
): number {
  const streak = before?.position.loadKg === loadKg ? before.streak : 0;
  if (isQualifying) return Math.min(streak + 1, SESSIONS_TO_EARN_BELL);
  // A reduced session cannot reach the top, and a bell once earned stays earned.
  return target.reducedFrom || streak >= SESSIONS_TO_EARN_BELL ? streak : 0;
}

function takeStep(
  { profile }: LiftToDecide,
  { target, sets, loadKg }: Attempt,
  decision: Decision,
  streak: number,
): LadderStep {
  const { liftId } = target;
  const amounts = sets.map(amountOf);
  const full = fullPositionOf(target);

  if (decision === 'add' && !target.reducedFrom) {
    const isEarningBell =
      streak < SESSIONS_TO_EARN_BELL && heavierLoad(liftId, loadKg, profile) !== null;
    return stepUp(liftId, { ...full, loadKg }, { lowestSet: Math.min(...amounts), isEarningBell });
  }

  // Only an add follows a load above the prescription.
  const position = { ...full, loadKg: Math.min(loadKg, target.loadKg) };
  if (decision !== 'back_off') return { change: 'none', next: position };

  const wasHeavier = workingLoadOf(sets) > target.loadKg;
  const wasFarShort = !wasHeavier && sum(amounts) < (sets.length * target.reps) / 2;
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
  const sets = lift.sets.filter(set => set.round <= target.rounds);
  const extraSets = lift.sets.filter(set => set.round > target.rounds);
  if (sets.length === 0) return null;

  const attempt: Attempt = {
    target,
    slots: prescribedSlots(target, sets, session.cardio),
    sets,
    loadKg: chosenLoad(lift, sets),
    previous: before,
    readiness: session.readiness,
  };
  const movements = movementsOf(target.liftId).map(exerciseId => {
    const isOfMovement = (set: WorkingSet): boolean => set.exerciseId === exerciseId;
    const ofMovement = { ...attempt, sets: sets.filter(isOfMovement) };
    return {
      judgement: judge(ofMovement),
      isQualifying: qualifies(ofMovement, extraSets.filter(isOfMovement)),
    };
  });
  const judgements = movements.map(({ judgement }) => judgement);
  const { decision, cause } = judgements.reduce(moreCautious);
  const isQualifying = movements.every(movement => movement.isQualifying);
  const streak = decision === 'back_off' ? 0 : nextStreak(lift, attempt.loadKg, isQualifying);
  const { ranges: _, ...prescribed } = fullPositionOf(target);

  return {
    ...takeStep(lift, attempt, decision, streak),
    programLiftId: target.programLiftId,
    prescribed,
    isReduced: target.reducedFrom !== null,
    decision,
    cause,
    done: sum(judgements.map(({ done }) => done)),
    asked: sum(judgements.map(({ asked }) => asked)),
    effort: sum(sets.map(set => set.effort)) / sets.length,
    streak,
  };
}

function goodSessionsAfter({ decision }: Outcome, earlier: Instant[], at: Instant): Instant[] {
  if (decision === 'back_off') return [];
  return decision === 'add' ? [...earlier, at].slice(-SESSIONS_TO_RETURN) : earlier;
}

export function liftStateAfter(
  outcome: Outcome,
  before: LiftState | undefined,
  at: Instant,
): LiftState {
  const { decision, change, next, streak, done, asked, effort } = outcome;
  return {
    position: next,
    at,
    isTooHeavy: change === 'lighter_load' || change === 'easier_variant',
    isRetried: decision !== 'add' && before?.isRetried === true,
    streak,
    goodSessionsAt: goodSessionsAfter(outcome, before?.goodSessionsAt ?? [], at),
    wasMaximal: isMaximal(effort),
    wasShort: isShort(done, asked),
    undo: null,
  };
}
