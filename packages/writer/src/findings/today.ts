import {
  addDays,
  estimatedSeconds,
  hasSchedule,
  isRoutineDay,
  readinessBand,
  roundTo,
  TIRED_PERCENT,
  type ReadinessBand,
  type TrainingDay,
} from '@rung/domain';
import dayjs from 'dayjs';
import { readinessToday, todaysPlan, type Training } from '../training.ts';
import { listOf, spellDuration } from '../words.ts';

const MEANINGS: Record<ReadinessBand, string> = {
  run_down: `You are run down, so a session today is cut to ${TIRED_PERCENT}%.`,
  low: 'That is low, so no target goes up today.',
  tired: 'That is a little tired, and still enough to train as planned.',
  normal: 'That is normal for you.',
  fresh: 'You are fresh.',
};

export function describeReadiness(training: Training): string {
  const { score, sleep, hrv, restingHeartRate, lastEffort } = readinessToday(training);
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

function nameOfDay(trainingDay: TrainingDay): string {
  if (isRoutineDay(trainingDay)) return `your routine “${trainingDay.name}”`;
  const { program, week, day, isRetest } = trainingDay;
  return isRetest
    ? `the ${program.family.title} retest`
    : `${program.family.title}, week ${week}, day ${day}`;
}

export function describeNextSession(training: Training): string {
  const { coach, today } = training;
  const { advice, dueDate, targets, afterBreak, day, isWithoutBell } = todaysPlan(training);
  if (advice === 'resume') return 'You have a session open, so finish that first.';
  if (!hasSchedule(coach)) return 'You have no program running, so pick one in Programs.';
  if (advice === 'no_bell_suits') {
    return `None of your bells suits ${nameOfDay(day)}, so change it or add a bell.`;
  }
  if (advice === 'nothing_left') {
    return 'Every lift of your next session loads where it hurts, so today is a rest day.';
  }

  const name = isWithoutBell ? 'a session without a bell' : nameOfDay(day);
  const session = `${name}, about ${spellDuration(estimatedSeconds(targets))}`;
  if (afterBreak) return `Today is ${session}, made easier after your break.`;
  if (advice === 'run_down') return `Rest today if you can. Next is ${session}.`;
  if (dueDate === today) return `Today is ${session}.`;

  const when = dueDate === addDays(today, 1) ? 'Tomorrow' : dayjs(dueDate).format('dddd');
  const aboutToday = advice === 'done' ? 'Today’s session is done.' : 'Today is a rest day.';
  return `${aboutToday} ${when} is ${session}.`;
}
