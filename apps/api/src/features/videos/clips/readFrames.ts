import type { Picture } from '@rung/domain';
import type { Pixels } from '@rung/pose';
import { execa } from 'execa';
import { clipInput, FIRST_VIDEO } from './clipInput.ts';

/** A brisk swing takes 1.3 s, so it gets 15 frames. */
const FRAMES_PER_SECOND = 12;

/** A lifter half as tall as a landscape picture still fills the landmark model's input. */
const LONG_SIDE = 640;

export function scaledForModel({ width, height }: Picture): Picture {
  const scale = LONG_SIDE / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Upright frames at a steady rate. FFmpeg waits for the reader, so frames never pile up. */
export async function* readFrames(
  path: string,
  { width, height }: Picture,
): AsyncGenerator<{ t: number; pixels: Pixels }> {
  // Rounding up gives each instant the frame that a player shows then.
  const filters = `fps=${FRAMES_PER_SECOND}:start_time=0:round=up,scale=${width}:${height}:flags=area`;
  const ffmpeg = execa({
    stdin: 'ignore',
    encoding: 'buffer',
    buffer: { stdout: false },
  })`ffmpeg ${clipInput(path)} -map 0:${FIRST_VIDEO} -vf ${filters} -pix_fmt rgb24 -f rawvideo pipe:1`;

  const frameBytes = width * height * 3;
  let unread = Buffer.alloc(0);
  let count = 0;
  for await (const chunk of ffmpeg) {
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= frameBytes) {
      const t = Math.round((count++ * 1000) / FRAMES_PER_SECOND);
      yield { t, pixels: { width, height, rgb: unread.subarray(0, frameBytes) } };
      unread = unread.subarray(frameBytes);
    }
  }
}
