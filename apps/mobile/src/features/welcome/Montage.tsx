import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import montage from '@/assets/montage.mp4';
import { mutePlayer } from '@/components/mutePlayer';

export function Montage(): ReactNode {
  const player = useVideoPlayer(montage, created => {
    mutePlayer(created);
    created.loop = true;
    created.keepScreenOnWhilePlaying = false;
  });

  useEffect(() => {
    player.play();
    // The player pauses by itself in the background, and does not resume.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && player.play(),
    );
    return () => subscription.remove();
  }, [player]);

  return (
    <VideoView
      testID="montage"
      player={player}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
