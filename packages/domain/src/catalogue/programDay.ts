import type { Goal } from '../profile.ts';
import { entriesOf } from './byLift.ts';
import { EASY_DAYS } from './easyDays.ts';
import type { DayPlan, Family, Phase } from './family.ts';
import type { LiftId } from './ids.ts';
import type { DaysPerWeek, Program } from './programs.ts';
import { ladder, supportRanges, type Ranges } from './ranges.ts';

type DayKind = 'A' | 'B' | 'C' | 'D' | 'E';

export type Item = {
  liftId: LiftId;
  role: 'main' | 'support' | 'test';
  ranges: Ranges;
  effort: number;
  isLight: boolean;
  pairedWith?: LiftId;
};

export type ProgramDay = {
  program: Program;
  /** Counts from 0 through the whole program. The retest comes one past the last day. */
  index: number;
  week: number;
  /** Counts from 1 within the week. */
  day: number;
  name: string;
  phase: Phase;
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

export const MAIN_EFFORT: Record<Goal, number> = {
  strength: 7,
  hypertrophy: 8,
  power: 7,
  density: 7,
  conditioning: 7,
  skill: 6,
};
const SUPPORT_EFFORT = 7;
const EASY_EFFORT = 6;
export const TEST_EFFORT = 9;

const LIGHTER_WEEK = {
  focus: 'Lighter week',
  purpose:
    'Each lift has one round fewer, so that your body catches up with the work of the last five weeks.',
  reminder: 'Finish feeling that you could do more.',
};

const RETEST = {
  focus: 'Retest',
  purpose: 'The lifts of your first day again, to see how far you have come.',
  reminder: 'Count only the reps that you do well.',
};

/** The number of days before the retest, which makes it the retest's index too. */
export function dayCountOf({ family, daysPerWeek }: Program): number {
  return family.weeks * daysPerWeek;
}

export const LIGHTER_WEEKS = { minProgramWeeks: 12, every: 6 };

export function isLighterWeek({ weeks }: Family, week: number): boolean {
  const { minProgramWeeks, every } = LIGHTER_WEEKS;
  return weeks >= minProgramWeeks && week % every === 0 && week !== weeks;
}

function trainingPhaseOf({ phases }: Family, week: number): Phase {
  return phases.findLast(({ fromWeek }) => fromWeek <= week) ?? phases[0];
}

export function phaseOf(family: Family, week: number): Phase {
  return isLighterWeek(family, week)
    ? { ...LIGHTER_WEEK, fromWeek: week }
    : trainingPhaseOf(family, week);
}

export function mainLiftsOf({ ladders }: Family): LiftId[] {
  return entriesOf(ladders).map(([liftId]) => liftId);
}

function isEasyDay(kind: DayKind): kind is 'D' | 'E' {
  return kind === 'D' || kind === 'E';
}

function planOf({ days, easyDays, level }: Family, kind: DayKind): DayPlan {
  return isEasyDay(kind) ? (easyDays ?? EASY_DAYS[level])[kind] : days[kind];
}

function rangesOf({ ladders, level }: Family, liftId: LiftId): Ranges {
  return ladders[liftId] ?? supportRanges(level, liftId);
}

/** The one ladder that a lift has throughout a program. Null if the program does not use it. */
export function rangesIn({ family, daysPerWeek }: Program, liftId: LiftId): Ranges | null {
  const isUsed =
    liftId in family.ladders ||
    WEEK_ORDER[daysPerWeek].some(kind => planOf(family, kind).support.includes(liftId));
  return isUsed ? rangesOf(family, liftId) : null;
}

function liftInWeek({ phases }: Family, week: number, liftId: LiftId): LiftId {
  return (
    phases.findLast(({ fromWeek, swaps }) => fromWeek <= week && swaps?.[liftId])?.swaps?.[
      liftId
    ] ?? liftId
  );
}

function testItems({ test }: Phase): Item[] {
  if (!test) return [];
  const { liftId, seconds } = test;
  const ranges = ladder({ rounds: [1, 1], reps: [1, 1], format: { kind: 'max_reps', seconds } });
  return [{ liftId, role: 'test', ranges, effort: TEST_EFFORT, isLight: false }];
}

function itemsOf(family: Family, week: number, kind: DayKind): Item[] {
  const { main, light = [], support } = planOf(family, kind);

  const mainItems = main.map((written): Item => {
    const liftId = kind === 'A' ? written : liftInWeek(family, week, written);
    const isLight = light.includes(written);
    return {
      liftId,
      role: 'main',
      ranges: rangesOf(family, liftId),
      effort: isLight ? EASY_EFFORT : MAIN_EFFORT[family.goal],
      isLight,
    };
  });
  const supportItems = support.map((liftId): Item => ({
    liftId,
    role: 'support',
    ranges: rangesOf(family, liftId),
    effort: isEasyDay(kind) ? EASY_EFFORT : SUPPORT_EFFORT,
    // A main lift that turns up on an easy day is only practised there.
    isLight: liftId in family.ladders,
  }));
  const tests = kind === 'B' ? testItems(trainingPhaseOf(family, week)) : [];
  return [...tests, ...mainItems, ...supportItems];
}

export function programDay(program: Program, index: number): ProgramDay {
  const { family, daysPerWeek } = program;
  if (index >= dayCountOf(program)) {
    const phase = { ...RETEST, fromWeek: family.weeks };
    return {
      ...programDay(program, 0),
      index,
      week: family.weeks,
      name: RETEST.focus,
      phase,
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
    name: planOf(family, kind).name,
    phase: phaseOf(family, week),
    isEasy: isEasyDay(kind),
    isLighter: isLighterWeek(family, week),
    isRetest: false,
    items: itemsOf(family, week, kind),
  };
}

/** A day of a lighter week as an ordinary one. */
export function withoutLighterWeek(day: ProgramDay): ProgramDay {
  return day.isLighter
    ? { ...day, isLighter: false, phase: trainingPhaseOf(day.program.family, day.week) }
    : day;
}
