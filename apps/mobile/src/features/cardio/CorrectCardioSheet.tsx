import type { CardioLog, LocalDate, LogChanges, Session } from '@rung/domain';
import { Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { withFacts, type CardioFacts } from '@/application/cardio/log';
import { DayStepper } from '@/components/DayStepper';
import { RemoveLogButton } from '@/features/sets/RemoveLogButton';
import { t } from '@/i18n';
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
  const [date, setDate] = useState(session.date);
  const isMoved = date !== session.date;

  function save(facts: CardioFacts): void {
    const corrected = withFacts(log, facts);
    if (isMoved) onMove?.(corrected, date);
    else onChange({ cardio: [corrected] });
  }

  const dateField = onMove && (
    <>
      <DayStepper date={date} onChange={setDate} />
      {isMoved && (
        <Text variant="small" tone="caution" aria-live="polite">
          {t('cardio.moved')}
        </Text>
      )}
    </>
  );

  return (
    <CardioSheet
      initial={log}
      dateField={dateField}
      hasChanges={isMoved}
      onSave={save}
      onClose={onClose}
    >
      <RemoveLogButton session={session} log={log} onChange={onChange} />
    </CardioSheet>
  );
}
