import type { Analysis } from '@rung/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { cachedAnalysis, fetchAnalysis } from '@/application/filmedSets';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { useUserContext } from '@/hooks/useUserContext';
import type { VideoKey } from '@/types/video';

const POLL_MS = 1000;

/** A finished analysis never changes, except that subscribing adds its form scores. */
function isComplete(analysis: Analysis | undefined, isSubscriber: boolean): boolean {
  if (analysis?.status !== 'done') return false;
  return !isSubscriber || analysis.reps.some(({ form }) => form !== null);
}

/** Asks again for as long as the API is working on it. */
export function useAnalysis(video: VideoKey | undefined): UseQueryResult<Analysis> {
  const context = useUserContext();
  const isSubscriber = useIsSubscriber();
  return useQuery({
    queryKey: ['analysis', video, isSubscriber],
    queryFn: video ? () => fetchAnalysis(context, video) : skipToken,
    initialData: () => video && cachedAnalysis(context, video),
    staleTime: ({ state }) => (isComplete(state.data, isSubscriber) ? Infinity : 0),
    refetchInterval: ({ state }) => state.data?.status === 'working' && POLL_MS,
  });
}
