import { groupBy, maxBy, sum, type LiftId, type Report } from '@rung/domain';
import { liftSessionsIn } from './liftSessions.ts';

/** A smaller change than this is level. */
export const NOTABLE_PERCENT = 5;

export function volumeIn(reports: Report[]): number {
  return sum(reports.map(({ volumeKg }) => volumeKg));
}

/** `before` is above 0. */
export function percentChange(before: number, now: number): number {
  return Math.round((100 * (now - before)) / before);
}

function volumeByLift(reports: Report[]): Map<LiftId, number> {
  const byLift = [...groupBy(liftSessionsIn(reports), ({ liftId }) => liftId)];
  return new Map(
    byLift.map(([liftId, sessions]) => [
      liftId,
      sum(sessions.map(({ performance }) => performance.volumeKg)),
    ]),
  );
}

type LiftVolumes = { liftId: LiftId; beforeKg: number; nowKg: number };

/** The lift that moved most in the direction that the total did. */
export function biggestChange(before: Report[], now: Report[]): LiftVolumes | undefined {
  const direction = Math.sign(volumeIn(now) - volumeIn(before));
  const earlier = volumeByLift(before);
  const later = volumeByLift(now);
  const lifts = [...earlier.keys(), ...later.keys()].map(liftId => ({
    liftId,
    beforeKg: earlier.get(liftId) ?? 0,
    nowKg: later.get(liftId) ?? 0,
  }));
  return maxBy(lifts, ({ beforeKg, nowKg }) => direction * (nowKg - beforeKg));
}
