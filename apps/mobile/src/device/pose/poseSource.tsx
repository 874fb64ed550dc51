import { useEffect, useEffectEvent, useMemo, useReducer, useState, type ReactElement } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import useLatestCallback from 'use-latest-callback';
import type { PoseSource, PoseViewProps } from '@/ports/pose';
import { loadEngine, type Engine } from './engine';
import { createFrameWorklet } from './frameWorklet';
import { UprightCamera } from './UprightCamera';

function PoseView({ facing, onPose, onFailed }: PoseViewProps): ReactElement | null {
  const [engine, setEngine] = useState<Engine>();
  const [hasFailed, fail] = useReducer(() => true, false);

  useEffect(() => {
    loadEngine().then(setEngine, fail);
  }, []);

  const reportFailure = useEffectEvent(onFailed);
  useEffect(() => {
    if (hasFailed) reportFailure();
  }, [hasFailed]);

  // A new worklet forgets the lifter, so a new `onPose` must not make one.
  const reportPose = useLatestCallback(onPose);
  const onFrame = useMemo(
    () => engine && createFrameWorklet(engine, reportPose, fail),
    [engine, reportPose],
  );

  return hasFailed ? null : <UprightCamera facing={facing} onFrame={onFrame} onError={fail} />;
}

export const poseSource: PoseSource = {
  requestAccess: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    (await VisionCamera.requestCameraPermission()),
  View: PoseView,
};
