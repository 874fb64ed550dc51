import { hasSetsToCount, isCameraOn, type HandsFreeStep } from '@rung/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { goOnWithoutCamera, seeFrame, type HandsFreeContext } from '@/application/handsFree/runner';
import { PoseOverlay } from '@/features/camera/PoseOverlay';
import { useRunAction } from '@/hooks/useRunAction';
import { StepFigure } from './StepFigure';

type LivePictureProps = { context: HandsFreeContext; step: HandsFreeStep };

/** The camera's picture. While the camera rests it stays mounted, and the step's figure covers it. */
export function LivePicture({ context, step }: LivePictureProps): ReactNode {
  const {
    handsFree,
    services: { pose },
  } = context;
  const run = useRunAction();
  const needsCamera = useStore(handsFree, ({ flow }) => flow !== null && hasSetsToCount(flow));
  const isOn = useStore(handsFree, ({ flow }) => flow !== null && isCameraOn(flow));

  return (
    <View aria-hidden className="min-h-16 grow">
      {needsCamera && (
        <View className="absolute inset-0 overflow-hidden rounded-card bg-card">
          <pose.View
            facing="front"
            isActive={isOn}
            onPose={(frame, picture) => seeFrame(context, frame, picture)}
            onFailed={error => run(() => goOnWithoutCamera(context, error))}
          />
          <PoseOverlay store={handsFree} isMirrored />
        </View>
      )}
      {!isOn && (
        <View className="absolute inset-0 bg-page">
          <StepFigure step={step} />
        </View>
      )}
    </View>
  );
}
