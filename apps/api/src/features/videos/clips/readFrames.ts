import type { Picture } from '@rung/domain';
import type { Pixels } from '@rung/pose';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { clipInput, FIRST_VIDEO } from './clipInput.ts';

/** A brisk swing takes 1.3 s, so it gets 13 frames. */
const FRAMES_PER_SECOND = 10;

/** Yields the same array each time, refilled. */
async function* inPiecesOf(
  length: number,
  chunks: AsyncIterable<Buffer>,
): AsyncGenerator<Uint8Array> {
  const piece = new Uint8Array(length);
  let filled = 0;
  for await (const chunk of chunks) {
    let taken = 0;
    while (taken < chunk.length) {
      const copied = chunk.copy(piece, filled, taken);
      taken += copied;
      filled = (filled + copied) % length;
      if (filled === 0) yield piece;
    }
  }
}

/** Upright frames at a steady rate. FFmpeg waits for the reader, so frames never pile up. */
export async function* readFrames(
  path: string,
  { width, height }: Picture,
): AsyncGenerator<{ t: number; pixels: Pixels }> {
  const filters = [
    // Rounding up gives each instant the frame that a player shows then.
    `fps=${FRAMES_PER_SECOND}:start_time=0:round=up`,
    `scale=${width}:${height}:flags=area`,
    'format=rgb24',
  ];
  const output = ['-map', `0:${FIRST_VIDEO}`, '-vf', filters.join(), '-f', 'rawvideo', 'pipe:1'];
  const ffmpeg = spawn('ffmpeg', [...clipInput(path), ...output], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(ffmpeg, 'close');

  let count = 0;
  for await (const bytes of inPiecesOf(width * height * 3, ffmpeg.stdout)) {
    yield {
      t: Math.round((count++ * 1000) / FRAMES_PER_SECOND),
      pixels: { width, height, bytes, bytesPerRow: width * 3, channels: 'rgb' },
    };
  }
  await closed;
  if (ffmpeg.exitCode !== 0) throw new Error(`FFmpeg could not decode ${path}.`);
}
