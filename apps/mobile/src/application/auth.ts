import type { Expiry, SignIn } from '@/stores/app';
import type { AppContext, UserContext } from './context';

/** Forgets the sign-in. The user's training stays on the phone, under their id. */
export async function clearSignIn(
  { services, deviceStorage, app, signedIn }: AppContext,
  expiry: Expiry | null,
): Promise<void> {
  const account = deviceStorage.get('account');
  const signedOutBy = expiry ? 'server' : 'user';
  if (account) deviceStorage.set(`signedOut/${account.id}`, { ...account, signedOutBy });
  deviceStorage.remove('account');
  signedIn.setState(null, true);
  app.setState({ auth: { status: 'signed_out', expiry } });
  await services.tokenStore.clear();
}

/** Stops work that outlives a sign-out from using the next account's token, or storing a reply. */
export function requireSignedIn(context: UserContext): SignIn {
  const { auth } = context.app.getState();
  if (auth.status !== 'signed_in' || context.signedIn.getState() !== context) {
    throw new Error('This user has signed out.');
  }
  return auth;
}
