import type { Vector } from './point';

/** A scale under 1 shortens a bone that points partly at the viewer. */
type LimbDetails = {
  upperScale: number;
  lowerScale: number;
  /** Negative for a foot that points left. */
  footScale: number;
  /** Degrees that the toes point down. */
  pitch: number;
  /** The side to which the knee or elbow of a hanging limb folds: 1 right, -1 left. */
  fold: number;
};

/** Bones with headings of their own, so that the hand or foot travels in an arc. */
type Swung = { upper: number; lower: number };

/** A hand or ankle put in its place. The elbow or knee follows, unless `via` places it too. */
type Placed = { to: Vector; via?: Vector };

export type Limb = (Swung | Placed) & Partial<LimbDetails>;

export type Trunk = {
  hip: Vector;
  /** Degrees from upright: 90 is face down and -90 is on the back. */
  lean: number;
  /** How far the back is rounded, or below 0 arched. Only a fault has any. */
  slouch: number;
  /** Degrees that the head tips forward of the spine. */
  nod: number;
  spineScale: number;
  /** 0 is side on, facing right, and 1 is square on. Below 0, the near shoulder draws back. */
  chestTurn: number;
  hipTurn: number;
  hipTilt: number;
};

type BellHold = {
  /** The heading from the handle to the ball. */
  bell: number;
  isBellBehind: boolean;
  isInFarHand: boolean;
};

/** Seen from the front, the near limbs are those on the right. */
export type Limbs<T> = { nearArm: T; farArm: T; nearLeg: T; farLeg: T };

/** A position as it is written down, with only what differs from standing side on. */
export type FigurePose = Pick<Trunk, 'hip'> & Partial<Trunk & BellHold> & Limbs<Limb>;

export type FullLimb = Swung & Partial<Placed> & LimbDetails;

/** A pose with every number filled in, so that any two can be blended. */
export type FullPose = Trunk & BellHold & Limbs<FullLimb>;

/** `horns` is one bell, held in both hands by the sides of its handle. */
export type Load = 'none' | 'bell' | 'horns' | 'pair' | 'barbell';

export type Box = { left: number; right: number; top: number };

/** It stands on the floor unless it has a bottom. */
export type Block = Box & { bottom?: number };

/** A pose, and the time taken to reach it from the one before. */
export type Keyframe = { pose: FullPose; seconds: number };

export type Movement = {
  load: Load;
  /** A loop, which starts from its last pose. */
  keyframes: Keyframe[];
  /** The poses that teach the lift without motion, ending in the one that it is known by. */
  stills: FullPose[];
  /** Such as a wall, a chair or a pull-up bar. */
  furniture?: Block[];
};
