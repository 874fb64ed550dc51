import { apiErrors, routes } from '@rung/contract';
import { analysisOf, EXERCISES, withoutForm } from '@rung/domain';
import { TRACES } from '@test/fakes/traces';
import { v4 as randomId } from 'uuid';
import { handle, type Handler } from './handler';
import { isSubscriber } from './store';

/** The stand-in looks at no clip. It answers with a recorded set of the same movement. */
export const videoHandlers: Handler[] = [
  handle(routes.uploadVideo, ({ exerciseId }, member) => {
    const id = randomId();
    member.videos.set(id, exerciseId);
    return { id };
  }),

  handle(routes.getAnalysis, ({ id }, member) => {
    const exerciseId = member.videos.get(id);
    const movement = exerciseId && EXERCISES[exerciseId].counter;
    if (!exerciseId || !movement) throw apiErrors.notFound('video');
    const analysis = analysisOf(exerciseId, TRACES[movement]);
    return isSubscriber(member) ? analysis : withoutForm(analysis);
  }),
];
