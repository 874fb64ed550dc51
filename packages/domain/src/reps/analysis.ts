import type { ExerciseId } from '../catalogue/ids.ts';
import type { CountedMovement } from '../catalogue/lift.ts';
import { exerciseOf } from '../catalogue/lifts.ts';
import { countReps } from './counter.ts';
import { scoreReps } from './form/score.ts';
import type { Trace } from './pose.ts';
import type { Rep } from './rep.ts';
import { viewProblemIn, type ViewProblem } from './view.ts';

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
  /** `warning` says why reps may be missing. */
  | { status: 'done'; reps: AnalysedRep[]; warning?: string };

const WARNINGS: Record<ViewProblem, string> = {
  nobody: 'You were out of sight for part of the set, so check the count.',
  head_out: 'Your head left the picture, so check the count. Step back next time.',
  feet_out: 'Your feet left the picture, so check the count. Step back next time.',
  no_room_overhead: 'Your hands left the picture, so check the count. Step back next time.',
  arm_hidden: 'Your working arm was hidden, so check the count. Turn toward the phone next time.',
};

/** Rep by rep, so that a few poor ones show, and the walks to and from the phone do not. */
function viewProblemDuring(
  reps: readonly Rep[],
  movement: CountedMovement,
  trace: Trace,
): ViewProblem | null {
  for (const [index, { startMs, finishMs }] of reps.entries()) {
    const fromMs = reps[index - 1]?.finishMs ?? startMs;
    const frames = trace.frames.filter(({ t }) => t >= fromMs && t <= finishMs);
    const problem = viewProblemIn({ ...trace, frames }, { movement, side: null });
    if (problem) return problem;
  }
  return null;
}

export function analysisOf(exerciseId: ExerciseId, trace: Trace): Analysis {
  const { counter } = exerciseOf(exerciseId);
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
        'No full rep of this lift can be seen. Film half side-on, with head, hands and feet in view.',
    };
  }
  const scores = scoreReps(counter, reps);
  const problem = viewProblemDuring(reps, counter, trace);
  return {
    status: 'done',
    reps: reps.map(({ startMs, finishMs }, index) => ({
      startMs,
      finishMs,
      form: scores[index] ?? null,
    })),
    ...(problem && { warning: WARNINGS[problem] }),
  };
}

export function withoutForm(result: Analysis): Analysis {
  return result.status === 'done'
    ? { ...result, reps: result.reps.map(rep => ({ ...rep, form: null })) }
    : result;
}
