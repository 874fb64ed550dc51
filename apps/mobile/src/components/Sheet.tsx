import { Sheet as BareSheet, type SheetProps } from '@rung/ui';
import { useReducer, useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { CountEditsContext } from './forms/useReportEdit';
import { LeaveSheet, type UnsavedWork } from './LeaveSheet';

type GuardedSheetProps = Pick<SheetProps, 'title' | 'text' | 'onClose' | 'children'> & {
  /** For what the sheet holds apart from its fields, which report their own edits. */
  hasChanges?: boolean;
  work?: UnsavedWork;
};

/** A sheet that asks before a tap outside, a swipe or the back button throws away what is in it. */
export function Sheet({
  hasChanges = false,
  work,
  onClose,
  children,
  ...words
}: GuardedSheetProps): ReactNode {
  const [editedFields, countEdits] = useReducer(
    (total: number, change: number) => total + change,
    0,
  );
  const [isAsking, setIsAsking] = useState(false);
  const isUnsaved = hasChanges || editedFields > 0;

  return (
    <>
      <BareSheet
        {...words}
        closeLabel={t('common.close')}
        asksFirst={isUnsaved}
        onClose={isUnsaved ? () => setIsAsking(true) : onClose}
      >
        <CountEditsContext value={countEdits}>{children}</CountEditsContext>
      </BareSheet>
      {isAsking && <LeaveSheet work={work} onLeave={onClose} onStay={() => setIsAsking(false)} />}
    </>
  );
}
