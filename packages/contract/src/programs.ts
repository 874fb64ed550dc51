import { countTo, EQUIPMENT, GOALS, LEVELS, phaseOf, PROGRAMS } from '@rung/domain';
import { z } from 'zod';

export const programList = z.object({
  programs: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      level: z.enum(LEVELS),
      goal: z.enum(GOALS),
      weeks: z.int(),
      daysPerWeek: z.int(),
      equipment: z.enum(EQUIPMENT),
      weekFocus: z.array(z.string()),
    }),
  ),
});

export function listPrograms(): z.output<typeof programList> {
  return {
    programs: PROGRAMS.map(({ id, family, daysPerWeek }) => {
      const { title, level, goal, weeks, equipment } = family;
      const weekFocus = countTo(weeks).map(week => phaseOf(family, week).focus);
      return { id, title, level, goal, weeks, daysPerWeek, equipment, weekFocus };
    }),
  };
}
