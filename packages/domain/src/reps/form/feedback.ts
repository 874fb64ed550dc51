import type { CountedMovement } from '../../catalogue/lift.ts';
import { sum } from '../../numbers.ts';
import type { Rep } from '../rep.ts';
import { NAMED_LOSS, pointsLost, type FormCheck } from './check.ts';
import { FORM_CHECKS } from './checks.ts';
import { nameReps } from './nameReps.ts';

export type SetFeedback = { praise: string; cue: string };

type Verdict = { check: FormCheck; wasSeen: boolean; faultyReps: number[]; lost: number };

function verdictOf(check: FormCheck, reps: readonly Rep[]): Verdict {
  const losses = reps.map(rep => pointsLost(check, rep, reps));
  const faults = losses
    .map((lost, index) => ({ number: index + 1, lost: lost ?? 0 }))
    .filter(({ lost }) => lost >= NAMED_LOSS);
  return {
    check,
    wasSeen: losses.some(lost => lost !== null),
    faultyReps: faults.map(({ number }) => number),
    lost: sum(faults.map(({ lost }) => lost)),
  };
}

/** One thing done well and one cue. Null for a set without reps. */
export function feedbackOnSet(movement: CountedMovement, reps: readonly Rep[]): SetFeedback | null {
  if (reps.length === 0) return null;
  const verdicts = FORM_CHECKS[movement].map(check => verdictOf(check, reps));
  const best = verdicts.find(({ wasSeen, lost }) => wasSeen && lost === 0);
  const [worst] = verdicts.filter(({ lost }) => lost > 0).sort((a, b) => b.lost - a.lost);
  return {
    praise: best?.check.praise ?? 'You saw the set through.',
    cue: worst
      ? `${nameReps(worst.faultyReps, reps.length)} ${worst.check.finding}, so ${worst.check.advice}.`
      : 'Nothing to fix from this view, so keep it the same.',
  };
}
