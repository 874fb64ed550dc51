import { addDays, mean, roundTo } from '@rung/domain';
import { sleepLink } from '../findings/concerns.ts';
import { describeReadiness } from '../findings/today.ts';
import { lastDays, within, type Period } from '../periods.ts';
import type { Training } from '../training.ts';
import { compose } from '../words.ts';
import type { Answer } from './question.ts';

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

const DAYS_TO_COMPARE = 28;

function describeSignal(
  { key, name, format }: (typeof SIGNALS)[number],
  period: Period,
  { days }: Training,
): string {
  const meanIn = (some: Period): number | null =>
    mean(within(days, some).flatMap(each => each[key]?.value ?? []));
  const now = meanIn(period);
  if (now === null) return `There is no reading of your ${name} ${period.name}.`;

  const before = meanIn(lastDays(DAYS_TO_COMPARE, addDays(period.from, -1)));
  const against = before === null ? '' : `, against ${format(before)} in the four weeks before`;
  return `Your ${name} averaged ${format(now)} ${period.name}${against}.`;
}

export const readiness: Answer = ({ period: asked, text }, training) => {
  const period = asked && asked.from < asked.to ? asked : lastDays(7, training.today);
  const signals = SIGNALS.filter(({ words }) => words.test(text));
  // What the user says of themselves may be news to the score.
  const isInDoubt =
    /\b(should|only|barely|bad\w*|terribl\w+|awful|feel\w*|tired|exhausted|wrecked|knackered|drained)\b/.test(
      text,
    );
  const writing = compose([
    ...signals.map(signal => describeSignal(signal, period, training)),
    describeReadiness(training),
    sleepLink(training),
    isInDoubt && 'If you feel worse than that, Adapt today makes the session lighter.',
  ]);
  return { ...writing, leadsToAdapting: isInDoubt };
};
