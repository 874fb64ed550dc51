import { z } from 'zod';

export const tracerJob = z.object({
  path: z.string(),
  picture: z.object({ width: z.number(), height: z.number() }),
});

/** Four decimals are finer than a pixel, and make a trace a third of the size. */
const rounded = z.number().transform(value => Number(value.toFixed(4)));

export const tracedFrame = z.object({
  t: z.number(),
  keypoints: z.array(z.tuple([rounded, rounded, rounded])),
});
