import { GOALS, LEVELS, LIMITS, UNITS, WEEKDAYS } from '@rung/domain';
import { z } from 'zod';
import { id, numberWithin, wholeWithin } from './values.ts';

export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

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
  .max(128, 'A password has at most 128 characters.');

export const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use at most 128 characters.')
  .refine(password => !/\p{Cc}/u.test(password), 'Leave out control characters.');

export const codeSchema = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

export const profileSchema = z.object({
  level: z.enum(LEVELS),
  goal: z.enum(GOALS),
  weekdays: z
    .array(z.literal(WEEKDAYS))
    .min(LIMITS.weekdays.min)
    .max(LIMITS.weekdays.max)
    .refine(days => new Set(days).size === days.length, 'Must not name a day twice'),
  bellsKg: z.array(numberWithin(LIMITS.bellKg)).min(LIMITS.bells.min).max(LIMITS.bells.max),
  unit: z.enum(UNITS),
  maxHeartRate: wholeWithin(LIMITS.maxHeartRate).nullable(),
});

export const userSchema = z.object({
  id,
  email: z.string(),
  isEmailConfirmed: z.boolean(),
  /** Null until the opening questions are answered. */
  profile: profileSchema.nullable(),
});

export const signedInSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** The email was proved for the first time, which ended a password that anyone could have set. */
  wasPasswordCleared: z.boolean(),
});

export type User = z.output<typeof userSchema>;
export type SignedIn = z.output<typeof signedInSchema>;
