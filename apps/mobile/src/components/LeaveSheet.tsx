import { Button, Sheet as BareSheet } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';

/** What leaving would lose. */
export type UnsavedWork = 'entry' | 'count' | 'clip' | 'time';

type LeaveSheetProps = { work?: UnsavedWork; onLeave: () => void; onStay: () => void };

/** The question that comes before anything unsaved is thrown away. */
export function LeaveSheet({ work = 'entry', onLeave, onStay }: LeaveSheetProps): ReactNode {
  return (
    <BareSheet
      title={t('forms.leave.title')}
      text={t(`forms.leave.${work}.text`)}
      closeLabel={t('common.close')}
      onClose={onStay}
    >
      <Button label={t('forms.leave.confirm')} variant="danger" onPress={onLeave} />
      <Button label={t(`forms.leave.${work}.cancel`)} variant="secondary" onPress={onStay} />
    </BareSheet>
  );
}
