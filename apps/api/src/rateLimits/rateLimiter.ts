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
  /** Takes back one attempt that was counted. */
  refund: (key: string) => Promise<unknown>;
  reset: (key: string) => Promise<unknown>;
};

function formatWait(ms: number): string {
  const minutes = Math.ceil(ms / 60_000);
  return minutes <= 60 ? plural(minutes, 'minute') : plural(Math.ceil(minutes / 60), 'hour');
}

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
        throw new ApiError(
          429,
          `Too many attempts. Try again in ${formatWait(error.msBeforeNext)}.`,
        );
      });
    },
    refund: key => limiter.reward(sha256(key)),
    reset: key => limiter.delete(sha256(key)),
  };
}
