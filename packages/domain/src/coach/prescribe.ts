import type { LiftId } from '../catalogue/ids.ts';
import { LIFTS } from '../catalogue/lifts.ts';
import { rangesIn, type Item, type ProgramDay } from '../catalogue/programDay.ts';
import type { Program } from '../catalogue/programs.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Dose, Target } from '../history/session.ts';
import { SECONDS_PER_SET } from '../history/sets.ts';
import { sum } from '../numbers.ts';
import { isTooHeavyToStart, startingLoad } from './loads.ts';
import { carryOver, startPosition, type Position } from './position.ts';
import type { CoachState } from './state.ts';

const OFF_PLAN_REST_S = 60;

function canTrain({ profile, positions, replacedLifts }: CoachState, liftId: LiftId): boolean {
  const loadKg = startingLoad(liftId, profile);
  if (loadKg === null || replacedLifts.includes(liftId)) return false;
  return positions[liftId] !== undefined || !isTooHeavyToStart(liftId, loadKg, profile.level);
}

/** The lift itself, or the first easier variant that suits the user and their bells. */
function trainableVariant(coach: CoachState, liftId: LiftId): LiftId {
  const { easier } = LIFTS[liftId];
  return easier && !canTrain(coach, liftId) ? trainableVariant(coach, easier) : liftId;
}

/**
 * A variant takes the rounds and rest of the lift that it replaces. But it has only one position,
 * so if it already has a ladder in this program, it keeps that one.
 */
export function variantRanges(
  { enrollment, positions }: CoachState,
  program: Program,
  replaced: Ranges,
  liftId: LiftId,
): Ranges {
  const hasStoodIn = enrollment?.programId === program.id && liftId in enrollment.firstPerformances;
  const earlier = hasStoodIn ? positions[liftId]?.ranges : undefined;
  return rangesIn(program, liftId) ?? earlier ?? { ...replaced, reps: LIFTS[liftId].range };
}

function positionOn({ profile, positions }: CoachState, liftId: LiftId, ranges: Ranges): Position {
  const position = positions[liftId];
  return position
    ? carryOver(liftId, position, ranges, profile)
    : startPosition(startingLoad(liftId, profile) ?? 0, ranges);
}

function targetFor(coach: CoachState, day: ProgramDay, item: Item, wantedLiftId: LiftId): Target {
  const liftId = trainableVariant(coach, wantedLiftId);
  const ranges = variantRanges(coach, day.program, item.ranges, liftId);
  const { loadKg, reps, rounds, restS } = positionOn(coach, liftId, ranges);
  return {
    liftId,
    programLiftId: item.liftId,
    loadKg,
    reps,
    rounds: day.isLighter ? Math.max(1, rounds - 1) : rounds,
    restS,
    effort: item.effort,
    ranges,
    reducedFrom: day.isLighter ? { reps, rounds } : null,
  };
}

/** A program day at this user's loads, reps, rounds and rests. */
export function prescribe(coach: CoachState, day: ProgramDay): Target[] {
  const targets = day.items.map(item => targetFor(coach, day, item, item.liftId));
  return targets.filter(
    target => target === targets.find(({ liftId }) => liftId === target.liftId),
  );
}

/** What a target becomes if the user asks for its easier variant today. */
export function easierTarget(coach: CoachState, day: ProgramDay, target: Target): Target | null {
  const { easier } = LIFTS[target.liftId];
  const item = { liftId: target.programLiftId, ranges: target.ranges, effort: target.effort };
  return easier ? targetFor(coach, day, item, easier) : null;
}

/** What a lift done off the plan comes filled in with. */
export function offPlanDose(
  { profile, positions, records }: CoachState,
  liftId: LiftId,
): Omit<Dose, 'rounds'> {
  const last = records[liftId]?.recent.at(-1);
  return {
    loadKg: positions[liftId]?.loadKg ?? last?.loadKg ?? startingLoad(liftId, profile) ?? 0,
    reps: positions[liftId]?.reps ?? last?.best.amount ?? LIFTS[liftId].range.start,
    restS: OFF_PLAN_REST_S,
  };
}

export function estimatedSeconds(targets: Pick<Target, 'liftId' | 'rounds' | 'restS'>[]): number {
  return sum(
    targets.map(
      ({ liftId, rounds, restS }) => rounds * (SECONDS_PER_SET * LIFTS[liftId].sides + restS),
    ),
  );
}
