import { ApiError } from './errors.ts';
import type { Route } from './route.ts';

const KB = 1024;
const MB = 1024 * KB;

/** In bytes. Parsing a body holds the whole process, so a route takes no more than it needs. */
export const BODY_LIMITS = {
  plain: 4 * KB,
  storePayload: 64 * KB,
  /** A question to the coach carries the targets of the open session. */
  coachRequest: 64 * KB,
  batch: 512 * KB,
  batchOfSessions: MB,
};

export function bodyLimitOf(route: Route): number {
  return route.bodyLimit ?? BODY_LIMITS.plain;
}

export function bodyTooLargeError(limit: number): ApiError {
  const size = limit < MB ? `${limit / KB} KB` : `${limit / MB} MB`;
  return new ApiError(413, `The body is larger than ${size}.`);
}
