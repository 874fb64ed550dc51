import type { Route } from '@rung/contract';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/application/account/callApi';
import { whenSynced } from '@/application/sync/keepInSync';
import { useAppState } from './useApp';
import { useRequest, type Request } from './useRequest';
import { useUser } from './useUser';

/** Something that lives only on the server. */
export function useApiQuery<Input, Reply>(
  route: Route<Input, unknown, Reply>,
  input: NoInfer<Input>,
): UseQueryResult<Reply> {
  const user = useUser();
  const isOnline = useAppState(state => state.isOnline);
  return useQuery({
    queryKey: ['api', route.path, input],
    queryFn: () => callApi(user, route, input),
    enabled: isOnline,
  });
}

type Change = <Input, Reply>(
  route: Route<Input, unknown, Reply>,
  input: NoInfer<Input>,
  onDone?: (reply: Reply) => void,
) => void;

/** Changes something on the server, and has everything shown from there read again. */
export function useApiChange(): { request: Request; change: Change } {
  const user = useUser();
  const queries = useQueryClient();
  const request = useRequest();
  return {
    request,
    change: (route, input, onDone) =>
      request.send(async () => {
        // A change may be about a session that has not reached the server yet.
        await whenSynced(user);
        const reply = await callApi(user, route, input);
        onDone?.(reply);
        await queries.invalidateQueries({ queryKey: ['api'] });
      }),
  };
}
