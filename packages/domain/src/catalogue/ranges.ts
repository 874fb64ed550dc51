import type { Goal, Level } from '../profile.ts';
import type { Family } from './family.ts';
import type { LiftId } from './ids.ts';
import type { Lift, Range } from './lift.ts';
import { LIFTS } from './lifts.ts';

type RestRange = { start: number; floor: number };

/** The ladder that a program sets for one lift. */
export type Ranges = { reps: Range; rounds: Range; restS: RestRange };

type GoalStyle = {
  slowReps: { beginner: Range; experienced: Range };
  ballisticReps: Range;
  rounds: Record<Level, Range>;
  restS: { beginner: RestRange; experienced: RestRange };
  effort: number;
};

const upTo = (start: number, top: number): Range => ({ start, top });
const downTo = (start: number, floor: number): RestRange => ({ start, floor });

export const GOAL_STYLES: Record<Goal, GoalStyle> = {
  strength: {
    slowReps: { beginner: upTo(5, 8), experienced: upTo(3, 6) },
    ballisticReps: upTo(6, 10),
    rounds: { new: upTo(2, 4), intermediate: upTo(3, 5), advanced: upTo(3, 5) },
    restS: { beginner: downTo(90, 30), experienced: downTo(120, 60) },
    effort: 7,
  },
  hypertrophy: {
    slowReps: { beginner: upTo(6, 10), experienced: upTo(8, 12) },
    ballisticReps: upTo(10, 15),
    rounds: { new: upTo(2, 3), intermediate: upTo(3, 4), advanced: upTo(3, 5) },
    restS: { beginner: downTo(75, 30), experienced: downTo(90, 30) },
    effort: 8,
  },
  power: {
    slowReps: { beginner: upTo(4, 6), experienced: upTo(3, 5) },
    ballisticReps: upTo(5, 8),
    rounds: { new: upTo(2, 4), intermediate: upTo(3, 5), advanced: upTo(4, 6) },
    restS: { beginner: downTo(90, 30), experienced: downTo(90, 60) },
    effort: 7,
  },
  density: {
    slowReps: { beginner: upTo(4, 6), experienced: upTo(4, 6) },
    ballisticReps: upTo(8, 10),
    rounds: { new: upTo(3, 5), intermediate: upTo(4, 6), advanced: upTo(4, 7) },
    restS: { beginner: downTo(60, 30), experienced: downTo(60, 30) },
    effort: 7,
  },
  conditioning: {
    slowReps: { beginner: upTo(6, 10), experienced: upTo(6, 10) },
    ballisticReps: upTo(10, 15),
    rounds: { new: upTo(2, 5), intermediate: upTo(3, 6), advanced: upTo(4, 7) },
    restS: { beginner: downTo(60, 30), experienced: downTo(60, 30) },
    effort: 7,
  },
  skill: {
    slowReps: { beginner: upTo(3, 5), experienced: upTo(3, 5) },
    ballisticReps: upTo(5, 8),
    rounds: { new: upTo(2, 3), intermediate: upTo(2, 4), advanced: upTo(3, 4) },
    restS: { beginner: downTo(60, 30), experienced: downTo(75, 30) },
    effort: 6,
  },
};

function keepsOwnReps({ pattern, loadClass }: Lift): boolean {
  return (
    pattern === 'get-up' ||
    pattern === 'complex' ||
    loadClass === 'bodyweight' ||
    loadClass === 'lightest'
  );
}

export function mainRanges({ goal, level }: Family, liftId: LiftId): Ranges {
  const lift = LIFTS[liftId];
  if (lift.loadClass === 'barbell') {
    return { reps: lift.range, rounds: upTo(3, 4), restS: downTo(150, 120) };
  }
  const style = GOAL_STYLES[goal];
  const experience = level === 'new' ? 'beginner' : 'experienced';
  const goalReps = lift.pattern === 'ballistic' ? style.ballisticReps : style.slowReps[experience];
  return {
    reps: keepsOwnReps(lift) ? lift.range : goalReps,
    rounds: style.rounds[level],
    restS: style.restS[experience],
  };
}

export function supportRanges({ level }: Family, liftId: LiftId): Ranges {
  const { pattern, range } = LIFTS[liftId];
  // Experienced lifters press more, so they row more to balance it.
  const rounds =
    pattern === 'pull' && liftId !== 'prone-y-raise' && level !== 'new' ? upTo(3, 4) : upTo(2, 3);
  return { reps: range, rounds, restS: downTo(60, 30) };
}
