import { MAX_BODY_BYTES, ApiError } from '@rung/contract';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** PostgreSQL's classes for a lost connection and a server going down, and the system's own. */
const OUTAGE_CODE = /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** The driver gives these no code. */
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded|not queryable/;

function isOutage(error: unknown): boolean {
  return (
    error instanceof Error &&
    (('code' in error && OUTAGE_CODE.test(String(error.code))) ||
      OUTAGE_MESSAGE.test(error.message))
  );
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(413, `The body is larger than ${MAX_BODY_BYTES / 2 ** 20} MB.`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, error.message);
  }

  // Drizzle's own error quotes the values of the query, which do not belong in a log.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  request.log.error(cause);
  return isOutage(cause)
    ? new ApiError(503, 'Rung is unavailable for a moment. Try again shortly.')
    : new ApiError(500, 'Something went wrong on our side. Try again.');
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, message, field } = toApiError(error, request);
  return reply.status(status).send({ message, field });
}
