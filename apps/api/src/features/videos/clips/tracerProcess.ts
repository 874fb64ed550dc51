import { getOneMessage, sendMessage } from 'execa';
import { loadModels } from './models.ts';
import { createPoseFinder } from './poseFinder.ts';
import { readFrames } from './readFrames.ts';
import { tracerJob } from './tracerMessages.ts';

const { path, picture } = tracerJob.parse(await getOneMessage());
const findPose = createPoseFinder(await loadModels());

// Sending fails once the parent has gone, which ends this process and its FFmpeg too.
for await (const { t, pixels } of readFrames(path, picture)) {
  await sendMessage({ t, keypoints: await findPose(pixels, t) });
}
