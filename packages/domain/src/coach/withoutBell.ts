import type { LocalDate } from '../calendar.ts';
import type { ExerciseId, LiftId } from '../catalogue/ids.ts';
import { liftOf } from '../catalogue/lifts.ts';
import { supportRanges } from '../catalogue/ranges.ts';
import type { Target } from '../history/session.ts';
import type { Level } from '../profile.ts';
import { positionOf } from './currentPosition.ts';
import { startPosition } from './position.ts';
import type { CoachState } from './state.ts';

export const MOST_DAYS_WITHOUT_BELL = 28;

/** Two sessions for each level, which need nothing but a floor, a wall and a chair. */
const SESSIONS: Record<Level, [ExerciseId[], ExerciseId[]]> = {
  new: [
    ['bodyweight-squat', 'incline-push-up', 'glute-bridge', 'prone-y-raise', 'plank'],
    ['bodyweight-lunge', 'hip-hinge', 'incline-push-up', 'unloaded-get-up', 'dead-bug'],
  ],
  intermediate: [
    ['bodyweight-squat', 'push-up', 'single-leg-bridge', 'prone-y-raise', 'side-plank'],
    ['bodyweight-lunge', 'pike-push-up', 'glute-bridge', 'unloaded-get-up', 'plank'],
  ],
  advanced: [
    ['single-leg-squat', 'push-up', 'single-leg-bridge', 'prone-y-raise', 'side-plank'],
    ['jump-squat', 'pike-push-up', 'bodyweight-lunge', 'unloaded-get-up', 'plank'],
  ],
};

const ROUNDS: Record<Level, number> = { new: 2, intermediate: 3, advanced: 4 };
const EFFORT = 7;

export function isWithoutBell({ withoutBellUntil }: CoachState, date: LocalDate): boolean {
  return withoutBellUntil !== null && date <= withoutBellUntil;
}

function bodyweightTarget(coach: CoachState, liftId: LiftId): Target {
  const { level } = coach.profile;
  const ranges = supportRanges(level, liftId);
  return {
    ...startPosition(0, ranges),
    reps: positionOf(coach, liftId)?.reps ?? ranges.reps.start,
    rounds: ROUNDS[level],
    liftId,
    programLiftId: liftId,
    effort: EFFORT,
    reducedFrom: null,
    skipsLadder: true,
  };
}

export function isBodyweight(liftId: LiftId): boolean {
  return liftOf(liftId).loadClass === 'bodyweight';
}

export function easierWithoutBell(coach: CoachState, target: Target): Target | null {
  const { easier } = liftOf(target.liftId);
  if (!easier || !isBodyweight(target.liftId)) return null;
  return { ...bodyweightTarget(coach, easier), programLiftId: target.programLiftId };
}

/** A bodyweight session. The two take turns, and neither moves a ladder. */
export function targetsWithoutBell(coach: CoachState): Target[] {
  const [first, second] = SESSIONS[coach.profile.level];
  const lastDone = ([opener]: ExerciseId[]): LocalDate =>
    (opener && coach.records[opener]?.recent.at(-1)?.date) ?? '';

  const liftIds = lastDone(first) > lastDone(second) ? second : first;
  return liftIds.map(liftId => bodyweightTarget(coach, liftId));
}
