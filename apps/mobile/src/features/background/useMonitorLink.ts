import { useEffect } from 'react';
import { useStore } from 'zustand';
import { linkMonitor } from '@/application/cardio/heartLink';
import { addHeartRate } from '@/application/cardio/live';
import { useAttempt } from '@/hooks/useAttempt';
import { useTraining, useUser } from '@/hooks/useUser';

/** Keeps the remembered monitor connected for as long as something is reading it. */
export function useMonitorLink(): void {
  const { services, heart } = useUser();
  const attempt = useAttempt();
  const monitor = useTraining(({ preferences }) => preferences.monitor);
  const isRecording = useTraining(({ liveCardio }) => liveCardio !== null);
  const isTakingPulse = useStore(heart, state => state.isTakingPulse);
  const isNeeded = isRecording || isTakingPulse;

  useEffect(() => {
    if (!monitor || !isNeeded) return;
    return linkMonitor(services.monitors, monitor.id, link => {
      heart.setState({ link });
      if (link.status === 'live') attempt(user => addHeartRate(user, link.bpm));
    });
  }, [monitor, isNeeded, services, heart, attempt]);
}
