import type { z } from 'zod';
import { routes, type SignedIn } from '@rung/contract';
import type { AppContext } from '../context';
import { markForRestore } from '../openStorage';
import { openUser } from '../openUser';

export type Credentials = { email: string; password: string };
export type CodeAnswer = z.output<typeof routes.verifyCode.input>;

async function saveSignIn(
  context: AppContext,
  { token, user, wasPasswordCleared }: SignedIn,
): Promise<void> {
  const { profile, ...account } = user;
  // Without a profile, the account has no history to wait for.
  if (profile !== null) markForRestore(context, account.id);

  // The account goes first, so that a token is never found beside the account before it.
  context.deviceStorage.setOrThrow('account', account);
  await context.services.tokenStore.write(token);
  context.deviceStorage.remove(`signedOut/${account.id}`);
  // A backup can bring back an account that was gone.
  const { orphanedHistory } = context;
  if (orphanedHistory.getState()?.account.id === account.id) orphanedHistory.setState(null, true);
  openUser(context, { account, token, needsPassword: wasPasswordCleared });
}

export async function signUp(context: AppContext, credentials: Credentials): Promise<void> {
  await saveSignIn(context, await context.services.api(routes.signUp, credentials));
}

export async function signIn(context: AppContext, credentials: Credentials): Promise<void> {
  await saveSignIn(context, await context.services.api(routes.logIn, credentials));
}

export async function requestCode({ services }: AppContext, email: string): Promise<void> {
  await services.api(routes.requestCode, { email });
}

/** Signs in. On a phone that is signed in already, it confirms the email and keeps the password. */
export async function verifyCode(context: AppContext, answer: CodeAnswer): Promise<void> {
  const { auth } = context.app.getState();
  const token = auth.status === 'signed_in' ? auth.token : undefined;
  await saveSignIn(context, await context.services.api(routes.verifyCode, answer, token));
}
