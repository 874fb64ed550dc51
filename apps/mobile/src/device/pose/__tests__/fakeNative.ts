/**
 * The camera and the model runner, as their sources behave. The "lifter" is a red dot,
 * and the models put every joint on it, so a wrong turn, flip or layout moves the keypoints.
 */
import { createElement } from 'react';
import { Platform } from 'react-native';
import { NativeObject, toWorkletRuntime } from './workletRuntime';

const DOT_RADIUS = 0.02;

const freshPhone = () => ({
  permission: 'not-determined',
  grantsCamera: true,
  canLoadModel: true,
  canRunModel: true,
  frameSize: { width: 768, height: 1024 },
  openFrames: 0,
  detectorRuns: 0,
  camera: null,
});

export const phone = freshPhone();
export const resetPhone = () => Object.assign(phone, freshPhone());

/** As BGRA on iOS and RGBA on Android, with rows that are longer than their pixels. */
function toPixelBuffer({ width, height, dot }, pixelFormat) {
  if (pixelFormat !== 'rgb') throw new Error('The fake has no planar frames.');
  const bytesPerRow = width * 4 + 64;
  const bytes = new Uint8Array(bytesPerRow * height);
  const red = Platform.OS === 'ios' ? 2 : 0;
  for (let row = 0; dot && row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = (column + 0.5) / width - dot.x;
      const y = (row + 0.5) / height - dot.y;
      if (x * x + y * y <= DOT_RADIUS ** 2) bytes[row * bytesPerRow + column * 4 + red] = 255;
    }
  }
  return { bytesPerRow, getPixelBuffer: () => bytes.buffer };
}

/** `dot` is in shares of the upright, unmirrored scene, or null for an empty one. */
export function film(dot, ms) {
  const {
    outputs: [output],
    device,
    mirrorMode,
  } = phone.camera;
  const { width, height } = phone.frameSize;
  const isMirrored = Platform.OS === 'ios' && device === 'front' && mirrorMode !== 'off';
  const seen = dot && { x: isMirrored ? 1 - dot.x : dot.x, y: dot.y };
  const buffer = output.enablePhysicalBufferRotation
    ? { orientation: 'up', width, height, dot: seen }
    : {
        orientation: 'left',
        width: height,
        height: width,
        dot: seen && { x: seen.y, y: 1 - seen.x },
      };
  const timestamp = Platform.OS === 'ios' ? ms / 1000 : ms * 1e6;
  phone.openFrames++;
  toWorkletRuntime(output.onFrame)({
    ...buffer,
    ...toPixelBuffer(buffer, output.pixelFormat),
    timestamp,
    dispose: () => phone.openFrames--,
  });
}

export const visionCamera = {
  CommonResolutions: { HD_4_3: { width: 768, height: 1024 } },
  useFrameOutput: options => options,
  Camera(props) {
    Object.assign(phone, { camera: props });
    return createElement('Camera', { testID: 'camera' });
  },
  VisionCamera: {
    get cameraPermissionStatus() {
      return phone.permission;
    },
    requestCameraPermission: async () => phone.grantsCamera,
  },
};

/** In pixels of the model's input. */
function findDot(buffer, side) {
  const input = new Float32Array(buffer);
  if (input.length !== side * side * 3) throw new Error('The input has the wrong size.');
  const sum = { x: 0, y: 0, count: 0 };
  for (let pixel = 0; pixel < side * side; pixel++) {
    if (input[pixel * 3] < 0.99) continue;
    sum.x += (pixel % side) + 0.5;
    sum.y += Math.floor(pixel / side) + 0.5;
    sum.count++;
  }
  return sum.count ? { x: sum.x / sum.count, y: sum.y / sum.count } : null;
}

/** Answers from the first anchor, which lies at (4, 4), with a body that leans to the right. */
function detect(input) {
  phone.detectorRuns++;
  const dot = findDot(input, 224);
  const answers = new Float32Array(2254 * 12);
  const logits = new Float32Array(2254).fill(-20);
  if (dot) {
    answers.set([dot.x - 4, dot.y - 4, dot.x - 4 + 20, dot.y - 4 - 50], 4);
    logits[0] = 5;
  }
  return [answers, logits];
}

function findLandmarks(input) {
  const dot = findDot(input, 256);
  const landmarks = new Float32Array(39 * 5);
  if (dot) {
    for (let landmark = 0; landmark < 34; landmark++) {
      landmarks.set([dot.x, dot.y, 0, 9, 9], landmark * 5);
    }
    landmarks.set([dot.x, dot.y - 102], 34 * 5);
  }
  const heatmap = new Float32Array(64 * 64 * 39).fill(-20);
  return [landmarks, Float32Array.of(dot ? 1 : 0), heatmap];
}

export const fastTflite = {
  async loadTensorflowModel({ url }) {
    if (!phone.canLoadModel || !url.startsWith('file:')) {
      throw new Error('Failed to load the model.');
    }
    const model = url.includes('detection') ? detect : findLandmarks;
    return new NativeObject({
      runSync([input]) {
        if (!phone.canRunModel) throw new Error('Failed to run the model.');
        return model(input).map(output => output.buffer);
      },
    });
  },
};

export const expoAsset = {
  Asset: { fromModule: name => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) },
};
