import {
  logsOf,
  roadUnitOf,
  type CardioLog,
  type LogChanges,
  type Session,
  type SetLog,
} from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeCardio, describeSet } from '@/i18n/describe';

type RemoveLogButtonProps = {
  session: Session;
  log: SetLog | CardioLog;
  onChange: (changes: LogChanges) => void;
};

/** Asks first, and says so when the log is all that a completed session holds. */
export function RemoveLogButton({ session, log, onChange }: RemoveLogButtonProps): ReactNode {
  const profile = useProfile();
  const [isAsking, setIsAsking] = useState(false);
  const isCardio = 'modality' in log;
  const kind = isCardio ? 'cardio' : 'set';
  const deletesSession = session.endedAt !== null && logsOf(session).length === 1;

  const words = deletesSession
    ? {
        title: t('history.delete.title'),
        text: t(`sets.remove.${kind}.last`),
        confirmLabel: t('history.delete.confirm'),
      }
    : {
        title: t(`sets.remove.${kind}.title`),
        text: isCardio ? describeCardio(log, roadUnitOf(profile)) : describeSet(log, profile.unit),
        confirmLabel: t('sets.remove.confirm'),
      };

  return (
    <>
      <Button
        label={t(`sets.remove.${kind}.open`)}
        variant="dangerLink"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          isDestructive
          {...words}
          onConfirm={() => onChange({ removedLogIds: [log.id] })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
