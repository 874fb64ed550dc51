import { routes } from '@rung/contract';
import { clearSignIn, requireSignedIn } from '../auth';
import { callApi } from '../callApi';
import type { UserContext } from '../context';

export async function signOut(context: UserContext): Promise<void> {
  const { token } = requireSignedIn(context);
  await clearSignIn(context, null);
  // Signing out works offline too. The token is gone from the phone, and expires unused.
  await context.services.api(routes.logOut, {}, token).catch(context.services.reportError);
}

export function removeFromPhone({ services, deviceStorage, storage, userId }: UserContext): void {
  storage.clear();
  deviceStorage.remove(`signedOut/${userId}`);
  services.removeSharedFiles();
  services.clips.removeOfUser(userId);
}

export async function deleteAccount(context: UserContext): Promise<void> {
  await callApi(context, routes.deleteMe, {});
  await clearSignIn(context, null);
  removeFromPhone(context);
}
