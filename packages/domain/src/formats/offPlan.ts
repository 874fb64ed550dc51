import type { Format } from '../catalogue/format.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { newLessonsOf } from '../catalogue/lessons.ts';
import { isComplex, liftOf, variantsOf } from '../catalogue/lifts.ts';
import { TEST_EFFORT } from '../catalogue/programDay.ts';
import { ladder } from '../catalogue/ranges.ts';
import { positionOf } from '../coach/currentPosition.ts';
import {
  isTooHeavyToStart,
  ownedLoads,
  startingLoad,
  usesBell,
  usesPlates,
} from '../coach/loads.ts';
import type { CoachState } from '../coach/state.ts';
import type { Target } from '../history/session.ts';
import type { Limit } from '../limits.ts';
import { isArchived } from '../ownLifts/library.ts';
import type { Level } from '../profile.ts';

export const FORMAT_KINDS = [
  'on_the_minute',
  'rep_ladder',
  'intervals',
  'max_reps',
  'complex',
] as const;
export type FormatKind = (typeof FORMAT_KINDS)[number];

export type FormatSetting = 'reps' | 'rounds' | 'workS' | 'restS' | 'minutes';

/** One lift in one format, as the user sets it up. Each kind reads only its own settings. */
export type FormatPlan = Record<FormatSetting, number> & {
  kind: FormatKind;
  liftId: LiftId;
  loadKg: number;
};

export const FORMAT_SETTINGS: Record<FormatKind, FormatSetting[]> = {
  on_the_minute: ['reps', 'rounds'],
  rep_ladder: ['reps', 'rounds', 'restS'],
  intervals: ['reps', 'rounds', 'workS', 'restS'],
  max_reps: ['minutes'],
  complex: ['reps', 'rounds', 'restS'],
};

export function formatLimitsOf(kind: FormatKind): Record<FormatSetting, Limit> {
  const isLadder = kind === 'rep_ladder';
  return {
    reps: isLadder ? { min: 2, max: 10 } : { min: 1, max: 100 },
    rounds: { min: 1, max: isLadder ? 10 : 60 },
    workS: { min: 10, max: 600 },
    restS: { min: 5, max: 600 },
    minutes: { min: 1, max: 30 },
  };
}

const USUAL_LIFT: Record<FormatKind, LiftId> = {
  on_the_minute: 'two-hand-swing',
  rep_ladder: 'press',
  intervals: 'two-hand-swing',
  max_reps: 'two-hand-swing',
  complex: 'footbridge',
};

const USUAL_ROUNDS: Record<FormatKind, Record<Level, number>> = {
  on_the_minute: { new: 6, intermediate: 10, advanced: 10 },
  rep_ladder: { new: 2, intermediate: 3, advanced: 3 },
  intervals: { new: 4, intermediate: 8, advanced: 8 },
  max_reps: { new: 1, intermediate: 1, advanced: 1 },
  complex: { new: 3, intermediate: 5, advanced: 5 },
};
const USUAL_TEST_MINUTES: Record<Level, number> = { new: 1, intermediate: 3, advanced: 5 };
const USUAL_TOP_RUNG: Record<Level, number> = { new: 2, intermediate: 3, advanced: 3 };
const USUAL_FAST_REPS = 10;
const USUAL_WORK_S = 30;

const USUAL_EFFORT = 7;

/** A barbell is never raced against the clock, and nor is a get-up. */
function suitsFormat(liftId: LiftId, kind: FormatKind): boolean {
  const { measure, pattern } = liftOf(liftId);
  if (usesPlates(liftId) || measure === 'seconds') return false;
  if (kind === 'on_the_minute') return true;
  return kind === 'complex' ? isComplex(liftId) : !isComplex(liftId) && pattern !== 'get-up';
}

/** Whether the lift suits the format, and the user has the bells for it. */
export function canDoInFormat({ profile }: CoachState, liftId: LiftId, kind: FormatKind): boolean {
  return suitsFormat(liftId, kind) && startingLoad(liftId, profile) !== null;
}

function usualLoad(coach: CoachState, liftId: LiftId): number {
  return positionOf(coach, liftId)?.loadKg ?? startingLoad(liftId, coach.profile) ?? 0;
}

function isReadyFor(coach: CoachState, liftId: LiftId): boolean {
  const { lifts, profile, records } = coach;
  if (lifts[liftId]) return positionOf(coach, liftId) !== null;
  const isUntaught = profile.level === 'new' && newLessonsOf(liftId, records).length > 0;
  return !isUntaught && !isTooHeavyToStart(liftId, usualLoad(coach, liftId), profile);
}

/** The format's usual lift, or the nearest easier one that the user is ready for. */
function suggestedLift(coach: CoachState, kind: FormatKind): LiftId {
  const usual = kind === 'max_reps' && coach.lifts.snatch ? 'snatch' : USUAL_LIFT[kind];
  const variants = variantsOf(usual).filter(liftId => suitsFormat(liftId, kind));
  return variants.find(liftId => isReadyFor(coach, liftId)) ?? variants.at(-1) ?? usual;
}

function usualReps(kind: FormatKind, liftId: LiftId, level: Level): number {
  if (kind === 'rep_ladder') return USUAL_TOP_RUNG[level];
  const { pattern, range } = liftOf(liftId);
  return pattern === 'ballistic' && level !== 'new'
    ? Math.min(USUAL_FAST_REPS, range.top)
    : range.start;
}

export function suggestedPlan(
  coach: CoachState,
  kind: FormatKind,
  liftId = suggestedLift(coach, kind),
): FormatPlan {
  const { level } = coach.profile;
  const turnsInRound = kind === 'on_the_minute' || kind === 'intervals' ? liftOf(liftId).sides : 1;
  return {
    kind,
    liftId,
    loadKg: usualLoad(coach, liftId),
    reps: usualReps(kind, liftId, level),
    rounds: USUAL_ROUNDS[kind][level] / turnsInRound,
    workS: USUAL_WORK_S,
    restS: kind === 'complex' || level === 'new' ? 60 : 30,
    minutes: USUAL_TEST_MINUTES[level],
  };
}

/** What the user set up last time, unless they no longer have its bell or its lift. */
export function startingPlan(coach: CoachState, kind: FormatKind, last?: FormatPlan): FormatPlan {
  if (!last) return suggestedPlan(coach, kind);
  const { liftId, loadKg } = last;
  const hasBell = !usesBell(liftId) || ownedLoads(liftId, coach.profile).includes(loadKg);
  return hasBell && !isArchived(coach, liftId) ? last : suggestedPlan(coach, kind);
}

function formatOf({ kind, workS, minutes }: FormatPlan): { format?: Format } {
  switch (kind) {
    case 'on_the_minute':
    case 'rep_ladder':
      return { format: { kind } };
    case 'intervals':
      return { format: { kind, workS } };
    case 'max_reps':
      return { format: { kind, seconds: minutes * 60 } };
    case 'complex':
      return {};
  }
}

/** A target that a session can run, and that moves no ladder. */
export function targetOfPlan(plan: FormatPlan): Target {
  const { kind, liftId, loadKg, reps, rounds, restS } = plan;
  return {
    liftId,
    programLiftId: liftId,
    loadKg,
    reps,
    rounds,
    restS,
    effort: kind === 'max_reps' ? TEST_EFFORT : USUAL_EFFORT,
    ranges: ladder({
      rounds: [rounds, rounds],
      reps: [reps, reps],
      restS: [restS, restS],
      ...formatOf(plan),
    }),
    reducedFrom: null,
    skipsLadder: true,
  };
}
