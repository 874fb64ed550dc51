import type { ExerciseId } from '../catalogue/ids.ts';
import { EXERCISES } from '../catalogue/lifts.ts';
import { countReps } from './counter.ts';
import { scoreReps } from './form/score.ts';
import type { Trace } from './pose.ts';

export type AnalysedRep = {
  startMs: number;
  finishMs: number;
  /** Only a subscriber gets it. */
  form: { score: number; cause: string; cue: string } | null;
};

/** What has come of a filmed set so far. */
export type Analysis =
  | { status: 'working'; share: number }
  | { status: 'failed'; message: string }
  | { status: 'done'; reps: AnalysedRep[] };

export function analysisOf(exerciseId: ExerciseId, trace: Trace): Analysis {
  const { counter } = EXERCISES[exerciseId];
  if (trace.frames.every(({ keypoints }) => keypoints.length === 0)) {
    return {
      status: 'failed',
      message: 'Nobody can be seen in this clip. Film your whole body, in good light.',
    };
  }
  const reps = counter ? countReps(counter, trace) : [];
  if (!counter || reps.length === 0) {
    return {
      status: 'failed',
      message:
        'No full rep of this lift can be seen. Film from the side, with head and feet in view.',
    };
  }
  const scores = scoreReps(counter, reps);
  return {
    status: 'done',
    reps: reps.map(({ startMs, finishMs }, index) => ({
      startMs,
      finishMs,
      form: scores[index] ?? null,
    })),
  };
}

export function withoutForm(result: Analysis): Analysis {
  return result.status === 'done'
    ? { ...result, reps: result.reps.map(rep => ({ ...rep, form: null })) }
    : result;
}
