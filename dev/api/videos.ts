import { apiErrors, routes } from '@rung/contract';
import { analysisOf, exerciseOf, withoutForm } from '@rung/domain';
import { TRACES } from '@test/fakes/traces';
import { v4 as randomId } from 'uuid';
import { handle, type Handler } from './handler';
import { isSubscriber } from './database';

/** The stand-in neither looks at a clip nor keeps it. It answers with a recorded set of the same movement. */
export const videoHandlers: Handler[] = [
  handle(routes.uploadVideo, ({ exerciseId }, { user }) => {
    const id = randomId();
    user.videos.set(id, exerciseId);
    return { id };
  }),

  handle(routes.getAnalysis, ({ id }, { user }) => {
    const exerciseId = user.videos.get(id);
    const movement = exerciseId && exerciseOf(exerciseId).counter;
    if (!exerciseId || !movement) throw apiErrors.notFound('video');
    const analysis = analysisOf(exerciseId, TRACES[movement]);
    return isSubscriber(user) ? analysis : withoutForm(analysis);
  }),

  handle(routes.getVideo, ({ id }, { user }) => {
    if (!user.videos.has(id)) throw apiErrors.notFound('video');
    return { clipBytes: null };
  }),

  handle(routes.downloadClip, () => {
    throw apiErrors.notFound('clip');
  }),
];
