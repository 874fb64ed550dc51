import {
  addDays,
  groupBy,
  maxBy,
  mean,
  readingsOf,
  roundTo,
  sleepHoursOf,
  spellCount,
  valuesFrom,
  type ReadinessDay,
  type SignalName,
} from '@rung/domain';
import { sleepConcernIn } from '../findings/concerns.ts';
import { describeReadiness } from '../findings/today.ts';
import { lastDays, within, type Period } from '../periods.ts';
import type { Training } from '../training.ts';
import { compose } from '../words.ts';
import type { Answerer } from './question.ts';

const SIGNALS = [
  {
    key: 'sleep',
    words: /\b(sleep|slept)/,
    name: 'sleep',
    format: (hours: number) => `${roundTo(hours, 1)} hours`,
  },
  {
    key: 'hrv',
    words: /\b(hrv|variability)/,
    name: 'heart rate variability',
    format: (ms: number) => `${Math.round(ms)} ms`,
  },
  {
    key: 'restingHeartRate',
    words: /\b(resting|rhr|pulse)/,
    name: 'resting heart rate',
    format: (bpm: number) => `${Math.round(bpm)} bpm`,
  },
] as const;

const DEFAULT_DAYS = 7;
const WEEKS_TO_COMPARE = 4;

/** What the user says of themselves may be news to the score. */
const DOUBT_WORDS =
  /\b(should|only|barely|bad\w*|terribl\w+|awful|feel\w*|tired|exhausted|wrecked|knackered|drained)\b/;

function commonestSource(days: ReadinessDay[], signal: SignalName): string | undefined {
  const readings = days.flatMap(day => readingsOf(day, signal));
  const bySource = [...groupBy(readings, ({ source }) => source)];
  return maxBy(bySource, ([, ofSource]) => ofSource.length)?.[0];
}

function describeSignal(
  { key, name, format }: (typeof SIGNALS)[number],
  period: Period,
  { days }: Training,
): string {
  // Hours are hours from any source. Readings of the heart compare only within one.
  const source = commonestSource(within(days, period), key);
  function meanOf(someDays: ReadinessDay[]): number | null {
    if (key === 'sleep') return mean(someDays.flatMap(day => sleepHoursOf(day) ?? []));
    return source === undefined ? null : mean(valuesFrom(someDays, key, source));
  }
  const now = meanOf(within(days, period));
  if (now === null) return `There is no reading of your ${name} ${period.name}.`;

  const weeksBefore = lastDays(7 * WEEKS_TO_COMPARE, addDays(period.from, -1));
  const before = meanOf(within(days, weeksBefore));
  const against =
    before === null
      ? ''
      : `, against ${format(before)} in the ${spellCount(WEEKS_TO_COMPARE)} weeks before`;
  return `Your ${name} averaged ${format(now)} ${period.name}${against}.`;
}

export const answerReadiness: Answerer = ({ period: asked, text }, training) => {
  // A single day has no average.
  const period = asked && asked.from < asked.to ? asked : lastDays(DEFAULT_DAYS, training.today);
  const signals = SIGNALS.filter(({ words }) => words.test(text));
  const isInDoubt = DOUBT_WORDS.test(text);
  const reply = compose([
    ...signals.map(signal => describeSignal(signal, period, training)),
    describeReadiness(training),
    sleepConcernIn(training),
    isInDoubt && 'If you feel worse than that, Adapt today makes the session lighter.',
  ]);
  return { ...reply, leadsToAdapting: isInDoubt };
};
