import { z } from 'zod';
import { ApiError, describeIssue } from './errors.ts';
import { documentedAs } from './values.ts';

export const BATCH_SIZE = 50;

type ParsedItem<Item> = { isValid: true; item: Item } | { isValid: false; error: string };

/** The items that were not saved, with the reason for each. */
export type ItemErrors<Item> = Map<Item, string>;

export type SaveItems<Item> = (items: Item[]) => ItemErrors<Item> | Promise<ItemErrors<Item>>;

/**
 * A list whose items are checked one by one, so that a bad item never blocks the rest.
 * `keysOf` names what may appear only once in a batch.
 */
export function batchOf<Item, Input>(
  schema: z.ZodType<Item, Input>,
  keysOf: (item: Item) => string[],
): z.ZodType<ParsedItem<Item>[], Input[]> {
  function parseEach(inputs: unknown[]): ParsedItem<Item>[] {
    const seen = new Set<string>();
    return inputs.map(input => {
      const { success, data, error } = schema.safeParse(input);
      if (!success) return { isValid: false, error: describeIssue(error) };
      for (const key of keysOf(data)) {
        if (seen.has(key)) return { isValid: false, error: `${key} appears twice in this batch.` };
        seen.add(key);
      }
      return { isValid: true, item: data };
    });
  }

  const documented = z.any().meta(documentedAs(schema));
  return z.array(documented).max(BATCH_SIZE).transform(parseEach);
}

/** One result for each item, in the order sent. A null `refusal` means that it was saved. */
export const batchReply = z.object({
  results: z.array(z.object({ refusal: z.string().nullable() })),
});

export type BatchReply = z.output<typeof batchReply>;

/** Saves the valid items and answers for all. A batch of which nothing was saved is an error. */
export async function saveBatch<Item>(
  batch: ParsedItem<Item>[],
  save: SaveItems<Item>,
): Promise<BatchReply> {
  const errors = await save(batch.filter(parsed => parsed.isValid).map(({ item }) => item));
  const results = batch.map(parsed => ({
    refusal: parsed.isValid ? (errors.get(parsed.item) ?? null) : parsed.error,
  }));
  const [first] = results;
  if (first?.refusal && results.every(({ refusal }) => refusal)) {
    throw new ApiError(422, first.refusal);
  }
  return { results };
}
