import { useIsFocused } from '@react-navigation/native';
import type { Read } from '@rung/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchRead, isReadCurrent, keptRead, type WantedRead } from '@/application/coachTexts';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { useTraining, useUserContext } from '@/hooks/useUserContext';

type ReadQuery = {
  /** Null until there is a text that agrees with the history on this phone. */
  read: Read | null;
  error: Error | null;
  isLoading: boolean;
  refetch: () => unknown;
};

export function useRead(wanted: WantedRead): ReadQuery {
  const context = useUserContext();
  const isSubscriber = useIsSubscriber();
  const state = useTraining(all => all);
  const { today, coach } = state;

  const { data, dataUpdatedAt, error, refetch } = useQuery({
    // A change in these may give the coach more to say. The kept text shows until it has.
    queryKey: ['read', wanted, { today, lastEntryAt: coach.lastEntryAt, isSubscriber }],
    queryFn: () => fetchRead(context, wanted),
    initialData: () => keptRead(context, wanted),
  });

  const isOutdated = data !== undefined && !isReadCurrent(state, wanted, data);
  // A covered tab keeps an earlier state, with which no new text would ever agree.
  const isDue = useIsFocused() && isOutdated;
  useEffect(() => {
    if (isDue) void refetch({ cancelRefetch: false });
  }, [isDue, dataUpdatedAt, refetch]);

  const read = data && !isOutdated ? data.writing : null;
  return { read, error, isLoading: read === null && error === null, refetch };
}
