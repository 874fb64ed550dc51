import { film } from '@test/fakes/figure';
import { GOBLET, squat, STAND, times } from '@test/fakes/moves';
import { performSet } from '@test/fakes/performSet';
import { aTarget } from '@test/support/builders';
import { changePreferences } from '../../preferences';
import { openSession } from '../../session/__tests__/openSession';
import { changePrescription } from '../../session/open';
import { endWarmUp } from '../../session/warmUp';
import { createHandsFreeContext, seeFrame, startHandsFree, tickHandsFree } from '../runner';

export const FIVE_SQUATS = [...performSet('squat', 5), [2000, STAND]];
export const TWO_OF_THEM = [[1000, GOBLET], ...times(2, squat())];

/** First Bell's first session, or these targets, just as the voice says "Go" for the first set. */
export async function handsFreeSession({ targets, profile } = {}) {
  const session = await openSession('first-bell-3', profile);
  const context = createHandsFreeContext(session.context);
  const say = jest.spyOn(context.services.cues, 'say');
  changePreferences(context, { handsFree: 'camera' });
  if (targets) changePrescription(context, { targets: targets.map(aTarget) });
  endWarmUp(context);

  function tick(seconds) {
    session.wait(seconds);
    tickHandsFree(context);
  }
  function wait(seconds) {
    for (let second = 0; second < seconds; second += 1) tick(1);
  }
  function perform(moves) {
    const trace = film(moves);
    for (const frame of trace.frames) {
      seeFrame(context, { ...frame, t: session.now() }, trace);
      tick(0.05);
    }
  }

  await startHandsFree(context);
  wait(15);
  const said = () => say.mock.calls.map(([words]) => words);
  return { ...session, context, wait, perform, said, sets: () => session.open().session.sets };
}
