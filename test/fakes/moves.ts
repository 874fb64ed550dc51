import type { JointAngles, Move } from './figure';

export const bothArms = (arm: number, forearm = arm): JointAngles => ({
  arm,
  forearm,
  freeArm: arm,
  freeForearm: forearm,
});

export const STAND = {};
export const RACK = { arm: 15, forearm: 170 };
export const OVERHEAD = { arm: 175, forearm: 180 };
export const GOBLET = bothArms(15, 160);
export const AT_BELL = { trunk: 65, thigh: 70, shin: -20, ...bothArms(10) };
export const HINGED = { trunk: 65, thigh: 35, shin: -5 };
export const BACKSWING = { ...HINGED, ...bothArms(-40) };
export const SUPPORTED = { ...HINGED, freeArm: -50, freeForearm: 20 };

export const times = (count: number, moves: Move[]): Move[] =>
  Array.from({ length: count }, () => moves).flat();

/** The moves are written for the right hand. */
export const leftHanded = (moves: Move[]): Move[] =>
  moves.map(([ms, { arm = 0, forearm = 0, freeArm = 0, freeForearm = 0, ...body }]) => [
    ms,
    { ...body, arm: freeArm, forearm: freeForearm, freeArm: arm, freeForearm: forearm },
  ]);

export const squat = (bottom = {}, hold: JointAngles = GOBLET): Move[] => [
  [1000, { ...hold, trunk: 30, thigh: 95, shin: -30, ...bottom }],
  [800, hold],
  [300, hold],
];

export const press = (top = {}): Move[] => [
  [800, { ...OVERHEAD, ...top }],
  [300, { ...OVERHEAD, ...top }],
  [900, RACK],
];

export const pushPress = (): Move[] => [[400, { ...RACK, thigh: 30, shin: -25 }], ...press()];

export const row = (top = {}): Move[] => [
  [700, { ...SUPPORTED, arm: -90, ...top }],
  [200, { ...SUPPORTED, arm: -90, ...top }],
  [900, SUPPORTED],
];

export const swing = (bottom = {}, top = {}): Move[] => [
  [400, { ...BACKSWING, ...bottom }],
  [300, { trunk: 10, ...bothArms(25) }],
  [400, { ...bothArms(88), ...top }],
  [400, { trunk: 5, ...bothArms(25) }],
];

/** The free arm rises behind in the backswing. */
export const oneArmSwing = (bottom = {}): Move[] =>
  swing({ freeArm: -100, freeForearm: -100, ...bottom }, { freeArm: 0, freeForearm: 0 });

export const snatch = (top = {}): Move[] => [
  [500, BACKSWING],
  [300, { trunk: 5, arm: 35, forearm: 35 }],
  [500, { ...OVERHEAD, ...top }],
  [500, { ...OVERHEAD, ...top }],
  [400, RACK],
];

export const clean = (): Move[] => [
  [500, BACKSWING],
  [600, RACK],
  [600, RACK],
];

export const park = (): Move[] => [
  [900, AT_BELL],
  [600, AT_BELL],
  [1000, STAND],
];

/** Walks up to the bell, does the moves, parks it and walks off. */
export const wholeSet = (moves: Move[]): Move[] => [
  [50, { ahead: -1.5 }],
  [1500, STAND],
  [1000, AT_BELL],
  [800, AT_BELL],
  ...moves,
  ...park(),
  [1500, { ahead: 1 }],
];
