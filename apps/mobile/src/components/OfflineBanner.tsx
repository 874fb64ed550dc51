import { Banner } from '@rung/ui';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';

/** Draws nothing while the phone is online. */
export function OfflineBanner(): ReactNode {
  return !useIsOnline() && <Banner tone="caution" icon="wifi-off" message={t('app.offline')} />;
}
