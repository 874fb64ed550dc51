import { loadModels } from './models.ts';
import { createPoseFinder } from './poseFinder.ts';
import { readFrames } from './readFrames.ts';

const [path, width, height] = process.argv.slice(2);
if (!path || !process.send) throw new Error('Only traceClip starts this process.');

const picture = { width: Number(width), height: Number(height) };
const findPose = createPoseFinder(await loadModels());

// Sending fails once the parent has gone, which ends this process and with it FFmpeg.
for await (const { t, pixels } of readFrames(path, picture)) {
  process.send({ t, keypoints: await findPose(pixels, t) });
}
