import { routes } from '@rung/contract';
import type { UserContext } from '../context';
import { callApi, leave, requireSignedIn } from './callApi';

export async function signOut(context: UserContext): Promise<void> {
  const { token } = requireSignedIn(context);
  await leave(context, null);
  // Signing out works offline too. The token is gone from the phone, and expires unused.
  await context.services.api(routes.logOut, {}, token).catch(() => null);
}

export function stopAskingForPassword(context: UserContext): void {
  context.app.setState({ auth: { ...requireSignedIn(context), needsPassword: false } });
}

export async function setPassword(context: UserContext, password: string): Promise<void> {
  await callApi(context, routes.setPassword, { password });
  stopAskingForPassword(context);
}

export async function deleteAccount(context: UserContext): Promise<void> {
  await callApi(context, routes.deleteMe, {});
  await leave(context, null);
  context.shelf.clear();
}
