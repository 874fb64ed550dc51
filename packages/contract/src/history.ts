import {
  BODY_AREAS,
  dayCountOf,
  getProgram,
  hasUnstorableCharacters,
  IMPORT_SOURCES,
  isNoteTooLong,
  liftOf,
  LIMITS,
  LONGEST_NOTE,
  MODALITIES,
  movementsOf,
  SET_METHODS,
  SIDES,
  sidesOf,
  VARIATIONS,
  type Adaptation,
  type CardioLog,
  type Choice,
  type Position,
  type Session,
  type SetLog,
  type Target,
} from '@rung/domain';
import { z } from 'zod';
import { profileSchema } from './account.ts';
import { LONGEST_NAME, ownLiftName } from './names.ts';
import { routine, routineIds } from './routines.ts';
import {
  dayIndex,
  editable,
  effort,
  exerciseId,
  id,
  instant,
  liftId,
  listUpTo,
  loadKg,
  localDate,
  numberWithin,
  ownLiftId,
  plainText,
  programId,
  ranges,
  restS,
  rounds,
  score,
  targetReps,
  wholeWithin,
} from './values.ts';

export const MOST_TARGETS = 100;

export const adaptation = z.object({
  painAreas: listUpTo(BODY_AREAS.length, z.enum(BODY_AREAS)).default([]),
  takesSubstitutes: z.boolean().optional(),
  isTired: z.boolean().default(false),
  minutes: wholeWithin(LIMITS.sessionMinutes).nullable().default(null),
}) satisfies z.ZodType<Adaptation>;

const position = z.object({
  loadKg,
  reps: targetReps,
  rounds,
  restS,
  variation: z.enum(VARIATIONS).optional(),
  ranges,
}) satisfies z.ZodType<Position>;

export const target = position.extend({
  liftId,
  programLiftId: liftId,
  effort,
  reducedFrom: z.object({ reps: targetReps, rounds }).nullable(),
  skipsLadder: z.literal(true).optional(),
  pairedWith: liftId.optional(),
}) satisfies z.ZodType<Target>;

export const setLog = editable({
  id,
  liftId,
  exerciseId,
  round: rounds,
  side: z.enum(SIDES).nullable(),
  method: z.enum(SET_METHODS),
  reps: wholeWithin(LIMITS.reps),
  seconds: wholeWithin(LIMITS.holdSeconds).nullable(),
  loadKg,
  effort: effort.or(z.literal('unrated')).nullable(),
  video: z
    .object({ id, formScores: listUpTo(LIMITS.reps.max, score).nullable() })
    .nullable()
    .default(null),
  loggedAt: instant,
})
  .refine(set => movementsOf(set.liftId).includes(set.exerciseId), {
    path: ['exerciseId'],
    error: 'Not a movement of this lift',
  })
  .refine(set => sidesOf(set.liftId).includes(set.side) || (set.method === 'import' && !set.side), {
    path: ['side'],
    error: 'One-sided lifts have a side, and no others',
  })
  .refine(set => (set.seconds !== null) === (liftOf(set.liftId).measure === 'seconds'), {
    path: ['seconds'],
    error: 'Holds and carries have seconds, and no others',
  }) satisfies z.ZodType<SetLog>;

const cardioLog = editable({
  id,
  modality: z.enum(MODALITIES),
  durationS: wholeWithin(LIMITS.cardioSeconds),
  distanceM: wholeWithin(LIMITS.distanceM).nullable(),
  effort: effort.nullable(),
  zoneS: z.array(wholeWithin({ min: 0, max: LIMITS.cardioSeconds.max })).length(5),
  averageHeartRate: wholeWithin(LIMITS.heartRate).nullable(),
  replaces: z.object({ liftId, round: rounds }).nullable(),
  loggedAt: instant,
}) satisfies z.ZodType<CardioLog>;

const plan = z
  .object({ programId, dayIndex, enrollmentId: id.nullable() })
  .refine(sent => sent.dayIndex <= dayCountOf(getProgram(sent.programId)), {
    path: ['dayIndex'],
    error: 'The program has no such day',
  });

const note = z
  .string()
  .refine(text => !isNoteTooLong(text), {
    error: `A note has at most ${LONGEST_NOTE} characters`,
    abort: true,
  })
  .refine(text => !hasUnstorableCharacters(text), 'Must not contain control characters');

const entry = z.object({ id, at: instant });

export const session = editable({
  ...entry.shape,
  date: localDate,
  startedAt: instant,
  endedAt: instant.nullable(),
  readiness: score.nullable(),
  plan: plan.nullable(),
  routine: routine.optional(),
  adaptation: adaptation.nullable().default(null),
  targets: listUpTo(MOST_TARGETS, target),
  note: note.optional(),
  importId: id.optional(),
  title: plainText(LONGEST_NAME).optional(),
}).extend({
  sets: listUpTo(LIMITS.setsInSession.max, setLog),
  cardio: listUpTo(LIMITS.cardioInSession.max, cardioLog),
  removedLogIds: listUpTo(LIMITS.setsInSession.max, id).optional(),
}) satisfies z.ZodType<Session>;

export const previousBellsKg = listUpTo(LIMITS.bells.max, numberWithin(LIMITS.bellKg)).optional();

export const enrollment = entry.extend({
  programId,
  continuesAtWeek: wholeWithin({ min: 1, max: 26 }).nullable(),
});

export const choice = z.discriminatedUnion('kind', [
  entry.extend({
    kind: z.literal('change_profile'),
    changes: profileSchema.partial(),
    previousBellsKg,
  }),
  enrollment.extend({ kind: z.literal('start_program') }),
  entry.extend({ kind: z.literal('skip_day'), enrollmentId: id, dayIndex }),
  entry.extend({ kind: z.literal('save_routine'), routine, previous: routine.optional() }),
  entry.extend({ kind: z.literal('delete_routine'), routineId: id }),
  entry.extend({ kind: z.literal('schedule_routines'), routineIds }),
  entry.extend({ kind: z.literal('skip_routine'), routineId: id }),
  entry.extend({ kind: z.literal('see_paywall') }),
  entry.extend({ kind: z.literal('move_bell'), liftId, loadKg }),
  entry.extend({
    kind: z.literal('take_up_lift'),
    liftId,
    loadKg,
    ranges,
    earnedWith: liftId.optional(),
  }),
  entry.extend({
    kind: z.literal('change_lift'),
    liftId,
    position,
    inPlaceOf: liftId.optional(),
    endsWithProgram: z.boolean().optional(),
    earnedWith: liftId.optional(),
  }),
  entry.extend({ kind: z.literal('undo_lift_change'), liftId }),
  entry.extend({ kind: z.literal('end_swap'), inPlaceOf: liftId }),
  entry.extend({ kind: z.literal('note_lift'), liftId, note }),
  entry.extend({
    kind: z.literal('save_own_lift'),
    liftId: ownLiftId,
    name: ownLiftName,
    isArchived: z.boolean(),
  }),
  entry.extend({
    kind: z.literal('import_history'),
    source: z.enum(IMPORT_SOURCES),
    sessionCount: z.int().min(0),
  }),
  entry.extend({ kind: z.literal('go_without_bell'), until: localDate.nullable() }),
  entry.extend({ kind: z.literal('ease_back'), date: localDate, goLighter: z.boolean() }),
]) satisfies z.ZodType<Choice>;
