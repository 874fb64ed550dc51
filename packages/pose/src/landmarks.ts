import type { Keypoint, Picture } from '@rung/domain';
import { crop, type Pixels } from './crop.ts';
import { sigmoid, valueAt, type Outputs } from './outputs.ts';
import { pointIn, squareAroundBody, type FramePoint, type Square } from './square.ts';

const INPUT = { side: 256, black: 0 };

/** Each landmark is x and y in input pixels, then depth, visibility and presence. */
const LANDMARK = { count: 39, length: 5, visibility: 3 };

/** BlazePose's number for each COCO joint. */
const COCO_JOINTS = [0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];
const HIPS = 33;
const RIM = 34;

const HEATMAP = { cells: 64, reach: 3, minPeak: 0.5 };
const MIN_PRESENCE = 0.5;
/** The model is all but certain of a body that it has right. */
const SURE_PRESENCE = 0.99;

/** `body` is where to look in the next frame. */
export type Pose = { keypoints: Keypoint[]; body: Square; isSure: boolean };

type Shares = [across: number, down: number];

/** The model's coordinates are rough. Where its heatmap is sure, the heat near them is nearer the joint. */
function centreOfHeat(heatmap: Float32Array | undefined, landmark: number, rough: Shares): Shares {
  'worklet';
  const { cells, reach, minPeak } = HEATMAP;
  const column = Math.floor(rough[0] * cells);
  const row = Math.floor(rough[1] * cells);
  const sum = { heat: 0, x: 0, y: 0 };
  let peak = 0;
  for (let y = Math.max(0, row - reach); y <= Math.min(cells - 1, row + reach); y++) {
    for (let x = Math.max(0, column - reach); x <= Math.min(cells - 1, column + reach); x++) {
      const heat = sigmoid(valueAt(heatmap, (y * cells + x) * LANDMARK.count + landmark));
      peak = Math.max(peak, heat);
      sum.heat += heat;
      sum.x += x * heat;
      sum.y += y * heat;
    }
  }
  return peak < minPeak ? rough : [sum.x / sum.heat / cells, sum.y / sum.heat / cells];
}

export function landmarkInput(pixels: Pixels, body: Square): Float32Array<ArrayBuffer> {
  'worklet';
  return crop(pixels, body, INPUT);
}

/** Null when nobody is in the square that the model was given. */
export function decodePose(outputs: Outputs, given: Square, picture: Picture): Pose | null {
  'worklet';
  const [landmarks, presence, heatmap] = outputs;
  if (valueAt(presence, 0) < MIN_PRESENCE) return null;

  const locate = (landmark: number): FramePoint => {
    const [across, down] = centreOfHeat(heatmap, landmark, [
      valueAt(landmarks, landmark * LANDMARK.length) / INPUT.side,
      valueAt(landmarks, landmark * LANDMARK.length + 1) / INPUT.side,
    ]);
    return pointIn(given, across, down);
  };

  const keypoints = COCO_JOINTS.map((landmark): Keypoint => {
    const { x, y } = locate(landmark);
    const score = sigmoid(valueAt(landmarks, landmark * LANDMARK.length + LANDMARK.visibility));
    return [x / picture.width, y / picture.height, score];
  });
  return {
    keypoints,
    body: squareAroundBody(locate(HIPS), locate(RIM)),
    isSure: valueAt(presence, 0) >= SURE_PRESENCE,
  };
}
