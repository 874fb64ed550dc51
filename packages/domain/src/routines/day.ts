import type { LiftId } from '../catalogue/ids.ts';
import {
  MAIN_EFFORT,
  rangesIn,
  TEST_EFFORT,
  type Item,
  type ProgramDay,
} from '../catalogue/programDay.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Goal, Profile } from '../profile.ts';
import type { Routine, RoutineLift } from './routine.ts';

export type RoutineDay = Pick<
  ProgramDay,
  'name' | 'isEasy' | 'isLighter' | 'isRetest' | 'items'
> & { routine: Routine };

/** What the coach prescribes a session from. */
export type TrainingDay = ProgramDay | RoutineDay;

export function isRoutineDay(day: TrainingDay): day is RoutineDay {
  return 'routine' in day;
}

function itemOf(lift: RoutineLift, goal: Goal): Item {
  return lift.ranges.format?.kind === 'max_reps'
    ? { ...lift, role: 'test', effort: TEST_EFFORT, isLight: false }
    : { ...lift, role: 'main', effort: MAIN_EFFORT[goal], isLight: false };
}

export function routineDay(routine: Routine, { goal }: Profile): RoutineDay {
  return {
    routine,
    name: routine.name,
    isEasy: false,
    isLighter: false,
    isRetest: false,
    items: routine.lifts.map(lift => itemOf(lift, goal)),
  };
}

/** The ladder that a day's program or routine gives a lift. Null if it gives none. */
export function rangesOn(day: TrainingDay, liftId: LiftId): Ranges | null {
  if (!isRoutineDay(day)) return rangesIn(day.program, liftId);
  return day.items.find(item => item.liftId === liftId && item.role !== 'test')?.ranges ?? null;
}
