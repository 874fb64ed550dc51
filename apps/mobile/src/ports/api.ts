import type { Route } from '@rung/contract';

/** No reply came from the API. It may have done the work all the same. */
export class NetworkError extends Error {
  override name = 'NetworkError';

  constructor(cause: unknown) {
    super('The API did not answer.', { cause });
  }
}

/** The API answered with something that this release does not know, such as a new lift. */
export class UnknownReplyError extends Error {
  override name = 'UnknownReplyError';

  constructor(cause: unknown) {
    super('The reply was not understood.', { cause });
  }
}

/** Rejects with an `ApiError` when the API says no, and with a `NetworkError` when it says nothing. */
export type Api = <Input, Reply>(
  route: Route<Input, unknown, Reply>,
  input: NoInfer<Input>,
  token?: string,
) => Promise<Reply>;
