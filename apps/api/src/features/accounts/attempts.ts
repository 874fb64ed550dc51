import type { Database } from '../../database/connect.ts';
import { createRateLimiter } from '../../rateLimits/rateLimiter.ts';

/** Which account is being tried, and from where. */
export type SignInAttempt = { email: string; network: string };

type AttemptLimiter = {
  consume: (attempt: SignInAttempt) => Promise<void>;
  refund: (attempt: SignInAttempt) => Promise<void>;
  resetNetwork: (attempt: SignInAttempt) => Promise<unknown>;
};

function keyOf({ email, network }: SignInAttempt): string {
  return `${email} ${network}`;
}

/**
 * A stranger uses up only their own network's attempts at an account, and so cannot lock its owner
 * out. The ceiling for all networks together stops someone who has many.
 */
export function createAttemptLimiter(
  db: Database,
  name: string,
  { perNetwork, inAll, minutes }: { perNetwork: number; inAll: number; minutes: number },
): AttemptLimiter {
  const byNetwork = createRateLimiter(db, `${name}-network`, { attempts: perNetwork, minutes });
  const byAccount = createRateLimiter(db, name, { attempts: inAll, minutes });

  return {
    async consume(attempt) {
      // In this order, so that what one network is refused never counts towards the ceiling.
      await byNetwork.consume(keyOf(attempt));
      await byAccount.consume(attempt.email);
    },
    async refund(attempt) {
      await byNetwork.refund(keyOf(attempt));
      await byAccount.refund(attempt.email);
    },
    resetNetwork: attempt => byNetwork.reset(keyOf(attempt)),
  };
}
