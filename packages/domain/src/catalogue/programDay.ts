import type { Level } from '../profile.ts';
import type { Family } from './family.ts';
import type { ExerciseId, LiftId } from './ids.ts';
import { LIFTS } from './lifts.ts';
import type { DaysPerWeek, Program } from './programs.ts';
import { GOAL_STYLES, mainRanges, supportRanges, type Ranges } from './ranges.ts';

/** A, B and C train the whole body. D (practice) and E (trunk and carry) are short and easy. */
type DayKind = 'A' | 'B' | 'C' | 'D' | 'E';

export type Item = { liftId: LiftId; ranges: Ranges; effort: number };

export type ProgramDay = {
  program: Program;
  /** Counts from 0 through the whole program. The retest comes one past the last day. */
  index: number;
  week: number;
  /** Counts from 1 within the week. */
  day: number;
  focus: string;
  isEasy: boolean;
  isLighter: boolean;
  isRetest: boolean;
  items: Item[];
};

const WEEK_ORDER: Record<DaysPerWeek, DayKind[]> = {
  2: ['A', 'B'],
  3: ['A', 'B', 'C'],
  4: ['A', 'D', 'B', 'C'],
  5: ['A', 'D', 'B', 'E', 'C'],
};

const SUPPORT_LIFTS: Record<Level, Record<DayKind, ExerciseId[]>> = {
  new: {
    A: ['one-arm-row', 'suitcase-carry'],
    B: ['one-arm-row', 'plank'],
    C: ['one-arm-row', 'bodyweight-lunge'],
    D: ['halo', 'hip-hinge', 'unloaded-get-up', 'dead-bug'],
    E: ['glute-bridge', 'prone-y-raise', 'side-plank', 'suitcase-carry'],
  },
  intermediate: {
    A: ['one-arm-row', 'suitcase-carry'],
    B: ['one-arm-row', 'side-plank'],
    C: ['one-arm-row', 'reverse-lunge'],
    D: ['halo', 'half-get-up', 'side-lunge', 'dead-bug'],
    E: ['windmill', 'prone-y-raise', 'plank', 'rack-carry'],
  },
  advanced: {
    A: ['paused-row', 'rack-carry'],
    B: ['paused-row', 'side-plank'],
    C: ['paused-row', 'reverse-lunge'],
    D: ['halo', 'get-up', 'side-lunge', 'dead-bug'],
    E: ['windmill', 'prone-y-raise', 'plank', 'overhead-carry'],
  },
};

const SUPPORT_EFFORT = 7;
const EASY_DAY_EFFORT = 6;

/** The number of days before the retest, which makes it the retest's index too. */
export function dayCountOf({ family, daysPerWeek }: Program): number {
  return family.weeks * daysPerWeek;
}

export const LIGHTER_WEEKS = { minProgramWeeks: 12, every: 6 };

export function isLighterWeek({ weeks }: Family, week: number): boolean {
  const { minProgramWeeks, every } = LIGHTER_WEEKS;
  return weeks >= minProgramWeeks && week % every === 0 && week !== weeks;
}

export function focusOf(family: Family, week: number): string {
  if (isLighterWeek(family, week)) return 'Lighter week';
  const begun = Object.entries(family.focusFromWeek).filter(([from]) => Number(from) <= week);
  return begun.at(-1)?.[1] ?? family.focusFromWeek[1];
}

/** The one ladder that a lift has throughout a program. Null if the program does not use it. */
export function rangesIn({ family, daysPerWeek }: Program, liftId: LiftId): Ranges | null {
  const isSupport = WEEK_ORDER[daysPerWeek].some(kind =>
    SUPPORT_LIFTS[family.level][kind].some(id => id === liftId),
  );
  return isSupport || mainLiftsOf(family).includes(liftId) ? rangesOf(family, liftId) : null;
}

export function mainLiftsOf({ mainLifts }: Family): LiftId[] {
  return mainLifts.flatMap(({ lift, later }) => (later ? [lift, later.lift] : [lift]));
}

function rangesOf(family: Family, liftId: LiftId): Ranges {
  return mainLiftsOf(family).includes(liftId)
    ? mainRanges(family, liftId)
    : supportRanges(family, liftId);
}

function isEasyDay(kind: DayKind): boolean {
  return kind === 'D' || kind === 'E';
}

function itemsOf(family: Family, week: number, kind: DayKind): Item[] {
  const toItems = (liftIds: LiftId[], effort: number): Item[] =>
    liftIds.map(liftId => ({ liftId, ranges: rangesOf(family, liftId), effort }));

  const support = SUPPORT_LIFTS[family.level][kind];
  if (isEasyDay(kind)) return toItems(support, EASY_DAY_EFFORT);

  const main = family.mainLifts.map(({ lift, later }) =>
    later && kind !== 'A' && week >= later.fromWeek ? later.lift : lift,
  );
  const isRow = (liftId: LiftId): boolean => LIFTS[liftId].pattern === 'pull';
  const neededSupport = main.some(isRow) ? support.filter(liftId => !isRow(liftId)) : support;
  return [
    ...toItems(main, GOAL_STYLES[family.goal].effort),
    ...toItems(neededSupport, SUPPORT_EFFORT),
  ];
}

export function programDay(program: Program, index: number): ProgramDay {
  const { family, daysPerWeek } = program;
  if (index >= dayCountOf(program)) {
    return {
      ...programDay(program, 0),
      index,
      week: family.weeks,
      focus: 'Retest',
      isRetest: true,
    };
  }
  const week = Math.floor(index / daysPerWeek) + 1;
  const day = (index % daysPerWeek) + 1;
  const kind = WEEK_ORDER[daysPerWeek][day - 1];
  if (!kind) throw new Error(`${program.id} has no day ${index}.`);
  return {
    program,
    index,
    week,
    day,
    focus: focusOf(family, week),
    isEasy: isEasyDay(kind),
    isLighter: isLighterWeek(family, week),
    isRetest: false,
    items: itemsOf(family, week, kind),
  };
}
