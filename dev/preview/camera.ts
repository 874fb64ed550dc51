import { pathOf, routes } from '@rung/contract';
import type { FakePhone } from '@test/fakes/phone';
import { TRACES } from '@test/fakes/traces';
import threeSquats from '@test/fixtures/clips/three-squats.mp4';
import { Asset } from 'expo-asset';
import { readReply } from '@/data/remote/client';

const FRAME_MS = 66;

/** Has the preview's camera watch a recorded set of squats over and over, and film a mannequin's. */
export function feedSampleVideo({ camera, clips }: FakePhone, apiUrl: string): void {
  const { frames } = TRACES.squat;
  let frameIndex = 0;
  setInterval(() => {
    frameIndex = (frameIndex + 1) % frames.length;
    camera.show(TRACES.squat, [{ t: Date.now(), keypoints: frames[frameIndex]?.keypoints ?? [] }]);
  }, FRAME_MS);

  clips.clip = { uri: Asset.fromModule(threeSquats).uri };
  clips.upload = async ({ clip, set, token, signal }) => {
    const video = await fetch(clip.uri);
    const response = await fetch(
      `${apiUrl}${routes.uploadVideo.path}?${new URLSearchParams(set).toString()}`,
      {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'video/mp4' },
        body: await video.blob(),
        signal,
      },
    );
    return readReply(routes.uploadVideo, response.status, await response.text());
  };
  clips.download = async (key, token, { signal }) => {
    const response = await fetch(apiUrl + pathOf(routes.downloadClip, { id: key.videoId }), {
      headers: { Authorization: `Bearer ${token}` },
      signal,
    });
    if (!response.ok) throw new Error(`The API answered with status ${response.status}.`);
    await clips.keep(key, { uri: URL.createObjectURL(await response.blob()) });
  };
}
