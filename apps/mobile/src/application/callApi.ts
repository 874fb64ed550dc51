import { ApiError, type Route } from '@rung/contract';
import { clearSignIn, requireSignedIn } from './auth';
import type { UserContext } from './context';

/** Sends a request with the user's token, and signs them out if the server no longer takes it. */
export async function withToken<Reply>(
  context: UserContext,
  send: (token: string) => Promise<Reply>,
): Promise<Reply> {
  const { token, account } = requireSignedIn(context);
  try {
    const reply = await send(token);
    requireSignedIn(context);
    return reply;
  } catch (error) {
    const isRefused = error instanceof ApiError && error.status === 401;
    if (isRefused && requireSignedIn(context).token === token) {
      await clearSignIn(context, { email: account.email, error });
    }
    throw error;
  }
}

/** How a signed-in user calls any route. Components do so through `useApiQuery` and `useApiMutation`. */
export function callApi<Input, Reply>(
  context: UserContext,
  route: Route<Input, unknown, Reply>,
  input: NoInfer<Input>,
): Promise<Reply> {
  return withToken(context, token => context.services.api(route, input, token));
}
