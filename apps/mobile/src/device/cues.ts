import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import chimeSound from '@/assets/chime.wav';
import type { Cues } from '@/ports/cues';
import type { ReportError } from '@/ports/errors';
import { createVoice } from './voice';

export function createCues(reportError: ReportError): Cues {
  const player = createAudioPlayer(chimeSound);
  return {
    confirm: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    buzz: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    say: createVoice(reportError),
    async chime() {
      // Set each time, because playing any video on iOS rewrites the audio mode.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      await player.seekTo(0);
      player.play();
    },
  };
}
