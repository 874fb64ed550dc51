import { MAX_CLIP } from '@rung/contract';
import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Clip, RecorderProps } from '@/ports/clips';

// A recording can run a moment past its limit, and the API would refuse it for that.
const OPTIONS = { maxDuration: MAX_CLIP.seconds - 1, codec: 'avc1' } as const;

export function ClipRecorder({ facing, isRecording, onClip, onFailed }: RecorderProps): ReactNode {
  const view = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const handleError = useEffectEvent(onFailed);
  const handleClip = useEffectEvent((clip?: Clip) => {
    if (clip) onClip(clip);
    else onFailed(new Error('The camera gave no clip.'));
  });

  useEffect(() => {
    const camera = view.current;
    if (!camera || !isReady || !isRecording) return;
    camera.recordAsync(OPTIONS).then(
      clip => handleClip(clip),
      error => handleError(error),
    );
    return () => camera.stopRecording();
  }, [isReady, isRecording]);

  // Without `mute` it would open the microphone, which the app has no permission for.
  return (
    <CameraView
      ref={view}
      mode="video"
      mute
      videoQuality="720p"
      facing={facing}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => setIsReady(true)}
      onMountError={({ message }) => onFailed(new Error(message))}
    />
  );
}
