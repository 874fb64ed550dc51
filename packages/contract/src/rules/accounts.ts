import type { Instant } from '@rung/domain';
import { CODE_DIGITS, CODE_MINUTES } from '../account.ts';

const CODE_TRIES = 5;

export type LoginCode = { code: string; expiresAt: Instant; triesLeft: number };

export function newLoginCode(randomBelow: (limit: number) => number, now: Instant): LoginCode {
  return {
    code: String(randomBelow(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0'),
    expiresAt: now + CODE_MINUTES * 60_000,
    triesLeft: CODE_TRIES,
  };
}

/**
 * Anyone can sign up with any address. So the first code that proves an address ends the password
 * and the tokens from before it, unless it comes from a phone that is signed in to that account.
 */
export function shouldClearPassword(account: {
  hasPassword: boolean;
  isEmailConfirmed: boolean;
  isSignedIn: boolean;
}): boolean {
  return account.hasPassword && !account.isEmailConfirmed && !account.isSignedIn;
}
