// These sentences speak of what comes next, so they read the coach as it is now and never a report alone.

import { guideToVariation } from '../catalogue/harder.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { variantsOf } from '../catalogue/lifts.ts';
import type { Target } from '../history/session.ts';
import { streakOf } from './currentPosition.ts';
import { hasTargetRisen } from './decide.ts';
import { loadToEarn, wayBack } from './earnedOffers.ts';
import { evidenceFor } from './evidence.ts';
import { directionOf, leadingLift, NOTHING_JUDGED } from './explain.ts';
import { EFFORT_TO_QUALIFY } from './judge.ts';
import {
  hasShortWayBack,
  SESSIONS_TO_EARN_BELL,
  SESSIONS_TO_RETURN,
  WEEKS_BEFORE_THIRD_TRY,
} from './liftState.ts';
import { liftName, nameInSentence } from './names.ts';
import { compareDoses, fullPositionOf, isAtTop, type Position } from './position.ts';
import { followingTarget } from './prescribe.ts';
import { isDecided, type DecidedLift, type Report } from './report.ts';
import { formatScheme, spellScheme } from './schemeWording.ts';
import type { CoachState } from './state.ts';
import { capitalize, formatLoad, spellCount, spellTimes } from './wording.ts';

/** What is left to do to earn the next load. Null when there is none to earn. */
export function explainNextBell(
  coach: CoachState,
  liftId: LiftId,
  position: Position,
): string | null {
  const loadKg = loadToEarn(liftId, position.loadKg, coach.profile);
  if (loadKg === null) return null;

  const load = formatLoad(liftId, loadKg, coach.profile.unit);
  const sessionsLeft = SESSIONS_TO_EARN_BELL - streakOf(coach, liftId, position);
  if (sessionsLeft === 0) return `You have earned ${load}.`;

  const { reps, rounds } = position.ranges;
  const times =
    sessionsLeft === 1 ? 'Once more' : `${capitalize(spellTimes(sessionsLeft))} in a row`;
  const top = isAtTop(position)
    ? ''
    : `, ${formatScheme(liftId, { ...position, reps: reps.top, rounds: rounds.top })}`;
  return `${times}${top} at effort ${EFFORT_TO_QUALIFY} earns ${load}.`;
}

/** How a variant leads to the lift above it. Null when it is the program's own, or leads nowhere. */
export function explainWayBack(coach: CoachState, variant: Target): string | null {
  const harder = wayBack(coach, variant, variant.loadKg);
  if (!harder) return null;
  const name = nameInSentence(coach, harder.liftId);
  const lift = coach.lifts[harder.liftId];
  if (hasShortWayBack(lift)) {
    return `${capitalize(spellCount(SESSIONS_TO_RETURN))} good sessions of it bring ${name} back.`;
  }
  return lift?.isTooHeavy
    ? `After ${spellCount(WEEKS_BEFORE_THIRD_TRY)} weeks away from ${name}, the top of this ladder brings it back.`
    : `The top of its ladder leads on to ${name}.`;
}

function describeNextTarget(
  { liftId, outcome }: DecidedLift,
  target: Target,
  coach: CoachState,
): string {
  const { unit } = coach.profile;
  const { prescribed } = outcome;
  const next = fullPositionOf(target);
  const isSameLift = target.liftId === liftId;
  const namesLoad = next.loadKg > 0 && (!isSameLift || next.loadKg !== prescribed.loadKg);
  const dose =
    spellScheme(target.liftId, next) +
    (namesLoad ? ` with ${formatLoad(target.liftId, next.loadKg, unit)}` : '');

  if (!isSameLift) return `${nameInSentence(coach, target.liftId)}, ${dose}`;
  if (next.variation !== prescribed.variation) {
    return `${dose}, ${guideToVariation(liftId, next.variation)?.name ?? 'done the plain way'}`;
  }
  if (compareDoses(next, prescribed) === 0) return outcome.isReduced ? dose : `${dose} again`;
  return outcome.change === 'less_rest' && !namesLoad ? `${dose} on ${next.restS} s of rest` : dose;
}

function sentences(...parts: (string | null)[]): string {
  return parts.filter(part => part !== null).join(' ');
}

/** "22 of 30 reps, so next time is 3 rounds of 9." */
export function explainNextTarget(coach: CoachState, lift: DecidedLift, report: Report): string {
  const evidence = evidenceFor(lift, report);
  const target = followingTarget(coach, lift);
  if (!target) return `${evidence}.`;

  const next = fullPositionOf(target);
  const isSameLift = target.liftId === lift.liftId;
  const nextBell =
    isSameLift && isAtTop(next) && lift.outcome.decision !== 'back_off'
      ? explainNextBell(coach, lift.liftId, next)
      : null;
  if (
    isSameLift &&
    directionOf(lift.outcome) === 'at_top' &&
    compareDoses(next, lift.outcome.prescribed) === 0
  ) {
    return sentences(`${evidence}.`, 'Top of the ladder.', nextBell);
  }

  const dose = describeNextTarget(lift, target, coach);
  const what = target.reducedFrom
    ? `your target is ${dose}. Next time it goes light, with ${spellScheme(target.liftId, target)}.`
    : `next time is ${dose}.`;
  // After a swap for one day the program's lift returns, however the day went.
  const isConsequence = variantsOf(lift.liftId).includes(target.liftId);
  return sentences(
    isConsequence ? `${evidence}, so ${what}` : `${evidence}. ${capitalize(what)}`,
    isSameLift ? nextBell : explainWayBack(coach, target),
  );
}

function countOtherMovesUp({ lifts }: Report, leading: DecidedLift): string | null {
  const { length } = lifts
    .filter(isDecided)
    .filter(lift => lift !== leading && hasTargetRisen(lift.outcome));
  if (length === 0) return null;
  return `${capitalize(spellCount(length))} other ${length === 1 ? 'lift moves' : 'lifts move'} up.`;
}

/** Names the lift that decided the session just done, the evidence, and what comes next. */
export function explainWhatIsNext(coach: CoachState, report: Report): string {
  const lift = leadingLift(report);
  if (!lift) return NOTHING_JUDGED;
  return sentences(
    `${liftName(coach, lift.liftId)}: ${explainNextTarget(coach, lift, report)}`,
    countOtherMovesUp(report, lift),
  );
}
