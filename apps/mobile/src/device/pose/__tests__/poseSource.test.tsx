import { act, render, screen } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';
import { poseSource } from '../poseSource';
import { film, phone, resetPhone } from './fakeNative';

jest.mock('react-native-vision-camera', () => jest.requireActual('./fakeNative').visionCamera);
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

function changeListener(listener) {
  screen.rerender(<poseSource.View facing="back" onPose={listener} onFailed={onFailed} />);
}

function isPreviewMirrored() {
  const byCamera = phone.camera.device === 'front' && phone.camera.mirrorMode === 'auto';
  const byStyle = StyleSheet.flatten(screen.root.props.style).transform?.[0].scaleX === -1;
  // Two flips cancel out.
  return byCamera !== byStyle;
}

beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('access', () => {
  it.each([true, false])('is the answer to the question: %s', async answer => {
    phone.grantsCamera = answer;
    expect(await poseSource.requestAccess()).toBe(answer);
  });

  it('is not asked for again once it is given', async () => {
    Object.assign(phone, { permission: 'authorized', grantsCamera: false });
    expect(await poseSource.requestAccess()).toBe(true);
  });
});

describe('poses', () => {
  it.each(['front', 'back'])(
    'lie on the upright, unmirrored picture of the %s camera',
    async facing => {
      await open(facing);
      show(LIFTER, 0);
      expect(lastPose().keypoints).toEqual(jointsAt(LIFTER));
    },
  );

  it('come with the size of the frame that the camera chose', async () => {
    phone.frameSize = { width: 720, height: 1280 };
    await open();
    show(LIFTER, 0);
    expect(onPose.mock.lastCall[1]).toEqual({ width: 720, height: 1280 });
  });

  it('are timed in milliseconds', async () => {
    await open();
    show(LIFTER, 81_250);
    expect(lastPose().t).toBeCloseTo(81_250);
  });

  it('have no keypoints with nobody in view', async () => {
    await open();
    show(null, 0);
    expect(lastPose().keypoints).toEqual([]);
  });

  it('follow the lifter from frame to frame', async () => {
    await open();
    show(LIFTER, 0);
    show({ x: 0.35, y: 0.7 }, 50);
    expect(lastPose().keypoints).toEqual(jointsAt({ x: 0.35, y: 0.7 }));
  });

  it('go to the latest listener', async () => {
    const newListener = jest.fn();
    await open();
    changeListener(newListener);
    show(LIFTER, 0);
    expect(newListener).toHaveBeenCalledTimes(1);
  });
});

describe('the search for the lifter is not repeated', () => {
  it('when the lifter moves', async () => {
    await open();
    show(LIFTER, 0);
    show({ x: 0.35, y: 0.7 }, 50);
    expect(phone.detectorRuns).toBe(1);
  });

  it('for a new listener', async () => {
    await open();
    show(LIFTER, 0);
    changeListener(jest.fn());
    show(LIFTER, 50);
    expect(phone.detectorRuns).toBe(1);
  });
});

describe('the camera', () => {
  it.each([
    ['front', true],
    ['back', false],
  ])('facing %s has a mirrored preview: %s', async (facing, isMirrored) => {
    await open(facing);
    expect(isPreviewMirrored()).toBe(isMirrored);
  });

  it('closes after a failure', async () => {
    await open();
    phone.canRunModel = false;
    show(LIFTER, 0);
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  it('rests between sets', async () => {
    await open();
    screen.rerender(
      <poseSource.View facing="back" isActive={false} onPose={onPose} onFailed={onFailed} />,
    );
    expect(phone.camera.isActive).toBe(false);
  });

  it('rests while the app is in the background', async () => {
    await open();
    AppState.currentState = 'background';
    act(() => AppState.addEventListener.mock.lastCall[1]('background'));
    expect(phone.camera.isActive).toBe(false);
  });

  it.each([
    ['runs', true],
    ['throws', false],
  ])('gets every frame back when the model %s', async (_, canRunModel) => {
    phone.canRunModel = canRunModel;
    await open();
    show(LIFTER, 0);
    expect(phone.openFrames).toBe(0);
  });
});

describe('a failure is handed on once, with its cause,', () => {
  const causes = () => onFailed.mock.calls.map(([error]) => String(error));

  it('when a model does not load', async () => {
    phone.canLoadModel = false;
    await open();
    expect(causes()).toEqual(['Error: Failed to load the model.']);
  });

  it('when the worklet throws on frame after frame', async () => {
    await open();
    phone.canRunModel = false;
    show(LIFTER, 0);
    show(LIFTER, 50);
    expect(causes()).toEqual(['Error: Failed to run the model.']);
  });

  it('when the camera breaks', async () => {
    await open();
    act(() => phone.camera.onError(new Error('The camera is disabled.')));
    expect(causes()).toEqual(['Error: The camera is disabled.']);
  });
});
