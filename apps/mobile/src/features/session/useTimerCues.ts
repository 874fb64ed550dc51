import type { Instant } from '@rung/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { alertsAfter, signalsAfter, type TimerSignal } from '@/application/signals';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining, useUserContext } from '@/hooks/useUserContext';

/** A signal that is later than this was slept through with the app, and its alert has covered it. */
const LATE_MS = 2000;

/** Android's timeouts stand still while the phone sleeps, so a long one would fire late. */
const LONGEST_WAIT_MS = 1000;

/** Plays each signal at its instant. Returns the way to stop. */
function playOnTime(
  signals: TimerSignal[],
  now: () => Instant,
  play: (signal: TimerSignal) => void,
): () => void {
  let waiting = signals;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function playLatestDue(): void {
    const due = waiting.filter(({ at }) => at <= now());
    waiting = waiting.slice(due.length);
    const latest = due.at(-1);
    if (latest && now() - latest.at <= LATE_MS) play(latest);
  }

  function tick(): void {
    playLatestDue();
    const [next] = waiting;
    if (next) timeout = setTimeout(tick, Math.min(next.at - now(), LONGEST_WAIT_MS));
  }

  tick();
  return () => {
    clearTimeout(timeout);
    // The screen may see that a block is over just before its last timeout fires.
    playLatestDue();
  };
}

/** Sounds the running timers, with the phone open or locked. */
export function useTimerCues(): void {
  const { services, training } = useUserContext();
  const run = useRunAction();
  const timer = useTraining(({ open }) => open?.progress.timer);
  const block = useTraining(({ open }) => open?.progress.block);
  const cardioSince = useTraining(({ liveCardio }) => liveCardio?.recording.runningSince);
  const hasSound = useTraining(({ preferences }) => preferences.hasSounds);

  useEffect(() => {
    const { clock, cues, alerts } = services;
    const signals = signalsAfter(training.getState(), clock.now());
    if (signals.length === 0) return;

    const stop = playOnTime(signals, clock.now, signal => {
      if (signal.kind === 'chime') run(cues.buzz);
      if (hasSound) run(signal.kind === 'chime' ? cues.chime : () => cues.say(signal.words));
    });
    const setAlerts = (): void =>
      run(() => alerts.schedule(alertsAfter(signals, clock.now(), hasSound)));
    setAlerts();
    // The phone holds only so many, so a long timer's later alerts are added as it is locked.
    const subscription = AppState.addEventListener('change', setAlerts);

    return () => {
      stop();
      subscription.remove();
      run(alerts.cancel);
    };
  }, [timer, block, cardioSince, hasSound, run, services, training]);
}
