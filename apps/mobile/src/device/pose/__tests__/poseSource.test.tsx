import { act, render, screen } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';
import { poseSource } from '../poseSource';
import { film, phone, resetPhone } from './fakeNative';

jest.mock('react-native-vision-camera', () => jest.requireActual('./fakeNative').visionCamera);
jest.mock('react-native-vision-camera-resizer', () => jest.requireActual('./fakeNative').resizer);
jest.mock('react-native-fast-tflite', () => jest.requireActual('./fakeNative').fastTflite);
jest.mock('expo-asset', () => jest.requireActual('./fakeNative').expoAsset);
jest.mock('react-native-worklets', () => jest.requireActual('./workletRuntime'));
jest.mock('@rung/pose/models/pose_detection.tflite', () => 'detection');
jest.mock('@rung/pose/models/pose_landmark_lite.tflite', () => 'landmark');

const LIFTER = { x: 0.3, y: 0.6 };
const jointsAt = ({ x, y }) =>
  Array(17).fill([expect.closeTo(x), expect.closeTo(y), expect.closeTo(1)]);

const onPose = jest.fn();
const onFailed = jest.fn();
const lastPose = () => onPose.mock.lastCall[0];
const show = (dot, ms) => act(() => film(dot, ms));

async function open(facing = 'back') {
  render(<poseSource.View facing={facing} onPose={onPose} onFailed={onFailed} />);
  await act(async () => null);
}

function isPreviewMirrored() {
  const byCamera = phone.camera.device === 'front' && phone.camera.mirrorMode === 'auto';
  const byStyle = StyleSheet.flatten(screen.root.props.style).transform?.[0].scaleX === -1;
  return byCamera !== byStyle;
}

beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('access', () => {
  test.each([true, false])('is the answer to the question: %s', async answer => {
    phone.grantsCamera = answer;
    expect(await poseSource.requestAccess()).toBe(answer);
  });

  test('is not asked for again once it is given', async () => {
    Object.assign(phone, { permission: 'authorized', grantsCamera: false });
    expect(await poseSource.requestAccess()).toBe(true);
  });
});

describe('poses', () => {
  test.each(['front', 'back'])(
    'lie on the upright, unmirrored picture of the %s camera',
    async facing => {
      await open(facing);
      show(LIFTER, 0);
      expect(lastPose().keypoints).toEqual(jointsAt(LIFTER));
    },
  );

  test('come with the size of the frame that the camera chose', async () => {
    phone.frameSize = { width: 720, height: 1280 };
    await open();
    show(LIFTER, 0);
    expect(onPose.mock.lastCall[1]).toEqual({ width: 720, height: 1280 });
  });

  test('are timed in milliseconds', async () => {
    await open();
    show(LIFTER, 81_250);
    expect(lastPose().t).toBeCloseTo(81_250);
  });

  test('have no keypoints with nobody in view', async () => {
    await open();
    show(null, 0);
    expect(lastPose().keypoints).toEqual([]);
  });

  test('follow the lifter from frame to frame without the detector', async () => {
    await open();
    show(LIFTER, 0);
    show({ x: 0.35, y: 0.7 }, 50);
    expect(lastPose().keypoints).toEqual(jointsAt({ x: 0.35, y: 0.7 }));
    expect(phone.detectorRuns).toBe(1);
  });

  test('go to a new listener without a new search for the lifter', async () => {
    const newListener = jest.fn();
    await open();
    show(LIFTER, 0);
    screen.rerender(<poseSource.View facing="back" onPose={newListener} onFailed={onFailed} />);
    show(LIFTER, 50);
    expect(newListener).toHaveBeenCalledTimes(1);
    expect(phone.detectorRuns).toBe(1);
  });
});

describe('the camera', () => {
  test.each([
    ['front', true],
    ['back', false],
  ])('facing %s has a mirrored preview: %s', async (facing, isMirrored) => {
    await open(facing);
    expect(isPreviewMirrored()).toBe(isMirrored);
  });

  test('rests while the app is in the background', async () => {
    await open();
    AppState.currentState = 'background';
    act(() => AppState.addEventListener.mock.lastCall[1]('background'));
    expect(phone.camera.isActive).toBe(false);
  });

  test.each([
    ['runs', true],
    ['throws', false],
  ])('gets every frame back when the model %s', async (_, canRunModel) => {
    phone.canRunModel = canRunModel;
    await open();
    show(LIFTER, 0);
    expect(phone.openFrames).toBe(0);
  });
});

describe('a failure is reported once, and closes the camera', () => {
  function expectFailure() {
    expect(onFailed).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('camera')).toBeNull();
  }

  test('on a phone without Vulkan', async () => {
    phone.hasVulkan = false;
    await open();
    expectFailure();
  });

  test('when a model does not load', async () => {
    phone.canLoadModel = false;
    await open();
    expectFailure();
  });

  test('when a model throws on frame after frame', async () => {
    await open();
    phone.canRunModel = false;
    show(LIFTER, 0);
    show(LIFTER, 50);
    expectFailure();
  });

  test('when the camera breaks', async () => {
    await open();
    act(() => phone.camera.onError(new Error('The camera is disabled.')));
    expectFailure();
  });
});
