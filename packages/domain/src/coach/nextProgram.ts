import { getProgram, matchProgram, programOf, type Program } from '../catalogue/programs.ts';
import { LEVELS, type Goal, type Profile } from '../profile.ts';
import { compare } from '../progress/performance.ts';
import { scheduledRoutines } from '../routines/schedule.ts';
import { EFFORT_TO_QUALIFY } from './judge.ts';
import { hasImproved, type RetestRow } from './report.ts';
import type { CoachState } from './state.ts';

/** At the top level, each goal leads to one that builds on it. */
const FOLLOWING_GOAL: Record<Goal, Goal> = {
  skill: 'hypertrophy',
  hypertrophy: 'strength',
  strength: 'power',
  power: 'density',
  density: 'conditioning',
  conditioning: 'skill',
};

/** Fewer weeks than this are too little practice for the next level's lifts. */
const WEEKS_TO_LEVEL_UP = 8;

export type NextProgram = {
  program: Program;
  why: 'repeat' | 'next_level' | 'new_goal' | 'outgrown';
};

/** A lift stays the same while it is easy only when it has no step left. */
function isOutgrown({ before, after }: RetestRow): boolean {
  if (!before || !after || after.effort === null) return false;
  return compare(before, after) === 'steady' && after.effort <= EFFORT_TO_QUALIFY;
}

export function adviseNextProgram(
  { weekdays }: Profile,
  { family }: Program,
  retest: RetestRow[],
): NextProgram {
  const { id, level, goal, weeks } = family;
  const isMost = (rows: RetestRow[]): boolean => rows.length * 2 > retest.length;
  const withNewGoal = matchProgram({ level, goal: FOLLOWING_GOAL[goal], weekdays });

  if (isMost(retest.filter(hasImproved))) {
    const nextLevel = LEVELS[LEVELS.indexOf(level) + 1];
    return nextLevel && weeks >= WEEKS_TO_LEVEL_UP
      ? { program: matchProgram({ level: nextLevel, goal, weekdays }), why: 'next_level' }
      : { program: withNewGoal, why: 'new_goal' };
  }
  return isMost(retest.filter(row => hasImproved(row) || isOutgrown(row)))
    ? { program: withNewGoal, why: 'outgrown' }
    : { program: programOf(id, weekdays.length), why: 'repeat' };
}

/** The active family at the number of days that the user now trains, if that has changed. */
export function programForNewDays({ enrollment, profile }: CoachState): Program | null {
  const active = enrollment && getProgram(enrollment.programId);
  const days = profile.weekdays.length;
  return active && active.daysPerWeek !== days ? programOf(active.family.id, days) : null;
}

/** The program for the user's goal and level, unless they are on such a one, or on routines. */
export function programForNewAnswers(coach: CoachState): Program | null {
  if (scheduledRoutines(coach).length > 0) return null;
  const { enrollment, profile } = coach;
  const family = enrollment && getProgram(enrollment.programId).family;
  return family?.goal === profile.goal && family.level === profile.level
    ? null
    : matchProgram(profile);
}
