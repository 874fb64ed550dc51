import type { AxiosAdapter } from 'axios';
import { createApiClient } from '@/data/remote/client';
import type { Api } from '@/ports/api';
import type { StandIn } from './standIn';

/** The app's own client, wired straight to a stand-in. Everything still travels as JSON. */
export function connectInProcess(standIn: StandIn): Api {
  const adapter: AxiosAdapter = async config => {
    const { status, body } = await standIn({
      method: config.method?.toUpperCase() ?? 'GET',
      path: config.url ?? '/',
      authorization: config.headers.Authorization?.toString(),
      input: typeof config.data === 'string' ? JSON.parse(config.data) : config.params,
    });
    return { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
  };
  return createApiClient({ adapter });
}
