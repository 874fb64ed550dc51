import { getProgram, matchProgram, programOf, type Program } from '../catalogue/programs.ts';
import { LEVELS, type Goal, type Profile } from '../profile.ts';
import { scheduledRoutines } from '../routines/schedule.ts';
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

export type NextProgram = { program: Program; why: 'repeat' | 'next_level' | 'new_goal' };

export function adviseNextProgram(
  { weekdays }: Profile,
  { family }: Program,
  retest: RetestRow[],
): NextProgram {
  const { level, goal, weeks } = family;
  if (retest.filter(hasImproved).length * 2 <= retest.length) {
    return { program: matchProgram({ level, goal, weekdays }), why: 'repeat' };
  }
  const nextLevel = LEVELS[LEVELS.indexOf(level) + 1];
  return nextLevel && weeks >= WEEKS_TO_LEVEL_UP
    ? { program: matchProgram({ level: nextLevel, goal, weekdays }), why: 'next_level' }
    : { program: matchProgram({ level, goal: FOLLOWING_GOAL[goal], weekdays }), why: 'new_goal' };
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
