import {
  EFFORT_TO_QUALIFY,
  exerciseOf,
  heavierLoad,
  isDecided,
  lowerCaseName,
  maxBy,
  movementsOf,
  plural,
  type LiftId,
  type Target,
} from '@rung/domain';
import { weeksIn, type Period } from '../periods.ts';
import { sessionsOfLift, todaysPlan, type Training } from '../training.ts';
import { adviceFor, concernsIn, stallOf } from './concerns.ts';
import { describeNextBell, nextBells, type NextBell } from './gains.ts';
import { daysShortOfPlan } from './sums.ts';

// A text ends on the most useful thing to do. Each kind looks as far ahead as it looks back, so
// that a read, a review and a brief on one day do not all say the same.

const NEAR_BELL_SESSIONS = 2;

const FIRST_ADVICE = 'start your next planned session, so that your ladders begin to move.';

export function oneThing(advice: string): string {
  return `One thing to do: ${advice}`;
}

function ownsNextBell({ coach }: Training, { liftId, position }: NextBell): boolean {
  return heavierLoad(liftId, position.loadKg, coach.profile) !== null;
}

function bellToTake(training: Training): string | undefined {
  const earned = nextBells(training).find(
    bell => bell.sessionsLeft === 0 && ownsNextBell(training, bell),
  );
  return (
    earned &&
    `take ${earned.load} for the ${lowerCaseName(training.coach, earned.liftId)} from the offers on Home. You have earned it.`
  );
}

function bellToBuy(training: Training): string | undefined {
  const earned = nextBells(training).find(
    bell => bell.sessionsLeft === 0 && !ownsNextBell(training, bell),
  );
  return (
    earned &&
    `look out for a bell of ${earned.load}, which your ${lowerCaseName(training.coach, earned.liftId)} is ready for.`
  );
}

function bellToEarn(training: Training, targets: Target[]): string | undefined {
  const near = nextBells(training)
    .filter(
      bell => ownsNextBell(training, bell) && targets.some(({ liftId }) => liftId === bell.liftId),
    )
    .find(({ sessionsLeft }) => sessionsLeft > 0 && sessionsLeft <= NEAR_BELL_SESSIONS);
  return (
    near &&
    `keep the ${lowerCaseName(training.coach, near.liftId)} smooth, since effort ${EFFORT_TO_QUALIFY} or less there now counts toward ${near.load}.`
  );
}

function firstCueOf(liftId: LiftId): string {
  return exerciseOf(movementsOf(liftId)[0]).cues[0] ?? '';
}

export function oneThingAfterSession(training: Training): string {
  const latest = training.recent.findLast(report => report.lifts.some(isDecided));
  const lifts = latest ? latest.lifts.filter(isDecided) : [];
  const hardest = maxBy(lifts, ({ performance }) => performance.effort ?? 0);
  if (!hardest) return oneThing(FIRST_ADVICE);

  const backedOff = lifts.find(({ outcome }) => outcome.decision === 'back_off');
  if (backedOff)
    return oneThing(adviceFor(training.coach, backedOff.liftId, backedOff.outcome.cause));

  const { liftId } = hardest;
  return oneThing(
    concernsIn(training)[0]?.advice ??
      bellToTake(training) ??
      `give the ${lowerCaseName(training.coach, liftId)} your attention next time. ${firstCueOf(liftId)}`,
  );
}

export function oneThingForToday(training: Training, targets: Target[]): string {
  const away = todaysPlan(training).afterBreak;
  if (away) return oneThing(`ease back in, since you last lifted ${away.daysAway} days ago.`);

  const { recent } = training;
  const liftIds = targets.map(({ liftId }) => liftId);
  const stall = liftIds.map(liftId => stallOf(training.coach, recent, liftId)).find(Boolean);
  if (stall) return oneThing(stall.advice);

  const timesDone = (liftId: LiftId): number => sessionsOfLift(recent, liftId).length;
  const [leastPractised] = liftIds.sort((a, b) => timesDone(a) - timesDone(b));
  if (!leastPractised) return oneThing(FIRST_ADVICE);
  return oneThing(
    bellToEarn(training, targets) ??
      `take care over the ${lowerCaseName(training.coach, leastPractised)}. ${firstCueOf(leastPractised)}`,
  );
}

export function oneThingAfterPeriod(training: Training, period: Period): string {
  const daysAWeek = training.coach.profile.weekdays.length;
  const shortfall = daysShortOfPlan(training, period);
  const missedADayAWeek = shortfall >= weeksIn(period);
  if (missedADayAWeek) {
    return oneThing(
      `get all ${daysAWeek} days in next week, even if one is a short session. You were ${plural(shortfall, 'day')} short.`,
    );
  }

  const next = nextBells(training).find(({ sessionsLeft }) => sessionsLeft > 0);
  const reward = next ? ` ${describeNextBell(training.coach, next)}` : '';
  // A session read takes the first concern, so a review takes the last.
  return oneThing(
    concernsIn(training).at(-1)?.advice ??
      bellToBuy(training) ??
      `keep to your ${daysAWeek} days a week.${reward}`,
  );
}
