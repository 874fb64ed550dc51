import { ApiError, bodyTooLargeError } from '@rung/contract';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

/** PostgreSQL's classes for a lost connection and a server going down, and the system's own. */
const OUTAGE_CODE = /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** The driver gives these no code. */
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded|not queryable/;

const UNREADABLE = 'The request could not be read.';

/** Our words for what Fastify and Node find wrong with a request, by the error's code. */
const MESSAGES: Record<string, string> = {
  FST_ERR_CTP_EMPTY_JSON_BODY: 'The body must be a JSON object.',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'The body must be JSON, or a video for a clip.',
  FST_ERR_BAD_URL: 'The path is not valid.',
  FST_ERR_MAX_PARAM_LENGTH: 'The path is too long.',
  ERR_HTTP_REQUEST_TIMEOUT: 'That took too long to send. Try again.',
  HPE_HEADER_OVERFLOW: 'The headers are too large.',
};

const SOCKET_STATUSES: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const hasOutageCode = 'code' in error && OUTAGE_CODE.test(String(error.code));
  return hasOutageCode || OUTAGE_MESSAGE.test(error.message);
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return bodyTooLargeError(request.routeOptions.bodyLimit);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, MESSAGES[error.code] ?? UNREADABLE, { cause: error });
  }

  // Drizzle's own error quotes the values of the query, which do not belong in a log.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return isOutage(cause)
    ? new ApiError(503, 'Rung is unavailable for a moment. Try again shortly.', { cause })
    : new ApiError(500, 'Something went wrong on our side. Try again.', { cause });
}

/** The user gets our words, and the log gets the cause. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, message, field, reason, cause } = toApiError(error, request);
  const level = status >= 500 ? 'error' : 'info';
  if (cause !== undefined) request.log[level]({ err: cause }, message);
  reply.status(status).send({ message, field, reason });
}

/** For a request that Node gave up reading, which leaves only its socket to answer on. */
export function closeWithError({ code }: ConnectionError, socket: Socket): void {
  const status = SOCKET_STATUSES[code] ?? 400;
  const body = JSON.stringify({ message: MESSAGES[code] ?? UNREADABLE });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
