import type { LocalDate } from '@rung/domain';
import { useState, type ReactNode } from 'react';
import { isStale } from '@/application/session/finish';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useClock } from '@/hooks/useClock';
import type { Action } from '@/hooks/useRunAction';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import type { OpenSession } from '@/types/session';

type StaleSessionSheetProps = { open: OpenSession; warnings: string[]; onFinish: Action };

/** Asks whether to finish a session that was left on an earlier day. Draws nothing for any other. */
export function StaleSessionSheet({ open, warnings, onFinish }: StaleSessionSheetProps): ReactNode {
  const today = useToday();
  const isDue = useClock(now => isStale(open, now));
  const [answeredOn, setAnsweredOn] = useState<LocalDate | null>(null);
  if (!isDue || answeredOn === today) return null;

  const date = formatDate(open.session.date, today);
  return (
    <ConfirmSheet
      title={t('session.stale.title', { date })}
      text={[t('session.stale.text', { date }), ...warnings].join('\n\n')}
      confirmLabel={t('session.stale.confirm', { date })}
      cancelLabel={t('session.stale.cancel', { date })}
      onConfirm={onFinish}
      onClose={() => setAnsweredOn(today)}
    />
  );
}
