import type { Read } from '@rung/contract';
import type { ReadDraft } from '@rung/writer';
import type { Reword } from './model.ts';

/** Of a review, a model words only the summary. The rest is figures and lists. */
export async function rewordRead(
  reword: Reword,
  { content, isAboutPain }: ReadDraft,
): Promise<Read> {
  const { review } = content;
  if (!review) return { ...content, ...(await reword({ content, isAboutPain })) };

  const { text } = await reword({ content: { ...content, text: review.summary }, isAboutPain });
  return { ...content, review: { ...review, summary: text } };
}
