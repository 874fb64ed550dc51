import { exerciseOf, liftName, liftOf, lowerCaseName, movementsOf } from '@rung/domain';
import { compose, listOf } from '../words.ts';
import type { Answerer } from './question.ts';

const BREATHING =
  'Breathe in and brace before the hard part of a rep, and breathe out as you pass it. In a hold or a carry, keep taking short breaths.';

export const answerTechnique: Answerer = ({ liftIds: [liftId], text }, { coach }) => {
  if (/\bbreath/.test(text)) return compose([BREATHING]);
  if (!liftId) {
    return compose(['Name a lift and I will give you its set-up, cues and common fault.']);
  }

  const lift = liftOf(liftId);
  if (lift.pattern === 'complex') {
    const movements = movementsOf(liftId);
    return compose(
      [
        `${liftName(coach, liftId)} is the ${listOf(movements.map(id => lowerCaseName(coach, id)))}, without putting the bell down.`,
      ],
      movements.map(id => exerciseOf(id).cues[0]),
    );
  }
  return compose(
    [`${liftName(coach, liftId)}: ${lift.setUp}`, ...lift.cues],
    [`The common fault: ${lift.fault}`],
  );
};
