import { pathOf, routes } from '@rung/contract';
import { bringInLifter } from '@test/fakes/lifter';
import type { FakePhone } from '@test/fakes/phone';
import threeSquats from '@test/fixtures/clips/three-squats.mp4';
import { Asset } from 'expo-asset';
import { readReply } from '@/data/remote/client';
import { NetworkError } from '@/ports/api';

function failToConnect(error: unknown): never {
  throw new NetworkError(error);
}

/** Has the preview's camera watch a figure do each prescribed set, and film a mannequin's squats. */
export function feedSampleVideo(phone: FakePhone, apiUrl: string): void {
  const { clips } = phone;
  bringInLifter(phone);

  clips.clip = { uri: Asset.fromModule(threeSquats).uri };
  clips.upload = async ({ clip, set, token, signal }) => {
    const video = await fetch(clip.uri).catch(failToConnect);
    const response = await fetch(
      `${apiUrl}${routes.uploadVideo.path}?${new URLSearchParams(set).toString()}`,
      {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'video/mp4' },
        body: await video.blob(),
        signal,
      },
    ).catch(failToConnect);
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
