import type { Instant } from '@rung/domain';
import { CODE_DIGITS, CODE_MINUTES } from '../account.ts';

const CODE_TRIES = 5;
const CODE_MS = CODE_MINUTES * 60_000;

export type LoginCode = { code: string; expiresAt: Instant; triesLeft: number };

export function newLoginCode(randomBelow: (limit: number) => number, now: Instant): LoginCode {
  return {
    code: String(randomBelow(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0'),
    expiresAt: now + CODE_MS,
    triesLeft: CODE_TRIES,
  };
}

/** A sign-in by code still counts as that code for as long as a code lasts. */
export function isCodeFresh(usedAt: Instant | null, now: Instant): boolean {
  return usedAt !== null && now - usedAt < CODE_MS;
}

/**
 * Anyone can sign up with any address. So the first code that proves an address ends the password
 * and the tokens from before it, unless whoever gives it shows that they made the account too.
 */
export function shouldClearPassword(account: {
  hasPassword: boolean;
  isEmailConfirmed: boolean;
  isSignedIn: boolean;
  knowsPassword: boolean;
}): boolean {
  const madeTheAccount = account.isSignedIn || account.knowsPassword;
  return account.hasPassword && !account.isEmailConfirmed && !madeTheAccount;
}
