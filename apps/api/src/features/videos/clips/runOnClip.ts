import { execa, ExecaError } from 'execa';
import { clipInput } from './clipInput.ts';

const TIMEOUT_MS = 30_000;

/** What the tool printed, or null when it rejected the clip. A missing or stuck tool throws. */
export async function runOnClip(
  tool: 'ffmpeg' | 'ffprobe',
  path: string,
  options: string[],
): Promise<string | null> {
  try {
    const { stdout } = await execa(tool, [...clipInput(path), ...options], {
      stdin: 'ignore',
      timeout: TIMEOUT_MS,
    });
    return stdout;
  } catch (error) {
    if (error instanceof ExecaError && error.exitCode !== undefined && !error.timedOut) return null;
    throw error;
  }
}
