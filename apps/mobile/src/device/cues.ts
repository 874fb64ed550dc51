import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import chimeSound from '@/assets/chime.wav';
import type { Cues } from '@/ports/cues';

export function createCues(): Cues {
  const player = createAudioPlayer(chimeSound);
  return {
    confirm: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    buzz: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    async say(words) {
      await Speech.stop();
      // With a session of its own, iOS lowers the music for the words and then brings it back.
      Speech.speak(words, { language: 'en', useApplicationAudioSession: false });
    },
    async chime() {
      // Set each time, because playing any video on iOS rewrites the audio mode.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      await player.seekTo(0);
      player.play();
    },
  };
}
