import type { Picture, PoseFrame, Trace } from '@rung/domain';
import { execaNode } from 'execa';
import { constants, getPriority, setPriority } from 'node:os';
import { z } from 'zod';
import { probeClip } from './probeClip.ts';

const TRACER = new URL('./tracerProcess.ts', import.meta.url);
export const TRACE_TIMEOUT_MS = 15 * 60_000;

/** A higher number yields more, and only root may give a child a lower one than its own. */
const PRIORITY = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);

/** Frames are fitted into this. In less, a lifter a third of the picture's height is misread. */
const BOX = { width: 960, height: 640 };

/** Four decimals are finer than a pixel, and make a trace a third of the size. */
const rounded = z.number().transform(value => Number(value.toFixed(4)));

const tracedFrame = z.object({
  t: z.number(),
  keypoints: z.array(z.tuple([rounded, rounded, rounded])),
});

function scaledForModel({ width, height }: Picture): Picture {
  const scale = Math.min(BOX.width / width, BOX.height / height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** The models run in a process of their own at low priority, so that requests come first. */
export async function traceClip(
  path: string,
  onProgress: (share: number) => unknown,
): Promise<Trace> {
  const clip = await probeClip(path);
  const { width, height } = scaledForModel(clip);

  const tracer = execaNode(TRACER, [path, String(width), String(height)], {
    nodeOptions: ['--import', import.meta.resolve('tsx')],
    ipc: true,
    timeout: TRACE_TIMEOUT_MS,
  });
  if (tracer.pid) setPriority(tracer.pid, PRIORITY);

  const frames: PoseFrame[] = [];
  for await (const message of tracer.getEachMessage()) {
    const frame = tracedFrame.parse(message);
    frames.push(frame);
    if (clip.durationMs !== null && frame.t < clip.durationMs) {
      await onProgress(frame.t / clip.durationMs);
    }
  }
  await onProgress(1);
  return { width, height, frames };
}
