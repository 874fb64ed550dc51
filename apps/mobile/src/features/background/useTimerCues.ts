import { LIFTS, type Instant } from '@rung/domain';
import { useEffect } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useTraining, useUser } from '@/hooks/useUser';
import { t } from '@/i18n';

/** A timeout that fires later than this was asleep with the app, and the alert has covered it. */
const LATE_MS = 2000;

/** Marks the start and the end of the session's timer, with the phone open or locked. */
export function useTimerCues(): void {
  const { clock, cues, alerts } = useUser().services;
  const attempt = useAttempt();
  const timer = useTraining(({ open }) => open?.activity.timer);
  const hasSound = useTraining(({ preferences }) => preferences.hasSounds);

  useEffect(() => {
    if (!timer || timer.endsAt <= clock.now()) return;

    function cue(dueAt: Instant): void {
      if (clock.now() - dueAt > LATE_MS) return;
      attempt(cues.buzz);
      if (hasSound) attempt(cues.chime);
    }

    const timeouts = [timer.startsAt, timer.endsAt]
      .filter(dueAt => dueAt > clock.now())
      .map(dueAt => setTimeout(() => cue(dueAt), dueAt - clock.now()));
    const title = t(`session.alerts.${timer.kind}`, { lift: LIFTS[timer.liftId].name });
    attempt(() => alerts.schedule({ at: timer.endsAt, title, hasSound }));

    return () => {
      timeouts.forEach(clearTimeout);
      attempt(alerts.cancel);
    };
  }, [timer, hasSound, attempt, clock, cues, alerts]);
}
