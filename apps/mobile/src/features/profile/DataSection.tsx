import { List, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { ErrorReportsRow } from './ErrorReportsRow';
import { ExportRow } from './ExportRow';
import { SyncRow } from './SyncRow';

export function DataSection(): ReactNode {
  return (
    <Section title={t('profile.data')}>
      <List>
        <SyncRow />
        <ExportRow format="csv" />
        <ExportRow format="json" />
        <ErrorReportsRow />
      </List>
    </Section>
  );
}
