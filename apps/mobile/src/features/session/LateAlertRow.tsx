import { List, Row } from '@rung/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppContext } from '@/hooks/useAppContext';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';

/** Draws nothing on a phone whose alerts come on time. */
export function LateAlertRow(): ReactNode {
  const { alerts } = useAppContext().services;
  const run = useRunAction();
  const { data: mayBeLate } = useQuery({
    queryKey: ['lateAlerts'],
    queryFn: alerts.mayBeLate,
    networkMode: 'always',
  });
  if (!mayBeLate) return null;

  return (
    <List>
      <Row
        icon="timer"
        iconTone="caution"
        title={t('session.alerts.allowExact')}
        detail={t('session.alerts.allowExactDetail')}
        onPress={() => run(alerts.requestExactTiming)}
      />
    </List>
  );
}
