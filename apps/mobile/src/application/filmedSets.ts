import { routes } from '@rung/contract';
import type { Analysis } from '@rung/domain';
import type { Clip, Transfer } from '@/ports/clips';
import type { VideoKey } from '@/types/video';
import { callApi, withToken } from './callApi';
import type { UserContext } from './context';

export function cachedAnalysis(
  { storage }: UserContext,
  { sessionId, videoId }: VideoKey,
): Analysis | undefined {
  return storage.get(`analyses/${sessionId}`)?.[videoId];
}

export async function fetchAnalysis(
  context: UserContext,
  { sessionId, videoId }: VideoKey,
): Promise<Analysis> {
  const analysis = await callApi(context, routes.getAnalysis, { id: videoId });
  if (analysis.status === 'done') {
    const key = `analyses/${sessionId}` as const;
    context.storage.set(key, { ...context.storage.get(key), [videoId]: analysis });
  }
  return analysis;
}

export function findClip({ services, userId }: UserContext, video: VideoKey): Clip | null {
  return services.clips.find({ ...video, userId });
}

export function downloadClip(
  context: UserContext,
  video: VideoKey,
  transfer: Transfer,
): Promise<void> {
  const { services, userId } = context;
  return withToken(context, token =>
    services.clips.download({ ...video, userId }, token, transfer),
  );
}

/** For a session that was deleted. */
export function removeVideosOf(
  { services, storage, userId }: UserContext,
  sessionId: string,
): void {
  storage.remove(`analyses/${sessionId}`);
  try {
    services.clips.removeOfSession(userId, sessionId);
  } catch (error) {
    // A file that will not go must not stop the sync.
    services.reportError(error);
  }
}
