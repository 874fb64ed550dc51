import { mean, type AnalysedRep } from '@rung/domain';

export function secondsOf({ startMs, finishMs }: AnalysedRep): number {
  return (finishMs - startMs) / 1000;
}

/** Null for a free user's reps. */
export function formScoresOf(reps: AnalysedRep[]): number[] | null {
  const scores = reps.flatMap(({ form }) => form?.score ?? []);
  return scores.length > 0 ? scores : null;
}

export function meanScoreOf(scores: number[]): number {
  return Math.round(mean(scores) ?? 0);
}

/** The first rep with the lowest score. Reps that all score the same have no weakest. */
export function weakestIndexOf(scores: number[]): number | null {
  const lowest = Math.min(...scores);
  return lowest < Math.max(...scores) ? scores.indexOf(lowest) : null;
}
