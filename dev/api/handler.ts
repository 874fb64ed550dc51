import { admit, parseInput, apiErrors, type Route } from '@rung/contract';
import { isSubscriber, type Member, type Store } from './store';

export type Call = { store: Store; token: string; pathParameters: object };

export type Handler = { route: Route; answer: (input: unknown, call: Call) => unknown };

export function handlePublic<Parsed, Reply>(
  route: Route<unknown, Parsed, Reply>,
  answer: (input: Parsed, call: Call) => NoInfer<Reply | Promise<Reply>>,
): Handler {
  return {
    route,
    answer: (input, call) => answer(parseInput(route, input, call.pathParameters), call),
  };
}

export function handle<Parsed, Reply>(
  route: Route<unknown, Parsed, Reply>,
  answer: (input: Parsed, member: Member, call: Call) => NoInfer<Reply | Promise<Reply>>,
): Handler {
  return {
    route,
    answer(input, call) {
      const member = call.store.tokens.get(call.token);
      if (!member) throw apiErrors.signedOut();
      const parsed = admit(route, isSubscriber(member), () =>
        parseInput(route, input, call.pathParameters),
      );
      return answer(parsed, member, call);
    },
  };
}
