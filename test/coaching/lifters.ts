import { createSimulation } from '@dev/samples/simulation';
import { addDays, getProgram, hasSchedule, nextTrainingDate, PROGRAMS } from '@rung/domain';
import { aProfile } from '@test/support/builders';
import fc from 'fast-check';
import { weeksOfRoutines } from './routines';

/** Routines have no end, so a walk through them stops here. */
const ROUTINE_SESSIONS = 36;

const LIFTERS_IN_EACH_PROGRAM = { new: 2, intermediate: 1, advanced: 1 };
const LIFTERS_IN_ROUTINES = 40;

/** For a wider search after a change to the rules. */
const TIMES_AS_MANY = Number(process.env.MORE_LIFTERS ?? 1);

const lifters = fc.record({
  seed: fc.uuid(),
  // Fading, stalling, improving and improving fast.
  growth: fc.constantFrom(-0.01, 0, 0.012, 0.04),
  ratings: fc.constantFrom(undefined, undefined, undefined, [5], [7], [8], [8, 9]),
  bellsKg: fc.constantFrom(
    [8],
    [12],
    [16],
    [24],
    [40],
    [12, 16],
    [16, 24],
    [16, 24, 24, 32],
    [8, 12, 16, 16, 20, 24, 32],
    [11.34, 15.88, 24.04],
  ),
  unit: fc.constantFrom('kg', 'lb'),
  breakChance: fc.constantFrom(0, 0.02),
  mishapChance: fc.constantFrom(0, 0.15),
  offerChance: fc.constantFrom(0, 0.3, 1),
});

/** Loses strength so fast that they fail their way down to the easiest form of every lift. */
const FAILING_LIFTER = {
  seed: 'failing',
  growth: -0.08,
  bellsKg: [12],
  breakChance: 0,
  mishapChance: 0,
  offerChance: 0,
};

/** Takes a lifter through a plan. Each step is one session, with the coach on either side of it. */
function walk(
  { level, goal, daysPerWeek, choices, sessions = Infinity },
  { seed, growth, ratings, breakChance, mishapChance, offerChance, ...answers },
) {
  const profile = aProfile({
    ...answers,
    level,
    goal,
    weekdays: [1, 3, 5, 6, 7].slice(0, daysPerWeek),
  });
  const simulation = createSimulation(
    seed,
    { level, growth, ratings, unevenness: 0.35 },
    mishapChance,
  );
  const steps = [];

  let date = '2027-01-04';
  simulation.choose(date, { kind: 'change_profile', changes: profile });
  for (const choice of choices) simulation.choose(date, choice);
  for (let count = 0; count < sessions && hasSchedule(simulation.coach()); count += 1) {
    const before = simulation.coach();
    const { day, targets, afterBreak } = simulation.train(date);
    const session = simulation.entries.at(-1);
    const after = simulation.coach();
    const taken = simulation.random() < offerChance ? simulation.takeOffers(date) : [];
    const report = simulation.reports.at(-1);
    if (report?.sessionId === session.id) {
      steps.push({ day, targets, afterBreak, before, session, report, after, taken });
    }

    const daysAway = simulation.random() < breakChance ? Math.floor(simulation.random() * 60) : 0;
    date = nextTrainingDate(profile, addDays(date, daysAway));
  }
  return { profile, mishapChance, steps, simulation };
}

function walkThrough(program, lifter) {
  const choices = [{ kind: 'start_program', programId: program.id, continuesAtWeek: null }];
  return { program, ...walk({ ...program.family, ...program, choices }, lifter) };
}

/** Seeded lifters through every program. */
export function walksThroughPrograms() {
  const seeded = PROGRAMS.flatMap((program, seed) => {
    const numRuns = LIFTERS_IN_EACH_PROGRAM[program.family.level] * TIMES_AS_MANY;
    return fc
      .sample(lifters, { seed, numRuns, unbiased: true })
      .map(lifter => walkThrough(program, lifter));
  });
  return [...seeded, walkThrough(getProgram('first-bell-3'), FAILING_LIFTER)];
}

/** Seeded lifters, each with routines of their own on their training days. */
export function walksThroughRoutines() {
  return fc
    .sample(fc.tuple(weeksOfRoutines, lifters), {
      seed: 1,
      numRuns: LIFTERS_IN_ROUTINES * TIMES_AS_MANY,
      unbiased: true,
    })
    .map(([{ routines, ...answers }, lifter]) => {
      const choices = [
        ...routines.map(routine => ({ kind: 'save_routine', routine })),
        { kind: 'schedule_routines', routineIds: routines.map(({ id }) => id) },
      ];
      return walk({ ...answers, daysPerWeek: 3, choices, sessions: ROUTINE_SESSIONS }, lifter);
    });
}

export const everyNth = (n, items) => items.filter((_item, index) => index % n === 0);

/** The first few cases, over all the walks, that `find` gives for a step. */
export function casesOf(walks, find) {
  return walks
    .flatMap(walk =>
      walk.steps.flatMap((step, index) =>
        find(step, walk, index).map(found => ({
          program: walk.program?.id,
          bellsKg: walk.profile.bellsKg,
          index,
          found,
        })),
      ),
    )
    .slice(0, 2)
    .map(found => JSON.stringify(found));
}
