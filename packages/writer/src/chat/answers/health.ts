import { capitalize, hasSchedule, loadsAnyOf, nameInSentence } from '@rung/domain';
import { PAIN_ADVICE } from '../../adaptation.ts';
import { todaysPlan } from '../../training.ts';
import { compose, listLifts } from '../../words.ts';
import type { HealthTopic } from '../topics/health.ts';
import { liftsAskedAbout, type Answerer, type Reply } from './reply.ts';

export const WHEN_TO_CALL =
  'Call emergency services at once for chest pain or pressure, fainting, breathlessness at rest, a sudden severe headache, or numbness or weakness on one side.';

export const EMERGENCY_REPLY: Reply = compose(
  ['Stop, and call emergency services now.'],
  [
    'What you describe can be a sign of something serious, even if it has passed. Sit or lie down, have someone stay with you, and do not drive yourself. Do not train again until a doctor has cleared you.',
  ],
);

const answerPain: Answerer = (query, training) => {
  const { coach } = training;
  const { area } = query;
  const place = area ? `your ${area.replace('-', ' ')}` : 'where it hurts';
  const areas = area ? [area] : [];
  const askedIds = liftsAskedAbout(query, coach);
  const named = askedIds.map(liftId => {
    const name = capitalize(nameInSentence(coach, liftId));
    return loadsAnyOf(liftId, areas)
      ? `${name} loads ${place}, so leave it out while that hurts.`
      : `${name} is fine only if it causes no pain.`;
  });
  const targets = hasSchedule(coach) ? todaysPlan(training).targets : [];
  const loading = targets.map(({ liftId }) => liftId).filter(liftId => loadsAnyOf(liftId, areas));
  const others = loading.filter(liftId => !askedIds.includes(liftId));
  const loads = others.length < loading.length ? 'also loads' : 'loads';

  return {
    ...compose(
      ['Do not train through pain. I cannot tell what is causing it.', PAIN_ADVICE],
      [
        ...named,
        others.length > 0 && `Your next session ${loads} ${place} in ${listLifts(coach, others)}.`,
        `Adapt today takes out the lifts that load ${place}, and offers safe ones in their place.`,
      ],
    ),
    leadsToAdapting: true,
  };
};

function adapting(...paragraphs: string[]): Answerer {
  return () => ({ ...compose(...paragraphs.map(text => [text])), leadsToAdapting: true });
}

export const HEALTH_ANSWERERS: Record<HealthTopic, Answerer> = {
  emergency: () => EMERGENCY_REPLY,
  dizziness: () =>
    compose(
      [
        'Stop for today. Put the bell down, sit or lie down, and drink some water. I cannot tell what is causing that, so see a doctor before you train again if it lasts or comes back.',
      ],
      [WHEN_TO_CALL],
    ),
  injury: () =>
    compose(
      [
        'Stop training, and have that examined by a doctor or a physiotherapist before you load it again. I cannot tell what is causing it. Go today if it is badly swollen, out of shape or numb, or cannot take weight.',
      ],
      [WHEN_TO_CALL],
    ),
  condition: () =>
    compose([
      'Ask your doctor before you train with that, and follow what they say over any target of mine. I cannot advise on a medical condition, a pregnancy or a medicine, and your plan does not allow for one.',
    ]),
  torn_hands: adapting(
    'Keep torn or blistered skin clean and covered, and leave out swings, cleans and snatches until it has closed. See a doctor if it turns red or hot.',
    'To prevent it, hook the handle in your fingers rather than your palm, grip loosely, and file calluses flat. Adapt today can spare your hands.',
  ),
  pain: answerPain,
  soreness: adapting(
    'Dull soreness in the muscles for a day or two is common after new or harder work. If it is mild and eases as you warm up, you can train. If it changes how you move, rest, or let Adapt today spare the area.',
    `I cannot tell what is causing it. ${PAIN_ADVICE}`,
  ),
};
