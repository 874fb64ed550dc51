import helmet from '@fastify/helmet';
import { apiErrors, BODY_LIMITS } from '@rung/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';
import { closeWithError, sendError } from './errors.ts';
import { findShapeError } from './jsonShape.ts';

/** How long requests and the analysis of a clip get to finish when the API is told to stop. */
export const SHUTDOWN_MS = 30_000;

/** Peers that cannot be on the internet, so that nobody outside can claim an address. */
const PRIVATE_PEERS = ['loopback', 'linklocal', 'uniquelocal'];

export function createServer({ LOG_LEVEL, PROXY_HOPS }: Settings): FastifyInstance {
  const app = Fastify({
    logger: { level: LOG_LEVEL },
    // Fastify reads the body even of a request that matches no route.
    bodyLimit: BODY_LIMITS.plain,
    requestTimeout: 10 * 60_000,
    // Despite its name, this limits closing too.
    pluginTimeout: SHUTDOWN_MS,
    trustProxy: PROXY_HOPS === undefined ? PRIVATE_PEERS : (_address, hop) => hop < PROXY_HOPS,
    // Without these three, Fastify answers some requests by itself and in its own words.
    frameworkErrors: sendError,
    clientErrorHandler: (error, socket) => {
      app.log.info({ code: error.code }, error.message);
      closeWithError(error, socket);
    },
    return503OnClosing: false,
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      const error = findShapeError(json);
      return error ? done(error) : parseJson(request, json, done);
    },
  );

  app.register(helmet);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw apiErrors.notFound('route');
  });
  return app;
}
