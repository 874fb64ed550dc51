import { Banner, Button, Skeleton } from '@rung/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeError } from '@/application/errors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { OfflineBanner } from './OfflineBanner';

type QueryStatusProps = {
  query: Pick<UseQueryResult, 'error' | 'isLoading'> & { refetch: () => unknown };
};

/** Says that a query is offline, has failed, or is loading for the first time. */
export function QueryStatus({ query: { error, isLoading, refetch } }: QueryStatusProps): ReactNode {
  if (!useIsOnline()) return <OfflineBanner />;
  if (isLoading) return <Skeleton label={t('common.loading')} />;
  if (!error) return null;

  return (
    <>
      <Banner message={describeError(error)} />
      <Button label={t('common.tryAgain')} variant="secondary" onPress={() => void refetch()} />
    </>
  );
}
