import { ApiError, apiErrors, bodyLimitOf, bodyTooLargeError, type Route } from '@rung/contract';
import { match } from 'path-to-regexp';
import { accountHandlers } from './accounts';
import { billingHandlers } from './billing';
import { chatHandlers } from './chat';
import { coachHandlers } from './coach';
import { createMemoryDatabase } from './database';
import { groupHandlers } from './groups';
import type { Handler, SendCode } from './handler';
import { historyHandlers } from './history';
import { shareHandlers } from './shares';
import { videoHandlers } from './videos';

type Request = { method: string; path: string; authorization: string | undefined; input: unknown };

export type StandIn = (request: Request) => Promise<{ status: number; body: unknown }>;

const HANDLERS = [
  ...accountHandlers,
  ...historyHandlers,
  ...videoHandlers,
  ...billingHandlers,
  ...coachHandlers,
  ...chatHandlers,
  ...groupHandlers,
  ...shareHandlers,
].map(handler => ({ ...handler, matchPath: match(handler.route.path) }));

function findHandler(method: string, path: string): { handler: Handler; pathParameters: object } {
  for (const handler of HANDLERS) {
    const matched = handler.route.method === method && handler.matchPath(path);
    if (matched) return { handler, pathParameters: matched.params };
  }
  throw apiErrors.notFound('route');
}

function checkBodySize(route: Route, input: unknown = {}): void {
  const limit = bodyLimitOf(route);
  if (Buffer.byteLength(JSON.stringify(input)) > limit) throw bodyTooLargeError(limit);
}

/** The API in memory. The contract tests hold it to the same answers as the real one. */
export function createStandIn(sendCode: SendCode): StandIn {
  const db = createMemoryDatabase();

  return async ({ method, path, authorization, input }) => {
    const token = authorization?.replace('Bearer ', '');
    try {
      const { handler, pathParameters } = findHandler(method, path);
      checkBodySize(handler.route, input);
      const body = await handler.answer(input, { db, sendCode, token, pathParameters });
      return { status: 200, body };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, message, field, reason } = error;
      return { status, body: { message, field, reason } };
    }
  };
}
