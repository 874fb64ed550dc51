import RELEASED from '@test/fixtures/format-1/families.json';
import {
  dayCountOf,
  liftingSeconds,
  FAMILIES,
  findFamilies,
  getProgram,
  GOALS,
  groupBy,
  LEVELS,
  LIFTS,
  matchProgram,
  movementsOf,
  programDay,
  PROGRAMS,
  rangesIn,
  repStepOf,
  sum,
} from '@rung/domain';
import { mainLiftsOf } from '../programDay.ts';

const daysOf = program =>
  Array.from({ length: dayCountOf(program) }, (_, index) => programDay(program, index));
const days = PROGRAMS.flatMap(daysOf);
const weeks = [...groupBy(days, ({ program, week }) => `${program.id} week ${week}`)];

const daysWhere = isWrong =>
  days.filter(isWrong).map(({ program, week, day }) => `${program.id} week ${week} day ${day}`);
const itemsWhere = isWrong =>
  daysWhere(day => day.items.some(item => item.role !== 'test' && isWrong(item, day)));
const isBeginner = ({ program }) => program.family.level === 'new';
const patternsOf = ({ liftId }) => movementsOf(liftId).map(id => LIFTS[id].pattern);
const liftsOn = (programId, index) =>
  programDay(getProgram(programId), index).items.map(({ liftId }) => liftId);

function minutesAt(rung, { items }) {
  return (
    liftingSeconds(
      items.map(({ liftId, ranges }) => ({
        liftId,
        ranges,
        reps: ranges.reps[rung],
        rounds: ranges.rounds[rung],
        restS: ranges.restS.start,
      })),
    ) / 60
  );
}

function weeksWhere(isWrong) {
  return weeks
    .filter(([, week]) => isWrong(week.flatMap(({ items }) => items)))
    .map(([name]) => name);
}

it('has 29 families at four frequencies, each with an id of its own', () => {
  expect(new Set(PROGRAMS.map(({ id }) => id)).size).toBe(116);
});

it.each([
  ['new', 'kb_bodyweight'],
  ['intermediate', 'kb_bodyweight'],
  ['advanced', 'kb_bodyweight'],
  ['intermediate', 'kb_barbell'],
  ['advanced', 'kb_barbell'],
])('has a program for the %s level with %s', (level, equipment) => {
  expect(findFamilies({ level, equipment })).not.toEqual([]);
});

it.each(['intermediate', 'advanced'])('has a program for a pair at the %s level', level => {
  expect(findFamilies({ level }).filter(({ needsPair }) => needsPair)).not.toEqual([]);
});

describe('onboarding', () => {
  const answers = LEVELS.flatMap(level =>
    GOALS.flatMap(goal =>
      [2, 3, 4, 5].map(count => ({ level, goal, weekdays: [1, 2, 3, 4, 5].slice(0, count) })),
    ),
  );

  it('assigns the program with the level, goal and number of days given', () => {
    for (const { level, goal, weekdays } of answers) {
      expect(matchProgram({ level, goal, weekdays })).toMatchObject({
        family: { level, goal },
        daysPerWeek: weekdays.length,
      });
    }
  });

  it('assigns no program whose main lifts need a pair, a barbell or a pull-up bar', () => {
    const lifts = answers
      .map(matchProgram)
      .flatMap(({ family }) => mainLiftsOf(family).map(liftId => LIFTS[liftId]));

    expect(
      lifts.filter(
        ({ needsPair, needsPullUpBar, loadClass }) =>
          needsPair || needsPullUpBar || loadClass === 'barbell',
      ),
    ).toEqual([]);
  });
});

describe('every program', () => {
  it('lasts 4 to 26 weeks', () => {
    expect(FAMILIES.filter(family => family.weeks < 4 || family.weeks > 26)).toEqual([]);
  });

  it('says so if a lift needs a pull-up bar', () => {
    expect(
      itemsWhere(
        ({ liftId }, { program }) => LIFTS[liftId].needsPullUpBar && !program.family.needsPullUpBar,
      ),
    ).toEqual([]);
  });

  it('says so if a lift needs a barbell', () => {
    expect(
      itemsWhere(
        ({ liftId }, { program }) =>
          LIFTS[liftId].loadClass === 'barbell' && program.family.equipment !== 'kb_barbell',
      ),
    ).toEqual([]);
  });

  it('has a focus of at most 24 characters for each week', () => {
    expect(daysWhere(({ phase: { focus } }) => focus.length === 0 || focus.length > 24)).toEqual(
      [],
    );
  });

  it.each([[['hinge', 'ballistic']], [['squat', 'lunge']], [['push']], [['pull']]])(
    'trains %j each week',
    wanted => {
      expect(
        weeksWhere(items => !items.flatMap(patternsOf).some(pattern => wanted.includes(pattern))),
      ).toEqual([]);
    },
  );

  it.each(['start', 'top'])(
    'pulls for at least half as many rounds as it pushes, at the %s',
    rung => {
      const roundsOf = (pattern, items) =>
        sum(
          items.map(
            item =>
              patternsOf(item).filter(found => found === pattern).length * item.ranges.rounds[rung],
          ),
        );

      expect(weeksWhere(items => roundsOf('pull', items) < roundsOf('push', items) / 2)).toEqual(
        [],
      );
    },
  );

  it('gives a lift the same ranges wherever it appears', () => {
    expect(
      itemsWhere(
        ({ liftId, ranges }, { program }) =>
          JSON.stringify(ranges) !== JSON.stringify(rangesIn(program, liftId)),
      ),
    ).toEqual([]);
  });

  it('keeps each range within five steps', () => {
    expect(
      itemsWhere(({ liftId, ranges: { reps } }) => (reps.top - reps.start) / repStepOf(liftId) > 5),
    ).toEqual([]);
  });

  it('rests in multiples of 15 s, and for 30 s or more', () => {
    expect(
      itemsWhere(
        ({ ranges: { restS } }) =>
          restS.start % 15 !== 0 || restS.floor % 15 !== 0 || restS.floor < 30,
      ),
    ).toEqual([]);
  });
});

describe('every day', () => {
  it('has 3 to 6 lifts', () => {
    expect(daysWhere(({ items }) => items.length < 3 || items.length > 6)).toEqual([]);
  });

  it('has no lift twice', () => {
    expect(
      daysWhere(({ items }) => new Set(items.map(({ liftId }) => liftId)).size < items.length),
    ).toEqual([]);
  });

  it('starts within 30 minutes for a beginner and 50 for others', () => {
    expect(daysWhere(day => minutesAt('start', day) > (isBeginner(day) ? 30 : 50))).toEqual([]);
  });

  it('that is an easy one stays within 30 minutes', () => {
    expect(daysWhere(day => day.isEasy && minutesAt('top', day) > 30)).toEqual([]);
  });

  it('starts each lift with at least two rounds', () => {
    expect(itemsWhere(({ ranges }) => ranges.rounds.start < 2)).toEqual([]);
  });
});

describe('a beginner', () => {
  it('has no ballistic lift in the first two weeks', () => {
    expect(
      itemsWhere(
        (item, day) => isBeginner(day) && day.week <= 2 && patternsOf(item).includes('ballistic'),
      ),
    ).toEqual([]);
  });

  it('never snatches, jerks, push presses or does thrusters', () => {
    expect(
      itemsWhere(
        ({ liftId }, day) =>
          isBeginner(day) &&
          movementsOf(liftId).some(id => /snatch|jerk|push-press|thruster/.test(id)),
      ),
    ).toEqual([]);
  });

  it('can work every rest down to 30 s', () => {
    expect(itemsWhere(({ ranges }, day) => isBeginner(day) && ranges.restS.floor !== 30)).toEqual(
      [],
    );
  });

  it('has a squat on the first day that a camera can count', () => {
    expect(
      daysWhere(
        day =>
          isBeginner(day) &&
          day.index === 0 &&
          !day.items.some(({ liftId }) => LIFTS[liftId].counter === 'squat'),
      ),
    ).toEqual([]);
  });
});

describe('the weeks of a program', () => {
  it('bring in a later lift on the second day of its week', () => {
    expect(liftsOn('first-bell-3', 7)).toEqual([
      'two-hand-swing',
      'goblet-squat',
      'floor-press',
      'one-arm-row',
      'dead-bug',
    ]);
  });

  it('never change their first day', () => {
    expect(liftsOn('first-bell-3', 33)).toEqual([
      'goblet-squat',
      'deadlift',
      'two-hand-press',
      'one-arm-row',
      'suitcase-carry',
    ]);
  });

  it('put an easy day between the hard ones at five days a week', () => {
    expect(
      daysOf(getProgram('first-bell-5'))
        .slice(0, 5)
        .map(({ isEasy }) => isEasy),
    ).toEqual([false, true, false, true, false]);
  });

  it.each([
    ['more-breath-2', []],
    ['first-bell-2', [6]],
    ['two-heavy-seasons-2', [6, 12, 18, 24]],
  ])('of %s are lighter in %j', (id, lighter) => {
    const found = daysOf(getProgram(id)).filter(({ isLighter, day }) => isLighter && day === 1);

    expect(found.map(({ week }) => week)).toEqual(lighter);
  });
});

it('filters families by level, goal and equipment together', () => {
  const found = findFamilies({ level: 'intermediate', goal: 'strength', equipment: 'kb' });

  expect(found.map(({ title }) => title)).toEqual([
    'Steady Climb',
    'Matched Pair',
    'One, Two, Three',
  ]);
});

it.each(RELEASED)(
  '$id keeps the length and the first day that its users’ retests rest on',
  ({ id, ...released }) => {
    const { weeks: length } = getProgram(`${id}-3`).family;

    expect({ weeks: length, firstDay: liftsOn(`${id}-3`, 0) }).toEqual(released);
  },
);
