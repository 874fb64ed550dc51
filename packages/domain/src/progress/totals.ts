import type { ByLift } from '../catalogue/byLift.ts';
import type { Report } from '../coach/report.ts';
import type { CardioLog, Session } from '../history/session.ts';
import { amountOf } from '../history/sets.ts';

/** The little of a report that sums need, so that years of them can be read at once. */
export type SessionTotals = Pick<
  Report,
  'sessionId' | 'date' | 'durationS' | 'setCount' | 'reps' | 'volumeKg'
> & {
  /** Reps or seconds. A complex counts under its own name and under each of its movements. */
  amounts: ByLift<number>;
  cardio: Pick<CardioLog, 'modality' | 'durationS' | 'distanceM'>[];
};

export function totalsOf(
  { sets, cardio }: Session,
  { sessionId, date, durationS, setCount, reps, volumeKg }: Report,
): SessionTotals {
  const amounts: ByLift<number> = {};
  for (const set of sets) {
    for (const id of new Set([set.liftId, set.exerciseId])) {
      amounts[id] = (amounts[id] ?? 0) + amountOf(set);
    }
  }
  const logs = cardio.map(log => ({
    modality: log.modality,
    durationS: log.durationS,
    distanceM: log.distanceM,
  }));
  return { sessionId, date, durationS, setCount, reps, volumeKg, amounts, cardio: logs };
}
