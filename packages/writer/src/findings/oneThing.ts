import {
  daysBetween,
  easeBackOffer,
  EFFORT_TO_QUALIFY,
  EXERCISES,
  heavierLoad,
  isDecided,
  movementsOf,
  plural,
  type LiftId,
  type Target,
} from '@rung/domain';
import type { Period } from '../periods.ts';
import { sessionsOfLift, type Training } from '../training.ts';
import { formatDose, nameOf } from '../words.ts';
import { adviceFor, concernsIn, stallOf } from './concerns.ts';
import { bellsAhead, describeBellAhead, type BellAhead } from './gains.ts';
import { daysShortOfPlan } from './sums.ts';

// A text ends on the most useful thing to do. Each kind looks as far ahead as it looks back, so
// that a read, a review and a brief on one day do not all say the same.

const NEAR_BELL_SESSIONS = 2;

function oneThing(
  advice = 'start your next planned session, so that your ladders begin to move.',
): string {
  return `One thing to do: ${advice}`;
}

function ownsNextBell({ coach }: Training, { liftId, position }: BellAhead): boolean {
  return heavierLoad(liftId, position.loadKg, coach.profile) !== null;
}

function bellToTake(training: Training): string | undefined {
  const earned = bellsAhead(training).find(
    bell => bell.sessionsLeft === 0 && ownsNextBell(training, bell),
  );
  return (
    earned &&
    `take ${earned.load} for the ${nameOf(earned.liftId)} when it is offered. You have earned it.`
  );
}

function bellToBuy(training: Training): string | undefined {
  const earned = bellsAhead(training).find(
    bell => bell.sessionsLeft === 0 && !ownsNextBell(training, bell),
  );
  return (
    earned &&
    `look out for a bell of ${earned.load}, which your ${nameOf(earned.liftId)} is ready for.`
  );
}

function bellToEarn(training: Training, targets: Target[]): string | undefined {
  const near = bellsAhead(training)
    .filter(
      bell => ownsNextBell(training, bell) && targets.some(({ liftId }) => liftId === bell.liftId),
    )
    .find(({ sessionsLeft }) => sessionsLeft > 0 && sessionsLeft <= NEAR_BELL_SESSIONS);
  return (
    near &&
    `keep the ${nameOf(near.liftId)} smooth, since effort ${EFFORT_TO_QUALIFY} or less there now counts toward ${near.load}.`
  );
}

function firstCueOf(liftId: LiftId): string {
  return EXERCISES[movementsOf(liftId)[0]].cues[0] ?? '';
}

export function oneThingAfterSession(training: Training): string {
  const lifts =
    training.recent.findLast(report => report.lifts.some(isDecided))?.lifts.filter(isDecided) ?? [];
  const [hardest] = [...lifts].sort((a, b) => b.performance.effort - a.performance.effort);
  if (!hardest) return oneThing();

  const troubled = lifts.find(({ outcome }) => outcome.decision === 'back_off');
  const { liftId, outcome } = hardest;
  return oneThing(
    (troubled && adviceFor(troubled.liftId, troubled.outcome.cause)) ??
      concernsIn(training)[0]?.advice ??
      bellToTake(training) ??
      `give the ${nameOf(liftId)} your attention at ${formatDose(liftId, outcome.next, training.coach.profile.unit)}. ${firstCueOf(liftId)}`,
  );
}

export function oneThingForToday(training: Training, targets: Target[]): string {
  const away = easeBackOffer(training.coach, training.today);
  if (away) return oneThing(`ease back in, since you last lifted ${away.daysAway} days ago.`);

  const { recent } = training;
  const [leastKnown] = targets
    .map(({ liftId }) => liftId)
    .sort((a, b) => sessionsOfLift(recent, a).length - sessionsOfLift(recent, b).length);
  return oneThing(
    targets.flatMap(({ liftId }) => stallOf(recent, liftId)?.advice ?? [])[0] ??
      bellToEarn(training, targets) ??
      (leastKnown && `take care over the ${nameOf(leastKnown)}. ${firstCueOf(leastKnown)}`),
  );
}

export function oneThingAfterPeriod(training: Training, period: Period): string {
  const daysAWeek = training.coach.profile.weekdays.length;
  const shortfall = daysShortOfPlan(training, period);
  const isOftenShort = shortfall * 7 > daysBetween(period.from, period.to);
  if (isOftenShort) {
    return oneThing(
      `get all ${daysAWeek} days in next week, even if one is a short session. You were ${plural(shortfall, 'day')} short.`,
    );
  }

  const next = bellsAhead(training).find(({ sessionsLeft }) => sessionsLeft > 0);
  return oneThing(
    concernsIn(training).at(-1)?.advice ??
      bellToBuy(training) ??
      `keep to your ${daysAWeek} days a week.${next ? ` ${describeBellAhead(next)}` : ''}`,
  );
}
