import { createSimulation } from '@dev/samples/simulation';
import {
  BLANK_PROFILE,
  estimatedSeconds,
  explainNextTarget,
  explainOffer,
  formatLoad,
  formatScheme,
  formatTiming,
  getProgram,
  isDecided,
  localDateOf,
  mondayOf,
  nameInSentence,
  nameWithVariation,
  nextTrainingDate,
  PROGRAMS,
  type CoachState,
  type Profile,
  type Report,
  type Target,
  type Today,
} from '@rung/domain';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const numbers = z
  .string()
  .transform(text => text.split(',').map(Number))
  .pipe(z.array(z.number().positive()));

const optionsSchema = z.object({
  program: z.enum(
    PROGRAMS.map(({ id }) => id),
    'Expected a program and its days, as in first-bell-3',
  ),
  bells: numbers,
  growth: z.coerce.number(),
  ratings: numbers.optional(),
  offers: z.enum(['take', 'ignore']),
  seed: z.string(),
});

const { values } = parseArgs({
  options: {
    program: { type: 'string', default: 'first-bell-3' },
    bells: { type: 'string', default: '12,16' },
    growth: { type: 'string', default: '0.012' },
    ratings: { type: 'string' },
    offers: { type: 'string', default: 'take' },
    seed: { type: 'string', default: 'rung' },
  },
});
const parsed = optionsSchema.safeParse(values);
if (!parsed.success) {
  console.error(z.prettifyError(parsed.error));
  process.exit(1);
}
const options = parsed.data;

function describeTarget(target: Target): string {
  const { liftId, variation, loadKg, restS, reducedFrom } = target;
  return [
    nameWithVariation(liftId, variation),
    formatScheme(liftId, target),
    loadKg > 0 && formatLoad(liftId, loadKg, 'kg'),
    formatTiming(target) ?? `${restS} s rest`,
    reducedFrom && 'light',
  ]
    .filter(Boolean)
    .join(', ');
}

function printSession({ day, targets }: Today, report: Report, coach: CoachState): void {
  const minutes = Math.round(estimatedSeconds(targets) / 60);
  console.log(`\nWeek ${day.week}, ${day.name} (${day.phase.focus}), ${minutes} min`);
  for (const target of targets) {
    const lift = report.lifts.filter(isDecided).find(({ liftId }) => liftId === target.liftId);
    const verdict = lift
      ? `${lift.outcome.decision}: ${explainNextTarget(coach, lift, report)}`
      : 'not judged';
    console.log(`  ${describeTarget(target)} -> ${verdict}`);
  }
}

const { id: programId, family, daysPerWeek } = getProgram(options.program);
const profile: Profile = {
  ...BLANK_PROFILE,
  level: family.level,
  goal: family.goal,
  weekdays: ([1, 3, 5, 6, 2] as const).slice(0, daysPerWeek),
  bellsKg: options.bells,
};
const { growth, ratings } = options;
const simulation = createSimulation(options.seed, { level: family.level, growth, ratings });

let date = mondayOf(localDateOf(Date.now()));
simulation.choose(date, { kind: 'change_profile', changes: profile });
simulation.choose(date, { kind: 'start_program', programId, continuesAtWeek: null });

while (simulation.coach().enrollment) {
  const today = simulation.train(date);
  const report = simulation.reports.at(-1);
  if (report) printSession(today, report, simulation.coach());

  for (const offer of options.offers === 'take' ? simulation.takeOffers(date) : []) {
    const { title, reason } = explainOffer(offer, 'kg');
    console.log(`  Offer taken for ${nameInSentence(offer.liftId)}: ${title}. ${reason}`);
  }
  date = nextTrainingDate(profile, date);
}
