import {
  amountOf,
  targetOf,
  withFormChanges,
  type LogChanges,
  type Session,
  type SetLog,
} from '@rung/domain';
import { useState, type ReactNode } from 'react';
import { correctedSet, type SetEntry } from '@/application/session/sets';
import { Sheet } from '@/components/Sheet';
import { useLiftName } from '@/hooks/useLiftName';
import { nameSet } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { RemoveLogButton } from './RemoveLogButton';
import { SetForm } from './SetForm';

type CorrectSetSheetProps = {
  session: Session;
  set: SetLog;
  onChange: (changes: LogChanges) => void;
  onClose: () => void;
};

export function CorrectSetSheet({
  session,
  set,
  onChange,
  onClose,
}: CorrectSetSheetProps): ReactNode {
  const nameOf = useLiftName();
  const [opened] = useState(set);
  const save = (entry: SetEntry): void =>
    onChange({ sets: [withFormChanges(set, opened, correctedSet(session, opened, entry))] });

  return (
    <Sheet
      title={joinWithDots(nameOf(set.exerciseId), nameSet(set, targetOf(session, set.liftId)))}
      onClose={onClose}
    >
      <SetForm
        session={session}
        liftId={set.liftId}
        initial={{ amount: amountOf(set), loadKg: set.loadKg, effort: set.effort }}
        onSubmit={save}
      />
      <RemoveLogButton session={session} log={set} onChange={onChange} />
    </Sheet>
  );
}
