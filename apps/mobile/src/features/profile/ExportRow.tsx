import { Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { exportHistory, type ExportFormat } from '@/application/account/exportHistory';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';

type ExportRowProps = { format: ExportFormat };

export function ExportRow({ format }: ExportRowProps): ReactNode {
  const run = useRunAction();
  const [isBusy, setIsBusy] = useState(false);

  function start(): void {
    setIsBusy(true);
    run(context => exportHistory(context, format).finally(() => setIsBusy(false)));
  }

  return (
    <Row
      icon="share"
      title={t(`profile.export.${format}.title`)}
      detail={isBusy ? t('profile.export.busy') : t(`profile.export.${format}.detail`)}
      onPress={isBusy ? undefined : start}
    />
  );
}
