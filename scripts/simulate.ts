import { createSimulation } from '@dev/samples/simulation';
import {
  BLANK_PROFILE,
  estimatedSeconds,
  explainNextTarget,
  explainOffer,
  formatEffort,
  formatLoad,
  formatScheme,
  formatTiming,
  getProgram,
  isDecided,
  isRoutineDay,
  localDateOf,
  mondayOf,
  nameWithVariation,
  nextTrainingDate,
  PROGRAMS,
  toKg,
  UNITS,
  type CoachState,
  type DecidedLift,
  type LiftId,
  type Offer,
  type Profile,
  type ProgramDay,
  type Report,
  type Target,
  type Today,
} from '@rung/domain';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const numbers = z
  .string()
  .transform(text => text.split(',').map(Number))
  .pipe(z.array(z.number('Expected numbers with commas between them, as in 12,16').positive()));

const optionsSchema = z.strictObject({
  program: z.enum(
    PROGRAMS.map(({ id }) => id),
    'Expected a program and its days, as in first-bell-3',
  ),
  bells: numbers,
  unit: z.enum(UNITS),
  growth: z.coerce.number(),
  ratings: numbers.optional(),
  mishaps: z.coerce.number().min(0).max(0.5),
  offers: z.enum(['take', 'ignore']),
  by: z.enum(['session', 'lift']),
  seed: z.string(),
});

const { values } = parseArgs({
  // The schema names an unknown option more clearly than this would.
  strict: false,
  options: {
    program: { type: 'string', default: 'first-bell-3' },
    bells: { type: 'string', default: '12,16' },
    unit: { type: 'string', default: 'kg' },
    growth: { type: 'string', default: '0.012' },
    ratings: { type: 'string' },
    mishaps: { type: 'string', default: '0' },
    offers: { type: 'string', default: 'take' },
    by: { type: 'string', default: 'session' },
    seed: { type: 'string', default: 'rung' },
  },
});
const parsed = optionsSchema.safeParse(values);
if (!parsed.success) {
  console.error(z.prettifyError(parsed.error));
  process.exit(1);
}
const options = parsed.data;
const { unit } = options;

/** One session, the coach just after it, and the offers that the lifter then took. */
type Step = Today & { day: ProgramDay; report: Report; coach: CoachState; taken: Offer[] };

function runProgram(): Step[] {
  const { id: programId, family, daysPerWeek } = getProgram(options.program);
  const { level, goal } = family;
  const profile: Profile = {
    ...BLANK_PROFILE,
    level,
    goal,
    unit,
    weekdays: ([1, 3, 5, 6, 2] as const).slice(0, daysPerWeek),
    bellsKg: options.bells.map(weight => toKg(weight, unit)),
  };
  const { seed, growth, ratings, mishaps } = options;
  const simulation = createSimulation(seed, { level, growth, ratings }, mishaps);

  let date = mondayOf(localDateOf(Date.now()));
  simulation.choose(date, { kind: 'change_profile', changes: profile });
  simulation.choose(date, { kind: 'start_program', programId, continuesAtWeek: null });

  const steps: Step[] = [];
  while (simulation.coach().enrollment) {
    const today = simulation.train(date);
    const report = simulation.reports.at(-1);
    const coach = simulation.coach();
    const taken = options.offers === 'take' ? simulation.takeOffers(date) : [];
    const { day } = today;
    if (report?.date === date && !isRoutineDay(day)) {
      steps.push({ ...today, day, report, coach, taken });
    }
    date = nextTrainingDate(profile, date);
  }
  return steps;
}

function decisionOn({ report }: Step, target: Target): DecidedLift | undefined {
  return report.lifts.filter(isDecided).find(({ liftId }) => liftId === target.liftId);
}

function describeLift({ liftId, variation, loadKg }: Target, coach: CoachState): string {
  const name = nameWithVariation(coach, liftId, variation);
  return loadKg > 0 ? `${name}, ${formatLoad(liftId, loadKg, unit)}` : name;
}

function printSession(step: Step): void {
  const { day, targets, report, coach, taken } = step;
  const minutes = Math.round(estimatedSeconds(targets) / 60);
  console.log(`\nWeek ${day.week}, ${day.name} (${day.phase.focus}), ${minutes} min`);

  for (const target of targets) {
    const dose = [
      formatScheme(target.liftId, target),
      formatTiming(target) ?? `${target.restS} s rest`,
      ...(target.reducedFrom ? ['light'] : []),
    ];
    const lift = decisionOn(step, target);
    const verdict = lift
      ? `${lift.outcome.decision}: ${explainNextTarget(coach, lift, report)}`
      : 'not judged';
    console.log(`  ${describeLift(target, step.coach)}, ${dose.join(', ')} -> ${verdict}`);
  }
  for (const offer of taken) {
    const { title, reason, action } = explainOffer(offer, step.coach);
    console.log(`  Offer for ${offer.liftId}: ${title}. ${reason} [${action}]`);
  }
}

/** "3×8@7" is 3 rounds of 8 at effort 7. A hold ends in "=", and a back-off in "!". A light day is in parentheses. */
function abbreviate(target: Target, { outcome }: DecidedLift): string {
  const scheme = formatScheme(target.liftId, target).replaceAll(' ', '');
  const mark = { add: '', hold: '=', back_off: '!' }[outcome.decision];
  const text = `${scheme}@${formatEffort(outcome.effort)}${mark}`;
  return target.reducedFrom ? `(${text})` : text;
}

/** One of the program's lifts, with a line for each lift and load in its place. A light day shows only if it backs off. */
function describeCourse(programLiftId: LiftId, steps: Step[]): string {
  let text = '';
  let heading = '';
  for (const step of steps) {
    const target = step.targets.find(each => each.programLiftId === programLiftId);
    const lift = target && decisionOn(step, target);
    if (lift && describeLift(target, step.coach) !== heading) {
      heading = describeLift(target, step.coach);
      text += `\n  Week ${step.day.week}, ${heading}:`;
    }
    if (lift && (!target.reducedFrom || lift.outcome.decision === 'back_off')) {
      text += ` ${abbreviate(target, lift)}`;
    }
    for (const offer of step.taken.filter(each => each.programLiftId === programLiftId)) {
      text += ` [${explainOffer(offer, step.coach).action}]`;
    }
  }
  return text;
}

const steps = runProgram();
if (options.by === 'session') {
  steps.forEach(printSession);
} else {
  const liftIds = steps.flatMap(({ targets }) => targets.map(target => target.programLiftId));
  for (const liftId of new Set(liftIds)) console.log(liftId + describeCourse(liftId, steps));
}
