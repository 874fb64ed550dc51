import {
  accountErrors,
  apiErrors,
  parseInput,
  parseInputOfFreeUser,
  type Route,
} from '@rung/contract';
import { isSubscriber, type MemoryDatabase, type StoredUser } from './database';

export type SendCode = (email: string, code: string) => void;

type RequestContext = {
  db: MemoryDatabase;
  sendCode: SendCode;
  token: string | undefined;
  pathParameters: object;
};

type SignedInContext = { db: MemoryDatabase; user: StoredUser; token: string };

export type Handler = {
  route: Route;
  answer: (input: unknown, context: RequestContext) => unknown;
};

function authenticate({ db, token }: RequestContext): SignedInContext {
  if (!token) throw apiErrors.signedOut();
  const user = db.usersByToken.get(token);
  if (user) return { db, user, token };
  const reason = db.revokedTokens.get(token);
  throw reason ? accountErrors.revoked(reason) : apiErrors.signedOut();
}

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
    answer(input, context) {
      const signedIn = authenticate(context);
      const parse = isSubscriber(signedIn.user) ? parseInput : parseInputOfFreeUser;
      return answer(parse(route, input, context.pathParameters), signedIn);
    },
  };
}
