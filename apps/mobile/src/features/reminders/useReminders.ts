import { reminderTimes, type LocalDate } from '@rung/domain';
import { useCallback } from 'react';
import { isUntouched } from '@/application/session/finish';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useProfile, useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { TrainingState } from '@/stores/training';

/** A session under way counts, so that no reminder comes between its sets. */
function lastTrainedDate({ open, coach, today }: TrainingState): LocalDate | null {
  const isTraining = open?.session.date === today && !isUntouched(open);
  return isTraining ? today : coach.lastLiftingDate;
}

/** Sets the reminders again after any change, a new time zone or permission among them. */
export function useReminders(): void {
  const { clock, reminders, reportError } = useUserContext().services;
  const profile = useProfile();
  const { hasReminders, reminderTime } = useTraining(({ preferences }) => preferences);
  const trainedDate = useTraining(lastTrainedDate);

  useOnForeground(
    useCallback(() => {
      const times = hasReminders
        ? reminderTimes(profile, reminderTime, trainedDate, clock.now())
        : [];
      const wanted = times.map(at => ({
        at,
        title: t('reminders.title'),
        body: at === times.at(-1) ? t('reminders.lastBody') : t('reminders.body'),
      }));
      reminders.replaceAll(wanted).catch(reportError);
    }, [hasReminders, profile, reminderTime, trainedDate, clock, reminders, reportError]),
  );
}
