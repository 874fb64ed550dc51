import { difference } from '../geometry.ts';
import { median } from '../median.ts';
import { higherArm, higherWristHeight, type Arm, type Posture } from '../posture.ts';
import type { Rep } from '../rep.ts';
import type { FormCheck } from './check.ts';

type Measure = (rep: Rep) => number | null;

/** Within about 35 degrees of side on. */
const SIDE_ON_SHOULDER_WIDTH = 0.35;
const FRONT_VIEW_DOUBT = 0.1;
/** The set's standard is taken from its opening reps, before tiredness shows. */
const OPENING_REPS = 3;

function isSideOn({ shoulderWidth }: Posture): boolean {
  return shoulderWidth <= SIDE_ON_SHOULDER_WIDTH;
}

/** For angles, which any other view flattens. */
export function fromTheSide(measure: Measure): Measure {
  return rep => (isSideOn(rep.top) ? measure(rep) : null);
}

export function againstOpeningReps(measure: Measure): FormCheck['measure'] {
  return (rep, set) => {
    const opening = set.slice(0, OPENING_REPS);
    if (opening.includes(rep)) return null;
    return difference(measure(rep), median(opening.flatMap(other => measure(other) ?? [])));
  };
}

/** Only haste is judged, so a pause between reps costs nothing. */
export function msSinceLastRep(rep: Rep, set: readonly Rep[]): number | null {
  const last = set[set.indexOf(rep) - 1];
  return last ? rep.finishMs - last.finishMs : null;
}

export function hipsAtBottom({ bottom }: Rep): number | null {
  return bottom.hipHeight;
}

/** From the front a high phone makes a squat look shallow, so the lifter gets the doubt. */
export function shallowness({ bottom, top }: Rep): number | null {
  return difference(bottom.hipHeight, isSideOn(top) ? 0 : FRONT_VIEW_DOUBT);
}

export function handsAtTop({ top }: Rep): number | null {
  return higherWristHeight(top);
}

export function elbowBendAtTop({ top }: Rep): number | null {
  return higherArm(top, 'elbowHeight').elbowBend;
}

/** A hinge leans the trunk more than it bends the knees, and a squat the reverse. */
export function kneeBendOverLean({ bottom }: Rep): number | null {
  return difference(bottom.kneeBend, bottom.trunkLean);
}

/** The supporting arm may be the higher one, so the rowing arm is the one that rose more. */
export function rowingElbowAtTop({ bottom, top }: Rep): number | null {
  const rise = (from: Arm, to: Arm): number => difference(to.elbowHeight, from.elbowHeight) ?? 0;
  const arm = rise(bottom.left, top.left) >= rise(bottom.right, top.right) ? top.left : top.right;
  return arm.elbowHeight;
}
