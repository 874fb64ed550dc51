import { ApiError } from '@rung/contract';
import { execa, ExecaError } from 'execa';
import { clipInput } from './clipInput.ts';

const TIMEOUT_MS = 30_000;

export function notVideoError(cause?: unknown): ApiError {
  return new ApiError(422, 'That file is not a video we can read. Choose an MP4 or MOV clip.', {
    cause,
  });
}

/** Returns what the tool printed. A tool that is missing or stuck is not blamed on the clip. */
export async function runOnClip(
  tool: 'ffmpeg' | 'ffprobe',
  path: string,
  options: string[],
): Promise<string> {
  try {
    const { stdout } = await execa(tool, [...clipInput(path), ...options], {
      stdin: 'ignore',
      timeout: TIMEOUT_MS,
    });
    return stdout;
  } catch (error) {
    const wasClipRejected =
      error instanceof ExecaError && error.exitCode !== undefined && !error.timedOut;
    throw wasClipRejected ? notVideoError(error) : error;
  }
}
