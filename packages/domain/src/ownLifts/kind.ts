// What never changes about a user's lift is spelled out in its id, like
// `own:push:2:reps:bell:<uuid>`. So every rule works from the id alone, on the phone and on the
// server, and even before the lift's name has synced.

import type { OwnLiftId } from '../catalogue/ids.ts';
import { MEASURES, PATTERNS, type ExerciseFacts } from '../catalogue/lift.ts';
import { PATTERN_FACTS } from './patterns.ts';

/** What is lifted. A `pair` is two bells, and a `weight` is a dumbbell or a machine. */
export const IMPLEMENTS = ['bell', 'pair', 'bodyweight', 'barbell', 'weight'] as const;
export type Implement = (typeof IMPLEMENTS)[number];

export type OwnLiftKind = Pick<ExerciseFacts, 'pattern' | 'sides' | 'measure'> & {
  implement: Implement;
};

const HOLD_SECONDS = { start: 20, top: 45 };

export function ownLiftIdOf(kind: OwnLiftKind, uuid: string): OwnLiftId {
  return `own:${kind.pattern}:${kind.sides}:${kind.measure}:${kind.implement}:${uuid}`;
}

function kindOfOwnLift(liftId: OwnLiftId): OwnLiftKind {
  const parts = liftId.split(':');
  const pattern = PATTERNS.find(known => known === parts[1]);
  const measure = MEASURES.find(known => known === parts[3]);
  const implement = IMPLEMENTS.find(known => known === parts[4]);
  if (!pattern || !measure || !implement) throw new Error(`Unknown lift "${liftId}"`);
  return { pattern, sides: parts[2] === '2' ? 2 : 1, measure, implement };
}

export function factsOfOwnLift(liftId: OwnLiftId): ExerciseFacts {
  const { pattern, sides, measure, implement } = kindOfOwnLift(liftId);
  const { bellClass, reps, areas, setUp, cues, fault } = PATTERN_FACTS[pattern];
  return {
    pattern,
    sides,
    measure,
    range: measure === 'seconds' ? HOLD_SECONDS : reps,
    loadClass: implement === 'bell' || implement === 'pair' ? bellClass : implement,
    needsPair: implement === 'pair' || undefined,
    areas,
    setUp,
    cues,
    fault,
  };
}
