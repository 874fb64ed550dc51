import { amountOf, LIFTS, type LogChanges, type SetLog } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { withEntry } from '@/application/session/sets';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { nameSet } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { SetForm } from './SetForm';

type CorrectSetSheetProps = {
  set: SetLog;
  onChange: (changes: LogChanges) => void;
  onClose: () => void;
};

export function CorrectSetSheet({ set, onChange, onClose }: CorrectSetSheetProps): ReactNode {
  return (
    <Sheet title={joinWithDots(LIFTS[set.exerciseId].name, nameSet(set))} onClose={onClose}>
      <SetForm
        liftId={set.liftId}
        initial={{ amount: amountOf(set), loadKg: set.loadKg, effort: set.effort }}
        onSubmit={entry => onChange({ sets: [withEntry(set, entry)] })}
      />
      <Button
        label={t('sets.remove')}
        variant="dangerLink"
        onPress={() => onChange({ removedLogIds: [set.id] })}
      />
    </Sheet>
  );
}
