import { ApiError } from '@rung/contract';
import { plural } from '@rung/domain';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connect.ts';
import { sha256 } from '../sha256.ts';
import { rateLimits } from './tables.ts';

export type RateLimiter = {
  /** Counts one attempt, and refuses it if it is one too many. */
  consume: (key: string) => Promise<void>;
  reset: (key: string) => Promise<unknown>;
};

/** Counted in the database, so that the limit holds across instances. Keys are stored hashed. */
export function createRateLimiter(
  db: Database,
  name: string,
  { attempts, minutes }: { attempts: number; minutes: number },
): RateLimiter {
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
    async consume(key) {
      await limiter.consume(sha256(key)).catch((error: unknown) => {
        // The library rejects with its result when the limit is passed.
        if (!(error instanceof RateLimiterRes)) throw error;
        const wait = plural(Math.ceil(error.msBeforeNext / 60_000), 'minute');
        throw new ApiError(429, `Too many attempts. Try again in ${wait}.`);
      });
    },
    reset: key => limiter.delete(sha256(key)),
  };
}
