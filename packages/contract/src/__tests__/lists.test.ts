import { z } from 'zod';
import { describeIssue } from '../errors.ts';
import { routine } from '../routines.ts';
import { listUpTo } from '../values.ts';

const sets = listUpTo(3, z.object({ reps: z.int('Not a count') }));

describe('a list', () => {
  it('is blamed on the field of its bad item', () => {
    const { error } = sets.safeParse([{ reps: 5 }, { reps: 'five' }]);

    expect(describeIssue(error)).toBe('1.reps: Not a count');
  });

  it('is checked no further than its first bad item', () => {
    expect(sets.safeParse([{}, {}, {}]).error.issues).toHaveLength(1);
  });

  it('that is too long is refused for that alone', () => {
    expect(sets.safeParse([{}, {}, {}, {}]).error.issues).toMatchObject([{ code: 'too_big' }]);
  });

  it('is spared the rules for its whole when an item is bad', () => {
    expect(routine.shape.lifts.safeParse([null]).error.issues).toMatchObject([{ path: [0] }]);
  });
});
