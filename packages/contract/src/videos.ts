import {
  countReps,
  EXERCISE_IDS,
  EXERCISES,
  scoreReps,
  type ExerciseId,
  type Trace,
} from '@rung/domain';
import { z } from 'zod';
import type { Route } from './route.ts';
import { id } from './values.ts';

export const MAX_CLIP = { megabytes: 400, seconds: 120 };

const analysedRep = z.object({
  startMs: z.number(),
  finishMs: z.number(),
  /** Only a subscriber gets it. */
  form: z.object({ score: z.int(), cause: z.string(), cue: z.string() }).nullable(),
});

const analysis = z.discriminatedUnion('status', [
  z.object({ status: z.literal('working'), share: z.number() }),
  z.object({ status: z.literal('failed'), message: z.string() }),
  z.object({ status: z.literal('done'), reps: z.array(analysedRep) }),
]);

export type AnalysedRep = z.output<typeof analysedRep>;
export type Analysis = z.output<typeof analysis>;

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

export const videoRoutes = {
  uploadVideo: {
    summary: 'Upload the clip of one set, to be analysed',
    method: 'POST',
    path: '/videos',
    takesFile: true,
    input: z.object({
      sessionId: id,
      exerciseId: z.enum(
        EXERCISE_IDS.filter(exerciseId => EXERCISES[exerciseId].counter),
        'Not an exercise that a camera can count',
      ),
    }),
    reply: z.object({ id }),
  },
  getAnalysis: {
    summary: 'The progress or the result of an analysis',
    method: 'GET',
    path: '/videos/:id/analysis',
    input: z.object({ id }),
    reply: analysis,
  },
} as const satisfies Record<string, Route>;
