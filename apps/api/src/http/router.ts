import { apiErrors, hasBody, parseInput, parseInputOfFreeUser, type Route } from '@rung/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export type Caller = { userId: string; tokenHash: string; isSubscriber: boolean };

/** Null when the request has no token that is still good. */
type Authenticate = (request: FastifyRequest) => Promise<Caller | null>;

type Serve<Context extends unknown[]> = <Parsed, Reply>(
  route: Route<unknown, Parsed, Reply>,
  handle: (input: Parsed, ...context: Context) => NoInfer<Reply | Promise<Reply>>,
) => void;

/** Serves the contract's routes, with each handler's input and reply typed by its route. */
export type Router = {
  app: FastifyInstance;
  authenticate: Authenticate;
  public: Serve<[FastifyRequest]>;
  signedIn: Serve<[Caller, FastifyRequest]>;
};

function sentTo(route: Route, { body, query }: FastifyRequest): unknown {
  return hasBody(route) ? body : query;
}

export function createRouter(app: FastifyInstance, authenticate: Authenticate): Router {
  app.decorateRequest('caller', null);

  return {
    app,
    authenticate,
    public(route, handle) {
      app.route({
        method: route.method,
        url: route.path,
        handler(request) {
          return handle(parseInput(route, sentTo(route, request), request.params), request);
        },
      });
    },
    signedIn(route, handle) {
      app.route({
        method: route.method,
        url: route.path,
        // Before the body is read, so that a stranger cannot make the server parse one.
        async onRequest(request) {
          const caller = await authenticate(request);
          if (!caller) throw apiErrors.signedOut();
          request.setDecorator('caller', caller);
        },
        handler(request) {
          const caller = request.getDecorator<Caller>('caller');
          const parse = caller.isSubscriber ? parseInput : parseInputOfFreeUser;
          return handle(parse(route, sentTo(route, request), request.params), caller, request);
        },
      });
    },
  };
}
