// What the editor comes filled in with.

import type { Format } from '../catalogue/format.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { liftOf, repStepOf } from '../catalogue/lifts.ts';
import { ladder, supportRanges, type Ranges } from '../catalogue/ranges.ts';
import { daysInUse } from '../coach/queue.ts';
import type { LiftReport, Report } from '../coach/report.ts';
import type { CoachState } from '../coach/state.ts';
import { suggestedPlan, targetOfPlan } from '../formats/offPlan.ts';
import { targetOf, type Session, type Target } from '../history/session.ts';
import { clamp } from '../numbers.ts';
import type { Level } from '../profile.ts';
import type { TrainingDay } from './day.ts';
import { withoutBrokenPairs } from './pairs.ts';
import { restRangeFrom } from './rest.ts';
import { ROUTINE_LIMITS, type RoutineLift } from './routine.ts';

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

/** It starts where the same format would off the plan. */
function usualRangesInFormat(coach: CoachState, liftId: LiftId, kind: Format['kind']): Ranges {
  const { ranges, reps, rounds, restS } = targetOfPlan(suggestedPlan(coach, kind, liftId));
  if (kind === 'max_reps') return ranges;

  const topReps = kind === 'rep_ladder' ? reps + 1 : liftOf(liftId).range.top;
  return {
    ...ranges,
    reps: { start: reps, top: topReps },
    rounds: { start: rounds, top: rounds + ROUNDS_TO_GAIN },
    restS: restRangeFrom(restS),
  };
}

/** A lift that the user trains this way already keeps its ladder, so that all its sessions climb it. */
export function suggestedRanges(coach: CoachState, liftId: LiftId, kind?: Format['kind']): Ranges {
  const inUse = daysInUse(coach)
    .flatMap(day => day.items)
    .find(item => item.liftId === liftId && item.ranges.format?.kind === kind);
  if (inUse) return inUse.ranges;
  return kind ? usualRangesInFormat(coach, liftId, kind) : usualRanges(coach.profile.level, liftId);
}

export function routineLiftsOfDay({ items }: TrainingDay): RoutineLift[] {
  return items.map(({ liftId, ranges }) => ({ liftId, ranges }));
}

/** A ladder that starts from what was done off the plan. */
function rangesFromWork(level: Level, { liftId, performance }: LiftReport): Ranges {
  const usual = usualRanges(level, liftId);
  const step = repStepOf(liftId);
  const { min, max } = ROUTINE_LIMITS[liftOf(liftId).measure];
  const reps = clamp(Math.floor(Math.min(...performance.amounts) / step) * step, min, max);
  const rounds = Math.min(performance.rounds, ROUTINE_LIMITS.rounds.max);
  const span = usual.reps.top - usual.reps.start;
  return {
    ...usual,
    reps: { start: reps, top: Math.min(reps + span, max) },
    rounds: { start: rounds, top: Math.max(rounds, usual.rounds.top) },
  };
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
        ranges: target?.ranges ?? rangesFromWork(level, lift),
        ...(partner && { pairedWith: partner.liftId }),
      };
    }),
  );
}
