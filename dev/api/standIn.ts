import { ApiError } from '@rung/contract';
import { match } from 'path-to-regexp';
import { accountHandlers } from './accounts';
import { coachHandlers } from './coach';
import { groupHandlers } from './groups';
import type { Handler } from './handler';
import { historyHandlers } from './history';
import type { Store } from './store';
import { videoHandlers } from './videos';

type Request = { method: string; path: string; authorization: string | undefined; input: unknown };

export type StandIn = (request: Request) => Promise<{ status: number; body: unknown }>;

const HANDLERS = [
  ...accountHandlers,
  ...historyHandlers,
  ...videoHandlers,
  ...coachHandlers,
  ...groupHandlers,
];

function findHandler(method: string, path: string): { handler: Handler; pathParameters: object } {
  for (const handler of HANDLERS) {
    const matched = handler.route.method === method && match(handler.route.path)(path);
    if (matched) return { handler, pathParameters: matched.params };
  }
  throw new ApiError(404, 'There is no such route.');
}

/** The API in memory. The contract tests hold it to the same answers as the real one. */
export function createStandIn(sendCode: Store['sendCode']): StandIn {
  const store: Store = {
    members: new Map(),
    tokens: new Map(),
    codes: new Map(),
    groups: [],
    lastShareId: 0,
    sendCode,
  };

  return async ({ method, path, authorization = '', input }) => {
    try {
      const { handler, pathParameters } = findHandler(method, path);
      return {
        status: 200,
        body: await handler.answer(input, {
          store,
          pathParameters,
          token: authorization.replace('Bearer ', ''),
        }),
      };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: error.status, body: { message: error.message, field: error.field } };
    }
  };
}
