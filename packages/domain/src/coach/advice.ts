import { addDays, type LocalDate } from '../calendar.ts';
import { getProgram, matchProgram, programOf, type Program } from '../catalogue/programs.ts';
import { LEVELS, type Goal, type Profile } from '../profile.ts';
import { compare } from '../progress/performance.ts';
import { READINESS_TO_ADD } from './judge.ts';
import { todayIn } from './queue.ts';
import type { RetestRow } from './report.ts';
import type { Coach } from './state.ts';

export type Advice =
  'resume' | 'rest_done' | 'program_day' | 'rest_tired' | 'train_early' | 'one_off' | 'easy_cardio';

export const EASY_CARDIO_MINUTES = 20;

type Situation = { today: LocalDate; readiness: number | null; hasUnfinishedSession: boolean };

/** The answer to "what should I train today?". The first case that fits wins. */
export function adviseToday(
  coach: Coach,
  { today, readiness, hasUnfinishedSession }: Situation,
): Advice {
  const { kind } = todayIn(coach, today);
  if (hasUnfinishedSession) return 'resume';
  // A morning run does not use up a program day.
  if (kind === 'program_day') return 'program_day';
  if (kind === 'done' || coach.lastSessionDate === today) return 'rest_done';
  if (readiness !== null && readiness < READINESS_TO_ADD) return 'rest_tired';
  if (coach.lastLiftingDate === addDays(today, -1)) return 'easy_cardio';
  return kind === 'no_program' ? 'one_off' : 'train_early';
}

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
  const improved = retest.filter(
    ({ before, after }) => before && compare(before, after) === 'improving',
  );
  if (improved.length * 2 <= retest.length) {
    return { program: matchProgram({ level, goal, weekdays }), why: 'repeat' };
  }
  const nextLevel = LEVELS[LEVELS.indexOf(level) + 1];
  return nextLevel && weeks >= WEEKS_TO_LEVEL_UP
    ? { program: matchProgram({ level: nextLevel, goal, weekdays }), why: 'next_level' }
    : { program: matchProgram({ level, goal: FOLLOWING_GOAL[goal], weekdays }), why: 'new_goal' };
}

/** The active family at the number of days that the user now trains, if that has changed. */
export function programForNewDays({ enrollment, profile }: Coach): Program | null {
  const active = enrollment && getProgram(enrollment.programId);
  const days = profile.weekdays.length;
  return active && active.daysPerWeek !== days ? programOf(active.family.id, days) : null;
}

/** The program for the user's goal and level, if they are not on it already. */
export function programForNewAnswers({ enrollment, profile }: Coach): Program | null {
  const program = matchProgram(profile);
  return program.id === enrollment?.programId ? null : program;
}
