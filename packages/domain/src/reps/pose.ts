/** `x` and `y` are shares of the picture's width and height from its top left. */
export type Keypoint = [x: number, y: number, score: number];

export type PoseFrame = {
  /** In milliseconds, from any start. */
  t: number;
  /** The 17 COCO joints in their usual order, or none when nobody was found. */
  keypoints: Keypoint[];
};

/** The size of the upright, unmirrored picture that keypoints refer to. */
export type Picture = { width: number; height: number };

export type Trace = Picture & { frames: PoseFrame[] };
