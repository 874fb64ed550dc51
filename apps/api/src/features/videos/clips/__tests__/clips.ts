import { execa } from 'execa';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** 360 by 640, 6.5 s, 24 frames a second. */
export const THREE_SQUATS = fileURLToPath(
  new URL('../../../../../../../test/fixtures/clips/three-squats.mp4', import.meta.url),
);

const folder = mkdtempSync(join(tmpdir(), 'rung-clips-'));
process.once('exit', () => rmSync(folder, { recursive: true }));

export const scratch = name => join(folder, name);

/** Makes a file from a clip with FFmpeg. `options` is split at white space. */
export async function derive(name, options, source = THREE_SQUATS) {
  await execa`ffmpeg -y -loglevel error -i ${source} ${options.split(/\s+/)} -preset ultrafast ${scratch(name)}`;
  return scratch(name);
}

/** Stored on its side with a note to turn it, as a phone stores a portrait clip. */
export async function sideways() {
  const lying = await derive('lying.mp4', '-t 1.5 -vf transpose=clock');
  const path = scratch('sideways.mov');
  // FFmpeg 6 brought this option, and later versions ignore the tag that did its job before.
  const { failed } = await execa({
    reject: false,
  })`ffmpeg -y -display_rotation 90 -i ${lying} -c copy ${path}`;
  return failed ? derive('sideways.mov', '-c copy -metadata:s:v rotate=90', lying) : path;
}
