import type { AnalysedRep } from '@rung/domain';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { mutePlayer } from '@/components/mutePlayer';
import { t } from '@/i18n';
import type { Unsubscribe } from '@/ports/phone';

/** A rep counts at its finish, and the way back from there is worth seeing too. */
const FOLLOW_THROUGH_S = 0.5;
const CHECK_EVERY_S = 0.1;

function loopBetween(player: VideoPlayer, fromS: number, untilS: number): Unsubscribe {
  function restart(): void {
    player.currentTime = fromS;
    player.play();
  }
  player.timeUpdateEventInterval = CHECK_EVERY_S;
  const subscriptions = [
    player.addListener('timeUpdate', ({ currentTime }) => currentTime > untilS && restart()),
    player.addListener('playToEnd', restart),
    player.addListener('sourceLoad', restart),
  ];
  restart();
  return () => subscriptions.forEach(subscription => subscription.remove());
}

type RepPlayerProps = { uri: string; rep: AnalysedRep };

export function RepPlayer({ uri, rep: { startMs, finishMs } }: RepPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, mutePlayer);
  useEffect(
    () => loopBetween(player, startMs / 1000, finishMs / 1000 + FOLLOW_THROUGH_S),
    [player, startMs, finishMs],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('video.player')}
      className="h-72 overflow-hidden rounded-card bg-hero"
    >
      <VideoView
        player={player}
        nativeControls={false}
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}
