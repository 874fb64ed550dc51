import { EXERCISE_IDS, EXERCISES, type Analysis, type ExerciseId } from '@rung/domain';
import { z } from 'zod';
import type { Route } from './route.ts';
import { id } from './values.ts';

const COUNTABLE_IDS: ExerciseId[] = EXERCISE_IDS.filter(
  exerciseId => EXERCISES[exerciseId].counter,
);

export const MAX_CLIP = { megabytes: 400, seconds: 120 };

const analysedRep = z.object({
  startMs: z.number(),
  finishMs: z.number(),
  form: z.object({ score: z.int(), cause: z.string(), cue: z.string() }).nullable(),
});

const analysis = z.discriminatedUnion('status', [
  z.object({ status: z.literal('working'), share: z.number() }),
  z.object({ status: z.literal('failed'), message: z.string() }),
  z.object({
    status: z.literal('done'),
    reps: z.array(analysedRep),
    warning: z.string().optional(),
  }),
]) satisfies z.ZodType<Analysis>;

export const videoRoutes = {
  uploadVideo: {
    summary: 'Upload the clip of one set, to be analysed',
    method: 'POST',
    path: '/videos',
    takesFile: true,
    input: z.object({
      sessionId: id,
      exerciseId: z.enum(COUNTABLE_IDS, 'Not an exercise that a camera can count'),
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
  getVideo: {
    summary: 'The size of a video’s clip, which is null if the clip is not kept',
    method: 'GET',
    path: '/videos/:id',
    input: z.object({ id }),
    reply: z.object({ clipBytes: z.int().nullable() }),
  },
  downloadClip: {
    summary: 'Download a video’s clip, without its sound and location',
    method: 'GET',
    path: '/videos/:id/clip',
    givesFile: true,
    input: z.object({ id }),
    reply: z.unknown(),
  },
} as const satisfies Record<string, Route>;
