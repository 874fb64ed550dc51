import type { CountedMovement } from '../../catalogue/lift.ts';
import { higherElbowHeight } from '../posture.ts';
import type { FormCheck } from './check.ts';
import {
  againstOpeningReps,
  elbowBendAtTop,
  fromTheSide,
  handsAtTop,
  hipsAtBottom,
  kneeBendOverLean,
  msSinceLastRep,
  rowingElbowAtTop,
  shallowness,
} from './measures.ts';

const TEMPO: FormCheck = {
  measure: msSinceLastRep,
  good: 1300,
  poor: 800,
  points: 20,
  cause: 'Rushed',
  finding: 'came too fast',
  advice: 'take two seconds to lower',
  praise: 'You kept an unhurried pace.',
};

const LOCKOUT: FormCheck = {
  measure: elbowBendAtTop,
  good: 30,
  poor: 65,
  points: 40,
  cause: 'Bent elbow',
  finding: 'ended with a bent elbow',
  advice: 'finish with a straight arm',
  praise: 'You finished with a straight arm.',
};

const UPRIGHT_FINISH: FormCheck = {
  measure: ({ top }) => top.trunkLean,
  good: 15,
  poor: 30,
  points: 25,
  cause: 'Leaning at the top',
  finding: 'ended in a lean',
  advice: 'stand tall with your ribs down',
  praise: 'You stood tall at the top.',
};

const HINGE: FormCheck = {
  measure: fromTheSide(kneeBendOverLean),
  good: 20,
  poor: 55,
  points: 35,
  cause: 'More squat than hinge',
  finding: 'turned into a squat',
  advice: 'push your hips back, not down',
  praise: 'You hinged well from the hips.',
};

/** Each list begins with what matters most, which is the first to be praised. */
export const FORM_CHECKS: Record<CountedMovement, FormCheck[]> = {
  squat: [
    {
      measure: shallowness,
      good: 0.15,
      poor: 0.36,
      points: 35,
      cause: 'Shallow',
      finding: 'stopped high',
      advice: 'sit all the way down',
      praise: 'You reached full depth.',
    },
    {
      measure: fromTheSide(({ bottom }) => bottom.trunkLean),
      good: 45,
      poor: 65,
      points: 30,
      cause: 'Chest dropped',
      finding: 'tipped forward',
      advice: 'keep your chest up',
      praise: 'You kept your chest up.',
    },
    {
      measure: againstOpeningReps(hipsAtBottom),
      good: 0.12,
      poor: 0.3,
      points: 15,
      cause: 'Losing depth',
      finding: 'got shallower',
      advice: 'sit as low as you did at first',
      praise: 'Your depth held to the end.',
    },
    TEMPO,
  ],
  press: [
    LOCKOUT,
    UPRIGHT_FINISH,
    {
      measure: ({ bottom }) => higherElbowHeight(bottom),
      good: -0.2,
      poor: 0,
      points: 20,
      cause: 'Short range',
      finding: 'started high',
      advice: 'lower all the way to your shoulder',
      praise: 'You used the full range.',
    },
    TEMPO,
  ],
  row: [
    {
      measure: rowingElbowAtTop,
      good: -0.2,
      poor: -0.35,
      points: 30,
      cause: 'Short pull',
      finding: 'stopped short',
      advice: 'pull all the way to your ribs',
      praise: 'You pulled all the way to your ribs.',
    },
    {
      measure: ({ bottom, top }) => top.trunkHeight - bottom.trunkHeight,
      good: 0.25,
      poor: 0.5,
      points: 30,
      cause: 'Trunk rose',
      finding: 'lifted your chest',
      advice: 'keep your back still',
      praise: 'You kept your back still.',
    },
    {
      measure: fromTheSide(({ bottom }) => bottom.trunkLean),
      good: 40,
      poor: 25,
      points: 20,
      cause: 'Too upright',
      finding: 'started too upright',
      advice: 'hinge until your chest faces the floor',
      praise: 'You held a good hinge.',
    },
    TEMPO,
  ],
  swing: [
    HINGE,
    {
      measure: handsAtTop,
      good: -0.28,
      poor: -0.42,
      points: 20,
      cause: 'Low swing',
      finding: 'stayed low',
      advice: 'snap your hips harder',
      praise: 'The bell floated to chest height.',
    },
    UPRIGHT_FINISH,
    {
      measure: fromTheSide(({ top }) => top.kneeBend),
      good: 25,
      poor: 50,
      points: 25,
      cause: 'Soft knees',
      finding: 'ended with bent knees',
      advice: 'stand all the way up',
      praise: 'You stood all the way up.',
    },
    {
      measure: againstOpeningReps(handsAtTop),
      good: -0.2,
      poor: -0.45,
      points: 15,
      cause: 'Losing height',
      finding: 'lost height',
      advice: 'drive as hard as you did at first',
      praise: 'Your power held to the end.',
    },
  ],
  snatch: [LOCKOUT, HINGE, UPRIGHT_FINISH],
};
