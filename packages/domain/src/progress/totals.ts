import { zoneSecondsOf } from '../cardio/zones.ts';
import type { ByLift } from '../catalogue/byLift.ts';
import type { Report } from '../coach/report.ts';
import type { CardioLog, Session, SetLog } from '../history/session.ts';
import { amountOf, isRatedSet, isWorkingSet } from '../history/sets.ts';
import { groupBy } from '../lists.ts';
import { mean, sum } from '../numbers.ts';

/** The sets of one exercise with one load. Amounts are reps or seconds. */
export type LoadTotals = Pick<SetLog, 'liftId' | 'exerciseId' | 'loadKg'> & {
  sets: number;
  amount: number;
  /** The most in one working set, and 0 if all were warm-ups. */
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
  /** Reps or seconds. A complex counts under its own name and under each of its movements. */
  amounts: ByLift<number>;
  loads: LoadTotals[];
  cardio: Pick<CardioLog, 'modality' | 'durationS' | 'distanceM' | 'zoneS' | 'averageHeartRate'>[];
};

function totalsByLoad(sets: SetLog[]): LoadTotals[] {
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
      most: Math.max(0, ...group.filter(isWorkingSet).map(amountOf)),
      effort: mean(group.filter(isRatedSet).map(set => set.effort)),
    };
  });
}

export function totalsOf({ sets, cardio }: Session, report: Report): SessionTotals {
  const amounts: ByLift<number> = {};
  for (const set of sets) {
    for (const id of new Set([set.liftId, set.exerciseId])) {
      amounts[id] = (amounts[id] ?? 0) + amountOf(set);
    }
  }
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
    amounts,
    loads: totalsByLoad(sets),
    cardio: cardio.map(log => ({
      modality: log.modality,
      durationS: log.durationS,
      distanceM: log.distanceM,
      zoneS: zoneSecondsOf(log),
      averageHeartRate: log.averageHeartRate,
    })),
  };
}
