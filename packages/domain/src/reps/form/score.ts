import type { CountedMovement } from '../../catalogue/lift.ts';
import { capitalize } from '../../coach/wording.ts';
import { sum } from '../../numbers.ts';
import type { Rep } from '../rep.ts';
import { NAMED_LOSS, pointsLost, type FormCheck } from './check.ts';
import { FORM_CHECKS } from './checks.ts';

export type FormScore = {
  /** A whole number from 0 to 100. */
  score: number;
  cause: string;
  cue: string;
};

function scoreRep(checks: FormCheck[], rep: Rep, set: readonly Rep[]): FormScore {
  const losses = checks.map(check => pointsLost(check, rep, set) ?? 0);
  const score = Math.max(0, Math.round(100 - sum(losses)));
  const greatest = Math.max(...losses);
  const worst = checks[losses.indexOf(greatest)];
  return worst && greatest >= NAMED_LOSS
    ? { score, cause: worst.cause, cue: `${capitalize(worst.advice)}.` }
    : { score, cause: 'Clean rep', cue: 'Keep it the same.' };
}

export function scoreReps(movement: CountedMovement, reps: readonly Rep[]): FormScore[] {
  return reps.map(rep => scoreRep(FORM_CHECKS[movement], rep, reps));
}
