import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { Camera, CommonResolutions, useFrameOutput, type Frame } from 'react-native-vision-camera';
import type { Unsubscribe } from '@/ports/phone';
import type { Facing } from '@/ports/pose';

type Props = {
  facing: Facing;
  isActive: boolean;
  onFrame: ((frame: Frame) => void) | undefined;
  onError: (error: unknown) => void;
};

/**
 * Android mirrors the front camera's preview and never its frames. iOS has one setting for both,
 * so there it is off and the view is flipped instead.
 */
const MIRROR_MODE = Platform.OS === 'ios' ? 'off' : 'auto';
const FLIPPED = { transform: [{ scaleX: -1 }] };

function onAppStateChange(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Shows the whole picture, and hands upright, unmirrored frames to a worklet. */
export function UprightCamera({ facing, isActive, onFrame, onError }: Props): ReactElement {
  const appState = useSyncExternalStore(onAppStateChange, () => AppState.currentState);
  const frames = useFrameOutput({
    // Android's preview is 4:3 whatever the frames are, and the two must show the same picture.
    targetResolution: CommonResolutions.HD_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame,
    // Frames are meant to be dropped while the model is busy, and the default warns of each.
    onFrameDropped: () => null,
  });
  const isFlipped = facing === 'front' && MIRROR_MODE === 'off';

  return (
    <View style={[StyleSheet.absoluteFill, isFlipped && FLIPPED]}>
      <Camera
        style={StyleSheet.absoluteFill}
        device={facing}
        isActive={isActive && appState !== 'background'}
        outputs={[frames]}
        constraints={[{ resolutionBias: frames }, { fps: 30 }]}
        orientationSource="interface"
        mirrorMode={MIRROR_MODE}
        resizeMode="contain"
        allowBackgroundAudioPlayback
        onError={onError}
      />
    </View>
  );
}
