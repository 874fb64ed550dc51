import { createSimulation } from '@dev/samples/simulation';
import {
  addDays,
  explainLift,
  isChoice,
  isDecided,
  LIFTS,
  INITIAL_COACH_STATE,
  ownedLoads,
  PROGRAMS,
  replay,
  spellScheme,
  todayIn,
  usesBell,
} from '@rung/domain';
import { aProfile } from '@test/support/builders';
import fc from 'fast-check';

const lifters = fc.record({
  seed: fc.uuid(),
  // Fading, stalling, improving and improving fast.
  growth: fc.constantFrom(-0.02, 0, 0.012, 0.04),
  bellsKg: fc.oneof(
    fc.constantFrom([8], [16], [24], [40], [12, 16], [16, 16, 24, 24], [8, 12, 16, 20, 24, 32]),
    fc.array(
      fc.integer({ min: 200, max: 6000 }).map(hundredths => hundredths / 100),
      { minLength: 1, maxLength: 5 },
    ),
  ),
  unit: fc.constantFrom('kg', 'lb'),
  level: fc.constantFrom('new', 'intermediate', 'advanced'),
  chanceOfBreak: fc.constantFrom(0, 0.03),
});

function walkToRetest(program, { seed, growth, chanceOfBreak, ...answers }) {
  const profile = aProfile({ ...answers, weekdays: [1, 3, 5, 6, 7].slice(0, program.daysPerWeek) });
  const simulation = createSimulation(seed, growth);
  let date = '2027-01-04';
  simulation.choose(date, { kind: 'change_profile', changes: profile });
  simulation.choose(date, { kind: 'start_program', programId: program.id, continuesAtWeek: null });
  while (simulation.coach().enrollment) {
    if (todayIn(simulation.coach(), date).kind === 'program_day') simulation.train(date);
    date = addDays(
      date,
      simulation.random() < chanceOfBreak ? 1 + Math.floor(simulation.random() * 60) : 1,
    );
  }
  return {
    ...simulation,
    profile,
    program,
    sessions: simulation.entries.filter(entry => !isChoice(entry)),
  };
}

const walks = PROGRAMS.flatMap((program, seed) =>
  fc.sample(lifters, { seed, numRuns: 4 }).map(lifter => walkToRetest(program, lifter)),
);

/** The first few prescriptions, of all the walks, that break a rule. */
function targetsWhere(isWrong) {
  return walks
    .flatMap(({ program, profile, sessions }) =>
      sessions.flatMap(({ targets }) =>
        targets
          .filter(target => isWrong(target, profile))
          .map(target => ({ program: program.id, profile, target })),
      ),
    )
    .slice(0, 3);
}

/** Each decision beside the next prescription of its lift, unless a choice came between them. */
function decisionsAndFollowUps({ entries, reports, profile }) {
  const pairs = [];
  const pending = new Map();
  for (const entry of entries) {
    if (isChoice(entry)) {
      pending.clear();
      continue;
    }
    for (const target of entry.targets) {
      if (pending.has(target.liftId)) {
        pairs.push({ ...pending.get(target.liftId), target: { ...target, ...target.reducedFrom } });
      }
    }
    const report = reports.find(({ sessionId }) => sessionId === entry.id);
    for (const lift of report.lifts.filter(isDecided)) {
      pending.set(lift.liftId, {
        outcome: lift.outcome,
        reason: explainLift(lift, report, profile),
      });
    }
  }
  return pairs;
}

describe('simulated lifters, in every program', () => {
  it('end on a retest that has a before for some lift', () => {
    const without = walks.filter(
      ({ reports }) => !reports.at(-1).retest?.some(({ before }) => before),
    );

    expect(without.map(({ program }) => program.id)).toEqual([]);
  });

  it('meet every kind of change, so that the checks here have something to bite on', () => {
    const changes = walks.flatMap(({ reports }) =>
      reports.flatMap(({ lifts }) => lifts.map(({ outcome }) => outcome.change)),
    );

    expect(new Set(changes)).toEqual(
      new Set([
        'more_reps',
        'more_rounds',
        'less_rest',
        'round_waits',
        'none',
        'fewer_reps',
        'lighter_load',
        'easier_variant',
      ]),
    );
  });

  it('are never given a bell that they do not own', () => {
    expect(
      targetsWhere(
        ({ liftId, loadKg }, profile) =>
          usesBell(liftId) && !ownedLoads(liftId, profile).includes(loadKg),
      ),
    ).toEqual([]);
  });

  it('are never given a barbell lighter than the bar or heavier than 100 kg', () => {
    expect(
      targetsWhere(
        ({ liftId, loadKg }) =>
          LIFTS[liftId].loadClass === 'barbell' && (loadKg < 20 || loadKg > 100),
      ),
    ).toEqual([]);
  });

  it('are never given no reps or no rounds', () => {
    expect(targetsWhere(({ reps, rounds }) => reps < 1 || rounds < 1)).toEqual([]);
  });

  it('are never given more than twice the top reps, or more than the top rounds', () => {
    expect(
      targetsWhere(
        ({ reps, rounds, ranges }) => reps > 2 * ranges.reps.top || rounds > ranges.rounds.top,
      ),
    ).toEqual([]);
  });

  it('are never given a rest under its floor', () => {
    expect(targetsWhere(({ restS, ranges }) => restS < ranges.restS.floor)).toEqual([]);
  });

  it('are next prescribed exactly what the decision said', () => {
    const broken = walks
      .flatMap(decisionsAndFollowUps)
      .filter(({ outcome: { next }, target }) =>
        ['loadKg', 'reps', 'rounds', 'restS'].some(key => next[key] !== target[key]),
      );

    expect(broken.slice(0, 3)).toEqual([]);
  });

  it('read reasons whose numbers are those of the next prescription', () => {
    const wrong = walks.flatMap(decisionsAndFollowUps).filter(({ outcome, reason, target }) => {
      const promised =
        outcome.change === 'less_rest' ? `${target.restS} s` : spellScheme(target.liftId, target);
      return !new RegExp(`\\b${promised}\\b`).test(reason);
    });

    expect(wrong.slice(0, 3)).toEqual([]);
  });

  it('end where a replay of their history, in any order, ends', () => {
    for (const { entries, reports, coach } of walks) {
      const replayed = replay(INITIAL_COACH_STATE, entries.toReversed());

      expect(JSON.stringify(replayed)).toBe(JSON.stringify({ coach: coach(), reports }));
    }
  });
});
