import { Sheet as BareSheet, type SheetProps } from '@rung/ui';
import { useRef, useState, type ReactNode } from 'react';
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
  // Nothing that is drawn depends on this, and as state it would redraw the sheet under a thumb.
  const editedFields = useRef(0);
  const [isAsking, setIsAsking] = useState(false);
  const isUnsaved = (): boolean => hasChanges || editedFields.current > 0;

  function countEdits(change: number): void {
    editedFields.current += change;
  }

  return (
    <>
      <BareSheet
        {...words}
        closeLabel={t('common.close')}
        asksFirst={isUnsaved}
        onClose={() => (isUnsaved() ? setIsAsking(true) : onClose())}
      >
        <CountEditsContext value={countEdits}>{children}</CountEditsContext>
      </BareSheet>
      {isAsking && <LeaveSheet work={work} onLeave={onClose} onStay={() => setIsAsking(false)} />}
    </>
  );
}
