import type { z } from 'zod';
import { describeIssue, ApiError, apiErrors } from './errors.ts';

/** `Input` is what a client sends, and `Parsed` is the same as a handler gets it. */
export type Route<Input = unknown, Parsed = unknown, Reply = unknown> = {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A part such as `:id` is filled from the input's field of that name. */
  path: string;
  /**
   * Left out, the route needs a bearer token. A `paid` one needs a subscription too. With a free
   * sample, its handler decides what a free user gets.
   */
  access?: 'public' | 'paid' | 'paid_with_free_sample';
  /** The body is a file, so the input travels in the query. */
  takesFile?: true;
  /** The reply is a file, unless it is an error. */
  givesFile?: true;
  /** One of `BODY_LIMITS`, for a route that needs more than the plain one. */
  bodyLimit?: number;
  /** The body, or for GET and DELETE the query. */
  input: z.ZodType<Parsed, Input>;
  reply: z.ZodType<Reply>;
};

export const PATH_PARAMETER = /:(\w+)/g;

export function hasBody({ method, takesFile }: Route): boolean {
  return !takesFile && (method === 'POST' || method === 'PUT');
}

export function pathOf({ path }: Route, input: unknown): string {
  const fields = new Map(Object.entries(input ?? {}));
  return path.replace(PATH_PARAMETER, (_match, name: string) =>
    encodeURIComponent(String(fields.get(name))),
  );
}

export function parseInput<Parsed>(
  route: Route<unknown, Parsed>,
  sent: unknown = {},
  pathParameters?: unknown,
): Parsed {
  if (typeof sent !== 'object' || sent === null || Array.isArray(sent)) {
    throw new ApiError(400, 'The body must be a JSON object.');
  }

  // Copying a large body is slow, and no route that takes one has parameters.
  const input = route.path.includes(':') ? Object.assign({}, sent, pathParameters) : sent;
  const { success, data, error } = route.input.safeParse(input);
  if (success) return data;
  throw new ApiError(400, describeIssue(error), { field: error.issues[0]?.path[0]?.toString() });
}

/** On a route that is sold, a free user hears that it needs a subscription, whatever they sent. */
export function parseInputOfFreeUser<Parsed>(
  route: Route<unknown, Parsed>,
  sent: unknown,
  pathParameters: unknown,
): Parsed {
  if (route.access === 'paid') throw apiErrors.unpaid();
  try {
    return parseInput(route, sent, pathParameters);
  } catch (error) {
    throw route.access === 'paid_with_free_sample' ? apiErrors.unpaid(error) : error;
  }
}
