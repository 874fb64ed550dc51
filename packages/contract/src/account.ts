import {
  GOALS,
  KNOWN_LIFTS,
  LEVELS,
  LIMITS,
  ROAD_UNITS,
  spellCount,
  UNITS,
  WEEKDAYS,
  withAsciiDigits,
} from '@rung/domain';
import { z } from 'zod';
import { id, numberWithin, wholeWithin } from './values.ts';

export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

// These messages are shown beside the fields of the sign-in forms.

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'An email address has at most 254 characters.')
  .pipe(z.email('Enter an email address, like name@example.com.'));

export const passwordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(PASSWORD_LENGTH.max, `A password has at most ${PASSWORD_LENGTH.max} characters.`);

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters.`)
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`)
  .refine(password => !/\p{Cc}/u.test(password), 'Leave out control characters.');

const NOT_A_CODE = `Enter the ${spellCount(CODE_DIGITS)} digits from the email.`;

export const codeSchema = z
  .string()
  .max(40, { error: NOT_A_CODE, abort: true })
  .overwrite(code => withAsciiDigits(code).replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), NOT_A_CODE);

export const profileSchema = z.object({
  level: z.enum(LEVELS),
  goal: z.enum(GOALS),
  weekdays: z
    .array(z.literal(WEEKDAYS))
    .min(LIMITS.weekdays.min)
    .max(LIMITS.weekdays.max)
    .refine(days => new Set(days).size === days.length, 'Must not name a day twice'),
  bellsKg: z.array(numberWithin(LIMITS.bellKg)).min(LIMITS.bells.min).max(LIMITS.bells.max),
  knownBellsKg: z.partialRecord(z.enum(KNOWN_LIFTS), numberWithin(LIMITS.bellKg)),
  unit: z.enum(UNITS),
  distanceUnit: z.enum(ROAD_UNITS).nullable(),
  maxHeartRate: wholeWithin(LIMITS.maxHeartRate).nullable(),
});

export const userSchema = z.object({
  id,
  email: z.string(),
  isEmailConfirmed: z.boolean(),
  /** Null until the opening questions are answered, and to an app that is too old to read it. */
  profile: profileSchema.nullable().catch(null),
});

export const signedInSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** The email was proved for the first time, which ended a password that anyone could have set. */
  wasPasswordCleared: z.boolean(),
});

export type User = z.output<typeof userSchema>;
export type SignedIn = z.output<typeof signedInSchema>;
