import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { anId } from './builders';

const THREE_SQUATS = 'test/fixtures/clips/three-squats.mp4';

export const aClipOfThreeSquats = () => readFileSync(THREE_SQUATS);

/** Three good squats, and straight after them a fourth at twice the speed that stops a little high. */
export function aClipEndingInPoorSquat() {
  const filters = [
    "select='lt(t,6.1)+between(t,7,7.56)+between(t,7.94,9)'",
    "setpts='if(lt(T,6.1),T,6.1+(T-7)/2)/TB'",
    'fps=24',
    'tpad=stop_mode=clone:stop_duration=0.5',
  ];
  const options = [
    ['-v', 'error', '-stream_loop', '1', '-i', THREE_SQUATS],
    ['-vf', filters.join(), '-t', '7.5', '-preset', 'ultrafast'],
    ['-movflags', 'frag_keyframe+empty_moov', '-f', 'mp4', '-'],
  ];
  return execFileSync('ffmpeg', options.flat());
}

export function uploadClip(user, sessionId = anId(), clip = aClipOfThreeSquats()) {
  return user.sendRaw(
    'POST',
    `/videos?sessionId=${sessionId}&exerciseId=goblet-squat`,
    clip,
    'video/mp4',
  );
}

/** Polls as the app does. The pose model yields to all other work, so on a busy machine it takes minutes. */
export async function waitForAnalysis(user, id, triesLeft = 4500) {
  const { body } = await user.get(`/videos/${id}/analysis`);
  if (body.status !== 'working' || triesLeft === 0) return body;
  await setTimeout(200);
  return waitForAnalysis(user, id, triesLeft - 1);
}
