import { ApiError } from '@rung/contract';
import { rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { FIRST_VIDEO } from './clipInput.ts';
import { probeClip, type ClipFacts } from './probeClip.ts';
import { notVideoError, runOnClip } from './runOnClip.ts';

/** Those that an MP4 can hold and a phone can play. */
const CODECS = ['h264', 'hevc', 'vp9', 'av1', 'mpeg4'];
const SIDE = { min: 120, max: 4096 };
const MIN_DURATION_MS = 1000;

function checkPicture({ codec, width, height }: ClipFacts): void {
  if (!CODECS.includes(codec)) throw notVideoError();
  if (Math.min(width, height) < SIDE.min) {
    throw new ApiError(
      422,
      'That clip’s picture is too small to see you in. Film in 480p or more.',
    );
  }
  if (Math.max(width, height) > SIDE.max) {
    throw new ApiError(422, 'That clip’s picture is too large. Film in 4K or less.');
  }
}

function checkedDuration({ durationMs }: ClipFacts, maxSeconds: number): number {
  if (durationMs === null || durationMs < MIN_DURATION_MS) {
    throw new ApiError(422, 'That clip is too short. Film the whole set.');
  }
  // A camera told to stop at the limit overshoots it by a few frames.
  if (Math.round(durationMs / 1000) > maxSeconds) {
    throw new ApiError(422, `That clip is longer than ${maxSeconds} seconds. Trim it to one set.`);
  }
  return durationMs;
}

/** Rotation is no metadata to FFmpeg, so it stays. */
async function copyPicture(
  from: string,
  to: string,
  codec: string,
  seconds: number,
): Promise<void> {
  const options = [
    ['-map', `0:${FIRST_VIDEO}`, '-codec', 'copy', '-t', String(seconds)],
    ['-map_metadata', '-1', '-map_chapters', '-1'],
    // An iPhone plays HEVC only under this tag.
    codec === 'hevc' ? ['-tag:v', 'hvc1'] : [],
    ['-movflags', '+faststart', '-f', 'mp4', '-y', `file:${resolve(to)}`],
  ].flat();
  await runOnClip('ffmpeg', from, options);
}

/** Copies an upload's picture into an MP4 without its sound, location or other metadata. */
export async function cleanClip(
  uploadPath: string,
  cleanPath: string,
  maxSeconds: number,
): Promise<{ durationMs: number }> {
  const upload = await probeClip(uploadPath);
  checkPicture(upload);

  // Storage that cannot be written fails here, so that the clip is not blamed for it.
  await writeFile(cleanPath, '');
  try {
    await copyPicture(uploadPath, cleanPath, upload.codec, maxSeconds + 1);
    // An upload may state a wrong length or none, so it is the copy that is measured.
    return { durationMs: checkedDuration(await probeClip(cleanPath), maxSeconds) };
  } catch (error) {
    await rm(cleanPath, { force: true });
    throw error;
  }
}
