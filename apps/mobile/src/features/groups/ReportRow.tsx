import { routes } from '@rung/contract';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { describeError } from '@/application/errors';
import { useApiMutation } from '@/hooks/useApi';
import { t } from '@/i18n';

type ReportRowProps = { groupId: string; memberId?: string };

export function ReportRow({ groupId, memberId }: ReportRowProps): ReactNode {
  const report = useApiMutation(routes.reportName);

  if (report.isSuccess) {
    return (
      <Row icon="check" title={t('groups.report.sent')} detail={t('groups.report.sentDetail')} />
    );
  }
  return (
    <Row
      icon="flag"
      title={memberId ? t('groups.report.member') : t('groups.report.group')}
      detail={report.error ? describeError(report.error) : undefined}
      onPress={() => report.mutate({ id: groupId, memberId })}
    />
  );
}
