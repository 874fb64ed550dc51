import type { Route } from '@rung/contract';

/** Rejects with a `Refusal` when the API says no, and with another error when it says nothing. */
export type Api = <Input, Reply>(
  route: Route<Input, unknown, Reply>,
  input: NoInfer<Input>,
  token?: string,
) => Promise<Reply>;
