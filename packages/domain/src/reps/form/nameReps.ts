const COUNTED_REPS = ['rep', 'two reps', 'three reps', 'four reps', 'five reps'];
const LONGEST_LIST = 3;

/** The subject of a sentence about some of a set's reps, given by rising number from 1. */
export function nameReps(numbers: readonly number[], total: number): string {
  const count = numbers.length;
  if (count === total) return total === 1 ? 'The rep' : 'Every rep';

  const counted = COUNTED_REPS[count - 1] ?? `${count} reps`;
  if (numbers[0] === total - count + 1) return `The last ${counted}`;
  if (numbers.at(-1) === count) return `The first ${counted}`;
  if (count > LONGEST_LIST) return `${count} of the ${total} reps`;
  if (count === 1) return `Rep ${numbers[0]}`;
  return `Reps ${numbers.slice(0, -1).join(', ')} and ${numbers.at(-1)}`;
}
