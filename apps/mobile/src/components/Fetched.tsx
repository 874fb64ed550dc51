import { Button, Skeleton } from '@rung/ui';
import type { ReactNode } from 'react';
import { useAppState } from '@/hooks/useApp';
import { problemOf } from '@/hooks/useRequest';
import { t } from '@/i18n';
import { RequestBanner } from './RequestBanner';

type FetchedProps<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Data from the server, or else why there is none: offline, failed, or still on its way. */
export function Fetched<Data>({
  query: { data, error, refetch },
  children,
}: FetchedProps<Data>): ReactNode {
  const isOnline = useAppState(state => state.isOnline);
  return (
    <>
      <RequestBanner problem={error && { message: problemOf(error).message }} />
      {isOnline && error && (
        <Button label={t('common.tryAgain')} variant="secondary" onPress={() => void refetch()} />
      )}
      {data === undefined
        ? isOnline && !error && <Skeleton label={t('common.loading')} />
        : children(data)}
    </>
  );
}
