import { z } from 'zod';
import {
  codeSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  profileSchema,
  signedInSchema,
  userSchema,
} from './account.ts';
import { batchOf, batchReply } from './batch.ts';
import { billingRoutes } from './billing.ts';
import { BODY_LIMITS } from './bodyLimits.ts';
import { chatRoutes } from './chat.ts';
import { coachRoutes } from './coach.ts';
import { groupRoutes } from './groups.ts';
import { choice, enrollment, previousBellsKg } from './history.ts';
import { programList } from './programs.ts';
import { readinessDay } from './readiness.ts';
import type { Route } from './route.ts';
import {
  changesPage,
  changesQuery,
  hasEditTimes,
  idsInUpload,
  sessionUpload,
  setUpload,
} from './sync.ts';
import { emptyObject, id, instant } from './values.ts';
import { videoRoutes } from './videos.ts';

export const routes = {
  signUp: {
    summary: 'Create an account with a password',
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    input: z.object({ email: emailSchema, password: newPasswordSchema }),
    reply: signedInSchema,
  },
  logIn: {
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    input: z.object({ email: emailSchema, password: passwordSchema }),
    reply: signedInSchema,
  },
  requestCode: {
    summary: 'Email a one-time code',
    method: 'POST',
    path: '/auth/code/request',
    access: 'public',
    input: z.object({ email: emailSchema }),
    reply: emptyObject,
  },
  verifyCode: {
    summary: 'Sign in or sign up with a one-time code',
    method: 'POST',
    path: '/auth/code/verify',
    access: 'public',
    input: z.object({
      email: emailSchema,
      code: codeSchema,
      password: passwordSchema
        .optional()
        .describe('Keeps this password, which the first code for an address would end'),
      mayClearPassword: z
        .boolean()
        .default(true)
        .describe(
          'If false, a code that would end a password is answered with 409, and stays good',
        ),
    }),
    reply: signedInSchema,
  },
  logOut: {
    summary: 'End the token that is sent',
    method: 'DELETE',
    path: '/auth/token',
    input: emptyObject,
    reply: emptyObject,
  },
  getMe: {
    summary: 'Read the account and its profile',
    method: 'GET',
    path: '/me',
    input: emptyObject,
    reply: userSchema,
  },
  updateMe: {
    summary: 'Change parts of the profile, as of `at` or else now',
    method: 'PUT',
    path: '/me',
    input: profileSchema.extend({ id, at: instant, previousBellsKg }).partial(),
    reply: userSchema,
  },
  setPassword: {
    summary: 'Set a new password, given the current one or a fresh code, and end every other token',
    method: 'PUT',
    path: '/me/password',
    input: z.object({
      password: newPasswordSchema,
      currentPassword: passwordSchema.optional(),
      code: codeSchema.optional(),
    }),
    reply: userSchema,
  },
  correctEmail: {
    summary: 'Replace an email that was never confirmed, given a code sent to the right one',
    method: 'PUT',
    path: '/me/email',
    input: z.object({ email: emailSchema, code: codeSchema, currentPassword: passwordSchema }),
    reply: userSchema,
  },
  deleteMe: {
    summary: 'Delete the account and everything in it',
    method: 'DELETE',
    path: '/me',
    input: emptyObject,
    reply: emptyObject,
  },
  checkAccount: {
    summary: 'Tell a phone that was signed out whether its account still exists',
    method: 'GET',
    path: '/accounts/:id',
    access: 'public',
    input: z.object({ id }),
    reply: z.object({ exists: z.boolean() }),
  },

  listPrograms: {
    summary: 'List the programs',
    method: 'GET',
    path: '/programs',
    input: emptyObject,
    reply: programList,
  },
  enroll: {
    summary: 'Start a program',
    method: 'POST',
    path: '/enrollments',
    input: enrollment,
    reply: emptyObject,
  },
  uploadChoices: {
    summary: 'Save choices of any kind, such as a skipped day or a heavier bell',
    method: 'POST',
    path: '/choices',
    bodyLimit: BODY_LIMITS.batch,
    input: z.object({ choices: batchOf(choice, sent => [sent.id]) }),
    reply: batchReply,
  },
  uploadSessions: {
    summary: 'Save, edit or delete sessions',
    method: 'POST',
    path: '/sessions',
    bodyLimit: BODY_LIMITS.batchOfSessions,
    input: z.object({ sessions: batchOf(sessionUpload, idsInUpload), hasEditTimes }),
    reply: batchReply,
  },
  uploadSets: {
    summary: 'Add or correct sets in sessions already saved',
    method: 'POST',
    path: '/sets',
    bodyLimit: BODY_LIMITS.batch,
    input: z.object({ sets: batchOf(setUpload, set => [set.id]) }),
    reply: batchReply,
  },
  uploadReadiness: {
    summary: 'Save days of readiness',
    method: 'POST',
    path: '/readiness',
    bodyLimit: BODY_LIMITS.batch,
    input: z.object({ days: batchOf(readinessDay, day => [day.date]), hasEditTimes }),
    reply: batchReply,
  },
  downloadChanges: {
    summary: 'Read a page of what has changed since a revision',
    method: 'GET',
    path: '/changes',
    input: changesQuery,
    reply: changesPage,
  },
  ...videoRoutes,
  ...billingRoutes,
  ...coachRoutes,
  ...chatRoutes,
  ...groupRoutes,
} as const satisfies Record<string, Route>;
