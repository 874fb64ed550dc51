import { ApiError, MAX_CLIP } from '@rung/contract';
import type { ExerciseId } from '@rung/domain';
import { t } from '@/i18n';
import type { Clip, Transfer } from '@/ports/clips';
import type { VideoKey } from '@/types/video';
import { withToken } from '../callApi';
import type { UserContext } from '../context';
import { requireOpen } from './open';

/** A clip that the API would refuse is not sent at all. */
export async function uploadClip(
  context: UserContext,
  exerciseId: ExerciseId,
  clip: Clip,
  transfer: Transfer,
): Promise<VideoKey> {
  const { clips, reportError } = context.services;
  const { bytes = 0, durationMs = 0 } = clip;
  if (bytes > MAX_CLIP.megabytes * 2 ** 20 || durationMs > MAX_CLIP.seconds * 1000) {
    throw new ApiError(413, t('video.tooBig', MAX_CLIP));
  }
  const set = { sessionId: requireOpen(context).session.id, exerciseId };
  const { id } = await withToken(context, token => clips.upload({ ...transfer, clip, set, token }));

  const video = { sessionId: set.sessionId, videoId: id };
  // One that could not be kept can still be downloaded.
  await clips.keep({ ...video, userId: context.userId }, clip).catch(reportError);
  return video;
}
