import { groupBy, mean, type LiftId, type Report } from '@rung/domain';
import { liftSessionsIn, type LiftSession } from './liftSessions.ts';

export type LiftEffort = { liftId: LiftId; effort: number };

/** Two mean efforts that are closer than this feel the same. */
export const NOTABLE_EFFORT = 0.5;

/** Null when nothing was rated. */
export function meanEffortOf(sessions: LiftSession[]): number | null {
  return mean(sessions.flatMap(({ performance }) => performance.effort ?? []));
}

/** The rated lifts of these sessions, the hardest first. */
export function liftsByEffort(reports: Report[]): LiftEffort[] {
  return [...groupBy(liftSessionsIn(reports), ({ liftId }) => liftId)]
    .flatMap(([liftId, sessions]) => {
      const effort = meanEffortOf(sessions);
      return effort === null ? [] : { liftId, effort };
    })
    .sort((a, b) => b.effort - a.effort);
}
