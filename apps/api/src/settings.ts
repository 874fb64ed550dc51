import { z } from 'zod';

const wholeNumber = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);
const webAddress = z.url({ protocol: /^https?$/, error: 'must begin with http:// or https://' });
const email = z.email('must be an email address');

/** Each is of no use without the other. */
const PAIRS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['APPLE_APP_ID', 'APPLE_ROOT_CERTIFICATE'],
  ['OPERATOR_NAME', 'OPERATOR_EMAIL'],
] as const;

export const environment = z
  .object({
    DATABASE_URL: z
      .string('is not set')
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
    PORT: wholeNumber.pipe(z.number().max(65535, 'must be 65535 or less')).default(3000),
    HOST: z.string().default('0.0.0.0'),
    PROXY_HOPS: wholeNumber.optional(),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
      .default('info'),
    VIDEO_FOLDER: z.string().default('videos'),

    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
      .optional(),
    MAIL_FROM: email.optional(),

    OPERATOR_NAME: z.string().optional(),
    OPERATOR_EMAIL: email.optional(),

    APP_ID: z.string().default('app.rung.mobile'),
    APPLE_APP_ID: wholeNumber.optional(),
    APPLE_ROOT_CERTIFICATE: z.string().optional(),
    GOOGLE_SERVICE_ACCOUNT: z.string().optional(),
    GOOGLE_API_URL: webAddress.default('https://androidpublisher.googleapis.com'),

    MODEL_URL: webAddress.optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_KEY: z.string().optional(),
    MODEL_TIMEOUT_MS: wholeNumber
      .pipe(z.number().max(13_000, 'must be 13000 or less, to answer before the app gives up'))
      .default(10_000),
  })
  .superRefine((settings, context) => {
    for (const pair of PAIRS) {
      const given = pair.find(name => settings[name] !== undefined);
      const missing = pair.find(name => settings[name] === undefined);
      if (given && missing) {
        context.addIssue({
          code: 'custom',
          path: [missing],
          message: `must be set when ${given} is`,
        });
      }
    }
  });

export type Settings = z.output<typeof environment>;

/** Its message is one line that begins with the name of the setting. */
export class SettingError extends Error {}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { success, data, error } = environment.safeParse(given);
  if (success) return data;
  const [issue] = error.issues;
  throw new SettingError(`${String(issue?.path[0])} ${issue?.message}.`, { cause: error });
}
