import type { CardioLog, LogChanges } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { CardioSheet } from './CardioSheet';

type CorrectCardioSheetProps = {
  log: CardioLog;
  onChange: (changes: LogChanges) => void;
  onClose: () => void;
};

export function CorrectCardioSheet({ log, onChange, onClose }: CorrectCardioSheetProps): ReactNode {
  return (
    <CardioSheet
      initial={log}
      onSave={facts => onChange({ cardio: [{ ...log, ...facts }] })}
      onClose={onClose}
    >
      <Button
        label={t('cardio.remove')}
        variant="dangerLink"
        onPress={() => onChange({ removedLogIds: [log.id] })}
      />
    </CardioSheet>
  );
}
