import {
  adviseNextProgram,
  BASELINE_DAYS,
  BLANK_PROFILE,
  blankDay,
  datesFrom,
  getProgram,
  hasSchedule,
  isTrainingDay,
  matchProgram,
  previousEffortOn,
  readinessOf,
  roundTo,
  weekdayOf,
  WEEKDAYS,
  type ChoiceDetails,
  type Entry,
  type LocalDate,
  type Profile,
  type ReadinessDay,
} from '@rung/domain';
import { createSimulation, type Simulation } from './simulation';

export type SampleHistory = { entries: Entry[]; days: ReadinessDay[] };

export type Scenario = {
  seed: string;
  answers: Partial<Profile>;
  from: LocalDate;
  until: LocalDate;
  /** Lifting stops for good once this many sessions are done. */
  sessions?: number;
  hasCardio?: boolean;
  /** Made on the first day. */
  choices?: ChoiceDetails[];
};

const GROWTH = 0.018;

function randomReadings(date: LocalDate, random: () => number): ReadinessDay {
  // From -1 to 1, and most often near 0.
  const rested = random() + random() - 1;
  return {
    ...blankDay(date),
    sleep: { value: roundTo(7.2 + rested * 1.6, 1), source: 'health' },
    hrv: { value: Math.round(60 + rested * 12), source: 'watch' },
    restingHeartRate: { value: Math.round(58 - rested * 4), source: 'watch' },
  };
}

function logRandomCardio({ random, doCardio }: Simulation, date: LocalDate): void {
  const durationS = Math.round(1200 + random() * 1200);
  const isRun = random() < 0.7;
  const metresPerSecond = isRun ? 2.7 + random() * 0.3 : 3.7;
  doCardio(date, {
    modality: isRun ? 'run' : 'row',
    durationS,
    distanceM: Math.round((durationS * metresPerSecond) / 10) * 10,
    effort: 5,
    zoneS: [0.1, 0.45, 0.35, 0.1, 0].map(share => Math.floor(durationS * share)),
    averageHeartRate: 132,
  });
}

function startNextProgram({ coach, reports, choose }: Simulation, date: LocalDate): void {
  const { profile, completedProgramId } = coach();
  const retest = reports.findLast(report => report.retest)?.retest;
  const program =
    completedProgramId && retest
      ? adviseNextProgram(profile, getProgram(completedProgramId), retest).program
      : matchProgram(profile);
  choose(date, { kind: 'start_program', programId: program.id, continuesAtWeek: null });
}

/** Someone who trains on each of their days and follows the coach from program to program. */
export function simulateHistory({
  seed,
  answers,
  from,
  until,
  sessions = Infinity,
  hasCardio,
  choices = [],
}: Scenario): SampleHistory {
  const simulation = createSimulation(seed, { level: answers.level ?? 'new', growth: GROWTH });
  const days: ReadinessDay[] = [];
  const cardioDay = WEEKDAYS.findLast(weekday => !answers.weekdays?.includes(weekday));
  let trained = 0;
  simulation.choose(from, { kind: 'change_profile', changes: { ...BLANK_PROFILE, ...answers } });
  for (const choice of choices) simulation.choose(from, choice);

  for (const date of datesFrom(from, until)) {
    if (!hasSchedule(simulation.coach())) startNextProgram(simulation, date);

    const readings = randomReadings(date, simulation.random);
    const { score } = readinessOf(
      readings,
      days.slice(-BASELINE_DAYS),
      previousEffortOn(simulation.coach(), date),
    );
    days.push({ ...readings, score });

    if (trained < sessions && isTrainingDay(simulation.coach().profile, date)) {
      simulation.train(date, score);
      simulation.takeOffers(date);
      trained += 1;
    } else if (hasCardio && weekdayOf(date) === cardioDay) {
      logRandomCardio(simulation, date);
    }
  }
  simulation.choose(until, { kind: 'see_paywall' });
  return { entries: simulation.entries, days };
}
