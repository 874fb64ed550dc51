import { routes, type User } from '@rung/contract';
import { addDays } from '@rung/domain';
import type { z } from 'zod';
import { requireSignedIn } from '../auth';
import { callApi } from '../callApi';
import type { UserContext } from '../context';
import { changePreferences } from '../preferences';

const PUT_OFF_DAYS = 30;

export type PasswordChange = z.output<typeof routes.setPassword.input>;
export type EmailCorrection = z.output<typeof routes.correctEmail.input>;

function saveAccount(context: UserContext, { profile: _, ...account }: User): void {
  context.deviceStorage.set('account', account);
  context.app.setState({ auth: { ...requireSignedIn(context), status: 'signed_in', account } });
}

export function stopAskingForPassword(context: UserContext): void {
  context.app.setState({
    auth: { ...requireSignedIn(context), status: 'signed_in', needsPassword: false },
  });
}

export async function setPassword(context: UserContext, change: PasswordChange): Promise<void> {
  saveAccount(context, await callApi(context, routes.setPassword, change));
  stopAskingForPassword(context);
}

export async function correctEmail(
  context: UserContext,
  correction: EmailCorrection,
): Promise<void> {
  saveAccount(context, await callApi(context, routes.correctEmail, correction));
}

/** An unconfirmed email may have been confirmed or corrected on another phone. */
export async function refreshEmail(context: UserContext): Promise<void> {
  if (requireSignedIn(context).account.isEmailConfirmed) return;
  const user = await callApi(context, routes.getMe, {}).catch(context.services.reportError);
  if (user) saveAccount(context, user);
}

export function putOffConfirmingEmail(context: UserContext): void {
  const { today } = context.training.getState();
  changePreferences(context, { emailPutOffUntil: addDays(today, PUT_OFF_DAYS) });
}
