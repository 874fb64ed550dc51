import { at, type Vector } from './point';
import type { FullLimb, FullPose, Keyframe, Limbs } from './pose';

/** A moment part of the way between two keyframes, with the neighbours that set its speed. */
type Moment = { before: Keyframe; from: Keyframe; to: Keyframe; after: Keyframe; share: number };

export function durationOf(keyframes: Keyframe[]): number {
  'worklet';
  return keyframes.reduce((total, { seconds }) => total + seconds, 0);
}

function keyframeAt(keyframes: Keyframe[], index: number): Keyframe {
  'worklet';
  const keyframe = keyframes[(index + keyframes.length) % keyframes.length];
  if (!keyframe) throw new Error('A movement needs at least two keyframes.');
  return keyframe;
}

function momentAt(keyframes: Keyframe[], seconds: number): Moment {
  'worklet';
  let index = 0;
  let remaining = seconds;
  while (remaining > keyframeAt(keyframes, index).seconds) {
    remaining -= keyframeAt(keyframes, index).seconds;
    index += 1;
  }
  const to = keyframeAt(keyframes, index);
  return {
    before: keyframeAt(keyframes, index - 2),
    from: keyframeAt(keyframes, index - 1),
    to,
    after: keyframeAt(keyframes, index + 1),
    share: remaining / to.seconds,
  };
}

/** The speed at a keyframe: none where the motion turns back, or else the harmonic mean. */
function speedThrough(arriving: number, leaving: number): number {
  'worklet';
  const isSameDirection = arriving * leaving > 0;
  return isSameDirection ? (2 * arriving * leaving) / (arriving + leaving) : 0;
}

/**
 * Monotone cubic Hermite interpolation: it flows through a pose on the way, eases into a turn and
 * never overshoots.
 */
function blend(moment: Moment, read: (pose: FullPose) => number): number {
  'worklet';
  const { before, from, to, after, share } = moment;
  const start = read(from.pose);
  const end = read(to.pose);
  const speed = (end - start) / to.seconds;
  const startSpeed = speedThrough((start - read(before.pose)) / from.seconds, speed);
  const endSpeed = speedThrough(speed, (read(after.pose) - end) / after.seconds);
  const smoothstep = share * share * (3 - 2 * share);
  const momentum = share * (1 - share) * (startSpeed * (1 - share) - endSpeed * share);
  return start + (end - start) * smoothstep + momentum * to.seconds;
}

function blendPlace(
  moment: Moment,
  read: (pose: FullPose) => Vector | undefined,
): Vector | undefined {
  'worklet';
  const start = read(moment.from.pose);
  if (!start || !read(moment.to.pose)) return undefined;
  return at(
    blend(moment, pose => (read(pose) ?? start).x),
    blend(moment, pose => (read(pose) ?? start).y),
  );
}

function blendLimb(moment: Moment, limb: keyof Limbs<FullLimb>): FullLimb {
  'worklet';
  return {
    to: blendPlace(moment, pose => pose[limb].to),
    via: blendPlace(moment, pose => pose[limb].via),
    upper: blend(moment, pose => pose[limb].upper),
    lower: blend(moment, pose => pose[limb].lower),
    upperScale: blend(moment, pose => pose[limb].upperScale),
    lowerScale: blend(moment, pose => pose[limb].lowerScale),
    footScale: blend(moment, pose => pose[limb].footScale),
    pitch: blend(moment, pose => pose[limb].pitch),
    fold: moment.to.pose[limb].fold,
  };
}

export function poseAt(keyframes: Keyframe[], seconds: number): FullPose {
  'worklet';
  const moment = momentAt(keyframes, seconds);
  return {
    hip: at(
      blend(moment, pose => pose.hip.x),
      blend(moment, pose => pose.hip.y),
    ),
    lean: blend(moment, pose => pose.lean),
    slouch: blend(moment, pose => pose.slouch),
    nod: blend(moment, pose => pose.nod),
    spineScale: blend(moment, pose => pose.spineScale),
    chestTurn: blend(moment, pose => pose.chestTurn),
    hipTurn: blend(moment, pose => pose.hipTurn),
    hipTilt: blend(moment, pose => pose.hipTilt),
    bell: blend(moment, pose => pose.bell),
    isBellBehind: moment.from.pose.isBellBehind && moment.to.pose.isBellBehind,
    isInFarHand: moment.to.pose.isInFarHand,
    nearArm: blendLimb(moment, 'nearArm'),
    farArm: blendLimb(moment, 'farArm'),
    nearLeg: blendLimb(moment, 'nearLeg'),
    farLeg: blendLimb(moment, 'farLeg'),
  };
}
