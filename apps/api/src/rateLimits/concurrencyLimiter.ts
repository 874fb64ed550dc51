import { ApiError } from '@rung/contract';
import pLimit, { type LimitFunction } from 'p-limit';

const MOST_WAITING = 100;

export type ConcurrencyLimiter = <Result>(
  key: string,
  work: () => Result | Promise<Result>,
) => Promise<Result>;

/**
 * Runs only so much of each key's work at once, and has the rest wait in order. It shares out what
 * belongs to this process, such as its database connections, so it counts in memory.
 */
export function createConcurrencyLimiter(atOnce: number): ConcurrencyLimiter {
  const queues = new Map<string, { run: LimitFunction; unfinished: number }>();

  return async (key, work) => {
    const queue = queues.get(key) ?? { run: pLimit(atOnce), unfinished: 0 };
    if (queue.unfinished >= atOnce + MOST_WAITING) {
      throw new ApiError(429, 'Too many requests at once. Try again shortly.');
    }

    queues.set(key, queue);
    queue.unfinished += 1;
    try {
      return await queue.run(work);
    } finally {
      queue.unfinished -= 1;
      if (queue.unfinished === 0) queues.delete(key);
    }
  };
}
