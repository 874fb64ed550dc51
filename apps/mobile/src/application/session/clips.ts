import { ApiError, MAX_CLIP } from '@rung/contract';
import type { ExerciseId } from '@rung/domain';
import { t } from '@/i18n';
import type { Upload } from '@/ports/clips';
import { withToken } from '../callApi';
import type { UserContext } from '../context';
import { requireOpen } from './open';

/** Returns the id of the video. A clip that the API would refuse is not sent at all. */
export async function uploadClip(
  context: UserContext,
  exerciseId: ExerciseId,
  upload: Omit<Upload, 'set' | 'token'>,
): Promise<string> {
  const { bytes = 0, durationMs = 0 } = upload.clip;
  if (bytes > MAX_CLIP.megabytes * 2 ** 20 || durationMs > MAX_CLIP.seconds * 1000) {
    throw new ApiError(413, t('video.tooBig', MAX_CLIP));
  }
  const set = { sessionId: requireOpen(context).session.id, exerciseId };
  const { id } = await withToken(context, token =>
    context.services.clips.upload({ ...upload, set, token }),
  );
  return id;
}
