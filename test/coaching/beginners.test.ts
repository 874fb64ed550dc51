import { groupBy, plannedReps } from '@rung/domain';
import { programsFor, walksThrough } from './lifters';
import { describePromises } from './promises';

const walks = walksThrough(programsFor('new'), 2);

describePromises(walks);

it('a beginner’s week never plans over 40% more reps than their biggest so far', () => {
  const jumps = walks
    // A lift swapped in the middle of a session changes its reps after they were planned.
    .filter(({ profile, mishapChance }) => profile.level === 'new' && mishapChance === 0)
    .flatMap(({ program, steps }) => {
      const weekOf = ({ day }) => Math.floor(day.index / program.daysPerWeek);
      const weeks = [...groupBy(steps, weekOf).values()].map(week =>
        plannedReps(week.flatMap(({ targets }) => targets)),
      );
      return weeks.flatMap((reps, index) => {
        const biggest = Math.max(...weeks.slice(0, index));
        return index > 0 && reps > 1.4 * biggest
          ? `${program.id}, week ${index + 1}: ${biggest} to ${reps}`
          : [];
      });
    });

  expect(jumps).toEqual([]);
});
