import { z } from 'zod';
import { describeIssue, ApiError } from './errors.ts';

export const BATCH_SIZE = 50;
export const MAX_BODY_BYTES = 4 * 1024 * 1024;

export type Checked<Item> = { item: Item; refusal: null } | { item: null; refusal: string };

/**
 * A list whose items are checked one by one, so that a bad item never blocks the rest.
 * `keysOf` names what may appear only once in a batch.
 */
export function batchOf<Item, Input>(
  schema: z.ZodType<Item, Input>,
  keysOf: (item: Item) => string[],
): z.ZodType<Checked<Item>[], Input[]> {
  function checkEach(inputs: unknown[]): Checked<Item>[] {
    const seen = new Set<string>();
    return inputs.map(input => {
      const { success, data, error } = schema.safeParse(input);
      if (!success) return { item: null, refusal: describeIssue(error) };
      for (const key of keysOf(data)) {
        if (seen.has(key)) return { item: null, refusal: `${key} appears twice in this batch.` };
        seen.add(key);
      }
      return { item: data, refusal: null };
    });
  }

  const documented = z.any().meta(z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' }));
  return z.array(documented).max(BATCH_SIZE).transform(checkEach);
}

/** One result for each item, in the order sent. A null `refusal` means that it was saved. */
export const batchReply = z.object({
  results: z.array(z.object({ refusal: z.string().nullable() })),
});

export type BatchReply = z.output<typeof batchReply>;

export const ITEM_ERRORS = {
  idTaken: 'This id is already in use.',
  unknownSession: 'There is no such session.',
  sessionFull: 'This session holds as many logs as one can.',
};

/** Saves the valid items and answers for all. A batch of which nothing was saved is an error. */
export async function answerBatch<Item>(
  batch: Checked<Item>[],
  save: (items: Item[]) => Map<Item, string> | Promise<Map<Item, string>>,
): Promise<BatchReply> {
  const refused = await save(
    batch.flatMap(checked => (checked.refusal === null ? [checked.item] : [])),
  );
  const results = batch.map(checked => ({
    refusal: checked.refusal === null ? (refused.get(checked.item) ?? null) : checked.refusal,
  }));
  const [first] = results;
  if (first?.refusal && results.every(({ refusal }) => refusal)) {
    throw new ApiError(422, first.refusal);
  }
  return { results };
}
