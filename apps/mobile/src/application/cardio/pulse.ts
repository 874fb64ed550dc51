import { recordHeartRate, recordingTotals, startRecording } from '@rung/domain';
import type { Unsubscribe } from '@/ports/phone';
import type { UserContext } from '../context';

export const PULSE_SECONDS = 60;

export type Pulse = { secondsLeft: number; restingBpm: number | null };

/** Averages one minute of readings. Time without a reading does not count toward the minute. */
export function takePulse(
  { heart, services: { clock } }: UserContext,
  onProgress: (pulse: Pulse) => void,
): Unsubscribe {
  let recording = startRecording(clock.now());

  const unsubscribe = heart.subscribe(({ connection }) => {
    if (connection.status !== 'live') return;
    recording = recordHeartRate(recording, connection.bpm, clock.now(), null);
    const secondsLeft = Math.max(0, PULSE_SECONDS - Math.floor(recording.measuredMs / 1000));
    const isDone = secondsLeft === 0;
    onProgress({
      secondsLeft,
      restingBpm: isDone ? recordingTotals(recording, clock.now()).averageHeartRate : null,
    });
    if (isDone) stop();
  });

  function stop(): void {
    unsubscribe();
    heart.setState({ isTakingPulse: false });
  }

  heart.setState({ isTakingPulse: true });
  return stop;
}
