import { pathOf, routes } from '@rung/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { readReply } from '@/data/remote/client';
import { NetworkError } from '@/ports/api';
import type { Clip, ClipKey, Clips } from '@/ports/clips';
import { ClipRecorder } from './ClipRecorder';

/** In the cache, which the system clears when it needs the room, and never backs up. */
function folderOf(...ids: string[]): Directory {
  return new Directory(Paths.cache, 'clips', ...ids);
}

/**
 * The camera and the picker both hand over a file in our own cache, so it is ours to move. It keeps
 * its name in a folder of its own, because iOS goes by the extension to play it.
 */
async function keep({ userId, sessionId, videoId }: ClipKey, { uri }: Clip): Promise<void> {
  const folder = folderOf(userId, sessionId, videoId);
  folder.create({ intermediates: true, idempotent: true });
  await new File(uri).move(folder);
}

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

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

    keep,

    async download(key, token, { signal, onProgress }) {
      // Android writes as it downloads, so a file is kept only once it is whole.
      const unfinished = new File(Paths.cache, 'rung-clip.mp4');
      const url = apiUrl + pathOf(routes.downloadClip, { id: key.videoId });
      await File.downloadFileAsync(url, unfinished, {
        headers: { Authorization: `Bearer ${token}` },
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
      await keep(key, { uri: unfinished.uri });
    },

    find({ userId, sessionId, videoId }) {
      const folder = folderOf(userId, sessionId, videoId);
      const [file] = folder.exists ? folder.list() : [];
      return file ? { uri: file.uri } : null;
    },

    removeOfSession: (userId, sessionId) => remove(folderOf(userId, sessionId)),
    removeOfUser: userId => remove(folderOf(userId)),
  };
}
