import * as Speech from 'expo-speech';
import type { Cues } from '@/ports/cues';
import type { ReportError } from '@/ports/errors';
import { androidSystem } from './phoneSystem';

export function createVoice(reportError: ReportError): Cues['say'] {
  const options: Speech.SpeechOptions = {
    language: 'en',
    // With a session of its own, iOS lowers the music for the words and then brings it back.
    useApplicationAudioSession: false,
    // On Android the library leaves the music as loud as it was.
    onStart: () => androidSystem?.lowerOtherAudio(),
    onDone: () => androidSystem?.restoreOtherAudio(),
    onStopped: () => androidSystem?.restoreOtherAudio(),
    onError(error) {
      androidSystem?.restoreOtherAudio();
      reportError(new Error('The phone could not speak.', { cause: error }));
    },
  };
  let latestCall = 0;

  return async words => {
    latestCall += 1;
    const call = latestCall;
    await Speech.stop();
    // Utterances queue, so words that were overtaken meanwhile would hold the newer ones back.
    if (call === latestCall) Speech.speak(words, options);
  };
}
