import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import type { Consequences } from '@/application/corrections';
import { Sheet } from '@/components/Sheet';
import { DifferenceList } from '@/features/lifts/DifferenceList';
import { t } from '@/i18n';

type ConsequencesSheetProps = { consequences: Consequences; onClose: () => void };

export function ConsequencesSheet({ consequences, onClose }: ConsequencesSheetProps): ReactNode {
  const { isDeleted, decision } = consequences;
  const text = decision
    ? t('history.changes.decision', {
        before: t(`lift.directions.${decision.before}`),
        after: t(`lift.directions.${decision.after}`),
      })
    : undefined;
  return (
    <Sheet
      title={isDeleted ? t('history.changes.deleted') : t('history.changes.corrected')}
      text={text}
      onClose={onClose}
    >
      <DifferenceList differences={consequences} />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
