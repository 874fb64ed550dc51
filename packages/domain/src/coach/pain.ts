import type { ExerciseId, LiftId } from '../catalogue/ids.ts';
import type { BodyArea, Exercise } from '../catalogue/lift.ts';
import { exerciseOf, liftOf, movementsOf } from '../catalogue/lifts.ts';
import { supportRanges } from '../catalogue/ranges.ts';
import type { Target } from '../history/session.ts';
import { positionOn } from './currentPosition.ts';
import { bellKgOf } from './loads.ts';
import type { CoachState } from './state.ts';

/** Slow lifts that need no lesson and no equipment but one bell, the closest match first. */
const SUBSTITUTES: Record<Exercise['pattern'], ExerciseId[]> = {
  hinge: ['deadlift', 'glute-bridge', 'hip-hinge'],
  ballistic: ['deadlift', 'hip-hinge', 'glute-bridge'],
  squat: ['goblet-squat', 'bodyweight-squat', 'bodyweight-lunge'],
  lunge: ['reverse-lunge', 'bodyweight-lunge'],
  push: ['two-hand-press', 'floor-press', 'incline-push-up'],
  pull: ['two-hand-row', 'prone-y-raise'],
  carry: ['side-plank', 'plank', 'dead-bug'],
  trunk: ['plank', 'dead-bug'],
  'get-up': ['side-plank', 'plank', 'dead-bug'],
  other: [],
};

/** One gentle lift of each pattern, for a lift whose whole pattern hurts. */
const GENTLE_LIFTS: ExerciseId[] = [
  'bodyweight-squat',
  'glute-bridge',
  'incline-push-up',
  'prone-y-raise',
  'dead-bug',
  'bodyweight-lunge',
];

const MOST_EFFORT = 7;

export function loadsAnyOf(liftId: LiftId, areas: BodyArea[]): boolean {
  return movementsOf(liftId).some(id => exerciseOf(id).areas.some(area => areas.includes(area)));
}

export function isSubstitute({ liftId, programLiftId, skipsLadder }: Target): boolean {
  return skipsLadder === true && liftId !== programLiftId;
}

/** No heavier than the lift that it replaces, and with no more rounds. Null if no bell allows that. */
function substituteTarget(coach: CoachState, replaced: Target, liftId: LiftId): Target | null {
  const limit = { bellKg: bellKgOf(replaced.liftId, replaced.loadKg), since: Infinity };
  const position = positionOn(coach, liftId, supportRanges(coach.profile.level, liftId), limit);
  if (!position) return null;
  return {
    ...position,
    rounds: Math.min(position.rounds, replaced.rounds),
    liftId,
    programLiftId: replaced.programLiftId,
    effort: Math.min(replaced.effort, MOST_EFFORT),
    reducedFrom: null,
    skipsLadder: true,
    ...(replaced.pairedWith && { pairedWith: replaced.pairedWith }),
  };
}

function similarLifts({ liftId }: Target): LiftId[] {
  return movementsOf(liftId).flatMap(id => SUBSTITUTES[exerciseOf(id).pattern]);
}

function liftsOfMissingPatterns(session: Target[], painAreas: BodyArea[]): LiftId[] {
  const patterns = session
    .filter(({ liftId }) => !loadsAnyOf(liftId, painAreas))
    .map(({ liftId }) => liftOf(liftId).pattern);
  return GENTLE_LIFTS.filter(liftId => !patterns.includes(liftOf(liftId).pattern));
}

/** Replaces the lifts that load a sore area. One that has no safe substitute stays in the list. */
export function withSubstitutes(
  coach: CoachState,
  planned: Target[],
  painAreas: BodyArea[],
): Target[] {
  const session = [...planned];
  const isAvailable = (liftId: LiftId): boolean =>
    !loadsAnyOf(liftId, painAreas) &&
    !session.some(target => target.liftId === liftId || target.programLiftId === liftId);

  function replaceSoreLifts(candidatesFor: (target: Target) => LiftId[]): void {
    for (const [index, target] of session.entries()) {
      if (!loadsAnyOf(target.liftId, painAreas)) continue;
      const substitute = candidatesFor(target)
        .filter(isAvailable)
        .map(liftId => substituteTarget(coach, target, liftId))
        .find(option => option !== null);
      if (substitute) session[index] = substitute;
    }
  }

  // Every lift has its pick of its own pattern before another lift may take from it.
  replaceSoreLifts(similarLifts);
  replaceSoreLifts(() => liftsOfMissingPatterns(session, painAreas));
  return session;
}
