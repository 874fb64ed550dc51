import type { Keypoint } from '@rung/domain';
import {
  areaToSearch,
  chooseLifter,
  decodePeople,
  decodePose,
  detectorInput,
  followLifter,
  landmarkInput,
  NO_TRACK,
  type Pixels,
} from '@rung/pose';
import type { Models } from './models.ts';

type PoseFinder = (pixels: Pixels, t: number) => Promise<Keypoint[]>;

/** The finder follows one lifter, so it takes the frames of one clip in order. */
export function createPoseFinder({ detector, landmarker }: Models): PoseFinder {
  let track = NO_TRACK;

  return async (pixels, t) => {
    const area = areaToSearch(track, pixels, t);
    if (area) {
      const people = decodePeople(await detector(detectorInput(pixels, area)), area);
      track = chooseLifter(track, people, pixels, t);
    }
    const { body } = track;
    if (!body) return [];

    const pose = decodePose(await landmarker(landmarkInput(pixels, body)), body, pixels);
    track = followLifter(track, pose, t);
    return pose?.keypoints ?? [];
  };
}
