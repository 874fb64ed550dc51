import { readinessBand, roundTo, type ReadinessBand } from '@rung/domain';
import { readinessToday, type Training } from '../training.ts';
import { listOf } from '../words.ts';

const MEANINGS: Record<ReadinessBand, string> = {
  run_down: 'You are run down.',
  low: 'That is low, so no target goes up after today.',
  tired: 'You are a little tired.',
  normal: 'That is normal.',
  fresh: 'You are fresh.',
};

/** Null with nothing behind the score, and for someone who says that they slept badly, which outranks it. */
export function describeReadiness(training: Training): string | null {
  const { score, sleep, hrv, restingHeartRate, lastEffort } = readinessToday(training);
  if (score === null || training.onPhone.accepted?.isTired) return null;

  const reasons = [
    sleep && `${roundTo(sleep.value, 1)} hours of sleep`,
    hrv?.baseline &&
      `heart rate variability of ${Math.round(hrv.value)} against your usual ${Math.round(hrv.baseline)}`,
    restingHeartRate?.baseline && `a resting heart rate of ${Math.round(restingHeartRate.value)}`,
    lastEffort && lastEffort.points < 0 && 'a very hard last session',
  ].filter(reason => typeof reason === 'string');
  if (reasons.length === 0) return null;
  return `Your readiness is ${score}, from ${listOf(reasons)}. ${MEANINGS[readinessBand(score)]}`;
}
