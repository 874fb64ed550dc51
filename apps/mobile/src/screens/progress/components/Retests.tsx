import { hasImproved, type Report } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useUser';
import { t } from '@/i18n';
import { nameReport } from '@/i18n/describe';
import { dotted, formatDate } from '@/i18n/format';
import { RecordList } from './RecordList';

type RetestsProps = { reports: Report[] };

export function Retests({ reports }: RetestsProps): ReactNode {
  const stack = useStack();
  const today = useToday();
  const rows = reports.flatMap(report => {
    const { sessionId, date, retest } = report;
    if (!retest) return [];
    const improved = retest.filter(hasImproved).length;
    return (
      <Row
        key={sessionId}
        title={nameReport(report)}
        detail={dotted(
          formatDate(date, today),
          t('progress.improved', { improved, lifts: retest.length }),
        )}
        onPress={() => stack.navigate('PastSession', { sessionId })}
      />
    );
  });
  return <RecordList title={t('progress.retests')} rows={rows.reverse()} />;
}
