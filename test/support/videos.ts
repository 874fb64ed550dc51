import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { anId } from './builders';

export function uploadClip(
  user,
  sessionId = anId(),
  clip = readFileSync('test/fixtures/clips/three-squats.mp4'),
) {
  return user.sendRaw(
    'POST',
    `/videos?sessionId=${sessionId}&exerciseId=goblet-squat`,
    clip,
    'video/mp4',
  );
}

/** Polls as the app does, until the analysis has ended. */
export async function waitForAnalysis(user, id, triesLeft = 600) {
  const { body } = await user.get(`/videos/${id}/analysis`);
  if (body.status !== 'working' || triesLeft === 0) return body;
  await setTimeout(200);
  return waitForAnalysis(user, id, triesLeft - 1);
}
