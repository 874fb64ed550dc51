import { z } from 'zod';

const environment = z
  .object({
    DATABASE_URL: z
      .string('is not set')
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
    PORT: z
      .string()
      .regex(/^\d+$/, 'must be a number')
      .transform(Number)
      .pipe(z.number().max(65535, 'must be 65535 or less'))
      .default(3000),
    HOST: z.string().default('0.0.0.0'),
    PROXY_HOPS: z
      .string()
      .regex(/^\d$/, 'must be the number of proxies in front, from 0 to 9')
      .transform(Number)
      .default(0),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
      .optional(),
    MAIL_FROM: z.email('must be an email address').optional(),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
      .default('info'),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !MAIL_FROM || SMTP_URL, {
    path: ['SMTP_URL'],
    error: 'must be set when MAIL_FROM is',
  });

export type Settings = z.output<typeof environment>;

/** Its message is one line that begins with the name of the setting. */
export class SettingError extends Error {}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { success, data, error } = environment.safeParse(given);
  if (success) return data;
  const [issue] = error.issues;
  throw new SettingError(`${String(issue?.path[0])} ${issue?.message}.`);
}
