import {
  EXERCISE_IDS,
  IMPLEMENTS,
  LIFT_IDS,
  LIMITS,
  MEASURES,
  PATTERNS,
  PROGRAMS,
  type EditTimes,
  type Format,
  type Limit,
  type OwnLiftId,
} from '@rung/domain';
import { z } from 'zod';

export const numberWithin = ({ min, max }: Limit): z.ZodNumber => z.number().min(min).max(max);
export const wholeWithin = (limit: Limit): z.ZodNumber => numberWithin(limit).int();

/** The `meta` of a value that is checked later, and that `/openapi.json` describes all the same. */
export function documentedAs(schema: z.ZodType): z.GlobalMeta {
  return z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' });
}

/**
 * A list that is checked only as far as its first bad item. `z.array` describes every fault of
 * every item, which for one batch of empty sets holds the process for seconds.
 */
export function listUpTo<Item, Input>(
  max: number,
  schema: z.ZodType<Item, Input>,
): z.ZodType<Item[], Input[]> {
  // Compiled for the first item and no sooner, so that the app's start does not wait for it.
  let compiled: typeof schema | undefined;

  function parseEach(inputs: unknown[], context: z.RefinementCtx): Item[] {
    const items: Item[] = [];
    for (const input of inputs) {
      compiled ??= z.compile(schema);
      const { success, data, error } = compiled.safeParse(input);
      if (!success) {
        for (const { message, path } of error.issues) {
          context.addIssue({ code: 'custom', message, path: [items.length, ...path] });
        }
        return z.NEVER;
      }
      items.push(data);
    }
    return items;
  }

  const documented = z.any().meta(documentedAs(schema));
  return z.array(documented).max(max).transform(parseEach);
}

export const id = z.uuid().toLowerCase();
export const instant = wholeWithin({ min: 0, max: Date.UTC(2200, 0) });
export const localDate = z.iso
  .date()
  .refine(date => date >= '1969' && date < '2200', 'Expected a date from 1969 to 2199');
export const ownLiftId: z.ZodType<OwnLiftId, OwnLiftId> = z.templateLiteral(
  [
    'own:',
    z.enum(PATTERNS),
    z.enum([':1:', ':2:']),
    z.enum(MEASURES),
    ':',
    z.enum(IMPLEMENTS),
    ':',
    z.uuid(),
  ],
  'Unknown lift',
);
export const liftId = z.union([z.enum(LIFT_IDS), ownLiftId], 'Unknown lift');
export const exerciseId = z.union([z.enum(EXERCISE_IDS), ownLiftId], 'Unknown exercise');
export const programId = z.enum(
  PROGRAMS.map(program => program.id),
  'Unknown program',
);
export const dayIndex = wholeWithin({ min: 0, max: 1000 });
export const loadKg = numberWithin(LIMITS.loadKg);
export const effort = wholeWithin(LIMITS.effort);
export const score = wholeWithin({ min: 0, max: 100 });
export const targetReps = wholeWithin({ min: 1, max: LIMITS.reps.max });
export const rounds = wholeWithin(LIMITS.rounds);
export const restS = wholeWithin({ min: 0, max: 3600 });

const format = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('on_the_minute') }),
  z.object({ kind: z.literal('rep_ladder') }),
  z.object({ kind: z.literal('intervals'), workS: wholeWithin(LIMITS.workSeconds) }),
  z.object({ kind: z.literal('max_reps'), seconds: wholeWithin(LIMITS.workSeconds) }),
]) satisfies z.ZodType<Format>;

export const ranges = z.object({
  reps: z.object({ start: targetReps, top: targetReps }),
  rounds: z.object({ start: rounds, top: rounds }),
  restS: z.object({ start: restS, floor: restS }),
  format: format.optional(),
});

/** An object whose copies are merged field by field. It has an edit time for these fields only. */
export function editable<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape & { editedAt: z.ZodOptional<z.ZodType<EditTimes, EditTimes>> }> {
  // Unlike an instant it has no last year, so that a wrong clock never makes a record unfit to send.
  const editTime = z.int().min(0).optional();
  const editTimes = Object.fromEntries(Object.keys(shape).map(field => [field, editTime]));
  return z.object({ ...shape, editedAt: z.object(editTimes).optional() });
}

export const emptyObject = z.object({});

/** One line of text that any database and screen can take. An emoji counts as one character. */
export function plainText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => text !== '' && [...text.slice(0, 2 * maxLength + 1)].length <= maxLength,
      `Use 1 to ${maxLength} characters.`,
    )
    .refine(text => !/[\p{Cc}\p{Cs}]/u.test(text), 'Must not contain control characters');
}
