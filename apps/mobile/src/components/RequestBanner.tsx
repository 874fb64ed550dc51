import { Banner } from '@rung/ui';
import type { ReactNode } from 'react';
import { useAppState } from '@/hooks/useApp';
import type { Problem } from '@/hooks/useRequest';
import { t } from '@/i18n';

type RequestBannerProps = { problem: Problem | null };

/** Says that the phone is offline, or why a request failed if no field of the form does. */
export function RequestBanner({ problem }: RequestBannerProps): ReactNode {
  const isOnline = useAppState(state => state.isOnline);
  if (!isOnline) return <Banner tone="caution" icon="wifi-off" message={t('app.offline')} />;
  return problem && !problem.field ? <Banner message={problem.message} /> : null;
}
