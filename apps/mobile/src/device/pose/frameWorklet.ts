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
import type { Engine } from './engine';

/** A frame's timestamp is in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TICK = Platform.OS === 'ios' ? 1000 : 1e-6;

/** What each system means by an "rgb" frame. */
const CHANNELS = Platform.OS === 'ios' ? 'bgra' : 'rgba';

/** The bytes are the frame's own, and go when it is disposed of. */
function readPixels(frame: Frame): Pixels {
  'worklet';
  const { width, height, bytesPerRow } = frame;
  return {
    width,
    height,
    bytesPerRow,
    bytes: new Uint8Array(frame.getPixelBuffer()),
    channels: CHANNELS,
  };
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
      const pixels = readPixels(frame);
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
