import { z } from 'zod';

export const errorSchema = z.object({
  message: z.string(),
  /** The field of the request that is at fault, if one is. */
  field: z.string().optional(),
});

/** A request that the API answered with an error. The server throws it and the client rethrows it. */
export class Refusal extends Error {
  readonly status: number;
  readonly field: string | undefined;

  constructor(status: number, message: string, field?: string) {
    super(message);
    this.status = status;
    this.field = field;
  }
}

export const refusals = {
  signedOut: (): Refusal => new Refusal(401, 'Sign in to continue.'),
  wrongPassword: (): Refusal =>
    new Refusal(401, 'That email and password do not match.', 'password'),
  unpaid: (): Refusal => new Refusal(402, 'This needs a subscription.'),
  notFound: (what: string): Refusal => new Refusal(404, `There is no such ${what}.`),
  notOwner: (): Refusal => new Refusal(403, 'Only the owner of the group can do that.'),
  notYourself: (): Refusal => new Refusal(400, 'You cannot do that to yourself.'),
  unknownJoinCode: (): Refusal => new Refusal(404, 'No group has that code.', 'code'),
  wrongCode: (): Refusal => new Refusal(401, 'That code is wrong or has expired.', 'code'),
  emailTaken: (): Refusal =>
    new Refusal(409, 'This email already has an account. Sign in instead.', 'email'),
};

/** The first problem, with the path to it: "sets.0.reps: Too big: …". */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
