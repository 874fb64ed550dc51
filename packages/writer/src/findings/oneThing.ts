import { EFFORT_TO_QUALIFY, EXERCISES, heavierLoad, isDecided, movementsOf } from '@rung/domain';
import type { Training } from '../training.ts';
import { dose, nameOf } from '../words.ts';
import { adviceFor, concernsIn } from './concerns.ts';
import { bellsAhead } from './gains.ts';

const NEAR_BELL_SESSIONS = 2;

function aboutBells(training: Training): string | undefined {
  const { profile } = training.coach;
  const ahead = bellsAhead(training);
  const earned = ahead.filter(({ sessionsLeft }) => sessionsLeft === 0);
  const owned = ahead.filter(
    ({ liftId, position }) => heavierLoad(liftId, position.loadKg, profile) !== null,
  );
  const toTake = owned.find(({ sessionsLeft }) => sessionsLeft === 0);
  if (toTake)
    return `take ${toTake.load} for the ${nameOf(toTake.liftId)} when it is offered. You have earned it.`;

  const near = owned.find(({ sessionsLeft }) => sessionsLeft <= NEAR_BELL_SESSIONS);
  if (near)
    return `keep the ${nameOf(near.liftId)} smooth, since effort ${EFFORT_TO_QUALIFY} or less there now counts toward ${near.load}.`;
  return (
    earned[0] &&
    `look out for a bell of ${earned[0].load}, which your ${nameOf(earned[0].liftId)} is ready for.`
  );
}

/** The single most useful thing to do next. */
export function oneThing(training: Training): string {
  const lifts =
    training.recent.findLast(report => report.lifts.some(isDecided))?.lifts.filter(isDecided) ?? [];
  const [hardest] = [...lifts].sort((a, b) => b.performance.effort - a.performance.effort);
  if (!hardest)
    return 'One thing to do: start your next planned session, so that your ladders begin to move.';

  const troubled = lifts.find(({ outcome }) => outcome.decision === 'back_off');
  const { liftId, outcome } = hardest;
  const advice =
    (troubled && adviceFor(troubled.liftId, troubled.outcome.cause)) ??
    concernsIn(training)[0]?.advice ??
    aboutBells(training) ??
    `give the ${nameOf(liftId)} your attention at ${dose(liftId, outcome.next, training.coach.profile.unit)}. ${EXERCISES[movementsOf(liftId)[0]].cues[0]}`;
  return `One thing to do: ${advice}`;
}
