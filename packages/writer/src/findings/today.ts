import {
  addDays,
  blankDay,
  estimatedSeconds,
  nextDay,
  prescribe,
  readinessBand,
  readinessOf,
  roundTo,
  TIRED_PERCENT,
  todayIn,
  type ReadinessBand,
} from '@rung/domain';
import dayjs from 'dayjs';
import type { Training } from '../training.ts';
import { listOf, spellDuration } from '../words.ts';

const MEANINGS: Record<ReadinessBand, string> = {
  run_down: `You are run down, so a session today is cut to ${TIRED_PERCENT}%.`,
  low: 'That is low, so no target goes up today.',
  tired: 'That is a little tired, and still enough to train as planned.',
  normal: 'That is normal for you.',
  fresh: 'You are fresh.',
};

export function describeReadiness({ today, days, coach }: Training): string {
  const signals = days.find(({ date }) => date === today) ?? blankDay(today);
  const { score, sleep, hrv, restingHeartRate, lastEffort } = readinessOf(
    signals,
    days,
    coach.lastRated?.effort ?? null,
  );
  if (score === null) {
    return 'There is no readiness score yet today. Enter last night’s sleep to get one.';
  }

  const reasons = [
    sleep && `${roundTo(sleep.value, 1)} hours of sleep`,
    hrv?.baseline &&
      `heart rate variability of ${Math.round(hrv.value)} against your usual ${Math.round(hrv.baseline)}`,
    restingHeartRate && `a resting heart rate of ${Math.round(restingHeartRate.value)}`,
    lastEffort && lastEffort.points < 0 && 'a very hard last session',
  ].filter(reason => typeof reason === 'string');
  const because = reasons.length > 0 ? `, from ${listOf(reasons)}` : '';
  return `Your readiness is ${score}${because}. ${MEANINGS[readinessBand(score)]}`;
}

export function describeNextSession({ coach, today }: Training): string {
  const state = todayIn(coach, today);
  if (state.kind === 'no_program') return 'You have no program running, so pick one in Programs.';

  const { program, week, day, isRetest } = state.day;
  const name = isRetest
    ? `the ${program.family.title} retest`
    : `${program.family.title}, week ${week}, day ${day}`;
  const session = `${name}, about ${spellDuration(estimatedSeconds(prescribe(coach, nextDay(coach))))}`;
  if (state.kind === 'program_day') return `Today is ${session}.`;

  const when =
    state.nextDate === addDays(today, 1) ? 'Tomorrow' : dayjs(state.nextDate).format('dddd');
  const aboutToday = state.kind === 'done' ? 'Today’s session is done.' : 'Today is a rest day.';
  return `${aboutToday} ${when} is ${session}.`;
}
