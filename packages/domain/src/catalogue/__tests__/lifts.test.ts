import {
  COMPLEXES,
  EXERCISE_IDS,
  EXERCISES,
  LIFT_IDS,
  LIFTS,
  movementsOf,
  PROGRAMS,
  rangesIn,
  variantsOf,
} from '@rung/domain';

const exercises = Object.values(EXERCISES);
const namesOf = lifts => lifts.map(({ name }) => name);

describe('every exercise', () => {
  it('has a set-up, two or three cues and a common fault', () => {
    const lacking = exercises.filter(
      ({ setUp, cues, fault }) => !setUp || !fault || cues.length < 2 || cues.length > 3,
    );

    expect(namesOf(lacking)).toEqual([]);
  });

  it('loads some area of the body', () => {
    expect(namesOf(exercises.filter(({ areas }) => areas.length === 0))).toEqual([]);
  });

  it('is used by a program, a complex or a chain of easier variants', () => {
    const programmed = LIFT_IDS.filter(id => PROGRAMS.some(program => rangesIn(program, id)));
    const used = new Set(programmed.flatMap(variantsOf).flatMap(movementsOf));

    expect(EXERCISE_IDS.filter(id => !used.has(id))).toEqual([]);
  });

  it('that is timed tops out at 45 s', () => {
    expect(
      namesOf(exercises.filter(({ measure, range }) => measure === 'seconds' && range.top > 45)),
    ).toEqual([]);
  });
});

it('ends every chain of easier variants at a bodyweight lift', () => {
  const ends = LIFT_IDS.map(id => LIFTS[variantsOf(id).at(-1)].loadClass);

  expect(new Set(ends)).toEqual(new Set(['bodyweight']));
});

it('has the camera count only squats, standing presses, rows, swings and snatches', () => {
  const miscounted = exercises.filter(
    ({ name, counter }) =>
      counter && (!name.toLowerCase().endsWith(counter) || /^(Floor|Jump|Clean)/.test(name)),
  );

  expect(namesOf(miscounted)).toEqual([]);
});

it('has an exercise for each of the five counters', () => {
  const counters = exercises.flatMap(({ counter }) => counter ?? []);

  expect(new Set(counters)).toEqual(new Set(['squat', 'press', 'row', 'swing', 'snatch']));
});

describe.each(Object.values(COMPLEXES))(
  '$name',
  ({ movements, range, sides, roundS, loadClass }) => {
    it('fits its round at top reps and 3 s a rep', () => {
      expect(movements.length * range.top * sides * 3).toBeLessThanOrEqual(roundS);
    });

    it('takes the load class of its lightest movement', () => {
      const classes = movements.map(id => EXERCISES[id].loadClass);

      expect(loadClass).toBe(
        ['lightest', 'light', 'medium', 'heavy'].find(name => classes.includes(name)),
      );
    });
  },
);
