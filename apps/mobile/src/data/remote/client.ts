import { ApiError, errorSchema, hasBody, pathOf, type Route } from '@rung/contract';
import axios, { isAxiosError, type CreateAxiosDefaults } from 'axios';
import { NetworkError, UnknownReplyError, type Api } from '@/ports/api';

const TIMEOUT_MS = 15_000;

export function readReply<Reply>(
  route: Route<unknown, unknown, Reply>,
  status: number,
  text: string,
): Reply {
  // A body that is not the API's came from something in between, such as a hotel's sign-in page.
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch (error) {
    throw new NetworkError(error);
  }
  if (status < 300) {
    const reply = route.reply.safeParse(body);
    if (!reply.success) throw new UnknownReplyError(reply.error);
    return reply.data;
  }

  const { data, error } = errorSchema.safeParse(body);
  throw data ? new ApiError(status, data.message, data) : new NetworkError(error);
}

export function createApiClient(config: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>): Api {
  const http = axios.create({
    ...config,
    timeout: TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
  });

  return async (route, input, token) => {
    const { status, data } = await http
      .request<string>({
        method: route.method,
        url: pathOf(route, input),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        ...(hasBody(route) ? { data: input } : { params: input }),
      })
      .catch((error: unknown) => {
        throw isAxiosError(error) ? new NetworkError(error) : error;
      });
    return readReply(route, status, data);
  };
}
