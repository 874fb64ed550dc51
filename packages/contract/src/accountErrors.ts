import { CODE_MINUTES } from './account.ts';
import { ApiError } from './errors.ts';

/** Why the server revoked a token that a phone still holds, and what that phone is told. */
const SIGN_OUT_MESSAGES = {
  email_confirmed:
    'You were signed out because a code sent to this email was used on another phone, which ended your password. If this email is yours, sign in with a code.',
  backup_restored:
    'You were signed out to keep your account safe, because our server went back to a backup. If you changed your password lately, use the earlier one or a code.',
  password_changed:
    'You were signed out because your password was changed on another phone. Sign in with the new one, or with a code.',
};

export type SignOutReason = keyof typeof SIGN_OUT_MESSAGES;

const WRONG_CODE = 'That code is wrong or has expired.';

export const accountErrors = {
  revoked: (reason: SignOutReason): ApiError =>
    new ApiError(401, SIGN_OUT_MESSAGES[reason], { reason }),
  wrongPassword: (): ApiError =>
    new ApiError(401, 'That email and password do not match.', { field: 'password' }),
  wrongCode: (): ApiError => new ApiError(401, WRONG_CODE, { field: 'code' }),

  // These three are not 401, on which the app would sign out.
  wrongCurrentPassword: (): ApiError =>
    new ApiError(403, 'That is not your current password.', { field: 'currentPassword' }),
  wrongCodeWhileSignedIn: (): ApiError => new ApiError(403, WRONG_CODE, { field: 'code' }),
  proofNeeded: (): ApiError =>
    new ApiError(
      403,
      `This needs your current password or a fresh code. For ${CODE_MINUTES} minutes after signing in with a code, it needs neither.`,
    ),

  emailTaken: (): ApiError =>
    new ApiError(409, 'This email already has an account. Sign in instead.', { field: 'email' }),
  emailOfAnotherAccount: (): ApiError =>
    new ApiError(409, 'Another Rung account has that email already.', { field: 'email' }),
  alreadyConfirmed: (): ApiError =>
    new ApiError(409, 'Your email is confirmed already, so it cannot be changed.'),
  wouldClearPassword: (): ApiError =>
    new ApiError(409, 'This code would end the account’s password. Give that password to keep it.'),

  codeNotSent: (cause: unknown): ApiError =>
    new ApiError(503, 'The code could not be sent. Check the address, or try again shortly.', {
      cause,
    }),
};
