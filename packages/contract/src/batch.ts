import { z } from 'zod';
import { describeIssue, Refusal } from './errors.ts';

export const BATCH_SIZE = 50;
export const MAX_BODY_BYTES = 4 * 1024 * 1024;

export type Checked<Item> = { item: Item; refusal: null } | { item: null; refusal: string };

/** A list whose items are checked one by one, so that a bad item never blocks the rest. */
export function batchOf<Item extends z.ZodType>(
  schema: Item,
): z.ZodType<Checked<z.output<Item>>[], z.input<Item>[]> {
  const unchecked = z.any().meta(z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' }));
  const check = (input: unknown): Checked<z.output<Item>> => {
    const { success, data, error } = schema.safeParse(input);
    return success ? { item: data, refusal: null } : { item: null, refusal: describeIssue(error) };
  };
  return z
    .array(unchecked)
    .max(BATCH_SIZE)
    .transform(inputs => inputs.map(check));
}

/** One result for each item, in the order sent. A null `refusal` means that it was saved. */
export const batchReply = z.object({
  results: z.array(z.object({ refusal: z.string().nullable() })),
});

export type BatchReply = z.output<typeof batchReply>;

export const ITEM_REFUSALS = {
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
  if (first?.refusal && results.every(({ refusal }) => refusal))
    throw new Refusal(422, first.refusal);
  return { results };
}
