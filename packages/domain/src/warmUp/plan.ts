import type { LiftId } from '../catalogue/ids.ts';
import { newLessonsOf } from '../catalogue/lessons.ts';
import { loadsAnyOf } from '../coach/pain.ts';
import type { CoachState } from '../coach/state.ts';
import { liftingSeconds, LONGEST_WARM_UP_S, warmUpSeconds } from '../history/rounds.ts';
import type { Adaptation, Target } from '../history/session.ts';
import { clamp, sum } from '../numbers.ts';
import { drillsFor, type DrillId } from './drills.ts';
import { isHeavy, rampUpTo, secondsOfRampUp, type RampUpSet } from './rampUp.ts';

/** The drills come first, and then the ramp-up sets. `seconds` is for both. */
export type WarmUpPlan = { drills: DrillId[]; rampUps: RampUpSet[]; seconds: number };

/** The most of a warm-up's time that goes to its ramp-up sets. */
const RAMP_UP_SHARE = 0.45;

export const DRILL_S = 40;
const MOST_DRILLS = 4;
/** By the third heavy lift, the first two have done the warming up. */
const LIFTS_TO_RAMP_UP = 2;

/** The warm-up comes before any teaching, so it must not be where the user meets a lift. */
function isFamiliar(
  liftId: LiftId,
  { profile, records }: Pick<CoachState, 'profile' | 'records'>,
): boolean {
  return profile.level === 'new' ? liftId in records : newLessonsOf(liftId, records).length === 0;
}

function secondsOf(rampUps: RampUpSet[]): number {
  return sum(rampUps.map(secondsOfRampUp));
}

function fitInto(seconds: number, rampUps: RampUpSet[]): RampUpSet[] {
  return secondsOf(rampUps) <= seconds ? rampUps : fitInto(seconds, rampUps.slice(0, -1));
}

/** What the lifts leave of a time limit. Trimming a session always leaves the warm-up its share. */
function secondsAllowed(targets: Target[], minutes: number | null): number {
  if (minutes === null) return LONGEST_WARM_UP_S;
  return clamp(minutes * 60 - liftingSeconds(targets), warmUpSeconds(targets), LONGEST_WARM_UP_S);
}

export function planWarmUp(
  targets: Target[],
  coach: Pick<CoachState, 'profile' | 'records'>,
  { painAreas, minutes }: Pick<Adaptation, 'painAreas' | 'minutes'>,
): WarmUpPlan {
  if (targets.length === 0) return { drills: [], rampUps: [], seconds: 0 };
  const limitS = secondsAllowed(targets, minutes);

  const wanted = targets
    .filter(({ liftId }) => !loadsAnyOf(liftId, painAreas))
    .filter(target => isHeavy(target) && isFamiliar(target.liftId, coach))
    .slice(0, LIFTS_TO_RAMP_UP)
    .flatMap(target => rampUpTo(target, coach.profile));
  const rampUps = fitInto(limitS * RAMP_UP_SHARE, wanted);

  const drillCount = Math.min(MOST_DRILLS, Math.floor((limitS - secondsOf(rampUps)) / DRILL_S));
  const liftIds = targets.map(({ liftId }) => liftId);
  const drills = drillsFor(liftIds, painAreas).slice(0, drillCount);
  return { drills, rampUps, seconds: drills.length * DRILL_S + secondsOf(rampUps) };
}
