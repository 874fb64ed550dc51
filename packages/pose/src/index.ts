export type { Pixels } from './crop.ts';
export { decodePeople, detectorInput } from './detector.ts';
export { decodePose, landmarkInput } from './landmarks.ts';
export type { Outputs } from './outputs.ts';
export { areaToSearch, chooseLifter, followLifter, NO_TRACK, type Track } from './track.ts';
