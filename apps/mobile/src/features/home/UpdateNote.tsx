import { Banner } from '@rung/ui';
import type { ReactNode } from 'react';
import { useSync } from '@/hooks/useUserContext';
import { t } from '@/i18n';

export function UpdateNote(): ReactNode {
  const needsUpdate = useSync(({ unknownRecords }) => unknownRecords === 'some');
  return (
    needsUpdate && <Banner tone="caution" icon="cloud-download" message={t('app.unknownRecords')} />
  );
}
