import { useEffect, useEffectEvent, useMemo, useReducer, useState, type ReactElement } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import useLatestCallback from 'use-latest-callback';
import type { PoseSource, PoseViewProps } from '@/ports/pose';
import { loadEngine, type Engine } from './engine';
import { createFrameWorklet } from './frameWorklet';
import { UprightCamera } from './UprightCamera';

type Failure = { error: unknown } | null;

/** Every frame after a failure fails too, and it is the first error that says why. */
function keepFirst(failure: Failure, error: unknown): Failure {
  return failure ?? { error };
}

/** Each mount loads both models, and makes a camera session, a thread and a worklet runtime. */
function PoseView({
  facing,
  isActive = true,
  onPose,
  onFailed,
}: PoseViewProps): ReactElement | null {
  const [engine, setEngine] = useState<Engine>();
  const [failure, fail] = useReducer(keepFirst, null);

  useEffect(() => {
    loadEngine().then(setEngine, fail);
  }, []);

  const reportFailure = useEffectEvent(onFailed);
  useEffect(() => {
    if (failure) reportFailure(failure.error);
  }, [failure]);

  // A new worklet forgets the lifter, so a new `onPose` must not make one.
  const reportPose = useLatestCallback(onPose);
  const onFrame = useMemo(
    () => engine && createFrameWorklet(engine, reportPose, fail),
    [engine, reportPose],
  );

  if (failure) return null;
  return <UprightCamera facing={facing} isActive={isActive} onFrame={onFrame} onError={fail} />;
}

export const poseSource: PoseSource = {
  requestAccess: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    (await VisionCamera.requestCameraPermission()),
  View: PoseView,
};
