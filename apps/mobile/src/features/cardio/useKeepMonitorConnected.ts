import { useEffect } from 'react';
import { useStore } from 'zustand';
import { connectMonitor } from '@/application/cardio/connectMonitor';
import { addHeartRate } from '@/application/cardio/live';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining, useUserContext } from '@/hooks/useUserContext';

/** Keeps the remembered monitor connected for as long as something is reading it. */
export function useKeepMonitorConnected(): void {
  const { services, heart } = useUserContext();
  const run = useRunAction();
  const monitor = useTraining(({ preferences }) => preferences.monitor);
  const isRecording = useTraining(({ liveCardio }) => liveCardio !== null);
  const isTakingPulse = useStore(heart, state => state.isTakingPulse);
  const isNeeded = isRecording || isTakingPulse;

  useEffect(() => {
    if (!monitor || !isNeeded) return;
    return connectMonitor(services, monitor.id, connection => {
      heart.setState({ connection });
      if (connection.status === 'live') run(context => addHeartRate(context, connection.bpm));
    });
  }, [monitor, isNeeded, services, heart, run]);
}
