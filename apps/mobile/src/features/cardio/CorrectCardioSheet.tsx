import {
  withFormChanges,
  type CardioLog,
  type LocalDate,
  type LogChanges,
  type Session,
} from '@rung/domain';
import { useState, type ReactNode } from 'react';
import { withFacts, type CardioFacts } from '@/application/cardio/log';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DayStepper } from '@/components/DayStepper';
import { RemoveLogButton } from '@/features/sets/RemoveLogButton';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { CardioSheet } from './CardioSheet';

type CorrectCardioSheetProps = {
  session: Session;
  log: CardioLog;
  onChange: (changes: LogChanges) => void;
  /** Left out where the date cannot change. */
  onMove?: (log: CardioLog, date: LocalDate) => void;
  onClose: () => void;
};

export function CorrectCardioSheet({
  session,
  log,
  onChange,
  onMove,
  onClose,
}: CorrectCardioSheetProps): ReactNode {
  const today = useToday();
  const [opened] = useState(log);
  const [date, setDate] = useState(session.date);
  const [logToMove, setLogToMove] = useState<CardioLog | null>(null);
  const isMoved = date !== session.date;

  function save(facts: CardioFacts): void {
    const corrected = withFormChanges(log, opened, withFacts(opened, facts));
    if (isMoved) setLogToMove(corrected);
    else onChange({ cardio: [corrected] });
  }

  return (
    <CardioSheet
      initial={log}
      dateField={onMove && <DayStepper date={date} onChange={setDate} />}
      hasChanges={isMoved}
      onSave={save}
      onClose={onClose}
    >
      <RemoveLogButton session={session} log={log} onChange={onChange} />
      {logToMove && (
        <ConfirmSheet
          title={t('cardio.move.title', { date: formatDate(date, today) })}
          text={t('cardio.move.text')}
          confirmLabel={t('cardio.move.confirm')}
          onConfirm={() => onMove?.(logToMove, date)}
          onClose={() => setLogToMove(null)}
        />
      )}
    </CardioSheet>
  );
}
