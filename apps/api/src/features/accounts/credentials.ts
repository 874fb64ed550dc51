import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connect.ts';
import { createAttemptLimiter, type SignInAttempt } from './attempts.ts';
import { tryCode, type CodeRow } from './codes.ts';
import { verifySecret } from './secrets.ts';
import { users } from './tables.ts';
import type { UserRow } from './users.ts';

/** Each gives the row that was matched, or null for a wrong guess. */
export type CredentialChecker = {
  checkPassword: (attempt: SignInAttempt, password: string) => Promise<UserRow | null>;
  checkCode: (attempt: SignInAttempt, code: string) => Promise<CodeRow | null>;
};

/** A guess is counted before it is checked and refunded if right, so that a burst is counted too. */
export function createCredentialChecker(db: Database): CredentialChecker {
  const passwords = createAttemptLimiter(db, 'password', {
    perNetwork: 10,
    inAll: 200,
    minutes: 15,
  });
  // By the day, because there are only a million codes to guess from.
  const codes = createAttemptLimiter(db, 'code-guess', {
    perNetwork: 20,
    inAll: 300,
    minutes: 24 * 60,
  });

  return {
    async checkPassword(attempt, password) {
      await passwords.consume(attempt);
      const [user] = await db.select().from(users).where(eq(users.email, attempt.email));
      const isRight = await verifySecret(user?.passwordHash, password);
      if (!user || !isRight) return null;
      await passwords.refund(attempt);
      return user;
    },
    async checkCode(attempt, code) {
      await codes.consume(attempt);
      const sent = await tryCode(db, attempt, code);
      if (!sent) return null;
      await codes.refund(attempt);
      await passwords.resetNetwork(attempt);
      return sent;
    },
  };
}
