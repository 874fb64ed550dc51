import type { PoseFrame, Trace } from '@rung/domain';
import { execaNode } from 'execa';
import { constants, setPriority } from 'node:os';
import { probeClip } from './probeClip.ts';
import { scaledForModel } from './readFrames.ts';
import { tracedFrame } from './tracerMessages.ts';

const TRACER = new URL('./tracerProcess.ts', import.meta.url);
const TIMEOUT_MS = 15 * 60_000;

/** The models run in a process of their own at low priority, so that requests come first. */
export async function traceClip(path: string, onProgress: (share: number) => void): Promise<Trace> {
  const clip = await probeClip(path);
  if (!clip) throw new Error(`${path} holds no video.`);
  const picture = scaledForModel(clip);

  const tracer = execaNode(TRACER, {
    nodeOptions: ['--import', import.meta.resolve('tsx')],
    ipcInput: { path, picture },
    timeout: TIMEOUT_MS,
  });
  if (tracer.pid) setPriority(tracer.pid, constants.priority.PRIORITY_BELOW_NORMAL);

  const frames: PoseFrame[] = [];
  for await (const message of tracer.getEachMessage()) {
    const frame = tracedFrame.parse(message);
    frames.push(frame);
    if (frame.t < clip.durationMs) onProgress(frame.t / clip.durationMs);
  }
  await tracer;
  onProgress(1);
  return { ...picture, frames };
}
