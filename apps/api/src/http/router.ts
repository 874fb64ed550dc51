import { bodyLimitOf, hasBody, parseInput, parseInputOfFreeUser, type Route } from '@rung/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  createConcurrencyLimiter,
  type ConcurrencyLimiter,
} from '../rateLimits/concurrencyLimiter.ts';
import type { RateLimiter } from '../rateLimits/rateLimiter.ts';
import { networkOf } from './network.ts';

/** Well under the pool's ten connections, so that no caller can hold them all. */
const REQUESTS_AT_ONCE = 4;

export type Caller = { userId: string; tokenHash: string };

type AccessChecks = {
  /** Refuses a request that has no token that is still good. */
  authenticate: (request: FastifyRequest) => Promise<Caller>;
  hasSubscription: (userId: string) => Promise<boolean>;
};

type Serve<Context extends unknown[]> = <Parsed, Reply>(
  route: Route<unknown, Parsed, Reply>,
  handle: (input: Parsed, ...context: Context) => NoInfer<Reply | Promise<Reply>>,
) => void;

/** Serves the contract's routes, with each handler's input and reply typed by its route. */
export type Router = {
  app: FastifyInstance;
  public: Serve<[FastifyRequest]>;
  /** Counts each request against its network before its body is read, so a bad one counts too. */
  publicLimitedBy: (limiter: RateLimiter) => Serve<[FastifyRequest]>;
  signedIn: Serve<[Caller, FastifyRequest]>;
  /** For slow or heavy requests, which then wait apart from their user's others. */
  signedInLimitedBy: (limiter: ConcurrencyLimiter) => Serve<[Caller, FastifyRequest]>;
};

function sentTo(route: Route, { body, query }: FastifyRequest): unknown {
  return hasBody(route) ? body : query;
}

function isSold({ access }: Route): boolean {
  return access === 'paid' || access === 'paid_with_free_sample';
}

export function createRouter(
  app: FastifyInstance,
  { authenticate, hasSubscription }: AccessChecks,
): Router {
  app.decorateRequest('caller', null);
  const requests = createConcurrencyLimiter(REQUESTS_AT_ONCE);

  function servePublic(limiter?: RateLimiter): Serve<[FastifyRequest]> {
    return (route, handle) => {
      app.route({
        method: route.method,
        url: route.path,
        bodyLimit: bodyLimitOf(route),
        async onRequest(request) {
          await limiter?.consume(networkOf(request));
        },
        handler: request =>
          requests(networkOf(request), () =>
            handle(parseInput(route, sentTo(route, request), request.params), request),
          ),
      });
    };
  }

  function serveSignedIn(inTurn: ConcurrencyLimiter): Serve<[Caller, FastifyRequest]> {
    return (route, handle) => {
      app.route({
        method: route.method,
        url: route.path,
        bodyLimit: bodyLimitOf(route),
        // Before the body is read, so that a stranger cannot make the server parse one.
        async onRequest(request) {
          request.setDecorator('caller', await authenticate(request));
        },
        handler(request) {
          const caller = request.getDecorator<Caller>('caller');
          return inTurn(caller.userId, async () => {
            const isUnpaid = isSold(route) && !(await hasSubscription(caller.userId));
            const parse = isUnpaid ? parseInputOfFreeUser : parseInput;
            return handle(parse(route, sentTo(route, request), request.params), caller, request);
          });
        },
      });
    };
  }

  return {
    app,
    public: servePublic(),
    publicLimitedBy: servePublic,
    signedIn: serveSignedIn(requests),
    signedInLimitedBy: serveSignedIn,
  };
}
