import type { CardioLog, LogChanges, Session } from '@rung/domain';
import type { ReactNode } from 'react';
import { RemoveLogButton } from '@/features/sets/RemoveLogButton';
import { CardioSheet } from './CardioSheet';

type CorrectCardioSheetProps = {
  session: Session;
  log: CardioLog;
  onChange: (changes: LogChanges) => void;
  onClose: () => void;
};

export function CorrectCardioSheet({
  session,
  log,
  onChange,
  onClose,
}: CorrectCardioSheetProps): ReactNode {
  return (
    <CardioSheet
      initial={log}
      onSave={facts => onChange({ cardio: [{ ...log, ...facts }] })}
      onClose={onClose}
    >
      <RemoveLogButton session={session} log={log} onChange={onChange} />
    </CardioSheet>
  );
}
