import { ApiError } from '@rung/contract';
import { plural } from '@rung/domain';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../database/connect.ts';
import { fingerprint } from './secrets.ts';
import { rateLimits } from './tables.ts';

export type Limiter = {
  /** Counts one attempt, and refuses it if it is one too many. */
  spend: (who: string) => Promise<void>;
  forgive: (who: string) => Promise<unknown>;
};

/** Counted in the database, so that the limit holds across instances. Keys are stored hashed. */
export function createLimiter(
  db: Database,
  name: string,
  { attempts, minutes }: { attempts: number; minutes: number },
): Limiter {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: attempts,
    duration: minutes * 60,
  });

  return {
    async spend(who) {
      await limiter.consume(fingerprint(who)).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new ApiError(
          429,
          `Too many attempts. Try again in ${plural(Math.ceil(outcome.msBeforeNext / 60_000), 'minute')}.`,
        );
      });
    },
    forgive: who => limiter.delete(fingerprint(who)),
  };
}
