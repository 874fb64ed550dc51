import { ownLiftIds } from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ErrorReportsRow } from './ErrorReportsRow';
import { ExportRow } from './ExportRow';
import { SyncRow } from './SyncRow';

export function DataSection(): ReactNode {
  const navigation = useStackNavigation();
  const ownLiftCount = ownLiftIds(useCoachState()).length;
  return (
    <Section title={t('profile.data')}>
      <List>
        <SyncRow />
        {ownLiftCount > 0 && (
          <Row
            icon="dumbbell"
            title={t('ownLifts.title')}
            detail={t('ownLifts.count', { count: ownLiftCount })}
            onPress={() => navigation.navigate('OwnLifts')}
          />
        )}
        <Row
          icon="cloud-download"
          title={t('importing.row')}
          detail={t('importing.rowDetail')}
          onPress={() => navigation.navigate('Import')}
        />
        <ExportRow format="csv" />
        <ExportRow format="json" />
        <ErrorReportsRow />
      </List>
    </Section>
  );
}
