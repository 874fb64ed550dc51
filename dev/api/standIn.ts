import { Refusal } from '@rung/contract';
import { accountHandlers } from './accounts';
import { historyHandlers } from './history';
import type { Store } from './store';

type Request = { method: string; path: string; authorization: string | undefined; input: unknown };

export type StandIn = (request: Request) => Promise<{ status: number; body: unknown }>;

const HANDLERS = [...accountHandlers, ...historyHandlers];

/** The API in memory. The contract tests hold it to the same answers as the real one. */
export function createStandIn(sendCode: Store['sendCode']): StandIn {
  const store: Store = { members: new Map(), tokens: new Map(), codes: new Map(), sendCode };

  return async ({ method, path, authorization = '', input }) => {
    try {
      const handler = HANDLERS.find(({ route }) => route.method === method && route.path === path);
      if (!handler) throw new Refusal(404, 'There is no such route.');
      return {
        status: 200,
        body: await handler.answer(input, { store, token: authorization.replace('Bearer ', '') }),
      };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, body: { message: error.message, field: error.field } };
    }
  };
}
