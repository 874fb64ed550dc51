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
  type Outputs,
  type Pixels,
  type Track,
} from '@rung/pose';
import { Platform } from 'react-native';
import type { TensorflowModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { PoseViewProps } from '@/ports/pose';
import { RESIZED, type Engine } from './engine';

/** A frame's timestamp is in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TICK = Platform.OS === 'ios' ? 1000 : 1e-6;

function readPixels({ resizer }: Engine, frame: Frame): Pixels {
  'worklet';
  const resized = resizer.resize(frame);
  try {
    // A copy, because the GPU's memory is slow to read byte by byte and goes with `resized`.
    return { ...RESIZED, rgb: new Uint8Array(resized.getPixelBuffer()).slice() };
  } finally {
    resized.dispose();
  }
}

function run(model: TensorflowModel, input: Float32Array<ArrayBuffer>): Outputs {
  'worklet';
  return model.runSync([input.buffer]).map(output => new Float32Array(output));
}

function findPose(
  { detector, landmarker }: Engine,
  before: Track,
  pixels: Pixels,
  t: number,
): { track: Track; keypoints: Keypoint[] } {
  'worklet';
  let track = before;
  const area = areaToSearch(track, pixels, t);
  if (area) {
    const people = decodePeople(run(detector, detectorInput(pixels, area)), area);
    track = chooseLifter(track, people, pixels, t);
  }
  const { body } = track;
  if (!body) return { track, keypoints: [] };

  const pose = decodePose(run(landmarker, landmarkInput(pixels, body)), body, pixels);
  return { track: followLifter(track, pose, t), keypoints: pose?.keypoints ?? [] };
}

/** The worklet runs on the camera's thread, and only keypoints leave it. It takes upright frames. */
export function createFrameWorklet(
  engine: Engine,
  onPose: PoseViewProps['onPose'],
  onFailed: (error: unknown) => void,
): (frame: Frame) => void {
  const lastTrack = createSynchronizable(NO_TRACK);

  return frame => {
    'worklet';
    try {
      const t = frame.timestamp * MS_PER_TICK;
      const pixels = readPixels(engine, frame);
      const { track, keypoints } = findPose(engine, lastTrack.getBlocking(), pixels, t);
      lastTrack.setBlocking(track);
      scheduleOnRN(onPose, { t, keypoints }, { width: frame.width, height: frame.height });
    } catch (error) {
      // Only plain values can leave the camera's thread.
      scheduleOnRN(onFailed, String(error));
    } finally {
      frame.dispose();
    }
  };
}
