import type { LiftId } from '../catalogue/ids.ts';
import { isComplex, LIFTS } from '../catalogue/lifts.ts';
import type { Profile } from '../profile.ts';
import type { Performance } from '../progress/performance.ts';
import type { Outcome } from './decide.ts';
import { EFFORT_TO_QUALIFY, type Decision } from './judge.ts';
import { loadToEarn } from './offers.ts';
import { hasEarnedBell, type Position } from './position.ts';
import { dayOfPlan } from './queue.ts';
import type { LiftReport, Report } from './report.ts';
import {
  capitalize,
  formatAmount,
  formatEffort,
  formatLoad,
  formatScheme,
  spellScheme,
} from './wording.ts';

export type DecidedLift = LiftReport & { outcome: Outcome };

export function isDecided(lift: LiftReport): lift is DecidedLift {
  return lift.outcome !== null;
}

function evidence(
  liftId: LiftId,
  { cause, done, asked }: Outcome,
  performance: Performance,
  readiness: number | null,
): string {
  const effort = formatEffort(performance.effort);
  const share = `${done} of ${formatAmount(liftId, asked)}`;
  const all = done > asked ? formatAmount(liftId, done) : `all ${formatAmount(liftId, done)}`;
  switch (cause) {
    case 'short_total':
      return isComplex(liftId) ? `${share}, with a movement well short` : share;
    case 'short_rounds':
      return `${share}, with two rounds in a row well short`;
    case 'maximal_rounds':
      return 'two rounds in a row took all you had';
    case 'failed_sets':
      return 'two sets fell well short at effort 10';
    case 'maximal_sessions':
      return `effort ${effort}, a second session in a row at your limit`;
    case 'missed_reps':
      return done < asked ? share : 'not every set reached its target';
    case 'mixed_loads':
      return 'part of it was with a lighter load';
    case 'high_effort':
      return `${all}, but at effort ${effort}`;
    case 'low_readiness':
      return `${all}, but your readiness was only ${readiness ?? ''}`;
    case 'all_done':
      return `${all} at effort ${effort}`;
  }
}

function consequence(
  liftId: LiftId,
  { decision, change, next, isNewLoad }: Outcome,
  { unit }: Profile,
): string {
  const scheme = spellScheme(liftId, next);
  const load = formatLoad(liftId, next.loadKg, unit);
  const withLoad = isNewLoad ? ` with ${load}` : '';
  switch (change) {
    case 'more_reps':
    case 'more_rounds':
    case 'fewer_reps':
      return `next time is ${scheme}${withLoad}`;
    case 'less_rest':
      return `your rest drops to ${next.restS} s${withLoad}`;
    case 'lighter_load':
      return `next time is ${scheme} with ${load}`;
    case 'round_waits':
      return `your full target stays ${scheme}${withLoad} until you have tried it`;
    case 'easier_variant':
      return 'an easier variant takes its place for now';
    case 'none':
      return decision === 'add'
        ? `you stay on the top step, ${scheme}${withLoad}`
        : `next time is ${scheme} again${withLoad}`;
  }
}

/** What is left to do to earn the next load. Null when there is none to earn. */
export function explainNextBell(
  liftId: LiftId,
  position: Position,
  profile: Profile,
): string | null {
  const loadKg = loadToEarn(liftId, position.loadKg, profile);
  if (loadKg === null) return null;
  const load = formatLoad(liftId, loadKg, profile.unit);
  if (hasEarnedBell(position)) return `You have earned ${load}.`;
  const { reps, rounds } = position.ranges;
  const top = formatScheme(liftId, { reps: reps.top, rounds: rounds.top });
  const test = `${top} at effort ${EFFORT_TO_QUALIFY} or less`;
  return position.streak === 0
    ? `Two sessions in a row of ${test} earn ${load}.`
    : `One more session of ${test} earns ${load}.`;
}

function reason(
  { liftId, outcome, performance }: DecidedLift,
  { readiness }: Report,
  profile: Profile,
): string {
  return `${evidence(liftId, outcome, performance, readiness)}, so ${consequence(liftId, outcome, profile)}.`;
}

/** For example "22 of 30 reps, so next time is 3 rounds of 4." */
export function explainLift(lift: DecidedLift, report: Report, profile: Profile): string {
  return capitalize(reason(lift, report, profile));
}

/** For example "22 of 30 reps", for where the next target is shown beside it. */
export function explainEvidence(
  { liftId, outcome, performance }: DecidedLift,
  { readiness }: Report,
): string {
  return capitalize(evidence(liftId, outcome, performance, readiness));
}

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five'];

function theOtherWay(lifts: DecidedLift[], decision: Decision): string | null {
  if (decision === 'hold') return null;
  const other = decision === 'back_off' ? 'add' : 'hold';
  const count = lifts.filter(({ outcome }) => outcome.decision === other).length;
  if (count === 0) return null;
  const [one, many] =
    other === 'add' ? ['lift moves up', 'lifts move up'] : ['lift holds', 'lifts hold'];
  return `${COUNT_WORDS[count - 1] ?? count} other ${count === 1 ? one : many}.`;
}

function isLighterNext({ plan }: Report): boolean {
  return plan !== null && dayOfPlan({ ...plan, dayIndex: plan.dayIndex + 1 }).isLighter;
}

/** Names the first lift that decided the session, the evidence, and what changes. */
export function explainSession(report: Report, profile: Profile): string {
  const lifts = report.lifts.filter(isDecided);
  const first = lifts.find(({ outcome }) => outcome.decision === report.decision);
  if (!first) return 'No planned lift was trained, so your targets stay as they are.';

  const { next } = first.outcome;
  const isAtTop = next.reps >= next.ranges.reps.top && next.rounds >= next.ranges.rounds.top;
  const sentences = [
    `${LIFTS[first.liftId].name}: ${reason(first, report, profile)}`,
    isAtTop && report.decision !== 'back_off' ? explainNextBell(first.liftId, next, profile) : null,
    theOtherWay(lifts, report.decision),
    isLighterNext(report) ? 'The lighter week takes one round off each of these targets.' : null,
  ];
  return sentences.filter(sentence => sentence !== null).join(' ');
}
