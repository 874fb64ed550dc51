import {
  formatLoad,
  fullPositionOf,
  heavierLoad,
  ladderStages,
  loadToEarn,
  SESSIONS_TO_EARN_BELL,
  streakOf,
  sum,
  upcomingTargets,
  type CoachState,
  type LiftId,
  type Target,
} from '@rung/domain';

type BellAhead = { liftId: LiftId; load: string; isOwned: boolean; sessionsLeft: number };

function bellAheadOf(coach: CoachState, target: Target): BellAhead | null {
  const { liftId, loadKg } = target;
  const nextKg = loadToEarn(liftId, loadKg, coach.profile);
  const sessionsAtTop = SESSIONS_TO_EARN_BELL - streakOf(coach, liftId, target);
  if (nextKg === null || sessionsAtTop === 0) return null;

  // Shorter rests play no part in earning a bell.
  const stages = ladderStages(liftId, fullPositionOf(target)).filter(({ kind }) => kind !== 'rest');
  const stepsToTop = sum(stages.map(({ steps, climbed }) => steps - climbed));
  const load = formatLoad(liftId, nextKg, coach.profile.unit);
  const isOwned = heavierLoad(liftId, loadKg, coach.profile) !== null;
  return { liftId, load, isOwned, sessionsLeft: stepsToTop + sessionsAtTop };
}

/** The loads that are still to be earned, one for each lift, the nearest first. */
export function bellsAhead(coach: CoachState): BellAhead[] {
  const bells = upcomingTargets(coach)
    .flatMap(target => bellAheadOf(coach, target) ?? [])
    .sort((a, b) => a.sessionsLeft - b.sessionsLeft);
  return bells.filter(bell => bell === bells.find(({ liftId }) => liftId === bell.liftId));
}
