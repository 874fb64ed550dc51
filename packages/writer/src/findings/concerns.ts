import {
  EXERCISES,
  formatAmount,
  formatEffort,
  LIFTS,
  mean,
  movementsOf,
  sum,
  type Cause,
  type LiftId,
  type Report,
} from '@rung/domain';
import { liftsTrainedNow, sessionsOfLift, type Training } from '../training.ts';
import { nameOf, type Remark } from '../words.ts';

/** Something worth changing, and what to do about it. */
export type Concern = Remark & { advice: string };

const SESSIONS_TO_STALL = 3;
const UNEVEN_SHARE = 0.9;
const ENOUGH_SLEEP_HOURS = 7;
const NIGHTS_TO_COMPARE = 3;
const NOTABLE_EFFORT = 0.4;

export function adviceFor(liftId: LiftId, cause: Cause): string {
  const name = nameOf(liftId);
  if (cause === 'low_readiness') {
    return 'get a full night of sleep before the next session, since only your readiness held you back.';
  }
  if (cause === 'mixed_loads') {
    return `keep one bell for every set of the ${name}, even if that is the lighter one.`;
  }
  if (cause === 'high_effort') {
    return `take every second of your rests on the ${name}, so that the last set has two reps to spare.`;
  }
  return `check your ${name} for its usual fault. ${EXERCISES[movementsOf(liftId)[0]].fault}`;
}

export function stallOf(reports: Report[], liftId: LiftId): Concern | null {
  const outings = sessionsOfLift(reports, liftId).filter(({ outcome }) => outcome !== null);
  const stuck = outings.slice(
    outings.findLastIndex(({ outcome }) => outcome?.decision === 'add') + 1,
  );
  const cause = stuck.at(-1)?.outcome?.cause;
  if (stuck.length < SESSIONS_TO_STALL || !cause) return null;
  const effort = formatEffort(mean(stuck.map(({ performance }) => performance.effort)) ?? 0);
  return {
    text: `Your ${nameOf(liftId)} has not moved up in ${stuck.length} sessions, at an average effort of ${effort}.`,
    cites: stuck.slice(-2).map(({ report }) => report),
    advice: adviceFor(liftId, cause),
  };
}

export function imbalanceOf(reports: Report[], liftId: LiftId): Concern | null {
  if (LIFTS[liftId].sides === 1) return null;
  const outings = sessionsOfLift(reports, liftId).slice(-3);
  const left = sum(outings.map(({ performance }) => performance.onLeft));
  const right = sum(outings.flatMap(({ performance }) => performance.amounts)) - left;
  if (Math.min(left, right) >= Math.max(left, right) * UNEVEN_SHARE) return null;
  return {
    text: `Lately your ${nameOf(liftId)} has had ${formatAmount(liftId, left)} on the left and ${formatAmount(liftId, right)} on the right.`,
    cites: outings.slice(-1).map(({ report }) => report),
    advice: `start the ${nameOf(liftId)} on your ${left < right ? 'left' : 'right'}, and do no more on the other side than you did there.`,
  };
}

export function sleepLink({ recent, days }: Training): Concern | null {
  const hoursBefore = new Map(days.map(({ date, sleep }) => [date, sleep?.value]));
  const effortsAfter = (fits: (hours: number) => boolean): number[] =>
    recent.flatMap(({ date, effort, lifts }) => {
      const hours = hoursBefore.get(date);
      const isSuchNight = hours !== undefined && fits(hours);
      return isSuchNight && effort !== null && lifts.length > 0 ? [effort] : [];
    });
  const tired = effortsAfter(hours => hours < ENOUGH_SLEEP_HOURS);
  const rested = effortsAfter(hours => hours >= ENOUGH_SLEEP_HOURS);
  const [hard, easy] = [mean(tired) ?? 0, mean(rested) ?? 0];
  if (Math.min(tired.length, rested.length) < NIGHTS_TO_COMPARE || hard - easy < NOTABLE_EFFORT) {
    return null;
  }
  return {
    text: `Your ${tired.length} sessions after less than ${ENOUGH_SLEEP_HOURS} hours of sleep averaged effort ${formatEffort(hard)}, against ${formatEffort(easy)} after longer nights.`,
    advice: `get ${ENOUGH_SLEEP_HOURS} hours of sleep or more before your next session.`,
  };
}

/** What stands out in the lifts being trained now, the most pressing first. */
export function concernsIn(training: Training): Concern[] {
  const { recent } = training;
  const lifts = liftsTrainedNow(training);
  const firstOf = (find: typeof stallOf): Concern | undefined =>
    lifts.flatMap(liftId => find(recent, liftId) ?? [])[0];
  return [firstOf(imbalanceOf), firstOf(stallOf), sleepLink(training)].flatMap(
    concern => concern ?? [],
  );
}
