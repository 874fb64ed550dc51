// What the editor comes filled in with.

import type { Format } from '../catalogue/format.ts';
import type { LiftId } from '../catalogue/ids.ts';
import type { Range } from '../catalogue/lift.ts';
import { liftOf, repStepOf } from '../catalogue/lifts.ts';
import { ladder, supportRanges, type Ranges } from '../catalogue/ranges.ts';
import { daysInUse } from '../coach/queue.ts';
import type { LiftReport, Report } from '../coach/report.ts';
import type { CoachState } from '../coach/state.ts';
import { suggestedPlan, targetOfPlan } from '../formats/offPlan.ts';
import { targetOf, type Session, type Target } from '../history/session.ts';
import type { Limit } from '../limits.ts';
import { clamp } from '../numbers.ts';
import type { Level } from '../profile.ts';
import type { TrainingDay } from './day.ts';
import { withoutBrokenPairs } from './pairs.ts';
import { restRangeFrom } from './rest.ts';
import type { RoutineLift } from './routine.ts';
import { ladderLimitsOf } from './size.ts';

const ROUNDS_TO_GAIN = 2;

function usualRanges(level: Level, liftId: LiftId): Ranges {
  const { pattern, range } = liftOf(liftId);
  if (pattern === 'trunk' || pattern === 'carry') return supportRanges(level, liftId);
  return ladder({
    rounds: level === 'new' ? [2, 4] : [3, 5],
    reps: [range.start, range.top],
    restS: [90, 60],
  });
}

function rangeFrom(start: number, gain: number, { min, max }: Limit): Range {
  const allowedStart = clamp(start, min, max);
  return { start: allowedStart, top: clamp(allowedStart + gain, allowedStart, max) };
}

/** A format off the plan has fixed numbers. As a ladder, those would earn a bell in two sessions. */
function withRoomToClimb({ liftId, ranges, reps, rounds, restS }: Target): Ranges {
  const { format } = ranges;
  if (format?.kind === 'max_reps') return ranges;

  const limits = ladderLimitsOf(liftId, format);
  const repsToGain = format?.kind === 'rep_ladder' ? 1 : liftOf(liftId).range.top - reps;
  return {
    ...ranges,
    reps: rangeFrom(reps, repsToGain, limits.reps),
    rounds: rangeFrom(rounds, ROUNDS_TO_GAIN, limits.rounds),
    restS: restRangeFrom(Math.max(restS, limits.restS.min)),
  };
}

/** A lift that the user trains this way already keeps its ladder, so that all its sessions climb it. */
export function suggestedRanges(coach: CoachState, liftId: LiftId, kind?: Format['kind']): Ranges {
  const inUse = daysInUse(coach)
    .flatMap(day => day.items)
    .find(item => item.liftId === liftId && item.ranges.format?.kind === kind);
  if (inUse) return inUse.ranges;
  return kind
    ? withRoomToClimb(targetOfPlan(suggestedPlan(coach, kind, liftId)))
    : usualRanges(coach.profile.level, liftId);
}

export function routineLiftsOfDay({ items }: TrainingDay): RoutineLift[] {
  return items.map(({ liftId, ranges }) => ({ liftId, ranges }));
}

/** Other apps record no side, so each of their sets of a one-sided lift may be half a round. */
function roundsDone({ liftId, performance: { rounds, onLeft, onRight } }: LiftReport): number {
  return onLeft + onRight > 0 ? rounds : Math.ceil(rounds / liftOf(liftId).sides);
}

/** A ladder that starts from what was done with no target. A failed try sets no reps. */
function rangesFromWork(level: Level, lift: LiftReport): Ranges {
  const { liftId, performance } = lift;
  const usual = usualRanges(level, liftId);
  const limits = ladderLimitsOf(liftId, undefined);
  const step = repStepOf(liftId);
  const completed = performance.amounts.filter(amount => amount > 0);
  const reps = completed.length > 0 ? Math.floor(Math.min(...completed) / step) * step : 0;
  const rounds = roundsDone(lift);
  return {
    ...usual,
    reps: rangeFrom(reps, usual.reps.top - usual.reps.start, limits.reps),
    rounds: rangeFrom(rounds, usual.rounds.top - rounds, limits.rounds),
  };
}

function rangesFromTarget(target: Target): Ranges {
  const { reps, rounds } = target.ranges;
  const isFixed = reps.start === reps.top && rounds.start === rounds.top;
  return target.skipsLadder && isFixed ? withRoomToClimb(target) : target.ranges;
}

/** The lifts that were really done in a session, in the order in which they were begun. */
export function routineLiftsOfSession(
  level: Level,
  session: Session,
  { lifts }: Report,
): RoutineLift[] {
  const partnerOf = ({ pairedWith }: Target): LiftReport | undefined =>
    pairedWith &&
    lifts.find(({ liftId }) => targetOf(session, liftId)?.programLiftId === pairedWith);

  return withoutBrokenPairs(
    lifts.map(lift => {
      const target = targetOf(session, lift.liftId);
      const partner = target && partnerOf(target);
      return {
        liftId: lift.liftId,
        ranges: target ? rangesFromTarget(target) : rangesFromWork(level, lift),
        ...(partner && { pairedWith: partner.liftId }),
      };
    }),
  );
}
