import { plannedReps } from '../history/rounds.ts';
import type { Target } from '../history/session.ts';

/** The reps planned in the latest week trained. A finished week counts by its mean, so that a skipped day does not shrink it. */
export type WeeklyReps = {
  week: number;
  reps: number;
  sessions: number;
  biggestEarlierMean: number;
};

export const NO_WEEKLY_REPS: WeeklyReps = { week: 1, reps: 0, sessions: 0, biggestEarlierMean: 0 };

export function weeklyRepsIn(latest: WeeklyReps, week: number): WeeklyReps {
  if (latest.week === week) return latest;
  const mean = latest.sessions > 0 ? latest.reps / latest.sessions : 0;
  return { ...NO_WEEKLY_REPS, week, biggestEarlierMean: Math.max(latest.biggestEarlierMean, mean) };
}

/** Leaves out a format that the user added to the session, and a lift that they swapped in. */
function plannedOf(targets: Target[]): Target[] {
  return targets
    .filter(({ skipsLadder, liftId, programLiftId }) => !skipsLadder || liftId !== programLiftId)
    .filter(
      target => target === targets.find(other => other.programLiftId === target.programLiftId),
    );
}

export function addToWeeklyReps(latest: WeeklyReps, week: number, targets: Target[]): WeeklyReps {
  const soFar = weeklyRepsIn(latest, week);
  const reps = soFar.reps + plannedReps(plannedOf(targets));
  return { ...soFar, reps, sessions: soFar.sessions + 1 };
}
