import type { Goal, Level, Profile } from '../profile.ts';
import { FAMILIES } from './families.ts';
import type { Equipment, Family } from './family.ts';

export const DAYS_PER_WEEK = [2, 3, 4, 5] as const;
export type DaysPerWeek = (typeof DAYS_PER_WEEK)[number];

export type Program = { id: string; family: Family; daysPerWeek: DaysPerWeek };

export const PROGRAMS: Program[] = FAMILIES.flatMap(family =>
  DAYS_PER_WEEK.map(daysPerWeek => ({ id: `${family.id}-${daysPerWeek}`, family, daysPerWeek })),
);

const programsById = new Map(PROGRAMS.map(program => [program.id, program]));

export function getProgram(id: string): Program {
  const program = programsById.get(id);
  if (!program) throw new Error(`There is no program "${id}".`);
  return program;
}

export function programOf(familyId: string, daysPerWeek: number): Program {
  return getProgram(`${familyId}-${daysPerWeek}`);
}

/** The first program for these answers that needs nothing but a single bell. */
export function matchProgram({
  level,
  goal,
  weekdays,
}: Pick<Profile, 'level' | 'goal' | 'weekdays'>): Program {
  const family = findFamilies({ level, goal, equipment: 'kb' }).find(({ needsPair }) => !needsPair);
  if (!family) throw new Error(`There is no ${level} ${goal} program.`);
  return programOf(family.id, weekdays.length);
}

export type ProgramFilter = {
  level?: Level;
  daysPerWeek?: DaysPerWeek;
  goal?: Goal;
  equipment?: Equipment;
};

/** Every family runs at every number of days, so that part of a filter rules none out. */
export function findFamilies({ level, goal, equipment }: ProgramFilter): Family[] {
  return FAMILIES.filter(
    family =>
      (!level || family.level === level) &&
      (!goal || family.goal === goal) &&
      (!equipment || family.equipment === equipment),
  );
}
