import { routes } from '@rung/contract';
import { Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useApiChange } from '@/hooks/useApiQuery';
import { t } from '@/i18n';

type ReportRowProps = { groupId: string; memberId?: string };

export function ReportRow({ groupId, memberId }: ReportRowProps): ReactNode {
  const { request, change } = useApiChange();
  const [isSent, setIsSent] = useState(false);
  if (isSent) {
    return (
      <Row icon="check" title={t('groups.report.sent')} detail={t('groups.report.sentDetail')} />
    );
  }
  return (
    <Row
      icon="flag"
      title={memberId ? t('groups.report.member') : t('groups.report.group')}
      detail={request.problem?.message}
      onPress={() => change(routes.reportName, { id: groupId, memberId }, () => setIsSent(true))}
    />
  );
}
