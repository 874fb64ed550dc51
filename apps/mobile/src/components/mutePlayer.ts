import type { VideoPlayer } from 'expo-video';

/** Every player needs this before it plays: on iOS even a muted one would stop the user's music. */
export function mutePlayer(player: VideoPlayer): void {
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
}
