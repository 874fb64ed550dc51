import type { Profile } from '../profile.ts';
import type { Unit } from '../units.ts';
import { hasTargetRisen, type Outcome } from './decide.ts';
import { evidenceFor } from './evidence.ts';
import { liftName } from './names.ts';
import { isDecided, type DecidedLift, type Report } from './report.ts';
import { spellScheme } from './schemeWording.ts';
import type { CoachState } from './state.ts';
import { capitalize, formatLoad } from './wording.ts';

/** What a decision comes to, in the sense that a lifter would give the words. */
export type Direction = 'moved_up' | 'at_top' | 'on_plan' | 'hold' | 'back_off';

export function directionOf(outcome: Outcome): Direction {
  if (outcome.decision !== 'add') return outcome.decision;
  if (hasTargetRisen(outcome)) return 'moved_up';
  return outcome.change === 'none' && !outcome.isReduced ? 'at_top' : 'on_plan';
}

const BY_IMPORTANCE: Direction[] = ['back_off', 'moved_up', 'at_top', 'on_plan', 'hold'];

/** The lift that speaks for a session. Null when none was judged. */
export function leadingLift({ lifts }: Report): DecidedLift | null {
  const rank = ({ outcome }: DecidedLift): number => BY_IMPORTANCE.indexOf(directionOf(outcome));
  return lifts.filter(isDecided).sort((a, b) => rank(a) - rank(b))[0] ?? null;
}

function describeStep({ liftId, outcome }: DecidedLift, unit: Unit): string {
  const { change, next, prescribed, isReduced } = outcome;
  const withLoad =
    next.loadKg === prescribed.loadKg ? '' : ` with ${formatLoad(liftId, next.loadKg, unit)}`;
  const dose = spellScheme(liftId, next) + withLoad;
  const target = isReduced ? 'the full target' : 'the target';

  switch (change) {
    case 'more_reps':
    case 'more_rounds':
    case 'fewer_reps':
    case 'fewer_rounds':
      return `${target} became ${dose}`;
    case 'less_rest':
      return `the rest dropped to ${next.restS} s${withLoad}`;
    case 'no_variation':
      return 'it went back to the plain lift';
    case 'lighter_load':
      return 'the load went down';
    case 'easier_variant':
      return 'an easier variant took its place';
    case 'none':
      return withLoad ? `${target} became ${dose}` : `${target} stayed at ${dose}`;
  }
}

/** What a session did to a lift at the time: "22 of 30 reps, so the target became 3 rounds of 9." */
export function explainLift(lift: DecidedLift, report: Report, { unit }: Profile): string {
  return capitalize(`${evidenceFor(lift, report)}, so ${describeStep(lift, unit)}.`);
}

export const NOTHING_JUDGED = 'No planned lift was trained, so your targets stay as they are.';

/** The reason for a session's decision, which stays true whatever happens afterwards. */
export function explainSession(report: Report, coach: CoachState): string {
  const { unit } = coach.profile;
  const lift = leadingLift(report);
  if (!lift) return NOTHING_JUDGED;
  return `${liftName(coach, lift.liftId)}: ${evidenceFor(lift, report)}, so ${describeStep(lift, unit)}.`;
}
