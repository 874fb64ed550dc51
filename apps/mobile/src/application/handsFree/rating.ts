import { repsAndSeconds, untriedSets, type LiftId, type SetLog } from '@rung/domain';
import type { UserContext } from '../context';
import { pickLift, skipLift } from '../session/lifts';
import { changeLogs, requireOpen } from '../session/open';
import { unratedSets } from '../session/unlogged';

/** `amounts` has one for each set. A null load leaves each set its own. */
export type Rating = { amounts: number[]; loadKg: number | null; effort: number };

export function rateSets(
  context: UserContext,
  sets: SetLog[],
  { amounts, loadKg, effort }: Rating,
): void {
  const rated = sets.map((set, index) => ({
    ...set,
    ...repsAndSeconds(set.liftId, amounts[index] ?? 0),
    loadKg: loadKg ?? set.loadKg,
    effort,
  }));
  changeLogs(context, { sets: rated, removedLogIds: untriedSets(rated).map(({ id }) => id) });
}

function removeUnrated(context: UserContext, isToRemove: (set: SetLog) => boolean): void {
  const sets = unratedSets(requireOpen(context).session).filter(isToRemove);
  changeLogs(context, { removedLogIds: sets.map(({ id }) => id) });
}

/** For a lift that the clock ran without the user. */
export function dropUnratedSets(context: UserContext, liftId: LiftId): void {
  removeUnrated(context, set => set.liftId === liftId);
  skipLift(context, liftId);
}

/** Removes the unrated sets of this set's round, which then comes next. */
export function reopenRound(context: UserContext, { liftId, round }: SetLog): void {
  removeUnrated(context, set => set.liftId === liftId && set.round === round);
  pickLift(context, liftId);
}
