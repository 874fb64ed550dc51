import { routes, type SignedIn } from '@rung/contract';
import type { AppContext } from '../context';
import { openUserShelf } from '../shelves';

export type Credentials = { email: string; password: string };

async function enter(
  context: AppContext,
  { token, user, wasPasswordCleared }: SignedIn,
): Promise<void> {
  const { profile, ...account } = user;
  const shelf = openUserShelf(context, account.id);
  if (!shelf.get('syncPoint')) {
    shelf.set('syncPoint', { epoch: null, cursor: 0, isRestoring: profile !== null });
  }

  await context.services.tokenVault.write(token);
  context.device.set('account', account);
  context.app.setState({
    auth: { status: 'signed_in', account, token, needsPassword: wasPasswordCleared },
  });
}

export async function signUp(context: AppContext, credentials: Credentials): Promise<void> {
  await enter(context, await context.services.api(routes.signUp, credentials));
}

export async function signIn(context: AppContext, credentials: Credentials): Promise<void> {
  await enter(context, await context.services.api(routes.logIn, credentials));
}

export async function requestCode({ services }: AppContext, email: string): Promise<void> {
  await services.api(routes.requestCode, { email });
}

/** Signs in. On a phone that is signed in already, it confirms the email and keeps the password. */
export async function verifyCode(context: AppContext, email: string, code: string): Promise<void> {
  const { auth } = context.app.getState();
  const token = auth.status === 'signed_in' ? auth.token : undefined;
  await enter(context, await context.services.api(routes.verifyCode, { email, code }, token));
}
