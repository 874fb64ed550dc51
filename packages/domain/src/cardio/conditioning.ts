import { liftOf } from '../catalogue/lifts.ts';
import { SECONDS_PER_SET } from '../history/rounds.ts';
import type { CardioLog, Session, SetLog } from '../history/session.ts';
import { isRatedSet } from '../history/sets.ts';
import { mean, sum } from '../numbers.ts';
import { zoneSecondsOf, zoneWeightedSeconds } from './zones.ts';

const UNRATED_ZONE = 2;

/** Without a monitor, half the effort is taken as the zone. */
function loadFromEffort(seconds: number, effort: number | null): number {
  return (seconds / 60) * (effort === null ? UNRATED_ZONE : Math.ceil(effort / 2));
}

/** The Edwards sum for the time in zones. The rest of the time counts by effort. */
export function loadOfCardio(log: CardioLog): number {
  const zoneS = zoneSecondsOf(log);
  return zoneWeightedSeconds(zoneS) / 60 + loadFromEffort(log.durationS - sum(zoneS), log.effort);
}

/** An unrated log takes twice its mean zone. */
export function effortOfCardio({ zoneS, effort }: CardioLog): number | null {
  const zonedS = sum(zoneS);
  return effort ?? (zonedS === 0 ? null : (2 * zoneWeightedSeconds(zoneS)) / zonedS);
}

/** A pass through a complex counts once, by its first movement. */
function isConditioning({ liftId, exerciseId }: SetLog): boolean {
  const lift = liftOf(liftId);
  return lift.pattern === 'complex'
    ? lift.movements[0] === exerciseId
    : lift.pattern === 'ballistic';
}

export function conditioningLoadOf({ sets, cardio }: Pick<Session, 'sets' | 'cardio'>): number {
  const lifting = sets
    .filter(set => set.reps > 0 && isConditioning(set))
    .map(set => loadFromEffort(SECONDS_PER_SET, isRatedSet(set) ? set.effort : null));
  return Math.round(sum(lifting) + sum(cardio.map(loadOfCardio)));
}

export const WEEKLY_TARGET = { weeks: 4, growth: 1.05, least: 60, readinessToGrow: 46 };

/** `fullWeekLoads` runs from the oldest week to last week. */
export function weeklyConditioningTarget(
  fullWeekLoads: number[],
  lastWeekReadiness: number | null,
): number {
  const { weeks, growth, least, readinessToGrow } = WEEKLY_TARGET;
  const usual = mean(fullWeekLoads.slice(-weeks)) ?? 0;
  const isTired = lastWeekReadiness !== null && lastWeekReadiness < readinessToGrow;
  return Math.max(least, Math.round(isTired ? usual : usual * growth));
}

/** How long easy cardio takes to add up to a load. */
export function easyMinutesFor(load: number): number {
  return Math.ceil(load / UNRATED_ZONE);
}
