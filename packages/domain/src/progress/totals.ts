import { zoneSecondsOf } from '../cardio/zones.ts';
import type { Report } from '../coach/report.ts';
import type { CardioLog, Session, SetLog } from '../history/session.ts';
import { amountOf, isRatedSet, isWorkingSet } from '../history/sets.ts';
import { groupBy } from '../lists.ts';
import { mean, sum } from '../numbers.ts';

/** The sets of one exercise with one load. Amounts are reps or seconds. */
export type LoadTotals = Pick<SetLog, 'liftId' | 'exerciseId' | 'loadKg'> & {
  sets: number;
  amount: number;
  /** The most in one set, leaving out warm-ups and sets of as many reps as possible in a time. */
  most: number;
  effort: number | null;
};

/** The little of a report that sums need, so that years of them can be read at once. */
export type SessionTotals = Pick<
  Report,
  | 'sessionId'
  | 'date'
  | 'durationS'
  | 'setCount'
  | 'reps'
  | 'volumeKg'
  | 'effort'
  | 'conditioningLoad'
  | 'plan'
> & {
  loads: LoadTotals[];
  cardio: Pick<CardioLog, 'modality' | 'durationS' | 'distanceM' | 'zoneS' | 'averageHeartRate'>[];
};

function totalsByLoad(sets: SetLog[], { lifts }: Report): LoadTotals[] {
  const isOrdinary = (set: SetLog): boolean =>
    isWorkingSet(set) &&
    !lifts.some(({ liftId, performance }) => liftId === set.liftId && performance.timedResults);
  const groups = groupBy(sets, set => `${set.liftId} ${set.exerciseId} ${set.loadKg}`);
  return [...groups.values()].flatMap(group => {
    const [first] = group;
    if (!first) return [];
    return {
      liftId: first.liftId,
      exerciseId: first.exerciseId,
      loadKg: first.loadKg,
      sets: group.length,
      amount: sum(group.map(amountOf)),
      most: Math.max(0, ...group.filter(isOrdinary).map(amountOf)),
      effort: mean(group.filter(isRatedSet).map(set => set.effort)),
    };
  });
}

export function totalsOf({ sets, cardio }: Session, report: Report): SessionTotals {
  return {
    sessionId: report.sessionId,
    date: report.date,
    durationS: report.durationS,
    setCount: report.setCount,
    reps: report.reps,
    volumeKg: report.volumeKg,
    effort: report.effort,
    conditioningLoad: report.conditioningLoad,
    plan: report.plan,
    loads: totalsByLoad(sets, report),
    cardio: cardio.map(log => ({
      modality: log.modality,
      durationS: log.durationS,
      distanceM: log.distanceM,
      zoneS: zoneSecondsOf(log),
      averageHeartRate: log.averageHeartRate,
    })),
  };
}
