import { z } from 'zod';

export const errorSchema = z.object({
  message: z.string(),
  /** The field of the request that is at fault, if one is. */
  field: z.string().optional(),
  /** Why a token that was good is refused now. The message then says so too. */
  reason: z.string().optional(),
});

/** A request that the API answered with an error. The server throws it and the client rethrows it. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly field: string | undefined;
  readonly reason: string | undefined;

  /** A `cause` is for the server's log, and is never sent. */
  constructor(
    status: number,
    message: string,
    options: { field?: string; reason?: string; cause?: unknown } = {},
  ) {
    super(message, options);
    this.status = status;
    this.field = options.field;
    this.reason = options.reason;
  }
}

/** Why one item of a batch was not saved. */
export const ITEM_ERRORS = {
  idTaken: 'This id is already in use.',
  unknownSession: 'There is no such session.',
  sessionFull: 'This session holds as many logs as one can.',
};

export const apiErrors = {
  signedOut: (): ApiError => new ApiError(401, 'Sign in to continue.'),
  unpaid: (cause?: unknown): ApiError => new ApiError(402, 'This needs a subscription.', { cause }),
  notFound: (what: string): ApiError => new ApiError(404, `There is no such ${what}.`),
  notOwner: (): ApiError => new ApiError(403, 'Only the owner of the group can do that.'),
  notYourself: (): ApiError => new ApiError(400, 'You cannot do that to yourself.'),
  unknownJoinCode: (): ApiError => new ApiError(404, 'No group has that code.', { field: 'code' }),
  idTaken: (): ApiError => new ApiError(409, ITEM_ERRORS.idTaken, { field: 'id' }),
  subscriptionTaken: (): ApiError =>
    new ApiError(409, 'This subscription belongs to another Rung account.'),
};

/** The first problem, with the path to it: "sets.0.reps: Too big: …". */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
