import { apiErrors, parseInput, parseInputOfFreeUser, type Route } from '@rung/contract';
import { isSubscriber, type MemoryDatabase, type StoredUser } from './database';

export type SendCode = (email: string, code: string) => void;

type RequestContext = {
  db: MemoryDatabase;
  sendCode: SendCode;
  /** Null when the request has no token that is still good. */
  caller: { user: StoredUser; token: string } | null;
  pathParameters: object;
};

type SignedInContext = { db: MemoryDatabase; user: StoredUser; token: string };

export type Handler = {
  route: Route;
  answer: (input: unknown, context: RequestContext) => unknown;
};

export function handlePublic<Parsed, Reply>(
  route: Route<unknown, Parsed, Reply>,
  answer: (input: Parsed, context: RequestContext) => NoInfer<Reply | Promise<Reply>>,
): Handler {
  return {
    route,
    answer: (input, context) => answer(parseInput(route, input, context.pathParameters), context),
  };
}

export function handle<Parsed, Reply>(
  route: Route<unknown, Parsed, Reply>,
  answer: (input: Parsed, context: SignedInContext) => NoInfer<Reply | Promise<Reply>>,
): Handler {
  return {
    route,
    answer(input, { db, caller, pathParameters }) {
      if (!caller) throw apiErrors.signedOut();
      const parse = isSubscriber(caller.user) ? parseInput : parseInputOfFreeUser;
      return answer(parse(route, input, pathParameters), { db, ...caller });
    },
  };
}
