import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import type { AppContext } from '@/application/context';
import { shareErrorReports } from '@/application/errors';
import { notify } from '@/application/notices';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';

function shareIfAny(context: AppContext): Promise<void> | void {
  if (context.services.readErrorReports().length > 0) return shareErrorReports(context);
  notify(context, t('profile.errorReports.none'));
}

export function ErrorReportsRow(): ReactNode {
  const run = useRunAction();
  return (
    <Row
      icon="flag"
      title={t('profile.errorReports.title')}
      detail={t('profile.errorReports.detail')}
      onPress={() => run(shareIfAny)}
    />
  );
}
