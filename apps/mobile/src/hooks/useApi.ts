import type { Route } from '@rung/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from '@/application/callApi';
import { useUserContext } from './useUserContext';

/** The start of the key of every query that reads a route as it is. */
export const API_QUERIES = ['api'];

export function useApiQuery<Input, Reply>(
  route: Route<Input, unknown, Reply>,
  input: NoInfer<Input>,
): UseQueryResult<Reply> {
  const context = useUserContext();
  return useQuery({
    queryKey: [...API_QUERIES, route.path, input],
    queryFn: () => callApi(context, route, input),
  });
}

/** Changes something on the server, and has everything shown from there read again. */
export function useApiMutation<Input, Reply>(
  route: Route<Input, unknown, Reply>,
): UseMutationResult<Reply, Error, Input> {
  const context = useUserContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => callApi(context, route, input),
    // After a failure too: the reply may be all that was lost, or the screen may be out of date.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: API_QUERIES }),
  });
}
