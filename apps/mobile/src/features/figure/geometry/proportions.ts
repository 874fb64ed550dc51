import { at } from './point';

export type Bones = { upper: number; lower: number };

/** The forearm runs to the middle of the fist. */
export const ARM: Bones = { upper: 29, lower: 31 };
export const LEG: Bones = { upper: 43, lower: 42 };
export const SPINE = 50;
export const HALF_SHOULDERS = 16;
export const HALF_HIPS = 7.5;
export const ANKLE_HEIGHT = 7;

/** From between the shoulders to where the head nods, and from there to its middle. */
export const NECK: Bones = { lower: 5, upper: 18 };

/** Offsets from the ankle. */
export const HEEL = at(-2, -3);
export const TOE = at(15, -4.2);

/** An offset from the middle of the head. */
export const CHIN = at(3.6, -5.6);

export const RADIUS = {
  head: 10,
  chin: 6,
  neck: 4.6,
  chest: 12.2,
  waist: 10.5,
  pelvis: 11.2,
  shoulder: 6,
  elbow: 4.6,
  wrist: 3.3,
  fist: 4.2,
  thigh: 10,
  knee: 6.4,
  ankle: 4,
  heel: 4,
  toe: 2.8,
  bell: 12,
  plate: 22,
  bar: 4,
};

/** From the top of a bell's handle to the middle of its ball, and to where its sides are held. */
export const BELL_DROP = 18;
export const HORNS_DROP = 5;

/** Degrees between the bells of a pair, so that the far one shows. */
export const PAIR_SPLAY = 16;
