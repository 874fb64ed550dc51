import { at } from '../geometry/point';
import type { FigurePose, Limb, Load, Movement } from '../geometry/pose';
import { ANKLE_HEIGHT, LEG } from '../geometry/proportions';
import { sequence } from './compose';
import { mirrored, OVERHEAD_FROM_FRONT, RACK_FROM_FRONT } from './holds';
import { STAND_FACING, straight } from './positions';

const HALF_STANCE = 10;
const KNEE_LIFT = 24;
const SWAY = 2.5;

/** From the front, a rising knee comes at the viewer over an upright shin. */
function legFromFront(x: number, lift: number): Limb {
  const ankle = at(x, ANKLE_HEIGHT + lift);
  return { to: ankle, via: at(x, ankle.y + LEG.lower), footScale: Math.sign(x) * 0.4 };
}

const SUITCASE: FigurePose = { ...STAND_FACING, nearArm: straight(15) };

function march(load: Load, hold: FigurePose): Movement {
  const stand = {
    ...hold,
    nearLeg: legFromFront(HALF_STANCE, 0),
    farLeg: legFromFront(-HALF_STANCE, 0),
  };
  const nearUp = {
    ...stand,
    hip: at(-SWAY, hold.hip.y),
    nearLeg: legFromFront(HALF_STANCE, KNEE_LIFT),
  };
  const farUp = {
    ...stand,
    hip: at(SWAY, hold.hip.y),
    farLeg: legFromFront(-HALF_STANCE, KNEE_LIFT),
  };
  return sequence(
    load,
    [
      [nearUp, 0.5],
      [stand, 0.5],
      [farUp, 0.5],
      [stand, 0.5],
    ],
    [farUp, nearUp],
  );
}

export const CARRIES = {
  'suitcase-carry': march('bell', SUITCASE),
  'farmer-carry': march('pair', mirrored(SUITCASE)),
  'rack-carry': march('bell', RACK_FROM_FRONT),
  'overhead-carry': march('bell', OVERHEAD_FROM_FRONT),
};
