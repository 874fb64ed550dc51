import { routes } from '@rung/contract';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { readReply } from '@/data/remote/client';
import { NetworkError } from '@/ports/api';
import type { Clips } from '@/ports/clips';
import { ClipRecorder } from './ClipRecorder';

export function createClips(apiUrl: string): Clips {
  return {
    Recorder: ClipRecorder,

    async pick() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'videos',
        shouldDownloadFromNetwork: true,
      });
      const [asset] = assets ?? [];
      return asset
        ? { uri: asset.uri, bytes: asset.fileSize, durationMs: asset.duration ?? undefined }
        : null;
    },

    // Streams from the disk, and is not bound by the 15 s that every other request has.
    async upload({ clip, set, token, signal, onProgress }) {
      const { status, body } = await new File(clip.uri)
        .upload(`${apiUrl}${routes.uploadVideo.path}?${new URLSearchParams(set).toString()}`, {
          headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' },
          // A background session would wait for a network, and uploads are never queued.
          sessionType: 'foreground',
          signal,
          onProgress: ({ bytesSent, totalBytes }) =>
            onProgress(bytesSent / Math.max(1, totalBytes)),
        })
        .catch((error: unknown) => {
          throw signal.aborted ? error : new NetworkError(error);
        });
      return readReply(routes.uploadVideo, status, body);
    },
  };
}
