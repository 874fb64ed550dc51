import { MOST_ROUTINES_KEPT, ROUTINE_LIMITS, type Routine } from '@rung/domain';
import { z } from 'zod';
import { visibleName } from './names.ts';
import { id, liftId, listUpTo, ranges } from './values.ts';

export const routineName = visibleName(ROUTINE_LIMITS.nameLength.max);

function isDistinct(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

const climbableRanges = ranges.refine(
  ({ reps, rounds, restS }) =>
    reps.start <= reps.top && rounds.start <= rounds.top && restS.start >= restS.floor,
  'A range must not start past its end',
);

const routineLift = z.object({ liftId, ranges: climbableRanges, pairedWith: liftId.optional() });

export const routine = z.object({
  id,
  name: routineName,
  lifts: listUpTo(ROUTINE_LIMITS.lifts.max, routineLift)
    .refine(lifts => lifts.length > 0, 'A routine needs a lift')
    .refine(lifts => isDistinct(lifts.map(lift => lift.liftId)), 'No lift may come twice'),
}) satisfies z.ZodType<Routine>;

export const routineIds = listUpTo(MOST_ROUTINES_KEPT, id).refine(
  isDistinct,
  'No routine may come twice',
);
