import { hasImproved, type Report } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameReport } from '@/i18n/describe';
import { formatDate, joinWithDots } from '@/i18n/format';
import { RecordList } from './RecordList';

type RetestsProps = { reports: Report[] };

export function Retests({ reports }: RetestsProps): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const rows = reports.flatMap(report => {
    const { sessionId, date, retest } = report;
    if (!retest) return [];
    const improved = retest.filter(hasImproved).length;
    return (
      <Row
        key={sessionId}
        title={nameReport(report)}
        detail={joinWithDots(
          formatDate(date, today),
          t('progress.improved', { improved, lifts: retest.length }),
        )}
        onPress={() => navigation.navigate('PastSession', { sessionId })}
      />
    );
  });
  return <RecordList title={t('progress.retests')} rows={rows.reverse()} />;
}
