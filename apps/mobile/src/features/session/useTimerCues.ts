import type { Instant } from '@rung/domain';
import { useEffect } from 'react';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';

/** A timeout that fires later than this was asleep with the app, and the alert has covered it. */
const LATE_MS = 2000;

/** Marks the start and the end of the session's timer, with the phone open or locked. */
export function useTimerCues(): void {
  const nameOf = useLiftName();
  const { clock, cues, alerts } = useUserContext().services;
  const run = useRunAction();
  const timer = useTraining(({ open }) => open?.progress.timer);
  const hasSound = useTraining(({ preferences }) => preferences.hasSounds);

  useEffect(() => {
    if (!timer || timer.endsAt <= clock.now()) return;

    function cue(dueAt: Instant): void {
      if (clock.now() - dueAt > LATE_MS) return;
      run(cues.buzz);
      if (hasSound) run(cues.chime);
    }

    const timeouts = [timer.startsAt, timer.endsAt]
      .filter(dueAt => dueAt > clock.now())
      .map(dueAt => setTimeout(() => cue(dueAt), dueAt - clock.now()));
    const title = t(`session.alerts.${timer.kind}`, { lift: nameOf(timer.liftId) });
    run(() => alerts.schedule({ at: timer.endsAt, title, hasSound }));

    return () => {
      timeouts.forEach(clearTimeout);
      run(alerts.cancel);
    };
  }, [timer, hasSound, run, clock, cues, alerts]);
}
