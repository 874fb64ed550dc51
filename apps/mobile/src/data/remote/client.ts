import { errorSchema, hasBody, pathOf, Refusal, type Route } from '@rung/contract';
import axios, { type CreateAxiosDefaults } from 'axios';
import type { Api } from '@/ports/api';

const TIMEOUT_MS = 15_000;

export function readReply<Reply>(
  route: Route<unknown, unknown, Reply>,
  status: number,
  body: unknown,
): Reply {
  if (status < 300) return route.reply.parse(body);
  // Any other body came from something in between, such as a proxy or a hotel's sign-in page.
  const { message, field } = errorSchema.parse(body);
  throw new Refusal(status, message, field);
}

export function createApiClient(config: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>): Api {
  const http = axios.create({ ...config, timeout: TIMEOUT_MS, validateStatus: null });

  return async (route, input, token) => {
    const { status, data } = await http.request<unknown>({
      method: route.method,
      url: pathOf(route, input),
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      ...(hasBody(route) ? { data: input } : { params: input }),
    });
    return readReply(route, status, data);
  };
}
