import { Refusal, type Route } from '@rung/contract';
import type { Auth } from '@/stores/app';
import type { AppContext, UserContext } from '../context';

/** Forgets the sign-in. The user's training stays on the phone, under their id. */
export async function leave(
  { services, device, app }: AppContext,
  expiredEmail: string | null,
): Promise<void> {
  device.remove('account');
  app.setState({ auth: { status: 'signed_out', expiredEmail } });
  await services.tokenVault.clear();
}

/** Stops work that outlives a sign-out from using the next account's token, or storing a reply. */
export function requireSignedIn({ app, userId }: UserContext): Auth & { status: 'signed_in' } {
  const { auth } = app.getState();
  if (auth.status !== 'signed_in' || auth.account.id !== userId) {
    throw new Error('This user has signed out.');
  }
  return auth;
}

export async function callApi<Input, Reply>(
  context: UserContext,
  route: Route<Input, unknown, Reply>,
  input: NoInfer<Input>,
): Promise<Reply> {
  const { token, account } = requireSignedIn(context);
  try {
    const reply = await context.services.api(route, input, token);
    requireSignedIn(context);
    return reply;
  } catch (error) {
    const isTokenDead = error instanceof Refusal && error.status === 401;
    if (isTokenDead && requireSignedIn(context).token === token) {
      await leave(context, account.email);
    }
    throw error;
  }
}
